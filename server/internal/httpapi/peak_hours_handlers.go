package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/metrics"
)

func (h *Handlers) GetPeakHours(ctx context.Context, request GetPeakHoursRequestObject) (GetPeakHoursResponseObject, error) {
	params := request.Params
	filter, err := decodeFilter(params.StoreIds, params.From, params.To, params.Currency)
	if err != nil {
		return nil, err
	}
	report, err := h.Metrics.GetPeakHours(ctx, getScope(ctx), filter)
	if err != nil {
		return nil, err
	}
	return GetPeakHours200JSONResponse{
		Currency:           lo.EmptyableToPtr(report.Currency.Code),
		Currencies:         encodeCurrencies(report.Currency),
		Hours:              report.Hours,
		Cells:              convertSlice(report.Cells, encodeHourCell),
		IncompleteDayCount: report.IncompleteDayCount,
		DailyTotalStoreIds: report.DailyTotalStoreIDs,
		LostSales: LostSales{
			Conversion:  report.LostSales.Conversion,
			AvgBasket:   report.LostSales.AvgBasket,
			TotalAmount: report.LostSales.TotalAmount,
			Hours:       convertSlice(report.LostSales.Hours, encodeLostSalesHour),
		},
	}, nil
}

func encodeHourCell(cell metrics.HourCell) PeakHourCell {
	return PeakHourCell{
		Weekday:    int(cell.Weekday),
		Hour:       cell.Hour,
		IsOpen:     cell.IsOpen,
		Traffic:    cell.Traffic,
		Sales:      cell.Sales,
		Conversion: cell.Conversion,
	}
}

func encodeLostSalesHour(hour metrics.LostSalesHour) LostSalesHour {
	return LostSalesHour{
		Weekday:             int(hour.Weekday),
		Hour:                hour.Hour,
		Visitors:            hour.Visitors,
		Conversion:          hour.Conversion,
		ConversionGapPoints: hour.ConversionGapPoints,
		Amount:              hour.Amount,
	}
}
