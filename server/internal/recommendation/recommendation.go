package recommendation

import (
	"github.com/google/uuid"

	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
)

// Reference names an area or an event.
type Reference struct {
	ID   uuid.UUID
	Name string
}

// Recommendation is one rule that fired for one store.
type Recommendation struct {
	Rule  Rule
	Store retailstore.Store
	// Area, Event and Metric are zero where they do not apply.
	Area   Reference
	Event  Reference
	Metric figure.Metric
	Params Params

	// magnitude is the unrounded gap, drop or lift, by which recommendations are ordered.
	magnitude float64
}

// Params holds the rounded numbers behind a Recommendation. The OpenAPI document lists those of each kind.
type Params struct {
	Actual               *float64
	AvgDwellSec          *float64
	Baseline             *float64
	BaselineWeekCount    *int
	Conversion           *float64
	DropPercent          *float64
	ExtraSales           *float64
	GapPoints            *float64
	LiftPercent          *float64
	MedianTraffic        *float64
	PriorAvgDwellSec     *float64
	SalesLiftPercent     *float64
	StoreConversion      *float64
	Traffic              *float64
	TrafficChangePercent *float64
	Transactions         *float64
}
