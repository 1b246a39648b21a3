// Package account manages organisations, their members and the members' sessions.
package account

import (
	"time"

	"gorm.io/gorm"

	"floorsight/server/internal/mail"
	"floorsight/server/internal/queue"
	"floorsight/server/internal/ratelimit"
)

// Service implements the account operations.
type Service struct {
	DB        *gorm.DB
	Now       func() time.Time
	JWTSecret []byte
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
	Tasks        *queue.Queue
	Mail         *mail.Sender
	Limiter      *ratelimit.Limiter
	// RateLimitPerAddress is the hourly limit of each action that countAddressAction counts.
	RateLimitPerAddress int64
}

// Caller describes the client that sent a request.
type Caller struct {
	// Address is the client's IP address.
	Address string
	// Languages lists the preferred languages of mail, in Accept-Language syntax.
	Languages string
}
