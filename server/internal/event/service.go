package event

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

var eventStores = retailstore.JoinTable{Name: "event_stores", OwnerColumn: "event_id"}

// Service implements the operations on events.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// ListEvents returns the events that have a store in scope, latest start first.
func (s *Service) ListEvents(ctx context.Context, scope access.Scope) ([]Event, error) {
	return findEvents(selectEvents(ctx, s.DB, scope))
}

// GetEvent returns an event, or a NotFound error when it has no store in scope.
func (s *Service) GetEvent(ctx context.Context, scope access.Scope, eventID uuid.UUID) (Event, error) {
	return findEvent(ctx, s.DB, scope, eventID)
}

// CreateEvent creates an event. When eventID exists already, the call is a retry and updates it.
func (s *Service) CreateEvent(ctx context.Context, scope access.Scope, eventID uuid.UUID, input Input) (Event, error) {
	created, err := s.saveEvent(ctx, scope, eventID, input, func(tx *gorm.DB, event Event) error {
		return tx.Create(&event).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return s.UpdateEvent(ctx, scope, eventID, input)
	}
	return created, err
}

// UpdateEvent replaces an event. Its previous and new stores must all be in scope.
func (s *Service) UpdateEvent(ctx context.Context, scope access.Scope, eventID uuid.UUID, input Input) (Event, error) {
	return s.saveEvent(ctx, scope, eventID, input, func(tx *gorm.DB, event Event) error {
		if err := lockEditableEvent(ctx, tx, scope, eventID); err != nil {
			return err
		}
		return tx.Updates(&event).Error
	})
}

// DeleteEvent deletes an event whose stores are all in scope.
func (s *Service) DeleteEvent(ctx context.Context, scope access.Scope, eventID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockEditableEvent(ctx, tx, scope, eventID); err != nil {
			return err
		}
		return database.DeleteRow[Event](tx.Where("id = ?", eventID), "event")
	})
}

// saveEvent validates input, and then calls writeRow and sets the event's stores in one transaction.
func (s *Service) saveEvent(
	ctx context.Context, scope access.Scope, eventID uuid.UUID, input Input, writeRow func(*gorm.DB, Event) error,
) (Event, error) {
	var event Event
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if event, err = newEvent(ctx, tx, scope, eventID, input); err != nil {
			return err
		}
		if err := writeRow(tx, event); err != nil {
			return err
		}
		return eventStores.ReplaceStores(tx, eventID, event.StoreIDs)
	})
	if err != nil {
		return Event{}, fmt.Errorf("save event: %w", err)
	}
	return event, nil
}

// lockEditableEvent locks an event until tx ends, and returns a Forbidden error when it has a
// store outside scope.
func lockEditableEvent(ctx context.Context, tx *gorm.DB, scope access.Scope, eventID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM events WHERE id = ? AND org_id = ? FOR UPDATE", eventID, scope.OrgID).Error; err != nil {
		return fmt.Errorf("lock event: %w", err)
	}
	event, err := findEvent(ctx, tx, scope, eventID)
	if err != nil {
		return err
	}
	if event.HasHiddenStores {
		return apperror.New(apperror.Forbidden, "forbidden", "operation requires access to every store of the event")
	}
	return nil
}
