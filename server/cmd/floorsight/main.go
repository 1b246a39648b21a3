// Command floorsight runs the Floorsight server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"
	_ "time/tzdata"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"floorsight/server/internal/application"
	"floorsight/server/internal/config"
)

// defaultGCPercent applies unless GOGC is set. The live heap is only a few megabytes, so at Go's
// default of 100 the collector runs during almost every report.
const defaultGCPercent = 250

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	if len(os.Args) != 2 || os.Args[1] != "serve" {
		fmt.Fprintln(os.Stderr, "usage: floorsight serve")
		os.Exit(2)
	}
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "floorsight:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	return application.Run(ctx, listener, application.Options{
		Settings:     settings,
		Logger:       slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:          time.Now,
		PasswordCost: bcrypt.DefaultCost,
	})
}
