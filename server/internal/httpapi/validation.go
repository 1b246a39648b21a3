package httpapi

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	echomiddleware "github.com/oapi-codegen/echo-middleware"

	"floorsight/server/internal/apperror"
)

const uuidPattern = `^[[:xdigit:]]{8}(-[[:xdigit:]]{4}){3}-[[:xdigit:]]{12}$`

// errMalformedID answers a malformed id like an unknown one, because ids are opaque to clients.
var errMalformedID = apperror.NewNotFound("entity")

func limitBody(policies routePolicies) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request, maxBodyBytes := c.Request(), policies[getRouteKey(c)].maxBodyBytes
			if request.ContentLength > maxBodyBytes {
				return &http.MaxBytesError{Limit: maxBodyBytes}
			}
			request.Body = http.MaxBytesReader(c.Response().Writer, request.Body, maxBodyBytes)
			return next(c)
		}
	}
}

// validateRequest checks parameters and body against the OpenAPI document.
func validateRequest(document *openapi3.T, policies routePolicies) echo.MiddlewareFunc {
	idSchema := document.Components.Schemas["Id"].Value.WithPattern(uuidPattern)
	return echomiddleware.OapiRequestValidatorWithOptions(document, &echomiddleware.Options{
		Options:      openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		Skipper:      func(c echo.Context) bool { return policies[getRouteKey(c)].isValidatedByHandler },
		ErrorHandler: func(_ echo.Context, err *echo.HTTPError) error { return convertValidationError(err, idSchema) },
	})
}

// convertValidationError turns a schema violation into an Invalid error that names the field.
func convertValidationError(err error, idSchema *openapi3.Schema) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err
	}
	if schemaError.Schema == idSchema && schemaError.SchemaField == "pattern" {
		return errMalformedID
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if field == "" {
		return apperror.New(apperror.Malformed, "malformedRequest", "request body: %s", schemaError.Reason)
	}
	return apperror.NewForField(apperror.Invalid, field, "invalidValue", "%s: %s", field, schemaError.Reason)
}

// parseStoreID parses the storeId of an operation that validateRequest skips.
func parseStoreID(text string) (uuid.UUID, error) {
	if text == "" {
		return uuid.Nil, apperror.NewForField(apperror.Invalid, "storeId", "invalidValue", "storeId is required")
	}
	storeID, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, errMalformedID
	}
	return storeID, nil
}
