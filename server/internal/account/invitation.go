package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/mail"
)

// InviteMember adds a member without a password and queues their invitation mail. When
// memberID is invited already, the call is a retry and replaces that invitation.
func (s *Service) InviteMember(ctx context.Context, scope access.Scope, caller Caller, memberID uuid.UUID, input MemberInput) (Member, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Member{}, err
	}
	email, err := parseEmail(input.Email)
	if err != nil {
		return Member{}, err
	}
	member := applyMemberInput(Member{ID: memberID, OrgID: scope.OrgID, Email: email, CreatedAt: s.Now()}, input)
	err = s.changeMembers(ctx, scope.OrgID, func(tx *gorm.DB) error {
		if err := tx.Delete(&Member{}, "id = ? AND org_id = ? AND password_hash IS NULL", memberID, scope.OrgID).Error; err != nil {
			return err
		}
		if err := tx.Create(&member).Error; err != nil {
			return err
		}
		if err := assignStores(ctx, tx, scope, member); err != nil {
			return err
		}
		// Counting comes last, so that a refused invitation does not use up the limit.
		return s.countMail(ctx, caller, mail.Invitation, scope.OrgID, email)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Member{}, apperror.NewForField(apperror.Conflict, "email", "emailTaken", "email belongs to another member")
	}
	if err != nil {
		return Member{}, fmt.Errorf("invite member: %w", err)
	}
	return member, s.enqueueCode(ctx, caller, mail.Invitation, member.ID)
}

// ResendInvitation revokes an invited member's code and queues a mail with a new one.
func (s *Service) ResendInvitation(ctx context.Context, scope access.Scope, caller Caller, memberID uuid.UUID) error {
	member, err := s.GetMember(ctx, scope, memberID)
	if err != nil {
		return err
	}
	if !member.IsInvited() {
		return apperror.New(apperror.Conflict, "invitationRedeemed", "member has redeemed the invitation")
	}
	if err := s.countMail(ctx, caller, mail.Invitation, scope.OrgID, member.Email); err != nil {
		return err
	}
	if err := deleteCode(s.DB.WithContext(ctx), member.ID); err != nil {
		return err
	}
	return s.enqueueCode(ctx, caller, mail.Invitation, member.ID)
}
