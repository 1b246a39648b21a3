package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
)

func TestStores(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")

	t.Run("a created store is listed with a trimmed name", func(t *testing.T) {
		admin.CreateStore(t, " Harbor Mall ")

		assert.Contains(t, admin.Get(t, "/store-directory").GetField("items.#.name").Value(), "Harbor Mall")
	})

	t.Run("a create answers with the store as it is read later", func(t *testing.T) {
		created := admin.Post(t, "/stores", apitest.NewStoreInput("Airport Plaza"))

		assert.JSONEq(t, string(created.Body), string(admin.Get(t, "/stores/"+created.GetField("id").String()).Body))
	})

	t.Run("an update can close every weekday", func(t *testing.T) {
		storeID := admin.CreateStore(t, "Altstadt")
		input := apitest.NewStoreInput("Altstadt")
		input["openingHours"] = []apitest.Object{}

		admin.Put(t, "/stores/"+storeID, input).RequireStatus(t, http.StatusOK)

		assert.JSONEq(t, "[]", admin.Get(t, "/stores/"+storeID).GetField("openingHours").Raw)
	})

	t.Run("a deleted store is not found", func(t *testing.T) {
		storeID := admin.CreateStore(t, "Canal Street")

		admin.Delete(t, "/stores/"+storeID).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, http.StatusNotFound, admin.Get(t, "/stores/"+storeID).Status)
	})

	t.Run("a retried create makes no duplicate", func(t *testing.T) {
		for range 2 {
			request := admin.NewRequest(t, http.MethodPost, "/stores", apitest.NewStoreInput("Retried"))
			request.Header.Set("Idempotency-Key", "0123456789abcdef")
			admin.Send(t, request).RequireStatus(t, http.StatusCreated)
		}

		assert.Len(t, admin.Get(t, "/store-directory").GetField(`items.#(name=="Retried")#`).Array(), 1)
	})
}

func TestCreateStoreNamesInvalidField(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")
	monday := apitest.Object{"weekday": 1, "open": "09:00", "close": "18:00"}
	testCases := []struct {
		name  string
		field string
		value any
	}{
		{"blank name", "name", "  "},
		{"unknown time zone", "timeZone", "Europe/Atlantis"},
		{"server's local time zone", "timeZone", "Local"},
		{"empty time zone", "timeZone", ""},
		{"unknown currency", "currency", "ZZZ"},
		{"empty currency", "currency", ""},
		{"repeated weekday", "openingHours", []apitest.Object{monday, monday}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			input := apitest.NewStoreInput("Harbor Mall")
			input[testCase.field] = testCase.value

			response := admin.Post(t, "/stores", input).RequireStatus(t, http.StatusUnprocessableEntity)

			assert.Contains(t, response.GetField("fields").Map(), testCase.field)
		})
	}
}
