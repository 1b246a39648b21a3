// Package realtime tells connected apps which stores' records changed. Changes pass through
// a Redis channel, so they reach the connections of every server process.
package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	publishTimeout    = time.Second
	resubscribeDelay  = time.Second
	redisPingInterval = 10 * time.Second
)

// change is the message on the Redis channel.
type change struct {
	OrgID   uuid.UUID `json:"orgId"`
	StoreID uuid.UUID `json:"storeId"`
}

// Hub publishes changes, and delivers those of all processes to this process's connections.
type Hub struct {
	redis       *redis.Client
	channelName string
	logger      *slog.Logger
	subscribers *registry
}

// NewHub returns a hub that shares its changes with the hubs of the same namespace.
func NewHub(redisClient *redis.Client, namespace string, logger *slog.Logger) *Hub {
	return &Hub{redis: redisClient, channelName: namespace + ":store-changes", logger: logger, subscribers: newRegistry()}
}

// PublishChange announces a committed change. It only logs a failure, because the write has
// succeeded, and apps refresh when they reconnect after a Redis outage.
func (h *Hub) PublishChange(ctx context.Context, orgID, storeID uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(change{OrgID: orgID, StoreID: storeID})
	if err == nil {
		err = h.redis.Publish(ctx, h.channelName, payload).Err()
	}
	if err != nil {
		h.logger.WarnContext(ctx, "store change was not published", "error", err)
	}
}

// Run receives changes until ctx ends. Whenever the Redis subscription ends, it closes all
// connections, so that no app believes itself current while it misses changes.
func (h *Hub) Run(ctx context.Context) error {
	for {
		err := h.receiveChanges(ctx)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(resubscribeDelay):
			h.logger.WarnContext(ctx, "Redis subscription ended", "error", err)
		}
	}
}

func (h *Hub) receiveChanges(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	subscription := h.redis.Subscribe(ctx, h.channelName)
	// A blocked receive ignores its context, but returns when the subscription closes.
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	if _, err := receiveReply(ctx, subscription); err != nil {
		return fmt.Errorf("subscribe: %w", err)
	}
	h.subscribers.open()
	defer h.subscribers.close()

	for {
		reply, err := receiveReply(ctx, subscription)
		if err != nil {
			return fmt.Errorf("receive change: %w", err)
		}
		if message, ok := reply.(*redis.Message); ok {
			var received change
			if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
				return fmt.Errorf("decode change: %w", err)
			}
			h.subscribers.deliverChange(received)
		}
	}
}

// receiveReply returns the next reply. It pings an idle connection, to detect a dead one.
func receiveReply(ctx context.Context, subscription *redis.PubSub) (any, error) {
	reply, err := subscription.ReceiveTimeout(ctx, redisPingInterval)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return reply, err
	}
	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}
	return subscription.ReceiveTimeout(ctx, redisPingInterval)
}
