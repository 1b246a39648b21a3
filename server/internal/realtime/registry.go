package realtime

import (
	"context"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// subscriber collects the changes that one connection has yet to send. Repeated changes of
// a store coalesce, so a slow connection neither blocks the hub nor grows without bound.
type subscriber struct {
	orgID           uuid.UUID
	changedStoreIDs map[uuid.UUID]bool
	// changed holds a signal while changedStoreIDs is not empty. It is closed with the registry.
	changed chan struct{}
}

// registry holds the subscribers while the hub has a Redis subscription.
type registry struct {
	mutex sync.Mutex
	// subscribers is nil while the registry is closed.
	subscribers map[*subscriber]bool
	// opened is closed when the registry opens.
	opened chan struct{}
}

func newRegistry() *registry {
	return &registry{opened: make(chan struct{})}
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.subscribers = map[*subscriber]bool{}
	close(r.opened)
}

func (r *registry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for entry := range r.subscribers {
		close(entry.changed)
	}
	r.subscribers = nil
	r.opened = make(chan struct{})
}

// addSubscriber waits until the registry is open or ctx ends.
func (r *registry) addSubscriber(ctx context.Context, orgID uuid.UUID) (*subscriber, error) {
	entry := &subscriber{orgID: orgID, changedStoreIDs: map[uuid.UUID]bool{}, changed: make(chan struct{}, 1)}
	for {
		r.mutex.Lock()
		opened, isOpen := r.opened, r.subscribers != nil
		if isOpen {
			r.subscribers[entry] = true
		}
		r.mutex.Unlock()
		if isOpen {
			return entry, nil
		}
		select {
		case <-opened:
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	}
}

func (r *registry) removeSubscriber(entry *subscriber) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.subscribers, entry)
}

func (r *registry) deliverChange(received change) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for entry := range r.subscribers {
		if entry.orgID != received.OrgID {
			continue
		}
		entry.changedStoreIDs[received.StoreID] = true
		select {
		case entry.changed <- struct{}{}:
		default:
		}
	}
}

// takeChanges returns and clears the ids of the stores that changed.
func (r *registry) takeChanges(entry *subscriber) []uuid.UUID {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	storeIDs := slices.Collect(maps.Keys(entry.changedStoreIDs))
	clear(entry.changedStoreIDs)
	return storeIDs
}
