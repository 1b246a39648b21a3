package receipt

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/media"
	"floorsight/server/internal/retailstore"
)

// cursorFormat holds a receipt's Unix microseconds and its id.
const cursorFormat = "%d_%d"

// PageRequest addresses a page. Cursor is "" for the first one.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is a run of receipts, newest first. NextCursor is "" on the last page.
type Page struct {
	Receipts   []Receipt
	Currency   string
	NextCursor string
}

// pageCursor is the sort key of the previous page's last receipt. The id orders equal instants.
type pageCursor struct {
	occurredAt time.Time
	id         int64
}

// ListReceipts returns one page of the receipts that filter selects.
func (s *Service) ListReceipts(ctx context.Context, scope access.Scope, filter Filter, request PageRequest) (Page, error) {
	selected, err := s.resolveFilter(ctx, scope, filter)
	if err != nil {
		return Page{}, err
	}
	cursor, err := parseCursor(request.Cursor)
	if err != nil {
		return Page{}, err
	}
	query := selected.buildQuery(s.DB.WithContext(ctx)).
		Select("*, (SELECT name FROM areas WHERE areas.id = area_id) AS area_name")
	if filter.Register != "" {
		query = query.Where("register = ?", filter.Register)
	}
	if cursor != nil {
		// Only a row comparison lets the index scan start at the cursor.
		query = query.Where("(occurred_at, id) < (?, ?)", cursor.occurredAt, cursor.id)
	}

	page := Page{Currency: selected.store.Currency}
	if err := query.Order("occurred_at DESC, id DESC").Limit(request.Limit + 1).Find(&page.Receipts).Error; err != nil {
		return Page{}, fmt.Errorf("list receipts: %w", err)
	}
	if len(page.Receipts) > request.Limit {
		page.Receipts = page.Receipts[:request.Limit]
		last := page.Receipts[request.Limit-1]
		page.NextCursor = fmt.Sprintf(cursorFormat, last.OccurredAt.UnixMicro(), last.ID)
	}
	if canViewVideo := scope.RequireVideo() == nil; canViewVideo && len(page.Receipts) > 0 {
		if err := s.linkClips(ctx, selected.store, page.Receipts); err != nil {
			return Page{}, err
		}
	}
	return page, nil
}

// linkClips sets Clips on each of receipts, which are ordered newest first.
func (s *Service) linkClips(ctx context.Context, store retailstore.Store, receipts []Receipt) error {
	clips, err := media.ListClipsNear(ctx, s.DB, store, receipts[len(receipts)-1].OccurredAt, receipts[0].OccurredAt)
	if err != nil {
		return err
	}
	for index, receipt := range receipts {
		receipts[index].Clips = lo.Filter(clips, func(clip media.Clip, _ int) bool { return clip.Covers(receipt.OccurredAt) })
	}
	return nil
}

func parseCursor(text string) (*pageCursor, error) {
	if text == "" {
		return nil, nil
	}
	var unixMicroseconds, id int64
	if _, err := fmt.Sscanf(text, cursorFormat, &unixMicroseconds, &id); err != nil || unixMicroseconds < 0 {
		return nil, apperror.NewForField(apperror.Invalid, "cursor", "invalidValue", "cursor is not the nextCursor of a page")
	}
	return &pageCursor{occurredAt: time.UnixMicro(unixMicroseconds), id: id}, nil
}
