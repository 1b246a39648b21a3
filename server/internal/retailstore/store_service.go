package retailstore

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/bojanz/currency"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

// StoreInput holds the fields of a store that an admin sets.
type StoreInput struct {
	Name         string
	TimeZone     string
	Currency     string
	OpeningHours []OpeningHours
	// FloorPlanFileID is nil to keep the current plan.
	FloorPlanFileID *uuid.UUID
}

// ListStores returns every store in scope, ordered by name.
func (s *Service) ListStores(ctx context.Context, scope access.Scope) ([]Store, error) {
	return ListStores(ctx, s.DB, scope)
}

// GetStore returns one store in scope.
func (s *Service) GetStore(ctx context.Context, scope access.Scope, storeID uuid.UUID) (Store, error) {
	return FindStore(ctx, s.DB, scope, storeID)
}

// CreateStore creates a store. When storeID exists already, the call is a retry and updates it.
func (s *Service) CreateStore(ctx context.Context, scope access.Scope, storeID uuid.UUID, input StoreInput) (Store, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Store{}, err
	}
	if input.FloorPlanFileID != nil {
		return Store{}, apperror.NewForField(apperror.Invalid, "floorPlanFileId", "unknownFile",
			"floorPlanFileId must be an upload of the store, which a new store cannot have")
	}
	store, err := applyStoreInput(Store{ID: storeID, OrgID: scope.OrgID, CreatedAt: s.Now()}, input)
	if err != nil {
		return Store{}, err
	}
	err = s.DB.WithContext(ctx).Create(&store).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return s.UpdateStore(ctx, scope, storeID, input)
	}
	if err != nil {
		return Store{}, fmt.Errorf("create store: %w", err)
	}
	return store, nil
}

// UpdateStore replaces a store's settings.
func (s *Service) UpdateStore(ctx context.Context, scope access.Scope, storeID uuid.UUID, input StoreInput) (Store, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Store{}, err
	}
	// Converting a large store's time zone can outlast the client's timeout, and must still finish.
	ctx = context.WithoutCancel(ctx)
	var updated Store
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := LockStore(ctx, tx, scope, storeID)
		if err != nil {
			return err
		}
		if updated, err = applyStoreInput(previous, input); err != nil {
			return err
		}
		if input.FloorPlanFileID != nil {
			if updated, err = s.FloorPlans.AttachFloorPlan(tx, updated, *input.FloorPlanFileID); err != nil {
				return err
			}
		}
		if updated.TimeZone.String() != previous.TimeZone.String() {
			if err := s.ConvertTimeZone(ctx, tx, updated, previous.TimeZone); err != nil {
				return err
			}
		}
		return tx.Select("*").Updates(&updated).Error
	})
	if err != nil {
		return Store{}, fmt.Errorf("update store: %w", err)
	}
	return updated, nil
}

// DeleteStore deletes a store. Foreign keys cascade to everything that belongs to it.
func (s *Service) DeleteStore(ctx context.Context, scope access.Scope, storeID uuid.UUID) error {
	if err := scope.RequireAdmin(); err != nil {
		return err
	}
	// Deleting years of records can outlast the client's timeout, which must not roll it back.
	ctx = context.WithoutCancel(ctx)
	return database.DeleteRow[Store](s.DB.WithContext(ctx).Scopes(scope.FilterStores).Where("id = ?", storeID), "store")
}

// applyStoreInput validates input and returns store with its values.
func applyStoreInput(store Store, input StoreInput) (Store, error) {
	timeZone, err := calendar.ParseTimeZoneField(input.TimeZone)
	if err != nil {
		return Store{}, err
	}
	if input.Currency == "" || !currency.IsValid(input.Currency) {
		return Store{}, apperror.NewForField(apperror.Invalid, "currency", "invalidCurrency",
			"currency %q is not an ISO 4217 code", input.Currency)
	}
	duplicates := lo.FindDuplicatesBy(input.OpeningHours, func(hours OpeningHours) time.Weekday { return hours.Weekday })
	if len(duplicates) > 0 {
		return Store{}, apperror.NewForField(apperror.Invalid, "openingHours", "invalidValue",
			"openingHours lists weekday %d twice", duplicates[0].Weekday)
	}
	store.Name = strings.TrimSpace(input.Name)
	store.TimeZone = timeZone
	store.Currency = input.Currency
	store.OpeningHours = append([]OpeningHours{}, input.OpeningHours...)
	return store, nil
}
