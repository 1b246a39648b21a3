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

func (o *testOrganisation) getRanking(dates string, isLikeForLike bool) metrics.Ranking {
	query := metrics.RankingQuery{Filter: newFilter(dates), Comparison: calendar.PreviousPeriod, IsLikeForLike: isLikeForLike}
	ranking, err := o.service.GetRanking(o.t.Context(), o.scope, query)
	require.NoError(o.t, err)
	return ranking
}

// addDailyVisitor inserts one visitor on each of dates.
func (o *testOrganisation) addDailyVisitor(dates string) {
	o.addTraffic(lo.Map(newFilter(dates).Dates.Split(calendar.Day), func(day calendar.Range, _ int) traffic {
		return traffic{Time: day.From.String() + "T10:00", Visitors: 1}
	})...)
}

func TestRanking(t *testing.T) {
	t.Parallel()
	org := newOrganisation(t, testenv.NewDatabase(t))
	addSales := func(priorTotal, total float64) {
		org.addReceipts(receipts{Time: "2024-03-01T10:00", Total: priorTotal}, receipts{Time: "2024-03-02T10:00", Total: total})
	}
	growingStore := org.store
	addSales(10, 15)
	org.addStore("Europe/Berlin", "EUR")
	decliningStore := org.store
	addSales(50, 40)
	org.addStore("Asia/Tokyo", "JPY")
	addSales(5000, 5000)
	ranking := org.getRanking("2024-03-02", false)

	t.Run("the total adds no currencies", func(t *testing.T) {
		assert.Equal(t, new(55.0), ranking.Summary.Totals.Sales)
	})

	t.Run("highlights name the extremes, with amounts of one currency", func(t *testing.T) {
		assert.Equal(t, [][]any{
			{metrics.FastestGrowth, growingStore.ID, figure.Sales, 50.0},
			{metrics.LargestBasket, decliningStore.ID, figure.AvgBasket, 40.0},
			{metrics.SteepestDecline, decliningStore.ID, figure.Sales, -20.0},
		}, lo.Map(ranking.Highlights, func(highlight metrics.Highlight, _ int) []any {
			return []any{highlight.Kind, highlight.Store.ID, highlight.Metric, highlight.Value}
		}))
	})
}

func TestLikeForLike(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)
	const tenDays = "2024-03-11/2024-03-20"

	t.Run("data on exactly 90% of the days is enough", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addDailyVisitor("2024-03-02/2024-03-19")

		assert.Len(t, org.getRanking(tenDays, true).Items, 1)
	})

	t.Run("a store that opened late is left out with the reason", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addDailyVisitor("2024-03-03/2024-03-20")

		expected := &metrics.Exclusion{IsPriorPeriod: true, OpenDayCount: 10, DataDayCount: 8, FirstDataDate: new(fixture.ParseDate("2024-03-03"))}
		assert.Equal(t, expected, org.getRanking(tenDays, true).ExcludedItems[0].Exclusion)
	})

	t.Run("the total covers only the kept stores", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addDailyVisitor("2024-03-01/2024-03-20")
		org.addStore("Europe/Berlin", "EUR")
		org.addDailyVisitor(tenDays)

		assert.Equal(t, new(10.0), org.getRanking(tenDays, true).Summary.Totals.Traffic)
	})

	t.Run("a closed weekday needs no data", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.closeOnSundays()
		org.addDailyVisitor("2024-03-04/2024-03-09")
		org.addDailyVisitor("2024-03-11/2024-03-16")

		assert.Len(t, org.getRanking("2024-03-11/2024-03-17", true).Items, 1)
	})

	t.Run("data on a closed weekday does not replace an open day", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.closeOnSundays()
		org.addDailyVisitor("2024-03-05/2024-03-17")

		assert.Empty(t, org.getRanking("2024-03-11/2024-03-17", true).Items)
	})

	t.Run("a running period needs data only for its finished days", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addDailyVisitor("2026-12-01/2026-12-08")
		org.addDailyVisitor("2027-01-01/2027-01-08")

		assert.Len(t, org.getRanking("2027-01-01/2027-01-31", true).Items, 1)
	})
}
