package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

// areaStore is a store that starts with the areas "Aisle 1" and "Bath".
type areaStore struct {
	admin   apitest.Client
	id      string
	path    string
	aisleID string
	bathID  string
}

func createAreaStore(t *testing.T, admin apitest.Client) areaStore {
	t.Helper()
	store := areaStore{admin: admin, id: admin.CreateStore(t, "Harbor Mall")}
	store.path = "/stores/" + store.id
	store.aisleID = admin.CreateEntity(t, store.path+"/areas", buildAreaInput("Aisle 1"))
	store.bathID = admin.CreateEntity(t, store.path+"/areas", buildAreaInput("Bath"))
	return store
}

func (s areaStore) listAreaNames(t *testing.T) any {
	t.Helper()
	return s.admin.Get(t, s.path+"/areas").GetField("items.#.name").Value()
}

func (s areaStore) applyChanges(t *testing.T, deletedIDs []string, saved ...apitest.Object) apitest.Response {
	t.Helper()
	return s.admin.Post(t, s.path+"/area-changes", apitest.Object{
		"saved":      append([]apitest.Object{}, saved...),
		"deletedIds": append([]string{}, deletedIDs...),
	})
}

func buildAreaInput(name string) apitest.Object {
	return apitest.Object{"name": name, "type": "aisle", "rect": apitest.Object{"x": 0.1, "y": 0.1, "w": 0.2, "h": 0.4}}
}

func buildSavedArea(areaID, name string) apitest.Object {
	return lo.Assign(buildAreaInput(name), apitest.Object{"id": areaID})
}

func replaceRect(area apitest.Object, x, y, w, h float64) apitest.Object {
	return lo.Assign(area, apitest.Object{"rect": apitest.Object{"x": x, "y": y, "w": w, "h": h}})
}

func TestAreas(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")
	store := createAreaStore(t, admin)

	t.Run("names are unique regardless of case and surrounding space", func(t *testing.T) {
		admin.Post(t, store.path+"/areas", buildAreaInput(" AISLE 1 ")).RequireError(t, http.StatusConflict, "areaNameTaken")
	})

	t.Run("the minimum size fits in the plan's corner", func(t *testing.T) {
		input := replaceRect(buildAreaInput("Corner"), 0.98, 0.98, 0.02, 0.02)

		admin.Post(t, store.path+"/areas", input).RequireStatus(t, http.StatusCreated)
	})

	t.Run("an area outside the plan is refused", func(t *testing.T) {
		input := replaceRect(buildAreaInput("Outside"), 0.9, 0, 0.101, 0.5)

		admin.Post(t, store.path+"/areas", input).RequireError(t, http.StatusUnprocessableEntity, "areaOutsidePlan")
	})

	t.Run("an update stores zero coordinates", func(t *testing.T) {
		admin.Put(t, "/areas/"+store.bathID, replaceRect(buildAreaInput("Bath"), 0, 0, 1, 1))

		assert.JSONEq(t, `{"x":0,"y":0,"w":1,"h":1}`, admin.Get(t, "/areas/"+store.bathID).GetField("rect").Raw)
	})

	t.Run("a deleted area is not found", func(t *testing.T) {
		areaPath := "/areas/" + admin.CreateEntity(t, store.path+"/areas", buildAreaInput("Plants"))

		admin.Delete(t, areaPath).RequireStatus(t, http.StatusNoContent)

		admin.Get(t, areaPath).RequireError(t, http.StatusNotFound, "notFound")
	})
}

func TestDeletingAnAreaKeepsStoreFigures(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")
	deletionsByOperation := map[string]func(*testing.T, areaStore){
		"deleteArea":       func(t *testing.T, store areaStore) { admin.Delete(t, "/areas/"+store.aisleID) },
		"applyAreaChanges": func(t *testing.T, store areaStore) { store.applyChanges(t, []string{store.aisleID}) },
	}
	for operation, deleteAisle := range deletionsByOperation {
		t.Run(operation, func(t *testing.T) {
			store := createAreaStore(t, admin)
			storeTraffic := apitest.Object{"row": 2, "periodStart": "2024-03-01T10:00", "visitorsIn": "400", "avgDwellSec": "600"}
			admin.ImportRows(t, store.id, "traffic", storeTraffic,
				apitest.Object{"row": 3, "periodStart": "2024-03-01T10:00", "visitorsIn": "90", "avgDwellSec": "30", "area": "Aisle 1"})
			admin.ImportRows(t, store.id, "pos",
				apitest.Object{"row": 2, "receiptNo": "1", "time": "2024-03-01T10:05", "total": "20.00", "area": "Aisle 1"},
				apitest.Object{"row": 3, "receiptNo": "2", "time": "2024-03-01T10:10", "total": "5.50"})
			dashboardPath := store.path + "/dashboard?date=2024-03-01"
			before := admin.Get(t, dashboardPath)
			require.EqualValues(t, 90, before.GetField("areas.0.totals.traffic").Int())
			require.EqualValues(t, 1, before.GetField("areas.0.totals.transactions").Int())

			deleteAisle(t, store)

			assert.Equal(t, []any{"Bath"}, store.listAreaNames(t))
			assert.JSONEq(t, before.GetField("totals").Raw, admin.Get(t, dashboardPath).GetField("totals").Raw)
			// Importing a stored row again recomputes the day's rollups from the remaining records.
			admin.ImportRows(t, store.id, "traffic", storeTraffic)
			assert.JSONEq(t, before.GetField("totals").Raw, admin.Get(t, dashboardPath).GetField("totals").Raw)
		})
	}
}

