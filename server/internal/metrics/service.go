// Package metrics builds the reports on traffic, sales and conversion from the rollups.
package metrics

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
)

// Service implements the reports. Every role may read them for the stores in its scope.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Filter selects the store-days of a report.
type Filter struct {
	// StoreIDs is empty for every store in scope.
	StoreIDs []uuid.UUID
	Dates    calendar.Range
	// Currency is "" for the default currency.
	Currency string
}

func indexStores(stores []retailstore.Store) map[uuid.UUID]retailstore.Store {
	return lo.KeyBy(stores, func(store retailstore.Store) uuid.UUID { return store.ID })
}
