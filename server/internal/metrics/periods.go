package metrics

import (
	"time"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// periods pairs a report's dates with their comparison period.
type periods struct {
	current calendar.Range
	// prior is empty for calendar.NoComparison.
	prior calendar.Range
	shift calendar.Shift
	now   time.Time
}

func newPeriods(dates calendar.Range, comparison calendar.Comparison, now time.Time) periods {
	shift := calendar.NewShift(dates, comparison)
	prior := shift.MoveRange(dates)
	if comparison == calendar.NoComparison {
		prior = calendar.EmptyRange
	}
	return periods{current: dates, prior: prior, shift: shift, now: now}
}

func (p periods) needsCutoffs(store retailstore.Store) bool {
	return !p.prior.IsEmpty() && p.current.Contains(store.TimeZone.GetDate(p.now))
}

// findCutoffs returns nil unless the current period is running in store. last holds the
// store's newest records in the current period.
func (p periods) findCutoffs(store retailstore.Store, last rollup.LastRecords) *Cutoffs {
	if !p.needsCutoffs(store) {
		return nil
	}
	return &Cutoffs{Traffic: p.findPriorCutoff(store, last.TrafficAt), Receipts: p.findPriorCutoff(store, last.ReceiptAt)}
}

func (p periods) findPriorCutoff(store retailstore.Store, lastRecordAt time.Time) calendar.LocalTime {
	cutoff := findCutoff(store.TimeZone, lastRecordAt, p.now)
	priorDate, isClamped := p.shift.MoveDate(cutoff.Date)
	// By 30 March, all of February has passed. A period that starts on 29 February keeps its time.
	if isClamped && cutoff.Date > p.current.From {
		cutoff.Minute = calendar.MinutesPerDay
	}
	cutoff.Date = priorDate
	return cutoff
}

// getDaysBefore returns the whole days of the comparison period that precede cutoff's date.
func (p periods) getDaysBefore(cutoff calendar.LocalTime) calendar.Range {
	return calendar.Range{From: p.prior.From, To: cutoff.Date.AddDays(-1)}
}

// getPriorBucket returns the comparison dates of a bucket. They are empty without a comparison,
// and when the bucket's first date has no counterpart, like 30 March in February.
func (p periods) getPriorBucket(bucket calendar.Range) calendar.Range {
	if _, isClamped := p.shift.MoveDate(bucket.From); isClamped || p.prior.IsEmpty() {
		return calendar.EmptyRange
	}
	return p.shift.MoveRange(bucket)
}
