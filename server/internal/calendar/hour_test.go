package calendar_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/calendar"
)

func TestListHours(t *testing.T) {
	testCases := []struct {
		zoneName, date string
		expectedCount  int
	}{
		{"Europe/Berlin", "2024-03-30", 24},
		{"Europe/Berlin", "2024-03-31", 23},
		{"Europe/Berlin", "2024-10-27", 25},
		{"Asia/Kathmandu", "2024-03-31", 24},
		{"America/Santiago", "2024-09-08", 23},
		{"America/Santiago", "2024-04-06", 25},
		{"America/Havana", "2024-11-03", 25},
		{"Australia/Lord_Howe", "2024-04-07", 25},
		// The change at 02:45 leaves a part of both adjacent hours.
		{"Pacific/Chatham", "2024-09-29", 24},
		{"Pacific/Chatham", "2024-04-07", 26},
	}
	for _, testCase := range testCases {
		t.Run(testCase.zoneName+" "+testCase.date, func(t *testing.T) {
			zone := lo.Must(calendar.LoadTimeZone(testCase.zoneName))

			assert.Len(t, zone.ListHours(lo.Must(calendar.ParseDate(testCase.date))), testCase.expectedCount)
		})
	}
}
