package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/testenv"
)

func TestCreateDuringStoreDeletionIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	db := testenv.OpenDatabase(t, server.Settings.DatabaseURL)
	newNamedInput := func(storeID string) apitest.Object {
		return apitest.Object{"name": "North", "storeIds": []string{storeID}}
	}

	for path, newInput := range map[string]func(storeID string) apitest.Object{
		"/store-groups": newNamedInput,
		"/api-keys":     newNamedInput,
		"/events":       func(storeID string) apitest.Object { return newEventInput("Sale", storeID) },
		"/imports": func(storeID string) apitest.Object {
			return apitest.NewImportInput(storeID, "traffic", generateTrafficRows(1)...)
		},
	} {
		t.Run(path, func(t *testing.T) {
			storeID := admin.CreateStore(t, "Harbor Mall")
			fixture.StartStoreDeletion(t, db, uuid.MustParse(storeID))

			response := admin.Post(t, path, newInput(storeID))

			response.RequireError(t, http.StatusNotFound, "notFound")
		})
	}
}
