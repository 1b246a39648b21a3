package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
)

const (
	// closeUnauthenticated is a close code in the range that RFC 6455 leaves to applications.
	closeUnauthenticated = 4401

	maxMessageBytes   = 4 << 10
	handshakeTimeout  = 5 * time.Second
	writeTimeout      = 10 * time.Second
	heartbeatInterval = 25 * time.Second
	pongTimeout       = 2*heartbeatInterval + writeTimeout
	// minSendInterval bounds how often one connection loads its member.
	minSendInterval = 200 * time.Millisecond
)

// Authenticator returns the current scope of the member whose bearer token is token.
type Authenticator func(ctx context.Context, token string) (access.Scope, error)

type serverMessage struct {
	Type    string    `json:"type"`
	StoreID uuid.UUID `json:"storeId,omitzero"`
}

// connection is one app's WebSocket. Only the goroutine of ServeConnection writes messages.
type connection struct {
	socket       *websocket.Conn
	subscribers  *registry
	authenticate Authenticator
	token        string
}

// ServeConnection runs the protocol that docs/api.md describes, and closes socket at its end.
func (h *Hub) ServeConnection(ctx context.Context, socket *websocket.Conn, authenticate Authenticator) {
	defer socket.Close()
	socket.SetReadLimit(maxMessageBytes)
	err := (&connection{socket: socket, subscribers: h.subscribers, authenticate: authenticate}).serve(ctx)

	closeMessage := websocket.FormatCloseMessage(websocket.CloseTryAgainLater, "unavailable")
	if appError, ok := errors.AsType[*apperror.Error](err); ok && appError.Kind == apperror.Unauthenticated {
		closeMessage = websocket.FormatCloseMessage(closeUnauthenticated, appError.Code)
	}
	// A failed write means that the client is gone.
	_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
}

func (c *connection) serve(ctx context.Context) error {
	entry, err := c.runHandshake(ctx)
	if err != nil {
		return err
	}
	defer c.subscribers.removeSubscriber(entry)

	readErrors := make(chan error, 1)
	go func() { readErrors <- c.discardMessages() }()
	heartbeats := time.Tick(heartbeatInterval)
	for err = c.sendMessage(serverMessage{Type: "ready"}); err == nil; {
		select {
		case err = <-readErrors:
		case <-heartbeats:
			err = c.sendHeartbeat(ctx)
		case _, isOpen := <-entry.changed:
			if !isOpen {
				return nil
			}
			err = c.sendChanges(ctx, c.subscribers.takeChanges(entry))
			time.Sleep(minSendInterval)
		}
	}
	return err
}

// runHandshake reads the token from the first message, which keeps it out of URLs and logs.
func (c *connection) runHandshake(ctx context.Context) (*subscriber, error) {
	deadline := time.Now().Add(handshakeTimeout)
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	if err := c.socket.SetReadDeadline(deadline); err != nil {
		return nil, err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := c.socket.ReadJSON(&message); err != nil {
		return nil, errors.Join(apperror.New(apperror.Unauthenticated, "invalidToken", "first message holds no token"), err)
	}
	c.token = message.Token
	scope, err := c.authenticate(ctx, c.token)
	if err != nil {
		return nil, err
	}
	return c.subscribers.addSubscriber(ctx, scope.OrgID)
}

// discardMessages reads until the client closes the socket or stops answering pings.
func (c *connection) discardMessages() error {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = c.socket.NextReader()
	}
	return err
}

// sendChanges loads the member again, so that lost access applies to an open connection.
func (c *connection) sendChanges(ctx context.Context, storeIDs []uuid.UUID) error {
	scope, err := c.authenticate(ctx, c.token)
	if err != nil {
		return err
	}
	for _, storeID := range storeIDs {
		if !scope.CanSeeStore(scope.OrgID, storeID) {
			continue
		}
		if err := c.sendMessage(serverMessage{Type: "storeChanged", StoreID: storeID}); err != nil {
			return err
		}
	}
	return nil
}

// sendHeartbeat sends a message besides the ping, because JavaScript clients cannot observe pings.
func (c *connection) sendHeartbeat(ctx context.Context) error {
	if _, err := c.authenticate(ctx, c.token); err != nil {
		return err
	}
	if err := c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.sendMessage(serverMessage{Type: "heartbeat"})
}

func (c *connection) sendMessage(message serverMessage) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(message)
}
