package metrics

import (
	"math/big"
	"time"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// HourlyPoint holds the visitors of an hour, and of the same wall-clock hour of the earlier
// date. A count is nil without a traffic record.
type HourlyPoint struct {
	Hour          int
	Visitors      *int64
	PriorVisitors *int64
	IsRunning     bool
}

// ComputeChange returns the change in percent. It is nil while the hour is running, because
// PriorVisitors covers a whole hour.
func (p HourlyPoint) ComputeChange() *big.Rat {
	if p.IsRunning || p.Visitors == nil || p.PriorVisitors == nil {
		return nil
	}
	return figure.ComputeChange(figure.NewCount(*p.Visitors), figure.NewCount(*p.PriorVisitors))
}

// buildHourlyPoints returns date's hours from the first to the last one in which the store is
// open or one of the days has visitors.
func buildHourlyPoints(store retailstore.Store, date calendar.Date, current, prior rollup.Day, now time.Time) []HourlyPoint {
	isToday, runningHour := store.TimeZone.GetDate(now) == date, store.TimeZone.GetHour(now)
	hours := store.TimeZone.ListHours(date)
	points := make([]HourlyPoint, len(hours))
	lastComparedHour := -1
	for index, hour := range hours {
		points[index] = HourlyPoint{
			Hour:      hour.Hour,
			Visitors:  sumVisitors(current, hour.Hour, &hour.UTCOffsetMinutes),
			IsRunning: isToday && hour == runningHour,
		}
		if hour.Hour > lastComparedHour {
			points[index].PriorVisitors = sumVisitors(prior, hour.Hour, nil)
			lastComparedHour = hour.Hour
		}
	}

	openHours := store.GetOpenHours(date.Weekday())
	isIdle := func(point HourlyPoint) bool {
		return !openHours[point.Hour] && lo.FromPtr(point.Visitors) == 0 && lo.FromPtr(point.PriorVisitors) == 0
	}
	return lo.DropRightWhile(lo.DropWhile(points, isIdle), isIdle)
}

// sumVisitors returns the visitors of a wall-clock hour, or nil without a traffic record. A nil
// utcOffsetMinutes includes both occurrences of an hour that DST repeats.
func sumVisitors(day rollup.Day, hour int, utcOffsetMinutes *int) *int64 {
	var visitors int64
	hasTraffic := false
	for _, bucket := range day.GetHourBuckets(hour) {
		if bucket.HasTraffic && (utcOffsetMinutes == nil || bucket.UTCOffsetMinutes == *utcOffsetMinutes) {
			visitors += bucket.Visitors
			hasTraffic = true
		}
	}
	if !hasTraffic {
		return nil
	}
	return new(visitors)
}
