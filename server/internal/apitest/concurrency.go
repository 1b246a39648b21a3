package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls isSatisfied on the test's goroutine, so the callback may stop the test.
func WaitUntil(t testing.TB, description string, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting until %s", waitTimeout, description)
	}
}

// SendConcurrently sends all requests at once and returns their statuses in the same order.
func SendConcurrently(t testing.TB, requests ...*http.Request) []int {
	t.Helper()
	statuses := make([]int, len(requests))
	var group errgroup.Group
	for index, request := range requests {
		group.Go(func() error {
			response, err := httpClient.Do(request)
			if err != nil {
				return err
			}
			statuses[index] = response.StatusCode
			return response.Body.Close()
		})
	}
	require.NoError(t, group.Wait())
	return statuses
}
