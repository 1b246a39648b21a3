package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

func TestDataHealth(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SetTime(t, "2024-04-02T05:00:00Z")
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")

	t.Run("a partial day has its hour counts", func(t *testing.T) {
		admin.ImportRows(t, storeID, "traffic", apitest.Object{"periodStart": "2024-04-01T09:15", "visitorsIn": 3})

		partialDays := admin.Get(t, "/data-health").GetField("items.0.traffic.partialDays")

		assert.JSONEq(t, `[{"date": "2024-04-01", "coveredHourCount": 1, "openHourCount": 12}]`, partialDays.Raw)
	})

	t.Run("an organisation without stores has an empty list", func(t *testing.T) {
		otherAdmin := server.NewClient().CreateOrganisation(t, "other-shop")

		assert.JSONEq(t, "[]", otherAdmin.Get(t, "/data-health").GetField("items").Raw)
	})

	t.Run("only an admin reads it", func(t *testing.T) {
		analyst := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{storeID}})

		assert.Equal(t, http.StatusForbidden, analyst.Get(t, "/data-health").Status)
	})
}
