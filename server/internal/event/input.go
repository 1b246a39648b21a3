package event

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
)

const maxDayCount = 366

// Input holds the fields of an event that a member sets.
type Input struct {
	Name     string
	Type     string
	StartsAt time.Time
	EndsAt   time.Time
	// TimeZone is an IANA name, or "" for the zone of the first store by name.
	TimeZone string
	StoreIDs []uuid.UUID
}

// newEvent validates input and keeps its stores from being deleted until tx ends.
func newEvent(ctx context.Context, tx *gorm.DB, scope access.Scope, eventID uuid.UUID, input Input) (Event, error) {
	// PostgreSQL stores microseconds.
	startsAt, endsAt := input.StartsAt.Truncate(time.Microsecond), input.EndsAt.Truncate(time.Microsecond)
	if err := validatePeriod(startsAt, endsAt); err != nil {
		return Event{}, err
	}
	if len(input.StoreIDs) == 0 {
		return Event{}, apperror.NewForField(apperror.Invalid, "storeIds", "invalidValue", "storeIds is empty")
	}
	stores, err := retailstore.FindStores(ctx, tx.Clauses(clause.Locking{Strength: "KEY SHARE"}), scope, input.StoreIDs)
	if err != nil {
		return Event{}, err
	}
	timeZone := stores[0].TimeZone
	if input.TimeZone != "" {
		if timeZone, err = calendar.ParseTimeZoneField(input.TimeZone); err != nil {
			return Event{}, err
		}
	}
	return Event{
		ID:       eventID,
		OrgID:    scope.OrgID,
		Name:     strings.TrimSpace(input.Name),
		Type:     input.Type,
		StartsAt: startsAt,
		EndsAt:   endsAt,
		TimeZone: timeZone,
		StoreIDs: lo.Uniq(input.StoreIDs),
	}, nil
}

func validatePeriod(startsAt, endsAt time.Time) error {
	if err := calendar.ValidateYear("start", startsAt); err != nil {
		return err
	}
	if !endsAt.After(startsAt) {
		return apperror.NewForField(apperror.Invalid, "end", "endNotAfterStart",
			"end (%s) is not after start (%s)", endsAt.Format(time.RFC3339), startsAt.Format(time.RFC3339))
	}
	if endsAt.After(startsAt.AddDate(0, 0, maxDayCount)) {
		return apperror.NewForField(apperror.Invalid, "end", "eventTooLong", "end is more than %d days after start", maxDayCount)
	}
	return nil
}
