package ingest

import (
	"strings"
	"time"
)

const maxOffsetSec = 14 * 60 * 60

var offsetLayoutsByLength = map[int]string{len("Z"): "Z07", len("+01"): "Z07", len("+0100"): "Z0700", len("+01:00"): "Z07:00"}

// timestamp is a parsed ISO 8601 value.
type timestamp struct {
	// value is an instant when hasOffset is set, and a wall-clock time in UTC otherwise.
	value     time.Time
	hasOffset bool
	hasTime   bool
}

// parseTimestamp parses an ISO 8601 date with an optional time, seconds and offset. It
// truncates to milliseconds, because ConvertTimeZone uses microseconds to separate records.
func parseTimestamp(text string) (timestamp, bool) {
	text = strings.Replace(text, " ", "T", 1)
	_, clock, hasTime := strings.Cut(text, "T")
	if !hasTime {
		value, err := time.Parse(time.DateOnly, text)
		return timestamp{value: value}, err == nil
	}
	offset := strings.TrimLeft(clock, "0123456789:.,")
	layout := "2006-01-02T15:04"
	if len(clock)-len(offset) > len("15:04") {
		layout = "2006-01-02T15:04:05"
	}
	value, err := time.Parse(layout+offsetLayoutsByLength[len(offset)], text)

	// time.Parse also accepts a one-digit hour and offsets that no time zone has.
	_, offsetSec := value.Zone()
	isValid := err == nil && clock[2] == ':' && max(offsetSec, -offsetSec) <= maxOffsetSec
	return timestamp{value: value.Truncate(time.Millisecond), hasOffset: offset != "", hasTime: true}, isValid
}
