package account

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/mail"
)

// SendCodeTask is the type of the task that SendCode handles.
const SendCodeTask = "account:send-code"

// With asynq's backoff, 16 retries take about two days and 7 about one hour.
var codePolicies = map[mail.Purpose]struct {
	lifetime      time.Duration
	maxRetryCount int
}{
	mail.Invitation:    {lifetime: 7 * 24 * time.Hour, maxRetryCount: 16},
	mail.PasswordReset: {lifetime: time.Hour, maxRetryCount: 7},
}

// sendCodePayload holds no code: the task generates it, so that Redis never sees one.
type sendCodePayload struct {
	MemberID uuid.UUID    `json:"memberId"`
	Purpose  mail.Purpose `json:"purpose"`
	Language string       `json:"language"`
}

func (s *Service) enqueueCode(ctx context.Context, caller Caller, purpose mail.Purpose, memberID uuid.UUID) error {
	payload, err := json.Marshal(sendCodePayload{MemberID: memberID, Purpose: purpose, Language: mail.MatchLanguage(caller.Languages)})
	if err != nil {
		return fmt.Errorf("encode task payload: %w", err)
	}
	return s.Tasks.Enqueue(context.WithoutCancel(ctx), SendCodeTask, payload, asynq.MaxRetry(codePolicies[purpose].maxRetryCount))
}

// SendCode replaces a member's one-time code and mails the new one. It does nothing when the
// member does not exist, or when the code's purpose does not fit the member's status.
func (s *Service) SendCode(ctx context.Context, encodedPayload []byte) error {
	var payload sendCodePayload
	if err := json.Unmarshal(encodedPayload, &payload); err != nil {
		return fmt.Errorf("decode task payload: %w", errors.Join(err, asynq.SkipRetry))
	}
	code := generateCode()
	member, err := s.storeCode(ctx, payload, code)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}

	err = s.mailCode(ctx, payload, member, code)
	if errors.Is(err, mail.ErrRecipientRejected) {
		err = errors.Join(err, asynq.SkipRetry)
	}
	if err != nil {
		return fmt.Errorf("send %s mail: %w", payload.Purpose, err)
	}
	return s.DB.WithContext(ctx).Model(&oneTimeCode{}).
		Where("member_id = ? AND code_hash = ?", member.ID, hashCode(code)).Update("is_sent", true).Error
}

func (s *Service) storeCode(ctx context.Context, payload sendCodePayload, code string) (Member, error) {
	var member Member
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps an invitation code from being stored after a concurrent redemption.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Take(&member, "id = ? AND (password_hash IS NULL) = ?", payload.MemberID, payload.Purpose == mail.Invitation).Error
		if err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&oneTimeCode{
			MemberID:  member.ID,
			Purpose:   payload.Purpose,
			CodeHash:  hashCode(code),
			ExpiresAt: s.Now().Add(codePolicies[payload.Purpose].lifetime),
		}).Error
	})
	return member, err
}

func (s *Service) mailCode(ctx context.Context, payload sendCodePayload, member Member, code string) error {
	organisation, err := s.GetOrganisation(ctx, member.GetScope())
	if err != nil {
		return err
	}
	message, err := mail.ComposeMessage(mail.CodeMail{
		Purpose:          payload.Purpose,
		Language:         payload.Language,
		Recipient:        member.Email,
		OrganisationName: organisation.Name,
		Hostname:         organisation.Hostname,
		Code:             code,
	})
	if err != nil {
		return err
	}
	return s.Mail.Send(ctx, message)
}
