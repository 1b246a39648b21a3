package faulttest_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/testenv"
)

func TestRedisOutage(t *testing.T) {
	t.Parallel()
	environment, redisServer := newEnvironmentWithRedis(t)
	admin, storeID := startServer(t, environment).createStore(t)
	admin.RunImport(t, newImportInput(storeID, "traffic", 0))
	credentials := apitest.Object{"hostname": "test-shop", "email": apitest.AdminEmail, "password": apitest.Password}

	redisServer.stopWithSignal(t, syscall.SIGKILL)

	t.Run("a signed-in member reads figures", func(t *testing.T) {
		response := admin.Get(t, "/metrics?from=2024-01-01&to=2024-02-29").RequireStatus(t, http.StatusOK)

		assert.EqualValues(t, importRowCount, response.GetField("current.totals.traffic").Int())
	})

	t.Run("a process that starts during the outage serves reads", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, startServer(t, environment).connectClient(t, admin.Token).Get(t, "/stores").Status)
	})

	t.Run("the server is not ready", func(t *testing.T) {
		admin.Get(t, "/readyz").RequireError(t, http.StatusServiceUnavailable, "unavailable")
	})

	for path, body := range map[string]apitest.Object{
		"/auth/login": credentials,
		"/members":    {"email": "analyst@shop.test", "role": "analyst"},
		"/imports":    newImportInput(storeID, "pos", 0),
	} {
		t.Run("POST "+path+" answers 503", func(t *testing.T) {
			admin.Post(t, path, body).RequireError(t, http.StatusServiceUnavailable, "unavailable")
		})
	}

	redisServer.start(t)
	apitest.WaitUntil(t, "the server is ready", func() bool { return admin.Get(t, "/readyz").Status == http.StatusOK })

	t.Run("sign-in works after the restart", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, admin.Post(t, "/auth/login", credentials).Status)
	})

	t.Run("the refused import is accepted in full after the restart", func(t *testing.T) {
		assert.EqualValues(t, importRowCount, admin.RunImport(t, newImportInput(storeID, "pos", 0)).GetField("accepted").Int())
	})
}

func TestLostTaskIsQueuedAgain(t *testing.T) {
	t.Parallel()
	environment, redisServer := newEnvironmentWithRedis(t)
	admin, storeID := startServer(t, environment).createStore(t)
	inspector, queueName := asynq.NewInspector(asynq.RedisClientOpt{Addr: "127.0.0.1:" + redisServer.port}), environment["REDIS_NAMESPACE"]
	defer inspector.Close()
	require.NoError(t, inspector.PauseQueue(queueName))
	jobID := startImport(t, admin, storeID)
	apitest.WaitUntil(t, "the task is queued", func() bool {
		tasks, _ := inspector.ListPendingTasks(queueName)
		return len(tasks) > 0
	})

	// The restart loses the task, and the pause with it.
	redisServer.stopWithSignal(t, syscall.SIGKILL)
	redisServer.start(t)

	assertImportCompletes(t, testenv.OpenDatabase(t, environment["DATABASE_URL"]), admin, jobID)
}

func TestPostgresOutage(t *testing.T) {
	t.Parallel()
	environment, cluster := newEnvironmentWithPostgres(t)
	admin, storeID := startServer(t, environment).createStore(t)

	// SIGQUIT stops PostgreSQL without a checkpoint, so its restart is a crash recovery.
	jobID := interruptImport(t, testenv.OpenDatabase(t, environment["DATABASE_URL"]), admin, storeID, func() { cluster.stopWithSignal(t, syscall.SIGQUIT) })

	t.Run("a read answers 503", func(t *testing.T) {
		admin.Get(t, "/stores").RequireError(t, http.StatusServiceUnavailable, "unavailable")
	})

	t.Run("the process stays alive", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, admin.Get(t, "/healthz").Status)
	})

	cluster.start(t)

	t.Run("the interrupted import finishes after the restart", func(t *testing.T) {
		db := testenv.OpenDatabase(t, environment["DATABASE_URL"])
		// Polling the API could still meet a pooled connection from before the restart.
		apitest.WaitUntil(t, "the job is finished", func() bool { return queryInteger(t, db, "SELECT count(*) FROM import_payloads") == 0 })

		assertImportCompletes(t, db, admin, jobID)
	})

	t.Run("reads work after the restart", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, admin.Get(t, "/stores").Status)
	})
}
