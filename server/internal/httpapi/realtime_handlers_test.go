package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

type liveMessage struct {
	Type    string
	StoreID string
}

func openSocket(t *testing.T, client apitest.Client) *websocket.Conn {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(client.BaseURL, "http", "ws", 1)+"/live",
		http.Header{"Accept-Encoding": {"gzip"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, socket.Close()) })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(20*time.Second)))
	require.NoError(t, socket.WriteJSON(apitest.Object{"type": "authenticate", "token": client.Token}))
	return socket
}

func subscribeToChanges(t *testing.T, client apitest.Client) *websocket.Conn {
	t.Helper()
	socket := openSocket(t, client)
	require.Equal(t, "ready", readLiveMessage(t, socket).Type)
	return socket
}

func readLiveMessage(t *testing.T, socket *websocket.Conn) (message liveMessage) {
	t.Helper()
	require.NoError(t, socket.ReadJSON(&message))
	return message
}

func TestLiveUpdates(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID, otherStoreID := admin.CreateStore(t, "Harbor Mall"), admin.CreateStore(t, "Altstadt")
	sensor := admin.CreateAPIKey(t, storeID, otherStoreID)
	pushRow := func(t *testing.T, storeID string) {
		sensor.IngestRows(t, storeID, "traffic", generateTrafficRows(1)...).RequireStatus(t, http.StatusOK)
	}
	createManager := func(t *testing.T, storeIDs ...string) apitest.Client {
		return server.CreateMember(t, admin, apitest.MemberAccess{Role: access.StoreManager, StoreIDs: storeIDs})
	}
	storeChanged := liveMessage{Type: "storeChanged", StoreID: storeID}

	t.Run("a push is announced", func(t *testing.T) {
		socket := subscribeToChanges(t, admin)

		pushRow(t, storeID)

		assert.Equal(t, storeChanged, readLiveMessage(t, socket))
	})

	t.Run("an import is announced", func(t *testing.T) {
		socket := subscribeToChanges(t, admin)

		admin.ImportRows(t, storeID, "traffic", generateTrafficRows(1)...)

		assert.Equal(t, storeChanged, readLiveMessage(t, socket))
	})

	t.Run("a deletion of records is announced", func(t *testing.T) {
		socket := subscribeToChanges(t, admin)

		admin.Delete(t, "/stores/"+storeID+"/records?kind=traffic&from=2024-04-01&to=2024-04-01").RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, storeChanged, readLiveMessage(t, socket))
	})

	t.Run("a change reaches a connection of another server", func(t *testing.T) {
		secondServer := apitest.StartServerWithSettings(t, map[string]string{
			"DATABASE_URL":    server.Settings.DatabaseURL,
			"REDIS_NAMESPACE": server.Settings.RedisNamespace,
			"JWT_SECRET":      server.Settings.JWTSecret,
		})
		socket := subscribeToChanges(t, apitest.Client{BaseURL: secondServer.URL, Token: admin.Token})

		pushRow(t, storeID)

		assert.Equal(t, storeChanged, readLiveMessage(t, socket))
	})

	t.Run("another organisation's change is not announced", func(t *testing.T) {
		otherAdmin := server.NewClient().CreateOrganisation(t, "other-shop")
		foreignStoreID := otherAdmin.CreateStore(t, "Canal Street")
		socket := subscribeToChanges(t, admin)

		otherAdmin.CreateAPIKey(t, foreignStoreID).IngestRows(t, foreignStoreID, "traffic", generateTrafficRows(1)...)
		pushRow(t, storeID)

		assert.Equal(t, storeChanged, readLiveMessage(t, socket))
	})

	t.Run("a store that a connected member has lost is not announced", func(t *testing.T) {
		manager := createManager(t, storeID, otherStoreID)
		socket := subscribeToChanges(t, manager)
		member := manager.Get(t, "/me").GetField("member")
		admin.Put(t, "/members/"+member.Get("id").String(), apitest.Object{
			"email": member.Get("email").String(), "role": "storeManager", "storeIds": []string{storeID}, "canViewVideo": false,
		}).RequireStatus(t, http.StatusOK)

		pushRow(t, otherStoreID)
		pushRow(t, storeID)

		assert.Equal(t, storeChanged, readLiveMessage(t, socket))
	})

	t.Run("a revoked session gets no further change", func(t *testing.T) {
		manager := createManager(t, storeID)
		socket := subscribeToChanges(t, manager)
		manager.Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

		pushRow(t, storeID)

		assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "sessionRevoked"}, socket.ReadJSON(new(liveMessage)))
	})

	t.Run("an API key cannot subscribe", func(t *testing.T) {
		socket := openSocket(t, sensor)

		assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "invalidToken"}, socket.ReadJSON(new(liveMessage)))
	})

	t.Run("a request without an upgrade is malformed", func(t *testing.T) {
		assert.Equal(t, http.StatusBadRequest, admin.Get(t, "/live").Status)
	})
}
