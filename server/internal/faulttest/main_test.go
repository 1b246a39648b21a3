// Package faulttest_test kills, stops and restarts real processes: the built server binary,
// and Redis and PostgreSQL servers that each test starts for itself.
package faulttest_test

import (
	"context"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

var serverBinaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "floorsight-build-")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(outputDirectory)

	serverBinaryPath = filepath.Join(outputDirectory, "floorsight")
	build := exec.CommandContext(context.Background(), "go", "build", "-buildvcs=false", "-o", serverBinaryPath, "floorsight/server/cmd/floorsight")
	if output, err := build.CombinedOutput(); err != nil {
		log.Panicf("build server: %v\n%s", err, output)
	}
	m.Run()
}
