package apitest

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/fixture"
)

// NewUploadRequest returns a multipart request that streams content to POST /files.
func (c Client) NewUploadRequest(t testing.TB, storeID, kind string, content io.Reader) *http.Request {
	t.Helper()
	var preamble bytes.Buffer
	form := multipart.NewWriter(&preamble)
	require.NoError(t, form.WriteField("kind", kind))
	require.NoError(t, form.WriteField("storeId", storeID))
	_, err := form.CreateFormFile("file", "upload.bin")
	require.NoError(t, err)
	epilogue := strings.NewReader("\r\n--" + form.Boundary() + "--\r\n")

	request := c.NewRequest(t, http.MethodPost, "/files", io.MultiReader(&preamble, content, epilogue))
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

// UploadFile uploads content and returns the file's id.
func (c Client) UploadFile(t testing.TB, storeID, kind string, content []byte) string {
	t.Helper()
	request := c.NewUploadRequest(t, storeID, kind, bytes.NewReader(content))
	return c.Send(t, request).RequireStatus(t, http.StatusCreated).GetField("fileId").String()
}

// CreateClip uploads a one-minute video and creates its clip.
func (c Client) CreateClip(t testing.TB, storeID, camera, recordedAt string) (clipID, fileID string) {
	t.Helper()
	fileID = c.UploadFile(t, storeID, "clip", fixture.NewVideo(t, time.Minute))
	input := Object{"camera": camera, "recordedAt": recordedAt, "fileId": fileID}
	return c.CreateEntity(t, "/stores/"+storeID+"/clips", input), fileID
}

// ListStoredFiles returns the names in the media directory, which are file ids.
func (s *Server) ListStoredFiles(t testing.TB) []string {
	t.Helper()
	entries, err := os.ReadDir(s.Settings.MediaDirectory)
	require.NoError(t, err)
	return lo.Map(entries, func(entry os.DirEntry, _ int) string { return entry.Name() })
}
