package realtime

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createRegistryWithSubscriber(t *testing.T) (*registry, *subscriber) {
	t.Helper()
	subscribers := newRegistry()
	subscribers.open()
	entry, err := subscribers.addSubscriber(t.Context(), uuid.New())
	require.NoError(t, err)
	return subscribers, entry
}

func TestRepeatedChangesCoalesce(t *testing.T) {
	subscribers, entry := createRegistryWithSubscriber(t)
	storeID := uuid.New()

	for range 100 {
		subscribers.deliverChange(change{OrgID: entry.orgID, StoreID: storeID})
	}

	assert.Equal(t, []uuid.UUID{storeID}, subscribers.takeChanges(entry))
	assert.Empty(t, subscribers.takeChanges(entry))
}

func TestClosingRegistryEndsSubscribers(t *testing.T) {
	subscribers, entry := createRegistryWithSubscriber(t)

	subscribers.close()

	_, isOpen := <-entry.changed
	assert.False(t, isOpen)
}

func TestClosedRegistryAddsNoSubscriber(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := newRegistry().addSubscriber(ctx, uuid.New())

	assert.ErrorIs(t, err, context.Canceled)
}
