package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"time"

	"github.com/labstack/echo/v4"
)

// bytesPerDeadline is the part of a body that must arrive within one timeout.
const bytesPerDeadline = 16 << 10

var errBodyTimeout = errors.New("request body arrives too slowly")

// limitBodyReadTime ends a request whose body stalls. Progress extends the deadline, so a
// large upload can take as long as it needs.
func limitBodyReadTime(timeout time.Duration) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			if request.ContentLength == 0 {
				return next(c)
			}
			body := &deadlineBody{ReadCloser: request.Body, controller: http.NewResponseController(c.Response()), timeout: timeout}
			if err := body.extendDeadline(); err != nil {
				return err
			}
			// net/http inspects the original request's body after the handler, so a copy gets the wrapper.
			request = request.WithContext(request.Context())
			request.Body = body
			c.SetRequest(request)
			return next(c)
		}
	}
}

// deadlineBody extends the connection's read deadline as it is read. net/http clears the
// deadline at the end of the body.
type deadlineBody struct {
	io.ReadCloser
	controller         *http.ResponseController
	timeout            time.Duration
	bytesSinceDeadline int
}

func (b *deadlineBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return byteCount, errBodyTimeout
	}
	b.bytesSinceDeadline += byteCount
	if err == nil && b.bytesSinceDeadline >= bytesPerDeadline {
		err = b.extendDeadline()
	}
	return byteCount, err
}

func (b *deadlineBody) extendDeadline() error {
	b.bytesSinceDeadline = 0
	if err := b.controller.SetReadDeadline(time.Now().Add(b.timeout)); err != nil {
		return fmt.Errorf("set read deadline: %w", err)
	}
	return nil
}
