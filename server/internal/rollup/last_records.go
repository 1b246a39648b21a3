package rollup

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

// LastRecords holds the time of a store's newest record of each kind, or zero without one.
type LastRecords struct {
	TrafficAt time.Time
	ReceiptAt time.Time
}

// ReadLastRecords returns each store's newest whole-store traffic record and receipt in dates.
func ReadLastRecords(ctx context.Context, db *gorm.DB, storeIDs []uuid.UUID, dates calendar.Range) (map[uuid.UUID]LastRecords, error) {
	results := make(map[uuid.UUID]LastRecords, len(storeIDs))
	if len(storeIDs) == 0 {
		return results, nil
	}
	query := db.WithContext(ctx).Raw(`
		SELECT id, `+buildLastTimeSQL("last_traffic_at")+`, `+buildLastTimeSQL("last_receipt_at")+`
		FROM unnest(CAST(@storeIDs AS uuid[])) AS id`,
		map[string]any{"storeIDs": database.NewArray(storeIDs), "from": dates.From, "to": dates.To})
	var storeID uuid.UUID
	var trafficAt, receiptAt sql.NullTime
	err := database.ScanRows(query, []any{&storeID, &trafficAt, &receiptAt}, func() {
		results[storeID] = LastRecords{TrafficAt: trafficAt.Time, ReceiptAt: receiptAt.Time}
	})
	if err != nil {
		return nil, fmt.Errorf("read last records: %w", err)
	}
	return results, nil
}

func buildLastTimeSQL(column string) string {
	return `(
		SELECT ` + column + ` FROM intraday_metrics
		WHERE store_id = id AND local_date BETWEEN @from AND @to AND ` + column + ` IS NOT NULL
		ORDER BY local_date DESC LIMIT 1)`
}

// ReadLastAreaTraffic returns the time of each store's newest area traffic record in dates.
// A store without one is absent.
func ReadLastAreaTraffic(ctx context.Context, db *gorm.DB, storeIDs []uuid.UUID, dates calendar.Range) (map[uuid.UUID]time.Time, error) {
	results := make(map[uuid.UUID]time.Time, len(storeIDs))
	if len(storeIDs) == 0 {
		return results, nil
	}
	query := db.WithContext(ctx).Raw(`
		SELECT id, recorded_at FROM unnest(?::uuid[]) AS id,
		LATERAL (
			SELECT start_date FROM area_metrics
			WHERE store_id = id AND granularity = 'day' AND start_date BETWEEN ? AND ? AND traffic_day_count > 0
			ORDER BY start_date DESC LIMIT 1
		) AS last_day,
		LATERAL (
			SELECT recorded_at FROM traffic_records
			WHERE store_id = id AND recorded_at < start_date + 2 AND local_time::date = start_date AND area_id IS NOT NULL
			ORDER BY recorded_at DESC LIMIT 1
		) AS last_record`, database.NewArray(storeIDs), dates.From, dates.To)
	var storeID uuid.UUID
	var recordedAt time.Time
	if err := database.ScanRows(query, []any{&storeID, &recordedAt}, func() { results[storeID] = recordedAt }); err != nil {
		return nil, fmt.Errorf("read last area traffic: %w", err)
	}
	return results, nil
}
