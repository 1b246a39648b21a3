package application

import (
	"context"
	"errors"

	"floorsight/server/internal/account"
	"floorsight/server/internal/event"
	"floorsight/server/internal/httpapi"
	"floorsight/server/internal/media"
	"floorsight/server/internal/recommendation"
	"floorsight/server/internal/retailstore"
)

// backgroundLoop runs until its context ends. An error stops the server.
type backgroundLoop func(context.Context) error

// createServices builds the domain services and registers their task handlers.
func createServices(deps dependencies) (handlers *httpapi.Handlers, loops []backgroundLoop) {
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
	}

	handlers.Media = &media.Service{DB: deps.db, Now: deps.Now, Logger: deps.Logger, Directory: deps.Settings.MediaDirectory}
	loops = append(loops, handlers.Media.RunPurgeLoop)

	handlers.Stores = &retailstore.Service{DB: deps.db, Now: deps.Now, FloorPlans: handlers.Media}

	handlers.Events = &event.Service{DB: deps.db, Now: deps.Now}
	handlers.Recommendations = &recommendation.Service{DB: deps.db, Now: deps.Now}

	return handlers, loops
}
