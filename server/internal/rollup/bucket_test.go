package rollup

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestBucketEncodingKeepsEveryField(t *testing.T) {
	buckets := []Bucket{
		{StartMinute: 0, UTCOffsetMinutes: -720, Transactions: 1},
		{
			StartMinute: 1425, UTCOffsetMinutes: 840, HasTraffic: true,
			Visitors: 2, DwellVisitors: 3, DwellMs: 4, Transactions: 5, SalesThousandths: math.MaxInt64,
		},
	}

	require.Equal(t, buckets, appendBuckets(nil, encodeBuckets(buckets)))
}

func TestBucketEncodingOrdersRepeatedHourChronologically(t *testing.T) {
	summerTime, winterTime := Bucket{StartMinute: 165, UTCOffsetMinutes: 120}, Bucket{StartMinute: 120, UTCOffsetMinutes: 60}

	require.Equal(t, []Bucket{summerTime, winterTime}, appendBuckets(nil, encodeBuckets([]Bucket{winterTime, summerTime})))
}
