package faulttest_test

import (
	"bytes"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/testenv"
)

// Mounting a small file system needs privileges. A file size limit needs none, and fails a
// write halfway as a full disk does.
func TestFullDisk(t *testing.T) {
	t.Parallel()
	environment := apitest.NewEnvironment(t)
	// The limit is 64 blocks of 512 or 1,024 bytes, depending on the shell.
	admin, storeID := startServer(t, environment, "sh", "-c", `ulimit -f 64 && exec "$@"`, "sh").createStore(t)

	response := admin.Send(t, admin.NewUploadRequest(t, storeID, "clip", bytes.NewReader(make([]byte, 100_000))))

	t.Run("the upload fails with a reason", func(t *testing.T) {
		response.RequireError(t, http.StatusServiceUnavailable, "storageFull")
	})

	t.Run("no partial file or row remains", func(t *testing.T) {
		entries, err := os.ReadDir(environment["MEDIA_DIRECTORY"])

		require.NoError(t, err)
		assert.Empty(t, entries)
		assert.Zero(t, queryInteger(t, testenv.OpenDatabase(t, environment["DATABASE_URL"]), "SELECT count(*) FROM files"))
	})

	t.Run("a file that fits is stored", func(t *testing.T) {
		_, fileID := admin.CreateClip(t, storeID, "Entrance", "2024-03-01T09:00:00Z")

		assert.Equal(t, http.StatusOK, admin.Get(t, "/files/"+fileID).Status)
	})
}
