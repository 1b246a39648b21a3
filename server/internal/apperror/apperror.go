// Package apperror defines the errors that domain packages report to API clients.
package apperror

import (
	"errors"
	"fmt"
)

// Kind is the class of an error. Package httpapi maps each kind to one HTTP status.
type Kind int

// The kinds of error that a client can cause or must handle.
const (
	Malformed Kind = iota + 1
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	Invalid
	RateLimited
	Unavailable
)

// Error is safe to send to a client. Any other error is reported as an internal error.
type Error struct {
	Kind Kind
	// Code is a stable camelCase identifier, from which the app derives its localised text.
	Code    string
	Message string
	// Fields maps a request field's name to the code of its error.
	Fields map[string]string
	// RetryAfterSec is set for kind RateLimited.
	RetryAfterSec int
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an error with a formatted message.
func New(kind Kind, code, format string, args ...any) error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewForField returns an error that the app shows beside the named form field.
func NewForField(kind Kind, field, code, format string, args ...any) error {
	return &Error{
		Kind:    kind,
		Code:    code,
		Message: fmt.Sprintf(format, args...),
		Fields:  map[string]string{field: code},
	}
}

// NewNotFound reports an entity that does not exist or is outside the member's scope.
func NewNotFound(entityName string) error {
	return New(NotFound, "notFound", "%s does not exist", entityName)
}

// NewUnavailable reports that dependencyName does not answer. cause is logged, but not sent.
func NewUnavailable(dependencyName string, cause error) error {
	return errors.Join(New(Unavailable, "unavailable", "%s is unavailable", dependencyName), cause)
}

// GetCode returns the code of the Error in err's chain, or "" when there is none.
func GetCode(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}
