package rollup

import (
	"cmp"
	"encoding/binary"
	"slices"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
)

// Bucket holds the records of one quarter of an hour, or one hour, of a store-day.
type Bucket struct {
	// StartMinute is the bucket's wall-clock start, in minutes after 00:00.
	StartMinute int
	// UTCOffsetMinutes distinguishes the two buckets of a StartMinute that DST repeats.
	UTCOffsetMinutes int
	// HasTraffic distinguishes a recorded 0 from a bucket that has only receipts.
	HasTraffic       bool
	Visitors         int64
	DwellVisitors    int64
	DwellMs          int64
	Transactions     int64
	SalesThousandths int64
}

// GetHour returns the wall-clock hour that contains b.
func (b Bucket) GetHour() int {
	return b.StartMinute / calendar.MinutesPerHour
}

// addToBuckets adds addend to the bucket of durationMinutes that contains its start.
func addToBuckets(buckets []Bucket, durationMinutes int, addend Bucket) []Bucket {
	addend.StartMinute -= addend.StartMinute % durationMinutes
	for index := range buckets {
		if sum := &buckets[index]; sum.StartMinute == addend.StartMinute && sum.UTCOffsetMinutes == addend.UTCOffsetMinutes {
			sum.HasTraffic = sum.HasTraffic || addend.HasTraffic
			sum.Visitors += addend.Visitors
			sum.DwellVisitors += addend.DwellVisitors
			sum.DwellMs += addend.DwellMs
			sum.Transactions += addend.Transactions
			sum.SalesThousandths += addend.SalesThousandths
			return buckets
		}
	}
	return append(buckets, addend)
}

func sumHours(quarterHours []Bucket) (hours []Bucket) {
	for _, quarterHour := range quarterHours {
		hours = addToBuckets(hours, calendar.MinutesPerHour, quarterHour)
	}
	return hours
}

// encodeBuckets sorts buckets chronologically and returns them as a sequence of varints. A
// chain-wide report reads some 100,000 buckets, which is several times slower as rows or arrays.
func encodeBuckets(buckets []Bucket) []byte {
	slices.SortFunc(buckets, func(left, right Bucket) int {
		return cmp.Or(left.GetHour()-right.GetHour(), right.UTCOffsetMinutes-left.UTCOffsetMinutes, left.StartMinute-right.StartMinute)
	})
	var encoded []byte
	for _, bucket := range buckets {
		for _, value := range [...]int64{
			int64(bucket.StartMinute), int64(bucket.UTCOffsetMinutes), lo.Ternary[int64](bucket.HasTraffic, 1, 0),
			bucket.Visitors, bucket.DwellVisitors, bucket.DwellMs, bucket.Transactions, bucket.SalesThousandths,
		} {
			encoded = binary.AppendVarint(encoded, value)
		}
	}
	return encoded
}

// appendBuckets decodes the result of encodeBuckets and appends it to buckets.
func appendBuckets(buckets []Bucket, encoded []byte) []Bucket {
	readValue := func() int64 {
		value, size := binary.Varint(encoded)
		// size is 0 for a truncated value, which must not loop forever.
		encoded = encoded[max(size, 1):]
		return value
	}
	for len(encoded) > 0 {
		buckets = append(buckets, Bucket{
			StartMinute:      int(readValue()),
			UTCOffsetMinutes: int(readValue()),
			HasTraffic:       readValue() != 0,
			Visitors:         readValue(),
			DwellVisitors:    readValue(),
			DwellMs:          readValue(),
			Transactions:     readValue(),
			SalesThousandths: readValue(),
		})
	}
	return buckets
}
