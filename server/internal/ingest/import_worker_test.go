package ingest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/queue"
	"floorsight/server/internal/testenv"
)

// insertUnqueuedJob stores a job of one receipt that has no task, as after a loss of Redis.
func insertUnqueuedJob(t *testing.T, store testStore) uuid.UUID {
	t.Helper()
	job := ImportJob{ID: uuid.New(), OrgID: store.OrgID, StoreID: store.ID, Kind: POS, RowCount: 1, Status: Parsing}
	payload := importPayload{JobID: job.ID, RowsJSON: encodeRows(t, []cells{newPOSRow("A-1", cells{"total": "5"})})}
	require.NoError(t, store.service.DB.Create(&job).Error)
	require.NoError(t, store.service.DB.Create(&payload).Error)
	return job.ID
}

func getJob(t *testing.T, store testStore, jobID uuid.UUID) ImportJob {
	t.Helper()
	job, err := store.service.GetImport(t.Context(), store.scope, jobID)
	require.NoError(t, err)
	return job
}

func TestImportDelivery(t *testing.T) {
	t.Parallel()
	service := startService(t)

	t.Run("repeated tasks run a job once", func(t *testing.T) {
		store := createTestStore(t, service)
		jobID := insertUnqueuedJob(t, store)
		var tasks errgroup.Group
		for range 3 {
			tasks.Go(func() error { return service.RunImportTask(t.Context(), jobID[:]) })
		}

		require.NoError(t, tasks.Wait())

		assert.Equal(t, Result{Accepted: 1, Errors: []RowError{}}, getJob(t, store, jobID).Result)
	})

	t.Run("a stale job is queued again", func(t *testing.T) {
		store := createTestStore(t, service)
		jobID := insertUnqueuedJob(t, store)
		require.NoError(t, service.DB.Exec("UPDATE import_jobs SET queued_at = now() - interval '1 minute'").Error)

		require.NoError(t, service.requeueStaleJobs(t.Context()))

		job, err := service.waitForImport(t.Context(), store.scope, jobID)
		require.NoError(t, err)
		assert.Equal(t, Done, job.Status)
	})

	t.Run("a task of a deleted store ends without an error", func(t *testing.T) {
		store := createTestStore(t, service)
		jobID := insertUnqueuedJob(t, store)
		require.NoError(t, service.DB.Delete(&store.Store).Error)

		assert.NoError(t, service.RunImportTask(t.Context(), jobID[:]))
	})

	t.Run("a task that waits for its store's deletion ends without an error", func(t *testing.T) {
		store := createTestStore(t, service)
		jobID := insertUnqueuedJob(t, store)
		fixture.StartStoreDeletion(t, service.DB, store.ID)

		assert.NoError(t, service.RunImportTask(t.Context(), jobID[:]))
	})

	t.Run("a job that cannot be queued is not kept", func(t *testing.T) {
		redisClient, namespace := testenv.NewRedis(t)
		closedClient := redis.NewClient(&redis.Options{Addr: redisClient.Options().Addr})
		require.NoError(t, closedClient.Close())
		disconnected := *service
		disconnected.Tasks = queue.New(closedClient, namespace, service.Logger)
		store := createTestStore(t, service)
		jobID := uuid.New()

		_, createErr := disconnected.CreateImport(t.Context(), store.scope, jobID, store.newImportInput(t, Traffic, cells{}))

		_, getErr := service.GetImport(t.Context(), store.scope, jobID)
		assert.Equal(t, "unavailable", apperror.GetCode(createErr))
		assert.Equal(t, "notFound", apperror.GetCode(getErr))
	})
}

func TestImportWhenRollupRefreshFails(t *testing.T) {
	t.Parallel()
	service := startService(t)
	require.NoError(t, service.DB.Exec("ALTER TABLE store_metrics ADD CHECK (false)").Error)

	t.Run("an attempt writes nothing and leaves the job unfinished", func(t *testing.T) {
		store := createTestStore(t, service)
		jobID := insertUnqueuedJob(t, store)

		require.Error(t, service.RunImportTask(t.Context(), jobID[:]))

		assert.Zero(t, store.summarizeRecords(t, "2024-03-01", "2024-03-01")[POS].Count)
		assert.False(t, getJob(t, store, jobID).IsFinished())
	})

	t.Run("the last attempt fails the job", func(t *testing.T) {
		store := createTestStore(t, service)
		jobID := insertUnqueuedJob(t, store)

		for range maxFailedAttemptCount {
			require.Error(t, service.RunImportTask(t.Context(), jobID[:]))
		}

		job := getJob(t, store, jobID)
		assert.Equal(t, []any{Failed, "internalError"}, []any{job.Status, job.FailureCode})
	})
}
