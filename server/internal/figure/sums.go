package figure

import "math/big"

// Sums holds the additive quantities from which every metric is computed. It covers any set
// of store-days, or of one area's days.
type Sums struct {
	// TrafficDayCount counts the days with a traffic record, even one of 0 visitors.
	TrafficDayCount int64
	Visitors        int64
	// DwellVisitors counts the visitors of records that carry a dwell, and DwellMs sums their dwell.
	DwellVisitors int64
	DwellMs       int64

	// ReceiptDayCount counts the days on which the store has a receipt.
	ReceiptDayCount  int64
	Transactions     int64
	SalesThousandths int64

	// The Complete fields cover only the days that have both visitors and receipts.
	CompleteVisitors         int64
	CompleteTransactions     int64
	CompleteSalesThousandths int64
	// IncompleteDayCount counts the days that have visitors or receipts, but not both.
	IncompleteDayCount int64
}

// Add returns the sums of the days of s and of other.
func (s Sums) Add(other Sums) Sums {
	s.TrafficDayCount += other.TrafficDayCount
	s.Visitors += other.Visitors
	s.DwellVisitors += other.DwellVisitors
	s.DwellMs += other.DwellMs
	s.ReceiptDayCount += other.ReceiptDayCount
	s.Transactions += other.Transactions
	s.SalesThousandths += other.SalesThousandths
	s.CompleteVisitors += other.CompleteVisitors
	s.CompleteTransactions += other.CompleteTransactions
	s.CompleteSalesThousandths += other.CompleteSalesThousandths
	s.IncompleteDayCount += other.IncompleteDayCount
	return s
}

// ComputeValue applies the formula of metric.
func (s Sums) ComputeValue(metric Metric) *big.Rat {
	const msPerSecond = 1000
	switch {
	case metric == Traffic && s.TrafficDayCount > 0:
		return NewCount(s.Visitors)
	case metric == Transactions && s.ReceiptDayCount > 0:
		return NewCount(s.Transactions)
	case metric == Sales && s.ReceiptDayCount > 0:
		return NewAmount(s.SalesThousandths)
	case metric == Conversion:
		return NewRatio(100*s.CompleteTransactions, s.CompleteVisitors)
	case metric == AvgDwellSec:
		return NewRatio(s.DwellMs, msPerSecond*s.DwellVisitors)
	case metric == AvgBasket:
		return NewRatio(s.SalesThousandths, thousandthsPerUnit*s.Transactions)
	default:
		return nil
	}
}

// ComputeValues applies the formula of each metric.
func (s Sums) ComputeValues() Values {
	return newMetricSet(s.ComputeValue)
}
