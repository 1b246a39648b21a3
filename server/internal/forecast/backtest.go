package forecast

import (
	"math"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
)

// outcome pairs a past prediction with the traffic that the same stores then recorded.
type outcome struct {
	predicted float64
	actual    float64
}

// runBacktest repeats the forecast from each week of the history window. It sums the stores
// before comparing, so errors that they share add up and independent ones cancel.
func runBacktest(histories []*series, from calendar.Date) []outcome {
	ages := lo.RangeWithSteps(calendar.DaysPerWeek, historyWindowDays, calendar.DaysPerWeek)
	return lo.Flatten(parallel.Map(ages, func(age, _ int) []outcome {
		return computeOutcomes(histories, from.AddDays(-age))
	}))
}

func computeOutcomes(histories []*series, origin calendar.Date) []outcome {
	outcomes := make([]outcome, horizonDays)
	for _, history := range histories {
		// One week suffices here, so that a store with the minimum history has a band.
		dayCount, lastDate := history.measureHistory(origin)
		if dayCount < calendar.DaysPerWeek {
			continue
		}
		storeModel := fitModel(history, lastDate)
		for index := range outcomes {
			date := origin.AddDays(index)
			if visitors, hasData := history.getVisitors(date); hasData {
				outcomes[index].predicted += storeModel.predictVisitors(date)
				outcomes[index].actual += visitors
			}
		}
	}
	return outcomes
}

// computeRelativeMargin returns the error, as a fraction of the prediction, within which
// bandCoverage of the outcomes stayed.
func computeRelativeMargin(outcomes []outcome) float64 {
	var relativeErrors []float64
	for _, day := range outcomes {
		if day.predicted > 0 {
			relativeErrors = append(relativeErrors, math.Abs(day.actual-day.predicted)/day.predicted)
		}
	}
	return computeQuantile(relativeErrors, bandCoverage)
}

// computeErrorPercent returns the sum of absolute errors ÷ the sum of actuals × 100, or nil
// when the outcomes have no visitor.
func computeErrorPercent(outcomes []outcome) *float64 {
	var errorSum, actualSum int64
	for _, day := range outcomes {
		errorSum += roundVisitors(math.Abs(day.actual - day.predicted))
		actualSum += roundVisitors(day.actual)
	}
	return figure.RoundToTenth(figure.NewRatio(100*errorSum, actualSum))
}
