package faulttest_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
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
		requests := lo.Map([]string{"traffic", "pos", "traffic", "pos"}, func(kind string, index int) *http.Request {
			return clients[index].NewRequest(t, http.MethodPost, "/imports", newImportInput(storeID, kind, index))
		})

		apitest.SendConcurrently(t, requests...)
		for _, jobID := range admin.Get(t, "/imports").GetField("items.#.id").Array() {
			admin.WaitForImport(t, jobID.String())
		}

		db := openDatabase(t, environment)
		assert.Equal(t, len(requests)*importRowCount, queryInteger(t, db, "SELECT count(*) FROM metric_records"))
		assertRollupsEqualRawSums(t, db)
	})
}
