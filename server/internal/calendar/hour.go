package calendar

import (
	"slices"
	"time"
)

// Hour is one occurrence of a wall-clock hour. An hour that DST repeats occurs with two offsets.
type Hour struct {
	Hour             int
	UTCOffsetMinutes int
}

// GetHour returns the hour that clocks in z show at instant.
func (z TimeZone) GetHour(instant time.Time) Hour {
	offset := z.getOffset(instant)
	return Hour{Hour: instant.UTC().Add(offset).Hour(), UTCOffsetMinutes: int(offset.Minutes())}
}

// ListHours returns the hours of date in z, in order. A DST change removes or repeats one.
func (z TimeZone) ListHours(date Date) []Hour {
	start, end := z.GetInstant(date.Time()), z.GetInstant(date.AddDays(1).Time())
	step := time.Hour
	if end.Sub(start) != HoursPerDay*time.Hour {
		// Some zones change their offset within an hour, such as Pacific/Chatham at 02:45.
		step = MinutesPerQuarterHour * time.Minute
	}
	hours := make([]Hour, 0, HoursPerDay)
	for instant := start; instant.Before(end); instant = instant.Add(step) {
		hours = append(hours, z.GetHour(instant))
	}
	return slices.Compact(hours)
}
