package faulttest_test

import (
	"os"
	"os/exec"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/tidwall/gjson"

	"floorsight/server/internal/apitest"
)

type serverProcess struct{ *process }

// startServer starts the server binary without waiting for it. wrapper is a command that
// executes its remaining arguments.
func startServer(t *testing.T, environment map[string]string, wrapper ...string) serverProcess {
	t.Helper()
	arguments := slices.Concat(wrapper, []string{serverBinaryPath, "serve"})
	command := exec.CommandContext(t.Context(), arguments[0], arguments[1:]...)
	// Only PostgreSQL's client settings are inherited, so that a developer's SMTP server gets no mail.
	command.Env = lo.Filter(os.Environ(), func(variable string, _ int) bool {
		return strings.HasPrefix(variable, "PG") || strings.HasPrefix(variable, "HOME=")
	})
	command.Env = append(command.Env, "HTTP_ADDRESS=127.0.0.1:0")
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return serverProcess{startProcess(t, command)}
}

// connectClient waits until the server listens and returns a client that sends token.
func (s serverProcess) connectClient(t *testing.T, token string) apitest.Client {
	t.Helper()
	var address string
	s.waitUntilReady(t, func() bool {
		address = gjson.Get(s.readLog(t), `..#(msg=="listening").address`).String()
		return address != ""
	})
	return apitest.Client{BaseURL: "http://" + address, Token: token}
}

// createStore creates an organisation with one store.
func (s serverProcess) createStore(t *testing.T) (admin apitest.Client, storeID string) {
	t.Helper()
	admin = s.connectClient(t, "").CreateOrganisation(t, "test-shop")
	return admin, admin.CreateStore(t, "Harbor Mall")
}
