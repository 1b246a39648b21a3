package forecast

import (
	"math"
	"slices"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
)

// outlierFactor times the noise is about two standard deviations of a day's traffic.
const outlierFactor = 2

// model predicts one store's daily traffic.
type model struct {
	history *series
	// medianByWeekday covers the last year. It is 0 for a weekday that is closed or has no data.
	medianByWeekday [calendar.DaysPerWeek]float64
	// recentLevel is the recent traffic as a multiple of medianByWeekday.
	recentLevel float64
	// noise is the median change of a day's level within one week.
	noise      float64
	priorYears []priorYear
}

type priorYear struct {
	offsetDays int
	// growth is the ratio of recent traffic to the traffic offsetDays earlier.
	growth float64
}

// fitModel reads no date after lastDate.
func fitModel(history *series, lastDate calendar.Date) *model {
	m := &model{history: history, medianByWeekday: computeWeekdayMedians(history, lastDate)}
	m.recentLevel, _ = m.computeMedianLevel(lastDate, recentWindowDays)
	m.noise = m.computeNoise(lastDate)
	for year := 1; year <= priorYearCount; year++ {
		offsetDays := year * alignedYearDays
		if growth, ok := m.computeGrowth(lastDate, offsetDays); ok {
			m.priorYears = append(m.priorYears, priorYear{offsetDays: offsetDays, growth: growth})
		}
	}
	return m
}

// predictVisitors averages three estimates: from the aligned day of prior years, from the week
// around that day, and from recent weeks. An estimate that differs from the first by more than
// noise explains is left out, which preserves a peak such as Black Friday.
func (m *model) predictVisitors(date calendar.Date) float64 {
	weekdayMedian := m.medianByWeekday[date.Weekday()]
	dayLevel, weekLevel, ok := m.computePriorYearLevels(date)
	if !ok {
		return weekdayMedian * m.recentLevel
	}
	levels := slices.DeleteFunc([]float64{dayLevel, weekLevel, m.recentLevel}, func(level float64) bool {
		return math.Abs(level-dayLevel) > outlierFactor*m.noise
	})
	return weekdayMedian * lo.Mean(levels)
}

// computePriorYearLevels returns the levels of date's aligned day and of the week centred on
// it, scaled by growth and averaged over prior years. A day without data takes its week's level.
func (m *model) computePriorYearLevels(date calendar.Date) (dayLevel, weekLevel float64, ok bool) {
	var dayLevels, weekLevels []float64
	for _, year := range m.priorYears {
		alignedDate := date.AddDays(-year.offsetDays)
		priorWeekLevel, hasWeek := m.computeMedianLevel(alignedDate.AddDays(calendar.DaysPerWeek/2), calendar.DaysPerWeek)
		if !hasWeek {
			continue
		}
		priorDayLevel, hasDay := m.getLevel(alignedDate)
		if !hasDay {
			priorDayLevel = priorWeekLevel
		}
		dayLevels = append(dayLevels, priorDayLevel*year.growth)
		weekLevels = append(weekLevels, priorWeekLevel*year.growth)
	}
	return lo.Mean(dayLevels), lo.Mean(weekLevels), len(dayLevels) > 0
}

// getLevel returns date's traffic as a multiple of its weekday's median.
func (m *model) getLevel(date calendar.Date) (level float64, ok bool) {
	visitors, hasData := m.history.getVisitors(date)
	weekdayMedian := m.medianByWeekday[date.Weekday()]
	if !hasData || weekdayMedian == 0 {
		return 0, false
	}
	return visitors / weekdayMedian, true
}

func (m *model) computeMedianLevel(lastDate calendar.Date, dayCount int) (level float64, ok bool) {
	levels := make([]float64, 0, dayCount)
	for age := range dayCount {
		if dayLevel, hasLevel := m.getLevel(lastDate.AddDays(-age)); hasLevel {
			levels = append(levels, dayLevel)
		}
	}
	return computeMedian(levels), len(levels) > 0
}

func (m *model) computeNoise(lastDate calendar.Date) float64 {
	changes := make([]float64, 0, historyWindowDays)
	for age := range historyWindowDays - calendar.DaysPerWeek {
		level, hasLevel := m.getLevel(lastDate.AddDays(-age))
		priorLevel, hasPrior := m.getLevel(lastDate.AddDays(-age - calendar.DaysPerWeek))
		if hasLevel && hasPrior {
			changes = append(changes, math.Abs(level-priorLevel))
		}
	}
	return computeMedian(changes)
}

// computeGrowth needs a week of recent days that also have traffic offsetDays earlier.
func (m *model) computeGrowth(lastDate calendar.Date, offsetDays int) (growth float64, ok bool) {
	ratios := make([]float64, 0, recentWindowDays)
	for age := range recentWindowDays {
		level, hasLevel := m.getLevel(lastDate.AddDays(-age))
		priorLevel, _ := m.getLevel(lastDate.AddDays(-age - offsetDays))
		if hasLevel && priorLevel > 0 {
			ratios = append(ratios, level/priorLevel)
		}
	}
	return computeMedian(ratios), len(ratios) >= calendar.DaysPerWeek
}

func computeWeekdayMedians(history *series, lastDate calendar.Date) (medians [calendar.DaysPerWeek]float64) {
	for date := lastDate.AddDays(1 - calendar.DaysPerWeek); date <= lastDate; date++ {
		if !history.isOpenByWeekday[date.Weekday()] {
			continue
		}
		values := make([]float64, 0, alignedYearDays/calendar.DaysPerWeek)
		for age := 0; age < alignedYearDays; age += calendar.DaysPerWeek {
			if visitors, hasData := history.getVisitors(date.AddDays(-age)); hasData {
				values = append(values, visitors)
			}
		}
		medians[date.Weekday()] = computeMedian(values)
	}
	return medians
}
