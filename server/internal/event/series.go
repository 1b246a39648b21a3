package event

import (
	"time"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// Visitors are counted in thousandths too, so that both quantities share one computation.
const thousandthsPerUnit = 1000

// dataset holds the rollups that were read for a batch of stores.
type dataset struct {
	totals map[rollup.StoreDate]rollup.DayTotals
	// days holds the store-days whose times of day matter.
	days map[rollup.StoreDate]rollup.Day
}

// series is one store's figure.Traffic or figure.Sales in a dataset.
type series struct {
	dataset
	store  retailstore.Store
	metric figure.Metric
}

// sample is one date of a series.
type sample struct {
	hasData          bool
	totalThousandths int64

	// The remaining fields are set only for a store-day in dataset.days.
	isDailyTotal bool
	lastRecordAt time.Time
	buckets      []rollup.Bucket
}

func (s *series) getSample(date calendar.Date) sample {
	key := rollup.StoreDate{StoreID: s.store.ID, Date: date}
	day, hasBuckets := s.days[key]
	if !hasBuckets {
		totals := s.totals[key]
		if s.metric == figure.Sales {
			return sample{hasData: totals.SalesThousandths.Valid, totalThousandths: totals.SalesThousandths.Int64}
		}
		return sample{hasData: totals.Visitors.Valid, totalThousandths: totals.Visitors.Int64 * thousandthsPerUnit}
	}
	result := sample{totalThousandths: lo.SumBy(day.Buckets, s.getThousandths), buckets: day.Buckets}
	if s.metric == figure.Sales {
		result.lastRecordAt, result.isDailyTotal = day.LastReceiptAt, day.HasDateOnlyReceipts(s.store.TimeZone)
	} else {
		result.lastRecordAt, result.isDailyTotal = day.LastTrafficAt, day.HasDateOnlyTraffic(s.store.TimeZone)
	}
	result.hasData = !result.lastRecordAt.IsZero()
	return result
}

func (s *series) getThousandths(bucket rollup.Bucket) int64 {
	if s.metric == figure.Sales {
		return bucket.SalesThousandths
	}
	return bucket.Visitors * thousandthsPerUnit
}

// findNewestDay returns the last of days that has data.
func (s *series) findNewestDay(days []eventDay) (day eventDay, index int, found bool) {
	return lo.FindLastIndexOf(days, func(day eventDay) bool { return s.getSample(day.date).hasData })
}
