package metrics

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

const maxListedIncompleteDays = 1000

// IncompleteDay is a store-day that conversion leaves out. It has visitors or receipts, not both.
type IncompleteDay struct {
	StoreID     uuid.UUID
	StoreName   string
	Date        calendar.Date
	HasVisitors bool
}

// ListIncompleteDays returns the newest incomplete store-days of filter, and the count of all.
func (s *Service) ListIncompleteDays(ctx context.Context, scope access.Scope, filter Filter) (days []IncompleteDay, totalCount int, err error) {
	stores, err := retailstore.SelectStores(ctx, s.DB, scope, filter.StoreIDs)
	if err != nil {
		return nil, 0, err
	}
	query := s.DB.WithContext(ctx).Raw(`
		SELECT store_id, name, start_date, visitors > 0, count(*) OVER ()
		FROM store_metrics JOIN stores ON stores.id = store_id
		WHERE store_id = ANY(?::uuid[]) AND granularity = 'day' AND start_date BETWEEN ? AND ? AND incomplete_day_count > 0
		ORDER BY start_date DESC, name, store_id
		LIMIT ?`, database.NewArray(retailstore.ListStoreIDs(stores)), filter.Dates.From, filter.Dates.To, maxListedIncompleteDays)
	var day IncompleteDay
	targets := []any{&day.StoreID, &day.StoreName, &day.Date, &day.HasVisitors, &totalCount}
	if err := database.ScanRows(query, targets, func() { days = append(days, day) }); err != nil {
		return nil, 0, fmt.Errorf("list incomplete days: %w", err)
	}
	return days, totalCount, nil
}
