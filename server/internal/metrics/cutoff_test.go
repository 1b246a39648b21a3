package metrics_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/testenv"
)

func TestRunningYear(t *testing.T) {
	t.Parallel()
	org := newOrganisation(t, testenv.NewDatabase(t))
	org.addVisitorsAndReceipts("2026-01-08T10:00", 100, 10)
	org.addVisitorsAndReceipts("2026-01-09T12:14", 20, 15)
	org.addVisitorsAndReceipts("2026-01-09T12:15", 300, 1)
	org.addVisitorsAndReceipts("2026-06-01T10:00", 4000, 1)
	org.addVisitorsAndReceipts("2027-01-08T20:00", 100, 12)
	org.addTraffic(traffic{Time: "2027-01-09T12:00", Visitors: 50})
	org.addStore("Asia/Tokyo", "EUR")
	trend := org.getTrend(metrics.TrendQuery{
		Filter:      newFilter("2027-01-01/2027-12-31"),
		Comparison:  calendar.PreviousYear,
		Granularity: calendar.Month,
	})

	t.Run("prior traffic stops after the bucket of the newest record", func(t *testing.T) {
		assert.Equal(t, new(120.0), trend.PriorTotals.Traffic)
	})

	t.Run("prior receipts stop at their own cutoff", func(t *testing.T) {
		assert.Equal(t, new(10.0), trend.PriorTotals.Transactions)
	})

	t.Run("prior conversion stops at the earlier cutoff", func(t *testing.T) {
		assert.Equal(t, new(10.0), trend.PriorTotals.Conversion)
	})

	t.Run("the reported cutoffs are those of the stores with data", func(t *testing.T) {
		assert.Equal(t, &metrics.Cutoffs{
			Traffic:  calendar.LocalTime{Date: fixture.ParseDate("2026-01-09"), Minute: 12*60 + 15},
			Receipts: calendar.LocalTime{Date: fixture.ParseDate("2026-01-08"), Minute: 20*60 + 15},
		}, trend.Cutoffs)
	})

	t.Run("prior points stay whole", func(t *testing.T) {
		assert.Equal(t, []*float64{new(420.0), nil, nil, nil, nil, new(4000.0)}, listValues(trend.Prior.Points[:6]))
	})

	t.Run("the running month is partial and has no change", func(t *testing.T) {
		expected := metrics.TrendPoint{Dates: newFilter("2027-01-01/2027-01-31").Dates, Value: new(150.0), IsPartial: true}

		assert.Equal(t, expected, trend.Current.Points[0])
	})
}

func TestCutoffs(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	t.Run("a finished period is compared whole", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-07T20:00": 30, "2027-01-08T10:00": 60})

		assert.Equal(t, new(30.0), org.getDailyTrend("2027-01-08").PriorTotals.Traffic)
	})

	t.Run("a store without a record is cut off at now", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-08T15:30": 30, "2027-01-08T15:45": 400})

		assert.Equal(t, new(30.0), org.getDailyTrend("2027-01-09").PriorTotals.Traffic)
	})

	t.Run("a date runs only in the stores whose today it is", func(t *testing.T) {
		org := newOrganisation(t, db)
		visitors := map[string]int{"2027-01-08T10:00": 1, "2027-01-08T20:00": 100, "2027-01-09T10:00": 1}
		org.addVisitors(visitors)
		org.addStore("Pacific/Auckland", "EUR")
		org.addVisitors(visitors)

		assert.Equal(t, new(102.0), org.getDailyTrend("2027-01-09").PriorTotals.Traffic)
	})

	t.Run("a daily total is set against the receipts of its whole day", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-01T00:00": 100, "2027-01-08T00:00": 100})
		org.addReceipts(receipts{Time: "2027-01-01T12:00", Count: 10}, receipts{Time: "2027-01-08T20:00"})

		assert.Equal(t, new(10.0), org.getDailyTrend("2027-01-03/2027-01-09").PriorTotals.Conversion)
	})

	t.Run("on 30 March all of February counts", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.setTime("2024-03-30T11:00:00+01:00")
		org.addVisitors(map[string]int{"2024-02-29T20:00": 30, "2024-03-30T10:00": 60})

		assert.Equal(t, new(30.0), org.getDailyTrend("2024-03-01/2024-03-31").PriorTotals.Traffic)
	})

	t.Run("a running 29 February is compared with an equal part of 28 February", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.setTime("2024-02-29T11:00:00+01:00")
		org.addVisitors(map[string]int{"2023-02-28T10:00": 30, "2023-02-28T20:00": 400, "2024-02-29T10:00": 60})

		trend := org.getTrend(metrics.TrendQuery{Filter: newFilter("2024-02-29"), Comparison: calendar.PreviousYear})

		assert.Equal(t, new(30.0), trend.PriorTotals.Traffic)
	})
}
