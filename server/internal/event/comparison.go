package event

import (
	"math/big"
	"math/bits"

	"floorsight/server/internal/figure"
)

// baselineScale is divisible by every count of baseline days, so a scaled mean is an integer.
const baselineScale = 12

// Comparison holds one quantity, visitors or sales, during an event beside its baseline.
type Comparison struct {
	// NoDataDayCount, NoHistoryDayCount and DailyTotalDayCount count the store-days that are
	// left out on both sides: without data, without a baseline day, and covered in part by
	// the event while the data has no times of day.
	NoDataDayCount     int
	NoHistoryDayCount  int
	DailyTotalDayCount int

	actualThousandths         int64
	scaledBaselineThousandths int64
	// weekMask has bit i set when a day of the i-th week before the event is in the baseline.
	weekMask uint8
}

// GetActual returns the quantity during the event, or nil when nothing was compared.
func (c Comparison) GetActual() *big.Rat {
	if c.weekMask == 0 {
		return nil
	}
	return figure.NewAmount(c.actualThousandths)
}

// GetBaseline returns the baseline, or nil when nothing was compared.
func (c Comparison) GetBaseline() *big.Rat {
	if c.weekMask == 0 {
		return nil
	}
	return figure.NewRatio(c.scaledBaselineThousandths, baselineScale*thousandthsPerUnit)
}

// ComputeLift returns the change from the baseline in percent, or nil when there is none.
func (c Comparison) ComputeLift() *big.Rat {
	return figure.ComputeChange(c.GetActual(), c.GetBaseline())
}

// CountBaselineWeeks returns how many of the 4 weeks contribute a day to the baseline.
func (c Comparison) CountBaselineWeeks() int {
	return bits.OnesCount8(c.weekMask)
}

func (c *Comparison) add(other Comparison) {
	c.NoDataDayCount += other.NoDataDayCount
	c.NoHistoryDayCount += other.NoHistoryDayCount
	c.DailyTotalDayCount += other.DailyTotalDayCount
	c.actualThousandths += other.actualThousandths
	c.scaledBaselineThousandths += other.scaledBaselineThousandths
	c.weekMask |= other.weekMask
}

// newComparison compares actual with the mean of the baseline days in weekMask, whose values
// add up to baselineSum. Both are in thousandths.
func newComparison(actual, baselineSum int64, weekMask uint8) Comparison {
	return Comparison{
		actualThousandths:         actual,
		scaledBaselineThousandths: baselineSum * int64(baselineScale/bits.OnesCount8(weekMask)),
		weekMask:                  weekMask,
	}
}
