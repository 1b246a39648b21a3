// Package rollup maintains and reads the sums that are derived from a store's raw records.
// It checks no access: callers pass the ids of stores that they found in their scope.
package rollup

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

const changedRecordsSQL = `metric_records
	WHERE store_id = @storeID AND recorded_at >= @start AND recorded_at < @end AND local_time::date = ANY(@dates)`

const quantityAggregatesSQL = `sum(visitors)::bigint AS visitors, sum(dwell_visitors)::bigint AS dwell_visitors,
	sum(dwell_ms)::bigint AS dwell_ms, sum(transactions)::integer AS transactions,
	sum(sales_thousandths)::bigint AS sales_thousandths`

// daySumsSQL derives sumColumns from an area-day's quantities, has_traffic and has_receipts.
const daySumsSQL = `has_traffic::integer, visitors, dwell_visitors, dwell_ms,
	has_receipts::integer, transactions, sales_thousandths,
	CASE WHEN has_receipts THEN visitors ELSE 0 END,
	CASE WHEN visitors > 0 THEN transactions ELSE 0 END,
	CASE WHEN visitors > 0 THEN sales_thousandths ELSE 0 END,
	((visitors > 0) <> has_receipts)::integer`

var insertAreaDaysSQL = `
	WITH days AS (
		SELECT local_time::date AS local_date, area_id, bool_or(is_traffic) AS has_traffic, ` + quantityAggregatesSQL + `
		FROM ` + changedRecordsSQL + ` AND area_id IS NOT NULL
		GROUP BY 1, 2
	), receipt_dates AS (
		SELECT start_date FROM store_metrics
		WHERE store_id = @storeID AND granularity = 'day' AND start_date = ANY(@dates) AND transactions > 0
	)
	INSERT INTO area_metrics (store_id, area_id, granularity, start_date, ` + sumColumnsSQL + `)
	SELECT @storeID, area_id, 'day', local_date, ` + daySumsSQL + `
	FROM (SELECT *, local_date IN (SELECT start_date FROM receipt_dates) AS has_receipts FROM days) AS days`

var deleteStatements = []string{
	"DELETE FROM intraday_metrics WHERE store_id = @storeID AND local_date = ANY(@dates)",
	buildDeletePeriodsSQL(storeTable),
	buildDeletePeriodsSQL(areaTable),
}

// insertStatements run in this order, after the store's days are inserted: each reads earlier rows.
var insertStatements = []string{
	insertAreaDaysSQL,
	buildInsertPeriodsSQL(storeTable, "store_id"),
	buildInsertPeriodsSQL(areaTable, "store_id, area_id"),
}

// buildDeletePeriodsSQL deletes the days, weeks and months that contain a changed date.
func buildDeletePeriodsSQL(table string) string {
	return `DELETE FROM ` + table + ` WHERE store_id = @storeID AND (
		granularity = 'day' AND start_date = ANY(@dates)
		OR granularity = 'week' AND start_date = ANY(@weekStarts)
		OR granularity = 'month' AND start_date = ANY(@monthStarts))`
}

// buildInsertPeriodsSQL sums the weeks and months that contain a changed date from their days.
func buildInsertPeriodsSQL(table, keyColumns string) string {
	return `
		INSERT INTO ` + table + ` (granularity, start_date, ` + keyColumns + `, ` + sumColumnsSQL + `)
		SELECT period.granularity, period.first_date, sums.*
		FROM (
			SELECT 'week'::granularity, interval '1 week', unnest(CAST(@weekStarts AS date[]))
			UNION ALL
			SELECT 'month', interval '1 month', unnest(CAST(@monthStarts AS date[]))
		) AS period (granularity, duration, first_date), LATERAL (
			SELECT ` + keyColumns + `, ` + sumAggregatesSQL + ` FROM ` + table + `
			WHERE store_id = @storeID AND granularity = 'day'
				AND start_date >= first_date AND start_date < (first_date + duration)::date
			GROUP BY ` + keyColumns + `
		) AS sums`
}

// RefreshDates recomputes a store's rollups for the local dates on which raw records were
// inserted, changed or deleted. dates may repeat. tx must hold the store's row lock.
func RefreshDates(ctx context.Context, tx *gorm.DB, storeID uuid.UUID, dates []calendar.Date) error {
	if len(dates) == 0 {
		return nil
	}
	dates = lo.Uniq(dates)
	start, end := calendar.Range{From: slices.Min(dates), To: slices.Max(dates)}.GetInstantBounds()
	parameters := map[string]any{
		"storeID":     storeID,
		"start":       start,
		"end":         end,
		"dates":       database.NewArray(dates),
		"weekStarts":  database.NewArray(listPeriodStarts(dates, calendar.Week)),
		"monthStarts": database.NewArray(listPeriodStarts(dates, calendar.Month)),
	}
	if err := replaceRows(tx.WithContext(ctx), storeID, parameters); err != nil {
		return fmt.Errorf("refresh rollups: %w", err)
	}
	return nil
}

func replaceRows(tx *gorm.DB, storeID uuid.UUID, parameters map[string]any) error {
	if err := execStatements(tx, deleteStatements, parameters); err != nil {
		return err
	}
	days, err := sumStoreDays(tx, parameters)
	if err != nil {
		return err
	}
	if err := insertIntradayRows(tx, storeID, days); err != nil {
		return err
	}
	if err := insertDailyRows(tx, storeID, days); err != nil {
		return err
	}
	return execStatements(tx, insertStatements, parameters)
}

func execStatements(tx *gorm.DB, statements []string, parameters map[string]any) error {
	for _, statement := range statements {
		if err := tx.Exec(statement, parameters).Error; err != nil {
			return err
		}
	}
	return nil
}

// RebuildStore recomputes all rollups of a store. tx must hold the store's row lock.
func RebuildStore(ctx context.Context, tx *gorm.DB, storeID uuid.UUID) error {
	query := tx.WithContext(ctx).Raw(`
		SELECT local_time::date FROM metric_records WHERE store_id = ?
		UNION SELECT start_date FROM store_metrics WHERE store_id = ?
		UNION SELECT start_date FROM area_metrics WHERE store_id = ?`, storeID, storeID, storeID)
	var date calendar.Date
	var dates []calendar.Date
	if err := database.ScanRows(query, []any{&date}, func() { dates = append(dates, date) }); err != nil {
		return fmt.Errorf("list dates to rebuild: %w", err)
	}
	return RefreshDates(ctx, tx, storeID, dates)
}

func listPeriodStarts(dates []calendar.Date, granularity calendar.Granularity) []calendar.Date {
	return lo.UniqMap(dates, func(date calendar.Date, _ int) calendar.Date { return granularity.GetPeriod(date).From })
}
