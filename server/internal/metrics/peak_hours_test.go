package metrics_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/metrics"
	"floorsight/server/internal/testenv"
)

// getPeakHours covers the four Saturdays up to today.
func (o *testOrganisation) getPeakHours() metrics.PeakHours {
	report, err := o.service.GetPeakHours(o.t.Context(), o.scope, newFilter("2026-12-13/"+today))
	require.NoError(o.t, err)
	return report
}

func (o *testOrganisation) getHourCell(weekday time.Weekday, hour int) metrics.HourCell {
	cell, isFound := lo.Find(o.getPeakHours().Cells, func(cell metrics.HourCell) bool { return cell.Weekday == weekday && cell.Hour == hour })
	require.True(o.t, isFound, "no cell for %s at hour %d", weekday, hour)
	return cell
}

func TestPeakHours(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	t.Run("a cell is the average over the days with data", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2026-12-19T13:00": 100, "2026-12-19T13:45": 20, "2027-01-02T13:30": 61})

		assert.Equal(t, new(90.5), org.getHourCell(time.Saturday, 13).Traffic)
	})

	t.Run("today's unfinished hour does not lower the average", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitors(map[string]int{"2027-01-02T15:00": 100, "2027-01-09T15:00": 10})

		assert.Equal(t, new(100.0), org.getHourCell(time.Saturday, 15).Traffic)
	})

	t.Run("an hour without a receipt has 0 sales on a day with receipts", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2027-01-02T13:00", 100, 10)

		assert.Equal(t, new(0.0), org.getHourCell(time.Saturday, 14).Sales)
	})

	t.Run("a closed hour has no figures", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.closeOnSundays()
		org.addVisitors(map[string]int{"2027-01-02T13:00": 100, "2027-01-03T13:00": 0})

		assert.Equal(t, metrics.HourCell{Weekday: time.Sunday, Hour: 13}, org.getHourCell(time.Sunday, 13))
	})

	t.Run("visitors outside the opening hours widen the grid", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addTraffic(traffic{Time: "2027-01-02T07:30", Visitors: 3})

		assert.Equal(t, lo.RangeFrom(7, 14), org.getPeakHours().Hours)
	})

	t.Run("conversion leaves out incomplete days", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2027-01-02T13:00", 100, 10)
		org.addReceipts(receipts{Time: "2026-12-26T13:00", Count: 30})

		assert.Equal(t, new(10.0), org.getHourCell(time.Saturday, 13).Conversion)
		assert.Equal(t, 1, org.getPeakHours().IncompleteDayCount)
	})

	t.Run("only sales are limited to one currency", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2027-01-02T13:00", 100, 10)
		org.addStore("Asia/Tokyo", "JPY")
		org.addVisitorsAndReceipts("2027-01-02T13:00", 300, 70)

		expected := metrics.HourCell{Weekday: time.Saturday, Hour: 13, IsOpen: true, Traffic: new(200.0), Sales: new(100.0), Conversion: new(20.0)}
		assert.Equal(t, expected, org.getHourCell(time.Saturday, 13))
	})

	t.Run("daily totals give no spike at midnight", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2027-01-02T00:00", 900, 90)

		report := org.getPeakHours()

		assert.Empty(t, report.Cells)
		assert.Equal(t, []uuid.UUID{org.store.ID}, report.DailyTotalStoreIDs)
	})

	t.Run("a loss is visitors × conversion gap × basket", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2027-01-02T10:00", 100, 30)
		org.addVisitorsAndReceipts("2027-01-02T13:00", 300, 30)

		hours := org.getPeakHours().LostSales.Hours

		expected := []metrics.LostSalesHour{{Weekday: time.Saturday, Hour: 13, Visitors: 300, Conversion: 10, ConversionGapPoints: -5, Amount: 150}}
		assert.EqualExportedValues(t, expected, hours)
	})

	t.Run("the five hours that lose most are listed with their total", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addVisitorsAndReceipts("2027-01-02T09:00", 100, 49)
		for receiptCount := 1; receiptCount <= 6; receiptCount++ {
			org.addVisitorsAndReceipts(fmt.Sprintf("2027-01-02T%d:00", 20-receiptCount), 100, receiptCount)
		}

		lostSales := org.getPeakHours().LostSales

		assert.Equal(t, []int{19, 18, 17, 16, 15}, lo.Map(lostSales.Hours, func(hour metrics.LostSalesHour, _ int) int { return hour.Hour }))
		assert.Equal(t, new(350.0), lostSales.TotalAmount)
	})
}
