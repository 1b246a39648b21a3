// Package ratelimit counts actions in Redis, so that all server processes share one limit.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"math"
	"net/netip"
	"time"

	"github.com/redis/go-redis/v9"

	"floorsight/server/internal/apperror"
)

// ipv6NetworkBits is the prefix length that one subscriber usually controls.
const ipv6NetworkBits = 64

// Rule allows Limit actions per subject in a Window that starts with the first action.
type Rule struct {
	Name   string
	Limit  int64
	Window time.Duration
}

// Subject lists the values that identify whose actions are counted.
type Subject []string

// Limiter enforces rules. Its methods return a RateLimited error above a limit, and an
// Unavailable error when Redis does not answer.
type Limiter struct {
	Redis     *redis.Client
	Namespace string
	// Secret keys the hash of each subject, so that Redis holds no identity.
	Secret []byte
}

// GetNetwork returns the subject value of an IP address. IPv6 addresses are grouped by
// network, because a client can change the remaining bits at will.
func GetNetwork(address string) string {
	parsed, err := netip.ParseAddr(address)
	if err != nil {
		return address
	}
	if parsed = parsed.Unmap(); parsed.Is4() {
		return parsed.String()
	}
	return netip.PrefixFrom(parsed, ipv6NetworkBits).Masked().String()
}

// CountAction counts one action of subject.
func (l *Limiter) CountAction(ctx context.Context, rule Rule, subject Subject) error {
	key := l.getKey(rule, subject)
	pipeline := l.Redis.TxPipeline()
	pipeline.SetNX(ctx, key, 0, rule.Window)
	actionCount := pipeline.Incr(ctx, key)
	if _, err := pipeline.Exec(ctx); err != nil {
		return newUnavailableError(err)
	}
	if actionCount.Val() > rule.Limit {
		return l.newLimitError(ctx, rule, key)
	}
	return nil
}

// LimitFailures runs verifySecret unless subject has reached the limit, and returns its
// error. A failure is counted, and a success resets the count.
func (l *Limiter) LimitFailures(ctx context.Context, rule Rule, subject Subject, verifySecret func() error) error {
	key := l.getKey(rule, subject)
	if err := l.requireBelowLimit(ctx, rule, key); err != nil {
		return err
	}
	if failure := verifySecret(); failure != nil {
		if err := l.CountAction(context.WithoutCancel(ctx), rule, subject); err != nil {
			return err
		}
		return failure
	}
	// Concurrent attempts all pass the first check. This one refuses a right guess among them.
	if err := l.requireBelowLimit(ctx, rule, key); err != nil {
		return err
	}
	if err := l.Redis.Del(ctx, key).Err(); err != nil {
		return newUnavailableError(err)
	}
	return nil
}

func (l *Limiter) requireBelowLimit(ctx context.Context, rule Rule, key string) error {
	actionCount, err := l.Redis.Get(ctx, key).Int64()
	if err != nil && !errors.Is(err, redis.Nil) {
		return newUnavailableError(err)
	}
	if actionCount >= rule.Limit {
		return l.newLimitError(ctx, rule, key)
	}
	return nil
}

func (l *Limiter) getKey(rule Rule, subject Subject) string {
	subjectHash := hmac.New(sha256.New, l.Secret)
	subjectHash.Write(fmt.Appendf(nil, "%q", subject))
	return fmt.Sprintf("%s:rate-limit:%s:%x", l.Namespace, rule.Name, subjectHash.Sum(nil))
}

func (l *Limiter) newLimitError(ctx context.Context, rule Rule, key string) error {
	remainingTime, err := l.Redis.PTTL(ctx, key).Result()
	if err != nil {
		return newUnavailableError(err)
	}
	return &apperror.Error{
		Kind:          apperror.RateLimited,
		Code:          "rateLimited",
		Message:       fmt.Sprintf("rate limit %s of %d in %s is reached", rule.Name, rule.Limit, rule.Window),
		RetryAfterSec: max(1, int(math.Ceil(remainingTime.Seconds()))),
	}
}

func newUnavailableError(cause error) error {
	return apperror.NewUnavailable("rate limiter", cause)
}
