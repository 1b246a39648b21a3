package retailstore

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
)

var errAreaNameTaken = apperror.NewForField(apperror.Conflict, "name", "areaNameTaken",
	"another area of the store has the same name")

// AreaInput holds the fields of an area that an admin sets.
type AreaInput struct {
	Name string
	Type string
	Rect Rect
}

// ListAreas returns a store's areas, ordered by name.
func (s *Service) ListAreas(ctx context.Context, scope access.Scope, storeID uuid.UUID) ([]Area, error) {
	store, err := FindStore(ctx, s.DB, scope, storeID)
	if err != nil {
		return nil, err
	}
	return ListAreas(ctx, s.DB, store)
}

// GetArea returns an area of a store in scope.
func (s *Service) GetArea(ctx context.Context, scope access.Scope, areaID uuid.UUID) (Area, error) {
	query := s.DB.WithContext(ctx).Joins("JOIN stores ON stores.id = areas.store_id").Scopes(scope.FilterStores)
	return database.TakeRow[Area](query.Where("areas.id = ?", areaID), "area")
}

// CreateArea adds an area to a store. When areaID exists already, the call is a retry and updates it.
func (s *Service) CreateArea(ctx context.Context, scope access.Scope, storeID, areaID uuid.UUID, input AreaInput) (Area, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Area{}, err
	}
	if _, err := FindStore(ctx, s.DB, scope, storeID); err != nil {
		return Area{}, err
	}
	return upsertArea(ctx, s.DB, storeID, areaID, input)
}

// UpdateArea replaces an area's name, type and rectangle. Its figures stay.
func (s *Service) UpdateArea(ctx context.Context, scope access.Scope, areaID uuid.UUID, input AreaInput) (Area, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Area{}, err
	}
	area, err := s.GetArea(ctx, scope, areaID)
	if err != nil {
		return Area{}, err
	}
	return upsertArea(ctx, s.DB, area.StoreID, areaID, input)
}

// DeleteArea deletes an area. Foreign keys delete its traffic and rollups and untag its
// receipts, so the store's figures do not change.
func (s *Service) DeleteArea(ctx context.Context, scope access.Scope, areaID uuid.UUID) error {
	if err := scope.RequireAdmin(); err != nil {
		return err
	}
	// Deleting years of records can outlast the client's timeout, which must not roll it back.
	ctx = context.WithoutCancel(ctx)
	area, err := s.GetArea(ctx, scope, areaID)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := LockStore(ctx, tx, scope, area.StoreID); err != nil {
			return err
		}
		return database.DeleteRow[Area](tx.Where("id = ?", areaID), "area")
	})
}

func upsertArea(ctx context.Context, db *gorm.DB, storeID, areaID uuid.UUID, input AreaInput) (Area, error) {
	area, err := newArea(storeID, areaID, input)
	if err != nil {
		return Area{}, err
	}
	err = upsertAreas(db.WithContext(ctx), []Area{area})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Area{}, errAreaNameTaken
	}
	return area, err
}

func upsertAreas(db *gorm.DB, areas []Area) error {
	if len(areas) == 0 {
		return nil
	}
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "store_id"}, {Name: "id"}}, UpdateAll: true}
	if err := db.Clauses(onConflict).Create(&areas).Error; err != nil {
		return fmt.Errorf("save areas: %w", err)
	}
	return nil
}

// newArea validates input and returns the row that stores it.
func newArea(storeID, areaID uuid.UUID, input AreaInput) (Area, error) {
	if err := input.Rect.Validate(); err != nil {
		return Area{}, err
	}
	return Area{
		ID:      areaID,
		StoreID: storeID,
		Name:    strings.TrimSpace(input.Name),
		NameKey: NormalizeName(input.Name),
		Type:    input.Type,
		Rect:    input.Rect,
	}, nil
}
