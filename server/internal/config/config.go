// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"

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
}

// Load parses and validates the settings in environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	return config, nil
}
