package recommendation

import (
	"math/big"
	"slices"

	"github.com/samber/lo"

	"floorsight/server/internal/event"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
)

// subject is a store, or one of its areas, in the range and in the previous period.
type subject struct {
	// area is zero for the whole store.
	area           Reference
	current, prior figure.Sums
}

// storeFigures holds what the conversion and dwell rules read about one store.
type storeFigures struct {
	store      retailstore.Store
	wholeStore subject
	areas      []subject
}

// checkThreshold reports whether magnitude, which may be nil, is more than the threshold, and
// then returns a Recommendation without Params. The comparison is exact.
func (r Rule) checkThreshold(store retailstore.Store, magnitude *big.Rat) (Recommendation, bool) {
	if magnitude == nil || magnitude.Cmp(figure.NewDecimal(r.Threshold)) <= 0 {
		return Recommendation{}, false
	}
	item := Recommendation{Rule: r, Store: store}
	item.magnitude, _ = magnitude.Float64()
	return item, true
}

func findLowConversions(rule Rule, figures storeFigures) []Recommendation {
	visitorCounts := lo.FilterMap(figures.areas, func(area subject, _ int) (int64, bool) {
		return area.current.Visitors, area.current.TrafficDayCount > 0
	})
	hasTaggedReceipts := slices.ContainsFunc(figures.areas, func(area subject) bool { return area.current.Transactions > 0 })
	if len(visitorCounts) == 0 || !hasTaggedReceipts {
		return nil
	}
	medianTraffic := computeMedian(visitorCounts)
	storeConversion := figures.wholeStore.current.ComputeValues().Conversion

	var items []Recommendation
	for _, area := range figures.areas {
		if float64(area.current.Visitors) <= medianTraffic {
			continue
		}
		values := area.current.ComputeValues()
		gap := figure.Subtract(storeConversion, values.Conversion)
		if item, fires := rule.checkThreshold(figures.store, gap); fires {
			item.Area = area.area
			item.Params = newTrafficParams(values, area.prior.ComputeValues())
			item.Params.GapPoints = figure.RoundToTenth(gap)
			item.Params.StoreConversion = figure.RoundToTenth(storeConversion)
			item.Params.MedianTraffic = &medianTraffic
			item.Params.Transactions = figure.RoundToTenth(values.Transactions)
			items = append(items, item)
		}
	}
	return items
}

func findDwellDrops(rule Rule, figures storeFigures) []Recommendation {
	var items []Recommendation
	for _, candidate := range append([]subject{figures.wholeStore}, figures.areas...) {
		dwell, priorDwell := candidate.current.ComputeValue(figure.AvgDwellSec), candidate.prior.ComputeValue(figure.AvgDwellSec)
		drop := figure.Subtract(new(big.Rat), figure.ComputeChange(dwell, priorDwell))
		if item, fires := rule.checkThreshold(figures.store, drop); fires {
			item.Area = candidate.area
			item.Params = newTrafficParams(candidate.current.ComputeValues(), candidate.prior.ComputeValues())
			item.Params.DropPercent = figure.RoundToTenth(drop)
			item.Params.AvgDwellSec = figure.RoundToTenth(dwell)
			item.Params.PriorAvgDwellSec = figure.RoundToTenth(priorDwell)
			items = append(items, item)
		}
	}
	return items
}

// findEventLift reports the larger of an event's two lifts in one store.
func findEventLift(rule Rule, effect event.StoreEffect) (Recommendation, bool) {
	trafficLift, salesLift := effect.Traffic.ComputeLift(), effect.Sales.ComputeLift()
	metric, comparison, lift := figure.Traffic, effect.Traffic, trafficLift
	if salesLift != nil && (trafficLift == nil || salesLift.Cmp(trafficLift) >= 0) {
		metric, comparison, lift = figure.Sales, effect.Sales, salesLift
	}
	item, fires := rule.checkThreshold(effect.Store, lift)
	if !fires {
		return Recommendation{}, false
	}
	currencyCode := effect.Store.Currency
	item.Event = Reference{ID: effect.Event.ID, Name: effect.Event.Name}
	item.Metric = metric
	item.Params = Params{
		LiftPercent:          figure.RoundToTenth(lift),
		Actual:               metric.Round(comparison.GetActual(), currencyCode),
		Baseline:             metric.Round(comparison.GetBaseline(), currencyCode),
		BaselineWeekCount:    new(comparison.CountBaselineWeeks()),
		Traffic:              figure.RoundToTenth(effect.Traffic.GetActual()),
		TrafficChangePercent: figure.RoundToTenth(trafficLift),
		SalesLiftPercent:     figure.RoundToTenth(salesLift),
		ExtraSales:           figure.RoundAmount(figure.Subtract(effect.Sales.GetActual(), effect.Sales.GetBaseline()), currencyCode),
	}
	return item, true
}

func newTrafficParams(values, priorValues figure.Values) Params {
	return Params{
		Traffic:              figure.RoundToTenth(values.Traffic),
		TrafficChangePercent: figure.RoundToTenth(figure.ComputeChange(values.Traffic, priorValues.Traffic)),
		Conversion:           figure.RoundToTenth(values.Conversion),
	}
}

// computeMedian returns the median of counts, which must not be empty. It is exact in a float64.
func computeMedian(counts []int64) float64 {
	sorted := slices.Sorted(slices.Values(counts))
	return float64(sorted[(len(sorted)-1)/2]+sorted[len(sorted)/2]) / 2
}
