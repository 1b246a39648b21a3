package media

import (
	"bytes"
	"io"
	"io/fs"
	"log/slog"
	"os"
	"syscall"
	"testing"
	"testing/iotest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/api"
	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/testenv"
)

// storageFixture is a service with an empty directory and one store.
type storageFixture struct {
	*Service
	admin access.Scope
	store retailstore.Store
}

func newStorageFixture(t *testing.T) storageFixture {
	t.Helper()
	db := testenv.NewDatabase(t)
	admin := fixture.CreateOrganisation(t, db)
	return storageFixture{
		Service: &Service{DB: db, Now: time.Now, Logger: slog.New(slog.DiscardHandler), Directory: t.TempDir()},
		admin:   admin,
		store:   fixture.CreateStore(t, db, admin, "Europe/Berlin", "EUR"),
	}
}

func (f storageFixture) uploadVideo(t *testing.T) uuid.UUID {
	t.Helper()
	fileID, err := f.UploadFile(t.Context(), f.admin, f.store.ID, KindClip, bytes.NewReader(fixture.NewVideo(t, time.Minute)))
	require.NoError(t, err)
	return fileID
}

// startUpload returns once a video's bytes are sent. finishUpload ends it and returns its error.
func (f storageFixture) startUpload(t *testing.T) (finishUpload func() error) {
	t.Helper()
	reader, writer := io.Pipe()
	uploadErrors := make(chan error, 1)
	go func() {
		_, err := f.UploadFile(t.Context(), f.admin, f.store.ID, KindClip, reader)
		reader.CloseWithError(err)
		uploadErrors <- err
	}()
	_, err := writer.Write(fixture.NewVideo(t, time.Minute))
	require.NoError(t, err)
	return func() error {
		require.NoError(t, writer.Close())
		return <-uploadErrors
	}
}

// purgeAfter purges the directory as a second process whose clock is delay ahead.
func (f storageFixture) purgeAfter(t *testing.T, delay time.Duration) {
	t.Helper()
	otherService := *f.Service
	otherService.Now = func() time.Time { return time.Now().Add(delay) }
	otherService.PurgeFiles(t.Context())
}

func (f storageFixture) assertStorageEmpty(t *testing.T) {
	t.Helper()
	entries, err := os.ReadDir(f.Directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
	var rowCount int64
	require.NoError(t, f.DB.Model(&File{}).Count(&rowCount).Error)
	assert.Zero(t, rowCount)
}

func TestSizeLimitsMatchOpenAPIDocument(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	limits := map[string]any{}
	for kind, rule := range uploadRulesByKind {
		limits[string(kind)] = float64(rule.maxBytes)
	}

	assert.Equal(t, document.Components.Schemas["FileKind"].Value.Extensions["x-max-file-bytes"], limits)
}

func TestFullDiskFailsUploadCleanly(t *testing.T) {
	storage := newStorageFixture(t)
	diskFull := iotest.ErrReader(&fs.PathError{Op: "write", Err: syscall.ENOSPC})
	content := io.MultiReader(bytes.NewReader(fixture.NewVideo(t, time.Minute)), diskFull)

	_, err := storage.UploadFile(t.Context(), storage.admin, storage.store.ID, KindClip, content)

	assert.Equal(t, "storageFull", apperror.GetCode(err))
	storage.assertStorageEmpty(t)
}

func TestStoreDeletionFailsRunningUpload(t *testing.T) {
	storage := newStorageFixture(t)
	finishUpload := storage.startUpload(t)

	require.NoError(t, storage.DB.Delete(&storage.store).Error)

	assert.Equal(t, "notFound", apperror.GetCode(finishUpload()))
	storage.assertStorageEmpty(t)
}
