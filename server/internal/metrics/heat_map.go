package metrics

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// HeatMap holds the figures of a store's areas against the previous period.
type HeatMap struct {
	Currency     string
	PriorDates   calendar.Range
	Cutoffs      *Cutoffs
	StoreFigures Figures
	Areas        []HeatMapArea
	// LatestDataDate is the last date with area traffic. It is set only when the range has none.
	LatestDataDate *calendar.Date
}

// HeatMapArea holds an area's figures. A density is the value per 1% of the floor plan.
type HeatMapArea struct {
	Area retailstore.Area
	Figures
	TrafficDensity *float64
	DwellDensity   *float64
}

// GetHeatMap returns the figures of every area of a store, ordered by name.
func (s *Service) GetHeatMap(ctx context.Context, scope access.Scope, storeID uuid.UUID, dates calendar.Range) (HeatMap, error) {
	store, err := retailstore.FindStore(ctx, s.DB, scope, storeID)
	if err != nil {
		return HeatMap{}, err
	}
	areas, err := retailstore.ListAreas(ctx, s.DB, store)
	if err != nil {
		return HeatMap{}, err
	}
	results, err := CompareAreas(ctx, s.DB, []retailstore.Store{store}, dates, s.Now())
	if err != nil {
		return HeatMap{}, err
	}
	sums := results[0]
	heatMap := HeatMap{
		Currency:     store.Currency,
		PriorDates:   sums.plan.periods.prior,
		Cutoffs:      sums.areaCutoffs,
		StoreFigures: sums.computeFigures(store.Currency),
		Areas: lo.Map(areas, func(area retailstore.Area, _ int) HeatMapArea {
			return buildHeatMapArea(area, sums.GetArea(area.ID), store.Currency)
		}),
	}
	if lo.NoneBy(heatMap.Areas, func(area HeatMapArea) bool { return area.Totals.Traffic != nil }) {
		lastTrafficTimes, err := rollup.ReadLastAreaTraffic(ctx, s.DB, []uuid.UUID{storeID}, getHistoryDates(s.Now()))
		if err != nil {
			return HeatMap{}, err
		}
		heatMap.LatestDataDate = findLocalDate(store, lastTrafficTimes[storeID])
	}
	return heatMap, nil
}

func buildHeatMapArea(area retailstore.Area, sums PeriodSums, currencyCode string) HeatMapArea {
	values := sums.Current.ComputeValues()
	floorPercent := figure.Multiply(figure.Multiply(figure.NewDecimal(area.Rect.W), figure.NewDecimal(area.Rect.H)), figure.NewCount(100))
	return HeatMapArea{
		Area:           area,
		Figures:        sums.computeFigures(currencyCode),
		TrafficDensity: figure.RoundToTenth(figure.Divide(values.Traffic, floorPercent)),
		DwellDensity:   figure.RoundToTenth(figure.Divide(values.AvgDwellSec, floorPercent)),
	}
}
