// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds the settings that docs/deployment.md describes.
type Config struct {
	DatabaseURL    string     `env:"DATABASE_URL,notEmpty"`
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	RedisNamespace string     `env:"REDIS_NAMESPACE" envDefault:"floorsight"`
	JWTSecret      string     `env:"JWT_SECRET,notEmpty"`
	HTTPAddress    string     `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	CORSOrigins    []string   `env:"CORS_ORIGINS"`
	MediaDirectory string     `env:"MEDIA_DIRECTORY" envDefault:"media"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	TrustedProxies      []netip.Prefix `env:"TRUSTED_PROXIES"`
	RateLimitPerAddress int64          `env:"RATE_LIMIT_PER_ADDRESS" envDefault:"500"`
	BodyReadTimeout     time.Duration  `env:"BODY_READ_TIMEOUT" envDefault:"30s"`

	SMTP SMTP `envPrefix:"SMTP_"`
}

// The values of SMTP_TLS.
const (
	TLSMandatory = "mandatory"
	TLSNone      = "none"
)

// SMTP describes the server that delivers mail. Without Host, mail stays queued.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     uint16 `env:"PORT" envDefault:"587"`
	From     string `env:"FROM"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	TLS      string `env:"TLS" envDefault:"mandatory"`
}

// Load parses and validates the settings in environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	return config, config.validate()
}

func (c Config) validate() error {
	if len(c.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(c.JWTSecret), minJWTSecretBytes)
	}
	if c.RateLimitPerAddress < 1 {
		return fmt.Errorf("RATE_LIMIT_PER_ADDRESS is %d, expected at least 1", c.RateLimitPerAddress)
	}
	if c.BodyReadTimeout <= 0 {
		return fmt.Errorf("BODY_READ_TIMEOUT is %s, expected a positive duration", c.BodyReadTimeout)
	}
	if c.SMTP.TLS != TLSMandatory && c.SMTP.TLS != TLSNone {
		return fmt.Errorf("SMTP_TLS is %q, expected %q or %q", c.SMTP.TLS, TLSMandatory, TLSNone)
	}
	if _, err := mail.ParseAddress(c.SMTP.From); c.SMTP.Host != "" && err != nil {
		return fmt.Errorf("SMTP_FROM is %q, expected an e-mail address: %w", c.SMTP.From, err)
	}
	return nil
}
