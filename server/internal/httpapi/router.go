// Package httpapi serves the HTTP API. It is the only package that knows HTTP.
package httpapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config ../../api/oapi-codegen.yaml ../../api/openapi.yaml

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"floorsight/server/api"
	"floorsight/server/internal/account"
	"floorsight/server/internal/apikey"
	"floorsight/server/internal/config"
	"floorsight/server/internal/event"
	"floorsight/server/internal/forecast"
	"floorsight/server/internal/ingest"
	"floorsight/server/internal/media"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/realtime"
	"floorsight/server/internal/receipt"
	"floorsight/server/internal/recommendation"
	"floorsight/server/internal/retailstore"
)

const corsMaxAgeSec = 3600

// Handlers implements StrictServerInterface. Each handler converts the request, calls one
// domain service and converts the result.
type Handlers struct {
	Accounts *account.Service
	Stores   *retailstore.Service
	Metrics  *metrics.Service
	Media    *media.Service
	Receipts *receipt.Service

	Ingest   *ingest.Service
	APIKeys  *apikey.Service
	Realtime *realtime.Hub

	Events          *event.Service
	Recommendations *recommendation.Service
	Forecasts       *forecast.Service

	// CheckReadiness returns an error unless PostgreSQL and Redis answer.
	CheckReadiness func(context.Context) error
}

// NewRouter returns the API with its middleware.
func NewRouter(handlers *Handlers, settings config.Config, logger *slog.Logger) (http.Handler, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	policies := readRoutePolicies(document)
	compress, err := compressResponses(policies)
	if err != nil {
		return nil, err
	}

	router := echo.New()
	router.JSONSerializer = jsonSerializer{}
	router.HTTPErrorHandler = writeError
	router.IPExtractor = newIPExtractor(settings.TrustedProxies)
	// logRequests writes the error responses, so compression encloses it.
	router.Use(compress, logRequests(logger), recoverPanics(), setResponseHeaders)
	router.Use(limitBodyReadTime(settings.BodyReadTimeout), attachCaller)
	if len(settings.CORSOrigins) > 0 {
		router.Use(middleware.CORSWithConfig(middleware.CORSConfig{AllowOrigins: settings.CORSOrigins, MaxAge: corsMaxAgeSec}))
	}
	// The validator buffers the body, so authentication and the size limit come first.
	router.Use(handlers.authenticate(policies), limitBody(policies), validateRequest(document, policies))

	RegisterHandlers(router, NewStrictHandler(handlers, []StrictMiddlewareFunc{limitConcurrentReads(policies)}))
	handlers.registerFileRoutes(router)
	router.GET("/live", handlers.connectLiveUpdates)
	return router, nil
}
