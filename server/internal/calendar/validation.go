package calendar

import (
	"time"

	"floorsight/server/internal/apperror"
)

// The years in which a record, an event or a clip can start.
const (
	MinYear = 2000
	MaxYear = 2100
)

// IsSupportedYear reports whether year is from MinYear to MaxYear.
func IsSupportedYear(year int) bool {
	return MinYear <= year && year <= MaxYear
}

// ValidateYear returns an Invalid error for the request field fieldName unless instant's year is supported.
func ValidateYear(fieldName string, instant time.Time) error {
	if !IsSupportedYear(instant.Year()) {
		return apperror.NewForField(apperror.Invalid, fieldName, "invalidValue",
			"%s is in year %d, expected %d to %d", fieldName, instant.Year(), MinYear, MaxYear)
	}
	return nil
}

// ParseTimeZoneField is LoadTimeZone for the request field timeZone. Its error is of kind Invalid.
func ParseTimeZoneField(name string) (TimeZone, error) {
	zone, err := LoadTimeZone(name)
	if err != nil {
		return TimeZone{}, apperror.NewForField(apperror.Invalid, "timeZone", "invalidTimeZone",
			"timeZone %q is not an IANA time zone", name)
	}
	return zone, nil
}
