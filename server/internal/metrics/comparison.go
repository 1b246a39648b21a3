package metrics

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// PeriodSums holds the sums of a period and of its comparison period.
type PeriodSums struct {
	Current figure.Sums
	Prior   figure.Sums
}

// Figures holds the rounded figures of a PeriodSums.
type Figures struct {
	figure.Comparison
	IncompleteDayCount int
}

func (p PeriodSums) add(other PeriodSums) PeriodSums {
	return PeriodSums{Current: p.Current.Add(other.Current), Prior: p.Prior.Add(other.Prior)}
}

func (p PeriodSums) computeFigures(currencyCode string) Figures {
	return chainSums{allStores: p, currencyStores: p}.computeFigures(currencyCode)
}

// StoreSums holds one store's sums.
type StoreSums struct {
	Store retailstore.Store
	PeriodSums
	// Cutoffs is where Prior stops, or nil unless the current period is running.
	Cutoffs *Cutoffs
}

// readPlan lists the reads that give the PeriodSums of stores or of their areas.
type readPlan struct {
	periods  periods
	ranges   []rollup.StoreRange
	dayParts []rollup.DayPart
}

func (p *readPlan) addStore(storeID uuid.UUID, cutoffs *Cutoffs) {
	p.ranges = append(p.ranges, rollup.StoreRange{StoreID: storeID, Dates: p.periods.current})
	if cutoffs == nil {
		p.ranges = append(p.ranges, rollup.StoreRange{StoreID: storeID, Dates: p.periods.prior})
		return
	}
	for _, cutoff := range []calendar.LocalTime{cutoffs.Traffic, cutoffs.Receipts} {
		p.ranges = append(p.ranges, rollup.StoreRange{StoreID: storeID, Dates: p.periods.getDaysBefore(cutoff)})
		p.dayParts = append(p.dayParts, rollup.DayPart{StoreID: storeID, End: cutoff})
	}
}

// combineResults looks up the results of the reads that addStore planned.
func (p *readPlan) combineResults(
	storeID uuid.UUID, cutoffs *Cutoffs,
	getRangeSums func(rollup.StoreRange) figure.Sums, getDayPartSums func(rollup.DayPart) figure.Sums,
) PeriodSums {
	current := getRangeSums(rollup.StoreRange{StoreID: storeID, Dates: p.periods.current})
	if cutoffs == nil {
		return PeriodSums{Current: current, Prior: getRangeSums(rollup.StoreRange{StoreID: storeID, Dates: p.periods.prior})}
	}
	return PeriodSums{Current: current, Prior: cutoffs.mergeSums(func(cutoff calendar.LocalTime) figure.Sums {
		wholeDays := getRangeSums(rollup.StoreRange{StoreID: storeID, Dates: p.periods.getDaysBefore(cutoff)})
		return wholeDays.Add(getDayPartSums(rollup.DayPart{StoreID: storeID, End: cutoff}))
	})}
}

// compareStores returns the sums of each of stores, in the same order.
func compareStores(ctx context.Context, db *gorm.DB, stores []retailstore.Store, periods periods) ([]StoreSums, error) {
	runningStores := lo.Filter(stores, func(store retailstore.Store, _ int) bool { return periods.needsCutoffs(store) })
	lastRecords, err := rollup.ReadLastRecords(ctx, db, retailstore.ListStoreIDs(runningStores), periods.current)
	if err != nil {
		return nil, err
	}
	results := make([]StoreSums, len(stores))
	plan := readPlan{periods: periods}
	for index, store := range stores {
		results[index] = StoreSums{Store: store, Cutoffs: periods.findCutoffs(store, lastRecords[store.ID])}
		plan.addStore(store.ID, results[index].Cutoffs)
	}

	sumsByRange, err := readByRequest(ctx, db, plan.ranges, rollup.SumStores)
	if err != nil {
		return nil, err
	}
	days, err := rollup.ReadQuarterHours(ctx, db, lo.Map(plan.dayParts, func(part rollup.DayPart, _ int) rollup.StoreDate {
		return part.GetStoreDate()
	}))
	if err != nil {
		return nil, err
	}
	for index, result := range results {
		results[index].PeriodSums = plan.combineResults(result.Store.ID, result.Cutoffs,
			func(request rollup.StoreRange) figure.Sums { return sumsByRange[request] },
			func(part rollup.DayPart) figure.Sums {
				return sumUntilCutoff(days[part.GetStoreDate()], result.Store.TimeZone, part.End)
			})
	}
	return results, nil
}

// readByRequest calls readAll with the distinct requests, and indexes its results by request.
func readByRequest[Request comparable, Result any](
	ctx context.Context, db *gorm.DB, requests []Request,
	readAll func(context.Context, *gorm.DB, []Request) ([]Result, error),
) (map[Request]Result, error) {
	resultsByRequest := make(map[Request]Result, len(requests))
	if len(requests) == 0 {
		return resultsByRequest, nil
	}
	requests = lo.Uniq(requests)
	results, err := readAll(ctx, db, requests)
	for index, result := range results {
		resultsByRequest[requests[index]] = result
	}
	return resultsByRequest, err
}
