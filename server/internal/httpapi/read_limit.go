package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/semaphore"
)

// maxConcurrentReadCount is half the connection pool, since some reports use several connections at once.
const maxConcurrentReadCount = 8

// limitConcurrentReads makes authenticated GET requests wait in their order of arrival. The
// connection pool serves its waiters at random, so under load some requests would wait twice as long.
func limitConcurrentReads(policies routePolicies) StrictMiddlewareFunc {
	permits := semaphore.NewWeighted(maxConcurrentReadCount)
	return func(next StrictHandlerFunc, _ string) StrictHandlerFunc {
		return func(c echo.Context, request any) (any, error) {
			if c.Request().Method == http.MethodGet && policies[getRouteKey(c)].securityScheme != "" {
				if err := permits.Acquire(c.Request().Context(), 1); err != nil {
					return nil, err
				}
				defer permits.Release(1)
			}
			return next(c, request)
		}
	}
}
