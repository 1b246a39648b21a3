package ratelimit_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/ratelimit"
	"floorsight/server/internal/testenv"
)

var (
	rule           = ratelimit.Rule{Name: "test", Limit: 2, Window: time.Hour}
	subject        = ratelimit.Subject{"a", "bc"}
	errWrongSecret = errors.New("wrong secret")
)

func acceptSecret() error { return nil }
func rejectSecret() error { return errWrongSecret }

func newLimiter(t *testing.T) *ratelimit.Limiter {
	client, namespace := testenv.NewRedis(t)
	return &ratelimit.Limiter{Redis: client, Namespace: namespace, Secret: []byte("secret")}
}

func exhaustLimit(t *testing.T, limiter *ratelimit.Limiter) {
	for range rule.Limit {
		require.NoError(t, limiter.CountAction(t.Context(), rule, subject))
	}
}

func TestCountAction(t *testing.T) {
	limiter := newLimiter(t)
	exhaustLimit(t, limiter)

	t.Run("refuses an action above the limit", func(t *testing.T) {
		assert.Equal(t, "rateLimited", apperror.GetCode(limiter.CountAction(t.Context(), rule, subject)))
	})

	t.Run("sets an expiry on the count", func(t *testing.T) {
		keys := limiter.Redis.Keys(t.Context(), limiter.Namespace+":*").Val()

		require.NotEmpty(t, keys)
		assert.Positive(t, limiter.Redis.TTL(t.Context(), keys[0]).Val())
	})

	t.Run("separates subjects whose values concatenate alike", func(t *testing.T) {
		assert.NoError(t, limiter.CountAction(t.Context(), rule, ratelimit.Subject{"ab", "c"}))
	})
}

func TestLimitFailures(t *testing.T) {
	t.Run("a success resets the count", func(t *testing.T) {
		limiter := newLimiter(t)

		for range 2 * rule.Limit {
			require.ErrorIs(t, limiter.LimitFailures(t.Context(), rule, subject, rejectSecret), errWrongSecret)
			require.NoError(t, limiter.LimitFailures(t.Context(), rule, subject, acceptSecret))
		}
	})

	for name, verifySecret := range map[string]func() error{"right": acceptSecret, "wrong": rejectSecret} {
		t.Run("a "+name+" guess is limited when concurrent failures reach the limit", func(t *testing.T) {
			limiter := newLimiter(t)

			err := limiter.LimitFailures(t.Context(), rule, subject, func() error {
				exhaustLimit(t, limiter)
				return verifySecret()
			})

			assert.Equal(t, "rateLimited", apperror.GetCode(err))
		})
	}
}

func TestGetNetwork(t *testing.T) {
	for address, expectedNetwork := range map[string]string{
		"203.0.113.7":          "203.0.113.7",
		"::ffff:203.0.113.7":   "203.0.113.7",
		"2001:db8:1:2:3:4:5:6": "2001:db8:1:2::/64",
	} {
		assert.Equal(t, expectedNetwork, ratelimit.GetNetwork(address))
	}
}
