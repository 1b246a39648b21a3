package rollup

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

// sumStoreDays sums the whole-store traffic and the receipts that changedRecordsSQL selects
// with parameters. GROUP BY is several times slower here, with about one group per record.
func sumStoreDays(tx *gorm.DB, parameters map[string]any) ([]*Day, error) {
	query := tx.Raw(`
		SELECT recorded_at, local_time, is_traffic, visitors, dwell_visitors, dwell_ms, transactions, sales_thousandths
		FROM `+changedRecordsSQL+` AND (area_id IS NULL OR NOT is_traffic)`, parameters)
	var instant, localTime time.Time
	var record Bucket
	targets := []any{
		&instant, &localTime, &record.HasTraffic, &record.Visitors, &record.DwellVisitors, &record.DwellMs,
		&record.Transactions, &record.SalesThousandths,
	}
	var days []*Day
	daysByDate := map[calendar.Date]*Day{}
	err := database.ScanRows(query, targets, func() {
		date := calendar.DateOf(localTime)
		if daysByDate[date] == nil {
			daysByDate[date] = &Day{StoreDate: StoreDate{Date: date}}
			days = append(days, daysByDate[date])
		}
		daysByDate[date].addRecord(instant, localTime, record)
	})
	if err != nil {
		return nil, fmt.Errorf("read changed records: %w", err)
	}
	return days, nil
}

func (d *Day) addRecord(instant, localTime time.Time, record Bucket) {
	record.StartMinute = localTime.Hour()*calendar.MinutesPerHour + localTime.Minute()
	// A change of time zone can leave instant some microseconds off.
	record.UTCOffsetMinutes = int(localTime.Sub(instant).Round(time.Minute) / time.Minute)
	d.Buckets = addToBuckets(d.Buckets, calendar.MinutesPerQuarterHour, record)
	if record.HasTraffic {
		d.LastTrafficAt = lo.Latest(d.LastTrafficAt, instant)
	} else {
		d.LastReceiptAt = lo.Latest(d.LastReceiptAt, instant)
	}
}

func insertIntradayRows(tx *gorm.DB, storeID uuid.UUID, days []*Day) error {
	return tx.Exec(`
		INSERT INTO intraday_metrics (store_id, local_date, last_traffic_at, last_receipt_at, quarter_hours, hours)
		SELECT ?::uuid, * FROM unnest(?::date[], ?::timestamptz[], ?::timestamptz[], ?::bytea[], ?::bytea[])`, storeID,
		database.NewColumn(days, func(day *Day) calendar.Date { return day.Date }),
		database.NewColumn(days, func(day *Day) *time.Time { return lo.EmptyableToPtr(day.LastTrafficAt) }),
		database.NewColumn(days, func(day *Day) *time.Time { return lo.EmptyableToPtr(day.LastReceiptAt) }),
		database.NewColumn(days, func(day *Day) []byte { return encodeBuckets(day.Buckets) }),
		database.NewColumn(days, func(day *Day) []byte { return encodeBuckets(sumHours(day.Buckets)) }),
	).Error
}

func insertDailyRows(tx *gorm.DB, storeID uuid.UUID, days []*Day) error {
	rows := lo.Map(days, func(day *Day, _ int) []*int64 { return listSumFields(new(day.SumUntil(calendar.MinutesPerDay))) })
	parameters := []any{storeID, database.NewColumn(days, func(day *Day) calendar.Date { return day.Date })}
	for index := range sumColumns {
		parameters = append(parameters, database.NewColumn(rows, func(fields []*int64) int64 { return *fields[index] }))
	}
	return tx.Exec(`
		INSERT INTO store_metrics (store_id, granularity, start_date, `+sumColumnsSQL+`)
		SELECT ?::uuid, 'day', * FROM unnest(?::date[]`+strings.Repeat(", ?::bigint[]", len(sumColumns))+`)`, parameters...).Error
}
