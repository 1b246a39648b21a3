package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

func TestTransactions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID, otherStoreID := admin.CreateStore(t, "Harbor Mall"), admin.CreateStore(t, "Altstadt")
	rows := []apitest.Object{
		{"row": 2, "receiptNo": "before", "time": "2024-03-01T10:59:59", "total": "1"},
		{"row": 3, "receiptNo": "first", "time": "2024-03-01T11:00:00", "sku": "MUG-01", "name": "Mug", "qty": "2", "amount": "23.90"},
		{"row": 4, "receiptNo": "last", "time": "2024-03-01T11:00:59", "total": "6.10"},
		{"row": 5, "receiptNo": "after", "time": "2024-03-01T11:01:00", "total": "1"},
	}
	admin.Post(t, "/imports", apitest.Object{"storeId": storeID, "kind": "pos", "fileName": "pos.csv", "rows": rows}).
		RequireStatus(t, http.StatusOK)
	clipID, _ := admin.CreateClip(t, storeID, "Checkouts", "2024-03-01T11:00:00+01:00")
	otherClipID, _ := admin.CreateClip(t, otherStoreID, "Window", "2024-03-01T11:00:00+01:00")
	managerWithoutVideo := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.StoreManager, StoreIDs: []string{storeID}})
	listPath := "/transactions?storeId=" + storeID

	t.Run("a receipt has its line items", func(t *testing.T) {
		expected := `[{"sku": "MUG-01", "name": "Mug", "qty": 2, "amount": 23.9, "unitPrice": 11.95}]`

		assert.JSONEq(t, expected, admin.Get(t, listPath+"&search=first").GetField("items.0.lines").Raw)
	})

	t.Run("nextCursor leads to the next page", func(t *testing.T) {
		pagePath := listPath + "&from=2024-03-01&to=2024-03-01&limit=3"
		cursor := admin.Get(t, pagePath).GetField("nextCursor").String()

		assert.JSONEq(t, `["before"]`, admin.Get(t, pagePath+"&cursor="+cursor).GetField("items.#.receiptNo").Raw)
	})

	t.Run("a receipt links to the clips that cover it", func(t *testing.T) {
		assert.JSONEq(t, `[[], ["Checkouts"], ["Checkouts"], []]`, admin.Get(t, listPath).GetField("items.#.clips.#.camera").Raw)
	})

	t.Run("a receipt links to no clip without the video permission", func(t *testing.T) {
		assert.JSONEq(t, `[[], [], [], []]`, managerWithoutVideo.Get(t, listPath).GetField("items.#.clips").Raw)
	})

	t.Run("clipId selects the receipts during the clip", func(t *testing.T) {
		assert.JSONEq(t, `["last", "first"]`, admin.Get(t, listPath+"&clipId="+clipID).GetField("items.#.receiptNo").Raw)
	})

	t.Run("the summary takes the same filter", func(t *testing.T) {
		response := admin.Get(t, "/transactions/summary?storeId="+storeID+"&clipId="+clipID)

		assert.JSONEq(t, `{"transactions": 2, "sales": 30, "avgBasket": 15, "registers": []}`, string(response.Body))
	})

	t.Run("clipId needs the video permission", func(t *testing.T) {
		assert.Equal(t, http.StatusForbidden, managerWithoutVideo.Get(t, listPath+"&clipId="+clipID).Status)
	})

	t.Run("another store's clip is not found", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, admin.Get(t, listPath+"&clipId="+otherClipID).Status)
	})

	t.Run("an unassigned store is not found", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, managerWithoutVideo.Get(t, "/transactions?storeId="+otherStoreID).Status)
	})
}
