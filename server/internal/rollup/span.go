package rollup

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
)

// storedGranularities lists the granularities of the rollup rows, longest first.
var storedGranularities = []calendar.Granularity{calendar.Month, calendar.Week, calendar.Day}

// span is a run of consecutive whole periods, which one index range scan reads.
type span struct {
	granularity calendar.Granularity
	dates       calendar.Range
}

// splitIntoSpans covers dates with whole periods of the first of granularities, and what
// remains at both ends with the following ones.
func splitIntoSpans(dates calendar.Range, granularities []calendar.Granularity) []span {
	if dates.IsEmpty() {
		return nil
	}
	granularity, shorter := granularities[0], granularities[1:]
	whole := dates.TrimToPeriods(granularity)
	if whole.IsEmpty() {
		return splitIntoSpans(dates, shorter)
	}
	return slices.Concat(
		splitIntoSpans(calendar.Range{From: dates.From, To: whole.From.AddDays(-1)}, shorter),
		[]span{{granularity: granularity, dates: whole}},
		splitIntoSpans(calendar.Range{From: whole.To.AddDays(1), To: dates.To}, shorter),
	)
}

// rangeScans collects the spans of one query as parallel arrays.
type rangeScans struct {
	requestIndexes []int
	storeIDs       []uuid.UUID
	granularities  []string
	firstDates     []calendar.Date
	lastDates      []calendar.Date
}

func (r *rangeScans) addSpans(requestIndex int, storeID uuid.UUID, spans []span) {
	for _, span := range spans {
		r.requestIndexes = append(r.requestIndexes, requestIndex)
		r.storeIDs = append(r.storeIDs, storeID)
		r.granularities = append(r.granularities, string(span.granularity))
		r.firstDates = append(r.firstDates, span.dates.From)
		r.lastDates = append(r.lastDates, span.dates.To)
	}
}

// buildQuery aggregates the spans' rows of table by keyColumns, which may name request_index.
func (r *rangeScans) buildQuery(db *gorm.DB, table, keyColumns, aggregatesSQL string) *gorm.DB {
	// OFFSET 0 keeps one index range scan per span; the planner would otherwise hash the whole table.
	return db.Raw(`
		SELECT `+keyColumns+`, `+aggregatesSQL+`
		FROM unnest(?::integer[], ?::uuid[], ?::text[]::granularity[], ?::date[], ?::date[])
			AS span (request_index, span_store_id, span_granularity, first_date, last_date),
		LATERAL (
			SELECT * FROM `+table+`
			WHERE store_id = span_store_id AND granularity = span_granularity
				AND start_date BETWEEN first_date AND last_date
			OFFSET 0
		) AS periods
		GROUP BY `+keyColumns,
		database.NewArray(r.requestIndexes), database.NewArray(r.storeIDs), database.NewArray(r.granularities),
		database.NewArray(r.firstDates), database.NewArray(r.lastDates))
}
