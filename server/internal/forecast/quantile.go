package forecast

import (
	"math"
	"slices"
)

// computeQuantile sorts values in place and interpolates linearly. It returns 0 for no values.
func computeQuantile(values []float64, probability float64) float64 {
	if len(values) == 0 {
		return 0
	}
	slices.Sort(values)
	position := probability * float64(len(values)-1)
	lower, upper := values[int(position)], values[int(math.Ceil(position))]
	return lower + (upper-lower)*(position-math.Floor(position))
}

func computeMedian(values []float64) float64 {
	return computeQuantile(values, 0.5)
}
