package faulttest_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/testenv"
)

func TestSeveralProcesses(t *testing.T) {
	t.Parallel()
	environment := apitest.NewEnvironment(t)
	servers := lo.Times(4, func(int) serverProcess { return startServer(t, environment) })
	admin, storeID := servers[0].createStore(t)
	clients := lo.Map(servers, func(server serverProcess, _ int) apitest.Client { return server.connectClient(t, admin.Token) })

	t.Run("all start at once on an empty database and accept one session", func(t *testing.T) {
		for _, client := range clients {
			assert.Equal(t, http.StatusOK, client.Get(t, "/stores/"+storeID).Status)
		}
	})

	t.Run("one serves the file that another stored", func(t *testing.T) {
		_, fileID := clients[0].CreateClip(t, storeID, "Entrance", "2024-03-01T09:00:00Z")

		assert.Equal(t, http.StatusOK, clients[1].Get(t, "/files/"+fileID).Status)
	})

	t.Run("they share the sign-in limit", func(t *testing.T) {
		credentials := apitest.Object{"hostname": "test-shop", "email": apitest.AdminEmail, "password": "wrong"}
		requests := lo.Times(12, func(index int) *http.Request {
			return clients[index%len(clients)].NewRequest(t, http.MethodPost, "/auth/login", credentials)
		})

		statusCounts := lo.CountValues(apitest.SendConcurrently(t, requests...))

		assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 2}, statusCounts)
	})

	t.Run("four overlapping imports into one store leave rollups equal to raw sums", func(t *testing.T) {
		db, kinds := testenv.OpenDatabase(t, environment["DATABASE_URL"]), []string{"traffic", "pos", "traffic", "pos"}
		lockHolder := blockRollups(t, db)
		for index, kind := range kinds {
			submitImport(t, clients[index], newImportInput(storeID, kind, index))
		}
		apitest.WaitUntil(t, "every import has an open transaction", func() bool {
			blockedCount := queryInteger(t, db, "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
			return blockedCount >= len(kinds) && queryInteger(t, db, "SELECT count(*) FROM import_jobs") == len(kinds)
		})

		lockHolder.Rollback()
		for _, jobID := range admin.Get(t, "/imports").GetField("items.#.id").Array() {
			admin.WaitForImport(t, jobID.String())
		}

		assert.Equal(t, len(kinds)*importRowCount, queryInteger(t, db, "SELECT count(*) FROM metric_records"))
		assert.Zero(t, queryInteger(t, db, "SELECT sum(failed_attempt_count) FROM import_jobs"))
		assertRollupsEqualRawSums(t, db)
	})
}
