package retailstore

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
)

// ListStoreIDs returns the ids of stores, in the same order.
func ListStoreIDs(stores []Store) []uuid.UUID {
	return lo.Map(stores, func(store Store, _ int) uuid.UUID { return store.ID })
}
