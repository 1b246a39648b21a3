package rollup

import (
	"encoding/binary"
	"slices"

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

// quarterHourKeySQL identifies a raw record's bucket within its local date.
const quarterHourKeySQL = `floor(date_part('epoch', local_time::time) / 900)::integer * 15 AS start_minute,
	local_time - (recorded_at AT TIME ZONE INTERVAL '0') AS utc_offset`

// encodeBucketsSQL aggregates buckets into one bytea of fixed-width, big-endian records. A
// chain-wide report reads some 100,000 buckets, which is several times slower as rows or arrays.
const encodeBucketsSQL = `string_agg(
	int2send(start_minute::smallint) || int2send((date_part('epoch', utc_offset) / 60)::smallint)
	|| boolsend(has_traffic) || int8send(visitors) || int8send(dwell_visitors) || int8send(dwell_ms)
	|| int4send(transactions) || int8send(sales_thousandths),
	'' ORDER BY start_minute, utc_offset DESC)`

const encodedBucketSize = 41

// appendBuckets decodes the result of encodeBucketsSQL and appends it to buckets.
func appendBuckets(buckets []Bucket, encoded []byte) []Bucket {
	for record := range slices.Chunk(encoded, encodedBucketSize) {
		buckets = append(buckets, Bucket{
			StartMinute:      int(binary.BigEndian.Uint16(record[0:2])),
			UTCOffsetMinutes: int(int16(binary.BigEndian.Uint16(record[2:4]))),
			HasTraffic:       record[4] != 0,
			Visitors:         int64(binary.BigEndian.Uint64(record[5:13])),
			DwellVisitors:    int64(binary.BigEndian.Uint64(record[13:21])),
			DwellMs:          int64(binary.BigEndian.Uint64(record[21:29])),
			Transactions:     int64(binary.BigEndian.Uint32(record[29:33])),
			SalesThousandths: int64(binary.BigEndian.Uint64(record[33:41])),
		})
	}
	return buckets
}
