package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/config"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://127.0.0.1/floorsight",
		"REDIS_URL":    "redis://127.0.0.1",
		"JWT_SECRET":   strings.Repeat("s", 32),
	}
}

func TestLoadHasSafeDefaults(t *testing.T) {
	settings, err := config.Load(newEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.HTTPAddress)
	assert.Equal(t, config.TLSMandatory, settings.SMTP.TLS)
	assert.Empty(t, settings.CORSOrigins)
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoadNamesInvalidSetting(t *testing.T) {
	testCases := []struct{ name, value, expectedText string }{
		{"DATABASE_URL", "", "DATABASE_URL"},
		{"REDIS_URL", "", "REDIS_URL"},
		{"JWT_SECRET", "", "JWT_SECRET"},
		{"JWT_SECRET", strings.Repeat("s", 31), "JWT_SECRET has 31 bytes"},
		{"SMTP_TLS", "optional", "SMTP_TLS"},
		{"SMTP_HOST", "mail.test", "SMTP_FROM"},
		{"RATE_LIMIT_PER_ADDRESS", "0", "RATE_LIMIT_PER_ADDRESS"},
		{"BODY_READ_TIMEOUT", "0s", "BODY_READ_TIMEOUT"},
		{"TRUSTED_PROXIES", "proxy.test", "TrustedProxies"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			environment := newEnvironment()
			environment[testCase.name] = testCase.value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, testCase.expectedText)
		})
	}
}
