package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
)

// newEventInput returns a promotion that covers Saturday 2024-06-29 in Europe/Berlin.
func newEventInput(name string, storeIDs ...string) apitest.Object {
	return apitest.Object{
		"name":     name,
		"type":     "promotion",
		"start":    "2024-06-29T00:00:00+02:00",
		"end":      "2024-06-30T00:00:00+02:00",
		"storeIds": storeIDs,
	}
}

func TestEvents(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")

	t.Run("a created event has its store's time zone", func(t *testing.T) {
		eventID := admin.CreateEntity(t, "/events", newEventInput(" Summer Sale ", storeID))

		assert.JSONEq(t, `["Summer Sale","2024-06-28T22:00:00Z","Europe/Berlin","ended",true]`,
			admin.Get(t, "/events/"+eventID).GetField("[name,start,timeZone,status,canEdit]").Raw)
	})

	t.Run("an update replaces the stores", func(t *testing.T) {
		path := "/events/" + admin.CreateEntity(t, "/events", newEventInput("Street fair", storeID))
		otherStoreID := admin.CreateStore(t, "Altstadt")

		admin.Put(t, path, newEventInput("Street fair", otherStoreID, otherStoreID)).RequireStatus(t, http.StatusOK)

		assert.Equal(t, []any{otherStoreID}, admin.Get(t, path).GetField("storeIds").Value())
	})

	t.Run("a deleted event is not found", func(t *testing.T) {
		path := "/events/" + admin.CreateEntity(t, "/events", newEventInput("Storm", storeID))

		admin.Delete(t, path).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, http.StatusNotFound, admin.Get(t, path).Status)
	})

	t.Run("a retried create makes no duplicate", func(t *testing.T) {
		for range 2 {
			request := admin.NewRequest(t, http.MethodPost, "/events", newEventInput("Retried", storeID))
			request.Header.Set("Idempotency-Key", "0123456789abcdef")
			admin.Send(t, request).RequireStatus(t, http.StatusCreated)
		}

		assert.Len(t, admin.Get(t, "/events").GetField(`items.#(name=="Retried")#`).Array(), 1)
	})

	t.Run("a deleted store leaves its events", func(t *testing.T) {
		deletedStoreID := admin.CreateStore(t, "Canal Street")
		eventID := admin.CreateEntity(t, "/events", newEventInput("Light walk", storeID, deletedStoreID))

		admin.Delete(t, "/stores/"+deletedStoreID).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, []any{storeID}, admin.Get(t, "/events/"+eventID).GetField("storeIds").Value())
	})

	invalidCases := []struct {
		name         string
		field        string
		value        any
		expectedCode string
	}{
		{"a blank name", "name", " ", "invalidValue"},
		{"an unknown type", "type", "parade", "invalidValue"},
		{"an end at the start", "end", "2024-06-28T22:00:00Z", "endNotAfterStart"},
		{"an end before the start", "end", "2024-06-28T12:00:00Z", "endNotAfterStart"},
		{"a duration over 366 days", "end", "2025-07-01T00:00:00Z", "eventTooLong"},
		{"a start before 2000", "start", "1999-12-31T00:00:00Z", "invalidValue"},
		{"an empty store list", "storeIds", []string{}, "invalidValue"},
		{"an unknown time zone", "timeZone", "Europe/Atlantis", "invalidTimeZone"},
	}
	for _, testCase := range invalidCases {
		t.Run(testCase.name+" is refused", func(t *testing.T) {
			input := newEventInput("Summer Sale", storeID)
			input[testCase.field] = testCase.value

			response := admin.Post(t, "/events", input).RequireStatus(t, http.StatusUnprocessableEntity)

			assert.Equal(t, testCase.expectedCode, response.GetField("fields."+testCase.field).String())
		})
	}
}
