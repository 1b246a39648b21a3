// Package mailtest runs an SMTP server that keeps what a test sends.
package mailtest

import (
	"io"
	"net"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	deliveryTimeout = time.Minute
	// inboxCapacity exceeds the number of messages that any test sends to one recipient.
	inboxCapacity = 100

	username = "smtp-user"
	password = "smtp-password"
)

// Server is an SMTP server without TLS that requires authentication.
type Server struct {
	port int

	mutex      sync.Mutex
	inboxes    map[string]chan []byte
	replyCodes map[string]int
}

// StartServer starts a server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{
		port:       listener.Addr().(*net.TCPAddr).Port,
		inboxes:    map[string]chan []byte{},
		replyCodes: map[string]int{},
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	smtpServer.AllowInsecureAuth = true
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return server
}

// GetEnvironment returns the settings that direct mail to the server.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{
		"SMTP_HOST":     "127.0.0.1",
		"SMTP_PORT":     strconv.Itoa(s.port),
		"SMTP_FROM":     "Floorsight <no-reply@floorsight.test>",
		"SMTP_USERNAME": username,
		"SMTP_PASSWORD": password,
		"SMTP_TLS":      "none",
	}
}

// RejectOnce answers the next message to recipient with replyCode and a text that names recipient.
func (s *Server) RejectOnce(recipient string, replyCode int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.replyCodes[recipient] = replyCode
}

// ReceiveMessage waits for the oldest unread message to recipient.
func (s *Server) ReceiveMessage(t testing.TB, recipient string) Message {
	t.Helper()
	select {
	case content := <-s.getInbox(recipient):
		return parseMessage(t, content)
	case <-time.After(deliveryTimeout):
		t.Fatalf("no mail to %s within %s", recipient, deliveryTimeout)
		return Message{}
	}
}

// CountUnread returns the number of unread messages to recipient.
func (s *Server) CountUnread(recipient string) int {
	return len(s.getInbox(recipient))
}

func (s *Server) getInbox(recipient string) chan []byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.inboxes[recipient] == nil {
		s.inboxes[recipient] = make(chan []byte, inboxCapacity)
	}
	return s.inboxes[recipient]
}

// session implements smtp.AuthSession.
type session struct {
	server          *Server
	isAuthenticated bool
	recipient       string
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, actualUsername, actualPassword string) error {
		if actualUsername != username || actualPassword != password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if replyCode, isRejected := s.server.replyCodes[recipient]; isRejected {
		delete(s.server.replyCodes, recipient)
		return &smtp.SMTPError{Code: replyCode, Message: "cannot deliver to " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.server.getInbox(s.recipient) <- content
	return nil
}

func (*session) Reset() {}

func (*session) Logout() error { return nil }
