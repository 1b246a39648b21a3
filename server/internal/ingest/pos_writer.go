package ingest

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

// receiptChunkSize bounds the memory of one statement, whose parameters the driver copies.
const receiptChunkSize = 5_000

const insertReceiptsSQL = `
INSERT INTO transactions (store_id, occurred_at, local_time, has_offset, receipt_no, register, area_id, total_thousandths, item_count, lines)
SELECT ?::uuid, *
FROM unnest(?::timestamptz[], ?::timestamp[], ?::boolean[], ?::text[], ?::text[], ?::uuid[], ?::bigint[], ?::integer[], ?::text[]::jsonb[])`

// receipts implements recordSet.
type receipts []receipt

func (records receipts) listDates() []calendar.Date {
	return lo.UniqMap(records, func(record receipt, _ int) calendar.Date { return record.getDate() })
}

func (receipts) hasOnlyAreaTraffic() bool {
	return false
}

func (records receipts) writeRecords(tx *gorm.DB, storeID uuid.UUID, _ writeOptions) error {
	for chunk := range slices.Chunk(records, receiptChunkSize) {
		if err := insertReceipts(tx, storeID, chunk); err != nil {
			return err
		}
	}
	return nil
}

func insertReceipts(tx *gorm.DB, storeID uuid.UUID, records receipts) error {
	linesColumn, err := lo.MapErr(records, func(record receipt, _ int) (pgtype.Text, error) {
		linesJSON, err := json.Marshal(record.lines)
		return pgtype.Text{String: string(linesJSON), Valid: len(record.lines) > 0}, err
	})
	if err != nil {
		return fmt.Errorf("encode receipt lines: %w", err)
	}
	err = execBulkWrite(tx, insertReceiptsSQL, storeID,
		selectColumn(records, func(record receipt) time.Time { return record.instant }),
		selectColumn(records, func(record receipt) time.Time { return record.localTime }),
		selectColumn(records, func(record receipt) bool { return record.hasOffset }),
		selectColumn(records, func(record receipt) string { return record.receiptNo }),
		selectColumn(records, func(record receipt) string { return record.register }),
		selectColumn(records, func(record receipt) pgtype.UUID { return record.areaID }),
		selectColumn(records, func(record receipt) int64 { return record.totalThousandths }),
		selectColumn(records, func(record receipt) pgtype.Int8 { return record.itemCount }),
		database.NewArray(linesColumn),
	)
	if err != nil {
		return fmt.Errorf("insert receipts: %w", err)
	}
	return nil
}

// findStoredReceiptNos returns the receipt numbers of rows that the store has already.
func findStoredReceiptNos(tx *gorm.DB, storeID uuid.UUID, rows []*posRow) ([]string, error) {
	receiptNos := selectColumn(rows, func(parsed *posRow) string { return parsed.receiptNo })
	var stored []string
	err := tx.Raw("SELECT receipt_no FROM transactions WHERE store_id = ? AND receipt_no IN (SELECT unnest(?::text[]))",
		storeID, receiptNos).Scan(&stored).Error
	if err != nil {
		return nil, fmt.Errorf("find stored receipt numbers: %w", err)
	}
	return stored, nil
}
