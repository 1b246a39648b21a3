package ingest

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"floorsight/server/internal/access"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/queue"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
	"floorsight/server/internal/testenv"
)

// startService returns a service with its own database and running task workers.
func startService(t *testing.T) *Service {
	t.Helper()
	redisClient, namespace := testenv.NewRedis(t)
	logger := slog.New(slog.DiscardHandler)
	service := &Service{
		DB:              testenv.NewDatabase(t),
		Now:             time.Now,
		Tasks:           queue.New(redisClient, namespace, logger),
		Logger:          logger,
		IngestSemaphore: semaphore.NewWeighted(MaxConcurrentIngestCount),
		PublishChange:   func(context.Context, uuid.UUID, uuid.UUID) {},
	}
	service.Tasks.RegisterHandler(ImportTaskType, service.RunImportTask)
	require.NoError(t, service.Tasks.Start())
	t.Cleanup(service.Tasks.Shutdown)
	return service
}

// testStore is a store in Europe/Berlin, with its admin's scope.
type testStore struct {
	retailstore.Store
	service *Service
	scope   access.Scope
}

func createTestStore(t *testing.T, service *Service) testStore {
	t.Helper()
	scope := fixture.CreateOrganisation(t, service.DB)
	return testStore{Store: fixture.CreateStore(t, service.DB, scope, "Europe/Berlin", "EUR"), service: service, scope: scope}
}

func (s testStore) newImportInput(t *testing.T, kind Kind, rows ...cells) ImportInput {
	t.Helper()
	return ImportInput{RowsInput: RowsInput{StoreID: s.ID, Kind: kind, RowsJSON: encodeRows(t, rows)}}
}

func (s testStore) runImport(t *testing.T, input ImportInput) ImportJob {
	t.Helper()
	job, err := s.service.CreateImport(t.Context(), s.scope, uuid.New(), input)
	require.NoError(t, err)
	return job
}

func (s testStore) importRows(t *testing.T, kind Kind, rows ...cells) ImportJob {
	t.Helper()
	return s.runImport(t, s.newImportInput(t, kind, rows...))
}

// sumDay returns the store's rollup for one date.
func (s testStore) sumDay(t *testing.T, date string) figure.Sums {
	t.Helper()
	sums, err := rollup.SumStores(t.Context(), s.service.DB, []rollup.StoreRange{{StoreID: s.ID, Dates: fixture.ParseRange(date)}})
	require.NoError(t, err)
	return sums[0]
}

func (s testStore) summarizeRecords(t *testing.T, from, to string) map[Kind]RecordSummary {
	t.Helper()
	summaries, err := s.service.SummarizeRecords(t.Context(), s.scope, s.ID, fixture.ParseRange(from+"/"+to))
	require.NoError(t, err)
	return summaries
}
