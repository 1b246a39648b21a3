package access_test

import (
	"net/http"

	"github.com/samber/lo"

	"floorsight/server/internal/apitest"
)

// accessRow is one request that every caller sends. Its strings may hold the $placeholders
// of testOrganisation.resolvePlaceholder.
type accessRow struct {
	operationID string
	rule        accessRule
	// id is the value of the path parameter {id}.
	id    string
	query string
	body  string
	// endsSessions gives the row an organisation of its own.
	endsSessions bool
}

const (
	invitationBody = `{"email": "$newName@shop.test", "role": "analyst", "storeIds": ["$store"]}`
	newStoreBody   = `{"name": "$newName", "timeZone": "Europe/Berlin", "currency": "EUR"}`
	storeSetBody   = `{"name": "$newName", "storeIds": ["$store"]}`
	areaBody       = `{"name": "` + secretName + ` $newName", "type": "aisle", "rect": {"x": 0, "y": 0, "w": 0.5, "h": 0.5}}`
	eventBody      = `{"name": "` + secretName + `", "type": "other", "start": "$time", "end": "` + recordDate + `T12:00:00Z", "storeIds": ["$store"]}`
	clipBody       = `{"camera": "Entrance", "recordedAt": "$time", "fileId": "$newVideoFile"}`
	newRuleBody    = `{"kind": "$newRuleKind", "threshold": 10, "enabled": true}`
	rowsFields     = `"storeId": "$store", "kind": "pos", "rows": [{"receiptNo": "$newName", "time": "2024-01-01T10:00", "total": "1"}]`
)

// The WebSocket authenticates with its first message, so a plain request is refused whoever sends it.
var webSocketOnly = lo.SliceToMap(callers, func(sender caller) (caller, int) { return sender, http.StatusBadRequest })

