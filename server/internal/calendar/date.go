// Package calendar implements calendar dates and date ranges, which have no time zone.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date, counted in days since 1970-01-01, so dates compare with < and ==.
// It is YYYY-MM-DD in JSON and a date in SQL.
type Date int32

// NewDate returns the given date. Like time.Date, it normalises a month or day out of range.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// DateOf returns the date of instant in instant's own location.
func DateOf(instant time.Time) Date {
	return NewDate(instant.Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	midnight, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return 0, fmt.Errorf("parse date: %w", err)
	}
	return DateOf(midnight), nil
}

// Time returns midnight UTC at the start of d.
func (d Date) Time() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date {
	return d + Date(dayCount)
}

// Weekday returns d's day of the week.
func (d Date) Weekday() time.Weekday {
	return d.Time().Weekday()
}

func (d Date) String() string {
	return d.Time().Format(time.DateOnly)
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return []byte(d.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind parses a query parameter. Without it, oapi-codegen would parse a Date as an integer.
func (d *Date) Bind(text string) error {
	return d.UnmarshalText([]byte(text))
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return d.Time(), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: source has type %T, expected time.Time", source)
	}
	*d = DateOf(midnight)
	return nil
}
