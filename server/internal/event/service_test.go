package event_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/event"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/testenv"
)

func newInput(storeIDs ...uuid.UUID) event.Input {
	startsAt := time.Date(2024, time.June, 29, 9, 0, 0, 0, time.UTC)
	return event.Input{Name: "Summer Sale", Type: "promotion", StartsAt: startsAt, EndsAt: startsAt.Add(time.Hour), StoreIDs: storeIDs}
}

func TestEventAccess(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)
	service := event.Service{DB: db, Now: time.Now}
	admin := fixture.CreateOrganisation(t, db)
	assignedID := fixture.CreateStore(t, db, admin, "Europe/Berlin", "EUR").ID
	unassignedID := fixture.CreateStore(t, db, admin, "Europe/Berlin", "EUR").ID
	manager := access.Scope{OrgID: admin.OrgID, Role: access.StoreManager, StoreIDs: []uuid.UUID{assignedID}}
	createEvent := func(t *testing.T, storeIDs ...uuid.UUID) uuid.UUID {
		created, err := service.CreateEvent(t.Context(), admin, uuid.New(), newInput(storeIDs...))
		require.NoError(t, err)
		return created.ID
	}

	t.Run("an event lists only the member's stores", func(t *testing.T) {
		found, err := service.GetEvent(t.Context(), manager, createEvent(t, assignedID, unassignedID))

		require.NoError(t, err)
		assert.Equal(t, []uuid.UUID{assignedID}, found.StoreIDs)
	})

	t.Run("an event without an assigned store is not found", func(t *testing.T) {
		_, err := service.GetEvent(t.Context(), manager, createEvent(t, unassignedID))

		assert.Equal(t, "notFound", apperror.GetCode(err))
	})

	t.Run("another organisation's event is not found", func(t *testing.T) {
		err := service.DeleteEvent(t.Context(), fixture.CreateOrganisation(t, db), createEvent(t, assignedID))

		assert.Equal(t, "notFound", apperror.GetCode(err))
	})

	t.Run("a member updates an event of assigned stores", func(t *testing.T) {
		_, err := service.UpdateEvent(t.Context(), manager, createEvent(t, assignedID), newInput(assignedID))

		assert.NoError(t, err)
	})

	t.Run("a member cannot create an event for an unassigned store", func(t *testing.T) {
		_, err := service.CreateEvent(t.Context(), manager, uuid.New(), newInput(assignedID, unassignedID))

		assert.Equal(t, "notFound", apperror.GetCode(err))
	})

	t.Run("a member cannot update an event that has an unassigned store", func(t *testing.T) {
		_, err := service.UpdateEvent(t.Context(), manager, createEvent(t, assignedID, unassignedID), newInput(assignedID))

		assert.Equal(t, "forbidden", apperror.GetCode(err))
	})

	t.Run("a member cannot delete an event that has an unassigned store", func(t *testing.T) {
		err := service.DeleteEvent(t.Context(), manager, createEvent(t, assignedID, unassignedID))

		assert.Equal(t, "forbidden", apperror.GetCode(err))
	})

	t.Run("deleting an event's last store deletes the event", func(t *testing.T) {
		store := fixture.CreateStore(t, db, admin, "Europe/Berlin", "EUR")
		eventID := createEvent(t, store.ID)

		require.NoError(t, db.Delete(&store).Error)

		var rowCount int64
		require.NoError(t, db.Table("events").Where("id = ?", eventID).Count(&rowCount).Error)
		assert.Zero(t, rowCount)
	})
}
