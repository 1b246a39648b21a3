package calendar

import "time"

const (
	monthsPerYear = 12
	weeksPerYear  = 52
)

// Comparison names the earlier period with which a range is compared.
type Comparison string

// The comparisons, as the API spells them.
const (
	NoComparison            Comparison = "none"
	PreviousWeek            Comparison = "previousWeek"
	PreviousPeriod          Comparison = "previousPeriod"
	PreviousYear            Comparison = "previousYear"
	PreviousYearSameWeekday Comparison = "previousYearSameWeekday"
)

// Shift moves dates back by a number of days or a number of months.
type Shift struct {
	dayCount   int
	monthCount int
}

// NewShift returns the shift from dates to its comparison period. The same shift applies to
// each bucket of dates, so that the buckets of both periods pair up by index.
func NewShift(dates Range, comparison Comparison) Shift {
	switch comparison {
	case PreviousWeek:
		return Shift{dayCount: DaysPerWeek}
	case PreviousPeriod:
		if dates.isWholeMonths() {
			return Shift{monthCount: len(dates.Split(Month))}
		}
		return Shift{dayCount: dates.CountDays()}
	case PreviousYear:
		return Shift{monthCount: monthsPerYear}
	case PreviousYearSameWeekday:
		return Shift{dayCount: weeksPerYear * DaysPerWeek}
	default:
		return Shift{}
	}
}

// MoveDate shifts date. When the target month is too short for its day of the month, the
// result is that month's last day and isClamped is true.
func (s Shift) MoveDate(date Date) (moved Date, isClamped bool) {
	if s.monthCount == 0 {
		return date.AddDays(-s.dayCount), false
	}
	year, month, day := date.Time().Date()
	targetMonth := Month.GetPeriod(NewDate(year, month-time.Month(s.monthCount), 1))
	moved = targetMonth.From.AddDays(day - 1)
	return min(moved, targetMonth.To), moved > targetMonth.To
}

// MoveRange shifts dates. In a shift by months, whole months stay whole months.
func (s Shift) MoveRange(dates Range) Range {
	from, _ := s.MoveDate(dates.From)
	to, _ := s.MoveDate(dates.To)
	if s.monthCount > 0 && dates.isWholeMonths() {
		to = Month.GetPeriod(to).To
	}
	return Range{From: from, To: to}
}

func (r Range) isWholeMonths() bool {
	return r.TrimToPeriods(Month) == r
}
