package ingest

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// RecordSummary describes the stored records of one kind in a date range.
type RecordSummary struct {
	Count int
	// Dates lists the dates that have a record, in ascending order.
	Dates []calendar.Date
}

// SummarizeRecords counts a store's records of each kind in dateRange.
func (s *Service) SummarizeRecords(ctx context.Context, scope access.Scope, storeID uuid.UUID, dateRange calendar.Range) (map[Kind]RecordSummary, error) {
	if err := scope.RequireAdmin(); err != nil {
		return nil, err
	}
	store, err := retailstore.FindStore(ctx, s.DB, scope, storeID)
	if err != nil {
		return nil, err
	}
	summaries := map[Kind]RecordSummary{}
	for _, kind := range []Kind{Traffic, POS} {
		if summaries[kind], err = summarizeRecords(selectRecords(s.DB.WithContext(ctx), store.ID, kind, dateRange)); err != nil {
			return nil, err
		}
	}
	return summaries, nil
}

// DeleteRecords deletes a store's records of one kind in dateRange, those of its areas included.
func (s *Service) DeleteRecords(ctx context.Context, scope access.Scope, storeID uuid.UUID, kind Kind, dateRange calendar.Range) error {
	if err := scope.RequireAdmin(); err != nil {
		return err
	}
	// Deleting years of records can outlast the client's timeout, which must not roll it back.
	ctx = context.WithoutCancel(ctx)
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		store, err := retailstore.LockStore(ctx, tx, scope, storeID)
		if err != nil {
			return err
		}
		summary, err := summarizeRecords(selectRecords(tx, store.ID, kind, dateRange))
		if err != nil || summary.Count == 0 {
			return err
		}
		if err := selectRecords(tx, store.ID, kind, dateRange).Delete(nil).Error; err != nil {
			return err
		}
		return rollup.RefreshDates(ctx, tx, store.ID, summary.Dates)
	})
	if err != nil {
		return fmt.Errorf("delete %s records: %w", kind, err)
	}
	s.PublishChange(ctx, scope.OrgID, storeID)
	return nil
}

func selectRecords(db *gorm.DB, storeID uuid.UUID, kind Kind, dateRange calendar.Range) *gorm.DB {
	start, end := dateRange.GetInstantBounds()
	query := db.Where("store_id = ? AND local_time::date BETWEEN ? AND ?", storeID, dateRange.From, dateRange.To)
	if kind == Traffic {
		return query.Table("traffic_records").Where("recorded_at >= ? AND recorded_at < ?", start, end)
	}
	return query.Table("transactions").Where("occurred_at >= ? AND occurred_at < ?", start, end)
}

func summarizeRecords(records *gorm.DB) (RecordSummary, error) {
	var days []struct {
		LocalDate   calendar.Date
		RecordCount int
	}
	err := records.Select("local_time::date AS local_date, count(*) AS record_count").Group("local_date").Order("local_date").Scan(&days).Error
	if err != nil {
		return RecordSummary{}, fmt.Errorf("count records: %w", err)
	}
	summary := RecordSummary{Dates: make([]calendar.Date, len(days))}
	for index, day := range days {
		summary.Dates[index] = day.LocalDate
		summary.Count += day.RecordCount
	}
	return summary, nil
}
