package event

import (
	"time"

	"floorsight/server/internal/calendar"
)

const (
	baselineWeekCount = 4

	bucketMinutes  = calendar.MinutesPerQuarterHour
	bucketDuration = bucketMinutes * time.Minute
	slotsPerDay    = calendar.MinutesPerDay / bucketMinutes
)

// eventDay holds the 15-minute buckets of one local date that start inside an event.
type eventDay struct {
	date calendar.Date
	// baselineDates holds the dates with the same weekday in the 28 days before the event,
	// latest first.
	baselineDates [baselineWeekCount]calendar.Date
	// start is the instant at which the first bucket starts.
	start time.Time
	// slots holds each bucket's wall-clock time, in quarters of an hour after 00:00. A DST
	// change skips or repeats values.
	slots []int
	// isWhole is true when the buckets cover the whole date.
	isWhole bool
}

// listEventDays splits an event into the dates of timeZone.
func listEventDays(event Event, timeZone calendar.TimeZone) []eventDay {
	firstDate := timeZone.GetDate(event.StartsAt)
	var days []eventDay
	instant := event.StartsAt.Add(bucketDuration - time.Nanosecond).Truncate(bucketDuration).In(timeZone.Location())
	for instant.Before(event.EndsAt) {
		day := eventDay{date: calendar.DateOf(instant), start: instant}
		for ; instant.Before(event.EndsAt) && calendar.DateOf(instant) == day.date; instant = instant.Add(bucketDuration) {
			day.slots = append(day.slots, (instant.Hour()*calendar.MinutesPerHour+instant.Minute())/bucketMinutes)
		}
		day.isWhole = calendar.DateOf(day.start.Add(-bucketDuration)) != day.date && calendar.DateOf(instant) != day.date
		firstSameWeekday := firstDate.AddDays(int(day.date-firstDate) % calendar.DaysPerWeek)
		for weekIndex := range day.baselineDates {
			day.baselineDates[weekIndex] = firstSameWeekday.AddDays(-calendar.DaysPerWeek * (weekIndex + 1))
		}
		days = append(days, day)
	}
	return days
}

// isComparableByTotals reports whether d covers each wall-clock time exactly once, so that
// daily totals give the same result as buckets.
func (d eventDay) isComparableByTotals() bool {
	return d.isWhole && len(d.slots) == slotsPerDay
}

// truncateAfter returns d without the buckets that start after instant.
func (d eventDay) truncateAfter(instant time.Time) eventDay {
	bucketCount := max(0, int(instant.Add(bucketDuration).Sub(d.start)/bucketDuration))
	if bucketCount < len(d.slots) {
		d.slots, d.isWhole = d.slots[:bucketCount], false
	}
	return d
}
