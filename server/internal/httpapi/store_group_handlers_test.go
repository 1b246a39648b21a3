package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

func TestStoreGroups(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	harborID, canalID := admin.CreateStore(t, "Harbor Mall"), admin.CreateStore(t, "Canal Street")
	altstadtID := admin.CreateStore(t, "Altstadt")
	analyst := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{harborID}})
	createGroup := func(t *testing.T, name string, storeIDs ...string) string {
		return admin.CreateEntity(t, "/store-groups", apitest.Object{"name": name, "storeIds": storeIDs})
	}
	northID := createGroup(t, "North", harborID, canalID)
	southID := createGroup(t, "South", altstadtID)

	t.Run("a group id filters a report to its stores", func(t *testing.T) {
		response := admin.Get(t, "/stores?storeIds="+northID)

		assert.Equal(t, []any{canalID, harborID}, response.GetField("items.#.id").Value())
	})

	t.Run("a group filter keeps only the member's stores", func(t *testing.T) {
		response := analyst.Get(t, "/stores?storeIds="+northID)

		assert.Equal(t, []any{harborID}, response.GetField("items.#.id").Value())
	})

	t.Run("a group without any of the member's stores is not found", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, analyst.Get(t, "/stores?storeIds="+southID).Status)
	})

	t.Run("a member lists only their own stores in each group", func(t *testing.T) {
		response := analyst.Get(t, "/store-groups")

		assert.Equal(t, []any{[]any{harborID}}, response.GetField("items.#.storeIds").Value())
	})

	t.Run("names are unique regardless of case", func(t *testing.T) {
		response := admin.Post(t, "/store-groups", apitest.Object{"name": " NORTH", "storeIds": []string{canalID}})

		response.RequireError(t, http.StatusConflict, "groupNameTaken")
	})

	t.Run("an update replaces the stores", func(t *testing.T) {
		groupID := createGroup(t, "West", canalID)

		admin.Put(t, "/store-groups/"+groupID, apitest.Object{"name": "West", "storeIds": []string{altstadtID}})

		assert.Equal(t, []any{altstadtID}, admin.Get(t, "/stores?storeIds="+groupID).GetField("items.#.id").Value())
	})

	t.Run("a deleted store leaves its groups", func(t *testing.T) {
		storeID := admin.CreateStore(t, "Pop-up")
		createGroup(t, "Seasonal", storeID, canalID)

		admin.Delete(t, "/stores/"+storeID).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, []any{canalID}, admin.Get(t, "/store-groups").GetField(`items.#(name=="Seasonal").storeIds`).Value())
	})
}
