package httpapi

import (
	"context"

	"github.com/google/uuid"
)

// newEntityID returns the id of the entity that a request creates. The same member and
// idempotencyKey give the same id, by which a domain service recognises a retry.
func newEntityID(ctx context.Context, idempotencyKey *string) uuid.UUID {
	if idempotencyKey == nil {
		return uuid.New()
	}
	return uuid.NewSHA1(getScope(ctx).MemberID, []byte(*idempotencyKey))
}
