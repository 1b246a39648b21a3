package ingest

import (
	"iter"

	"github.com/jackc/pgx/v5/pgtype"
)

// trafficRecord is a valid traffic row. An areaID that is not Valid means the whole store.
type trafficRecord struct {
	recordTime
	areaID     pgtype.UUID
	sensor     string
	visitorsIn int64
	avgDwellMs pgtype.Int8
}

// trafficKey identifies a traffic record within a store.
type trafficKey struct {
	unixMicro int64
	areaID    pgtype.UUID
	sensor    string
}

func (r trafficRecord) getKey() trafficKey {
	return trafficKey{unixMicro: r.instant.UnixMicro(), areaID: r.areaID, sensor: r.sensor}
}

// validateTraffic returns a record or an error for each row. The records' keys are unique.
func validateTraffic(rules storeRules, rows iter.Seq[*row]) (trafficRecords, []RowError) {
	var records trafficRecords
	var rowErrors []RowError
	rowNumbersByKey := map[trafficKey]int{}
	seenAmbiguousKeys := map[trafficKey]bool{}
	for source := range rows {
		record, rowError := parseTrafficRow(rules, source, seenAmbiguousKeys)
		if earlierRow, ok := rowNumbersByKey[record.getKey()]; ok && rowError == nil {
			rowError = newRowError(source.rowPosition, RowError{Code: codeDuplicateRecord, Field: "sensor", Value: record.sensor, OtherRow: earlierRow})
		}
		if rowError != nil {
			rowErrors = append(rowErrors, *rowError)
			continue
		}
		rowNumbersByKey[record.getKey()] = source.number
		records = append(records, record)
	}
	return records, rowErrors
}

// parseTrafficRow converts one row. In the hour that DST repeats, a key's first row takes
// the earlier instant and is added to seenAmbiguousKeys; its next row takes the later one.
func parseTrafficRow(rules storeRules, source *row, seenAmbiguousKeys map[trafficKey]bool) (trafficRecord, *RowError) {
	parser := newRowParser(rules, source)
	times := parser.parseTimes("periodStart")
	parser.requireValue("visitorsIn")
	record := trafficRecord{
		visitorsIn: parser.parseCount("visitorsIn", codeInvalidCount).Int64,
		avgDwellMs: parser.parseDwell(),
		areaID:     parser.parseArea(),
		sensor:     parser.parseText("sensor"),
	}
	hasUnknownArea := source.getCell("area") != "" && !record.areaID.Valid
	if len(times) == 0 || hasUnknownArea {
		return record, parser.err
	}
	record.recordTime = times[0]
	if len(times) > 1 {
		earlierKey := record.getKey()
		if seenAmbiguousKeys[earlierKey] {
			record.recordTime = times[1]
		}
		seenAmbiguousKeys[earlierKey] = true
	}
	return record, parser.err
}
