package figure_test

import (
	"math"
	"math/big"
	"math/rand/v2"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/figure"
)

func TestRoundToTenth(t *testing.T) {
	testCases := []struct {
		name     string
		value    *big.Rat
		expected *float64
	}{
		{"a half rounds up", big.NewRat(2875, 100), new(28.8)},
		{"a negative half rounds down", big.NewRat(-2875, 100), new(-28.8)},
		{"a half that has no exact float rounds up", big.NewRat(1015, 100), new(10.2)},
		{"just under a half rounds towards zero", big.NewRat(28_749_999, 1_000_000), new(28.7)},
		{"no data stays no data", nil, nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, figure.RoundToTenth(testCase.value))
		})
	}
}

func TestRoundGivesNoNegativeZero(t *testing.T) {
	assert.False(t, math.Signbit(*figure.RoundToTenth(big.NewRat(-1, 100))))
}

func TestRoundEqualsDecimalRounding(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 2000 {
		value, digitCount := big.NewRat(random.Int64N(2e12)-1e12, 1+random.Int64N(2000)), 1+random.IntN(3)
		expected, err := strconv.ParseFloat(value.FloatString(digitCount), 64)
		require.NoError(t, err)

		require.Equal(t, &expected, figure.Round(value, digitCount), "value %s, digitCount %d", value, digitCount)
	}
}

func TestRoundAmountUsesCurrencyDigits(t *testing.T) {
	for currencyCode, expected := range map[string]float64{"EUR": 548.97, "JPY": 548.97, "KWD": 548.972} {
		assert.Equal(t, &expected, figure.RoundAmount(big.NewRat(5_489_715, 10_000), currencyCode), currencyCode)
	}
}

func TestComputeValues(t *testing.T) {
	testCases := []struct {
		name     string
		sums     figure.Sums
		expected figure.Totals
	}{
		{"no record gives no figure", figure.Sums{}, figure.Totals{}},
		{"a recorded 0 is 0", figure.Sums{TrafficDayCount: 1}, figure.Totals{Traffic: new(0.0)}},
		{"23 of 80 is 28.8%", figure.Sums{CompleteVisitors: 80, CompleteTransactions: 23}, figure.Totals{Conversion: new(28.8)}},
		{
			"the basket is sales per receipt",
			figure.Sums{ReceiptDayCount: 1, Transactions: 2, SalesThousandths: 2010},
			figure.Totals{Transactions: new(2.0), Sales: new(2.01), AvgBasket: new(1.01)},
		},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, figure.RoundValues(testCase.sums.ComputeValues(), "EUR"))
		})
	}
}

func TestCompareValues(t *testing.T) {
	testCases := []struct {
		name            string
		current, prior  *big.Rat
		expectedPercent *float64
		expectedPoints  *float64
	}{
		{"a change uses unrounded values", big.NewRat(1004, 100), big.NewRat(996, 100), new(0.8), new(0.1)},
		{"a prior of 0 has no change in percent", big.NewRat(5, 1), new(big.Rat), nil, new(5.0)},
		{"a missing prior has no change", big.NewRat(5, 1), nil, nil, nil},
		{"a missing current has no change", nil, big.NewRat(5, 1), nil, nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			comparison := figure.CompareValues(figure.Values{Conversion: testCase.current}, figure.Values{Conversion: testCase.prior}, "EUR")

			assert.Equal(t, testCase.expectedPercent, comparison.ChangePercent.Conversion)
			assert.Equal(t, testCase.expectedPoints, comparison.ConversionChangePoints)
		})
	}
}
