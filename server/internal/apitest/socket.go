package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Socket is a WebSocket to /live that closes when the test ends.
type Socket struct {
	connection *websocket.Conn
}

// LiveMessage is a message from the server on a Socket.
type LiveMessage struct {
	Type    string
	StoreID string
}

// OpenSocket connects to /live and sends the client's token.
func (c Client) OpenSocket(t testing.TB) Socket {
	t.Helper()
	url := strings.Replace(c.BaseURL, "http", "ws", 1) + "/live"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, http.Header{"Accept-Encoding": {"gzip"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, connection.WriteJSON(Object{"type": "authenticate", "token": c.Token}))
	return Socket{connection: connection}
}

// SubscribeToChanges opens a socket and waits until it is ready.
func (c Client) SubscribeToChanges(t testing.TB) Socket {
	t.Helper()
	socket := c.OpenSocket(t)
	require.Equal(t, "ready", socket.ReadLiveMessage(t).Type)
	return socket
}

// ReadLiveMessage returns the next message.
func (s Socket) ReadLiveMessage(t testing.TB) (message LiveMessage) {
	t.Helper()
	require.NoError(t, s.connection.ReadJSON(&message))
	return message
}

// ReadCloseError stops the test unless the server closes the socket before another message.
func (s Socket) ReadCloseError(t testing.TB) (closeError *websocket.CloseError) {
	t.Helper()
	require.ErrorAs(t, s.connection.ReadJSON(new(LiveMessage)), &closeError)
	return closeError
}
