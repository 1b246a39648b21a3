package calendar_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/fixture"
)

func TestShiftMovesRange(t *testing.T) {
	testCases := []struct {
		name            string
		comparison      calendar.Comparison
		dates, expected string
	}{
		{"a month goes back a month", calendar.PreviousPeriod, "2024-03-01/2024-03-31", "2024-02-01/2024-02-29"},
		{"a short month goes back to a whole longer one", calendar.PreviousPeriod, "2024-02-01/2024-02-29", "2024-01-01/2024-01-31"},
		{"a quarter goes back a quarter", calendar.PreviousPeriod, "2024-01-01/2024-03-31", "2023-10-01/2023-12-31"},
		{"another range goes back by its day count", calendar.PreviousPeriod, "2024-03-10/2024-03-16", "2024-03-03/2024-03-09"},
		{"February goes back to a whole leap February", calendar.PreviousYear, "2025-02-01/2025-02-28", "2024-02-01/2024-02-29"},
		{"another range keeps its dates in the previous year", calendar.PreviousYear, "2025-02-10/2025-02-28", "2024-02-10/2024-02-28"},
		{"29 February becomes 28 February", calendar.PreviousYear, "2024-02-29/2024-02-29", "2023-02-28/2023-02-28"},
		{"the same weekdays are 364 days back", calendar.PreviousYearSameWeekday, "2024-03-01/2024-03-31", "2023-03-03/2023-04-02"},
		{"the previous week is 7 days back", calendar.PreviousWeek, "2024-03-02/2024-03-02", "2024-02-24/2024-02-24"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			dates := fixture.ParseRange(testCase.dates)

			assert.Equal(t, fixture.ParseRange(testCase.expected), calendar.NewShift(dates, testCase.comparison).MoveRange(dates))
		})
	}
}

func TestShiftStopsABucketAtTheEndOfTheMonth(t *testing.T) {
	shift := calendar.NewShift(fixture.ParseRange("2024-03-01/2024-03-31"), calendar.PreviousPeriod)

	assert.Equal(t, fixture.ParseRange("2024-02-25/2024-02-29"), shift.MoveRange(fixture.ParseRange("2024-03-25/2024-03-31")))
}

func TestWeeksStartOnMondayAndAreClipped(t *testing.T) {
	expected := []calendar.Range{fixture.ParseRange("2024-12-28/2024-12-29"), fixture.ParseRange("2024-12-30/2025-01-05"), fixture.ParseRange("2025-01-06/2025-01-06")}

	assert.Equal(t, expected, fixture.ParseRange("2024-12-28/2025-01-06").Split(calendar.Week))
}

func TestSplitCoversEachDateOnce(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for _, granularity := range []calendar.Granularity{calendar.Day, calendar.Week, calendar.Month, calendar.Year} {
		for range 50 {
			from := calendar.NewDate(2023, time.January, random.IntN(800))
			dates := calendar.Range{From: from, To: from.AddDays(random.IntN(800))}

			nextDate := dates.From
			for _, bucket := range dates.Split(granularity) {
				require.Equal(t, nextDate, bucket.From, "%s buckets of %v", granularity, dates)
				nextDate = bucket.To.AddDays(1)
			}
			require.Equal(t, dates.To.AddDays(1), nextDate, "%s buckets of %v", granularity, dates)
		}
	}
}
