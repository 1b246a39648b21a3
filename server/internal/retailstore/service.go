package retailstore

import (
	"time"

	"gorm.io/gorm"
)

// Service implements the operations on stores, areas and store groups.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}
