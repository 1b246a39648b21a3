package httpapi

import (
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"
)

const defaultMaxBodyBytes = 256 << 10

// routePolicy is what the OpenAPI document tells the middleware about one operation.
type routePolicy struct {
	// securityScheme is "" for a public operation.
	securityScheme       string
	maxBodyBytes         int64
	isValidatedByHandler bool
	// isStreaming marks an operation that writes a file or takes over the connection.
	isStreaming bool
}

// routePolicies is keyed by method and Echo route, such as "GET /stores/:id".
type routePolicies map[string]routePolicy

func readRoutePolicies(document *openapi3.T) routePolicies {
	routeReplacer := strings.NewReplacer("{", ":", "}", "")
	policies := routePolicies{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			policies[method+" "+routeReplacer.Replace(path)] = readRoutePolicy(operation, document.Security)
		}
	}
	return policies
}

func readRoutePolicy(operation *openapi3.Operation, security openapi3.SecurityRequirements) routePolicy {
	policy := routePolicy{maxBodyBytes: defaultMaxBodyBytes, isStreaming: slices.Contains(operation.Tags, "streaming")}
	if operation.Security != nil {
		security = *operation.Security
	}
	for _, requirement := range security {
		for scheme := range requirement {
			policy.securityScheme = scheme
		}
	}
	if maxBodyBytes, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
		policy.maxBodyBytes = int64(maxBodyBytes)
	}
	policy.isValidatedByHandler, _ = operation.Extensions["x-validated-by-handler"].(bool)
	return policy
}

func getRouteKey(c echo.Context) string {
	return c.Request().Method + " " + c.Path()
}
