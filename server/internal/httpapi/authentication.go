package httpapi

import (
	"context"
	"fmt"
	"strings"

	"github.com/labstack/echo/v4"

	"floorsight/server/internal/access"
	"floorsight/server/internal/account"
)

type (
	principalContextKey   struct{}
	apiKeyScopeContextKey struct{}
)

// authenticate verifies the bearer token against the operation's security scheme.
func (h *Handlers) authenticate(policies routePolicies) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			policy, isDocumented := policies[getRouteKey(c)]
			if !isDocumented {
				return echo.ErrNotFound
			}
			ctx, err := h.attachPrincipal(c.Request().Context(), policy.securityScheme, getBearerToken(c))
			if err != nil {
				return err
			}
			c.SetRequest(c.Request().WithContext(ctx))
			return next(c)
		}
	}
}

func (h *Handlers) attachPrincipal(ctx context.Context, securityScheme, token string) (context.Context, error) {
	switch securityScheme {
	case "":
		return ctx, nil
	case "memberToken":
		principal, err := h.Accounts.Authenticate(ctx, token)
		return context.WithValue(ctx, principalContextKey{}, principal), err
	case "apiKey":
		scope, err := h.APIKeys.Authenticate(ctx, token)
		return context.WithValue(ctx, apiKeyScopeContextKey{}, scope), err
	default:
		return nil, fmt.Errorf("security scheme %q has no authenticator", securityScheme)
	}
}

func getBearerToken(c echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getPrincipal returns the request's member. The zero value, in a public operation, has no access.
func getPrincipal(ctx context.Context) account.Principal {
	principal, _ := ctx.Value(principalContextKey{}).(account.Principal)
	return principal
}

func getScope(ctx context.Context) access.Scope {
	return getPrincipal(ctx).Member.GetScope()
}

// getAPIKeyScope returns the scope of the request's API key.
func getAPIKeyScope(ctx context.Context) access.Scope {
	scope, _ := ctx.Value(apiKeyScopeContextKey{}).(access.Scope)
	return scope
}
