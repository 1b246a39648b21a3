package metrics

import (
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// CoverageStatus says how much of a day's opening hours a feed covers.
type CoverageStatus string

// The coverage statuses, as the API spells them.
const (
	CoverageComplete CoverageStatus = "complete"
	CoveragePartial  CoverageStatus = "partial"
	CoverageMissing  CoverageStatus = "missing"
	CoverageClosed   CoverageStatus = "closed"
	// CoveragePending is a today without records, which can still arrive overnight.
	CoveragePending CoverageStatus = "pending"
)

// DayCoverage compares one feed's records of a store-day with its opening hours.
type DayCoverage struct {
	Date   calendar.Date
	Status CoverageStatus
	// CoveredHourCount counts the opening hours that have a record.
	CoveredHourCount int
	OpenHourCount    int
}

// feed reads one kind of record from the rollups.
type feed struct {
	hasRecords         func(rollup.Day) bool
	hasDateOnlyRecords func(rollup.Day, calendar.TimeZone) bool
	coversHour         func(rollup.Bucket) bool
	// minCoveredPercent is the share of its opening hours in which a complete day has records.
	minCoveredPercent int
}

var trafficFeed = feed{
	hasRecords:         rollup.Day.HasTraffic,
	hasDateOnlyRecords: rollup.Day.HasDateOnlyTraffic,
	coversHour:         func(bucket rollup.Bucket) bool { return bucket.HasTraffic },
	minCoveredPercent:  90,
}

// receiptFeed has a lower minimum, because a quiet hour has a count of 0 but no receipt.
var receiptFeed = feed{
	hasRecords:         rollup.Day.HasReceipts,
	hasDateOnlyRecords: rollup.Day.HasDateOnlyReceipts,
	coversHour:         func(bucket rollup.Bucket) bool { return bucket.Transactions > 0 },
	minCoveredPercent:  60,
}

// measureCoverage rates day, which has hourly buckets, or none when the store has no data on it.
func (f feed) measureCoverage(store retailstore.Store, day rollup.Day, now calendar.LocalTime) DayCoverage {
	var coveredHours [calendar.HoursPerDay]bool
	for _, bucket := range day.Buckets {
		if f.coversHour(bucket) {
			coveredHours[bucket.GetHour()] = true
		}
	}
	coverage := DayCoverage{Date: day.Date}
	for hour, isOpen := range store.GetOpenHours(day.Date.Weekday()) {
		isDue := day.Date < now.Date || hour*calendar.MinutesPerHour+int(silenceTimeout.Minutes()) <= now.Minute
		if isOpen && isDue {
			coverage.OpenHourCount++
			if coveredHours[hour] {
				coverage.CoveredHourCount++
			}
		}
	}

	isCovered := coverage.CoveredHourCount*100 >= coverage.OpenHourCount*f.minCoveredPercent
	switch {
	case f.hasRecords(day) && (isCovered || f.hasDateOnlyRecords(day, store.TimeZone)):
		coverage.Status = CoverageComplete
	case f.hasRecords(day):
		coverage.Status = CoveragePartial
	case !store.IsOpenOn(day.Date):
		coverage.Status = CoverageClosed
	case day.Date == now.Date:
		coverage.Status = CoveragePending
	default:
		coverage.Status = CoverageMissing
	}
	return coverage
}
