package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
	"floorsight/server/internal/fixture"
)

func TestReports(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SetTime(t, "2024-03-09T15:40:00+01:00")
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	emptyStoreID := admin.CreateStore(t, "Riverside Park")
	admin.ImportRows(t, storeID, "traffic",
		apitest.Object{"row": 2, "periodStart": "2024-03-02T15:00", "visitorsIn": "320"},
		apitest.Object{"row": 3, "periodStart": "2024-03-09T15:00", "visitorsIn": "400", "avgDwellSec": "95.5"})
	admin.ImportRows(t, storeID, "pos", lo.Times(52, func(index int) apitest.Object {
		return apitest.Object{"row": index + 2, "receiptNo": fmt.Sprint(index), "time": "2024-03-09T15:05", "total": "19.99"}
	})...)
	const march = "from=2024-03-01&to=2024-03-31"
	const todayTotals = `{"traffic": 400, "sales": 1039.48, "transactions": 52, "conversion": 13, "avgDwellSec": 95.5, "avgBasket": 19.99}`

	fieldCases := []struct{ name, path, field, expected string }{
		{"the store list has today's totals", "/stores", "items.0.todayTotals", todayTotals},
		{"a new store has no conversion", "/stores", "items.1.todayTotals.conversion", "null"},
		{"the store list sums the chain", "/stores", "summary.changePercent.traffic", "25"},
		{"the store list follows its filter", "/stores?storeIds=" + emptyStoreID, "items.#.name", `["Riverside Park"]`},
		{"the dashboard defaults to today", "/stores/" + storeID + "/dashboard", "totals", todayTotals},
		{"the dashboard names its cutoff", "/stores/" + storeID + "/dashboard", "cutoffs.traffic", `{"date": "2024-03-02", "time": "15:15"}`},
		{"the dashboard shows any date", "/stores/" + storeID + "/dashboard?date=2024-03-02", "totals.traffic", "320"},
		{"the dashboard compares with last year", "/stores/" + storeID + "/dashboard?compare=previousYearSameWeekday", "comparisonDate", `"2023-03-11"`},
		{"metrics default to no comparison", "/metrics?" + march, "comparison", "null"},
		{"metrics default to traffic by day", "/metrics?" + march, "current.points.8.value", "400"},
		{"metrics take a list of stores", "/metrics?granularity=month&metric=sales&storeIds=" + storeID + "," + emptyStoreID + "&" + march, "current.points.#.value", "[1039.48]"},
		{"metrics name the comparison period", "/metrics?compare=previousPeriod&" + march, "comparison.to", `"2024-02-29"`},
		{"the heat map has the store's visitors", "/stores/" + storeID + "/heat-map?" + march, "storeTotals.traffic", "720"},
		{"an incomplete day says what it lacks", "/incomplete-days?" + march, "items.#.missing", `["receipts"]`},
		{"the ranking lists every store", "/ranking?" + march, "items.#.totals.traffic", "[720, null]"},
		{"like-for-like gives its reason", "/ranking?likeForLike=true&compare=previousYear&" + march, "excludedItems.0.exclusion",
			`{"period": "current", "dataDayCount": 1, "openDayCount": 8, "firstDataDate": "2024-03-02"}`},
		{"peak hours have a cell for Saturday at 15:00", "/peak-hours?" + march, "cells.#(traffic>0)#.[weekday,hour,traffic]", "[[6, 15, 320]]"},
		{"peak hours without data have no cells", "/peak-hours?storeIds=" + emptyStoreID + "&" + march, "cells", "[]"},
	}
	for _, testCase := range fieldCases {
		t.Run(testCase.name, func(t *testing.T) {
			response := admin.Get(t, testCase.path).RequireStatus(t, http.StatusOK)

			assert.JSONEq(t, testCase.expected, response.GetField(testCase.field).Raw)
		})
	}

	t.Run("a listed store has every field of the store", func(t *testing.T) {
		input := apitest.NewStoreInput("Harbor Mall")
		input["floorPlanFileId"] = admin.UploadFile(t, storeID, "floorPlan", fixture.NewPNG(t, 40, 30))
		store := admin.Put(t, "/stores/"+storeID, input).RequireStatus(t, http.StatusOK)

		assert.Subset(t, admin.Get(t, "/stores").GetField("items.0").Value(), store.GetField("@this").Value())
	})

	manager := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.StoreManager, StoreIDs: []string{}})
	for _, route := range []string{"/metrics", "/ranking", "/peak-hours", "/incomplete-days", "/stores"} {
		t.Run(route+" hides the stores that a member is not assigned", func(t *testing.T) {
			response := manager.Get(t, route+"?"+march).RequireStatus(t, http.StatusOK)

			assert.NotRegexp(t, "320|400|720|Harbor", string(response.Body))
		})
		t.Run(route+" answers 404 for a store outside the member's access", func(t *testing.T) {
			assert.Equal(t, http.StatusNotFound, manager.Get(t, route+"?storeIds="+storeID+"&"+march).Status)
		})
	}
	for _, route := range []string{"/dashboard", "/heat-map"} {
		t.Run(route+" answers 404 for a store outside the member's access", func(t *testing.T) {
			assert.Equal(t, http.StatusNotFound, manager.Get(t, "/stores/"+storeID+route+"?"+march).Status)
		})
	}

	for _, route := range []string{"/metrics", "/ranking", "/peak-hours", "/incomplete-days", "/stores/" + storeID + "/heat-map"} {
		t.Run("a reversed range is refused", func(t *testing.T) {
			assert.Equal(t, http.StatusUnprocessableEntity, admin.Get(t, route+"?from=2024-03-02&to=2024-03-01").Status, route)
		})
		t.Run("a range over 10 years is refused", func(t *testing.T) {
			assert.Equal(t, http.StatusUnprocessableEntity, admin.Get(t, route+"?from=2014-01-01&to=2024-01-01").Status, route)
		})
	}
}
