// Package account manages organisations, their members and the members' sessions.
package account

import (
	"time"

	"gorm.io/gorm"
)

// Service implements the account operations.
type Service struct {
	DB        *gorm.DB
	Now       func() time.Time
	JWTSecret []byte
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
}
