// Package migrations embeds the goose SQL migrations.
package migrations

import "embed"

// Files holds every migration, named in the order of application.
//
//go:embed *.sql
var Files embed.FS
