package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"crypto/subtle"
	"encoding/base32"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/mail"
)

var (
	// Crockford's alphabet omits I, L and O, which codeNormalizer reads as the digits they resemble.
	codeEncoding   = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")
	codeNormalizer = strings.NewReplacer("-", "", "I", "1", "L", "1", "O", "0")

	errInvalidCode = apperror.NewForField(apperror.Invalid, "code", "invalidCode", "code is wrong, used or expired")
)

// oneTimeCode is a row of table one_time_codes.
type oneTimeCode struct {
	MemberID  uuid.UUID `gorm:"primaryKey"`
	Purpose   mail.Purpose
	CodeHash  []byte
	ExpiresAt time.Time
	IsSent    bool
}

// Redemption holds a one-time code and the credentials, with a new password, of its recipient.
type Redemption struct {
	Credentials
	Code string
}

// RedeemCode consumes a code, sets the password, revokes the member's sessions and starts a new one.
func (s *Service) RedeemCode(ctx context.Context, caller Caller, purpose mail.Purpose, redemption Redemption) (SignInResult, error) {
	organisation, member, err := s.findAccount(ctx, redemption.Hostname, redemption.Email)
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.verifyCode(ctx, caller, purpose, member, redemption); err != nil {
		return SignInResult{}, err
	}
	member, err = s.replacePassword(ctx, member, redemption.Password, uuid.Nil)
	if errors.Is(err, errWrongPassword) {
		return SignInResult{}, errInvalidCode
	}
	if err != nil {
		return SignInResult{}, err
	}
	return s.startSession(ctx, organisation, member)
}

func (s *Service) verifyCode(ctx context.Context, caller Caller, purpose mail.Purpose, member Member, redemption Redemption) error {
	var storedCode oneTimeCode
	err := s.DB.WithContext(ctx).Find(&storedCode, "member_id = ? AND purpose = ? AND expires_at > ?", member.ID, purpose, s.Now()).Error
	if err != nil {
		return fmt.Errorf("find code: %w", err)
	}
	return s.Limiter.LimitFailures(ctx, redemptionRule, getAttemptSubject(caller, redemption.Credentials), func() error {
		if subtle.ConstantTimeCompare(storedCode.CodeHash, hashCode(redemption.Code)) == 0 {
			return errInvalidCode
		}
		return nil
	})
}

func deleteCode(db *gorm.DB, memberID uuid.UUID) error {
	if err := db.Delete(&oneTimeCode{}, "member_id = ?", memberID).Error; err != nil {
		return fmt.Errorf("delete code: %w", err)
	}
	return nil
}

// generateCode returns 60 random bits as XXXX-XXXX-XXXX.
func generateCode() string {
	randomBytes := make([]byte, 8)
	_, _ = rand.Read(randomBytes) // It never returns an error.
	text := codeEncoding.EncodeToString(randomBytes)
	return text[0:4] + "-" + text[4:8] + "-" + text[8:12]
}

// hashCode ignores case, white space and hyphens.
func hashCode(code string) []byte {
	compactCode := strings.ToUpper(strings.Join(strings.Fields(code), ""))
	codeHash := sha256.Sum256([]byte(codeNormalizer.Replace(compactCode)))
	return codeHash[:]
}
