package forecast

import (
	"math"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
)

const (
	noData      = -1
	sundayIndex = 6
)

var monday = calendar.NewDate(2025, time.November, 17)

// generator returns a date's visitor count, or noData.
type generator func(date calendar.Date) float64

func newConstantGenerator(visitors float64) generator {
	return func(calendar.Date) float64 { return visitors }
}

// newNoisyGenerator has a mean of 1,000 and a standard deviation of 100.
func newNoisyGenerator(seed uint64) generator {
	return func(date calendar.Date) float64 {
		return math.Round(1000 + 100*rand.New(rand.NewPCG(seed, uint64(date))).NormFloat64())
	}
}

// replaceDays overrides the dates from firstOffset to lastOffset days after monday.
func (generate generator) replaceDays(firstOffset, lastOffset int, visitors float64) generator {
	dates := calendar.Range{From: monday.AddDays(firstOffset), To: monday.AddDays(lastOffset)}
	return func(date calendar.Date) float64 { return lo.Ternary(dates.Contains(date), visitors, generate(date)) }
}

func (generate generator) replaceSundays(visitors float64) generator {
	return func(date calendar.Date) float64 {
		return lo.Ternary(date.Weekday() == time.Sunday, visitors, generate(date))
	}
}

// generateSeries returns the dayCount days before monday.
func generateSeries(dayCount int, generate generator, openingHours ...retailstore.OpeningHours) *series {
	dates := calendar.Range{From: monday.AddDays(-dayCount), To: monday.AddDays(-1)}
	history := newSeries(retailstore.Store{OpeningHours: openingHours}, dates)
	for date := dates.From; date <= dates.To; date++ {
		if visitors := generate(date); visitors != noData {
			history.setVisitors(date, visitors)
		}
	}
	return history
}

func listHoursWithoutSunday(closeTime string) (openingHours []retailstore.OpeningHours) {
	for weekday := time.Monday; weekday <= time.Saturday; weekday++ {
		openingHours = append(openingHours, retailstore.OpeningHours{Weekday: weekday, Open: "09:00", Close: closeTime})
	}
	return openingHours
}

func forecastStores(histories ...*series) Forecast {
	return computeForecast(histories, monday)
}

func TestPrediction(t *testing.T) {
	t.Parallel()
	steady := newConstantGenerator(100)
	fridayPeak := steady.replaceDays(-360, -360, 500)

	for _, testCase := range []struct {
		name         string
		history      *series
		expectedWeek []int64
	}{
		{"repeats the weekday pattern", generateSeries(28, steady.replaceSundays(40)), []int64{100, 100, 100, 100, 100, 100, 40}},
		{"follows a new level", generateSeries(90, steady.replaceDays(-21, -1, 150)), []int64{150, 150, 150, 150, 150, 150, 150}},
		{"ignores a recent outlier", generateSeries(60, steady.replaceDays(-3, -3, 900)), []int64{100, 100, 100, 100, 100, 100, 100}},
		{"does not read a gap as 0", generateSeries(90, steady.replaceDays(-40, -1, noData)), []int64{100, 100, 100, 100, 100, 100, 100}},
		{"repeats last year's peak on its weekday", generateSeries(500, fridayPeak), []int64{100, 100, 100, 100, 500, 100, 100}},
		{"scales last year by growth", generateSeries(500, fridayPeak.replaceDays(-200, -1, 120)), []int64{120, 120, 120, 120, 600, 120, 120}},
		{"averages two prior years", generateSeries(800, fridayPeak), []int64{100, 100, 100, 100, 300, 100, 100}},
		{"bridges a gap in last year", generateSeries(500, steady.replaceDays(-364, -340, noData)), []int64{100, 100, 100, 100, 100, 100, 100}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			firstWeek := forecastStores(testCase.history).Points[:calendar.DaysPerWeek]

			assert.Equal(t, testCase.expectedWeek, lo.Map(firstWeek, func(point Point, _ int) int64 { return point.Value }))
		})
	}
}

