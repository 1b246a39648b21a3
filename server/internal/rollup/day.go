package rollup

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"sort"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/figure"
)

// StoreDate identifies a store-day.
type StoreDate struct {
	StoreID uuid.UUID
	Date    calendar.Date
}

// Day is a store-day by time of day: its whole-store traffic and all its receipts.
type Day struct {
	StoreDate
	// LastTrafficAt and LastReceiptAt are zero when the day has no record of that kind.
	LastTrafficAt time.Time
	LastReceiptAt time.Time
	// Buckets holds only the buckets that have a record, ordered by hour.
	Buckets []Bucket
}

// HasTraffic reports whether d has a traffic record.
func (d Day) HasTraffic() bool {
	return !d.LastTrafficAt.IsZero()
}

// HasReceipts reports whether d has a receipt.
func (d Day) HasReceipts() bool {
	return !d.LastReceiptAt.IsZero()
}

// HasDateOnlyTraffic reports whether d's traffic is a daily total, without times of day.
func (d Day) HasDateOnlyTraffic(zone calendar.TimeZone) bool {
	return zone.IsDayStart(d.LastTrafficAt)
}

// HasDateOnlyReceipts reports whether d's receipts have no times of day.
func (d Day) HasDateOnlyReceipts(zone calendar.TimeZone) bool {
	return zone.IsDayStart(d.LastReceiptAt)
}

// GetHourBuckets returns the buckets of a wall-clock hour.
func (d Day) GetHourBuckets(hour int) []Bucket {
	findStart := func(hour int) int {
		return sort.Search(len(d.Buckets), func(index int) bool { return d.Buckets[index].StartMinute >= hour*calendar.MinutesPerHour })
	}
	return d.Buckets[findStart(hour):findStart(hour+1)]
}

// SumUntil returns the sums of the buckets that start before endMinute.
func (d Day) SumUntil(endMinute int) figure.Sums {
	var sums figure.Sums
	for _, bucket := range d.Buckets {
		if bucket.StartMinute >= endMinute {
			continue
		}
		if bucket.HasTraffic {
			sums.TrafficDayCount = 1
		}
		sums.Visitors += bucket.Visitors
		sums.DwellVisitors += bucket.DwellVisitors
		sums.DwellMs += bucket.DwellMs
		sums.Transactions += bucket.Transactions
		sums.SalesThousandths += bucket.SalesThousandths
	}
	sums.ReceiptDayCount = min(sums.Transactions, 1)
	switch hasVisitors := sums.Visitors > 0; {
	case hasVisitors && d.HasReceipts():
		sums.CompleteVisitors = sums.Visitors
		sums.CompleteTransactions = sums.Transactions
		sums.CompleteSalesThousandths = sums.SalesThousandths
	case hasVisitors || d.HasReceipts():
		sums.IncompleteDayCount = 1
	}
	return sums
}

// ReadQuarterHours returns the store-days of keys in 15-minute buckets. A store-day without
// data is absent, and the zero Day describes it correctly.
func ReadQuarterHours(ctx context.Context, db *gorm.DB, keys []StoreDate) (map[StoreDate]Day, error) {
	days := make(map[StoreDate]Day, len(keys))
	if len(keys) == 0 {
		return days, nil
	}
	storeIDs, dates := unzipStoreDates(keys)
	query := db.WithContext(ctx).Raw(`
		SELECT store_id, local_date, last_traffic_at, last_receipt_at, quarter_hours
		FROM unnest(?::uuid[], ?::date[]) AS request (store_id, local_date)
		JOIN intraday_metrics USING (store_id, local_date)`, database.NewArray(storeIDs), database.NewArray(dates))
	return days, scanDays(query, func(day Day) {
		day.Buckets = slices.Clone(day.Buckets)
		days[day.StoreDate] = day
	})
}

// VisitHours calls visit with each store-day of dates that has data, in hourly buckets.
// Day.Buckets is valid only during the call.
func VisitHours(ctx context.Context, db *gorm.DB, storeIDs []uuid.UUID, dates calendar.Range, visit func(Day)) error {
	return scanDays(db.WithContext(ctx).Raw(`
		SELECT store_id, local_date, last_traffic_at, last_receipt_at, hours FROM intraday_metrics
		WHERE store_id = ANY(?::uuid[]) AND local_date BETWEEN ? AND ?`,
		database.NewArray(storeIDs), dates.From, dates.To), visit)
}

func scanDays(query *gorm.DB, visit func(Day)) error {
	var day Day
	var lastTrafficAt, lastReceiptAt sql.NullTime
	var encoded sql.RawBytes
	err := database.ScanRows(query, []any{&day.StoreID, &day.Date, &lastTrafficAt, &lastReceiptAt, &encoded}, func() {
		day.LastTrafficAt, day.LastReceiptAt = lastTrafficAt.Time, lastReceiptAt.Time
		day.Buckets = appendBuckets(day.Buckets[:0], encoded)
		visit(day)
	})
	if err != nil {
		return fmt.Errorf("read intraday rollups: %w", err)
	}
	return nil
}

func unzipStoreDates(keys []StoreDate) ([]uuid.UUID, []calendar.Date) {
	return lo.UnzipBy2(lo.Uniq(keys), func(key StoreDate) (uuid.UUID, calendar.Date) { return key.StoreID, key.Date })
}
