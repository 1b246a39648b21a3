package ingest

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// RowsInput holds the rows of one kind for one store.
type RowsInput struct {
	StoreID uuid.UUID
	Kind    Kind
	// RowsJSON is a JSON array of rows.
	RowsJSON []byte
}

// Result counts rows, not receipts.
type Result struct {
	Accepted int
	Rejected int
	Errors   []RowError `gorm:"serializer:json"`
}

// recordSet is the valid records of one kind.
type recordSet interface {
	listDates() []calendar.Date
	hasOnlyAreaTraffic() bool
	writeRecords(tx database.BulkTx, storeID uuid.UUID, options writeOptions) error
}

type writeOptions struct {
	// source is the value of column traffic_records.source.
	source          string
	replaceExisting bool
}

// IngestRows writes the valid rows of input at once. Unlike an import, it has no limit on
// the rejected share, so a retried batch of mostly stored receipts still adds its new ones.
func (s *Service) IngestRows(ctx context.Context, scope access.Scope, input RowsInput) (Result, error) {
	if _, err := validateInput(input); err != nil {
		return Result{}, err
	}
	if err := s.IngestSemaphore.Acquire(ctx, 1); err != nil {
		return Result{}, fmt.Errorf("wait for other ingest requests: %w", err)
	}
	defer s.IngestSemaphore.Release(1)

	var result Result
	err := database.RunBulkTransaction(s.DB.WithContext(ctx), func(tx database.BulkTx) error {
		store, err := retailstore.LockStore(ctx, tx.DB, scope, input.StoreID)
		if err != nil {
			return err
		}
		var records recordSet
		if records, result, err = validateRows(ctx, tx.DB, store, input.Kind, input.RowsJSON); err != nil || result.Accepted == 0 {
			return err
		}
		return writeWithRollups(ctx, tx, store, records, writeOptions{source: "api"})
	})
	if err != nil {
		return Result{}, fmt.Errorf("ingest rows: %w", err)
	}
	if result.Accepted > 0 {
		s.PublishChange(ctx, scope.OrgID, input.StoreID)
	}
	return result, nil
}

// validateInput checks everything but the cells, which can only reject their own rows.
func validateInput(input RowsInput) (rowCount int, err error) {
	if input.Kind != Traffic && input.Kind != POS {
		return 0, apperror.NewForField(apperror.Invalid, "kind", "invalidValue", "kind %.20q is not traffic or pos", input.Kind)
	}
	return countRows(input.RowsJSON)
}

// validateRows splits rows into records and errors. tx holds the store's lock, so the areas
// and receipt numbers that it reads cannot change before the records are written.
func validateRows(ctx context.Context, tx *gorm.DB, store retailstore.Store, kind Kind, rowsJSON []byte) (recordSet, Result, error) {
	areas, err := retailstore.ListAreas(ctx, tx, store)
	if err != nil {
		return nil, Result{}, err
	}
	rules := newStoreRules(store, areas)
	if kind == Traffic {
		records, rowErrors := validateTraffic(rules, rowsJSON)
		return records, newResult(len(records)+len(rowErrors), rowErrors), nil
	}
	posRows := parsePOSRows(rules, rowsJSON)
	storedReceiptNos, err := findStoredReceiptNos(tx, store.ID, posRows)
	if err != nil {
		return nil, Result{}, err
	}
	records, rowErrors := validateReceipts(posRows, storedReceiptNos)
	return records, newResult(len(posRows), rowErrors), nil
}

func newResult(rowCount int, rowErrors []RowError) Result {
	return Result{Accepted: rowCount - len(rowErrors), Rejected: len(rowErrors), Errors: rowErrors}
}

// writeWithRollups writes at least one record and refreshes the rollups of the records' dates.
func writeWithRollups(ctx context.Context, tx database.BulkTx, store retailstore.Store, records recordSet, options writeOptions) error {
	if err := records.writeRecords(tx, store.ID, options); err != nil {
		return err
	}
	return rollup.RefreshDates(ctx, tx.DB, store.ID, records.listDates())
}

// getDateSpan returns the range from the first to the last of at least one date.
func getDateSpan(dates []calendar.Date) calendar.Range {
	return calendar.Range{From: slices.Min(dates), To: slices.Max(dates)}
}
