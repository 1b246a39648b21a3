package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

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
	storeChanged := apitest.LiveMessage{Type: "storeChanged", StoreID: storeID}

	t.Run("a push is announced", func(t *testing.T) {
		socket := admin.SubscribeToChanges(t)

		pushRow(t, storeID)

		assert.Equal(t, storeChanged, socket.ReadLiveMessage(t))
	})

	t.Run("an import is announced", func(t *testing.T) {
		socket := admin.SubscribeToChanges(t)

		admin.ImportRows(t, storeID, "traffic", generateTrafficRows(1)...)

		assert.Equal(t, storeChanged, socket.ReadLiveMessage(t))
	})

	t.Run("a deletion of records is announced", func(t *testing.T) {
		socket := admin.SubscribeToChanges(t)

		admin.Delete(t, "/stores/"+storeID+"/records?kind=traffic&from=2024-04-01&to=2024-04-01").RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, storeChanged, socket.ReadLiveMessage(t))
	})

	t.Run("a change reaches a connection of another server", func(t *testing.T) {
		secondServer := apitest.StartServerWithSettings(t, map[string]string{
			"DATABASE_URL":    server.Settings.DatabaseURL,
			"REDIS_NAMESPACE": server.Settings.RedisNamespace,
			"JWT_SECRET":      server.Settings.JWTSecret,
		})
		socket := apitest.Client{BaseURL: secondServer.URL, Token: admin.Token}.SubscribeToChanges(t)

		pushRow(t, storeID)

		assert.Equal(t, storeChanged, socket.ReadLiveMessage(t))
	})

	t.Run("another organisation's change is not announced", func(t *testing.T) {
		otherAdmin := server.NewClient().CreateOrganisation(t, "other-shop")
		foreignStoreID := otherAdmin.CreateStore(t, "Canal Street")
		socket := admin.SubscribeToChanges(t)

		otherAdmin.CreateAPIKey(t, foreignStoreID).IngestRows(t, foreignStoreID, "traffic", generateTrafficRows(1)...)
		pushRow(t, storeID)

		assert.Equal(t, storeChanged, socket.ReadLiveMessage(t))
	})

	t.Run("a store that a connected member has lost is not announced", func(t *testing.T) {
		manager := createManager(t, storeID, otherStoreID)
		socket := manager.SubscribeToChanges(t)
		member := manager.Get(t, "/me").GetField("member")
		admin.Put(t, "/members/"+member.Get("id").String(), apitest.Object{
			"email": member.Get("email").String(), "role": "storeManager", "storeIds": []string{storeID}, "canViewVideo": false,
		}).RequireStatus(t, http.StatusOK)

		pushRow(t, otherStoreID)
		pushRow(t, storeID)

		assert.Equal(t, storeChanged, socket.ReadLiveMessage(t))
	})

	t.Run("a revoked session gets no further change", func(t *testing.T) {
		manager := createManager(t, storeID)
		socket := manager.SubscribeToChanges(t)
		manager.Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

		pushRow(t, storeID)

		assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "sessionRevoked"}, socket.ReadCloseError(t))
	})

	t.Run("an API key cannot subscribe", func(t *testing.T) {
		socket := sensor.OpenSocket(t)

		assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "invalidToken"}, socket.ReadCloseError(t))
	})

	t.Run("a request without an upgrade is malformed", func(t *testing.T) {
		assert.Equal(t, http.StatusBadRequest, admin.Get(t, "/live").Status)
	})
}
