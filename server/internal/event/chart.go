package event

import (
	"time"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
)

const maxHourlyChartDuration = 4 * 24 * time.Hour

// Point is one hour or one day of a Chart.
type Point struct {
	Comparison
	Date calendar.Date
	// Hour is the wall-clock hour in the event's time zone, or nil for a whole day.
	Hour *int
}

// Chart adds up the comparisons of an event's stores over time. A nil Chart discards them.
type Chart struct {
	days []Point
	// hours is nil for a long event, and once a day without times of day was added.
	hours          []Point
	firstHourStart time.Time
}

func newChart(event Event, stores []retailstore.Store) *Chart {
	dates := event.GetDates(stores[0].TimeZone)
	for _, store := range stores {
		storeDates := event.GetDates(store.TimeZone)
		dates = calendar.Range{From: min(dates.From, storeDates.From), To: max(dates.To, storeDates.To)}
	}
	chart := &Chart{}
	for date := dates.From; date <= dates.To; date++ {
		chart.days = append(chart.days, Point{Date: date})
	}
	if event.EndsAt.Sub(event.StartsAt) > maxHourlyChartDuration {
		return chart
	}
	start := event.StartsAt.Truncate(time.Minute).In(event.TimeZone.Location())
	chart.firstHourStart = start.Add(-time.Duration(start.Minute()) * time.Minute)
	for instant := chart.firstHourStart; instant.Before(event.EndsAt); instant = instant.Add(time.Hour) {
		chart.hours = append(chart.hours, Point{Date: calendar.DateOf(instant), Hour: new(instant.Hour())})
	}
	return chart
}

// ListPoints returns a point for each hour where the data allows it, otherwise for each day.
func (c *Chart) ListPoints() []Point {
	if c.hours != nil {
		return c.hours
	}
	return c.days
}

func (c *Chart) needsBuckets() bool {
	return c != nil && c.hours != nil
}

func (c *Chart) addDay(date calendar.Date, comparison Comparison) {
	if c != nil {
		c.days[date-c.days[0].Date].add(comparison)
		c.hours = nil
	}
}

func (c *Chart) addBucket(date calendar.Date, start time.Time, comparison Comparison) {
	if c == nil {
		return
	}
	c.days[date-c.days[0].Date].add(comparison)
	if c.hours != nil {
		c.hours[start.Sub(c.firstHourStart)/time.Hour].add(comparison)
	}
}
