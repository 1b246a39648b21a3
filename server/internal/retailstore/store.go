// Package retailstore manages stores, their areas and store groups.
package retailstore

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

// OpeningHours is one opening period. A Close at or before Open falls on the next day.
type OpeningHours struct {
	Weekday time.Weekday `json:"weekday"`
	Open    string       `json:"open"`
	Close   string       `json:"close"`
}

// Store is a row of table stores.
type Store struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	Name         string
	TimeZone     calendar.TimeZone
	Currency     string
	OpeningHours []OpeningHours `gorm:"serializer:jsonv2"`
	CreatedAt    time.Time

	// The floor plan fields are nil for a store without a plan.
	FloorPlanFileID *uuid.UUID
	FloorPlanWidth  *int
	FloorPlanHeight *int
}

// FindStore returns a store, or a NotFound error when it is unknown or outside scope.
func FindStore(ctx context.Context, db *gorm.DB, scope access.Scope, storeID uuid.UUID) (Store, error) {
	return database.TakeRow[Store](db.WithContext(ctx).Scopes(scope.FilterStores).Where("stores.id = ?", storeID), "store")
}

// LockStore is FindStore with a row lock that is held until tx ends. Every transaction that
// writes a store's records or rollups calls it first, so that such writes are serialised.
func LockStore(ctx context.Context, tx *gorm.DB, scope access.Scope, storeID uuid.UUID) (Store, error) {
	return FindStore(ctx, tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), scope, storeID)
}

// ListStores returns every store in scope, ordered by name.
func ListStores(ctx context.Context, db *gorm.DB, scope access.Scope) ([]Store, error) {
	var stores []Store
	if err := db.WithContext(ctx).Scopes(scope.FilterStores).Order("name, id").Find(&stores).Error; err != nil {
		return nil, fmt.Errorf("list stores: %w", err)
	}
	return stores, nil
}

// FindStores returns the stores with the given ids, ordered by name, or a NotFound error
// when one of them is unknown or outside scope. Empty storeIDs selects no store.
func FindStores(ctx context.Context, db *gorm.DB, scope access.Scope, storeIDs []uuid.UUID) ([]Store, error) {
	stores, err := ListStores(ctx, db.Where("stores.id = ANY(?::uuid[])", database.NewArray(storeIDs)), scope)
	if err != nil {
		return nil, err
	}
	if len(stores) != len(lo.Uniq(storeIDs)) {
		return nil, apperror.NewNotFound("store")
	}
	return stores, nil
}

// SelectStores resolves the storeIds filter of a report, which holds store ids or the id of
// one store group. No filter selects every store in scope.
func SelectStores(ctx context.Context, db *gorm.DB, scope access.Scope, filterIDs []uuid.UUID) ([]Store, error) {
	if len(filterIDs) == 0 {
		return ListStores(ctx, db, scope)
	}
	stores, err := FindStores(ctx, db, scope, filterIDs)
	if len(filterIDs) == 1 && apperror.GetCode(err) == "notFound" {
		return listGroupStores(ctx, db, scope, filterIDs[0])
	}
	return stores, err
}

// ListStoreIDs returns the ids of stores, in the same order.
func ListStoreIDs(stores []Store) []uuid.UUID {
	return lo.Map(stores, func(store Store, _ int) uuid.UUID { return store.ID })
}
