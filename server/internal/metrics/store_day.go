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

// StoreDay holds a store's figures for one date against an earlier date.
type StoreDay struct {
	StoreSums
	Figures
	Status    StoreStatus
	Date      calendar.Date
	PriorDate calendar.Date
	// HasDailyTotalsOnly reports that traffic has no times of day, and so no HourlyPoints.
	HasDailyTotalsOnly bool
	HourlyPoints       []HourlyPoint
}

// StoreList holds each store's today and their sum.
type StoreList struct {
	Stores   []StoreDay
	Summary  Figures
	Currency CurrencySelection
}

// ListStores compares each selected store's today with the same weekday a week earlier.
func (s *Service) ListStores(ctx context.Context, scope access.Scope, storeIDs []uuid.UUID, currencyCode string) (StoreList, error) {
	stores, err := retailstore.SelectStores(ctx, s.DB, scope, storeIDs)
	if err != nil {
		return StoreList{}, err
	}
	storeDays, err := s.readStoreDays(ctx, stores, nil, calendar.PreviousWeek)
	if err != nil {
		return StoreList{}, err
	}
	currency := SelectCurrency(stores, currencyCode)
	chain := sumChain(lo.Map(storeDays, func(day StoreDay, _ int) StoreSums { return day.StoreSums }), currency.Code)
	return StoreList{Stores: storeDays, Summary: chain.computeFigures(currency.Code), Currency: currency}, nil
}

// readStoreDays returns the figures of each of stores, in the same order. A nil date is each
// store's today.
func (s *Service) readStoreDays(ctx context.Context, stores []retailstore.Store, date *calendar.Date, comparison calendar.Comparison) ([]StoreDay, error) {
	now := s.Now()
	statuses, err := readStoreStatuses(ctx, s.DB, stores, now)
	if err != nil {
		return nil, err
	}
	storePeriods := lo.Map(statuses, func(status StoreStatus, _ int) periods {
		return newPeriods(calendar.Day.GetPeriod(lo.FromPtrOr(date, status.Today)), comparison, now)
	})
	getKeys := func(store retailstore.Store, index int) []rollup.StoreDate {
		periods := storePeriods[index]
		return []rollup.StoreDate{{StoreID: store.ID, Date: periods.current.From}, {StoreID: store.ID, Date: periods.prior.From}}
	}
	days, err := rollup.ReadQuarterHours(ctx, s.DB, lo.FlatMap(stores, getKeys))
	if err != nil {
		return nil, err
	}
	return lo.Map(stores, func(store retailstore.Store, index int) StoreDay {
		keys := getKeys(store, index)
		return buildStoreDay(store, statuses[index], storePeriods[index], days[keys[0]], days[keys[1]])
	}), nil
}

func buildStoreDay(store retailstore.Store, status StoreStatus, periods periods, current, prior rollup.Day) StoreDay {
	sums := PeriodSums{Current: current.SumUntil(calendar.MinutesPerDay), Prior: prior.SumUntil(calendar.MinutesPerDay)}
	cutoffs := periods.findCutoffs(store, rollup.LastRecords{TrafficAt: current.LastTrafficAt, ReceiptAt: current.LastReceiptAt})
	if cutoffs != nil {
		sums.Prior = cutoffs.mergeSums(func(cutoff calendar.LocalTime) figure.Sums { return sumUntilCutoff(prior, store.TimeZone, cutoff) })
	}
	day := StoreDay{
		StoreSums: StoreSums{Store: store, PeriodSums: sums, Cutoffs: cutoffs},
		Figures:   sums.computeFigures(store.Currency),
		Status:    status,
		Date:      periods.current.From,
		PriorDate: periods.prior.From,
	}

	isPriorDateOnly := prior.HasDateOnlyTraffic(store.TimeZone)
	if isPriorDateOnly {
		prior = rollup.Day{}
	}
	if current.HasTraffic() {
		// Just after midnight, a live feed also has its only record at 00:00.
		isLiveFeed := day.Date == status.Today && prior.HasTraffic()
		day.HasDailyTotalsOnly = current.HasDateOnlyTraffic(store.TimeZone) && !isLiveFeed
	} else {
		day.HasDailyTotalsOnly = isPriorDateOnly
	}
	if !day.HasDailyTotalsOnly {
		day.HourlyPoints = buildHourlyPoints(store, day.Date, current, prior, periods.now)
	}
	return day
}
