// Package ingest validates and writes traffic records and receipts, for imports and for the
// ingest API.
package ingest

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"floorsight/server/internal/queue"
)

// MaxConcurrentIngestCount keeps requests that wait for a store's lock from taking every
// database connection, which would stall the reads of all organisations.
const MaxConcurrentIngestCount = 6

// Kind is a kind of record.
type Kind string

// The kinds, as the API spells them.
const (
	Traffic Kind = "traffic"
	POS     Kind = "pos"
)

// Service implements the operations that change a store's records.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Tasks  *queue.Queue
	Logger *slog.Logger
	// IngestSemaphore has MaxConcurrentIngestCount units, of which each IngestRows call holds one.
	IngestSemaphore *semaphore.Weighted
	// PublishChange is called after each commit that changed a store's records.
	PublishChange func(ctx context.Context, orgID, storeID uuid.UUID)
}
