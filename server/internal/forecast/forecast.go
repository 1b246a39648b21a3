// Package forecast predicts the daily traffic of a selection of stores. docs/forecast.md
// describes the method.
package forecast

import (
	"math"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
)

// RequiredHistoryDays is the history that a store needs within the 13 weeks before a forecast.
const RequiredHistoryDays = 28

const (
	horizonDays       = 2 * calendar.DaysPerWeek
	recentWindowDays  = 4 * calendar.DaysPerWeek
	historyWindowDays = 13 * calendar.DaysPerWeek
	alignedYearDays   = 52 * calendar.DaysPerWeek
	priorYearCount    = 2
	bandCoverage      = 0.8
)

// Forecast covers the StoreCount stores that have enough history. When there are none, only
// ExcludedStores is set.
type Forecast struct {
	StoreCount         int
	ExcludedStores     []ExcludedStore
	Points             []Point
	Actuals            []Actual
	RecentErrorPercent *float64
}

// SumVisitors returns the predicted visitors of all Points.
func (f Forecast) SumVisitors() int64 {
	return lo.SumBy(f.Points, func(point Point) int64 { return point.Value })
}

// ExcludedStore is a store with fewer than RequiredHistoryDays of history.
type ExcludedStore struct {
	Store           retailstore.Store
	HistoryDayCount int
}

// Point is a day's predicted visitor count with its 80% band.
type Point struct {
	Date       calendar.Date
	Value      int64
	LowerBound int64
	UpperBound int64
}

// Actual is a finished day's visitor count, nil when no store has data.
type Actual struct {
	Date  calendar.Date
	Value *int64
	// MissingStoreCount is the number of stores that were open and have no data.
	MissingStoreCount int
}

// computeForecast requires that every series ends before from.
func computeForecast(histories []*series, from calendar.Date) Forecast {
	var result Forecast
	var included []*series
	var models []*model
	for _, history := range histories {
		dayCount, lastDate := history.measureHistory(from)
		if dayCount < RequiredHistoryDays {
			result.ExcludedStores = append(result.ExcludedStores, ExcludedStore{Store: history.store, HistoryDayCount: dayCount})
			continue
		}
		included = append(included, history)
		models = append(models, fitModel(history, lastDate))
	}
	if len(included) == 0 {
		return result
	}

	outcomes := runBacktest(included, from)
	result.StoreCount = len(included)
	result.Points = predictPoints(models, from, computeRelativeMargin(outcomes))
	result.Actuals = sumActuals(included)
	result.RecentErrorPercent = computeErrorPercent(outcomes)
	return result
}

func predictPoints(models []*model, from calendar.Date, relativeMargin float64) []Point {
	points := make([]Point, horizonDays)
	for index := range points {
		date := from.AddDays(index)
		var total float64
		for _, storeModel := range models {
			total += storeModel.predictVisitors(date)
		}
		points[index] = Point{
			Date:       date,
			Value:      roundVisitors(total),
			LowerBound: roundVisitors(total * max(0, 1-relativeMargin)),
			UpperBound: roundVisitors(total * (1 + relativeMargin)),
		}
	}
	return points
}

// sumActuals returns the last recentWindowDays that have ended in every store.
func sumActuals(histories []*series) []Actual {
	lastDate := histories[0].dates.To
	for _, history := range histories {
		lastDate = min(lastDate, history.dates.To)
	}

	actuals := make([]Actual, recentWindowDays)
	for index := range actuals {
		actual := Actual{Date: lastDate.AddDays(index + 1 - recentWindowDays)}
		var total int64
		for _, history := range histories {
			if visitors, hasData := history.getVisitors(actual.Date); hasData {
				total += roundVisitors(visitors)
				actual.Value = &total
			} else if history.isOpenByWeekday[actual.Date.Weekday()] {
				actual.MissingStoreCount++
			}
		}
		actuals[index] = actual
	}
	return actuals
}

func roundVisitors(visitors float64) int64 {
	return int64(math.Round(visitors))
}
