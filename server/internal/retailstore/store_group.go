package retailstore

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
)

var groupStores = JoinTable{Name: "store_group_stores", OwnerColumn: "group_id"}

// StoreGroup is a row of table store_groups.
type StoreGroup struct {
	ID      uuid.UUID
	OrgID   uuid.UUID
	Name    string
	NameKey string
	// StoreIDs holds the group's stores that the member may see.
	StoreIDs []uuid.UUID `gorm:"->;column:store_ids;serializer:json"`
}

// GroupInput holds the fields of a store group that an admin sets.
type GroupInput struct {
	Name     string
	StoreIDs []uuid.UUID
}

// ListGroups returns the groups by name. Only an admin sees a group with no store in scope.
func (s *Service) ListGroups(ctx context.Context, scope access.Scope) ([]StoreGroup, error) {
	return listGroups(ctx, s.DB, scope)
}

// CreateGroup creates a group. When groupID exists already, the call is a retry and updates it.
func (s *Service) CreateGroup(ctx context.Context, scope access.Scope, groupID uuid.UUID, input GroupInput) (StoreGroup, error) {
	return s.saveGroup(ctx, scope, groupID, input, func(tx *gorm.DB, group *StoreGroup) *gorm.DB {
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(group)
	})
}

// UpdateGroup replaces a group's name and stores.
func (s *Service) UpdateGroup(ctx context.Context, scope access.Scope, groupID uuid.UUID, input GroupInput) (StoreGroup, error) {
	return s.saveGroup(ctx, scope, groupID, input, func(tx *gorm.DB, group *StoreGroup) *gorm.DB {
		return tx.Where("org_id = ?", scope.OrgID).Updates(group)
	})
}

// DeleteGroup deletes a group and keeps its stores.
func (s *Service) DeleteGroup(ctx context.Context, scope access.Scope, groupID uuid.UUID) error {
	if err := scope.RequireAdmin(); err != nil {
		return err
	}
	return database.DeleteRow[StoreGroup](s.DB.WithContext(ctx).Where("org_id = ? AND id = ?", scope.OrgID, groupID), "store group")
}

// saveGroup writes the group's row with writeRow and replaces its stores.
func (s *Service) saveGroup(
	ctx context.Context, scope access.Scope, groupID uuid.UUID, input GroupInput,
	writeRow func(*gorm.DB, *StoreGroup) *gorm.DB,
) (StoreGroup, error) {
	if err := scope.RequireAdmin(); err != nil {
		return StoreGroup{}, err
	}
	stores, err := FindStores(ctx, s.DB, scope, input.StoreIDs)
	if err != nil {
		return StoreGroup{}, err
	}
	group := StoreGroup{
		ID:       groupID,
		OrgID:    scope.OrgID,
		Name:     strings.TrimSpace(input.Name),
		NameKey:  NormalizeName(input.Name),
		StoreIDs: ListStoreIDs(stores),
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := writeRow(tx, &group)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.NewNotFound("store group")
		}
		return groupStores.ReplaceStores(tx, groupID, group.StoreIDs)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return StoreGroup{}, apperror.NewForField(apperror.Conflict, "name", "groupNameTaken",
			"another store group has the name %q", group.Name)
	}
	if err != nil {
		return StoreGroup{}, fmt.Errorf("save store group: %w", err)
	}
	return group, nil
}

func listGroups(ctx context.Context, db *gorm.DB, scope access.Scope) ([]StoreGroup, error) {
	var groups []StoreGroup
	err := db.WithContext(ctx).
		Select("*, to_json(ARRAY(SELECT store_id FROM store_group_stores WHERE group_id = store_groups.id)) AS store_ids").
		Order("name_key").Find(&groups, "org_id = ?", scope.OrgID).Error
	if err != nil {
		return nil, fmt.Errorf("list store groups: %w", err)
	}
	return lo.FilterMap(groups, func(group StoreGroup, _ int) (StoreGroup, bool) {
		group.StoreIDs = lo.Filter(group.StoreIDs, func(storeID uuid.UUID, _ int) bool {
			return scope.CanSeeStore(group.OrgID, storeID)
		})
		return group, scope.IsAdmin() || len(group.StoreIDs) > 0
	}), nil
}

func listGroupStores(ctx context.Context, db *gorm.DB, scope access.Scope, groupID uuid.UUID) ([]Store, error) {
	groups, err := listGroups(ctx, db.Where("id = ?", groupID), scope)
	if err != nil {
		return nil, err
	}
	if len(groups) == 0 {
		return nil, apperror.NewNotFound("store")
	}
	return FindStores(ctx, db, scope, groups[0].StoreIDs)
}
