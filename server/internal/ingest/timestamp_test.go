package ingest

import (
	"math/rand/v2"
	"testing"
	"time"

	"floorsight/server/internal/calendar"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseTimestampAcceptsISO8601(t *testing.T) {
	for text, expected := range map[string]string{
		"2024-03-01":                      "2024-03-01T00:00:00Z",
		"2024-03-01 09:15":                "2024-03-01T09:15:00Z",
		"2024-03-01T09:15:07":             "2024-03-01T09:15:07Z",
		"2024-03-01T09:15Z":               "2024-03-01T09:15:00Z",
		"2024-03-01T09:15+05:45":          "2024-03-01T09:15:00+05:45",
		"2024-03-01T09:15:00+0200":        "2024-03-01T09:15:00+02:00",
		"2024-03-01 09:15:00-05":          "2024-03-01T09:15:00-05:00",
		"2024-03-01T09:15:07,5":           "2024-03-01T09:15:07.5Z",
		"2024-02-29T23:59:59.9999999999Z": "2024-02-29T23:59:59.999Z",
	} {
		t.Run(text, func(t *testing.T) {
			parsed, ok := parseTimestamp(text)

			require.True(t, ok)
			assert.Equal(t, expected, parsed.value.Format(time.RFC3339Nano))
		})
	}
}

func TestParseTimestampRefusesOtherText(t *testing.T) {
	for _, text := range []string{
		"08/01/27 13:15", "2024-3-1", "2023-02-29", "2024-13-01", "2024-03-01T24:00", "2024-03-01T09:60",
		"2024-03-01T9:15", "2024-03-01Z", "2024-03-01T09:15+15:00", "2024-03-01T09:15 CET", "1709284500", "Total",
	} {
		t.Run(text, func(t *testing.T) {
			_, ok := parseTimestamp(text)

			assert.False(t, ok)
		})
	}
}

func TestParseTimestampInvertsFormatting(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	for range 1000 {
		zone := time.FixedZone("", (random.IntN(105)-48)*15*60)
		instant := time.Date(calendar.MinYear, time.January, 1+random.IntN(36_000), 0, 0, random.IntN(86_400), 0, zone)
		text := instant.Format([]string{time.RFC3339, "2006-01-02 15:04:05-0700"}[random.IntN(2)])

		parsed, ok := parseTimestamp(text)

		require.True(t, ok && parsed.hasOffset && parsed.value.Equal(instant), text)
	}
}
