package retailstore_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/retailstore"
)

var saturdayNightStore = retailstore.Store{
	TimeZone:     lo.Must(calendar.LoadTimeZone("Europe/Berlin")),
	OpeningHours: []retailstore.OpeningHours{{Weekday: time.Saturday, Open: "21:30", Close: "04:00"}},
}

func TestFindOpeningPeriodAt(t *testing.T) {
	for instant, expected := range map[string]bool{
		"2024-03-02T03:00:00+01:00": false,
		"2024-03-02T21:29:59+01:00": false,
		"2024-03-02T21:30:00+01:00": true,
		"2024-03-03T03:59:59+01:00": true,
		"2024-03-03T04:00:00+01:00": false,
	} {
		_, isOpen := saturdayNightStore.FindOpeningPeriodAt(fixture.ParseInstant(instant))

		assert.Equal(t, expected, isOpen, instant)
	}
}

func TestOpeningPeriodFollowsTheWallClockAcrossDST(t *testing.T) {
	period, _ := saturdayNightStore.FindOpeningPeriod(calendar.NewDate(2024, time.March, 30))

	assert.Equal(t, 5*time.Hour+30*time.Minute, period.End.Sub(period.Start))
}

func TestOpenHoursContinueIntoTheNextWeekday(t *testing.T) {
	assert.Equal(t, [24]bool{21: true, 22: true, 23: true}, saturdayNightStore.GetOpenHours(time.Saturday))
	assert.Equal(t, [24]bool{true, true, true, true}, saturdayNightStore.GetOpenHours(time.Sunday))
}

func TestEqualOpenAndCloseSpanAWholeDay(t *testing.T) {
	store := retailstore.Store{OpeningHours: []retailstore.OpeningHours{{Weekday: time.Monday, Open: "00:00", Close: "00:00"}}}

	assert.NotContains(t, store.GetOpenHours(time.Monday), false)
}
