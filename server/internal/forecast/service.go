package forecast

import (
	"context"
	"encoding/binary"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

// selectDailyTrafficSQL packs a store's days into one value, which is faster to transfer than
// a row per day. Each day is a big-endian int32 calendar.Date and an int64 visitor count.
const selectDailyTrafficSQL = `
SELECT store.ordinal - 1, (
    SELECT string_agg(int4send(start_date - DATE '1970-01-01') || int8send(visitors), '')
    FROM store_metrics
    WHERE store_id = store.id AND granularity = 'day' AND traffic_day_count > 0
      AND start_date BETWEEN ? AND ?
)
FROM unnest(?::uuid[]) WITH ORDINALITY AS store (id, ordinal)`

const (
	packedDateBytes = 4
	packedDayBytes  = packedDateBytes + 8

	// lookbackDays reaches the days with which the oldest backtest measures growth.
	lookbackDays = historyWindowDays + recentWindowDays + priorYearCount*alignedYearDays
)

// Service computes forecasts from the daily rollup.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// GetForecast predicts the 14 days that start at requestedFrom, using only earlier days that
// have ended in their store. A nil requestedFrom is the earliest tomorrow among the stores.
func (s *Service) GetForecast(ctx context.Context, scope access.Scope, storeIDs []uuid.UUID, requestedFrom *calendar.Date) (Forecast, error) {
	stores, err := retailstore.SelectStores(ctx, s.DB, scope, storeIDs)
	if err != nil {
		return Forecast{}, err
	}
	now := s.Now()
	currentDates := lo.Map(stores, func(store retailstore.Store, _ int) calendar.Date { return store.TimeZone.GetDate(now) })
	from := lo.FromPtrOr(requestedFrom, lo.Min(currentDates).AddDays(1))

	dates := calendar.Range{From: from.AddDays(-lookbackDays), To: from.AddDays(-1)}
	histories := make([]*series, len(stores))
	for index, store := range stores {
		lastDate := min(dates.To, currentDates[index].AddDays(-1))
		histories[index] = newSeries(store, calendar.Range{From: dates.From, To: lastDate})
	}
	if err := s.loadTraffic(ctx, histories, dates); err != nil {
		return Forecast{}, fmt.Errorf("load daily traffic: %w", err)
	}
	return computeForecast(histories, from), nil
}

func (s *Service) loadTraffic(ctx context.Context, histories []*series, dates calendar.Range) error {
	storeIDs := lo.Map(histories, func(history *series, _ int) uuid.UUID { return history.store.ID })
	query := s.DB.WithContext(ctx).Raw(selectDailyTrafficSQL, dates.From, dates.To, database.NewArray(storeIDs))

	var storeIndex int
	var packedDays []byte
	return database.ScanRows(query, []any{&storeIndex, &packedDays}, func() {
		for day := range slices.Chunk(packedDays, packedDayBytes) {
			date := calendar.Date(binary.BigEndian.Uint32(day))
			histories[storeIndex].setVisitors(date, float64(binary.BigEndian.Uint64(day[packedDateBytes:])))
		}
	})
}
