package ingest

import (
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

// trafficRow is a parsed traffic row.
type trafficRow struct {
	trafficRecord
	rowPosition
	err *RowError
	// laterTime is the row's second possible time, in the hour that DST repeats.
	laterTime *recordTime
}

// validateTraffic returns a record or an error for each row. The records' keys are unique. In
// the hour that DST repeats, a key's first row takes the earlier instant and its next row the later.
func validateTraffic(rules storeRules, rowsJSON []byte) (trafficRecords, []RowError) {
	rows := parseRows(rowsJSON, func(source *row) trafficRow { return parseTrafficRow(rules, source) })
	records := make(trafficRecords, 0, len(rows))
	var rowErrors []RowError
	rowNumbersByKey := make(map[trafficKey]int, len(rows))
	seenAmbiguousKeys := map[trafficKey]bool{}
	for _, parsed := range rows {
		if parsed.laterTime != nil {
			earlierKey := parsed.getKey()
			if seenAmbiguousKeys[earlierKey] {
				parsed.recordTime = *parsed.laterTime
			}
			seenAmbiguousKeys[earlierKey] = true
		}
		if earlierRow, ok := rowNumbersByKey[parsed.getKey()]; ok && parsed.err == nil {
			parsed.err = newRowError(parsed.rowPosition, RowError{Code: codeDuplicateRecord, Field: "sensor", Value: parsed.sensor, OtherRow: earlierRow})
		}
		if parsed.err != nil {
			rowErrors = append(rowErrors, *parsed.err)
			continue
		}
		rowNumbersByKey[parsed.getKey()] = parsed.number
		records = append(records, parsed.trafficRecord)
	}
	return records, rowErrors
}

func parseTrafficRow(rules storeRules, source *row) trafficRow {
	parser := newRowParser(rules, source)
	times := parser.parseTimes("periodStart")
	parser.requireValue("visitorsIn")
	record := trafficRecord{
		visitorsIn: parser.parseCount("visitorsIn", codeInvalidCount).Int64,
		avgDwellMs: parser.parseDwell(),
		areaID:     parser.parseArea(),
		sensor:     parser.parseText("sensor"),
	}
	parsed := trafficRow{trafficRecord: record, rowPosition: source.rowPosition, err: parser.err}
	hasUnknownArea := source.getCell("area") != "" && !record.areaID.Valid
	if len(times) == 0 || hasUnknownArea {
		return parsed
	}
	parsed.recordTime = times[0]
	if len(times) > 1 {
		parsed.laterTime = &times[1]
	}
	return parsed
}
