package rollup_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
	"floorsight/server/internal/testenv"
)

func TestRollups(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)
	scope := fixture.CreateOrganisation(t, db)
	march := calendar.Month.GetPeriod(calendar.NewDate(2024, time.March, 1))
	createStore := func(t *testing.T) retailstore.Store {
		return fixture.CreateStore(t, db, scope, "America/New_York", "USD")
	}
	sumStore := func(t *testing.T, store retailstore.Store, dates calendar.Range) figure.Sums {
		sums, err := rollup.SumStores(t.Context(), db, []rollup.StoreRange{{StoreID: store.ID, Dates: dates}})
		require.NoError(t, err)
		return sums[0]
	}
	readDay := func(t *testing.T, store retailstore.Store, date calendar.Date) rollup.Day {
		key := rollup.StoreDate{StoreID: store.ID, Date: date}
		days, err := rollup.ReadQuarterHours(t.Context(), db, []rollup.StoreDate{key})
		require.NoError(t, err)
		return days[key]
	}

	t.Run("complete days are summed apart from the others", func(t *testing.T) {
		store := createStore(t)
		fixture.InsertTraffic(t, db, store,
			fixture.Traffic{Time: "2024-03-01T10:00", Visitors: 100, DwellSec: 60},
			fixture.Traffic{Time: "2024-03-02T10:00", Visitors: 50})
		fixture.InsertReceipts(t, db, store,
			fixture.Receipts{Time: "2024-03-01T10:05", Count: 10, Total: 2},
			fixture.Receipts{Time: "2024-03-03T10:05", Count: 3, Total: 1})

		assert.Equal(t, figure.Sums{
			TrafficDayCount: 2, Visitors: 150, DwellVisitors: 100, DwellMs: 6_000_000,
			ReceiptDayCount: 2, Transactions: 13, SalesThousandths: 23_000,
			CompleteVisitors: 100, CompleteTransactions: 10, CompleteSalesThousandths: 20_000, IncompleteDayCount: 2,
		}, sumStore(t, store, march))
	})

	t.Run("an area's day is complete when the store has receipts", func(t *testing.T) {
		store := createStore(t)
		area := fixture.CreateArea(t, db, store, "Aisle 1")
		fixture.InsertTraffic(t, db, store,
			fixture.Traffic{Time: "2024-03-01T10:00", Visitors: 40, AreaID: area.ID},
			fixture.Traffic{Time: "2024-03-02T10:00", Visitors: 5, AreaID: area.ID})
		fixture.InsertReceipts(t, db, store, fixture.Receipts{Time: "2024-03-01T10:05"})

		sums, err := rollup.SumAreas(t.Context(), db, []rollup.StoreRange{{StoreID: store.ID, Dates: march}})

		require.NoError(t, err)
		assert.EqualValues(t, 40, sums[0][area.ID].CompleteVisitors)
	})

	t.Run("a refresh drops the sums of deleted records", func(t *testing.T) {
		store := createStore(t)
		fixture.InsertTraffic(t, db, store, fixture.Traffic{Time: "2024-03-01T10:00", Visitors: 100})
		require.NoError(t, db.Exec("DELETE FROM traffic_records WHERE store_id = ?", store.ID).Error)

		require.NoError(t, rollup.RefreshDates(t.Context(), db, store.ID, []calendar.Date{march.From}))

		assert.Zero(t, sumStore(t, store, march))
	})

	t.Run("a rebuild follows records to their new local date", func(t *testing.T) {
		store := createStore(t)
		fixture.InsertTraffic(t, db, store, fixture.Traffic{Time: "2024-03-31T23:30", Visitors: 100})
		require.NoError(t, db.Exec("UPDATE traffic_records SET local_time = '2024-04-01 05:30' WHERE store_id = ?", store.ID).Error)

		require.NoError(t, rollup.RebuildStore(t.Context(), db, store.ID))

		assert.Zero(t, sumStore(t, store, march))
		assert.EqualValues(t, 100, sumStore(t, store, calendar.Year.GetPeriod(march.From)).Visitors)
	})

	t.Run("a bucket adds up the records of its 15 minutes", func(t *testing.T) {
		store := createStore(t)
		fixture.InsertTraffic(t, db, store,
			fixture.Traffic{Time: "2024-03-01T10:15", Visitors: 3, DwellSec: 2},
			fixture.Traffic{Time: "2024-03-01T10:25", Visitors: 4})
		fixture.InsertReceipts(t, db, store, fixture.Receipts{Time: "2024-03-01T10:29:59.9-05:00", Count: 2, Total: 1.5})

		assert.Equal(t, []rollup.Bucket{{
			StartMinute: 615, UTCOffsetMinutes: -300, HasTraffic: true,
			Visitors: 7, DwellVisitors: 3, DwellMs: 6000, Transactions: 2, SalesThousandths: 3000,
		}}, readDay(t, store, march.From).Buckets)
	})

	t.Run("a daily total is recognised on a day that starts at 01:00", func(t *testing.T) {
		store := fixture.CreateStore(t, db, scope, "America/Santiago", "CLP")
		fixture.InsertTraffic(t, db, store, fixture.Traffic{Time: "2024-09-08T01:00", Visitors: 900})

		assert.True(t, readDay(t, store, calendar.NewDate(2024, time.September, 8)).HasDateOnlyTraffic(store.TimeZone))
	})
}
