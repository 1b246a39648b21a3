package httpapi

import (
	"context"
	"net/http"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
)

var upgrader = websocket.Upgrader{
	// No cookie authenticates the socket, so a page of another origin gains nothing by opening it.
	CheckOrigin: func(*http.Request) bool { return true },
	// writeError sends the response instead.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

func (h *Handlers) connectLiveUpdates(c echo.Context) error {
	socket, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return apperror.New(apperror.Malformed, "malformedRequest", "%v", err)
	}
	h.Realtime.ServeConnection(c.Request().Context(), socket, func(ctx context.Context, token string) (access.Scope, error) {
		principal, err := h.Accounts.Authenticate(ctx, token)
		return principal.Member.GetScope(), err
	})
	return nil
}
