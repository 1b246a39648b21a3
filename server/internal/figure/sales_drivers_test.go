package figure_test

import (
	"math/rand/v2"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/figure"
)

func newCompleteDay(visitors, transactions, salesThousandths int64) figure.Sums {
	return figure.Sums{
		TrafficDayCount: 1, Visitors: visitors, CompleteVisitors: visitors,
		ReceiptDayCount: 1, Transactions: transactions, CompleteTransactions: transactions,
		SalesThousandths: salesThousandths, CompleteSalesThousandths: salesThousandths,
	}
}

func TestSalesDriversChangeOneFactorAtATime(t *testing.T) {
	// 1,000 visitors × 10% × 20.00 become 1,200 × 8% × 25.00.
	drivers := figure.ComputeSalesDrivers(newCompleteDay(1200, 96, 2_400_000), newCompleteDay(1000, 100, 2_000_000), "EUR")

	assert.Equal(t, []float64{400, -480, 480}, []float64{drivers.TrafficAmount, drivers.ConversionAmount, drivers.BasketAmount})
	assert.Nil(t, drivers.OtherAmount)
}

func TestSalesOfIncompleteDaysAreAFourthDriver(t *testing.T) {
	day := newCompleteDay(1000, 100, 2_000_000)

	drivers := figure.ComputeSalesDrivers(day.Add(figure.Sums{Transactions: 5, SalesThousandths: 70_000}), day, "EUR")

	assert.Equal(t, new(70.0), drivers.OtherAmount)
	assert.Zero(t, drivers.BasketAmount)
}

func TestSalesDriversNeedACompleteDayInBothPeriods(t *testing.T) {
	assert.Nil(t, figure.ComputeSalesDrivers(newCompleteDay(1000, 100, 2_000_000), figure.Sums{Transactions: 5}, "EUR"))
}

func TestSalesDriversAddUpAfterRounding(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	generateSums := func() figure.Sums {
		day := newCompleteDay(1+random.Int64N(5000), 1+random.Int64N(700), 10*random.Int64N(1e7))
		return day.Add(figure.Sums{SalesThousandths: 10 * random.Int64N(2)})
	}
	for range 1000 {
		drivers := figure.ComputeSalesDrivers(generateSums(), generateSums(), "EUR")

		sum := drivers.TrafficAmount + drivers.ConversionAmount + drivers.BasketAmount + lo.FromPtr(drivers.OtherAmount)
		require.InDelta(t, drivers.TotalAmount, sum, 1e-5)
	}
}
