package httpapi

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

// minCompressedBytes is about one TCP segment; compressing less saves no packet.
const minCompressedBytes = 1400

// logRequests logs the route pattern rather than the URI, and no address or member, so the
// log holds no identity.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError: true,
		LogError:    true,
		LogLatency:  true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("route", getRouteKey(c)),
				slog.Int("status", c.Response().Status),
				slog.Int64("durationMs", values.Latency.Milliseconds()),
			}
			if c.Response().Status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}

func recoverPanics() echo.MiddlewareFunc {
	return middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableErrorHandler: true,
		DisableStackAll:     true,
		LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
			return fmt.Errorf("panic: %w\n%s", err, stack)
		},
	})
}

func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		// React Native on Android keeps an HTTP disk cache that outlives sign-out.
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		c.Response().Header().Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// compressResponses skips streaming operations, since gzip breaks Range requests and WebSockets.
// Echo's own middleware would hold a compressor of over 1 MB for the whole of each request.
func compressResponses(policies routePolicies) (echo.MiddlewareFunc, error) {
	wrapHandler, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("create gzip middleware: %w", err)
	}
	compress := echo.WrapMiddleware(func(next http.Handler) http.Handler { return wrapHandler(next) })
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if policies[getRouteKey(c)].isStreaming {
				return next(c)
			}
			return compress(next)(c)
		}
	}, nil
}
