package ingest

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

var receiptColumns = []string{
	"store_id", "occurred_at", "local_time", "has_offset", "receipt_no", "register", "area_id", "total_thousandths", "item_count", "lines",
}

// receipts implements recordSet.
type receipts []receipt

func (records receipts) listDates() []calendar.Date {
	return lo.UniqMap(records, func(record receipt, _ int) calendar.Date { return record.getDate() })
}

func (receipts) hasOnlyAreaTraffic() bool {
	return false
}

func (records receipts) writeRecords(tx database.BulkTx, storeID uuid.UUID, _ writeOptions) error {
	err := tx.CopyRows("transactions", receiptColumns, len(records), func(index int) []any {
		record := &records[index]
		return []any{
			[16]byte(storeID), record.instant, record.localTime, record.hasOffset,
			record.receiptNo, record.register, record.areaID, record.totalThousandths, record.itemCount, record.lines,
		}
	})
	if err != nil {
		return fmt.Errorf("insert receipts: %w", err)
	}
	return nil
}

// findStoredReceiptNos returns the receipt numbers of rows that the store has already.
func findStoredReceiptNos(tx *gorm.DB, storeID uuid.UUID, rows []*posRow) ([]string, error) {
	receiptNos := slices.Compact(lo.Map(rows, func(parsed *posRow, _ int) string { return parsed.receiptNo }))
	var stored []string
	err := tx.Raw("SELECT receipt_no FROM transactions WHERE store_id = ? AND receipt_no = ANY(?::text[])",
		storeID, database.NewArray(receiptNos)).Scan(&stored).Error
	if err != nil {
		return nil, fmt.Errorf("find stored receipt numbers: %w", err)
	}
	return stored, nil
}
