package ingest

import (
	"context"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"floorsight/server/internal/retailstore"
)

func TestRequestsForALockedStoreDoNotExhaustTheConnectionPool(t *testing.T) {
	t.Parallel()
	service := startService(t)
	store := createTestStore(t, service)
	input := store.newImportInput(t, Traffic, newTrafficRow("2024-03-01T09:00", 1)).RowsInput
	lockHolder := service.DB.Begin()
	defer lockHolder.Rollback()
	_, err := retailstore.LockStore(t.Context(), lockHolder, store.scope, store.ID)
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 500*time.Millisecond)
	defer cancel()

	var requests errgroup.Group
	for range 30 {
		requests.Go(func() error {
			_, err := service.IngestRows(ctx, store.scope, input)
			return err
		})
	}

	require.Error(t, requests.Wait())
	assert.Zero(t, lo.Must(service.DB.DB()).Stats().WaitCount)
}
