package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/retailstore"
)

func (h *Handlers) ListStores(ctx context.Context, request ListStoresRequestObject) (ListStoresResponseObject, error) {
	list, err := h.Metrics.ListStores(ctx, getScope(ctx), request.Params.StoreIds, lo.FromPtr(request.Params.Currency))
	if err != nil {
		return nil, err
	}
	return ListStores200JSONResponse{
		Items: convertSlice(list.Stores, encodeStoreListItem),
		Summary: ChainSummary{
			Currency:               lo.EmptyableToPtr(list.Currency.Code),
			Currencies:             encodeCurrencies(list.Currency),
			Totals:                 Totals(list.Summary.Totals),
			ComparisonTotals:       Totals(list.Summary.PriorTotals),
			ChangePercent:          Totals(list.Summary.ChangePercent),
			ConversionChangePoints: list.Summary.ConversionChangePoints,
			IncompleteDayCount:     list.Summary.IncompleteDayCount,
		},
	}, nil
}

func (h *Handlers) GetDashboard(ctx context.Context, request GetDashboardRequestObject) (GetDashboardResponseObject, error) {
	comparison := lo.FromPtrOr((*calendar.Comparison)(request.Params.Compare), calendar.PreviousWeek)
	dashboard, err := h.Metrics.GetDashboard(ctx, getScope(ctx), request.ID, request.Params.Date, comparison)
	if err != nil {
		return nil, err
	}
	status := dashboard.Status
	return GetDashboard200JSONResponse{
		Date:                   dashboard.Date,
		ComparisonDate:         dashboard.PriorDate,
		Currency:               dashboard.Store.Currency,
		Cutoffs:                encodeCutoffs(dashboard.Cutoffs),
		Totals:                 Totals(dashboard.Totals),
		ComparisonTotals:       Totals(dashboard.PriorTotals),
		ChangePercent:          Totals(dashboard.ChangePercent),
		ConversionChangePoints: dashboard.ConversionChangePoints,
		IncompleteDayCount:     dashboard.IncompleteDayCount,
		Today:                  status.Today,
		Opening:                encodeOpening(status),
		LastTrafficAt:          lo.EmptyableToPtr(status.LastRecords.TrafficAt),
		LastReceiptAt:          lo.EmptyableToPtr(status.LastRecords.ReceiptAt),
		LatestDataDate:         status.LatestDataDate,
		IsTrafficSilent:        status.IsTrafficSilent,
		IsPosSilent:            status.IsPOSSilent,
		HasData:                dashboard.HasData,
		HasDailyTotalsOnly:     dashboard.HasDailyTotalsOnly,
		HasOnlyAreaTraffic:     dashboard.HasOnlyAreaTraffic,
		HourlyPoints:           convertSlice(dashboard.HourlyPoints, encodeHourlyPoint),
		Areas:                  convertSlice(dashboard.Areas, encodeDashboardArea),
	}, nil
}

func (h *Handlers) GetHeatMap(ctx context.Context, request GetHeatMapRequestObject) (GetHeatMapResponseObject, error) {
	dates, err := calendar.NewRange(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	heatMap, err := h.Metrics.GetHeatMap(ctx, getScope(ctx), request.ID, dates)
	if err != nil {
		return nil, err
	}
	return GetHeatMap200JSONResponse{
		Currency:           heatMap.Currency,
		ComparisonFrom:     heatMap.PriorDates.From,
		ComparisonTo:       heatMap.PriorDates.To,
		Cutoffs:            encodeCutoffs(heatMap.Cutoffs),
		StoreTotals:        Totals(heatMap.StoreFigures.Totals),
		IncompleteDayCount: heatMap.StoreFigures.IncompleteDayCount,
		LatestDataDate:     heatMap.LatestDataDate,
		Areas:              convertSlice(heatMap.Areas, encodeHeatMapArea),
	}, nil
}

func encodeStoreListItem(day metrics.StoreDay) StoreListItem {
	store := encodeStore(day.Store)
	return StoreListItem{
		ID:                     store.ID,
		OrgID:                  store.OrgID,
		Name:                   store.Name,
		TimeZone:               store.TimeZone,
		Currency:               store.Currency,
		OpeningHours:           store.OpeningHours,
		FloorPlanFileID:        store.FloorPlanFileID,
		FloorPlanWidth:         store.FloorPlanWidth,
		FloorPlanHeight:        store.FloorPlanHeight,
		CreatedAt:              store.CreatedAt,
		ComparisonDate:         day.PriorDate,
		Cutoffs:                *encodeCutoffs(day.Cutoffs),
		TodayTotals:            Totals(day.Totals),
		ComparisonTotals:       Totals(day.PriorTotals),
		ChangePercent:          Totals(day.ChangePercent),
		ConversionChangePoints: day.ConversionChangePoints,
		IncompleteDayCount:     day.IncompleteDayCount,
		Today:                  day.Status.Today,
		Opening:                encodeOpening(day.Status),
		LastTrafficAt:          lo.EmptyableToPtr(day.Status.LastRecords.TrafficAt),
		LastReceiptAt:          lo.EmptyableToPtr(day.Status.LastRecords.ReceiptAt),
		LatestDataDate:         day.Status.LatestDataDate,
		IsTrafficSilent:        day.Status.IsTrafficSilent,
		IsPosSilent:            day.Status.IsPOSSilent,
		HasDailyTotalsOnly:     day.HasDailyTotalsOnly,
		HourlyPoints: convertSlice(day.HourlyPoints, func(point metrics.HourlyPoint) SparklinePoint {
			return SparklinePoint{Hour: point.Hour, Value: encodeCount(point.Visitors), ComparisonValue: encodeCount(point.PriorVisitors)}
		}),
	}
}

func encodeOpening(status metrics.StoreStatus) Opening {
	return Opening{Status: OpeningStatus(status.Opening), Time: lo.EmptyableToPtr(status.OpeningTime)}
}

func encodeHourlyPoint(point metrics.HourlyPoint) HourlyPoint {
	return HourlyPoint{
		Hour:            point.Hour,
		Value:           encodeCount(point.Visitors),
		ComparisonValue: encodeCount(point.PriorVisitors),
		ChangePercent:   figure.RoundToTenth(point.ComputeChange()),
		IsPartial:       point.IsRunning,
	}
}

func encodeDashboardArea(area metrics.DashboardArea) DashboardArea {
	return DashboardArea{
		ID:                  area.Area.ID,
		Name:                area.Area.Name,
		Type:                AreaType(area.Area.Type),
		Rect:                encodeRect(area.Area.Rect),
		Totals:              Totals(area.Totals),
		IncompleteDayCount:  area.IncompleteDayCount,
		ConversionGapPoints: area.ConversionGapPoints,
	}
}

func encodeHeatMapArea(area metrics.HeatMapArea) HeatMapArea {
	return HeatMapArea{
		ID:                     area.Area.ID,
		Name:                   area.Area.Name,
		Type:                   AreaType(area.Area.Type),
		Rect:                   encodeRect(area.Area.Rect),
		Totals:                 Totals(area.Totals),
		ComparisonTotals:       Totals(area.PriorTotals),
		ChangePercent:          Totals(area.ChangePercent),
		ConversionChangePoints: area.ConversionChangePoints,
		IncompleteDayCount:     area.IncompleteDayCount,
		TrafficDensity:         area.TrafficDensity,
		DwellDensity:           area.DwellDensity,
	}
}

func encodeRect(rect retailstore.Rect) Rect {
	return Rect{X: rect.X, Y: rect.Y, W: rect.W, H: rect.H}
}
