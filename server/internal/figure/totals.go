package figure

import "math/big"

// Metric names one of the six metrics.
type Metric string

// The metrics, as the API spells them.
const (
	Traffic      Metric = "traffic"
	Sales        Metric = "sales"
	Transactions Metric = "transactions"
	Conversion   Metric = "conversion"
	AvgDwellSec  Metric = "avgDwellSec"
	AvgBasket    Metric = "avgBasket"
)

// IsMoney reports whether m is an amount, which covers the stores of one currency only.
func (m Metric) IsMoney() bool {
	return m == Sales || m == AvgBasket
}

// Round rounds a value of m for a response.
func (m Metric) Round(value *big.Rat, currencyCode string) *float64 {
	if m.IsMoney() {
		return RoundAmount(value, currencyCode)
	}
	return RoundToTenth(value)
}

// MetricSet holds one value for each metric.
type MetricSet[T any] struct {
	AvgBasket    T
	AvgDwellSec  T
	Conversion   T
	Sales        T
	Traffic      T
	Transactions T
}

// Values holds each metric unrounded.
type Values = MetricSet[*big.Rat]

// Totals holds each metric, or its change, rounded for a response.
type Totals = MetricSet[*float64]

// Get returns the value of metric.
func (s MetricSet[T]) Get(metric Metric) T {
	switch metric {
	case AvgBasket:
		return s.AvgBasket
	case AvgDwellSec:
		return s.AvgDwellSec
	case Conversion:
		return s.Conversion
	case Sales:
		return s.Sales
	case Transactions:
		return s.Transactions
	default:
		return s.Traffic
	}
}

// RoundValues rounds each metric for a response.
func RoundValues(values Values, currencyCode string) Totals {
	return newMetricSet(func(metric Metric) *float64 { return metric.Round(values.Get(metric), currencyCode) })
}

// Comparison holds the rounded figures of a period beside those of an earlier one.
type Comparison struct {
	Totals                 Totals
	PriorTotals            Totals
	ChangePercent          Totals
	ConversionChangePoints *float64
}

// CompareValues computes each change from the unrounded values.
func CompareValues(current, prior Values, currencyCode string) Comparison {
	return Comparison{
		Totals:      RoundValues(current, currencyCode),
		PriorTotals: RoundValues(prior, currencyCode),
		ChangePercent: newMetricSet(func(metric Metric) *float64 {
			return RoundToTenth(ComputeChange(current.Get(metric), prior.Get(metric)))
		}),
		ConversionChangePoints: RoundToTenth(Subtract(current.Conversion, prior.Conversion)),
	}
}

func newMetricSet[T any](computeValue func(Metric) T) MetricSet[T] {
	return MetricSet[T]{
		AvgBasket:    computeValue(AvgBasket),
		AvgDwellSec:  computeValue(AvgDwellSec),
		Conversion:   computeValue(Conversion),
		Sales:        computeValue(Sales),
		Traffic:      computeValue(Traffic),
		Transactions: computeValue(Transactions),
	}
}
