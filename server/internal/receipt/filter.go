package receipt

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/media"
	"floorsight/server/internal/retailstore"
)

// allDates stands in for the omitted ends of a filter's range.
var allDates = calendar.Range{From: calendar.NewDate(1970, time.January, 1), To: calendar.NewDate(9999, time.January, 1)}

// Filter selects receipts of one store. Each other field is optional and narrows the selection.
type Filter struct {
	StoreID  uuid.UUID
	From     *calendar.Date
	To       *calendar.Date
	Register string
	// Search is a part of the receipt number, in any ASCII case.
	Search string
	// ClipID selects the receipts that a clip covers.
	ClipID *uuid.UUID
}

// selection is a validated Filter, without its Register.
type selection struct {
	store retailstore.Store
	dates calendar.Range
	// start and end bound the index scan; end is exclusive.
	start, end time.Time
	search     string
}

func (s *Service) resolveFilter(ctx context.Context, scope access.Scope, filter Filter) (selection, error) {
	store, err := retailstore.FindStore(ctx, s.DB, scope, filter.StoreID)
	if err != nil {
		return selection{}, err
	}
	dates := calendar.Range{From: lo.FromPtrOr(filter.From, allDates.From), To: lo.FromPtrOr(filter.To, allDates.To)}
	if filter.From != nil && filter.To != nil {
		if dates, err = calendar.NewRange(dates.From, dates.To); err != nil {
			return selection{}, err
		}
	}
	selected := selection{store: store, dates: dates, search: strings.TrimSpace(filter.Search)}
	selected.start, selected.end = dates.GetInstantBounds()
	if filter.ClipID == nil {
		return selected, nil
	}

	clip, err := media.FindClip(ctx, s.DB, scope, *filter.ClipID)
	if err != nil {
		return selection{}, err
	}
	if clip.StoreID != store.ID {
		return selection{}, apperror.NewNotFound("clip")
	}
	selected.start, selected.end = clip.RecordedAt, clip.GetEnd()
	return selected, nil
}

func (s selection) buildQuery(db *gorm.DB) *gorm.DB {
	query := db.Table("transactions").
		Where("store_id = ? AND occurred_at >= ? AND occurred_at < ?", s.store.ID, s.start, s.end).
		Where("local_time >= ? AND local_time < ?", s.dates.From.Time(), s.dates.To.AddDays(1).Time())
	if s.search != "" {
		query = query.Where(`strpos(lower(receipt_no), lower(?::text COLLATE "C")) > 0`, s.search)
	}
	return query
}
