package metrics_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/testenv"
)

const today = "2027-01-09"

func (o *testOrganisation) getDashboard(date string) metrics.Dashboard {
	dashboard, err := o.service.GetDashboard(o.t.Context(), o.scope, o.store.ID, new(fixture.ParseDate(date)), calendar.PreviousWeek)
	require.NoError(o.t, err)
	return dashboard
}

func listHours(points []metrics.HourlyPoint) []int {
	return lo.Map(points, func(point metrics.HourlyPoint, _ int) int { return point.Hour })
}

func TestDashboard(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	t.Run("today is compared with an equal part of the day a week earlier", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-02T12:00": 80, "2027-01-02T12:15": 500, "2027-01-09T12:00": 100})

		assert.Equal(t, new(25.0), org.getDashboard(today).ChangePercent.Traffic)
	})

	t.Run("an empty day names the latest day with data that has begun", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2026-11-30T10:00": 5, "2062-11-30T10:00": 5})

		dashboard := org.getDashboard(today)

		assert.False(t, dashboard.HasData)
		assert.Equal(t, new(fixture.ParseDate("2026-11-30")), dashboard.Status.LatestDataDate)
	})

	t.Run("a day with only area traffic says so", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addTraffic(traffic{Time: "2027-01-08T10:00", Visitors: 40, AreaID: org.addArea().ID})

		assert.True(t, org.getDashboard("2027-01-08").HasOnlyAreaTraffic)
	})

	t.Run("area traffic alone gives a latest day with data", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addTraffic(traffic{Time: "2027-01-05T23:30", Visitors: 40, AreaID: org.addArea().ID})

		assert.Equal(t, new(fixture.ParseDate("2027-01-05")), org.getDashboard(today).Status.LatestDataDate)
	})

	t.Run("an area has its gap to the store's conversion", func(t *testing.T) {
		org := newOrganisation(t, db)
		areaID := org.addArea().ID
		org.addVisitorsAndReceipts("2027-01-09T10:00", 400, 48)
		org.addTraffic(traffic{Time: "2027-01-09T10:00", Visitors: 50, AreaID: areaID})
		org.addReceipts(receipts{Time: "2027-01-09T10:00", Count: 4, AreaID: areaID})

		assert.Equal(t, new(-5.0), org.getDashboard(today).Areas[0].ConversionGapPoints)
	})

	t.Run("the store list sums each store's own today", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addTraffic(traffic{Time: "2027-01-09T10:00", Visitors: 100})
		org.addStore("Pacific/Auckland", "NZD")
		org.addVisitors(map[string]int{"2027-01-09T10:00": 4000, "2027-01-10T01:00": 20})

		list, err := org.service.ListStores(t.Context(), org.scope, nil, "")

		require.NoError(t, err)
		assert.Equal(t, new(120.0), list.Summary.Totals.Traffic)
	})
}

func TestHourlyPoints(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	t.Run("opening hours frame the points", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-08T03:00": 0, "2027-01-08T12:00": 5})

		assert.Equal(t, lo.RangeFrom(9, 12), listHours(org.getDashboard("2027-01-08").HourlyPoints))
	})

	t.Run("visitors outside the opening hours widen the frame", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-08T06:45": 5, "2027-01-01T22:00": 5})

		assert.Equal(t, lo.RangeFrom(6, 17), listHours(org.getDashboard("2027-01-08").HourlyPoints))
	})

	t.Run("the running hour has no change", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-02T15:00": 40, "2027-01-02T15:45": 40, "2027-01-09T15:00": 50})

		point := org.getDashboard(today).HourlyPoints[6]

		assert.Equal(t, metrics.HourlyPoint{Hour: 15, Visitors: new(int64(50)), PriorVisitors: new(int64(80)), IsRunning: true}, point)
		assert.Nil(t, point.ComputeChange())
	})

	t.Run("a 23-hour day skips an hour", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addTraffic(traffic{Time: "2024-03-31T01:00", Visitors: 5})

		assert.Equal(t, []int{1, 3, 4}, listHours(org.getDashboard("2024-03-31").HourlyPoints[:3]))
	})

	t.Run("a 25-hour day repeats an hour", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2024-10-20T02:00": 3, "2024-10-27T02:00:00+02:00": 5, "2024-10-27T02:00:00+01:00": 7})

		assert.Equal(t, []metrics.HourlyPoint{
			{Hour: 2, Visitors: new(int64(5)), PriorVisitors: new(int64(3))},
			{Hour: 2, Visitors: new(int64(7))},
		}, org.getDashboard("2024-10-27").HourlyPoints[:2])
	})

	t.Run("a daily total gives no spike at midnight", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-02T00:00": 800, "2027-01-09T00:00": 900})

		dashboard := org.getDashboard(today)

		assert.True(t, dashboard.HasDailyTotalsOnly)
		assert.Empty(t, dashboard.HourlyPoints)
	})

	t.Run("a live feed's first record is not a daily total", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-02T10:00": 80, "2027-01-09T00:00": 3})

		assert.False(t, org.getDashboard(today).HasDailyTotalsOnly)
	})
}
