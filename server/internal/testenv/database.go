// Package testenv gives tests isolated state on the real PostgreSQL and Redis servers.
package testenv

import (
	"cmp"
	"crypto/rand"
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
	adminDB := openDatabase(t, databaseURL.String())

	name := "floorsight_test_" + strings.ToLower(rand.Text())
	require.NoError(t, adminDB.Exec("CREATE DATABASE "+name).Error)
	t.Cleanup(func() {
		require.NoError(t, adminDB.Exec("DROP DATABASE "+name+" WITH (FORCE)").Error)
	})
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// NewDatabase returns a connection to a migrated database that only this test uses.
func NewDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	db := openDatabase(t, CreateDatabase(t))
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

func openDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL)
	require.NoError(t, err, "start PostgreSQL or set TEST_DATABASE_URL")
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}
