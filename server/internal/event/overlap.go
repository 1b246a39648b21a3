package event

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

// ListOverlappingEvents returns the events of the selected stores that touch dates in the
// event's own time zone. Their StoreIDs are not loaded.
func (s *Service) ListOverlappingEvents(
	ctx context.Context, scope access.Scope, storeIDs []uuid.UUID, dates calendar.Range,
) ([]Event, error) {
	stores, err := retailstore.SelectStores(ctx, s.DB, scope, storeIDs)
	if err != nil {
		return nil, err
	}
	events, err := findEvents(filterOverlapCandidates(s.DB.WithContext(ctx), scope.OrgID, stores, dates))
	return lo.Filter(events, func(event Event, _ int) bool { return event.overlapsDates(dates, event.TimeZone) }), err
}

// MeasureOverlappingEvents returns the effect on each of stores of each of its events that
// touches dates. The effect covers the whole event.
func MeasureOverlappingEvents(
	ctx context.Context, db *gorm.DB, scope access.Scope, stores []retailstore.Store, dates calendar.Range, now time.Time,
) ([]StoreEffect, error) {
	events, err := findEvents(filterOverlapCandidates(selectEvents(ctx, db, scope), scope.OrgID, stores, dates))
	if err != nil {
		return nil, err
	}
	return runMeasurements(ctx, db, lo.FlatMap(events, func(event Event, _ int) []measurement {
		return newMeasurements(event, lo.Filter(event.filterStores(stores), func(store retailstore.Store, _ int) bool {
			return event.overlapsDates(dates, store.TimeZone)
		}), now)
	}))
}

func listBaselineEvents(ctx context.Context, db *gorm.DB, event Event, stores []retailstore.Store) ([]Event, error) {
	baselineDates := lo.FlatMap(listEventDays(event, event.TimeZone), func(day eventDay, _ int) []calendar.Date {
		return day.baselineDates[:]
	})
	dates := calendar.Range{From: lo.Min(baselineDates), To: lo.Max(baselineDates)}
	candidates, err := findEvents(filterOverlapCandidates(db.WithContext(ctx), event.OrgID, stores, dates))
	return lo.Filter(candidates, func(candidate Event, _ int) bool {
		return slices.ContainsFunc(baselineDates, candidate.GetDates(event.TimeZone).Contains)
	}), err
}

// filterOverlapCandidates limits query to the events of stores that touch dates in any time zone.
func filterOverlapCandidates(query *gorm.DB, orgID uuid.UUID, stores []retailstore.Store, dates calendar.Range) *gorm.DB {
	start, end := dates.GetInstantBounds()
	storeIDs := retailstore.ListStoreIDs(stores)
	return query.Where("events.org_id = ? AND starts_at < ? AND ends_at > ?", orgID, end, start).
		Where("EXISTS (SELECT FROM event_stores WHERE event_id = events.id AND store_id = ANY(?::uuid[]))", database.NewArray(storeIDs))
}

func (e Event) overlapsDates(dates calendar.Range, timeZone calendar.TimeZone) bool {
	eventDates := e.GetDates(timeZone)
	return eventDates.From <= dates.To && dates.From <= eventDates.To
}
