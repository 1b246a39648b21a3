package calendar

import (
	"fmt"
	"time"
)

// The divisions of a wall-clock day.
const (
	HoursPerDay           = 24
	MinutesPerQuarterHour = 15
	MinutesPerHour        = 60
	MinutesPerDay         = HoursPerDay * MinutesPerHour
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

// FormatClockTime returns t's time of day as HH:mm. The date's end is 24:00.
func (t LocalTime) FormatClockTime() string {
	return fmt.Sprintf("%02d:%02d", t.Minute/MinutesPerHour, t.Minute%MinutesPerHour)
}

// GetLocalTime returns the date and minute that clocks in z show at instant.
func (z TimeZone) GetLocalTime(instant time.Time) LocalTime {
	local := instant.In(z.location)
	return LocalTime{Date: DateOf(local), Minute: local.Hour()*MinutesPerHour + local.Minute()}
}

// IsDayStart reports whether instant is the first of its date in z, at which a record without
// a time of day is stored. It is false for the zero time.
func (z TimeZone) IsDayStart(instant time.Time) bool {
	return !instant.IsZero() && instant.Add(-time.Nanosecond).In(z.location).Weekday() != instant.In(z.location).Weekday()
}
