package retailstore

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
)

// SavedArea replaces the store's area with that ID, or creates it.
type SavedArea struct {
	ID    uuid.UUID
	Input AreaInput
}

// AreaChanges names the areas to save and to delete. A store's other areas are not affected.
type AreaChanges struct {
	Saved      []SavedArea
	DeletedIDs []uuid.UUID
}

// ApplyAreaChanges applies all of changes or none, and returns the store's areas, ordered by
// name. It is idempotent.
func (s *Service) ApplyAreaChanges(ctx context.Context, scope access.Scope, storeID uuid.UUID, changes AreaChanges) ([]Area, error) {
	if err := scope.RequireAdmin(); err != nil {
		return nil, err
	}
	savedAreas, err := changes.buildAreas(storeID)
	if err != nil {
		return nil, err
	}
	// Deleting years of records can outlast the client's timeout, which must not roll it back.
	ctx = context.WithoutCancel(ctx)
	var areas []Area
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		store, err := LockStore(ctx, tx, scope, storeID)
		if err != nil {
			return err
		}
		if err := writeAreaChanges(tx, storeID, savedAreas, changes.DeletedIDs); err != nil {
			return err
		}
		areas, err = ListAreas(ctx, tx, store)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return nil, errAreaNameTaken
	}
	if err != nil {
		return nil, fmt.Errorf("apply area changes: %w", err)
	}
	return areas, nil
}

// buildAreas validates c and returns the rows of c.Saved.
func (c AreaChanges) buildAreas(storeID uuid.UUID) ([]Area, error) {
	savedIDs := lo.Map(c.Saved, func(area SavedArea, _ int) uuid.UUID { return area.ID })
	if duplicateIDs := lo.FindDuplicates(append(savedIDs, c.DeletedIDs...)); len(duplicateIDs) > 0 {
		return nil, apperror.New(apperror.Invalid, "duplicateAreaId", "id %s occurs more than once", duplicateIDs[0])
	}
	return lo.MapErr(c.Saved, func(area SavedArea, _ int) (Area, error) {
		return newArea(storeID, area.ID, area.Input)
	})
}

// writeAreaChanges saves all areas in one statement. PostgreSQL checks the deferrable name
// constraint at the end of a statement, which lets areas swap names.
func writeAreaChanges(tx *gorm.DB, storeID uuid.UUID, savedAreas []Area, deletedIDs []uuid.UUID) error {
	savedIDs := lo.Map(savedAreas, func(area Area, _ int) uuid.UUID { return area.ID })
	var foreignAreaCount int64
	err := tx.Model(&Area{}).Where("store_id <> ? AND id = ANY(?::uuid[])", storeID, database.NewArray(savedIDs)).
		Count(&foreignAreaCount).Error
	if err != nil {
		return fmt.Errorf("count areas of other stores: %w", err)
	}
	if foreignAreaCount > 0 {
		return apperror.NewNotFound("area")
	}
	err = tx.Delete(&Area{}, "store_id = ? AND id = ANY(?::uuid[])", storeID, database.NewArray(deletedIDs)).Error
	if err != nil {
		return fmt.Errorf("delete areas: %w", err)
	}
	return upsertAreas(tx, savedAreas)
}
