package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

func getMemberPath(t *testing.T, member apitest.Client) string {
	t.Helper()
	return "/members/" + member.GetAccountField(t, "member.id")
}

func TestMemberAccess(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	harborID, altstadtID := admin.CreateStore(t, "Harbor Mall"), admin.CreateStore(t, "Altstadt")
	harborAccess := apitest.MemberAccess{Role: access.StoreManager, StoreIDs: []string{harborID}, CanViewVideo: true}
	listStoreNames := func(t *testing.T, member apitest.Client) string {
		return member.Get(t, "/store-directory").GetField("items.#.name").Raw
	}

	t.Run("a store manager sees only the assigned store", func(t *testing.T) {
		assert.JSONEq(t, `["Harbor Mall"]`, listStoreNames(t, server.CreateMember(t, admin, harborAccess)))
	})

	t.Run("a new assignment applies to the current session", func(t *testing.T) {
		member := server.CreateMember(t, admin, harborAccess)

		admin.Put(t, getMemberPath(t, member), apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{altstadtID, altstadtID}})

		assert.JSONEq(t, `["Altstadt"]`, listStoreNames(t, member))
	})

	t.Run("empty storeIds means no store", func(t *testing.T) {
		member := server.CreateMember(t, admin, harborAccess)

		admin.Put(t, getMemberPath(t, member), apitest.Object{"role": "analyst", "storeIds": []string{}})

		assert.JSONEq(t, `[]`, listStoreNames(t, member))
	})

	t.Run("a deleted store leaves storeIds", func(t *testing.T) {
		storeID := admin.CreateStore(t, "Canal Street")
		member := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{storeID}})

		admin.Delete(t, "/stores/"+storeID).RequireStatus(t, http.StatusNoContent)

		assert.JSONEq(t, `[]`, member.GetAccountField(t, "member.storeIds"))
	})

	t.Run("turning canViewVideo off is saved", func(t *testing.T) {
		member := server.CreateMember(t, admin, harborAccess)

		admin.Put(t, getMemberPath(t, member), apitest.MemberAccess{Role: access.StoreManager, StoreIDs: []string{harborID}})

		assert.Equal(t, "false", member.GetAccountField(t, "member.canViewVideo"))
	})

	t.Run("an admin can always view video", func(t *testing.T) {
		assert.Equal(t, "true", server.CreateMember(t, admin, adminAccess).GetAccountField(t, "member.canViewVideo"))
	})

	t.Run("a demoted admin loses admin operations at once", func(t *testing.T) {
		member := server.CreateMember(t, admin, adminAccess)

		admin.Put(t, getMemberPath(t, member), analystAccess)

		member.Get(t, "/members").RequireError(t, http.StatusForbidden, "forbidden")
	})

	t.Run("a member cannot promote themselves", func(t *testing.T) {
		member := server.CreateMember(t, admin, analystAccess)

		member.Put(t, getMemberPath(t, member), adminAccess).RequireError(t, http.StatusForbidden, "forbidden")
	})

	t.Run("a removed member is signed out", func(t *testing.T) {
		member := server.CreateMember(t, admin, harborAccess)

		admin.Delete(t, getMemberPath(t, member)).RequireStatus(t, http.StatusNoContent)

		member.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "sessionRevoked")
	})

	t.Run("another organisation's store is refused and nothing changes", func(t *testing.T) {
		foreignStoreID := server.NewClient().CreateOrganisation(t, "other-shop").CreateStore(t, "Foreign")
		member := server.CreateMember(t, admin, harborAccess)
		previousMember := member.GetAccountField(t, "member")

		admin.Put(t, getMemberPath(t, member), apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{foreignStoreID}}).
			RequireError(t, http.StatusNotFound, "notFound")

		assert.JSONEq(t, previousMember, member.GetAccountField(t, "member"))
	})

	t.Run("an update cannot change the address", func(t *testing.T) {
		admin.Put(t, getMemberPath(t, admin), apitest.Object{"email": "other@shop.test", "role": "admin"}).
			RequireError(t, http.StatusUnprocessableEntity, "invalidValue")
	})
}

func TestLastAdmin(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")

	t.Run("cannot be demoted", func(t *testing.T) {
		admin.Put(t, getMemberPath(t, admin), analystAccess).RequireError(t, http.StatusConflict, "lastAdmin")
	})

	t.Run("cannot be removed", func(t *testing.T) {
		admin.Delete(t, getMemberPath(t, admin)).RequireError(t, http.StatusConflict, "lastAdmin")
	})

	t.Run("is not replaced by an invited admin", func(t *testing.T) {
		server.InviteMember(t, admin, adminAccess)

		admin.Delete(t, getMemberPath(t, admin)).RequireError(t, http.StatusConflict, "lastAdmin")
	})

	t.Run("remains when two admins demote each other at once", func(t *testing.T) {
		for iteration := range 5 {
			first := server.NewClient().CreateOrganisation(t, fmt.Sprintf("shop-%d", iteration))
			second := server.CreateMember(t, first, adminAccess)

			apitest.SendConcurrently(t,
				first.NewRequest(t, http.MethodPut, getMemberPath(t, second), analystAccess),
				second.NewRequest(t, http.MethodPut, getMemberPath(t, first), analystAccess))

			roles := []string{first.GetAccountField(t, "member.role"), second.GetAccountField(t, "member.role")}
			assert.ElementsMatch(t, []string{"admin", "analyst"}, roles)
		}
	})
}
