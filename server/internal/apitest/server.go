// Package apitest runs the whole server for a test and calls it over HTTP.
package apitest

import (
	"crypto/rand"
	"log/slog"
	"maps"
	"net"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"floorsight/server/internal/application"
	"floorsight/server/internal/config"
	"floorsight/server/internal/mail/mailtest"
	"floorsight/server/internal/testenv"
)

// Server is a running server with its own database, Redis keys, media directory and mailbox.
type Server struct {
	URL      string
	Settings config.Config
	Mailbox  *mailtest.Server

	logPath   string
	fixedTime atomic.Pointer[time.Time]
}

// StartServer starts a server that stops when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	return StartServerWithSettings(t, nil)
}

// StartServerWithSettings is StartServer with additional environment variables.
func StartServerWithSettings(t testing.TB, overrides map[string]string) *Server {
	t.Helper()
	environment := NewEnvironment(t)
	mailbox := mailtest.StartServer(t)
	maps.Copy(environment, mailbox.GetEnvironment())
	maps.Copy(environment, overrides)
	settings, err := config.Load(environment)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)

	server := &Server{
		URL:      "http://" + listener.Addr().String(),
		Settings: settings,
		Mailbox:  mailbox,
		logPath:  logFile.Name(),
	}
	runErrors := make(chan error, 1)
	go func() {
		runErrors <- application.Run(t.Context(), listener, application.Options{
			Settings:     settings,
			Logger:       slog.New(slog.NewJSONHandler(logFile, nil)),
			Now:          server.getTime,
			PasswordCost: bcrypt.MinCost,
		})
		// After a failed start, this makes waiting requests fail too.
		_ = listener.Close()
	}()
	t.Cleanup(func() {
		assert.NoError(t, <-runErrors)
		assert.NoError(t, logFile.Close())
		if t.Failed() {
			t.Log(server.ReadLog(t))
		}
	})
	return server
}

// SetTime stops the server's clock at an RFC 3339 instant.
func (s *Server) SetTime(t testing.TB, instant string) {
	t.Helper()
	fixedTime, err := time.Parse(time.RFC3339, instant)
	require.NoError(t, err)
	s.fixedTime.Store(&fixedTime)
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog(t testing.TB) string {
	t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(t, err)
	return string(content)
}

func (s *Server) getTime() time.Time {
	if fixedTime := s.fixedTime.Load(); fixedTime != nil {
		return *fixedTime
	}
	return time.Now()
}

// NewEnvironment returns the settings of a server that shares no state with another test.
func NewEnvironment(t testing.TB) map[string]string {
	t.Helper()
	_, redisNamespace := testenv.NewRedis(t)
	return map[string]string{
		"DATABASE_URL":    testenv.CreateDatabase(t),
		"REDIS_URL":       testenv.GetRedisURL(),
		"REDIS_NAMESPACE": redisNamespace,
		"JWT_SECRET":      rand.Text() + rand.Text(),
		"MEDIA_DIRECTORY": t.TempDir(),
	}
}
