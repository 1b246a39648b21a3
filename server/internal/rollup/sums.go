package rollup

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/figure"
)

// StoreRange selects dates of one store. Dates may be empty.
type StoreRange struct {
	StoreID uuid.UUID
	Dates   calendar.Range
}

// SumStores returns the store's sums for each of requests, in the same order.
func SumStores(ctx context.Context, db *gorm.DB, requests []StoreRange) ([]figure.Sums, error) {
	results := make([]figure.Sums, len(requests))
	var index int
	var sums figure.Sums
	query := buildSumQuery(db.WithContext(ctx), storeTable, "request_index", requests)
	if err := database.ScanRows(query, listScanTargets(&sums, &index), func() { results[index] = sums }); err != nil {
		return nil, fmt.Errorf("sum store rollups: %w", err)
	}
	return results, nil
}

// SumAreas returns the sums by area id for each of requests, in the same order. An area
// without a record is absent, and ReceiptDayCount covers only the days on which it has one.
func SumAreas(ctx context.Context, db *gorm.DB, requests []StoreRange) ([]map[uuid.UUID]figure.Sums, error) {
	results := lo.Times(len(requests), func(int) map[uuid.UUID]figure.Sums { return map[uuid.UUID]figure.Sums{} })
	var index int
	var areaID uuid.UUID
	var sums figure.Sums
	query := buildSumQuery(db.WithContext(ctx), areaTable, "request_index, area_id", requests)
	if err := database.ScanRows(query, listScanTargets(&sums, &index, &areaID), func() { results[index][areaID] = sums }); err != nil {
		return nil, fmt.Errorf("sum area rollups: %w", err)
	}
	return results, nil
}

func buildSumQuery(db *gorm.DB, table, keyColumns string, requests []StoreRange) *gorm.DB {
	var indexes []int
	var storeIDs []uuid.UUID
	var granularities []string
	var firstDates, lastDates []calendar.Date
	for index, request := range requests {
		for _, span := range splitIntoSpans(request.Dates, storedGranularities) {
			indexes = append(indexes, index)
			storeIDs = append(storeIDs, request.StoreID)
			granularities = append(granularities, string(span.granularity))
			firstDates = append(firstDates, span.dates.From)
			lastDates = append(lastDates, span.dates.To)
		}
	}
	// OFFSET 0 keeps one index range scan per span; the planner would otherwise hash the whole table.
	return db.Raw(`
		SELECT `+keyColumns+`, `+sumAggregatesSQL+`
		FROM unnest(?::integer[], ?::uuid[], ?::text[]::granularity[], ?::date[], ?::date[])
			AS span (request_index, store_id, granularity, first_date, last_date),
		LATERAL (
			SELECT * FROM `+table+`
			WHERE store_id = span.store_id AND granularity = span.granularity
				AND start_date BETWEEN first_date AND last_date
			OFFSET 0
		) AS periods
		GROUP BY `+keyColumns,
		database.NewArray(indexes), database.NewArray(storeIDs), database.NewArray(granularities),
		database.NewArray(firstDates), database.NewArray(lastDates))
}
