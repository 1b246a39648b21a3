// Package testenv gives tests isolated state on the real PostgreSQL and Redis servers.
package testenv

import (
	"cmp"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"floorsight/server/internal/database"
)

const defaultDatabaseURL = "postgres://127.0.0.1:5432/postgres"

// CreateDatabase creates an empty database on the server at TEST_DATABASE_URL and returns
// its URL. The database is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	adminURL := databaseURL.String()

	name := "floorsight_test_" + strings.ToLower(rand.Text())
	execAdminStatement(t, adminURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { execAdminStatement(t, adminURL, "DROP DATABASE "+name+" WITH (FORCE)") })
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// NewDatabase returns a connection to a migrated database that only this test uses.
func NewDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	db := OpenDatabase(t, CreateDatabase(t))
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

// OpenDatabase returns a connection that is closed when the test ends.
func OpenDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// execAdminStatement keeps no connection open, because parallel tests share max_connections.
func execAdminStatement(t testing.TB, adminURL, statement string) {
	t.Helper()
	db, err := database.Open(adminURL)
	require.NoError(t, err, "start PostgreSQL or set TEST_DATABASE_URL")
	require.NoError(t, errors.Join(db.Exec(statement).Error, database.Close(db)))
}
