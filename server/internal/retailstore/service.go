package retailstore

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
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
	// ConvertTimeZone moves the records of a locked store from previousZone to its new zone.
	ConvertTimeZone func(ctx context.Context, tx *gorm.DB, store Store, previousZone calendar.TimeZone) error
}
