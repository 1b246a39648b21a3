package calendar

import "time"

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
	// Some zones change their offset within an hour, such as Pacific/Chatham at 02:45.
	const step = MinutesPerQuarterHour * time.Minute
	hours := make([]Hour, 0, HoursPerDay)
	end := z.GetInstant(date.AddDays(1).Time())
	for instant := z.GetInstant(date.Time()); instant.Before(end); instant = instant.Add(step) {
		if hour := z.GetHour(instant); len(hours) == 0 || hours[len(hours)-1] != hour {
			hours = append(hours, hour)
		}
	}
	return hours
}
