package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
)

// statusClientClosedRequest is nginx's status for a request that its client abandoned.
const statusClientClosedRequest = 499

var statusesByKind = map[apperror.Kind]int{
	apperror.Malformed:       http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.Invalid:         http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, body := describeError(err)
	// A body timeout also cancels the context, although the client is still connected.
	if c.Request().Context().Err() != nil && status != http.StatusRequestTimeout {
		status = statusClientClosedRequest
	}
	if body.RetryAfterSec != nil {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(*body.RetryAfterSec))
	}
	// A failed write means that the client is gone.
	_ = c.JSON(status, body)
}

// describeError maps an error to its response. It hides the text of an unexpected error.
func describeError(err error) (int, Error) {
	if errors.Is(err, errBodyTimeout) {
		return http.StatusRequestTimeout, Error{Code: "timeout", Message: errBodyTimeout.Error()}
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return statusesByKind[appError.Kind], Error{
			Code:          appError.Code,
			Message:       appError.Message,
			Fields:        appError.Fields,
			RetryAfterSec: lo.EmptyableToPtr(appError.RetryAfterSec),
		}
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("request body exceeds %d bytes", sizeError.Limit)
		return http.StatusRequestEntityTooLarge, Error{Code: "bodyTooLarge", Message: message}
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok && httpError.Code < http.StatusInternalServerError {
		code := "malformedRequest"
		if httpError.Code == http.StatusNotFound {
			code = "notFound"
		}
		return httpError.Code, Error{Code: code, Message: fmt.Sprint(httpError.Message)}
	}
	if database.IsMissingReference(err) {
		return http.StatusNotFound, Error{Code: "notFound", Message: "a referenced entity was deleted during the request"}
	}
	if database.IsInvalidText(err) {
		return http.StatusUnprocessableEntity, Error{Code: "invalidValue", Message: "text contains a NUL character or invalid UTF-8"}
	}
	if database.IsUnavailable(err) {
		return http.StatusServiceUnavailable, Error{Code: "unavailable", Message: "database is unavailable"}
	}
	return http.StatusInternalServerError, Error{Code: "internalError", Message: "internal server error"}
}