func TestApplyAreaChanges(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")

	t.Run("one request creates, updates and deletes", func(t *testing.T) {
		store := createAreaStore(t, admin)

		response := store.applyChanges(t, []string{store.bathID},
			buildSavedArea(store.aisleID, "Aisle 2"), buildSavedArea(uuid.NewString(), "Plants"))

		assert.Equal(t, []any{"Aisle 2", "Plants"}, response.GetField("items.#.name").Value())
	})

	t.Run("a repeated request changes nothing", func(t *testing.T) {
		store := createAreaStore(t, admin)
		plants := buildSavedArea(uuid.NewString(), "Plants")
		first := store.applyChanges(t, []string{store.bathID}, plants).RequireStatus(t, http.StatusOK)

		second := store.applyChanges(t, []string{store.bathID}, plants)

		assert.JSONEq(t, string(first.Body), string(second.Body))
	})

	t.Run("two areas swap names", func(t *testing.T) {
		store := createAreaStore(t, admin)

		response := store.applyChanges(t, nil, buildSavedArea(store.aisleID, "Bath"), buildSavedArea(store.bathID, "Aisle 1"))

		assert.Equal(t, []any{store.bathID, store.aisleID}, response.GetField("items.#.id").Value())
	})

	t.Run("a new area takes the name of a deleted one", func(t *testing.T) {
		store := createAreaStore(t, admin)

		store.applyChanges(t, []string{store.bathID}, buildSavedArea(uuid.NewString(), "Bath")).RequireStatus(t, http.StatusOK)
	})

	t.Run("areas that the request does not name stay", func(t *testing.T) {
		store := createAreaStore(t, admin)

		store.applyChanges(t, nil, buildSavedArea(uuid.NewString(), "Plants"))

		assert.Equal(t, []any{"Aisle 1", "Bath", "Plants"}, store.listAreaNames(t))
	})

	t.Run("a name conflict rolls back every change", func(t *testing.T) {
		store := createAreaStore(t, admin)

		response := store.applyChanges(t, []string{store.bathID},
			buildSavedArea(uuid.NewString(), "Plants"), buildSavedArea(uuid.NewString(), "aisle 1"))

		response.RequireError(t, http.StatusConflict, "areaNameTaken")
		assert.Equal(t, []any{"Aisle 1", "Bath"}, store.listAreaNames(t))
	})

	t.Run("a rectangle under the minimum size is refused", func(t *testing.T) {
		store := createAreaStore(t, admin)

		response := store.applyChanges(t, nil, replaceRect(buildSavedArea(store.bathID, "Bath"), 0, 0, 0.019, 0.5))

		response.RequireError(t, http.StatusUnprocessableEntity, "areaTooSmall")
	})

	t.Run("an id that is both saved and deleted is refused", func(t *testing.T) {
		store := createAreaStore(t, admin)

		response := store.applyChanges(t, []string{store.bathID}, buildSavedArea(store.bathID, "Bath"))

		response.RequireError(t, http.StatusUnprocessableEntity, "duplicateAreaId")
	})

	t.Run("another store's area cannot be saved", func(t *testing.T) {
		store, otherStore := createAreaStore(t, admin), createAreaStore(t, admin)

		store.applyChanges(t, nil, buildSavedArea(otherStore.bathID, "Plants")).RequireError(t, http.StatusNotFound, "notFound")
	})

	t.Run("another store's area cannot be deleted", func(t *testing.T) {
		store, otherStore := createAreaStore(t, admin), createAreaStore(t, admin)

		store.applyChanges(t, []string{otherStore.bathID})

		assert.Equal(t, []any{"Aisle 1", "Bath"}, otherStore.listAreaNames(t))
	})

	t.Run("an analyst of the store is refused", func(t *testing.T) {
		store := createAreaStore(t, admin)
		analyst := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{store.id}})

		response := analyst.Post(t, store.path+"/area-changes", apitest.Object{"saved": []any{}, "deletedIds": []string{store.bathID}})

		response.RequireStatus(t, http.StatusForbidden)
	})

	t.Run("one request saves 200 areas", func(t *testing.T) {
		areas := lo.Times(200, func(index int) apitest.Object {
			return buildSavedArea(uuid.NewString(), fmt.Sprintf("Display %d", index))
		})

		response := createAreaStore(t, admin).applyChanges(t, nil, areas...)

		assert.EqualValues(t, 202, response.GetField("items.#").Int())
	})
}
