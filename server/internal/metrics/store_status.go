package metrics

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// silenceTimeout allows for an hourly feed, whose newest record is up to two hours old.
const silenceTimeout = 2 * time.Hour

// OpeningStatus places the present in a store's opening hours.
type OpeningStatus string

// The opening statuses, as the API spells them.
const (
	Open        OpeningStatus = "open"
	OpensLater  OpeningStatus = "opensLater"
	Closed      OpeningStatus = "closed"
	ClosedToday OpeningStatus = "closedToday"
)

// StoreStatus describes a store and its feeds at the present.
type StoreStatus struct {
	Today   calendar.Date
	Opening OpeningStatus
	// OpeningTime is HH:mm: the opening time for OpensLater, "" for ClosedToday, else the closing time.
	OpeningTime     string
	LastRecords     rollup.LastRecords
	LatestDataDate  *calendar.Date
	IsTrafficSilent bool
	IsPOSSilent     bool
}

// readStoreStatuses returns the status of each of stores, in the same order.
func readStoreStatuses(ctx context.Context, db *gorm.DB, stores []retailstore.Store, now time.Time) ([]StoreStatus, error) {
	storeIDs := retailstore.ListStoreIDs(stores)
	lastRecords, err := rollup.ReadLastRecords(ctx, db, storeIDs, getHistoryDates(now))
	if err != nil {
		return nil, err
	}
	idsWithoutTraffic := lo.Filter(storeIDs, func(id uuid.UUID, _ int) bool { return lastRecords[id].TrafficAt.IsZero() })
	lastAreaTraffic, err := rollup.ReadLastAreaTraffic(ctx, db, idsWithoutTraffic, getHistoryDates(now))
	if err != nil {
		return nil, err
	}
	overdueStores := lo.Filter(stores, func(store retailstore.Store, _ int) bool {
		return isFeedSilent(store, lastRecords[store.ID].TrafficAt, true, now)
	})
	isPushed, err := findPushedTraffic(ctx, db, retailstore.ListStoreIDs(overdueStores), lastRecords)
	if err != nil {
		return nil, err
	}

	return lo.Map(stores, func(store retailstore.Store, _ int) StoreStatus {
		last := lastRecords[store.ID]
		status := StoreStatus{
			Today:           store.TimeZone.GetDate(now),
			LastRecords:     last,
			LatestDataDate:  findLocalDate(store, lo.Latest(last.TrafficAt, last.ReceiptAt, lastAreaTraffic[store.ID])),
			IsTrafficSilent: isFeedSilent(store, last.TrafficAt, isPushed[store.ID], now),
			IsPOSSilent:     isFeedSilent(store, last.ReceiptAt, false, now),
		}
		status.Opening, status.OpeningTime = describeOpening(store, now)
		return status
	}), nil
}

// getHistoryDates returns every date that has begun in some time zone, so that a record with
// a mistyped year does not count as the newest.
func getHistoryDates(now time.Time) calendar.Range {
	return calendar.Range{To: calendar.DateOf(now.UTC()).AddDays(1)}
}

func findLocalDate(store retailstore.Store, instant time.Time) *calendar.Date {
	if instant.IsZero() {
		return nil
	}
	return new(store.TimeZone.GetDate(instant))
}

// isFeedSilent reports whether an open store has gone silenceTimeout without a record. Unless
// isLive, a feed that has sent nothing since the store opened may be an overnight import.
func isFeedSilent(store retailstore.Store, lastRecordAt time.Time, isLive bool, now time.Time) bool {
	if lastRecordAt.IsZero() || now.Sub(lastRecordAt) <= silenceTimeout {
		return false
	}
	period, isOpen := store.FindOpeningPeriodAt(now)
	_, wasOpen := store.FindOpeningPeriodAt(now.Add(-silenceTimeout))
	return isOpen && wasOpen && (isLive || lastRecordAt.After(period.Start))
}

// findPushedTraffic reports which stores received their newest traffic record from the ingest API.
func findPushedTraffic(ctx context.Context, db *gorm.DB, storeIDs []uuid.UUID, lastRecords map[uuid.UUID]rollup.LastRecords) (map[uuid.UUID]bool, error) {
	isPushed := map[uuid.UUID]bool{}
	if len(storeIDs) == 0 {
		return isPushed, nil
	}
	instants := lo.Map(storeIDs, func(id uuid.UUID, _ int) time.Time { return lastRecords[id].TrafficAt })
	query := db.WithContext(ctx).Raw(`
		SELECT store_id FROM unnest(?::uuid[], ?::timestamptz[]) AS last_record (store_id, recorded_at)
		JOIN traffic_records USING (store_id, recorded_at)
		WHERE source = 'api'`, database.NewArray(storeIDs), database.NewArray(instants))
	var storeID uuid.UUID
	if err := database.ScanRows(query, []any{&storeID}, func() { isPushed[storeID] = true }); err != nil {
		return nil, fmt.Errorf("find pushed traffic: %w", err)
	}
	return isPushed, nil
}

func describeOpening(store retailstore.Store, now time.Time) (status OpeningStatus, clockTime string) {
	formatTime := func(instant time.Time) string { return store.TimeZone.GetLocalTime(instant).FormatClockTime() }
	if period, isOpen := store.FindOpeningPeriodAt(now); isOpen {
		return Open, formatTime(period.End)
	}
	period, opensToday := store.FindOpeningPeriod(store.TimeZone.GetDate(now))
	switch {
	case !opensToday:
		return ClosedToday, ""
	case now.Before(period.Start):
		return OpensLater, formatTime(period.Start)
	default:
		return Closed, formatTime(period.End)
	}
}
