package calendar_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/calendar"
)

func TestFindInstants(t *testing.T) {
	testCases := []struct {
		name, zoneName, wallClock string
		expectedUTC               []string
	}{
		{"summer time", "Europe/Berlin", "2024-04-01 00:30:00", []string{"2024-03-31 22:30:00"}},
		{"45-minute offset", "Asia/Kathmandu", "2024-04-01 06:00:00", []string{"2024-04-01 00:15:00"}},
		{"skipped hour", "Europe/Berlin", "2024-03-31 02:30:00", []string{}},
		{"repeated hour east of UTC", "Europe/Berlin", "2024-10-27 02:30:00", []string{"2024-10-27 00:30:00", "2024-10-27 01:30:00"}},
		{"repeated hour west of UTC", "America/New_York", "2024-11-03 01:30:00", []string{"2024-11-03 05:30:00", "2024-11-03 06:30:00"}},
		{"repeated half hour", "Australia/Lord_Howe", "2024-04-07 01:45:00", []string{"2024-04-06 14:45:00", "2024-04-06 15:15:00"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			zone := lo.Must(calendar.LoadTimeZone(testCase.zoneName))

			instants := zone.FindInstants(lo.Must(time.Parse(time.DateTime, testCase.wallClock)))

			assert.Equal(t, testCase.expectedUTC, lo.Map(instants, func(instant time.Time, _ int) string { return instant.Format(time.DateTime) }))
		})
	}
}

func TestGetInstantKeepsSkippedMidnightOnItsDate(t *testing.T) {
	zone := lo.Must(calendar.LoadTimeZone("America/Santiago"))

	instant := zone.GetInstant(calendar.NewDate(2024, time.September, 8).Time())

	assert.Equal(t, "2024-09-08 01:00:00", zone.GetWallClock(instant).Format(time.DateTime))
}

func TestFindInstantsInvertsGetWallClockAroundTransitions(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	zoneNames := []string{"Europe/Berlin", "America/Havana", "America/Adak", "Pacific/Chatham", "Pacific/Apia", "Africa/Casablanca"}
	for _, zoneName := range zoneNames {
		zone := lo.Must(calendar.LoadTimeZone(zoneName))
		for range 500 {
			_, transition := time.Date(2010, time.January, random.IntN(3650), 0, 0, 0, 0, zone.Location()).ZoneBounds()
			instant := transition.Add(time.Duration(random.IntN(17)-8) * 15 * time.Minute).UTC()

			require.Contains(t, zone.FindInstants(zone.GetWallClock(instant)), instant, zoneName)
		}
	}
}
