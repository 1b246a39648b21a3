package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

// generateTrafficRows returns consecutive 15-minute rows from 1 April 2024, numbered from 2.
func generateTrafficRows(rowCount int) []apitest.Object {
	start := time.Date(2024, time.April, 1, 0, 0, 0, 0, time.UTC)
	return lo.Times(rowCount, func(index int) apitest.Object {
		return apitest.Object{"row": index + 2, "periodStart": start.Add(time.Duration(index) * 15 * time.Minute), "visitorsIn": "5"}
	})
}

func getRecordSummary(t *testing.T, admin apitest.Client, storeID string) apitest.Response {
	t.Helper()
	return admin.Get(t, "/stores/"+storeID+"/records?from=2000-01-01&to=2100-12-31").RequireStatus(t, http.StatusOK)
}

func TestImports(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	postWithKey := func(t *testing.T, idempotencyKey string, input apitest.Object) apitest.Response {
		request := admin.NewRequest(t, http.MethodPost, "/imports", input)
		request.Header.Set("Idempotency-Key", idempotencyKey)
		return admin.Send(t, request)
	}

	t.Run("3 negative counts in 100 rows give 97 accepted and 3 rejected, with row numbers", func(t *testing.T) {
		rows := generateTrafficRows(100)
		for _, index := range []int{12, 50, 86} {
			rows[index]["visitorsIn"] = "-3"
		}

		job := admin.ImportRows(t, admin.CreateStore(t, "Harbor Mall"), "traffic", rows...)

		assert.JSONEq(t, `["done", 97, 3, [14, 52, 88]]`, job.GetField("[status,accepted,rejected,errors.#.row]").Raw)
	})

	t.Run("a row error names its field and value", func(t *testing.T) {
		row := apitest.Object{"row": 2, "periodStart": "2024-04-01T09:00", "visitorsIn": "1", "area": "Aisle 7"}

		job := admin.ImportRows(t, admin.CreateStore(t, "Harbor Mall"), "traffic", row)

		assert.JSONEq(t, `[{"row": 2, "index": 0, "code": "unknownArea", "params": {"field": "area", "value": "Aisle 7"},
			"reason": "area \"Aisle 7\" is not an area of the store"}]`, job.GetField("errors").Raw)
	})

	t.Run("a job without rejected rows has an empty error list", func(t *testing.T) {
		job := admin.ImportRows(t, admin.CreateStore(t, "Harbor Mall"), "traffic", generateTrafficRows(1)...)

		assert.JSONEq(t, "[]", job.GetField("errors").Raw)
	})

	t.Run("a NUL character rejects its row, not the job", func(t *testing.T) {
		job := admin.ImportRows(t, admin.CreateStore(t, "Harbor Mall"), "pos",
			apitest.Object{"receiptNo": "A\x00", "time": "2024-04-01", "total": "1"},
			apitest.Object{"receiptNo": "B", "time": "2024-04-01", "total": "1"})

		assert.JSONEq(t, `["done", ["invalidText"]]`, job.GetField("[status,errors.#.code]").Raw)
	})

	t.Run("50,000 traffic rows are imported", func(t *testing.T) {
		storeID := admin.CreateStore(t, "Harbor Mall")

		admin.ImportRows(t, storeID, "traffic", generateTrafficRows(50_000)...)

		assert.EqualValues(t, 50_000, getRecordSummary(t, admin, storeID).GetField("traffic.count").Int())
	})

	t.Run("a retry returns the first job", func(t *testing.T) {
		input := apitest.NewImportInput(admin.CreateStore(t, "Harbor Mall"), "pos", apitest.Object{"receiptNo": "1", "time": "2024-04-01", "total": "1"})
		idempotencyKey := rand.Text()
		first := postWithKey(t, idempotencyKey, input)

		retried := postWithKey(t, idempotencyKey, input).RequireStatus(t, http.StatusOK)

		assert.Equal(t, first.GetField("id").String(), retried.GetField("id").String())
		assert.EqualValues(t, 1, retried.GetField("accepted").Int())
	})

	t.Run("an idempotency key cannot start a different import", func(t *testing.T) {
		storeID, idempotencyKey := admin.CreateStore(t, "Harbor Mall"), rand.Text()
		postWithKey(t, idempotencyKey, apitest.NewImportInput(storeID, "traffic", generateTrafficRows(1)...))

		response := postWithKey(t, idempotencyKey, apitest.NewImportInput(storeID, "traffic", generateTrafficRows(2)...))

		assert.Equal(t, http.StatusConflict, response.Status)
	})

	t.Run("the history pages through the organisation's jobs, newest first", func(t *testing.T) {
		otherAdmin := server.NewClient().CreateOrganisation(t, "history-shop")
		input := apitest.NewImportInput(otherAdmin.CreateStore(t, "Altstadt"), "traffic", generateTrafficRows(1)...)
		for index := range 3 {
			input["fileName"] = strconv.Itoa(index)
			otherAdmin.RunImport(t, input)
		}

		firstPage := otherAdmin.Get(t, "/imports?limit=2")
		lastPage := otherAdmin.Get(t, "/imports?limit=2&cursor="+firstPage.GetField("nextCursor").String())

		assert.JSONEq(t, `["2", "1"]`, firstPage.GetField("items.#.fileName").Raw)
		assert.JSONEq(t, `["0"]`, lastPage.GetField("items.#.fileName").Raw)
		assert.False(t, lastPage.GetField("nextCursor").Exists())
	})

	t.Run("deleting a store deletes its jobs", func(t *testing.T) {
		storeID := admin.CreateStore(t, "Harbor Mall")
		jobID := admin.ImportRows(t, storeID, "traffic", generateTrafficRows(1)...).GetField("id").String()

		admin.Delete(t, "/stores/"+storeID).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, http.StatusNotFound, admin.Get(t, "/imports/"+jobID).Status)
	})
}

