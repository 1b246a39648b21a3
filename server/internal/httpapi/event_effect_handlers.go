package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/event"
	"floorsight/server/internal/figure"
)

func (h *Handlers) GetEventEffect(ctx context.Context, request GetEventEffectRequestObject) (GetEventEffectResponseObject, error) {
	report, err := h.Events.GetEffectReport(ctx, getScope(ctx), request.ID, lo.FromPtr(request.Params.Currency))
	if err != nil {
		return nil, err
	}
	currencyCode := report.Currency.Code
	return GetEventEffect200JSONResponse{
		Event:          h.encodeEvent(report.Event),
		Currency:       &currencyCode,
		Currencies:     encodeCurrencies(report.Currency),
		Traffic:        encodeEffect(report.Traffic, figure.Traffic, currencyCode),
		Sales:          encodeEffect(report.Sales, figure.Sales, currencyCode),
		TrafficPoints:  encodeEffectPoints(report.TrafficChart, figure.Traffic, currencyCode),
		SalesPoints:    encodeEffectPoints(report.SalesChart, figure.Sales, currencyCode),
		Stores:         convertSlice(report.Stores, encodeStoreEffect),
		BaselineEvents: convertSlice(report.BaselineEvents, encodeEventMarker),
	}, nil
}

func (h *Handlers) GetControlEffect(ctx context.Context, request GetControlEffectRequestObject) (GetControlEffectResponseObject, error) {
	effect, control, err := h.Events.CompareWithControl(ctx, getScope(ctx), request.ID, lo.FromPtr(request.Params.Currency))
	if err != nil {
		return nil, err
	}
	return GetControlEffect200JSONResponse{
		StoreCount: len(control.Stores),
		Traffic:    encodeControlLift(effect.Traffic, control.Traffic),
		Sales:      encodeControlLift(effect.Sales, control.Sales),
	}, nil
}

func (h *Handlers) ListEventLifts(ctx context.Context, request ListEventLiftsRequestObject) (ListEventLiftsResponseObject, error) {
	effects, err := h.Events.ListEffects(ctx, getScope(ctx), request.Params.EventIds)
	if err != nil {
		return nil, err
	}
	return ListEventLifts200JSONResponse{Items: convertSlice(effects, func(effect event.Effect) EventLift {
		return EventLift{
			EventID:            effect.Event.ID,
			TrafficLiftPercent: figure.RoundToTenth(effect.Traffic.ComputeLift()),
			SalesLiftPercent:   figure.RoundToTenth(effect.Sales.ComputeLift()),
		}
	})}, nil
}

func (h *Handlers) ListEventMarkers(ctx context.Context, request ListEventMarkersRequestObject) (ListEventMarkersResponseObject, error) {
	dates, err := calendar.NewRange(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	events, err := h.Events.ListOverlappingEvents(ctx, getScope(ctx), request.Params.StoreIds, dates)
	if err != nil {
		return nil, err
	}
	return ListEventMarkers200JSONResponse{Items: convertSlice(events, encodeEventMarker)}, nil
}

func encodeEventMarker(source event.Event) EventMarker {
	dates := source.GetDates(source.TimeZone)
	return EventMarker{ID: source.ID, Name: source.Name, Type: EventType(source.Type), From: dates.From, To: dates.To}
}

func encodeEffect(comparison event.Comparison, metric figure.Metric, currencyCode string) Effect {
	actual, baseline := comparison.GetActual(), comparison.GetBaseline()
	return Effect{
		Actual:             metric.Round(actual, currencyCode),
		Baseline:           metric.Round(baseline, currencyCode),
		Difference:         metric.Round(figure.Subtract(actual, baseline), currencyCode),
		LiftPercent:        figure.RoundToTenth(comparison.ComputeLift()),
		BaselineWeekCount:  comparison.CountBaselineWeeks(),
		NoDataDayCount:     comparison.NoDataDayCount,
		NoHistoryDayCount:  comparison.NoHistoryDayCount,
		DailyTotalDayCount: comparison.DailyTotalDayCount,
	}
}

func encodeEffectPoints(chart *event.Chart, metric figure.Metric, currencyCode string) []EffectPoint {
	return convertSlice(chart.ListPoints(), func(point event.Point) EffectPoint {
		return EffectPoint{
			Date:        point.Date,
			Hour:        point.Hour,
			Actual:      metric.Round(point.GetActual(), currencyCode),
			Baseline:    metric.Round(point.GetBaseline(), currencyCode),
			LiftPercent: figure.RoundToTenth(point.ComputeLift()),
		}
	})
}

func encodeStoreEffect(effect event.StoreEffect) StoreEffect {
	store := effect.Store
	return StoreEffect{
		StoreID:  store.ID,
		Name:     store.Name,
		Currency: store.Currency,
		Traffic:  encodeEffect(effect.Traffic, figure.Traffic, store.Currency),
		Sales:    encodeEffect(effect.Sales, figure.Sales, store.Currency),
	}
}

func encodeControlLift(effect, control event.Comparison) ControlLift {
	return ControlLift{
		LiftPercent:      figure.RoundToTenth(control.ComputeLift()),
		DifferencePoints: figure.RoundToTenth(figure.Subtract(effect.ComputeLift(), control.ComputeLift())),
	}
}
