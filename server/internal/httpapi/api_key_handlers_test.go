package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

func TestAPIKeys(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SetTime(t, "2024-04-01T12:00:00Z")
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	otherAdmin := server.NewClient().CreateOrganisation(t, "other-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	input := apitest.Object{"name": "Door counter", "storeIds": []string{storeID}}
	createKey := func(t *testing.T) (keyID, secret string) {
		response := admin.Post(t, "/api-keys", input).RequireStatus(t, http.StatusCreated)
		return response.GetField("id").String(), response.GetField("key").String()
	}
	pushRow := func(t *testing.T, token, storeID string) apitest.Response {
		return apitest.Client{BaseURL: server.URL, Token: token}.IngestRows(t, storeID, "traffic", generateTrafficRows(1)...)
	}

	t.Run("neither the list nor the log holds a secret", func(t *testing.T) {
		_, secret := createKey(t)
		pushRow(t, secret, storeID)

		assert.NotContains(t, string(admin.Get(t, "/api-keys").Body)+server.ReadLog(t), secret)
	})

	t.Run("the list has a key's last use", func(t *testing.T) {
		keyID, secret := createKey(t)

		pushRow(t, secret, storeID)

		assert.Equal(t, "2024-04-01T12:00:00Z", admin.Get(t, "/api-keys").GetField(`items.#(id=="`+keyID+`").lastUsedAt`).Time().UTC().Format(time.RFC3339))
	})

	t.Run("a revoked key is refused", func(t *testing.T) {
		keyID, secret := createKey(t)

		admin.Delete(t, "/api-keys/"+keyID).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, http.StatusUnauthorized, pushRow(t, secret, storeID).Status)
	})

	t.Run("a key cannot write to another store", func(t *testing.T) {
		_, secret := createKey(t)

		assert.Equal(t, http.StatusNotFound, pushRow(t, secret, admin.CreateStore(t, "Altstadt")).Status)
	})

	t.Run("a key whose only store is deleted can write to none", func(t *testing.T) {
		deletedStoreID := admin.CreateStore(t, "Altstadt")
		sensor := admin.CreateAPIKey(t, deletedStoreID)

		admin.Delete(t, "/stores/"+deletedStoreID).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, http.StatusNotFound, pushRow(t, sensor.Token, storeID).Status)
	})

	t.Run("a key cannot call another operation", func(t *testing.T) {
		assert.Equal(t, http.StatusUnauthorized, admin.CreateAPIKey(t, storeID).Get(t, "/stores/"+storeID).Status)
	})

	t.Run("a member's token cannot call the ingest API", func(t *testing.T) {
		assert.Equal(t, http.StatusUnauthorized, pushRow(t, admin.Token, storeID).Status)
	})

	t.Run("a retried create replaces the secret of the same key", func(t *testing.T) {
		var secrets []string
		for range 2 {
			request := admin.NewRequest(t, http.MethodPost, "/api-keys", input)
			request.Header.Set("Idempotency-Key", "0123456789abcdef")
			secrets = append(secrets, admin.Send(t, request).GetField("key").String())
		}

		assert.Equal(t, http.StatusUnauthorized, pushRow(t, secrets[0], storeID).Status)
		assert.Equal(t, http.StatusOK, pushRow(t, secrets[1], storeID).Status)
	})

	t.Run("a key needs a store", func(t *testing.T) {
		response := admin.Post(t, "/api-keys", apitest.Object{"name": "Door counter", "storeIds": []string{}})

		assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	})

	t.Run("another organisation cannot reach the keys or stores", func(t *testing.T) {
		keyID, _ := createKey(t)

		assert.Empty(t, otherAdmin.Get(t, "/api-keys").GetField("items").Array())
		assert.Equal(t, http.StatusNotFound, otherAdmin.Post(t, "/api-keys", input).Status)
		assert.Equal(t, http.StatusNotFound, otherAdmin.Delete(t, "/api-keys/"+keyID).Status)
	})

	t.Run("only an admin manages keys", func(t *testing.T) {
		keyID, _ := createKey(t)
		analyst := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{storeID}})

		assert.Equal(t, http.StatusForbidden, analyst.Get(t, "/api-keys").Status)
		assert.Equal(t, http.StatusForbidden, analyst.Post(t, "/api-keys", input).Status)
		assert.Equal(t, http.StatusForbidden, analyst.Delete(t, "/api-keys/"+keyID).Status)
	})
}

func TestIngest(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	sensor := admin.CreateAPIKey(t, storeID)

	t.Run("rows take JSON numbers and are numbered from 1", func(t *testing.T) {
		result := sensor.IngestRows(t, storeID, "traffic",
			apitest.Object{"periodStart": "2024-03-01T09:00Z", "visitorsIn": 14, "avgDwellSec": 95.5},
			apitest.Object{"periodStart": "2024-03-01T09:15Z", "visitorsIn": -1})

		assert.JSONEq(t, "[1, 1, [2]]", result.GetField("[accepted,rejected,errors.#.row]").Raw)
	})

	t.Run("a batch of mostly stored receipts adds its new one", func(t *testing.T) {
		var rows []apitest.Object
		for receiptNo := range 3 {
			rows = append(rows, apitest.Object{"receiptNo": receiptNo, "time": "2024-03-01T09:00Z", "total": 5})
		}
		sensor.IngestRows(t, storeID, "pos", rows[:2]...)

		sensor.IngestRows(t, storeID, "pos", rows...).RequireStatus(t, http.StatusOK)

		assert.EqualValues(t, 3, getRecordSummary(t, admin, storeID).GetField("pos.count").Int())
	})

	t.Run("a batch without a valid row reports its errors", func(t *testing.T) {
		result := sensor.IngestRows(t, storeID, "pos", apitest.Object{}).RequireStatus(t, http.StatusOK)

		assert.Equal(t, "receiptNo is required", result.GetField("errors.0.reason").String())
	})
}
