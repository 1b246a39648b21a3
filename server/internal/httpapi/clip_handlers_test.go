package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
	"floorsight/server/internal/fixture"
)

func newClipInput(fileID string) apitest.Object {
	return apitest.Object{"camera": "Entrance", "recordedAt": "2024-03-01T10:00:00Z", "fileId": fileID}
}

func TestEditClips(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID := admin.CreateStore(t, "Harbor Mall")
	clipsPath := "/stores/" + storeID + "/clips"
	video := fixture.NewVideo(t, 90*time.Second)

	t.Run("the server measures duration and size", func(t *testing.T) {
		response := admin.Post(t, clipsPath, newClipInput(admin.UploadFile(t, storeID, "clip", video)))

		assert.JSONEq(t, fmt.Sprintf("[90, %d]", len(video)), response.GetField("[durationSec,sizeBytes]").Raw)
	})

	t.Run("a retried create returns the same clip", func(t *testing.T) {
		input := newClipInput(admin.UploadFile(t, storeID, "clip", video))
		createClip := func() string {
			request := admin.NewRequest(t, http.MethodPost, clipsPath, input)
			request.Header.Set("Idempotency-Key", "0123456789abcdef")
			return string(admin.Send(t, request).RequireStatus(t, http.StatusCreated).Body)
		}
		firstClip := createClip()

		assert.JSONEq(t, firstClip, createClip())
	})

	t.Run("a file cannot belong to two clips", func(t *testing.T) {
		_, fileID := admin.CreateClip(t, storeID, "Entrance", "2024-03-01T10:00:00Z")

		assert.Equal(t, "unknownFile", admin.Post(t, clipsPath, newClipInput(fileID)).GetField("fields.fileId").String())
	})

	t.Run("a recording time before 2000 is refused", func(t *testing.T) {
		input := newClipInput(admin.UploadFile(t, storeID, "clip", video))
		input["recordedAt"] = "1970-01-01T00:00:00Z"

		assert.Equal(t, "invalidValue", admin.Post(t, clipsPath, input).GetField("fields.recordedAt").String())
	})

	t.Run("an update changes camera and recording time", func(t *testing.T) {
		clipID, _ := admin.CreateClip(t, storeID, "Entrance", "2024-03-01T10:00:00Z")

		admin.Put(t, "/clips/"+clipID, apitest.Object{"camera": " Aisle 4 ", "recordedAt": "2024-03-02T12:00:00+01:00"})

		assert.JSONEq(t, `["Aisle 4", "2024-03-02T11:00:00Z"]`, admin.Get(t, "/clips/"+clipID).GetField("[camera,recordedAt]").Raw)
	})

	t.Run("deleting a clip removes its file", func(t *testing.T) {
		clipID, fileID := admin.CreateClip(t, storeID, "Entrance", "2024-03-01T10:00:00Z")

		admin.Delete(t, "/clips/"+clipID).RequireStatus(t, http.StatusNoContent)

		assert.NotContains(t, server.ListStoredFiles(t), fileID)
	})

	t.Run("deleting a store removes only its clips' files", func(t *testing.T) {
		expectedFiles := server.ListStoredFiles(t)
		otherStoreID := admin.CreateStore(t, "Altstadt")
		admin.CreateClip(t, otherStoreID, "Entrance", "2024-03-01T10:00:00Z")

		admin.Delete(t, "/stores/"+otherStoreID).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, expectedFiles, server.ListStoredFiles(t))
	})
}

func TestListClips(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	storeID, otherStoreID := admin.CreateStore(t, "Harbor Mall"), admin.CreateStore(t, "Altstadt")
	storePath := "/stores/" + storeID
	clipID, fileID := admin.CreateClip(t, storeID, "Entrance", "2024-03-31T10:00:00Z")
	admin.CreateClip(t, storeID, "Checkouts", "2024-03-31T22:30:00Z")
	otherClipID, _ := admin.CreateClip(t, otherStoreID, "Window", "2024-03-30T10:00:00Z")

	t.Run("lists the store's clips newest first", func(t *testing.T) {
		assert.JSONEq(t, `["Checkouts", "Entrance"]`, admin.Get(t, storePath+"/clips").GetField("items.#.camera").Raw)
	})

	t.Run("reads date in the store's time zone", func(t *testing.T) {
		assert.JSONEq(t, `["Checkouts"]`, admin.Get(t, storePath+"/clips?date=2024-04-01").GetField("items.#.camera").Raw)
	})

	t.Run("indexes cameras and local dates", func(t *testing.T) {
		expected := `{"cameras": ["Checkouts", "Entrance"], "dates": ["2024-03-31", "2024-04-01"]}`

		assert.JSONEq(t, expected, string(admin.Get(t, storePath+"/clip-index").Body))
	})

	t.Run("indexes a store without clips", func(t *testing.T) {
		response := admin.Get(t, "/stores/"+admin.CreateStore(t, "Canal Street")+"/clip-index")

		assert.JSONEq(t, `{"cameras": [], "dates": []}`, string(response.Body))
	})

	memberAccess := apitest.MemberAccess{Role: access.StoreManager, StoreIDs: []string{storeID}}
	managerWithoutVideo := server.CreateMember(t, admin, memberAccess)
	memberAccess.CanViewVideo = true
	manager := server.CreateMember(t, admin, memberAccess)
	accessCases := []struct {
		name           string
		response       apitest.Response
		expectedStatus int
	}{
		{"a manager lists an assigned store", manager.Get(t, storePath+"/clips"), http.StatusOK},
		{"a manager cannot list another store", manager.Get(t, "/stores/"+otherStoreID+"/clips"), http.StatusNotFound},
		{"a manager cannot get another store's clip", manager.Get(t, "/clips/"+otherClipID), http.StatusNotFound},
		{"a manager cannot create", manager.Post(t, storePath+"/clips", newClipInput(fileID)), http.StatusForbidden},
		{"a manager cannot update", manager.Put(t, "/clips/"+clipID, newClipInput(fileID)), http.StatusForbidden},
		{"a manager cannot delete", manager.Delete(t, "/clips/"+clipID), http.StatusForbidden},
		{"the list needs the video permission", managerWithoutVideo.Get(t, storePath+"/clips"), http.StatusForbidden},
		{"the index needs the video permission", managerWithoutVideo.Get(t, storePath+"/clip-index"), http.StatusForbidden},
		{"a clip needs the video permission", managerWithoutVideo.Get(t, "/clips/"+clipID), http.StatusForbidden},
	}
	for _, testCase := range accessCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedStatus, testCase.response.Status)
		})
	}
}