func TestImportRefusesInvalidRequest(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	testCases := []struct {
		name           string
		field          string
		value          any
		expectedStatus int
		expectedCode   string
	}{
		{"no rows", "rows", []any{}, http.StatusUnprocessableEntity, "noRows"},
		{"50,001 rows", "rows", lo.Times(50_001, func(int) any { return struct{}{} }), http.StatusRequestEntityTooLarge, "tooManyRows"},
		{"rows that are not an array", "rows", nil, http.StatusUnprocessableEntity, "invalidValue"},
		{"a row that is not an object", "rows", []any{7}, http.StatusUnprocessableEntity, "invalidValue"},
		{"unknown kind", "kind", "weather", http.StatusUnprocessableEntity, "invalidValue"},
		{"no store", "storeId", nil, http.StatusUnprocessableEntity, "invalidValue"},
		{"malformed store id", "storeId", "unknown", http.StatusNotFound, "notFound"},
		{"unknown store", "storeId", uuid.New(), http.StatusNotFound, "notFound"},
		{"long file name", "fileName", strings.Repeat("a", 256), http.StatusUnprocessableEntity, "invalidValue"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			input := apitest.NewImportInput(storeID, "traffic", generateTrafficRows(1)...)
			input[testCase.field] = testCase.value

			response := admin.Post(t, "/imports", input).RequireStatus(t, testCase.expectedStatus)

			assert.Equal(t, testCase.expectedCode, response.GetField("code").String())
			assert.Empty(t, admin.Get(t, "/imports").GetField("items").Array())
		})
	}
}

func TestImportAccess(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	input := apitest.NewImportInput(storeID, "traffic", generateTrafficRows(1)...)
	jobID := admin.RunImport(t, input).GetField("id").String()
	analyst := server.CreateMember(t, admin, apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{storeID}})
	otherAdmin := server.NewClient().CreateOrganisation(t, "other-shop")
	recordsPath := "/stores/" + storeID + "/records?from=2024-04-01&to=2024-04-01&kind=traffic"
	testCases := []struct {
		name, method, path string
		body               any
	}{
		{"import", http.MethodPost, "/imports", input},
		{"read a job", http.MethodGet, "/imports/" + jobID, nil},
		{"count records", http.MethodGet, recordsPath, nil},
		{"delete records", http.MethodDelete, recordsPath, nil},
	}
	for _, testCase := range testCases {
		t.Run("an analyst may not "+testCase.name, func(t *testing.T) {
			response := analyst.Send(t, analyst.NewRequest(t, testCase.method, testCase.path, testCase.body))

			assert.Equal(t, http.StatusForbidden, response.Status)
		})
		t.Run("another organisation may not "+testCase.name, func(t *testing.T) {
			response := otherAdmin.Send(t, otherAdmin.NewRequest(t, testCase.method, testCase.path, testCase.body))

			assert.Equal(t, http.StatusNotFound, response.Status)
		})
	}

	t.Run("an analyst may not list jobs", func(t *testing.T) {
		assert.Equal(t, http.StatusForbidden, analyst.Get(t, "/imports").Status)
	})
}
