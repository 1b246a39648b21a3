package event

import (
	"slices"
	"time"
)

// compareDays compares each of days with its baseline and adds the results to chart, which may be nil.
func (s *series) compareDays(days []eventDay, chart *Chart) Comparison {
	var total Comparison
	for _, day := range days {
		total.add(s.compareDay(day, chart))
	}
	return total
}

// truncateAtCutoff returns days up to the end of the bucket of the series' newest record, so
// that hours whose data has not arrived are not compared with a whole baseline.
func (s *series) truncateAtCutoff(days []eventDay) []eventDay {
	newest, index, found := s.findNewestDay(days)
	if !found {
		return nil
	}
	if actual := s.getSample(newest.date); !actual.isDailyTotal {
		return append(slices.Clone(days[:index]), newest.truncateAfter(actual.lastRecordAt))
	}
	// In a store that records times of day, a single record at 00:00 is the day's first bucket.
	if baseline := s.sumBaseline(newest); baseline.weekMask != 0 && !baseline.hasDailyTotal {
		return days[:index]
	}
	return days[:index+1]
}

func (s *series) compareDay(day eventDay, chart *Chart) Comparison {
	actual := s.getSample(day.date)
	if !actual.hasData {
		return Comparison{NoDataDayCount: 1}
	}
	baseline := s.sumBaseline(day)
	hasDailyTotal := actual.isDailyTotal || baseline.hasDailyTotal
	switch {
	case baseline.weekMask == 0 && !baseline.hasDailyTotal:
		return Comparison{NoHistoryDayCount: 1}
	case baseline.weekMask == 0 || actual.isDailyTotal && !day.isWhole:
		return Comparison{DailyTotalDayCount: 1}
	case day.isWhole && hasDailyTotal || day.isComparableByTotals() && !chart.needsBuckets():
		comparison := newComparison(actual.totalThousandths, baseline.totalThousandths, baseline.weekMask)
		chart.addDay(day.date, comparison)
		return comparison
	default:
		return s.compareBuckets(day, actual, &baseline, chart)
	}
}

// baselineSum adds up the baseline days of one event day.
type baselineSum struct {
	weekMask          uint8
	totalThousandths  int64
	thousandthsBySlot [slotsPerDay]int64
	// hasDailyTotal is true when a baseline day has no times of day. Such a day is added
	// only for a whole event day.
	hasDailyTotal bool
}

func (s *series) sumBaseline(day eventDay) baselineSum {
	var sum baselineSum
	for weekIndex, date := range day.baselineDates {
		prior := s.getSample(date)
		sum.hasDailyTotal = sum.hasDailyTotal || prior.isDailyTotal
		if !prior.hasData || prior.isDailyTotal && !day.isWhole {
			continue
		}
		sum.weekMask |= 1 << weekIndex
		sum.totalThousandths += prior.totalThousandths
		for _, bucket := range prior.buckets {
			sum.thousandthsBySlot[bucket.StartMinute/bucketMinutes] += s.getThousandths(bucket)
		}
	}
	return sum
}

// compareBuckets compares each bucket of day with the baseline at the same wall-clock time.
func (s *series) compareBuckets(day eventDay, actual sample, baseline *baselineSum, chart *Chart) Comparison {
	actualThousandths := make([]int64, len(day.slots))
	firstUTCMinute := int(day.start.Sub(day.date.Time()).Minutes())
	for _, bucket := range actual.buckets {
		index := (bucket.StartMinute - bucket.UTCOffsetMinutes - firstUTCMinute) / bucketMinutes
		if index >= 0 && index < len(day.slots) {
			actualThousandths[index] += s.getThousandths(bucket)
		}
	}
	var total Comparison
	for index, slot := range day.slots {
		comparison := newComparison(actualThousandths[index], baseline.thousandthsBySlot[slot], baseline.weekMask)
		chart.addBucket(day.date, day.start.Add(time.Duration(index)*bucketDuration), comparison)
		total.add(comparison)
	}
	return total
}