// An operation that filters by storeIds has one row without the filter and one with it.
var accessTable = []accessRow{
	{operationID: "getLiveness", rule: public},
	{operationID: "getReadiness", rule: public},

	{operationID: "lookUpOrganisation", rule: public, body: `{"hostname": "$foreignHostname"}`},
	{operationID: "createOrganisation", rule: public, body: `{"hostname": "$newName", "name": "Shop", "email": "a@shop.test", "password": "$password"}`},
	{operationID: "signIn", rule: public, body: `{"hostname": "$foreignHostname", "email": "` + apitest.AdminEmail + `", "password": "$password"}`},
	{operationID: "redeemInvitation", rule: public, body: `{$newInvitationFields, "password": "$password"}`},
	{operationID: "requestPasswordReset", rule: public, body: `{"hostname": "$hostname", "email": "$newName@shop.test"}`},
	{operationID: "resetPassword", rule: public, body: `{$newResetFields, "password": "$password"}`},
	{operationID: "signOut", rule: anyMember, endsSessions: true},
	{operationID: "getAccount", rule: anyMember},
	{operationID: "changePassword", rule: anyMember, body: `{"currentPassword": "$password", "password": "$password"}`},
	{operationID: "deleteAccount", rule: anyMember, body: `{"currentPassword": "$password"}`, endsSessions: true},
	{
		operationID:  "deleteOrganisation",
		rule:         lo.Assign(anyAdmin, accessRule{foreignAdmin: 422}),
		body:         `{"hostname": "$hostname", "currentPassword": "$password"}`,
		endsSessions: true,
	},

	{operationID: "listMembers", rule: anyAdmin},
	{operationID: "inviteMember", rule: owningAdmin, body: invitationBody},
	{operationID: "getMember", rule: owningAdmin, id: "$newMember"},
	{operationID: "updateMember", rule: owningAdmin, id: "$newMember", body: `{"role": "admin"}`},
	{operationID: "removeMember", rule: owningAdmin, id: "$newMember"},
	{operationID: "resendInvitation", rule: owningAdmin, id: "$newMember"},

	{operationID: "listStores", rule: anyMember},
	{operationID: "listStores", rule: storeMember, query: "storeIds=$store"},
	{operationID: "getStoreDirectory", rule: anyMember},
	{operationID: "createStore", rule: anyAdmin, body: newStoreBody},
	{operationID: "getStore", rule: storeMember, id: "$store"},
	{operationID: "updateStore", rule: owningAdmin, id: "$newStore", body: newStoreBody},
	{operationID: "deleteStore", rule: owningAdmin, id: "$newStore"},

	{operationID: "listStoreGroups", rule: anyMember},
	{operationID: "createStoreGroup", rule: owningAdmin, body: storeSetBody},
	{operationID: "updateStoreGroup", rule: owningAdmin, id: "$group", body: storeSetBody},
	{operationID: "deleteStoreGroup", rule: owningAdmin, id: "$newGroup"},

	{operationID: "listAreas", rule: storeMember, id: "$store"},
	{operationID: "createArea", rule: owningAdmin, id: "$store", body: areaBody},
	{operationID: "applyAreaChanges", rule: owningAdmin, id: "$store", body: `{"saved": [], "deletedIds": ["$newArea"]}`},
	{operationID: "getArea", rule: storeMember, id: "$area"},
	{operationID: "updateArea", rule: owningAdmin, id: "$area", body: areaBody},
	{operationID: "deleteArea", rule: owningAdmin, id: "$newArea"},

	{operationID: "getDashboard", rule: storeMember, id: "$store"},
	{operationID: "getHeatMap", rule: storeMember, id: "$store", query: "$dates"},
	{operationID: "getMetrics", rule: anyMember, query: "$dates"},
	{operationID: "getMetrics", rule: storeMember, query: "$dates&storeIds=$store"},
	{operationID: "getMetrics", rule: storeMember, query: "$dates&storeIds=$group"},
	{operationID: "listIncompleteDays", rule: anyMember, query: "$dates"},
	{operationID: "listIncompleteDays", rule: storeMember, query: "$dates&storeIds=$store"},
	{operationID: "getRanking", rule: anyMember, query: "$dates"},
	{operationID: "getRanking", rule: storeMember, query: "$dates&storeIds=$store"},
	{operationID: "getPeakHours", rule: anyMember, query: "$dates"},
	{operationID: "getPeakHours", rule: storeMember, query: "$dates&storeIds=$store"},
	{operationID: "getForecast", rule: anyMember},
	{operationID: "getForecast", rule: storeMember, query: "storeIds=$store"},

	{operationID: "listImports", rule: anyAdmin},
	{operationID: "createImport", rule: owningAdmin, body: `{"fileName": "pos.csv", ` + rowsFields + `}`},
	{operationID: "getImport", rule: owningAdmin, id: "$import"},
	{operationID: "getRecordSummary", rule: owningAdmin, id: "$store", query: "$dates"},
	{operationID: "deleteRecords", rule: owningAdmin, id: "$store", query: "kind=pos&from=2024-01-01&to=2024-01-01"},
	{operationID: "listApiKeys", rule: anyAdmin},
	{operationID: "createApiKey", rule: owningAdmin, body: storeSetBody},
	{operationID: "revokeApiKey", rule: owningAdmin, id: "$newAPIKey"},
	{operationID: "ingestRows", rule: owningAPIKey, body: `{` + rowsFields + `}`},
	{operationID: "connectLiveUpdates", rule: webSocketOnly},
	{operationID: "listDataHealth", rule: anyAdmin},

	{operationID: "listTransactions", rule: storeMember, query: "storeId=$store"},
	{operationID: "listTransactions", rule: videoViewer, query: "storeId=$store&clipId=$clip"},
	{operationID: "getTransactionSummary", rule: storeMember, query: "storeId=$store"},

	{operationID: "uploadFile", rule: owningAdmin, query: "kind=floorPlan&storeId=$store", body: "$png"},
	{operationID: "getFile", rule: storeMember, id: "$floorPlan"},
	{operationID: "getFile", rule: videoViewer, id: "$clipFile"},
	{operationID: "getNamedFile", rule: videoViewer, id: "$clipFile"},
	{operationID: "listClips", rule: videoViewer, id: "$store"},
	{operationID: "getClipIndex", rule: videoViewer, id: "$store"},
	{operationID: "createClip", rule: owningAdmin, id: "$store", body: clipBody},
	{operationID: "getClip", rule: videoViewer, id: "$clip"},
	{operationID: "updateClip", rule: owningAdmin, id: "$clip", body: `{"camera": "` + secretName + `", "recordedAt": "$time"}`},
	{operationID: "deleteClip", rule: owningAdmin, id: "$newClip"},

	{operationID: "listEvents", rule: anyMember},
	{operationID: "createEvent", rule: storeMember, body: eventBody},
	{operationID: "getEvent", rule: storeMember, id: "$event"},
	{operationID: "updateEvent", rule: storeMember, id: "$event", body: eventBody},
	{operationID: "deleteEvent", rule: storeMember, id: "$newEvent"},
	{operationID: "getEventEffect", rule: storeMember, id: "$event"},
	{operationID: "getControlEffect", rule: storeMember, id: "$event"},
	{operationID: "listEventLifts", rule: anyMember, query: "eventIds=$event"},
	{operationID: "listEventMarkers", rule: anyMember, query: "$dates"},
	{operationID: "listEventMarkers", rule: storeMember, query: "$dates&storeIds=$store"},

	{operationID: "listRecommendations", rule: anyMember, query: "$dates"},
	{operationID: "listRecommendations", rule: storeMember, query: "$dates&storeIds=$store"},
	{operationID: "listRules", rule: anyAdmin},
	{operationID: "createRule", rule: anyAdmin, body: newRuleBody},
	{operationID: "getRule", rule: owningAdmin, id: "$newRule"},
	{operationID: "updateRule", rule: owningAdmin, id: "$newRule", body: `{"kind": "dwellDrop", "threshold": 20, "enabled": false}`},
	{operationID: "deleteRule", rule: owningAdmin, id: "$newRule"},
}
