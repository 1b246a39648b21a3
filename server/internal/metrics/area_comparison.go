package metrics

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// AreaSums holds the sums of a store and of its areas.
type AreaSums struct {
	StoreSums

	// areaCutoffs follows the areas' own sensors, which may lag behind the door counters.
	areaCutoffs   *Cutoffs
	plan          *readPlan
	sumsByRange   map[rollup.StoreRange]map[uuid.UUID]figure.Sums
	sumsByDayPart map[rollup.DayPart]map[uuid.UUID]figure.Sums
}

// GetArea returns the sums of one of the store's areas.
func (a AreaSums) GetArea(areaID uuid.UUID) PeriodSums {
	sums := a.plan.combineResults(a.Store.ID, a.areaCutoffs,
		func(request rollup.StoreRange) figure.Sums { return a.sumsByRange[request][areaID] },
		func(part rollup.DayPart) figure.Sums { return a.sumsByDayPart[part][areaID] })
	// When the store has receipts, an area without any has 0 and not "no data".
	sums.Current.ReceiptDayCount, sums.Prior.ReceiptDayCount = a.Current.ReceiptDayCount, a.Prior.ReceiptDayCount
	return sums
}

// CompareAreas returns the sums of each of stores and its areas, in the same order, for dates
// and the previous period.
func CompareAreas(ctx context.Context, db *gorm.DB, stores []retailstore.Store, dates calendar.Range, now time.Time) ([]AreaSums, error) {
	periods := newPeriods(dates, calendar.PreviousPeriod, now)
	storeSums, err := compareStores(ctx, db, stores, periods)
	if err != nil {
		return nil, err
	}
	return readAreaSums(ctx, db, storeSums, periods)
}

func readAreaSums(ctx context.Context, db *gorm.DB, stores []StoreSums, periods periods) ([]AreaSums, error) {
	running := lo.Filter(stores, func(store StoreSums, _ int) bool { return periods.needsCutoffs(store.Store) })
	runningIDs := lo.Map(running, func(store StoreSums, _ int) uuid.UUID { return store.Store.ID })
	lastTrafficTimes, err := rollup.ReadLastAreaTraffic(ctx, db, runningIDs, periods.current)
	if err != nil {
		return nil, err
	}
	cutoffsByStore := lo.Associate(running, func(store StoreSums) (uuid.UUID, *Cutoffs) {
		lastTrafficAt := lastTrafficTimes[store.Store.ID]
		trafficCutoff := periods.findPriorCutoff(store.Store, lastTrafficAt)
		if isDailyTotal := store.Store.TimeZone.IsDayStart(lastTrafficAt) && periods.now.Sub(lastTrafficAt) > silenceTimeout; isDailyTotal {
			trafficCutoff.Minute = calendar.MinutesPerDay
		}
		return store.Store.ID, &Cutoffs{Traffic: trafficCutoff, Receipts: store.Cutoffs.Receipts}
	})
	plan := &readPlan{periods: periods}
	for _, store := range stores {
		plan.addStore(store.Store.ID, cutoffsByStore[store.Store.ID])
	}

	sumsByRange, err := readByRequest(ctx, db, plan.ranges, rollup.SumAreas)
	if err != nil {
		return nil, err
	}
	sumsByDayPart, err := readByRequest(ctx, db, plan.dayParts, rollup.SumAreaDayParts)
	if err != nil {
		return nil, err
	}
	return lo.Map(stores, func(store StoreSums, _ int) AreaSums {
		return AreaSums{
			StoreSums:     store,
			areaCutoffs:   cutoffsByStore[store.Store.ID],
			plan:          plan,
			sumsByRange:   sumsByRange,
			sumsByDayPart: sumsByDayPart,
		}
	}), nil
}
