package ingest

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

var trafficColumns = []string{"store_id", "source", "recorded_at", "local_time", "has_offset", "area_id", "sensor", "visitors_in", "avg_dwell_ms"}

var upsertTrafficSQL = `
INSERT INTO traffic_records (` + strings.Join(trafficColumns, ", ") + `)
SELECT ?::uuid, ?::text, *
FROM unnest(?::timestamptz[], ?::timestamp[], ?::boolean[], ?::uuid[], ?::text[], ?::integer[], ?::integer[])
ON CONFLICT (store_id, recorded_at, area_id, sensor) DO UPDATE
SET visitors_in = excluded.visitors_in, avg_dwell_ms = excluded.avg_dwell_ms,
    local_time = excluded.local_time, has_offset = excluded.has_offset, source = excluded.source`

const deleteCoveredTrafficSQL = `
DELETE FROM traffic_records AS record
USING unnest(?::date[], ?::uuid[]) AS covered (local_date, area_id)
WHERE record.store_id = ? AND record.recorded_at >= ? AND record.recorded_at < ?
  AND record.local_time::date = covered.local_date AND record.area_id IS NOT DISTINCT FROM covered.area_id`

// trafficRecords implements recordSet.
type trafficRecords []trafficRecord

func (records trafficRecords) listDates() []calendar.Date {
	return lo.UniqMap(records, func(record trafficRecord, _ int) calendar.Date { return record.getDate() })
}

func (records trafficRecords) hasOnlyAreaTraffic() bool {
	return lo.EveryBy(records, func(record trafficRecord) bool { return record.areaID.Valid })
}

func (records trafficRecords) writeRecords(tx database.BulkTx, storeID uuid.UUID, options writeOptions) error {
	span := getDateSpan(records.listDates())
	if options.replaceExisting {
		if err := records.deleteCoveredTraffic(tx.DB, storeID, span); err != nil {
			return err
		}
	}
	// COPY is faster than an upsert, but fails on a stored key.
	var hasStoredRecords bool
	if err := tx.Raw("SELECT EXISTS (?)", selectRecords(tx.DB, storeID, Traffic, span)).Scan(&hasStoredRecords).Error; err != nil {
		return fmt.Errorf("check for stored traffic records: %w", err)
	}
	if hasStoredRecords {
		return records.upsertRecords(tx.DB, storeID, options.source)
	}
	return records.copyRecords(tx, storeID, options.source)
}

func (records trafficRecords) copyRecords(tx database.BulkTx, storeID uuid.UUID, source string) error {
	err := tx.CopyRows("traffic_records", trafficColumns, len(records), func(index int) []any {
		record := &records[index]
		return []any{
			[16]byte(storeID), source, record.instant, record.localTime, record.hasOffset,
			record.areaID, record.sensor, record.visitorsIn, record.avgDwellMs,
		}
	})
	if err != nil {
		return fmt.Errorf("insert traffic records: %w", err)
	}
	return nil
}

func (records trafficRecords) upsertRecords(tx *gorm.DB, storeID uuid.UUID, source string) error {
	err := tx.Exec(upsertTrafficSQL, storeID, source,
		database.NewColumn(records, func(record trafficRecord) time.Time { return record.instant }),
		database.NewColumn(records, func(record trafficRecord) time.Time { return record.localTime }),
		database.NewColumn(records, func(record trafficRecord) bool { return record.hasOffset }),
		database.NewColumn(records, func(record trafficRecord) pgtype.UUID { return record.areaID }),
		database.NewColumn(records, func(record trafficRecord) string { return record.sensor }),
		database.NewColumn(records, func(record trafficRecord) int64 { return record.visitorsIn }),
		database.NewColumn(records, func(record trafficRecord) pgtype.Int8 { return record.avgDwellMs }),
	).Error
	if err != nil {
		return fmt.Errorf("upsert traffic records: %w", err)
	}
	return nil
}

// deleteCoveredTraffic deletes the stored traffic of each area and date that records cover.
func (records trafficRecords) deleteCoveredTraffic(tx *gorm.DB, storeID uuid.UUID, span calendar.Range) error {
	type areaDate struct {
		areaID pgtype.UUID
		date   calendar.Date
	}
	covered := lo.UniqMap(records, func(record trafficRecord, _ int) areaDate {
		return areaDate{areaID: record.areaID, date: record.getDate()}
	})
	start, end := span.GetInstantBounds()
	err := tx.Exec(deleteCoveredTrafficSQL,
		database.NewColumn(covered, func(key areaDate) time.Time { return key.date.Time() }),
		database.NewColumn(covered, func(key areaDate) pgtype.UUID { return key.areaID }),
		storeID, start, end,
	).Error
	if err != nil {
		return fmt.Errorf("delete replaced traffic records: %w", err)
	}
	return nil
}
