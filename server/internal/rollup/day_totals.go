package rollup

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"floorsight/server/internal/database"
)

// DayTotals holds a store-day's totals. A kind without a record is not Valid.
type DayTotals struct {
	Visitors         sql.NullInt64
	SalesThousandths sql.NullInt64
}

// ReadDayTotals returns the totals of the store-days of keys. A store-day without data is absent.
func ReadDayTotals(ctx context.Context, db *gorm.DB, keys []StoreDate) (map[StoreDate]DayTotals, error) {
	totalsByKey := make(map[StoreDate]DayTotals, len(keys))
	if len(keys) == 0 {
		return totalsByKey, nil
	}
	storeIDs, dates := unzipStoreDates(keys)
	query := db.WithContext(ctx).Raw(`
		SELECT store_id, start_date,
			CASE WHEN traffic_day_count > 0 THEN visitors END, CASE WHEN receipt_day_count > 0 THEN sales_thousandths END
		FROM unnest(?::uuid[], ?::date[]) AS request (id, local_date), LATERAL (
			SELECT * FROM store_metrics WHERE store_id = id AND granularity = 'day' AND start_date = local_date OFFSET 0
		) AS day`, database.NewArray(storeIDs), database.NewArray(dates))
	var key StoreDate
	var totals DayTotals
	targets := []any{&key.StoreID, &key.Date, &totals.Visitors, &totals.SalesThousandths}
	if err := database.ScanRows(query, targets, func() { totalsByKey[key] = totals }); err != nil {
		return nil, fmt.Errorf("read daily rollups: %w", err)
	}
	return totalsByKey, nil
}
