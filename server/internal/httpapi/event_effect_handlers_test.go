package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/calendar"
)

// importPromotionMonth imports 400 visitors and sales of 1,000 a day until 2024-06-28, and then
// a Saturday with 500 visitors and sales of 1,234.50.
func importPromotionMonth(t *testing.T, admin apitest.Client, storeID string) {
	t.Helper()
	trafficRows := []apitest.Object{{"periodStart": "2024-06-29T12:00", "visitorsIn": "500"}}
	receiptRows := []apitest.Object{{"receiptNo": "1", "time": "2024-06-29T12:00", "total": "1234.50"}}
	for day := 1; day <= 28; day++ {
		noon := calendar.NewDate(2024, time.June, day).String() + "T12:00"
		trafficRows = append(trafficRows, apitest.Object{"periodStart": noon, "visitorsIn": "400"})
		receiptRows = append(receiptRows, apitest.Object{"receiptNo": noon, "time": noon, "total": "1000"})
	}
	admin.ImportRows(t, storeID, "traffic", trafficRows...)
	admin.ImportRows(t, storeID, "pos", receiptRows...)
}

func TestEventFigures(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient()
	admin := client.CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	importPromotionMonth(t, admin, storeID)
	eventID := admin.CreateEntity(t, "/events", newEventInput("Summer Sale", storeID))

	t.Run("the effect has the traffic and sales lift", func(t *testing.T) {
		effect := admin.Get(t, "/events/"+eventID+"/effect")

		assert.JSONEq(t, "[500,400,25]", effect.GetField("traffic.[actual,baseline,liftPercent]").Raw)
		assert.JSONEq(t, "[1234.5,1000,23.5]", effect.GetField("sales.[actual,baseline,liftPercent]").Raw)
	})

	t.Run("the control effect has the difference from another store's lift", func(t *testing.T) {
		admin.ImportRows(t, admin.CreateStore(t, "Altstadt"), "traffic",
			apitest.Object{"periodStart": "2024-06-22T12:00", "visitorsIn": "100"},
			apitest.Object{"periodStart": "2024-06-29T12:00", "visitorsIn": "110"})

		assert.JSONEq(t, `{"liftPercent":10,"differencePoints":15}`,
			admin.Get(t, "/events/"+eventID+"/control-effect").GetField("traffic").Raw)
	})

	t.Run("the lift list has both lifts", func(t *testing.T) {
		assert.JSONEq(t, "[[25,23.5]]",
			admin.Get(t, "/event-lifts?eventIds="+eventID).GetField("items.#.[trafficLiftPercent,salesLiftPercent]").Raw)
	})

	t.Run("a marker has the event's local dates", func(t *testing.T) {
		assert.JSONEq(t, `[["2024-06-29","2024-06-29"]]`,
			admin.Get(t, "/event-markers?from=2024-06-01&to=2024-06-30").GetField("items.#.[from,to]").Raw)
	})

	t.Run("a recommendation names the event and its larger lift", func(t *testing.T) {
		response := admin.Get(t, "/recommendations?from=2024-06-23&to=2024-06-29&storeIds="+storeID)

		assert.JSONEq(t, `[["eventLift","Summer Sale","traffic",10,25,234.5]]`,
			response.GetField("items.#.[kind,eventName,metric,threshold,params.liftPercent,params.extraSales]").Raw)
	})

	t.Run("an event after the range gives no recommendation", func(t *testing.T) {
		assert.JSONEq(t, "[]", admin.Get(t, "/recommendations?from=2024-06-22&to=2024-06-28").GetField("items").Raw)
	})

	t.Run("another organisation gets no figures", func(t *testing.T) {
		outsider := client.CreateOrganisation(t, "other-shop")

		assert.Equal(t, http.StatusNotFound, outsider.Get(t, "/events/"+eventID+"/effect").Status)
		assert.Equal(t, http.StatusNotFound, outsider.Get(t, "/events/"+eventID+"/control-effect").Status)
		assert.JSONEq(t, "[]", outsider.Get(t, "/event-lifts?eventIds="+eventID).GetField("items").Raw)
		assert.JSONEq(t, "[]", outsider.Get(t, "/event-markers?from=2024-06-01&to=2024-06-30").GetField("items").Raw)
	})
}
