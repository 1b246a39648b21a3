package faulttest_test

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apitest"
)

// process is a child process whose output goes to a file.
type process struct {
	command *exec.Cmd
	logPath string
	exited  chan struct{}
}

// startProcess starts command, which must have been created with t.Context().
func startProcess(t *testing.T, command *exec.Cmd) *process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())

	child := &process{command: command, logPath: logFile.Name(), exited: make(chan struct{})}
	go func() {
		_ = command.Wait()
		close(child.exited)
	}()
	t.Cleanup(func() {
		<-child.exited
		if t.Failed() {
			t.Logf("output of %s:\n%s", command, child.readLog(t))
		}
	})
	return child
}

// waitUntilReady polls isReady, and stops the test if the process exits first.
func (p *process) waitUntilReady(t *testing.T, isReady func() bool) {
	t.Helper()
	apitest.WaitUntil(t, p.command.String()+" is ready", func() bool {
		select {
		case <-p.exited:
			t.Fatalf("%s exited: %s", p.command, p.command.ProcessState)
		default:
		}
		return isReady()
	})
}

// stopWithSignal sends signal, waits for the process to exit and returns its exit code.
func (p *process) stopWithSignal(t *testing.T, signal os.Signal) int {
	t.Helper()
	require.NoError(t, p.command.Process.Signal(signal))
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

func (p *process) readLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(content)
}

func findFreePort(t *testing.T) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}
