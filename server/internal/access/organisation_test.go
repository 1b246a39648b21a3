package access_test

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
	"floorsight/server/internal/fixture"
)

const (
	recordDate = "2024-03-01"
	recordTime = recordDate + "T09:00:00Z"
	// These values occur only in the store's data, so a response that holds one discloses it.
	secretName         = "Confidential"
	secretVisitorCount = "791913"
	secretTotal        = "8675.31"
)

// testOrganisation has one store with an entity of each kind, and a client for each caller.
type testOrganisation struct {
	server  *apitest.Server
	clients map[caller]apitest.Client
	// values holds the placeholders that have the same value in every request.
	values map[string]string
}

func createOrganisation(t *testing.T, server *apitest.Server) testOrganisation {
	t.Helper()
	hostname := rand.Text()
	owner, foreignOwner := server.NewClient().CreateOrganisation(t, hostname), server.NewClient().CreateOrganisation(t, rand.Text())
	storeID := owner.CreateStore(t, secretName)
	storeIDs := []string{storeID}
	clipID, clipFileID := owner.CreateClip(t, storeID, secretName, recordTime)
	owner.ImportRows(t, storeID, "traffic", apitest.Object{"periodStart": recordTime, "visitorsIn": secretVisitorCount})
	job := owner.ImportRows(t, storeID, "pos", apitest.Object{"receiptNo": secretName, "time": recordTime, "total": secretTotal})

	organisation := testOrganisation{
		// Neither admin is the only one of their organisation, so both can delete their account.
		clients: map[caller]apitest.Client{
			anonymous:     server.NewClient(),
			foreignAPIKey: foreignOwner.CreateAPIKey(t, foreignOwner.CreateStore(t, "Foreign")),
			foreignAdmin:  server.CreateMember(t, foreignOwner, apitest.MemberAccess{Role: access.Admin}),
			ownAPIKey:     owner.CreateAPIKey(t, storeID),
			unassigned:    server.CreateMember(t, owner, apitest.MemberAccess{Role: access.Analyst, CanViewVideo: true}),
			analyst:       server.CreateMember(t, owner, apitest.MemberAccess{Role: access.Analyst, StoreIDs: storeIDs}),
			storeManager:  server.CreateMember(t, owner, apitest.MemberAccess{Role: access.StoreManager, StoreIDs: storeIDs, CanViewVideo: true}),
			admin:         server.CreateMember(t, owner, apitest.MemberAccess{Role: access.Admin}),
		},
		values: map[string]string{
			"org":             owner.GetAccountField(t, "organisation.id"),
			"hostname":        hostname,
			"foreignHostname": foreignOwner.GetAccountField(t, "organisation.hostname"),
			"password":        apitest.Password,
			"time":            recordTime,
			"dates":           "from=" + recordDate + "&to=" + recordDate,
			"png":             string(fixture.NewPNG(t, 200, 100)),
			"store":           storeID,
			"clip":            clipID,
			"clipFile":        clipFileID,
			"floorPlan":       owner.UploadFile(t, storeID, "floorPlan", fixture.NewPNG(t, 200, 100)),
			"import":          job.GetField("id").String(),
		},
		server: server,
	}
	for name, factoryName := range map[string]string{"area": "newArea", "group": "newGroup", "event": "newEvent"} {
		organisation.values[name] = organisation.resolvePlaceholder(t, factoryName)
	}
	return organisation
}

// listSecrets returns the strings that no response to sender may hold.
func (o testOrganisation) listSecrets(sender caller) []string {
	storeSecrets := []string{secretName, ":" + secretVisitorCount, secretTotal, o.values["store"], o.values["event"]}
	switch sender {
	case anonymous, foreignAPIKey, foreignAdmin:
		return append(storeSecrets, o.values["org"], o.values["group"])
	case unassigned:
		return storeSecrets
	default:
		return nil
	}
}

// sendRequest expands each $placeholder in target and body, and sends the request as sender.
func (o testOrganisation) sendRequest(t *testing.T, sender caller, method, target, body string) apitest.Response {
	t.Helper()
	resolve := func(name string) string { return o.resolvePlaceholder(t, name) }
	client := o.clients[sender]
	request := client.NewRequest(t, method, os.Expand(target, resolve), strings.NewReader(os.Expand(body, resolve)))
	if !strings.HasPrefix(body, "{") {
		request.Header.Set("Content-Type", "application/octet-stream")
	}
	return client.Send(t, request)
}

// resolvePlaceholder returns a fixed value or, for a name that starts with "new", creates one.
func (o testOrganisation) resolvePlaceholder(t *testing.T, name string) string {
	t.Helper()
	owner := o.clients[admin]
	createEntity := func(path, body string) string {
		return o.sendRequest(t, admin, http.MethodPost, path, body).RequireStatus(t, http.StatusCreated).GetField("id").String()
	}
	switch name {
	case "newName":
		return rand.Text()
	case "newMember":
		return createEntity("/members", invitationBody)
	case "newStore":
		return createEntity("/stores", newStoreBody)
	case "newGroup":
		return createEntity("/store-groups", storeSetBody)
	case "newAPIKey":
		return createEntity("/api-keys", storeSetBody)
	case "newArea":
		return createEntity("/stores/$store/areas", areaBody)
	case "newEvent":
		return createEntity("/events", eventBody)
	case "newClip":
		return createEntity("/stores/$store/clips", clipBody)
	case "newVideoFile":
		return owner.UploadFile(t, o.values["store"], "clip", fixture.NewVideo(t, time.Minute))
	case "newRule":
		return createEntity("/rules", newRuleBody)
	case "newRuleKind":
		deleteDwellDropRule(t, owner)
		deleteDwellDropRule(t, o.clients[foreignAdmin])
		return "dwellDrop"
	case "newInvitationFields":
		invitation := o.server.InviteMember(t, o.clients[foreignAdmin], apitest.MemberAccess{Role: access.Analyst})
		return formatRedemptionFields(invitation)
	case "newResetFields":
		return formatRedemptionFields(o.requestPasswordReset(t))
	default:
		require.Contains(t, o.values, name)
		return o.values[name]
	}
}

func (o testOrganisation) requestPasswordReset(t *testing.T) apitest.Invitation {
	t.Helper()
	redemption := o.server.InviteMember(t, o.clients[foreignAdmin], apitest.MemberAccess{Role: access.Analyst})
	member := o.clients[anonymous].StartSession(t, "/auth/redeem", redemption)
	member.Post(t, "/auth/forgot-password", redemption).RequireStatus(t, http.StatusNoContent)
	redemption.Code = o.server.Mailbox.ReceiveMessage(t, redemption.Email).Code
	return redemption
}

func formatRedemptionFields(redemption apitest.Invitation) string {
	return fmt.Sprintf(`"hostname": %q, "email": %q, "code": %q`, redemption.Hostname, redemption.Email, redemption.Code)
}

func deleteDwellDropRule(t *testing.T, client apitest.Client) {
	t.Helper()
	if ruleID := client.Get(t, "/rules").GetField(`items.#(kind=="dwellDrop").id`); ruleID.Exists() {
		client.Delete(t, "/rules/"+ruleID.String()).RequireStatus(t, http.StatusNoContent)
	}
}
