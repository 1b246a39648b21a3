package testenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// GetRedisURL returns TEST_REDIS_URL or the address of a local Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// NewRedis returns a client and a unique namespace, whose keys are deleted when the test ends.
func NewRedis(t testing.TB) (client *redis.Client, namespace string) {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err)
	client = redis.NewClient(options)
	require.NoError(t, client.Ping(t.Context()).Err(), "start Redis or set TEST_REDIS_URL")

	namespace = "floorsight-test-" + rand.Text()
	t.Cleanup(func() {
		ctx := context.WithoutCancel(t.Context())
		keys, err := client.Keys(ctx, "*"+namespace+"*").Result()
		require.NoError(t, err)
		for _, key := range keys {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		require.NoError(t, client.SRem(ctx, "asynq:queues", namespace, namespace+"-mail").Err())
		require.NoError(t, client.Close())
	})
	return client, namespace
}
