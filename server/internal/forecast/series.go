package forecast

import (
	"slices"
	"time"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
)

type dailyTraffic struct {
	visitors float64
	hasData  bool
}

// series holds one store's traffic on finished days.
type series struct {
	store retailstore.Store
	dates calendar.Range
	days  []dailyTraffic

	isOpenByWeekday [calendar.DaysPerWeek]bool
}

func newSeries(store retailstore.Store, dates calendar.Range) *series {
	return &series{
		store:           store,
		dates:           dates,
		days:            make([]dailyTraffic, max(0, dates.CountDays())),
		isOpenByWeekday: findOpenWeekdays(store),
	}
}

// findOpenWeekdays marks each weekday that an opening period overlaps, including the one after
// an overnight period. Without any opening hours it marks all, so that the traffic decides.
func findOpenWeekdays(store retailstore.Store) (isOpen [calendar.DaysPerWeek]bool) {
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		openHours := store.GetOpenHours(weekday)
		isOpen[weekday] = len(store.OpeningHours) == 0 || slices.Contains(openHours[:], true)
	}
	return isOpen
}

// setVisitors ignores a date outside s.dates.
func (s *series) setVisitors(date calendar.Date, visitors float64) {
	if s.dates.Contains(date) {
		s.days[date-s.dates.From] = dailyTraffic{visitors: visitors, hasData: true}
	}
}

func (s *series) getVisitors(date calendar.Date) (visitors float64, hasData bool) {
	if !s.dates.Contains(date) {
		return 0, false
	}
	day := s.days[date-s.dates.From]
	return day.visitors, day.hasData
}

// measureHistory examines the historyWindowDays before origin. dayCount is the number of days
// that have data or are closed days directly after one; lastDate is the newest such day.
func (s *series) measureHistory(origin calendar.Date) (dayCount int, lastDate calendar.Date) {
	isCovered := false
	for date := origin.AddDays(-historyWindowDays); date < origin; date++ {
		_, hasData := s.getVisitors(date)
		isCovered = hasData || (isCovered && !s.isOpenByWeekday[date.Weekday()])
		if isCovered {
			dayCount++
			lastDate = date
		}
	}
	return dayCount, lastDate
}
