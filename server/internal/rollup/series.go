package rollup

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/figure"
)

// columnsByMetric lists the columns that each metric's formula reads.
var columnsByMetric = map[figure.Metric][]string{
	figure.Traffic:      {"traffic_day_count", "visitors"},
	figure.Sales:        {"receipt_day_count", "sales_thousandths"},
	figure.Transactions: {"receipt_day_count", "transactions"},
	figure.Conversion:   {"complete_visitors", "complete_transactions"},
	figure.AvgDwellSec:  {"dwell_visitors", "dwell_ms"},
	figure.AvgBasket:    {"transactions", "sales_thousandths"},
}

// SumBuckets returns the sums of all storeIDs together for each of buckets, in the same
// order. Only the fields that metric's formula reads are set. At least one bucket must have a date.
func SumBuckets(ctx context.Context, db *gorm.DB, storeIDs []uuid.UUID, buckets []calendar.Range, metric figure.Metric) ([]figure.Sums, error) {
	spansByBucket := lo.Map(buckets, func(bucket calendar.Range, _ int) []span {
		return splitIntoSpans(bucket, storedGranularities)
	})
	mergedSpans := mergeSpans(lo.Flatten(spansByBucket))
	chunkSums, err := ReadInChunks(storeIDs, func(chunk []uuid.UUID) ([]map[calendar.Range]figure.Sums, error) {
		sumsByPeriod, err := sumPeriods(ctx, db, chunk, mergedSpans, columnsByMetric[metric])
		return []map[calendar.Range]figure.Sums{sumsByPeriod}, err
	})
	if err != nil {
		return nil, fmt.Errorf("sum rollups by period: %w", err)
	}
	results := make([]figure.Sums, len(buckets))
	for index, spans := range spansByBucket {
		for _, span := range spans {
			for _, period := range span.dates.Split(span.granularity) {
				for _, sumsByPeriod := range chunkSums {
					results[index] = results[index].Add(sumsByPeriod[period])
				}
			}
		}
	}
	return results, nil
}

// mergeSpans joins the spans of one granularity that overlap or touch.
func mergeSpans(spans []span) []span {
	slices.SortFunc(spans, func(left, right span) int {
		return cmp.Or(cmp.Compare(left.granularity, right.granularity), cmp.Compare(left.dates.From, right.dates.From))
	})
	var merged []span
	for _, next := range spans {
		if last, ok := lo.Last(merged); ok && last.granularity == next.granularity && next.dates.From <= last.dates.To.AddDays(1) {
			merged[len(merged)-1].dates.To = max(last.dates.To, next.dates.To)
		} else {
			merged = append(merged, next)
		}
	}
	return merged
}

func sumPeriods(ctx context.Context, db *gorm.DB, storeIDs []uuid.UUID, spans []span, columns []string) (map[calendar.Range]figure.Sums, error) {
	aggregates := lo.Map(sumColumns, func(column string, _ int) string {
		return lo.Ternary(slices.Contains(columns, column), "sum("+column+")::bigint", "0")
	})
	// Each span is a branch of its own, so that the planner sees its dates and groups by hashing.
	spanSQL := `
		SELECT granularity, start_date, ` + strings.Join(aggregates, ", ") + ` FROM selection, LATERAL (
			SELECT * FROM store_metrics WHERE store_id = id AND granularity = ? AND start_date BETWEEN ? AND ? OFFSET 0
		) AS periods GROUP BY granularity, start_date`
	parameters := []any{database.NewArray(storeIDs)}
	for _, span := range spans {
		parameters = append(parameters, string(span.granularity), span.dates.From, span.dates.To)
	}
	unionSQL := strings.Join(slices.Repeat([]string{spanSQL}, len(spans)), " UNION ALL ")
	query := db.WithContext(ctx).Raw("WITH selection AS (SELECT unnest(?::uuid[]) AS id)"+unionSQL, parameters...)

	sumsByPeriod := map[calendar.Range]figure.Sums{}
	var granularity calendar.Granularity
	var startDate calendar.Date
	var sums figure.Sums
	return sumsByPeriod, database.ScanRows(query, listScanTargets(&sums, &granularity, &startDate), func() {
		sumsByPeriod[granularity.GetPeriod(startDate)] = sums
	})
}
