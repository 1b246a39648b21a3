package retailstore

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// FloorPlanAttacher is implemented by package media, which imports this package.
type FloorPlanAttacher interface {
	// AttachFloorPlan returns store with the upload fileID as its plan, and marks the replaced file deleted.
	AttachFloorPlan(tx *gorm.DB, store Store, fileID uuid.UUID) (Store, error)
}

// Service implements the operations on stores, areas and store groups.
type Service struct {
	DB         *gorm.DB
	Now        func() time.Time
	FloorPlans FloorPlanAttacher
}
