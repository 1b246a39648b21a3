package metrics_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/testenv"
)

func TestTrendTotals(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	t.Run("a period without data has no figures", func(t *testing.T) {
		assert.Zero(t, newOrganisation(t, db).getDailyTrend("2024-03-01").Totals)
	})

	t.Run("area traffic is not store traffic", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addTraffic(traffic{Time: "2024-03-01T10:00", Visitors: 100}, traffic{Time: "2024-03-01T10:00", Visitors: 40, AreaID: org.addArea().ID})

		assert.Equal(t, new(100.0), org.getDailyTrend("2024-03-01").Totals.Traffic)
	})

	t.Run("a store without a counter is left out of conversion", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2024-03-01T10:00", 1000, 100)
		org.addStore("Europe/Berlin", "EUR")
		org.addReceipts(receipts{Time: "2024-03-01T10:00", Count: 300})

		trend := org.getDailyTrend("2024-03-01")

		assert.Equal(t, new(10.0), trend.Totals.Conversion)
		assert.Equal(t, 1, trend.IncompleteDayCount)
	})

	t.Run("conversion is a ratio of sums", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2024-03-01T10:00", 100, 10)
		org.addVisitorsAndReceipts("2024-03-02T10:00", 900, 450)

		assert.Equal(t, new(46.0), org.getDailyTrend("2024-03-01/2024-03-02").Totals.Conversion)
	})

	t.Run("dwell is weighted by the visitors that have one", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addTraffic(
			traffic{Time: "2024-03-01T10:00", Visitors: 10, DwellSec: 60},
			traffic{Time: "2024-03-01T11:00", Visitors: 90, DwellSec: 120},
			traffic{Time: "2024-03-01T12:00", Visitors: 50})

		assert.Equal(t, new(114.0), org.getDailyTrend("2024-03-01").Totals.AvgDwellSec)
	})

	t.Run("the left-out days are listed newest first, without idle days", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2024-03-01T10:00", 0, 5)
		org.addVisitors(map[string]int{"2024-03-02T10:00": 80, "2024-03-03T10:00": 0})

		days, totalCount, err := org.service.ListIncompleteDays(t.Context(), org.scope, newFilter("2024-03-01/2024-03-31"))

		require.NoError(t, err)
		assert.Equal(t, 2, totalCount)
		assert.Equal(t, []metrics.IncompleteDay{
			{StoreID: org.store.ID, StoreName: org.store.Name, Date: fixture.ParseDate("2024-03-02"), HasVisitors: true},
			{StoreID: org.store.ID, StoreName: org.store.Name, Date: fixture.ParseDate("2024-03-01")},
		}, days)
	})
}

func TestTrendCurrencies(t *testing.T) {
	t.Parallel()
	org := newOrganisation(t, testenv.NewDatabase(t))
	org.addReceipts(receipts{Time: "2024-03-01T10:00", Total: 1})
	for _, currencyCode := range []string{"USD", "USD", "GBP", "GBP"} {
		org.addStore("Europe/London", currencyCode)
		org.addReceipts(receipts{Time: "2024-03-01T10:00", Total: 20})
	}
	getSales := func(currencyCode string) metrics.Trend {
		filter := newFilter("2024-03-01")
		filter.Currency = currencyCode
		return org.getTrend(metrics.TrendQuery{Filter: filter, Metric: figure.Sales})
	}

	t.Run("the default has most stores, then comes first", func(t *testing.T) {
		expectedOptions := []metrics.CurrencyOption{{Code: "GBP", StoreCount: 2}, {Code: "USD", StoreCount: 2}, {Code: "EUR", StoreCount: 1}}

		assert.Equal(t, metrics.CurrencySelection{Code: "GBP", Options: expectedOptions}, getSales("").Currency)
	})

	t.Run("a currency that no store has selects the default", func(t *testing.T) {
		assert.Equal(t, "GBP", getSales("CHF").Currency.Code)
	})

	t.Run("only amounts are limited to the currency", func(t *testing.T) {
		assert.Equal(t, figure.Totals{Sales: new(40.0), AvgBasket: new(20.0), Transactions: new(5.0)}, getSales("USD").Totals)
	})

	t.Run("points follow the currency", func(t *testing.T) {
		assert.Equal(t, new(1.0), getSales("EUR").Current.Points[0].Value)
	})
}

func TestTrendPoints(t *testing.T) {
	t.Parallel()
	org := newOrganisation(t, testenv.NewDatabase(t))
	org.addVisitorsAndReceipts("2024-02-29T10:00", 200, 20)
	org.addVisitorsAndReceipts("2024-03-29T10:00", 250, 30)
	org.addVisitors(map[string]int{"2024-03-30T10:00": 0, "2024-03-31T22:30:00Z": 7})
	const march = "2024-03-01/2024-03-31"

	t.Run("a day without a record is a gap, and a recorded 0 is 0", func(t *testing.T) {
		assert.Equal(t, []*float64{nil, new(250.0), new(0.0)}, listValues(org.getDailyTrend("2024-03-28/2024-03-30").Current.Points))
	})

	t.Run("a record belongs to the store's local date", func(t *testing.T) {
		assert.Equal(t, []*float64{nil, new(7.0)}, listValues(org.getDailyTrend("2024-03-31/2024-04-01").Current.Points))
	})

	t.Run("30 and 31 March have no comparison value in February", func(t *testing.T) {
		assert.Equal(t, []*float64{new(200.0), nil, nil}, listValues(org.getDailyTrend(march).Prior.Points[28:]))
	})

	t.Run("a point has its change", func(t *testing.T) {
		assert.Equal(t, new(25.0), org.getDailyTrend(march).Current.Points[28].ChangePercent)
	})

	t.Run("a conversion point also changes in points", func(t *testing.T) {
		trend := org.getTrend(metrics.TrendQuery{Filter: newFilter(march), Granularity: calendar.Month, Metric: figure.Conversion})

		assert.Equal(t, new(2.0), trend.Current.Points[0].ChangePoints)
	})

	t.Run("a clipped week is partial", func(t *testing.T) {
		trend := org.getTrend(metrics.TrendQuery{Filter: newFilter(march), Granularity: calendar.Week})

		isPartial := lo.Map(trend.Current.Points, func(point metrics.TrendPoint, _ int) bool { return point.IsPartial })
		assert.Equal(t, []bool{true, false, false, false, false}, isPartial)
	})

	t.Run("the change in sales is split into its drivers", func(t *testing.T) {
		drivers := org.getDailyTrend(march).SalesDrivers

		assert.Equal(t, []float64{50, 50, 100}, []float64{drivers.TrafficAmount, drivers.ConversionAmount, drivers.TotalAmount})
	})
}
