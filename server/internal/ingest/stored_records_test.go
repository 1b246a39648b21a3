package ingest

import (
	"context"
	"fmt"
	"testing"

	"floorsight/server/internal/fixture"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStoredRecords(t *testing.T) {
	t.Parallel()
	service := startService(t)
	createStoreWithRecords := func(t *testing.T) testStore {
		store := createTestStore(t, service)
		store.importRows(t, Traffic, newTrafficRow("2024-02-29T23:45", 1), newTrafficRow("2024-03-01T00:00", 2),
			newTrafficRow("2024-03-03T09:00", 3), newTrafficRow("2024-03-03T23:45", 4), newTrafficRow("2024-03-04T00:00", 5))
		store.importRows(t, POS, newPOSRow("A-1", cells{"total": "5"}))
		return store
	}
	deleteRecords := func(t *testing.T, store testStore, kind Kind) {
		require.NoError(t, service.DeleteRecords(t.Context(), store.scope, store.ID, kind, fixture.ParseRange("2024-03-01/2024-03-03")))
	}

	t.Run("the summary has the count and the local dates of each kind", func(t *testing.T) {
		summaries := createStoreWithRecords(t).summarizeRecords(t, "2024-03-01", "2024-03-03")

		assert.Equal(t, "map[pos:{1 [2024-03-01]} traffic:{3 [2024-03-01 2024-03-03]}]", fmt.Sprint(summaries))
	})

	t.Run("a deletion keeps the records just outside its range", func(t *testing.T) {
		store := createStoreWithRecords(t)

		deleteRecords(t, store, Traffic)

		assert.Equal(t, "[2024-02-29 2024-03-04]", fmt.Sprint(store.summarizeRecords(t, "2024-01-01", "2024-12-31")[Traffic].Dates))
	})

	t.Run("a deletion removes only its kind from the figures", func(t *testing.T) {
		store := createStoreWithRecords(t)

		deleteRecords(t, store, Traffic)

		sums := store.sumDay(t, "2024-03-01")
		assert.Equal(t, []int64{0, 1}, []int64{sums.TrafficDayCount, sums.Transactions})
	})

	t.Run("a deletion keeps another store's records", func(t *testing.T) {
		otherStore := createStoreWithRecords(t)

		deleteRecords(t, createStoreWithRecords(t), POS)

		assert.Equal(t, 1, otherStore.summarizeRecords(t, "2024-03-01", "2024-03-01")[POS].Count)
	})

	t.Run("a deleted receipt can be imported again", func(t *testing.T) {
		store := createStoreWithRecords(t)
		deleteRecords(t, store, POS)

		store.importRows(t, POS, newPOSRow("A-1", cells{"total": "7"}))

		assert.EqualValues(t, 7_000, store.sumDay(t, "2024-03-01").SalesThousandths)
	})

	t.Run("a deletion outlasts its request", func(t *testing.T) {
		store := createStoreWithRecords(t)
		cancelledContext, cancel := context.WithCancel(t.Context())
		cancel()

		assert.NoError(t, service.DeleteRecords(cancelledContext, store.scope, store.ID, POS, fixture.ParseRange("2024-03-01/2024-03-01")))
	})
}
