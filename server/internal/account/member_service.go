package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

var memberStores = retailstore.JoinTable{Name: "member_stores", OwnerColumn: "member_id"}

// MemberInput holds the fields of a member that an admin sets.
type MemberInput struct {
	Email        string
	Role         access.Role
	StoreIDs     []uuid.UUID
	CanViewVideo bool
}

// ListMembers returns the active members, then the invited ones, each ordered by e-mail address.
func (s *Service) ListMembers(ctx context.Context, scope access.Scope) ([]Member, error) {
	if err := scope.RequireAdmin(); err != nil {
		return nil, err
	}
	var members []Member
	err := s.DB.WithContext(ctx).Scopes(selectDetails).Order("password_hash IS NULL, email").
		Find(&members, "org_id = ?", scope.OrgID).Error
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	return members, nil
}

// GetMember returns one member of the admin's organisation.
func (s *Service) GetMember(ctx context.Context, scope access.Scope, memberID uuid.UUID) (Member, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Member{}, err
	}
	return findMember(s.DB.WithContext(ctx), scope.OrgID, memberID)
}

// UpdateMember replaces a member's role, stores and video permission.
func (s *Service) UpdateMember(ctx context.Context, scope access.Scope, memberID uuid.UUID, input MemberInput) (Member, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Member{}, err
	}
	var updated Member
	err := s.changeMembers(ctx, scope.OrgID, func(tx *gorm.DB) error {
		previous, err := findMember(tx, scope.OrgID, memberID)
		if err != nil {
			return err
		}
		if input.Email != "" && normalizeIdentifier(input.Email) != previous.Email {
			return apperror.NewForField(apperror.Invalid, "email", "invalidValue", "email of a member cannot be changed")
		}
		updated = applyMemberInput(previous, input)
		if err := tx.Select("role", "can_view_video").Updates(&updated).Error; err != nil {
			return err
		}
		return assignStores(ctx, tx, scope, updated)
	})
	if err != nil {
		return Member{}, fmt.Errorf("update member: %w", err)
	}
	return updated, nil
}

// RemoveMember deletes a member with their sessions and their invitation.
func (s *Service) RemoveMember(ctx context.Context, scope access.Scope, memberID uuid.UUID) error {
	if err := scope.RequireAdmin(); err != nil {
		return err
	}
	return s.deleteMember(ctx, scope.OrgID, memberID)
}

func (s *Service) deleteMember(ctx context.Context, orgID, memberID uuid.UUID) error {
	return s.changeMembers(ctx, orgID, func(tx *gorm.DB) error {
		return database.DeleteRow[Member](tx.Where("org_id = ? AND id = ?", orgID, memberID), "member")
	})
}

// changeMembers runs applyChange in a transaction, and rolls it back if it leaves no active
// admin. The lock on the organisation serialises changes, so that each sees the others' result.
func (s *Service) changeMembers(ctx context.Context, orgID uuid.UUID, applyChange func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockQuery := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", orgID)
		if _, err := database.TakeRow[Organisation](lockQuery, "organisation"); err != nil {
			return err
		}
		if err := applyChange(tx); err != nil {
			return err
		}
		var adminCount int64
		err := tx.Model(&Member{}).Where("org_id = ? AND role = ? AND password_hash IS NOT NULL", orgID, access.Admin).
			Count(&adminCount).Error
		if err != nil {
			return fmt.Errorf("count admins: %w", err)
		}
		if adminCount == 0 {
			return apperror.New(apperror.Conflict, "lastAdmin", "the last active admin cannot be removed or demoted")
		}
		return nil
	})
}

func findMember(db *gorm.DB, orgID, memberID uuid.UUID) (Member, error) {
	return database.TakeRow[Member](db.Scopes(selectDetails).Where("org_id = ? AND id = ?", orgID, memberID), "member")
}

// applyMemberInput returns member with the access in input. An admin needs no grants.
func applyMemberInput(member Member, input MemberInput) Member {
	member.Role = input.Role
	if input.Role == access.Admin {
		member.StoreIDs, member.CanViewVideo = []uuid.UUID{}, true
	} else {
		member.StoreIDs, member.CanViewVideo = lo.Uniq(input.StoreIDs), input.CanViewVideo
	}
	return member
}

// assignStores writes member.StoreIDs, or returns a NotFound error for a store outside scope.
func assignStores(ctx context.Context, tx *gorm.DB, scope access.Scope, member Member) error {
	// The lock delays a concurrent deletion of a store until its assignment can be cascaded.
	if _, err := retailstore.FindStores(ctx, tx.Clauses(clause.Locking{Strength: "KEY SHARE"}), scope, member.StoreIDs); err != nil {
		return err
	}
	return memberStores.ReplaceStores(tx, member.ID, member.StoreIDs)
}
