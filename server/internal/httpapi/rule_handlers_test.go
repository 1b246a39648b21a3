package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
)

func getRulePath(t *testing.T, admin apitest.Client, kind string) string {
	t.Helper()
	return "/rules/" + admin.Get(t, "/rules").GetField(`items.#(kind=="`+kind+`").id`).String()
}

func newRuleInput(kind string, threshold float64) apitest.Object {
	return apitest.Object{"kind": kind, "threshold": threshold, "enabled": true}
}

func TestRules(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient()
	admin := client.CreateOrganisation(t, "test-shop")

	t.Run("a new organisation has one enabled rule of each kind", func(t *testing.T) {
		rules := client.CreateOrganisation(t, "new-shop").Get(t, "/rules")

		assert.JSONEq(t, `[["dwellDrop",15,true],["eventLift",10,true],["highTrafficLowConversion",5,true]]`,
			rules.GetField("items.#.[kind,threshold,enabled]").Raw)
	})

	t.Run("an update stores a zero threshold and a disabled rule", func(t *testing.T) {
		path := getRulePath(t, admin, "dwellDrop")

		admin.Put(t, path, apitest.Object{"kind": "dwellDrop", "threshold": 0, "enabled": false}).RequireStatus(t, http.StatusOK)

		assert.JSONEq(t, "[0,false]", admin.Get(t, path).GetField("[threshold,enabled]").Raw)
	})

	t.Run("a second rule of a kind is a conflict", func(t *testing.T) {
		assert.Equal(t, http.StatusConflict, admin.Post(t, "/rules", newRuleInput("eventLift", 20)).Status)
	})

	t.Run("a deleted rule can be created again", func(t *testing.T) {
		admin.Delete(t, getRulePath(t, admin, "eventLift")).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, http.StatusCreated, admin.Post(t, "/rules", newRuleInput("eventLift", 250)).Status)
	})

	t.Run("a threshold out of range is refused", func(t *testing.T) {
		for _, threshold := range []float64{-0.1, 100.1} {
			response := admin.Put(t, getRulePath(t, admin, "dwellDrop"), newRuleInput("dwellDrop", threshold))

			assert.Equal(t, "invalidValue", response.GetField("fields.threshold").String())
		}
	})

	t.Run("another organisation's rule is not found", func(t *testing.T) {
		path := getRulePath(t, client.CreateOrganisation(t, "other-shop"), "dwellDrop")

		assert.Equal(t, http.StatusNotFound, admin.Get(t, path).Status)
		assert.Equal(t, http.StatusNotFound, admin.Put(t, path, newRuleInput("dwellDrop", 1)).Status)
		assert.Equal(t, http.StatusNotFound, admin.Delete(t, path).Status)
	})
}
