package retailstore

import (
	"slices"
	"time"

	"floorsight/server/internal/calendar"
)

// OpeningPeriod is the half-open span of instants of one date's opening hours.
type OpeningPeriod struct {
	Start time.Time
	End   time.Time
}

// findOpeningMinutes returns a weekday's opening hours in wall-clock minutes after its 00:00.
// closeMinute exceeds a day when the store closes after midnight.
func (s Store) findOpeningMinutes(weekday time.Weekday) (openMinute, closeMinute int, isOpen bool) {
	index := slices.IndexFunc(s.OpeningHours, func(hours OpeningHours) bool { return hours.Weekday == weekday })
	if index < 0 {
		return 0, 0, false
	}
	openMinute, closeMinute = parseClockTime(s.OpeningHours[index].Open), parseClockTime(s.OpeningHours[index].Close)
	if closeMinute <= openMinute {
		closeMinute += calendar.MinutesPerDay
	}
	return openMinute, closeMinute, true
}

// IsOpenOn reports whether date's weekday has opening hours.
func (s Store) IsOpenOn(date calendar.Date) bool {
	weekday := date.Weekday()
	return slices.ContainsFunc(s.OpeningHours, func(hours OpeningHours) bool { return hours.Weekday == weekday })
}

// GetOpenHours reports for each wall-clock hour of weekday whether the store is open in part of it.
func (s Store) GetOpenHours(weekday time.Weekday) (openHours [calendar.HoursPerDay]bool) {
	for daysSinceOpening := range 2 {
		openingWeekday := (weekday - time.Weekday(daysSinceOpening) + calendar.DaysPerWeek) % calendar.DaysPerWeek
		openMinute, closeMinute, _ := s.findOpeningMinutes(openingWeekday)
		for hour := range openHours {
			startMinute := daysSinceOpening*calendar.MinutesPerDay + hour*calendar.MinutesPerHour
			if startMinute < closeMinute && startMinute+calendar.MinutesPerHour > openMinute {
				openHours[hour] = true
			}
		}
	}
	return openHours
}

// FindOpeningPeriod returns the opening period that starts on date.
func (s Store) FindOpeningPeriod(date calendar.Date) (period OpeningPeriod, isOpen bool) {
	openMinute, closeMinute, isOpen := s.findOpeningMinutes(date.Weekday())
	if !isOpen {
		return OpeningPeriod{}, false
	}
	return OpeningPeriod{
		Start: s.TimeZone.GetInstant(calendar.LocalTime{Date: date, Minute: openMinute}.GetWallClock()),
		End:   s.TimeZone.GetInstant(calendar.LocalTime{Date: date, Minute: closeMinute}.GetWallClock()),
	}, true
}

// FindOpeningPeriodAt returns the opening period that contains instant. It may have started
// on the day before.
func (s Store) FindOpeningPeriodAt(instant time.Time) (period OpeningPeriod, isOpen bool) {
	date := s.TimeZone.GetDate(instant)
	for _, startDate := range []calendar.Date{date, date.AddDays(-1)} {
		period, isOpen = s.FindOpeningPeriod(startDate)
		if isOpen && !instant.Before(period.Start) && instant.Before(period.End) {
			return period, true
		}
	}
	return OpeningPeriod{}, false
}

// parseClockTime converts HH:mm, which the API has validated, to minutes after 00:00.
func parseClockTime(text string) int {
	clockTime, _ := time.Parse("15:04", text)
	return clockTime.Hour()*calendar.MinutesPerHour + clockTime.Minute()
}
