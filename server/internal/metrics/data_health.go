package metrics

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

const coverageDayCount = 28

// HealthStatus summarises a store's feeds.
type HealthStatus string

// The health statuses, as the API spells them.
const (
	HealthSilent         HealthStatus = "silent"
	HealthNoData         HealthStatus = "noData"
	HealthGaps           HealthStatus = "gaps"
	HealthNoOpeningHours HealthStatus = "noOpeningHours"
	HealthComplete       HealthStatus = "complete"
)

var healthStatusesWorstFirst = []HealthStatus{HealthSilent, HealthNoData, HealthGaps, HealthNoOpeningHours, HealthComplete}

// FeedHealth describes a store's whole-store traffic or its receipts.
type FeedHealth struct {
	// LastRecordAt is zero when the feed has no record.
	LastRecordAt time.Time
	IsSilent     bool
	Days         []DayCoverage
}

// StoreHealth describes a store's feeds over the 28 days that end with its today.
type StoreHealth struct {
	Store   retailstore.Store
	Dates   calendar.Range
	Traffic FeedHealth
	POS     FeedHealth
	Status  HealthStatus
	// GapDayCount counts the days on which either feed is missing or partial.
	GapDayCount int
}

// ListDataHealth returns the health of every store of the organisation, worst first.
func (s *Service) ListDataHealth(ctx context.Context, scope access.Scope) ([]*StoreHealth, error) {
	if err := scope.RequireAdmin(); err != nil {
		return nil, err
	}
	now := s.Now()
	stores, err := retailstore.ListStores(ctx, s.DB, scope)
	if err != nil {
		return nil, err
	}
	statuses, err := readStoreStatuses(ctx, s.DB, stores, now)
	if err != nil {
		return nil, err
	}
	results := lo.ZipBy2(stores, statuses, func(store retailstore.Store, status StoreStatus) *StoreHealth {
		return newStoreHealth(store, status, now)
	})
	resultsByStoreID := lo.KeyBy(results, func(health *StoreHealth) uuid.UUID { return health.Store.ID })

	// A store's today is at most one day from today in UTC.
	utcToday := calendar.DateOf(now.UTC())
	dates := calendar.Range{From: utcToday.AddDays(-coverageDayCount), To: utcToday.AddDays(1)}
	err = rollup.VisitHours(ctx, s.DB, retailstore.ListStoreIDs(stores), dates, func(day rollup.Day) {
		resultsByStoreID[day.StoreID].setDay(day, now)
	})
	if err != nil {
		return nil, err
	}
	for _, health := range results {
		health.setStatus()
	}
	slices.SortStableFunc(results, compareHealth)
	return results, nil
}

// newStoreHealth returns the health of a store before any of its days is read.
func newStoreHealth(store retailstore.Store, status StoreStatus, now time.Time) *StoreHealth {
	health := &StoreHealth{
		Store:   store,
		Dates:   calendar.Range{From: status.Today.AddDays(1 - coverageDayCount), To: status.Today},
		Traffic: FeedHealth{LastRecordAt: status.LastRecords.TrafficAt, IsSilent: status.IsTrafficSilent, Days: make([]DayCoverage, coverageDayCount)},
		POS:     FeedHealth{LastRecordAt: status.LastRecords.ReceiptAt, IsSilent: status.IsPOSSilent, Days: make([]DayCoverage, coverageDayCount)},
	}
	for date := health.Dates.From; date <= health.Dates.To; date++ {
		health.setDay(rollup.Day{StoreDate: rollup.StoreDate{StoreID: store.ID, Date: date}}, now)
	}
	return health
}

func (h *StoreHealth) setDay(day rollup.Day, now time.Time) {
	if h.Dates.Contains(day.Date) {
		localNow := h.Store.TimeZone.GetLocalTime(now)
		h.Traffic.Days[day.Date-h.Dates.From] = trafficFeed.measureCoverage(h.Store, day, localNow)
		h.POS.Days[day.Date-h.Dates.From] = receiptFeed.measureCoverage(h.Store, day, localNow)
	}
}

func (h *StoreHealth) setStatus() {
	isGap := func(day DayCoverage) bool { return day.Status == CoverageMissing || day.Status == CoveragePartial }
	for index := range coverageDayCount {
		if isGap(h.Traffic.Days[index]) || isGap(h.POS.Days[index]) {
			h.GapDayCount++
		}
	}
	switch {
	case h.Traffic.IsSilent || h.POS.IsSilent:
		h.Status = HealthSilent
	case h.Traffic.LastRecordAt.IsZero() && h.POS.LastRecordAt.IsZero():
		h.Status = HealthNoData
	case h.GapDayCount > 0:
		h.Status = HealthGaps
	case len(h.Store.OpeningHours) == 0:
		h.Status = HealthNoOpeningHours
	default:
		h.Status = HealthComplete
	}
}

func compareHealth(first, second *StoreHealth) int {
	return cmp.Or(
		slices.Index(healthStatusesWorstFirst, first.Status)-slices.Index(healthStatusesWorstFirst, second.Status),
		second.GapDayCount-first.GapDayCount,
	)
}
