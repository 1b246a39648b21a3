package account

import (
	"fmt"
	"net/mail"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"floorsight/server/internal/apperror"
)

const (
	maxEmailBytes    = 254
	minPasswordBytes = 8
	// maxPasswordBytes is bcrypt's limit; its comparison ignores the excess.
	maxPasswordBytes = 72
)

// Credentials identify a member. One e-mail address can belong to several organisations.
type Credentials struct {
	Hostname string
	Email    string
	Password string
}

// normalizeIdentifier returns the stored form of a hostname or an e-mail address.
func normalizeIdentifier(identifier string) string {
	return strings.ToLower(strings.TrimSpace(identifier))
}

func parseEmail(text string) (string, error) {
	email := normalizeIdentifier(text)
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailBytes {
		return "", apperror.NewForField(apperror.Invalid, "email", "invalidEmail", "email is not an e-mail address")
	}
	return email, nil
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	if len(password) < minPasswordBytes {
		return nil, apperror.NewForField(apperror.Invalid, "password", "passwordTooShort",
			"password has fewer than %d bytes", minPasswordBytes)
	}
	if len(password) > maxPasswordBytes {
		return nil, apperror.NewForField(apperror.Invalid, "password", "passwordTooLong",
			"password has more than %d bytes", maxPasswordBytes)
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.PasswordCost)
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return passwordHash, nil
}

func (s *Service) verifyPassword(passwordHash []byte, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if len(passwordHash) == 0 {
		// Equal work keeps the response time from revealing whether the member exists.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.PasswordCost)
		return false
	}
	return bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil
}
