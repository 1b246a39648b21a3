// Package figure holds the formulas of the metrics. A value is an exact *big.Rat until it is
// rounded, once, to a *float64 for a response. nil means "no data" and propagates.
package figure

import (
	"math"
	"math/big"
	"strconv"

	"github.com/bojanz/currency"
)

const (
	thousandthsPerUnit = 1000

	defaultCurrencyDigits = 2
	maxCurrencyDigits     = 3
)

var hundred = big.NewRat(100, 1)

// NewRatio returns numerator ÷ denominator, or nil when denominator is 0.
func NewRatio(numerator, denominator int64) *big.Rat {
	if denominator == 0 {
		return nil
	}
	return big.NewRat(numerator, denominator)
}

// NewCount returns count as an exact value.
func NewCount(count int64) *big.Rat {
	return new(big.Rat).SetInt64(count)
}

// NewAmount converts stored thousandths to units of the currency.
func NewAmount(thousandths int64) *big.Rat {
	return big.NewRat(thousandths, thousandthsPerUnit)
}

// NewDecimal returns the decimal number that value was parsed from: 5.1, not 5.0999….
func NewDecimal(value float64) *big.Rat {
	decimal, _ := new(big.Rat).SetString(strconv.FormatFloat(value, 'f', -1, 64))
	return decimal
}

// Subtract returns minuend − subtrahend.
func Subtract(minuend, subtrahend *big.Rat) *big.Rat {
	if minuend == nil || subtrahend == nil {
		return nil
	}
	return new(big.Rat).Sub(minuend, subtrahend)
}

// Multiply returns left × right.
func Multiply(left, right *big.Rat) *big.Rat {
	if left == nil || right == nil {
		return nil
	}
	return new(big.Rat).Mul(left, right)
}

// Divide returns dividend ÷ divisor, or nil when divisor is 0.
func Divide(dividend, divisor *big.Rat) *big.Rat {
	if dividend == nil || divisor == nil || divisor.Sign() == 0 {
		return nil
	}
	return new(big.Rat).Quo(dividend, divisor)
}

// ComputeChange returns (current − prior) ÷ prior × 100, unrounded, or nil when prior is 0.
func ComputeChange(current, prior *big.Rat) *big.Rat {
	return Multiply(Divide(Subtract(current, prior), prior), hundred)
}

// Round rounds value to digitCount decimals, half away from zero.
func Round(value *big.Rat, digitCount int) *float64 {
	if value == nil {
		return nil
	}
	scale := math.Pow10(digitCount)
	scaled, _ := roundScaled(value, int64(scale)).Float64()
	return new(scaled / scale)
}

// RoundToTenth rounds a percentage, a difference in points or a dwell.
func RoundToTenth(value *big.Rat) *float64 {
	return Round(value, 1)
}

// RoundAmount rounds an amount to the decimals of its currency.
func RoundAmount(amount *big.Rat, currencyCode string) *float64 {
	return Round(amount, GetCurrencyDigits(currencyCode))
}

// GetCurrencyDigits returns the decimals of an amount: 3 where the currency has 3, else 2.
func GetCurrencyDigits(currencyCode string) int {
	if digitCount, _ := currency.GetDigits(currencyCode); digitCount == maxCurrencyDigits {
		return maxCurrencyDigits
	}
	return defaultCurrencyDigits
}

// roundScaled returns value × scale as an integer, rounded half away from zero.
func roundScaled(value *big.Rat, scale int64) *big.Int {
	scaled := new(big.Int).Mul(value.Num(), big.NewInt(scale))
	quotient, remainder := scaled.QuoRem(scaled, value.Denom(), new(big.Int))
	if remainder.Add(remainder, remainder).CmpAbs(value.Denom()) >= 0 {
		quotient.Add(quotient, big.NewInt(int64(value.Sign())))
	}
	return quotient
}
