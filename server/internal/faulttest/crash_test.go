package faulttest_test

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/testenv"
)

func TestSIGKILLDuringImport(t *testing.T) {
	t.Parallel()
	environment := apitest.NewEnvironment(t)
	server, db := startServer(t, environment), testenv.OpenDatabase(t, environment["DATABASE_URL"])
	admin, storeID := server.createStore(t)

	jobID := interruptImport(t, db, admin, storeID, func() { server.stopWithSignal(t, syscall.SIGKILL) })

	t.Run("leaves none of its rows", func(t *testing.T) {
		assert.Zero(t, queryInteger(t, db, "SELECT count(*) FROM traffic_records"))
		assertRollupsEqualRawSums(t, db)
	})

	t.Run("the job finishes after a restart", func(t *testing.T) {
		assertImportCompletes(t, db, startServer(t, environment).connectClient(t, admin.Token), jobID)
	})
}

func TestSIGTERMExitsWithCodeZero(t *testing.T) {
	t.Parallel()
	server := startServer(t, apitest.NewEnvironment(t))
	server.createStore(t)

	assert.Zero(t, server.stopWithSignal(t, syscall.SIGTERM))
}
