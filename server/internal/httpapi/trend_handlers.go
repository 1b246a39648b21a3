package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/metrics"
)

func (h *Handlers) GetMetrics(ctx context.Context, request GetMetricsRequestObject) (GetMetricsResponseObject, error) {
	params := request.Params
	filter, err := decodeFilter(params.StoreIds, params.From, params.To, params.Currency)
	if err != nil {
		return nil, err
	}
	trend, err := h.Metrics.GetTrend(ctx, getScope(ctx), metrics.TrendQuery{
		Filter:      filter,
		Comparison:  lo.FromPtrOr((*calendar.Comparison)(params.Compare), calendar.NoComparison),
		Granularity: lo.FromPtrOr((*calendar.Granularity)(params.Granularity), calendar.Day),
		Metric:      lo.FromPtrOr((*figure.Metric)(params.Metric), figure.Traffic),
	})
	if err != nil {
		return nil, err
	}
	response := GetMetrics200JSONResponse{
		Currency:               lo.EmptyableToPtr(trend.Currency.Code),
		Currencies:             encodeCurrencies(trend.Currency),
		Current:                encodeTrendPeriod(trend.Current),
		ChangePercent:          Totals(trend.ChangePercent),
		ConversionChangePoints: trend.ConversionChangePoints,
		Cutoffs:                encodeCutoffs(trend.Cutoffs),
	}
	if trend.Prior != nil {
		response.Comparison = new(encodeTrendPeriod(*trend.Prior))
	}
	if trend.SalesDrivers != nil {
		response.SalesDrivers = new(encodeSalesDrivers(*trend.SalesDrivers))
	}
	return response, nil
}

func (h *Handlers) ListIncompleteDays(ctx context.Context, request ListIncompleteDaysRequestObject) (ListIncompleteDaysResponseObject, error) {
	filter, err := decodeFilter(request.Params.StoreIds, request.Params.From, request.Params.To, nil)
	if err != nil {
		return nil, err
	}
	days, totalCount, err := h.Metrics.ListIncompleteDays(ctx, getScope(ctx), filter)
	if err != nil {
		return nil, err
	}
	return ListIncompleteDays200JSONResponse{Items: convertSlice(days, encodeIncompleteDay), TotalCount: totalCount}, nil
}

func encodeTrendPeriod(period metrics.TrendPeriod) TrendPeriod {
	return TrendPeriod{
		From:               period.Dates.From,
		To:                 period.Dates.To,
		Totals:             Totals(period.Totals),
		IncompleteDayCount: period.IncompleteDayCount,
		Points: convertSlice(period.Points, func(point metrics.TrendPoint) TrendPoint {
			return TrendPoint{
				Date:          point.Dates.From,
				EndDate:       point.Dates.To,
				Value:         point.Value,
				IsPartial:     point.IsPartial,
				ChangePercent: point.ChangePercent,
				ChangePoints:  point.ChangePoints,
			}
		}),
	}
}

func encodeSalesDrivers(drivers figure.SalesDrivers) SalesDrivers {
	encodeDriver := func(metric figure.Metric, amount float64) SalesDriver {
		return SalesDriver{
			Value:           drivers.Factors.Totals.Get(metric),
			ComparisonValue: drivers.Factors.PriorTotals.Get(metric),
			ChangePercent:   drivers.Factors.ChangePercent.Get(metric),
			Amount:          amount,
		}
	}
	return SalesDrivers{
		Traffic:                encodeDriver(figure.Traffic, drivers.TrafficAmount),
		Conversion:             encodeDriver(figure.Conversion, drivers.ConversionAmount),
		AvgBasket:              encodeDriver(figure.AvgBasket, drivers.BasketAmount),
		ConversionChangePoints: drivers.Factors.ConversionChangePoints,
		OtherAmount:            drivers.OtherAmount,
		TotalAmount:            drivers.TotalAmount,
	}
}

func encodeIncompleteDay(day metrics.IncompleteDay) IncompleteDay {
	return IncompleteDay{
		StoreID:   day.StoreID,
		StoreName: day.StoreName,
		Date:      day.Date,
		Missing:   lo.Ternary(day.HasVisitors, IncompleteDayMissingReceipts, IncompleteDayMissingTraffic),
	}
}
