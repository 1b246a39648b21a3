package ingest

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// conversionsSQL maps each distinct stored time of a store to its time in the new zone.
const conversionsSQL = `
WITH conversions (instant, local_time, has_offset, new_instant, new_local_time) AS (
	SELECT * FROM unnest(?::timestamptz[], ?::timestamp[], ?::boolean[], ?::timestamptz[], ?::timestamp[])
)`

// convertTrafficSQL deletes and inserts, because an UPDATE would violate the unique key while
// rows pass each other. Records that get the same key are kept a microsecond apart.
const convertTrafficSQL = conversionsSQL + `,
record AS (DELETE FROM traffic_records WHERE store_id = ? RETURNING *, recorded_at AS instant)
INSERT INTO traffic_records (store_id, source, has_offset, area_id, sensor, visitors_in, avg_dwell_ms, local_time, recorded_at)
SELECT store_id, source, has_offset, area_id, sensor, visitors_in, avg_dwell_ms, new_local_time,
       new_instant + (row_number() OVER same_key - 1) * interval '1 microsecond'
FROM record JOIN conversions USING (instant, local_time, has_offset)
WINDOW same_key AS (PARTITION BY new_instant, area_id, sensor ORDER BY has_offset DESC, local_time DESC, instant)`

const convertReceiptsSQL = conversionsSQL + `
UPDATE transactions AS record SET occurred_at = new_instant, local_time = new_local_time
FROM conversions
WHERE store_id = ?
  AND (record.occurred_at, record.local_time, record.has_offset) = (instant, conversions.local_time, conversions.has_offset)`

// storedTime is a recordTime that GORM can scan.
type storedTime struct {
	Instant   time.Time
	LocalTime time.Time
	HasOffset bool
}

// ConvertTimeZone moves a store's records from previousZone to store.TimeZone and rebuilds
// its rollups. Records that were sent without an offset keep their wall-clock time, and the
// others keep their instant. tx must hold the store's lock.
func ConvertTimeZone(ctx context.Context, tx *gorm.DB, store retailstore.Store, previousZone calendar.TimeZone) error {
	for _, table := range []struct{ name, instantColumn, convertSQL string }{
		{"traffic_records", "recorded_at", convertTrafficSQL},
		{"transactions", "occurred_at", convertReceiptsSQL},
	} {
		var times []storedTime
		err := tx.Table(table.name).Where("store_id = ?", store.ID).
			Select("DISTINCT " + table.instantColumn + " AS instant, local_time, has_offset").Scan(&times).Error
		if err != nil {
			return fmt.Errorf("list times of %s: %w", table.name, err)
		}
		err = tx.Exec(table.convertSQL,
			database.NewColumn(times, func(stored storedTime) time.Time { return stored.Instant }),
			database.NewColumn(times, func(stored storedTime) time.Time { return stored.LocalTime }),
			database.NewColumn(times, func(stored storedTime) bool { return stored.HasOffset }),
			database.NewColumn(times, func(stored storedTime) time.Time { return stored.convertInstant(previousZone, store.TimeZone) }),
			database.NewColumn(times, func(stored storedTime) time.Time { return stored.convertLocalTime(store.TimeZone) }),
			store.ID,
		).Error
		if err != nil {
			return fmt.Errorf("convert times of %s: %w", table.name, err)
		}
	}
	return rollup.RebuildStore(ctx, tx, store.ID)
}

func (t storedTime) convertInstant(previousZone, newZone calendar.TimeZone) time.Time {
	if t.HasOffset {
		return t.Instant
	}
	isSecondOccurrence := t.Instant.After(previousZone.GetInstant(t.LocalTime))
	if instants := newZone.FindInstants(t.LocalTime); isSecondOccurrence && len(instants) > 1 {
		return instants[1]
	}
	return newZone.GetInstant(t.LocalTime)
}

func (t storedTime) convertLocalTime(newZone calendar.TimeZone) time.Time {
	if t.HasOffset {
		return newZone.GetWallClock(t.Instant)
	}
	return t.LocalTime
}
