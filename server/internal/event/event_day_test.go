package event

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/calendar"
)

// generateEvents returns events of up to 12 days in zones with DST at midnight and fractional offsets.
func generateEvents() []Event {
	zoneNames := []string{"Europe/Berlin", "America/Santiago", "America/Havana", "Australia/Lord_Howe", "Asia/Kathmandu"}
	random := rand.New(rand.NewPCG(1, 2))
	return lo.Times(500, func(index int) Event {
		start := time.Date(2024, time.January, 1, 0, bucketMinutes*random.IntN(366*slotsPerDay), 0, 0, time.UTC)
		return Event{
			StartsAt: start,
			EndsAt:   start.Add(time.Duration(1+random.IntN(12*slotsPerDay)) * bucketDuration),
			TimeZone: lo.Must(calendar.LoadTimeZone(zoneNames[index%len(zoneNames)])),
		}
	})
}

func TestEventDaysCoverEveryBucketOnce(t *testing.T) {
	for _, event := range generateEvents() {
		bucketCount := lo.SumBy(listEventDays(event, event.TimeZone), func(day eventDay) int { return len(day.slots) })

		require.Equal(t, event.EndsAt.Sub(event.StartsAt), time.Duration(bucketCount)*bucketDuration, "%+v", event)
	}
}

func TestBaselineDatesAreTheSameWeekdayBeforeTheEvent(t *testing.T) {
	for _, event := range generateEvents() {
		firstDate := event.GetDates(event.TimeZone).From
		priorDates := lo.RangeFrom(firstDate.AddDays(-28), 28)
		for _, day := range listEventDays(event, event.TimeZone) {
			expected := lo.Filter(priorDates, func(date calendar.Date, _ int) bool { return date.Weekday() == day.date.Weekday() })

			require.ElementsMatch(t, expected, day.baselineDates, "%+v", event)
		}
	}
}
