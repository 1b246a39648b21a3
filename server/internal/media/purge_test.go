package media

import (
	"context"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPurgeRemovesExpiredUpload(t *testing.T) {
	storage := newStorageFixture(t)
	storage.uploadVideo(t)

	storage.purgeAfter(t, unattachedLifetime)

	storage.assertStorageEmpty(t)
}

func TestPurgeRemovesUploadOfStoppedProcess(t *testing.T) {
	storage := newStorageFixture(t)
	finishUpload := storage.startUpload(t)

	storage.purgeAfter(t, incompleteLifetime)

	storage.assertStorageEmpty(t)
	assert.Error(t, finishUpload())
}

func TestPurgeLoopCompletesInterruptedDeletion(t *testing.T) {
	storage := newStorageFixture(t)
	storage.uploadVideo(t)
	require.NoError(t, storage.DB.Exec("DELETE FROM organisations").Error)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.NoError(t, storage.RunPurgeLoop(ctx))

	storage.assertStorageEmpty(t)
}

func TestPurgeRetriesFailedRemoval(t *testing.T) {
	storage := newStorageFixture(t)
	path := storage.getPath(storage.uploadVideo(t))
	require.NoError(t, storage.DB.Delete(&storage.store).Error)
	// os.Remove fails on a non-empty directory for every user, including root.
	childPath := filepath.Join(path, "child")
	require.NoError(t, os.Remove(path))
	require.NoError(t, os.MkdirAll(childPath, 0o750))
	storage.PurgeFiles(t.Context())
	require.NoError(t, os.Remove(childPath))

	storage.PurgeFiles(t.Context())

	storage.assertStorageEmpty(t)
}

func TestPurgeKeepsLiveFiles(t *testing.T) {
	storage := newStorageFixture(t)

	t.Run("a running upload of another process", func(t *testing.T) {
		finishUpload := storage.startUpload(t)

		storage.purgeAfter(t, unattachedLifetime)

		assert.NoError(t, finishUpload())
	})

	t.Run("a recent upload", func(t *testing.T) {
		fileID := storage.uploadVideo(t)

		storage.purgeAfter(t, time.Minute)

		assert.FileExists(t, storage.getPath(fileID))
	})

	t.Run("a clip's file", func(t *testing.T) {
		details := ClipDetails{Camera: "Entrance", RecordedAt: time.Now()}
		input := ClipInput{ClipDetails: details, StoreID: storage.store.ID, FileID: storage.uploadVideo(t)}
		_, err := storage.CreateClip(t.Context(), storage.admin, uuid.New(), input)
		require.NoError(t, err)

		storage.purgeAfter(t, incompleteLifetime)

		assert.FileExists(t, storage.getPath(input.FileID))
	})

	t.Run("a file that another database accounts for", func(t *testing.T) {
		path := storage.getPath(uuid.New())
		require.NoError(t, os.WriteFile(path, nil, 0o600))

		storage.purgeAfter(t, incompleteLifetime)

		assert.FileExists(t, path)
	})
}
