// Package event manages outside events and measures their effect on traffic and sales.
package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

// Status is an event's position relative to the current time.
type Status string

// The statuses, as the API spells them.
const (
	Upcoming Status = "upcoming"
	Running  Status = "running"
	Ended    Status = "ended"
)

// Event is a row of table events, as one member sees it.
type Event struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	Name     string
	Type     string
	StartsAt time.Time
	// EndsAt is exclusive.
	EndsAt time.Time
	// TimeZone is the zone in which the times are shown. Figures use each store's own zone.
	TimeZone calendar.TimeZone

	// StoreIDs lists the event's stores that the query selected.
	StoreIDs []uuid.UUID `gorm:"->;serializer:json"`
	// HasHiddenStores is true when the event has stores besides StoreIDs.
	HasHiddenStores bool `gorm:"->"`
}

// GetStatus returns the event's status at now.
func (e Event) GetStatus(now time.Time) Status {
	switch {
	case now.Before(e.StartsAt):
		return Upcoming
	case now.Before(e.EndsAt):
		return Running
	default:
		return Ended
	}
}

// GetDates returns the dates that the event touches in timeZone.
func (e Event) GetDates(timeZone calendar.TimeZone) calendar.Range {
	return calendar.Range{From: timeZone.GetDate(e.StartsAt), To: timeZone.GetDate(e.EndsAt.Add(-time.Nanosecond))}
}

// filterStores returns those of stores that belong to the event.
func (e Event) filterStores(stores []retailstore.Store) []retailstore.Store {
	storeIDs := lo.Keyify(e.StoreIDs)
	return lo.Filter(stores, func(store retailstore.Store, _ int) bool { return lo.HasKey(storeIDs, store.ID) })
}

// selectEvents returns a query for the events that have a store in scope.
func selectEvents(ctx context.Context, db *gorm.DB, scope access.Scope) *gorm.DB {
	return db.WithContext(ctx).Model(&Event{}).
		Select(`events.*, json_agg(stores.id) AS store_ids,
			count(*) < (SELECT count(*) FROM event_stores WHERE event_id = events.id) AS has_hidden_stores`).
		Joins("JOIN event_stores ON event_stores.event_id = events.id").
		Joins("JOIN stores ON stores.id = event_stores.store_id").
		Scopes(scope.FilterStores).
		Group("events.id")
}

func findEvent(ctx context.Context, db *gorm.DB, scope access.Scope, eventID uuid.UUID) (Event, error) {
	return database.TakeRow[Event](selectEvents(ctx, db, scope).Where("events.id = ?", eventID), "event")
}

// findEvents runs a query from selectEvents and returns the events, latest start first.
func findEvents(query *gorm.DB) ([]Event, error) {
	var events []Event
	if err := query.Order("starts_at DESC, events.id").Find(&events).Error; err != nil {
		return nil, fmt.Errorf("list events: %w", err)
	}
	return events, nil
}
