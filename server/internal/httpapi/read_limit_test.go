package httpapi

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/require"
)

func TestLimitConcurrentReads(t *testing.T) {
	const requestCount = maxConcurrentReadCount + 3
	policies := routePolicies{"GET /stores": {securityScheme: "member"}, "POST /stores": {securityScheme: "member"}}
	for name, testCase := range map[string]struct {
		method, path         string
		expectedRunningCount int64
	}{
		"a read waits for a permit":    {http.MethodGet, "/stores", maxConcurrentReadCount},
		"a write does not wait":        {http.MethodPost, "/stores", requestCount},
		"a health check does not wait": {http.MethodGet, "/healthz", requestCount},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				var startedCount atomic.Int64
				release := make(chan struct{})
				handler := limitConcurrentReads(policies)(func(echo.Context, any) (any, error) {
					startedCount.Add(1)
					return <-release, nil
				}, "")
				for range requestCount {
					c := echo.New().NewContext(httptest.NewRequestWithContext(t.Context(), testCase.method, testCase.path, http.NoBody), nil)
					c.SetPath(testCase.path)
					go func() { _, _ = handler(c, nil) }()
				}

				synctest.Wait()
				runningCount := startedCount.Load()
				close(release)
				synctest.Wait()

				require.Equal(t, testCase.expectedRunningCount, runningCount)
				require.EqualValues(t, requestCount, startedCount.Load())
			})
		})
	}
}
