package ingest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/retailstore"
)

func TestConvertTimeZone(t *testing.T) {
	t.Parallel()
	service := startService(t)
	stores := retailstore.Service{DB: service.DB, Now: service.Now, ConvertTimeZone: ConvertTimeZone}
	changeTimeZone := func(t *testing.T, store testStore, zoneName string) {
		input := retailstore.StoreInput{Name: store.Name, TimeZone: zoneName, Currency: store.Currency}
		_, err := stores.UpdateStore(t.Context(), store.scope, store.ID, input)
		require.NoError(t, err)
	}
	listInstants := func(t *testing.T, store testStore) (instants []string) {
		query := "SELECT to_char(recorded_at, 'MM-DD HH24:MI') FROM metric_records WHERE store_id = ? ORDER BY visitors"
		require.NoError(t, service.DB.Raw(query, store.ID).Scan(&instants).Error)
		return instants
	}

	t.Run("records without an offset keep their wall-clock time", func(t *testing.T) {
		store := createTestStore(t, service)
		store.importRows(t, POS, newPOSRow("A-1", cells{"time": "2024-03-01T00:30", "total": "5"}))
		store.importRows(t, Traffic, newTrafficRow("2024-03-01T01:00", 10), newTrafficRow("2024-03-01T07:00", 20))

		changeTimeZone(t, store, "America/New_York")

		assert.Equal(t, []string{"03-01 05:30", "03-01 06:00", "03-01 12:00"}, listInstants(t, store))
	})

	t.Run("records with an offset move to the new zone's date", func(t *testing.T) {
		store := createTestStore(t, service)
		store.importRows(t, Traffic, newTrafficRow("2024-03-01T01:00Z", 10))
		store.importRows(t, POS, newPOSRow("A-1", cells{"time": "2024-03-01T01:00Z", "total": "5"}))
		expected := store.sumDay(t, "2024-03-01")

		changeTimeZone(t, store, "America/New_York")

		assert.Equal(t, expected, store.sumDay(t, "2024-02-29"))
		assert.Zero(t, store.sumDay(t, "2024-03-01"))
	})

	collisions := []struct{ name, date, firstTime, secondTime string }{
		{"a wall-clock time lands on another record's instant", "2024-03-01", "09:00", "14:00Z"},
		{"the new zone skips a time", "2024-03-10", "02:30", "03:30"},
		{"only the old zone repeats an hour", "2024-10-27", "02:30", "02:30"},
	}
	for _, collision := range collisions {
		t.Run("no count is lost when "+collision.name, func(t *testing.T) {
			store := createTestStore(t, service)
			store.importRows(t, Traffic,
				newTrafficRow(collision.date+"T"+collision.firstTime, 5, cells{"avgDwellSec": 60}),
				newTrafficRow(collision.date+"T"+collision.secondTime, 7))
			expected := store.sumDay(t, collision.date)

			changeTimeZone(t, store, "America/New_York")

			assert.Equal(t, expected, store.sumDay(t, collision.date))
		})
	}

	t.Run("changing back restores both records of a repeated hour", func(t *testing.T) {
		store := createTestStore(t, service)
		store.importRows(t, Traffic, newTrafficRow("2024-10-27T02:30", 5), newTrafficRow("2024-10-27T02:30", 7))

		changeTimeZone(t, store, "Asia/Tokyo")
		changeTimeZone(t, store, "Europe/Berlin")

		assert.Equal(t, []string{"10-27 00:30", "10-27 01:30"}, listInstants(t, store))
	})

	t.Run("importing the same file after the change does not double it", func(t *testing.T) {
		store := createTestStore(t, service)
		rows := []cells{newTrafficRow("2024-03-10T02:30", 5), newTrafficRow("2024-03-10T03:30", 7)}
		store.importRows(t, Traffic, rows...)
		changeTimeZone(t, store, "America/New_York")

		store.importRows(t, Traffic, rows...)

		assert.EqualValues(t, 12, store.sumDay(t, "2024-03-10").Visitors)
	})
}
