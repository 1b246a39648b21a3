package httpapi_test

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
	"floorsight/server/internal/fixture"
)

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

func padContent(content []byte, sizeBytes int64) io.Reader {
	return io.LimitReader(io.MultiReader(bytes.NewReader(content), zeroReader{}), sizeBytes)
}

func waitForStoredFileCount(t *testing.T, server *apitest.Server, expectedCount int) {
	t.Helper()
	apitest.WaitUntil(t, "the media directory has the expected file count", func() bool {
		return len(server.ListStoredFiles(t)) == expectedCount
	})
}

func TestGetFile(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	video := fixture.NewVideo(t, time.Minute)
	clipPath := "/files/" + admin.UploadFile(t, storeID, "clip", video)
	planPath := "/files/" + admin.UploadFile(t, storeID, "floorPlan", fixture.NewPNG(t, 4, 3))

	t.Run("returns the bytes of a multipart upload", func(t *testing.T) {
		assert.Equal(t, video, admin.Get(t, clipPath).Body)
	})

	t.Run("returns the bytes of a raw upload", func(t *testing.T) {
		request := admin.NewRequest(t, http.MethodPost, "/files?kind=clip&storeId="+storeID, bytes.NewReader(video))
		request.Header.Set("Content-Type", "application/octet-stream")

		fileID := admin.Send(t, request).RequireStatus(t, http.StatusCreated).GetField("fileId").String()

		assert.Equal(t, video, admin.Get(t, "/files/"+fileID).Body)
	})

	t.Run("sets the detected type", func(t *testing.T) {
		assert.Equal(t, "video/mp4", admin.Get(t, clipPath).Header.Get("Content-Type"))
	})

	t.Run("ignores a file name in the path", func(t *testing.T) {
		assert.Equal(t, "image/png", admin.Get(t, planPath+"/plan.html").Header.Get("Content-Type"))
	})

	t.Run("returns a range", func(t *testing.T) {
		request := admin.NewRequest(t, http.MethodGet, clipPath, nil)
		request.Header.Set("Range", "bytes=4-7")

		assert.Equal(t, "ftyp", string(admin.Send(t, request).RequireStatus(t, http.StatusPartialContent).Body))
	})

	createManager := func(assignedStoreID string, canViewVideo bool) apitest.Client {
		memberAccess := apitest.MemberAccess{Role: access.StoreManager, StoreIDs: []string{assignedStoreID}, CanViewVideo: canViewVideo}
		return server.CreateMember(t, admin, memberAccess)
	}
	managerWithoutVideo := createManager(storeID, false)
	otherManager := createManager(admin.CreateStore(t, "Altstadt"), true)
	accessCases := []struct {
		name           string
		client         apitest.Client
		path           string
		expectedStatus int
	}{
		{"a clip with the video permission", createManager(storeID, true), clipPath, http.StatusOK},
		{"a clip without the video permission", managerWithoutVideo, clipPath, http.StatusForbidden},
		{"a named clip without the video permission", managerWithoutVideo, clipPath + "/clip.mp4", http.StatusForbidden},
		{"a floor plan without the video permission", managerWithoutVideo, planPath, http.StatusOK},
		{"a clip of an unassigned store", otherManager, clipPath, http.StatusNotFound},
		{"a floor plan of an unassigned store", otherManager, planPath, http.StatusNotFound},
		{"a file of another organisation", server.NewClient().CreateOrganisation(t, "other-shop"), planPath, http.StatusNotFound},
		{"a file without a token", server.NewClient(), planPath, http.StatusUnauthorized},
	}
	for _, testCase := range accessCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedStatus, testCase.client.Get(t, testCase.path).Status)
		})
	}
}

func TestFailedUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	video, plan := fixture.NewVideo(t, time.Minute), fixture.NewPNG(t, 4, 3)

	refusalCases := []struct {
		name           string
		storeID, kind  string
		content        io.Reader
		expectedStatus int
		expectedCode   string
	}{
		{"a clip over 500 MB", storeID, "clip", padContent(video, 500_000_001), 413, "fileTooLarge"},
		{"a clip over 10 minutes", storeID, "clip", bytes.NewReader(fixture.NewVideo(t, 11*time.Minute)), 422, "clipTooLong"},
		{"a clip that is text", storeID, "clip", strings.NewReader("time,visitors"), 422, "unsupportedVideo"},
		{"a floor plan over 20 MB", storeID, "floorPlan", padContent(plan, 20_000_001), 413, "fileTooLarge"},
		{"a floor plan that is a video", storeID, "floorPlan", bytes.NewReader(video), 422, "unsupportedImage"},
		{"an unknown kind", storeID, "logo", bytes.NewReader(plan), 422, "invalidValue"},
		{"no store", "", "clip", bytes.NewReader(video), 422, "invalidValue"},
		{"an unknown store", uuid.NewString(), "clip", bytes.NewReader(video), 404, "notFound"},
	}
	for _, testCase := range refusalCases {
		t.Run(testCase.name, func(t *testing.T) {
			response := admin.Send(t, admin.NewUploadRequest(t, testCase.storeID, testCase.kind, testCase.content))

			response.RequireError(t, testCase.expectedStatus, testCase.expectedCode)
			assert.Empty(t, server.ListStoredFiles(t))
		})
	}

	t.Run("a member who is no admin", func(t *testing.T) {
		analyst := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{storeID}, CanViewVideo: true})

		analyst.Send(t, analyst.NewUploadRequest(t, storeID, "clip", bytes.NewReader(video))).RequireStatus(t, http.StatusForbidden)

		assert.Empty(t, server.ListStoredFiles(t))
	})

	t.Run("a multipart body without its closing boundary", func(t *testing.T) {
		request := admin.NewUploadRequest(t, storeID, "clip", padContent(video, 20_000))
		request.Body = io.NopCloser(io.LimitReader(request.Body, 10_000))

		admin.Send(t, request).RequireStatus(t, http.StatusBadRequest)

		assert.Empty(t, server.ListStoredFiles(t))
	})

	t.Run("an aborted connection", func(t *testing.T) {
		remainder, remainderWriter := io.Pipe()
		request := admin.NewUploadRequest(t, storeID, "clip", io.MultiReader(padContent(video, 100_000), remainder))
		go func() {
			if response, err := http.DefaultClient.Do(request); err == nil {
				response.Body.Close()
			}
		}()
		waitForStoredFileCount(t, server, 1)

		remainderWriter.CloseWithError(errors.New("upload cancelled"))

		waitForStoredFileCount(t, server, 0)
	})
}

// This test is not parallel, because it counts the allocations of the whole process.
func TestLargestClipIsStreamed(t *testing.T) {
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")
	content := padContent(fixture.NewVideo(t, time.Minute), 500_000_000)
	request := admin.NewUploadRequest(t, admin.CreateStore(t, "Harbor Mall"), "clip", content)
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	admin.Send(t, request).RequireStatus(t, http.StatusCreated)
	runtime.ReadMemStats(&after)

	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(50_000_000))
}

func TestStalledUploadTimesOut(t *testing.T) {
	t.Parallel()
	server := apitest.StartServerWithSettings(t, map[string]string{"BODY_READ_TIMEOUT": "2s"})
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	stalledContent, contentWriter := io.Pipe()
	defer contentWriter.Close()

	response := admin.Send(t, admin.NewUploadRequest(t, admin.CreateStore(t, "Harbor Mall"), "clip", stalledContent))

	response.RequireError(t, http.StatusRequestTimeout, "timeout")
}
