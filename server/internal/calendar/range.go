package calendar

import (
	"time"

	"floorsight/server/internal/apperror"
)

const (
	maxRangeYearCount = 10

	maxOffsetEast = 14 * time.Hour
	maxOffsetWest = 12 * time.Hour
)

// Range is a span of dates that includes both ends.
type Range struct {
	From Date
	To   Date
}

// NewRange validates a range from a request: it is not reversed and spans at most 10 years.
func NewRange(from, to Date) (Range, error) {
	if to >= DateOf(from.Time().AddDate(maxRangeYearCount, 0, 0)) {
		return Range{}, apperror.NewForField(apperror.Invalid, "to", "rangeTooLong",
			"range from %s to %s exceeds %d years", from, to, maxRangeYearCount)
	}
	return NewUnlimitedRange(from, to)
}

// NewUnlimitedRange is NewRange without the limit on the span.
func NewUnlimitedRange(from, to Date) (Range, error) {
	if to < from {
		return Range{}, apperror.NewForField(apperror.Invalid, "to", "rangeReversed", "to (%s) is before from (%s)", to, from)
	}
	return Range{From: from, To: to}, nil
}

// CountDays returns the number of dates in r.
func (r Range) CountDays() int {
	return int(r.To-r.From) + 1
}

// Contains reports whether date is in r.
func (r Range) Contains(date Date) bool {
	return r.From <= date && date <= r.To
}

// GetInstantBounds returns a half-open span of instants that contains r in every time zone.
// A query on raw rows uses it to narrow the index scan, and then filters on local_time.
func (r Range) GetInstantBounds() (start, end time.Time) {
	return r.From.Time().Add(-maxOffsetEast), r.To.AddDays(1).Time().Add(maxOffsetWest)
}
