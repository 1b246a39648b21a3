package figure

import (
	"math"
	"math/big"
)

// SalesDrivers splits a change in sales into the amounts that its factors moved. The amounts
// add up exactly to TotalAmount.
type SalesDrivers struct {
	// Factors holds traffic, conversion and basket over the complete store-days.
	Factors          Comparison
	TrafficAmount    float64
	ConversionAmount float64
	BasketAmount     float64
	// OtherAmount covers the sales outside complete store-days, and is nil when there are none.
	OtherAmount *float64
	TotalAmount float64
}

// ComputeSalesDrivers returns nil unless both periods have a conversion and a basket.
func ComputeSalesDrivers(current, prior Sums, currencyCode string) *SalesDrivers {
	if current.CompleteTransactions == 0 || prior.CompleteTransactions == 0 {
		return nil
	}
	currentFactors, priorFactors := current.computeCompleteValues(), prior.computeCompleteValues()

	// The factors change one at a time. Each step's sales are rounded, and the amounts are
	// the differences between steps, so rounding cannot break their sum.
	scale := int64(math.Pow10(GetCurrencyDigits(currencyCode)))
	toMinorUnits := func(amount *big.Rat) int64 { return roundScaled(amount, scale).Int64() }
	toAmount := func(minorUnits int64) float64 { return float64(minorUnits) / float64(scale) }
	initial := toMinorUnits(priorFactors.Sales)
	afterTraffic := toMinorUnits(Multiply(currentFactors.Traffic, Divide(priorFactors.Sales, priorFactors.Traffic)))
	afterConversion := toMinorUnits(Multiply(currentFactors.Transactions, priorFactors.AvgBasket))
	afterBasket := toMinorUnits(currentFactors.Sales)
	total := toMinorUnits(NewAmount(current.SalesThousandths)) - toMinorUnits(NewAmount(prior.SalesThousandths))

	drivers := &SalesDrivers{
		Factors:          CompareValues(currentFactors, priorFactors, currencyCode),
		TrafficAmount:    toAmount(afterTraffic - initial),
		ConversionAmount: toAmount(afterConversion - afterTraffic),
		BasketAmount:     toAmount(afterBasket - afterConversion),
		TotalAmount:      toAmount(total),
	}
	if current.SalesThousandths != current.CompleteSalesThousandths || prior.SalesThousandths != prior.CompleteSalesThousandths {
		drivers.OtherAmount = new(toAmount(total - (afterBasket - initial)))
	}
	return drivers
}

func (s Sums) computeCompleteValues() Values {
	s.Visitors, s.Transactions, s.SalesThousandths = s.CompleteVisitors, s.CompleteTransactions, s.CompleteSalesThousandths
	return s.ComputeValues()
}
