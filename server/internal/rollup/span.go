package rollup

import (
	"slices"

	"floorsight/server/internal/calendar"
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
