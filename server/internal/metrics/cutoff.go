package metrics

import (
	"time"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/rollup"
)

// Cutoffs holds the exclusive ends of a store's comparison totals, which make them cover as
// much of the comparison period as the running period has data for.
type Cutoffs struct {
	Traffic  calendar.LocalTime
	Receipts calendar.LocalTime
}

// findCutoff returns the end of the 15-minute bucket of lastRecordAt, or of now when
// lastRecordAt is zero.
func findCutoff(zone calendar.TimeZone, lastRecordAt, now time.Time) calendar.LocalTime {
	const step = calendar.MinutesPerQuarterHour
	cutoff := zone.GetLocalTime(now)
	if !lastRecordAt.IsZero() {
		cutoff = zone.GetLocalTime(lastRecordAt)
		cutoff.Minute++
	}
	cutoff.Minute = (cutoff.Minute + step - 1) / step * step
	return cutoff
}

// mergeSums takes each field from the sums until its own cutoff. Conversion needs both kinds
// of record, so it uses the earlier cutoff.
func (c Cutoffs) mergeSums(sumUntil func(calendar.LocalTime) figure.Sums) figure.Sums {
	traffic, receipts := sumUntil(c.Traffic), sumUntil(c.Receipts)
	merged := receipts
	if c.Traffic.Before(c.Receipts) {
		merged = traffic
	}
	merged.TrafficDayCount, merged.Visitors = traffic.TrafficDayCount, traffic.Visitors
	merged.DwellVisitors, merged.DwellMs = traffic.DwellVisitors, traffic.DwellMs
	merged.ReceiptDayCount, merged.Transactions = receipts.ReceiptDayCount, receipts.Transactions
	merged.SalesThousandths = receipts.SalesThousandths
	return merged
}

// sumUntilCutoff returns the sums of day before cutoff. A daily total cannot be divided, so the
// conversion of a day that has one covers the whole day.
func sumUntilCutoff(day rollup.Day, zone calendar.TimeZone, cutoff calendar.LocalTime) figure.Sums {
	sums := day.SumUntil(cutoff.Minute)
	if day.HasDateOnlyTraffic(zone) || day.HasDateOnlyReceipts(zone) {
		whole := day.SumUntil(calendar.MinutesPerDay)
		sums.CompleteVisitors, sums.CompleteTransactions = whole.CompleteVisitors, whole.CompleteTransactions
		sums.CompleteSalesThousandths, sums.IncompleteDayCount = whole.CompleteSalesThousandths, whole.IncompleteDayCount
	}
	return sums
}
