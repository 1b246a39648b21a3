package faulttest_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
)

func TestLiveUpdatesDuringRedisOutage(t *testing.T) {
	t.Parallel()
	environment, redisServer := newEnvironmentWithRedis(t)
	admin, storeID := startServer(t, environment).createStore(t)
	sensor, socket := admin.CreateAPIKey(t, storeID), admin.SubscribeToChanges(t)
	row := apitest.Object{"periodStart": "2024-03-01T09:00", "visitorsIn": 3}

	redisServer.stopWithSignal(t, syscall.SIGKILL)

	t.Run("an open socket is closed", func(t *testing.T) {
		assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseError(t).Code)
	})

	t.Run("a push is still accepted", func(t *testing.T) {
		assert.EqualValues(t, 1, sensor.IngestRows(t, storeID, "traffic", row).GetField("accepted").Int())
	})

	redisServer.start(t)
	apitest.WaitUntil(t, "the server is ready", func() bool { return admin.Get(t, "/readyz").Status == http.StatusOK })

	t.Run("changes are announced after the restart", func(t *testing.T) {
		newSocket := admin.SubscribeToChanges(t)

		sensor.IngestRows(t, storeID, "traffic", row)

		assert.Equal(t, storeID, newSocket.ReadLiveMessage(t).StoreID)
	})
}
