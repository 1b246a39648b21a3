package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/mail"
	"floorsight/server/internal/ratelimit"
)

// errWrongPassword is not of kind Unauthenticated, because the session stays valid.
var errWrongPassword = apperror.NewForField(apperror.Invalid, "currentPassword", "wrongPassword", "currentPassword is wrong")

// RequestPasswordReset mails a reset code if email belongs to an active member. The task is
// queued either way, so that neither the result nor the response time reveals the member.
func (s *Service) RequestPasswordReset(ctx context.Context, caller Caller, hostname, email string) error {
	organisation, member, err := s.findAccount(ctx, hostname, email)
	if err != nil {
		return err
	}
	if err := s.countMail(ctx, caller, mail.PasswordReset, organisation.ID, email); err != nil {
		return err
	}
	return s.enqueueCode(ctx, caller, mail.PasswordReset, member.ID)
}

// ChangePassword sets the principal's password and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, currentPassword, newPassword string) error {
	if err := s.confirmPassword(ctx, principal.Member, currentPassword); err != nil {
		return err
	}
	_, err := s.replacePassword(ctx, principal.Member, newPassword, principal.SessionID)
	return err
}

// confirmPassword guards an action that a session alone must not allow.
func (s *Service) confirmPassword(ctx context.Context, member Member, password string) error {
	return s.Limiter.LimitFailures(ctx, confirmationRule, ratelimit.Subject{member.ID.String()}, func() error {
		if !s.verifyPassword(member.PasswordHash, password) {
			return errWrongPassword
		}
		return nil
	})
}

// replacePassword sets member's password, deletes their one-time code and revokes each session
// except keptSessionID. It returns errWrongPassword when the password changed after member was
// loaded, so only one of several concurrent calls succeeds.
func (s *Service) replacePassword(ctx context.Context, member Member, password string, keptSessionID uuid.UUID) (Member, error) {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Member{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&Member{}).Where("id = ? AND password_hash IS NOT DISTINCT FROM ?", member.ID, member.PasswordHash).
			Update("password_hash", passwordHash)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errWrongPassword
		}
		if err := deleteCode(tx, member.ID); err != nil {
			return err
		}
		return tx.Delete(&session{}, "member_id = ? AND id <> ?", member.ID, keptSessionID).Error
	})
	if err != nil {
		return Member{}, fmt.Errorf("replace password: %w", err)
	}
	member.PasswordHash, member.InvitationExpiresAt = passwordHash, nil
	return member, nil
}
