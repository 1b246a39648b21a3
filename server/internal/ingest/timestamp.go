package ingest

import (
	"cmp"
	"regexp"
	"time"
)

const (
	minYear = 2000
	maxYear = 2100
)

// timestampPattern captures the date, hh:mm, seconds, fraction, Z, offset hours and offset minutes.
var timestampPattern = regexp.MustCompile(
	`^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d)([.,]\d+)?)?(?:(Z)|([+-](?:0\d|1[0-4]))(?::?([0-5]\d))?)?)?$`)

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
	match := timestampPattern.FindStringSubmatch(text)
	if match == nil {
		return timestamp{}, false
	}
	date, clock, seconds, fraction, utcSuffix, offsetHours, offsetMinutes := match[1], match[2], match[3], match[4], match[5], match[6], match[7]
	offset := "Z"
	if offsetHours != "" {
		offset = offsetHours + ":" + cmp.Or(offsetMinutes, "00")
	}
	value, err := time.Parse(time.RFC3339, date+"T"+cmp.Or(clock, "00:00")+":"+cmp.Or(seconds, "00")+fraction+offset)
	return timestamp{
		value:     value.Truncate(time.Millisecond),
		hasOffset: utcSuffix != "" || offsetHours != "",
		hasTime:   clock != "",
	}, err == nil
}
