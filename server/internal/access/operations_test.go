package access_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/api"
	"floorsight/server/internal/apitest"
)

// caller is who sends a request, relative to the organisation whose data it names.
type caller string

const (
	anonymous     caller = "anonymous"
	foreignAPIKey caller = "API key of another organisation"
	foreignAdmin  caller = "admin of another organisation"
	ownAPIKey     caller = "API key"
	unassigned    caller = "member with video and no store"
	analyst       caller = "analyst without video"
	storeManager  caller = "store manager with video"
	admin         caller = "admin"
)

// The admin comes last, because the admin's request can delete the organisation.
var callers = []caller{anonymous, foreignAPIKey, foreignAdmin, ownAPIKey, unassigned, analyst, storeManager, admin}

// accessRule maps each refused caller to the expected status. Every other caller must succeed.
type accessRule = map[caller]int

var (
	public       = accessRule{}
	anyMember    = accessRule{anonymous: 401, foreignAPIKey: 401, ownAPIKey: 401}
	storeMember  = lo.Assign(anyMember, accessRule{foreignAdmin: 404, unassigned: 404})
	videoViewer  = lo.Assign(storeMember, accessRule{analyst: 403})
	anyAdmin     = lo.Assign(anyMember, accessRule{unassigned: 403, analyst: 403, storeManager: 403})
	owningAdmin  = lo.Assign(anyAdmin, accessRule{foreignAdmin: 404})
	owningAPIKey = accessRule{
		anonymous: 401, foreignAPIKey: 404, foreignAdmin: 401, unassigned: 401, analyst: 401, storeManager: 401, admin: 401,
	}
)

type route struct{ method, path string }

func loadRoutesByOperationID(t *testing.T) map[string]route {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	routes := map[string]route{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[operation.OperationID] = route{method, path}
		}
	}
	return routes
}

func TestEveryOperationHasARow(t *testing.T) {
	t.Parallel()
	testedIDs := lo.Map(accessTable, func(row accessRow, _ int) string { return row.operationID })

	assert.Empty(t, lo.Without(lo.Keys(loadRoutesByOperationID(t)), testedIDs...), "add these operations to accessTable")
}

func TestOperationAccess(t *testing.T) {
	t.Parallel()
	routes := loadRoutesByOperationID(t)
	server := apitest.StartServer(t)
	server.SetTime(t, recordDate+"T18:00:00Z")
	sharedOrganisation := createOrganisation(t, server)

	for _, row := range accessTable {
		t.Run(row.operationID, func(t *testing.T) {
			route, isDocumented := routes[row.operationID]
			require.True(t, isDocumented, "the OpenAPI document has no such operation")
			target := strings.NewReplacer("{id}", row.id, "{fileName}", "clip.mp4").Replace(route.path) + "?" + row.query
			organisation := sharedOrganisation
			if row.endsSessions {
				organisation = createOrganisation(t, server)
			}

			for _, sender := range callers {
				t.Run(string(sender), func(t *testing.T) {
					response := organisation.sendRequest(t, sender, route.method, target, row.body)

					if expectedStatus, isRefused := row.rule[sender]; isRefused {
						assert.Equal(t, expectedStatus, response.Status, "%s", response.Body)
					} else {
						assert.Less(t, response.Status, http.StatusMultipleChoices, "%s", response.Body)
					}
					for _, secret := range organisation.listSecrets(sender) {
						assert.NotContains(t, string(response.Body), secret)
					}
				})
			}
		})
	}
}
