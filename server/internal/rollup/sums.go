package rollup

import (
	"context"
	"fmt"
	"time"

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
	return ReadInChunks(requests, func(chunk []StoreRange) ([]figure.Sums, error) { return sumStoreChunk(ctx, db, chunk) })
}

func sumStoreChunk(ctx context.Context, db *gorm.DB, requests []StoreRange) ([]figure.Sums, error) {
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
	return ReadInChunks(requests, func(chunk []StoreRange) ([]map[uuid.UUID]figure.Sums, error) {
		return scanAreaSums(buildSumQuery(db.WithContext(ctx), areaTable, "request_index, area_id", chunk), len(chunk))
	})
}

// DayPart selects a store-day from its start until End.
type DayPart struct {
	StoreID uuid.UUID
	End     calendar.LocalTime
}

// GetStoreDate returns the store-day of p.
func (p DayPart) GetStoreDate() StoreDate {
	return StoreDate{StoreID: p.StoreID, Date: p.End.Date}
}

// SumAreaDayParts is SumAreas for parts of days. It reads raw records, because areas have no
// intraday rollup.
func SumAreaDayParts(ctx context.Context, db *gorm.DB, requests []DayPart) ([]map[uuid.UUID]figure.Sums, error) {
	storeIDs, dates, localEnds, lowerBounds, upperBounds := lo.UnzipBy5(requests,
		func(request DayPart) (uuid.UUID, calendar.Date, time.Time, time.Time, time.Time) {
			lowerBound, upperBound := calendar.Day.GetPeriod(request.End.Date).GetInstantBounds()
			return request.StoreID, request.End.Date, request.End.GetWallClock(), lowerBound, upperBound
		})
	return scanAreaSums(db.WithContext(ctx).Raw(`
		SELECT ordinality - 1, area_id, `+daySumsSQL+`
		FROM unnest(?::uuid[], ?::date[], ?::timestamp[], ?::timestamptz[], ?::timestamptz[])
			WITH ORDINALITY AS request (store_id, local_date, local_end, lower_bound, upper_bound),
		LATERAL (
			SELECT count(last_receipt_at) > 0 AS has_receipts FROM intraday_metrics
			WHERE store_id = request.store_id AND local_date = request.local_date
		) AS store_day,
		LATERAL (
			SELECT area_id, bool_or(is_traffic) AS has_traffic, `+quantityAggregatesSQL+` FROM metric_records
			WHERE store_id = request.store_id AND recorded_at >= lower_bound AND recorded_at < upper_bound
				AND local_time >= local_date AND local_time < local_end AND area_id IS NOT NULL
			GROUP BY area_id
		) AS area_day`,
		database.NewArray(storeIDs), database.NewArray(dates), database.NewArray(localEnds),
		database.NewArray(lowerBounds), database.NewArray(upperBounds)), len(requests))
}

func scanAreaSums(query *gorm.DB, requestCount int) ([]map[uuid.UUID]figure.Sums, error) {
	results := lo.Times(requestCount, func(int) map[uuid.UUID]figure.Sums { return map[uuid.UUID]figure.Sums{} })
	var index int
	var areaID uuid.UUID
	var sums figure.Sums
	if err := database.ScanRows(query, listScanTargets(&sums, &index, &areaID), func() { results[index][areaID] = sums }); err != nil {
		return nil, fmt.Errorf("sum areas: %w", err)
	}
	return results, nil
}

// buildSumQuery sums the requests' rows of table by keyColumns, which may name request_index.
func buildSumQuery(db *gorm.DB, table, keyColumns string, requests []StoreRange) *gorm.DB {
	var indexes []int
	var storeIDs []uuid.UUID
	var granularities []string
	var firstDates, lastDates []calendar.Date
	spansByDates := map[calendar.Range][]span{}
	for index, request := range requests {
		if spansByDates[request.Dates] == nil {
			spansByDates[request.Dates] = splitIntoSpans(request.Dates, storedGranularities)
		}
		for _, span := range spansByDates[request.Dates] {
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
			WHERE store_id = span.store_id AND granularity = span.granularity AND start_date BETWEEN first_date AND last_date
			OFFSET 0
		) AS periods
		GROUP BY `+keyColumns,
		database.NewArray(indexes), database.NewArray(storeIDs), database.NewArray(granularities),
		database.NewArray(firstDates), database.NewArray(lastDates))
}
