package calendar

import (
	"database/sql/driver"
	"fmt"
	"regexp"
	"sync"
	"time"
)

// ianaNamePattern excludes what time.LoadLocation accepts besides zone names, such as "",
// "localtime" and "posix/UTC".
var ianaNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// timeZonesByName caches LoadTimeZone, because time.LoadLocation reads a file on each call.
var timeZonesByName sync.Map

// TimeZone is an IANA time zone that is stored in SQL as its name.
type TimeZone struct {
	location *time.Location
}

// LoadTimeZone returns the zone with an IANA name such as Europe/Berlin.
func LoadTimeZone(name string) (TimeZone, error) {
	cached, _ := timeZonesByName.Load(name)
	if zone, ok := cached.(TimeZone); ok {
		return zone, nil
	}
	if name == "Local" || !ianaNamePattern.MatchString(name) {
		return TimeZone{}, fmt.Errorf("load time zone: %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return TimeZone{}, fmt.Errorf("load time zone: %w", err)
	}
	zone := TimeZone{location: location}
	timeZonesByName.Store(name, zone)
	return zone, nil
}

// Location returns z for use with package time.
func (z TimeZone) Location() *time.Location {
	return z.location
}

// GetDate returns the date in z at instant.
func (z TimeZone) GetDate(instant time.Time) Date {
	return DateOf(instant.In(z.location))
}

func (z TimeZone) String() string {
	return z.location.String()
}

// Value implements driver.Valuer.
func (z TimeZone) Value() (driver.Value, error) {
	return z.String(), nil
}

// Scan implements sql.Scanner.
func (z *TimeZone) Scan(source any) (err error) {
	name, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan time zone: source has type %T, expected string", source)
	}
	*z, err = LoadTimeZone(name)
	return err
}
