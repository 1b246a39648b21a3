// Package application connects the domain services, the task workers and the HTTP API.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"floorsight/server/internal/config"
	"floorsight/server/internal/database"
	"floorsight/server/internal/httpapi"
	"floorsight/server/internal/queue"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
)

// Options holds what differs between a production process and a test.
type Options struct {
	Settings config.Config
	Logger   *slog.Logger
	Now      func() time.Time
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
}

// dependencies holds the connections that the domain services share.
type dependencies struct {
	Options
	db    *gorm.DB
	redis *redis.Client
	tasks *queue.Queue
	// mailTasks has its own workers, so that an unresponsive SMTP server delays no import.
	mailTasks *queue.Queue
}

// Run migrates the database, then serves the API on listener and runs the task workers.
// When ctx ends, it lets running requests and tasks finish and returns.
func Run(ctx context.Context, listener net.Listener, options Options) (err error) {
	redisOptions, err := redis.ParseURL(options.Settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	db, err := database.Open(options.Settings.DatabaseURL)
	if err != nil {
		return err
	}
	redisClient := redis.NewClient(redisOptions)
	defer func() { err = errors.Join(err, redisClient.Close(), database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	tasks := queue.New(redisClient, options.Settings.RedisNamespace, options.Logger)
	mailTasks := queue.New(redisClient, options.Settings.RedisNamespace+"-mail", options.Logger)
	handlers, backgroundLoops := createServices(dependencies{Options: options, db: db, redis: redisClient, tasks: tasks, mailTasks: mailTasks})
	router, err := httpapi.NewRouter(handlers, options.Settings, options.Logger)
	if err != nil {
		return err
	}
	for _, taskQueue := range []*queue.Queue{tasks, mailTasks} {
		if err := taskQueue.Start(); err != nil {
			return err
		}
		defer taskQueue.Shutdown()
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, router) })
	for _, runLoop := range backgroundLoops {
		group.Go(func() error { return runLoop(ctx) })
	}
	if options.Settings.SMTP.Host == "" {
		options.Logger.WarnContext(ctx, "SMTP_HOST is not set, so invitations and reset codes cannot be delivered")
	}
	options.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return group.Wait()
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{Handler: handler, ReadHeaderTimeout: readHeaderTimeout, IdleTimeout: idleTimeout}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
