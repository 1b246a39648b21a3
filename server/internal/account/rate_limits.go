package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floorsight/server/internal/mail"
	"floorsight/server/internal/ratelimit"
)

var (
	signInRule       = ratelimit.Rule{Name: "sign-in", Limit: 10, Window: 15 * time.Minute}
	redemptionRule   = ratelimit.Rule{Name: "redemption", Limit: 10, Window: 15 * time.Minute}
	confirmationRule = ratelimit.Rule{Name: "password-confirmation", Limit: 10, Window: 15 * time.Minute}
	recipientRule    = ratelimit.Rule{Name: "mail-per-recipient", Limit: 5, Window: time.Hour}
)

// getAttemptSubject combines the account and the client address, so that failures lock out
// neither colleagues behind the same address nor the member at another one.
func getAttemptSubject(caller Caller, credentials Credentials) ratelimit.Subject {
	return ratelimit.Subject{
		normalizeIdentifier(credentials.Hostname),
		normalizeIdentifier(credentials.Email),
		ratelimit.GetNetwork(caller.Address),
	}
}

func (s *Service) countAddressAction(ctx context.Context, caller Caller, action string) error {
	rule := ratelimit.Rule{Name: action + "-per-address", Limit: s.RateLimitPerAddress, Window: time.Hour}
	return s.Limiter.CountAction(ctx, rule, ratelimit.Subject{ratelimit.GetNetwork(caller.Address)})
}

// countMail counts a requested mail against its sender's address and against its recipient.
func (s *Service) countMail(ctx context.Context, caller Caller, purpose mail.Purpose, orgID uuid.UUID, email string) error {
	if err := s.countAddressAction(ctx, caller, string(purpose)); err != nil {
		return err
	}
	return s.Limiter.CountAction(ctx, recipientRule, ratelimit.Subject{string(purpose), orgID.String(), normalizeIdentifier(email)})
}
