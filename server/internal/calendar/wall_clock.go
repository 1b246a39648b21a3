package calendar

import (
	"slices"
	"time"
)

// GetWallClock returns what clocks in z show at instant. A wall-clock time is represented
// in UTC, like a PostgreSQL timestamp without time zone.
func (z TimeZone) GetWallClock(instant time.Time) time.Time {
	return instant.UTC().Add(z.getOffset(instant))
}

// FindInstants returns the instants at which clocks in z show wallClock, in ascending order:
// none for a time that DST skips, and two for a time that it repeats.
func (z TimeZone) FindInstants(wallClock time.Time) []time.Time {
	var instants []time.Time
	for _, bound := range []time.Time{wallClock.Add(-maxOffsetEast), wallClock.Add(maxOffsetWest)} {
		instant := wallClock.Add(-z.getOffset(bound))
		if z.GetWallClock(instant).Equal(wallClock) && !slices.ContainsFunc(instants, instant.Equal) {
			instants = append(instants, instant)
		}
	}
	return instants
}

// GetInstant returns the first instant at which clocks in z show wallClock. A time that DST
// skips is moved forward by the length of the gap.
func (z TimeZone) GetInstant(wallClock time.Time) time.Time {
	if instants := z.FindInstants(wallClock); len(instants) > 0 {
		return instants[0]
	}
	return wallClock.Add(-z.getOffset(wallClock.Add(-maxOffsetEast - time.Second)))
}

func (z TimeZone) getOffset(instant time.Time) time.Duration {
	_, offsetSec := instant.In(z.location).Zone()
	return time.Duration(offsetSec) * time.Second
}
