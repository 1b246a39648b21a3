package metrics

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// PeakHours holds the figures of the selected stores by weekday and hour.
type PeakHours struct {
	Currency CurrencySelection
	// Hours runs from the first to the last hour that is open or has data on some weekday. It
	// is empty without hourly data.
	Hours []int
	// Cells holds each weekday from Monday, with each of Hours.
	Cells              []HourCell
	LostSales          LostSales
	IncompleteDayCount int
	// DailyTotalStoreIDs lists the stores with records that have no time of day.
	DailyTotalStoreIDs []uuid.UUID
}

// HourCell holds one hour of a weekday. Traffic and Sales are averages per store-day with data.
type HourCell struct {
	Weekday    time.Weekday
	Hour       int
	IsOpen     bool
	Traffic    *float64
	Sales      *float64
	Conversion *float64
}

func (c HourCell) hasData() bool {
	return c.Traffic != nil || c.Sales != nil
}

// GetPeakHours returns the weekday and hour grid, and the hours that lose most sales.
func (s *Service) GetPeakHours(ctx context.Context, scope access.Scope, filter Filter) (PeakHours, error) {
	stores, err := retailstore.SelectStores(ctx, s.DB, scope, filter.StoreIDs)
	if err != nil {
		return PeakHours{}, err
	}
	report := PeakHours{Currency: SelectCurrency(stores, filter.Currency)}
	now := s.Now()
	chunks, err := rollup.ReadInChunks(stores, func(chunk []retailstore.Store) ([]*hourSums, error) {
		sums, err := s.sumHours(ctx, chunk, filter.Dates, report.Currency.Code, now)
		return []*hourSums{sums}, err
	})
	if err != nil {
		return PeakHours{}, err
	}
	var currencyGrid, otherGrid hourGrid
	for _, chunk := range chunks {
		currencyGrid.addGrid(&chunk.currencyGrid)
		otherGrid.addGrid(&chunk.otherGrid)
		report.IncompleteDayCount += chunk.incompleteDayCount
	}

	report.Hours, report.Cells = trimCells(buildCells(stores, &currencyGrid, &otherGrid, report.Currency.Code))
	report.LostSales = estimateLostSales(&currencyGrid, report.Currency.Code)
	report.DailyTotalStoreIDs = lo.FlatMap(chunks, func(chunk *hourSums, _ int) []uuid.UUID { return chunk.dailyTotalStoreIDs })
	return report, nil
}

// hourSums holds the sums of some stores, apart by whether they use the report's currency.
type hourSums struct {
	currencyGrid, otherGrid hourGrid
	incompleteDayCount      int
	dailyTotalStoreIDs      []uuid.UUID
}

func (s *Service) sumHours(ctx context.Context, stores []retailstore.Store, dates calendar.Range, currencyCode string, now time.Time) (*hourSums, error) {
	result, storesByID, hasDailyTotals := &hourSums{}, indexStores(stores), map[uuid.UUID]bool{}
	storeIDs := retailstore.ListStoreIDs(stores)
	err := rollup.VisitHours(ctx, s.DB, storeIDs, dates, func(day rollup.Day) {
		store, sums := storesByID[day.StoreID], day.SumUntil(calendar.MinutesPerDay)
		grid := lo.Ternary(store.Currency == currencyCode, &result.currencyGrid, &result.otherGrid)
		grid.addDay(day, store.TimeZone, sums.CompleteVisitors > 0, now)
		result.incompleteDayCount += int(sums.IncompleteDayCount)
		if day.HasDateOnlyTraffic(store.TimeZone) || day.HasDateOnlyReceipts(store.TimeZone) {
			hasDailyTotals[store.ID] = true
		}
	})
	result.dailyTotalStoreIDs = lo.Filter(storeIDs, func(id uuid.UUID, _ int) bool { return hasDailyTotals[id] })
	return result, err
}

// buildCells returns all hours of the week. A closed hour without visitors or receipts has no figures.
func buildCells(stores []retailstore.Store, currencyGrid, otherGrid *hourGrid, currencyCode string) []HourCell {
	var cells []HourCell
	for dayIndex := range time.Weekday(calendar.DaysPerWeek) {
		weekday := (time.Monday + dayIndex) % calendar.DaysPerWeek
		for hour, isOpen := range mergeOpenHours(stores, weekday) {
			cell := HourCell{Weekday: weekday, Hour: hour, IsOpen: isOpen}
			currencySums := currencyGrid[weekday][hour]
			if sums := currencySums.Add(otherGrid[weekday][hour]); isOpen || sums.Visitors > 0 || sums.Transactions > 0 {
				sales := figure.Divide(figure.NewAmount(currencySums.SalesThousandths), figure.NewCount(currencySums.ReceiptDayCount))
				cell.Sales = figure.RoundAmount(sales, currencyCode)
				cell.Traffic = figure.RoundToTenth(figure.NewRatio(sums.Visitors, sums.TrafficDayCount))
				cell.Conversion = figure.RoundToTenth(sums.ComputeValue(figure.Conversion))
			}
			cells = append(cells, cell)
		}
	}
	return cells
}

func mergeOpenHours(stores []retailstore.Store, weekday time.Weekday) (openHours [calendar.HoursPerDay]bool) {
	for _, store := range stores {
		for hour, isOpen := range store.GetOpenHours(weekday) {
			openHours[hour] = openHours[hour] || isOpen
		}
	}
	return openHours
}

func trimCells(cells []HourCell) (hours []int, trimmed []HourCell) {
	if lo.NoneBy(cells, HourCell.hasData) {
		return []int{}, nil
	}
	usedHours := lo.FilterMap(cells, func(cell HourCell, _ int) (int, bool) { return cell.Hour, cell.IsOpen || cell.hasData() })
	firstHour, lastHour := lo.Min(usedHours), lo.Max(usedHours)
	return lo.RangeFrom(firstHour, lastHour-firstHour+1),
		lo.Filter(cells, func(cell HourCell, _ int) bool { return firstHour <= cell.Hour && cell.Hour <= lastHour })
}
