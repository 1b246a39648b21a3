package httpapi

import (
	"context"

	"floorsight/server/internal/forecast"
)

func (h *Handlers) GetForecast(ctx context.Context, request GetForecastRequestObject) (GetForecastResponseObject, error) {
	result, err := h.Forecasts.GetForecast(ctx, getScope(ctx), request.Params.StoreIds, request.Params.From)
	if err != nil {
		return nil, err
	}
	status := ForecastStatusReady
	if result.StoreCount == 0 {
		status = ForecastStatusInsufficientHistory
	}
	return GetForecast200JSONResponse{
		Status:                  status,
		RequiredHistoryDayCount: forecast.RequiredHistoryDays,
		StoreCount:              result.StoreCount,
		TotalVisitors:           result.SumVisitors(),
		RecentErrorPercent:      result.RecentErrorPercent,
		ExcludedStores: convertSlice(result.ExcludedStores, func(excluded forecast.ExcludedStore) ForecastExcludedStore {
			return ForecastExcludedStore{StoreID: excluded.Store.ID, Name: excluded.Store.Name, HistoryDayCount: excluded.HistoryDayCount}
		}),
		Points: convertSlice(result.Points, func(point forecast.Point) ForecastPoint {
			return ForecastPoint{Date: point.Date, Value: point.Value, LowerBound: point.LowerBound, UpperBound: point.UpperBound}
		}),
		Actuals: convertSlice(result.Actuals, func(actual forecast.Actual) ForecastActual {
			return ForecastActual{Date: actual.Date, Value: actual.Value, MissingStoreCount: actual.MissingStoreCount}
		}),
	}, nil
}
