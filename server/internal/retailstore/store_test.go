package retailstore_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/testenv"
)

func TestStoreScope(t *testing.T) {
	db := testenv.NewDatabase(t)
	admin := fixture.CreateOrganisation(t, db)
	assignedStore := fixture.CreateStore(t, db, admin, "Europe/Berlin", "EUR")
	otherStore := fixture.CreateStore(t, db, admin, "Asia/Tokyo", "JPY")
	manager := access.Scope{OrgID: admin.OrgID, Role: access.StoreManager, StoreIDs: []uuid.UUID{assignedStore.ID}}

	t.Run("a store manager lists only assigned stores", func(t *testing.T) {
		stores, err := retailstore.ListStores(t.Context(), db, manager)

		require.NoError(t, err)
		require.Len(t, stores, 1)
		assert.Equal(t, assignedStore.ID, stores[0].ID)
	})

	t.Run("a member without assigned stores lists none", func(t *testing.T) {
		stores, err := retailstore.ListStores(t.Context(), db, access.Scope{OrgID: admin.OrgID, Role: access.Analyst})

		require.NoError(t, err)
		assert.Empty(t, stores)
	})

	t.Run("a selection with an unassigned store is not found", func(t *testing.T) {
		_, err := retailstore.FindStores(t.Context(), db, manager, []uuid.UUID{assignedStore.ID, otherStore.ID})

		assert.Equal(t, "notFound", apperror.GetCode(err))
	})

	t.Run("a store of another organisation is not found", func(t *testing.T) {
		_, err := retailstore.LockStore(t.Context(), db, fixture.CreateOrganisation(t, db), assignedStore.ID)

		assert.Equal(t, "notFound", apperror.GetCode(err))
	})
}

func TestDeletionOutlastsItsRequest(t *testing.T) {
	service := retailstore.Service{DB: testenv.NewDatabase(t)}
	admin := fixture.CreateOrganisation(t, service.DB)
	cancelledContext, cancel := context.WithCancel(t.Context())
	cancel()

	t.Run("a store", func(t *testing.T) {
		store := fixture.CreateStore(t, service.DB, admin, "Europe/Berlin", "EUR")

		assert.NoError(t, service.DeleteStore(cancelledContext, admin, store.ID))
	})

	t.Run("an area", func(t *testing.T) {
		area := fixture.CreateArea(t, service.DB, fixture.CreateStore(t, service.DB, admin, "Europe/Berlin", "EUR"), "Aisle 1")

		assert.NoError(t, service.DeleteArea(cancelledContext, admin, area.ID))
	})

	t.Run("an area among other changes", func(t *testing.T) {
		area := fixture.CreateArea(t, service.DB, fixture.CreateStore(t, service.DB, admin, "Europe/Berlin", "EUR"), "Aisle 1")

		_, err := service.ApplyAreaChanges(cancelledContext, admin, area.StoreID, retailstore.AreaChanges{DeletedIDs: []uuid.UUID{area.ID}})

		assert.NoError(t, err)
	})
}