func TestClosedWeekday(t *testing.T) {
	t.Parallel()
	generate := newConstantGenerator(100).replaceSundays(8)

	for closeTime, expected := range map[string]int64{"21:00": 0, "00:00": 0, "02:00": 8} {
		t.Run("after closing at "+closeTime, func(t *testing.T) {
			result := forecastStores(generateSeries(500, generate, listHoursWithoutSunday(closeTime)...))

			assert.Equal(t, expected, result.Points[sundayIndex].Value)
		})
	}
}

func TestRequiredHistory(t *testing.T) {
	t.Parallel()
	steady := newConstantGenerator(100)
	hours := listHoursWithoutSunday("21:00")

	t.Run("27 days give no forecast", func(t *testing.T) {
		expected := Forecast{ExcludedStores: []ExcludedStore{{HistoryDayCount: 27}}}

		assert.Equal(t, expected, forecastStores(generateSeries(27, steady)))
	})

	t.Run("closed days count as history", func(t *testing.T) {
		assert.Len(t, forecastStores(generateSeries(28, steady.replaceSundays(noData), hours...)).Points, 14)
	})

	t.Run("data older than 13 weeks does not count", func(t *testing.T) {
		result := forecastStores(generateSeries(500, steady.replaceDays(-91, -1, noData), hours...))

		assert.Zero(t, result.ExcludedStores[0].HistoryDayCount)
	})
}

func TestSelection(t *testing.T) {
	t.Parallel()
	result := forecastStores(
		generateSeries(500, newConstantGenerator(100).replaceDays(-2, -2, noData)),
		generateSeries(40, newConstantGenerator(30).replaceDays(-5, -1, noData)),
		generateSeries(10, newConstantGenerator(7)),
	)

	t.Run("sums the stores that have enough history", func(t *testing.T) {
		assert.Equal(t, Point{Date: monday, Value: 130, LowerBound: 130, UpperBound: 130}, result.Points[0])
	})

	t.Run("an actual counts the included stores without data", func(t *testing.T) {
		assert.Equal(t, Actual{Date: monday.AddDays(-1), Value: new(int64(100)), MissingStoreCount: 1}, result.Actuals[27])
	})

	t.Run("an actual without any data is nil", func(t *testing.T) {
		assert.Nil(t, result.Actuals[26].Value)
	})

	t.Run("an outage is not a forecast error", func(t *testing.T) {
		assert.Equal(t, new(0.0), result.RecentErrorPercent)
	})
}

func TestRecentError(t *testing.T) {
	t.Parallel()

	t.Run("is the sum of absolute errors over the sum of actuals", func(t *testing.T) {
		// Three backtests cover 35 days, the last day twice: 2 × 250 ÷ (3,500 + 2 × 250).
		result := forecastStores(generateSeries(28, newConstantGenerator(100).replaceDays(-1, -1, 350)))

		assert.Equal(t, new(12.5), result.RecentErrorPercent)
	})

	t.Run("is nil without visitors", func(t *testing.T) {
		assert.Nil(t, forecastStores(generateSeries(28, newConstantGenerator(0))).RecentErrorPercent)
	})
}

func TestBandCoversAbout80Percent(t *testing.T) {
	t.Parallel()
	const trialCount = 60

	for _, testCase := range []struct {
		name       string
		dayCount   int
		storeSeeds []uint64
	}{
		{"minimum history", 28, []uint64{1000}},
		{"two prior years", 900, []uint64{1000}},
		{"independent stores", 200, []uint64{1000, 2000, 3000, 4000}},
		{"correlated stores", 200, []uint64{1000, 1000, 1000, 1000}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			coveredCount := 0
			for trial := range uint64(trialCount) {
				generators := lo.Map(testCase.storeSeeds, func(seed uint64, _ int) generator { return newNoisyGenerator(seed + trial) })
				histories := lo.Map(generators, func(generate generator, _ int) *series { return generateSeries(testCase.dayCount, generate) })
				coveredCount += lo.CountBy(forecastStores(histories...).Points, func(point Point) bool {
					actual := lo.SumBy(generators, func(generate generator) int64 { return int64(generate(point.Date)) })
					return point.LowerBound <= actual && actual <= point.UpperBound
				})
			}

			assert.InDelta(t, 0.8, float64(coveredCount)/(trialCount*horizonDays), 0.07)
		})
	}
}
