package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/fixture"
)

func TestFloorPlan(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	plan := fixture.NewPNG(t, 40, 30)

	newInput := func(fileID any) apitest.Object {
		input := apitest.NewStoreInput("Harbor Mall")
		input["floorPlanFileId"] = fileID
		return input
	}
	attachPlan := func(t *testing.T, storeID string) (fileID string) {
		fileID = admin.UploadFile(t, storeID, "floorPlan", plan)
		admin.Put(t, "/stores/"+storeID, newInput(fileID)).RequireStatus(t, http.StatusOK)
		return fileID
	}
	assertPlan := func(t *testing.T, storeID, expectedFileID string) {
		assert.Equal(t, expectedFileID, admin.Get(t, "/stores/"+storeID).GetField("floorPlanFileId").String())
		assert.Equal(t, plan, admin.Get(t, "/files/"+expectedFileID).Body)
	}
	storeID := admin.CreateStore(t, "Harbor Mall")
	fileID := attachPlan(t, storeID)

	t.Run("the store reports the plan's size", func(t *testing.T) {
		assert.JSONEq(t, "[40, 30]", admin.Get(t, "/stores/"+storeID).GetField("[floorPlanWidth,floorPlanHeight]").Raw)
	})

	keepingInputs := map[string]apitest.Object{
		"omitted":   apitest.NewStoreInput("Harbor Mall"),
		"null":      newInput(nil),
		"unchanged": newInput(fileID),
	}
	for name, input := range keepingInputs {
		t.Run("the plan stays when floorPlanFileId is "+name, func(t *testing.T) {
			admin.Put(t, "/stores/"+storeID, input).RequireStatus(t, http.StatusOK)

			assertPlan(t, storeID, fileID)
		})
	}

	invalidFileIDs := map[string]string{
		"an unknown file":        uuid.NewString(),
		"a video":                admin.UploadFile(t, storeID, "clip", fixture.NewVideo(t, time.Minute)),
		"another store's upload": admin.UploadFile(t, admin.CreateStore(t, "Altstadt"), "floorPlan", plan),
	}
	for name, invalidFileID := range invalidFileIDs {
		t.Run(name+" cannot replace the plan", func(t *testing.T) {
			admin.Put(t, "/stores/"+storeID, newInput(invalidFileID)).RequireStatus(t, http.StatusUnprocessableEntity)

			assertPlan(t, storeID, fileID)
		})
	}

	t.Run("a new store cannot name a plan", func(t *testing.T) {
		assert.Equal(t, "unknownFile", admin.Post(t, "/stores", newInput(fileID)).GetField("fields.floorPlanFileId").String())
	})

	t.Run("replacing a plan removes the old file", func(t *testing.T) {
		otherStoreID := admin.CreateStore(t, "Canal Street")
		oldFileID := attachPlan(t, otherStoreID)

		newFileID := attachPlan(t, otherStoreID)

		assert.NotContains(t, server.ListStoredFiles(t), oldFileID)
		assertPlan(t, otherStoreID, newFileID)
	})

	t.Run("replacing a plan keeps the areas", func(t *testing.T) {
		otherStoreID := admin.CreateStore(t, "Riverside Park")
		areasPath := "/stores/" + otherStoreID + "/areas"
		attachPlan(t, otherStoreID)
		rect := apitest.Object{"x": 0.1, "y": 0.1, "w": 0.2, "h": 0.2}
		admin.CreateEntity(t, areasPath, apitest.Object{"name": "Aisle 1", "type": "aisle", "rect": rect})

		attachPlan(t, otherStoreID)

		assert.JSONEq(t, `["Aisle 1"]`, admin.Get(t, areasPath).GetField("items.#.name").Raw)
	})

	t.Run("deleting a store removes its plan", func(t *testing.T) {
		otherStoreID := admin.CreateStore(t, "Airport Plaza")
		otherFileID := attachPlan(t, otherStoreID)

		admin.Delete(t, "/stores/"+otherStoreID).RequireStatus(t, http.StatusNoContent)

		assert.NotContains(t, server.ListStoredFiles(t), otherFileID)
	})
}
