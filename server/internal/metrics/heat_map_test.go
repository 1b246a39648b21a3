package metrics_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/figure"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/testenv"
)

func (o *testOrganisation) getHeatMap(dates string) metrics.HeatMap {
	heatMap, err := o.service.GetHeatMap(o.t.Context(), o.scope, o.store.ID, newFilter(dates).Dates)
	require.NoError(o.t, err)
	return heatMap
}

func TestHeatMap(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)
	const march = "2024-03-01/2024-03-31"
	setUpArea := func(t *testing.T, visitorsByTime map[string]int) (*testOrganisation, uuid.UUID) {
		org := newOrganisation(t, db)
		areaID := org.addArea().ID
		for time, visitors := range visitorsByTime {
			org.addTraffic(traffic{Time: time, Visitors: visitors, DwellSec: 90, AreaID: areaID})
		}
		return org, areaID
	}

	t.Run("an area without data is listed without figures", func(t *testing.T) {
		org, _ := setUpArea(t, nil)

		assert.Zero(t, org.getHeatMap(march).Areas[0].Totals)
	})

	t.Run("an area has 0 receipts when the store has some", func(t *testing.T) {
		org, _ := setUpArea(t, nil)
		org.addReceipts(receipts{Time: "2024-03-01T10:00", Total: 5})

		assert.Equal(t, figure.Totals{Transactions: new(0.0), Sales: new(0.0)}, org.getHeatMap(march).Areas[0].Totals)
	})

	t.Run("area conversion covers the days on which the store has receipts", func(t *testing.T) {
		org, areaID := setUpArea(t, map[string]int{"2024-03-01T10:00": 60, "2024-03-02T10:00": 40, "2024-03-03T10:00": 900})
		org.addReceipts(
			receipts{Time: "2024-03-01T10:00", Count: 8, AreaID: areaID},
			receipts{Time: "2024-03-02T10:00", Count: 30},
			receipts{Time: "2024-03-04T10:00", Count: 50, AreaID: areaID})

		area := org.getHeatMap(march).Areas[0]

		assert.Equal(t, new(8.0), area.Totals.Conversion)
		assert.Equal(t, 2, area.IncompleteDayCount)
	})

	t.Run("a density is the value per 1% of the plan", func(t *testing.T) {
		org, _ := setUpArea(t, map[string]int{"2024-03-01T10:00": 101})

		area := org.getHeatMap(march).Areas[0]

		assert.Equal(t, new(25.3), area.TrafficDensity)
		assert.Equal(t, new(22.5), area.DwellDensity)
	})

	t.Run("an area is compared with the previous period", func(t *testing.T) {
		org, _ := setUpArea(t, map[string]int{"2024-02-01T10:00": 100, "2024-03-01T10:00": 118})

		assert.Equal(t, new(18.0), org.getHeatMap(march).Areas[0].ChangePercent.Traffic)
	})

	t.Run("a running period is compared up to the newest area record", func(t *testing.T) {
		org, areaID := setUpArea(t, map[string]int{
			"2027-01-01T20:00": 30, "2027-01-02T10:00": 20, "2027-01-02T10:15": 700, "2027-01-09T10:00": 60,
		})
		org.addReceipts(
			receipts{Time: "2027-01-02T10:05", Count: 5, AreaID: areaID},
			receipts{Time: "2027-01-02T11:00", Count: 4, AreaID: areaID},
			receipts{Time: "2027-01-09T12:00"})

		prior := org.getHeatMap("2027-01-03/2027-01-09").Areas[0].PriorTotals

		assert.Equal(t, []*float64{new(50.0), new(9.0), new(25.0)}, []*float64{prior.Traffic, prior.Transactions, prior.Conversion})
	})

	t.Run("an area's daily total is set against the receipts of its whole day", func(t *testing.T) {
		org, areaID := setUpArea(t, map[string]int{"2027-01-01T00:00": 100, "2027-01-08T00:00": 100})
		org.addReceipts(receipts{Time: "2027-01-01T12:00", Count: 10, AreaID: areaID}, receipts{Time: "2027-01-08T20:00"})

		assert.Equal(t, new(10.0), org.getHeatMap("2027-01-03/2027-01-09").Areas[0].PriorTotals.Conversion)
	})

	t.Run("an empty range names the latest day with area traffic", func(t *testing.T) {
		org, _ := setUpArea(t, map[string]int{"2024-05-01T10:00": 100})

		assert.Equal(t, new(fixture.ParseDate("2024-05-01")), org.getHeatMap(march).LatestDataDate)
	})

	t.Run("deleting an area leaves the store's figures unchanged", func(t *testing.T) {
		org, areaID := setUpArea(t, map[string]int{"2024-03-01T10:00": 60})
		org.addVisitorsAndReceipts("2024-03-01T10:00", 100, 5)
		org.addReceipts(receipts{Time: "2024-03-01T10:00", Total: 7, AreaID: areaID})
		expected := org.getHeatMap(march).StoreFigures

		require.NoError(t, db.Exec("DELETE FROM areas WHERE id = ?", areaID).Error)

		assert.Equal(t, expected, org.getHeatMap(march).StoreFigures)
	})
}
