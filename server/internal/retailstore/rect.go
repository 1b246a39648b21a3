package retailstore

import (
	"math"

	"floorsight/server/internal/apperror"
)

const (
	// Rectangles are compared in millionths of the plan, so that a floating-point sum such
	// as 0.98 + 0.020000000000000018 still ends on the edge.
	planSizeInMillionths    = 1_000_000
	minAreaSizeInMillionths = 20_000
)

// Rect is a rectangle in fractions of the floor plan's width and height.
type Rect struct {
	X float64 `json:"x"`
	Y float64 `json:"y"`
	W float64 `json:"w"`
	H float64 `json:"h"`
}

// Validate returns an Invalid error unless r is inside the plan and at least 2% wide and high.
func (r Rect) Validate() error {
	if toMillionths(min(r.W, r.H)) < minAreaSizeInMillionths {
		return apperror.NewForField(apperror.Invalid, "rect", "areaTooSmall",
			"rect has w %g and h %g, expected at least 0.02 each", r.W, r.H)
	}
	if toMillionths(min(r.X, r.Y)) < 0 || toMillionths(max(r.X+r.W, r.Y+r.H)) > planSizeInMillionths {
		return apperror.NewForField(apperror.Invalid, "rect", "areaOutsidePlan", "rect %+v is not within 0 to 1", r)
	}
	return nil
}

func toMillionths(fraction float64) float64 {
	return math.Round(fraction * planSizeInMillionths)
}
