package application

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/semaphore"

	"floorsight/server/internal/account"
	"floorsight/server/internal/apikey"
	"floorsight/server/internal/database"
	"floorsight/server/internal/event"
	"floorsight/server/internal/forecast"
	"floorsight/server/internal/httpapi"
	"floorsight/server/internal/ingest"
	"floorsight/server/internal/mail"
	"floorsight/server/internal/media"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/ratelimit"
	"floorsight/server/internal/realtime"
	"floorsight/server/internal/receipt"
	"floorsight/server/internal/recommendation"
	"floorsight/server/internal/retailstore"
)

// backgroundLoop runs until its context ends. An error stops the server.
type backgroundLoop func(context.Context) error

// createServices builds the domain services and registers their task handlers.
func createServices(deps dependencies) (handlers *httpapi.Handlers, loops []backgroundLoop) {
	// PostgreSQL stores microseconds, and a create must answer with the time that a later read gives.
	getExactTime := deps.Now
	deps.Now = func() time.Time { return getExactTime().Truncate(time.Microsecond) }

	handlers = &httpapi.Handlers{
		CheckReadiness: func(ctx context.Context) error {
			return errors.Join(deps.db.WithContext(ctx).Exec("SELECT 1").Error, deps.redis.Ping(ctx).Err())
		},
	}

	handlers.Accounts = &account.Service{
		DB:           deps.db,
		Now:          deps.Now,
		JWTSecret:    []byte(deps.Settings.JWTSecret),
		PasswordCost: deps.PasswordCost,
		Tasks:        deps.mailTasks,
		Mail:         &mail.Sender{Settings: deps.Settings.SMTP},
		Limiter: &ratelimit.Limiter{
			Redis:     deps.redis,
			Namespace: deps.Settings.RedisNamespace,
			Secret:    []byte(deps.Settings.JWTSecret),
		},
		RateLimitPerAddress: deps.Settings.RateLimitPerAddress,
	}
	deps.mailTasks.RegisterHandler(account.SendCodeTask, handlers.Accounts.SendCode)

	handlers.Media = &media.Service{DB: deps.db, Now: deps.Now, Logger: deps.Logger, Directory: deps.Settings.MediaDirectory}
	loops = append(loops, handlers.Media.RunPurgeLoop)

	handlers.Stores = &retailstore.Service{DB: deps.db, Now: deps.Now, FloorPlans: handlers.Media, ConvertTimeZone: ingest.ConvertTimeZone}

	handlers.APIKeys = &apikey.Service{DB: deps.db, Now: deps.Now}
	handlers.Realtime = realtime.NewHub(deps.redis, deps.Settings.RedisNamespace, deps.Logger)
	handlers.Ingest = &ingest.Service{
		DB:              deps.db,
		Now:             deps.Now,
		Tasks:           deps.tasks,
		Logger:          deps.Logger,
		IngestSemaphore: semaphore.NewWeighted(ingest.MaxConcurrentIngestCount),
		PublishChange:   handlers.Realtime.PublishChange,
	}
	deps.tasks.RegisterHandler(ingest.ImportTaskType, handlers.Ingest.RunImportTask)
	loops = append(loops, handlers.Realtime.Run, handlers.Ingest.RunRequeueLoop)

	handlers.Receipts = &receipt.Service{DB: deps.db}
	handlers.Forecasts = &forecast.Service{DB: deps.db, Now: deps.Now}

	reportDB := database.UsePreparedStatements(deps.db)
	handlers.Events = &event.Service{DB: reportDB, Now: deps.Now}
	handlers.Recommendations = &recommendation.Service{DB: reportDB, Now: deps.Now}

	handlers.Metrics = &metrics.Service{DB: reportDB, Now: deps.Now}

	return handlers, loops
}
