package recommendation

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/figure"
)

func newConversionSubject(name string, visitorCount, transactionCount int64) subject {
	return subject{area: Reference{Name: name}, current: figure.Sums{
		TrafficDayCount: 7, Visitors: visitorCount, CompleteVisitors: visitorCount,
		ReceiptDayCount: 7, Transactions: transactionCount, CompleteTransactions: transactionCount,
	}}
}

// newDwellSubject returns a subject whose prior dwell is 100 s.
func newDwellSubject(name string, dwellMs int64) subject {
	return subject{
		area:    Reference{Name: name},
		prior:   figure.Sums{DwellVisitors: 1, DwellMs: 100_000},
		current: figure.Sums{DwellVisitors: 1, DwellMs: dwellMs},
	}
}

func listAreaNames(items []Recommendation) []string {
	return lo.Map(items, func(item Recommendation, _ int) string { return item.Area.Name })
}

func TestFindLowConversions(t *testing.T) {
	quiet := newConversionSubject("Quiet", 100, 1)
	testCases := []struct {
		name      string
		threshold float64
		areas     []subject
		expected  []string
	}{
		{"a gap above the threshold fires", 5, []subject{quiet, newConversionSubject("Busy", 10000, 1499)}, []string{"Busy"}},
		{"a gap at the threshold does not fire", 5, []subject{quiet, newConversionSubject("Busy", 1000, 150)}, nil},
		{"a gap at a fractional threshold does not fire", 5.1, []subject{quiet, newConversionSubject("Busy", 1000, 149)}, nil},
		{"an area at the median does not fire", 5, []subject{quiet, newConversionSubject("Median", 500, 1), newConversionSubject("Busy", 1000, 200)}, nil},
		{"areas without traffic do not lower the median", 5, []subject{{}, {}, quiet}, nil},
		{"a store without tagged receipts does not fire", 5, []subject{newConversionSubject("Quiet", 100, 0), newConversionSubject("Busy", 1000, 0)}, nil},
		{"a store without areas does not fire", 5, nil, nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			figures := storeFigures{wholeStore: newConversionSubject("", 20000, 4000), areas: testCase.areas}

			assert.ElementsMatch(t, testCase.expected, listAreaNames(findLowConversions(Rule{Threshold: testCase.threshold}, figures)))
		})
	}
}

func TestFindDwellDrops(t *testing.T) {
	testCases := []struct {
		name     string
		figures  storeFigures
		expected []string
	}{
		{"a store's drop above the threshold fires", storeFigures{wholeStore: newDwellSubject("", 84_999)}, []string{""}},
		{"an area's drop above the threshold fires", storeFigures{areas: []subject{newDwellSubject("Lighting", 60_000)}}, []string{"Lighting"}},
		{"a drop at the threshold does not fire", storeFigures{wholeStore: newDwellSubject("", 85_000)}, nil},
		{"a rise does not fire", storeFigures{wholeStore: newDwellSubject("", 150_000)}, nil},
		{"a missing dwell is no drop", storeFigures{wholeStore: subject{prior: figure.Sums{DwellVisitors: 1, DwellMs: 100_000}}}, nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.ElementsMatch(t, testCase.expected, listAreaNames(findDwellDrops(Rule{Threshold: 15}, testCase.figures)))
		})
	}
}

func TestSelectLargestLimitsEachKindSeparately(t *testing.T) {
	items := lo.Times(maxItemCountPerKind+1, func(int) Recommendation { return Recommendation{Rule: Rule{Kind: EventLift}, magnitude: 50} })
	items = append(items, Recommendation{Rule: Rule{Kind: DwellDrop}, magnitude: 20})

	countsByKind := lo.CountValuesBy(selectLargest(items), func(item Recommendation) Kind { return item.Rule.Kind })

	assert.Equal(t, map[Kind]int{EventLift: maxItemCountPerKind, DwellDrop: 1}, countsByKind)
}

func TestSelectLargestAlternatesKinds(t *testing.T) {
	items := []Recommendation{
		{Rule: Rule{Kind: HighTrafficLowConversion}, magnitude: 6},
		{Rule: Rule{Kind: EventLift}, magnitude: 30},
		{Rule: Rule{Kind: EventLift}, magnitude: 50},
		{Rule: Rule{Kind: HighTrafficLowConversion}, magnitude: 8},
	}

	magnitudes := lo.Map(selectLargest(items), func(item Recommendation, _ int) float64 { return item.magnitude })

	assert.Equal(t, []float64{50, 8, 30, 6}, magnitudes)
}
