package calendar

import "time"

// DaysPerWeek is the length of a week, which starts on Monday.
const DaysPerWeek = 7

// Granularity is the length of a calendar period.
type Granularity string

// The granularities, as the API spells them.
const (
	Day   Granularity = "day"
	Week  Granularity = "week"
	Month Granularity = "month"
	Year  Granularity = "year"
)

// GetPeriod returns the whole day, week, month or year that contains date.
func (g Granularity) GetPeriod(date Date) Range {
	year, month, _ := date.Time().Date()
	switch g {
	case Week:
		daysSinceMonday := int(date.Weekday()-time.Monday+DaysPerWeek) % DaysPerWeek
		monday := date.AddDays(-daysSinceMonday)
		return Range{From: monday, To: monday.AddDays(DaysPerWeek - 1)}
	case Month:
		return Range{From: NewDate(year, month, 1), To: NewDate(year, month+1, 0)}
	case Year:
		return Range{From: NewDate(year, time.January, 1), To: NewDate(year, time.December, 31)}
	default:
		return Range{From: date, To: date}
	}
}

// Split returns the periods that overlap r, in order and clipped to r.
func (r Range) Split(granularity Granularity) []Range {
	var buckets []Range
	for from := r.From; from <= r.To; {
		to := min(granularity.GetPeriod(from).To, r.To)
		buckets = append(buckets, Range{From: from, To: to})
		from = to.AddDays(1)
	}
	return buckets
}

// TrimToPeriods returns the part of r that consists of whole periods. It may be empty.
func (r Range) TrimToPeriods(granularity Granularity) Range {
	return Range{
		From: granularity.GetPeriod(r.From.AddDays(-1)).To.AddDays(1),
		To:   granularity.GetPeriod(r.To.AddDays(1)).From.AddDays(-1),
	}
}

// EmptyRange contains no date.
var EmptyRange = Range{To: -1}

// IsEmpty reports whether r contains no date.
func (r Range) IsEmpty() bool {
	return r.To < r.From
}
