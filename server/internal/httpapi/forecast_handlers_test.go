package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
	"floorsight/server/internal/calendar"
)

func TestForecast(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	// 10 March in New York and 11 March in Tokyo.
	server.SetTime(t, "2025-03-11T01:00:00Z")
	admin := server.NewClient().CreateOrganisation(t, "test-shop")

	// The store has 100 visitors on each of the dayCount days before today, and 1 so far today.
	createStore := func(timeZone string, today calendar.Date, dayCount int) string {
		input := apitest.NewStoreInput(timeZone)
		input["timeZone"] = timeZone
		storeID := admin.CreateEntity(t, "/stores", input)
		rows := []apitest.Object{{"periodStart": today.String() + "T00:00", "visitorsIn": "1"}}
		for date := today.AddDays(-dayCount); date < today; date++ {
			rows = append(rows, apitest.Object{"periodStart": date.String() + "T12:00", "visitorsIn": "100"})
		}
		admin.ImportRows(t, storeID, "traffic", rows...)
		return storeID
	}
	newYorkID := createStore("America/New_York", calendar.NewDate(2025, time.March, 10), 400)
	admin.ImportRows(t, newYorkID, "traffic", apitest.Object{"periodStart": "2024-03-25T13:00", "visitorsIn": "400"})
	tokyoID := createStore("Asia/Tokyo", calendar.NewDate(2025, time.March, 11), 28)
	berlinID := createStore("Europe/Berlin", calendar.NewDate(2025, time.March, 11), 27)

	for _, testCase := range []struct{ name, query, field, expected string }{
		{"starts on the store's tomorrow", "storeIds=" + tokyoID, "points.0.date", "2025-03-12"},
		{"starts on the earliest tomorrow across time zones", "", "points.0.date", "2025-03-11"},
		{"starts on the requested date", "from=2025-01-06", "points.0.date", "2025-01-06"},
		{"sums the stores with enough history", "", "points.0.value", "200"},
		{"sums the 14 days", "storeIds=" + tokyoID, "totalVisitors", "1400"},
		{"reads last year's aligned day", "storeIds=" + newYorkID, "points.13.value", "500"},
		{"lists a store with too little history", "", "excludedStores.0.storeId", berlinID},
		{"does not count the unfinished day", "storeIds=" + berlinID, "excludedStores.0.historyDayCount", "27"},
		{"uses only days before from", "from=2025-03-01&storeIds=" + tokyoID, "excludedStores.0.historyDayCount", "18"},
		{"ends the actuals on a day that has ended in every store", "", "actuals.27.date", "2025-03-09"},
		{"is ready with 28 days", "storeIds=" + tokyoID, "status", "ready"},
		{"is not ready with 27 days", "storeIds=" + berlinID, "status", "insufficientHistory"},
		{"is not ready for the distant future", "from=9999-12-31", "status", "insufficientHistory"},
		{"is not ready for the distant past", "from=0001-01-01", "status", "insufficientHistory"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			response := admin.Get(t, "/forecast?"+testCase.query).RequireStatus(t, http.StatusOK)

			assert.Equal(t, testCase.expected, response.GetField(testCase.field).String())
		})
	}

	t.Run("an unassigned store is not found", func(t *testing.T) {
		manager := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.StoreManager, StoreIDs: []string{tokyoID}})

		assert.Equal(t, http.StatusNotFound, manager.Get(t, "/forecast?storeIds="+newYorkID).Status)
	})

	t.Run("an organisation without stores has no points", func(t *testing.T) {
		otherAdmin := server.NewClient().CreateOrganisation(t, "other-shop")

		assert.JSONEq(t, "[]", otherAdmin.Get(t, "/forecast").GetField("points").Raw)
	})
}
