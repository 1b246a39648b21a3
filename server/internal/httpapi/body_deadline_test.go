package httpapi

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/iotest"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type deadlineRecorder struct {
	http.ResponseWriter
	deadlineCount int
}

func (r *deadlineRecorder) SetReadDeadline(time.Time) error {
	r.deadlineCount++
	return nil
}

func TestLimitBodyReadTime(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name                  string
		bodyBytes             int
		expectedDeadlineCount int
	}{
		{"a request without a body gets no deadline", 0, 0},
		{"single bytes do not extend the deadline", bytesPerDeadline - 1, 1},
		{"each 16 KiB of an upload extends the deadline", 3 * bytesPerDeadline, 4},
	}
	readBody := limitBodyReadTime(time.Second)(func(c echo.Context) error {
		_, err := io.Copy(io.Discard, iotest.OneByteReader(c.Request().Body))
		return err
	})
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/", bytes.NewReader(make([]byte, testCase.bodyBytes)))
			recorder := &deadlineRecorder{ResponseWriter: httptest.NewRecorder()}

			require.NoError(t, readBody(echo.New().NewContext(request, recorder)))

			assert.Equal(t, testCase.expectedDeadlineCount, recorder.deadlineCount)
		})
	}
}
