package metrics

import (
	"context"

	"github.com/google/uuid"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
)

// Dashboard holds one day of a store and of its areas.
type Dashboard struct {
	StoreDay
	Areas              []DashboardArea
	HasData            bool
	HasOnlyAreaTraffic bool
}

// DashboardArea holds an area's figures, without a comparison.
type DashboardArea struct {
	Area retailstore.Area
	Figures
	// ConversionGapPoints is the area's conversion minus the store's.
	ConversionGapPoints *float64
}

// GetDashboard returns a store's figures for date, or for its today when date is nil.
func (s *Service) GetDashboard(ctx context.Context, scope access.Scope, storeID uuid.UUID, date *calendar.Date, comparison calendar.Comparison) (Dashboard, error) {
	store, err := retailstore.FindStore(ctx, s.DB, scope, storeID)
	if err != nil {
		return Dashboard{}, err
	}
	storeDays, err := s.readStoreDays(ctx, []retailstore.Store{store}, date, comparison)
	if err != nil {
		return Dashboard{}, err
	}
	day := storeDays[0]
	areas, err := retailstore.ListAreas(ctx, s.DB, store)
	if err != nil {
		return Dashboard{}, err
	}
	periods := newPeriods(calendar.Day.GetPeriod(day.Date), calendar.NoComparison, s.Now())
	areaSums, err := readAreaSums(ctx, s.DB, []StoreSums{day.StoreSums}, periods)
	if err != nil {
		return Dashboard{}, err
	}
	return buildDashboard(day, areas, areaSums[0]), nil
}

func buildDashboard(day StoreDay, areas []retailstore.Area, areaSums AreaSums) Dashboard {
	dashboard := Dashboard{StoreDay: day}
	storeConversion := day.Current.ComputeValue(figure.Conversion)
	hasStoreTraffic, hasAreaTraffic := day.Current.TrafficDayCount > 0, false
	for _, area := range areas {
		sums := areaSums.GetArea(area.ID)
		hasAreaTraffic = hasAreaTraffic || sums.Current.TrafficDayCount > 0
		dashboard.Areas = append(dashboard.Areas, DashboardArea{
			Area:                area,
			Figures:             sums.computeFigures(day.Store.Currency),
			ConversionGapPoints: figure.RoundToTenth(figure.Subtract(sums.Current.ComputeValue(figure.Conversion), storeConversion)),
		})
	}
	dashboard.HasData = hasStoreTraffic || hasAreaTraffic || day.Current.ReceiptDayCount > 0
	dashboard.HasOnlyAreaTraffic = hasAreaTraffic && !hasStoreTraffic
	return dashboard
}
