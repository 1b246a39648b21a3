package ingest

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
)

// cells is a row as a client sends it.
type cells = map[string]any

var cheeseAreaID, bakeryAreaID = uuid.New(), uuid.New()

func newTestRules(zoneName, currency string) storeRules {
	store := retailstore.Store{TimeZone: lo.Must(calendar.LoadTimeZone(zoneName)), Currency: currency}
	return newStoreRules(store, []retailstore.Area{{ID: cheeseAreaID, NameKey: "käse"}, {ID: bakeryAreaID, NameKey: "bakery"}})
}

var berlinRules = newTestRules("Europe/Berlin", "EUR")

func encodeRows(t *testing.T, rows []cells) []byte {
	t.Helper()
	rowsJSON, err := json.Marshal(rows)
	require.NoError(t, err)
	return rowsJSON
}

func createRows(t *testing.T, rows ...cells) []byte {
	t.Helper()
	return encodeRows(t, rows)
}

// getCodesByRow maps each rejected row's number to its error code.
func getCodesByRow(rowErrors []RowError) map[int]string {
	return lo.SliceToMap(rowErrors, func(rowError RowError) (int, string) { return rowError.Row, rowError.Code })
}
