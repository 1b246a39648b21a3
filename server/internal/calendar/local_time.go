package calendar

import "time"

// The divisions of a wall-clock day.
const (
	HoursPerDay    = 24
	MinutesPerHour = 60
	MinutesPerDay  = HoursPerDay * MinutesPerHour
)

// LocalTime is a wall-clock minute of a date. A Minute of MinutesPerDay is the date's end.
type LocalTime struct {
	Date   Date
	Minute int
}

// GetWallClock returns t labelled as UTC.
func (t LocalTime) GetWallClock() time.Time {
	return t.Date.Time().Add(time.Duration(t.Minute) * time.Minute)
}

// Before reports whether t is earlier than other.
func (t LocalTime) Before(other LocalTime) bool {
	return t.Date < other.Date || t.Date == other.Date && t.Minute < other.Minute
}
