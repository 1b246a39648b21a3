// Package queue runs background tasks with asynq.
package queue

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"floorsight/server/internal/apperror"
)

const (
	workerCount = 4
	// taskCheckInterval bounds how long a new task waits for an idle worker.
	taskCheckInterval = 20 * time.Millisecond
)

// Handler runs one task. Delivery is at least once, so it must be idempotent.
type Handler func(ctx context.Context, payload []byte) error

// Queue enqueues tasks and runs their handlers.
type Queue struct {
	name   string
	client *asynq.Client
	server *asynq.Server
	mux    *asynq.ServeMux
}

// New returns the queue called name. Server processes with the same name share its tasks.
func New(redisClient *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{
		name:   name,
		client: asynq.NewClientFromRedisClient(redisClient),
		mux:    asynq.NewServeMux(),
		server: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       workerCount,
			Queues:            map[string]int{name: 1},
			TaskCheckInterval: taskCheckInterval,
			Logger:            asynqLogger{logger},
			ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
				logger.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
			}),
		}),
	}
}

// RegisterHandler sets the handler of taskType. Call it before Start.
func (q *Queue) RegisterHandler(taskType string, handler Handler) {
	q.mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		return handler(ctx, task.Payload())
	})
}

// Enqueue adds a task, or returns an Unavailable error. Redis can keep a payload for months,
// so it holds ids, never rows or secrets.
func (q *Queue) Enqueue(ctx context.Context, taskType string, payload []byte, options ...asynq.Option) error {
	task := asynq.NewTask(taskType, payload, asynq.Queue(q.name))
	if _, err := q.client.EnqueueContext(ctx, task, options...); err != nil {
		return apperror.NewUnavailable("task queue", err)
	}
	return nil
}

// Start starts the workers.
func (q *Queue) Start() error {
	if err := q.server.Start(q.mux); err != nil {
		return fmt.Errorf("start task workers: %w", err)
	}
	return nil
}

// Shutdown waits for running tasks, and returns those that do not finish to the queue.
func (q *Queue) Shutdown() {
	q.server.Shutdown()
}
