package metrics

import (
	"time"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/rollup"
)

// hourGrid holds sums by weekday and wall-clock hour. A cell's day counts are the divisors of
// its averages.
type hourGrid [calendar.DaysPerWeek][calendar.HoursPerDay]figure.Sums

// addDay adds a store-day in hourly buckets. It skips records without a time of day, and the
// hours of today for which data may still arrive.
func (g *hourGrid) addDay(day rollup.Day, zone calendar.TimeZone, isComplete bool, now time.Time) {
	var trafficHourCount, receiptHourCount int
	if day.HasTraffic() && !day.HasDateOnlyTraffic(zone) {
		trafficHourCount = countFinishedHours(zone, day.Date, day.LastTrafficAt, now)
	}
	if day.HasReceipts() && !day.HasDateOnlyReceipts(zone) {
		receiptHourCount = countFinishedHours(zone, day.Date, day.LastReceiptAt, now)
	}

	cells := &g[day.Date.Weekday()]
	for hour := range trafficHourCount {
		cells[hour].TrafficDayCount++
	}
	for hour := range receiptHourCount {
		cells[hour].ReceiptDayCount++
	}
	for _, bucket := range day.Buckets {
		hour := bucket.GetHour()
		cell := &cells[hour]
		if hour < trafficHourCount {
			cell.Visitors += bucket.Visitors
		}
		if hour < receiptHourCount {
			cell.Transactions += bucket.Transactions
			cell.SalesThousandths += bucket.SalesThousandths
		}
		if isComplete && hour < min(trafficHourCount, receiptHourCount) {
			cell.CompleteVisitors += bucket.Visitors
			cell.CompleteTransactions += bucket.Transactions
		}
	}
}

func (g *hourGrid) addGrid(other *hourGrid) {
	for weekday := range g {
		for hour, cell := range other[weekday] {
			g[weekday][hour] = g[weekday][hour].Add(cell)
		}
	}
}

func countFinishedHours(zone calendar.TimeZone, date calendar.Date, lastRecordAt, now time.Time) int {
	localNow := zone.GetLocalTime(now)
	if localNow.Date != date {
		return calendar.HoursPerDay
	}
	return min(localNow.Minute/calendar.MinutesPerHour, zone.GetHour(lastRecordAt).Hour+1)
}

func (g *hourGrid) sumCells() figure.Sums {
	var total figure.Sums
	for weekday := range g {
		for _, cell := range g[weekday] {
			total = total.Add(cell)
		}
	}
	return total
}
