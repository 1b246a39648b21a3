package event

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"floorsight/server/internal/access"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/retailstore"
)

// Effect is the effect of one event on a set of stores. Sales covers the stores of one currency.
type Effect struct {
	Event    Event
	Currency metrics.CurrencySelection
	Traffic  Comparison
	Sales    Comparison
	Stores   []StoreEffect
}

// EffectReport is an Effect with the details that its card shows.
type EffectReport struct {
	Effect
	TrafficChart *Chart
	SalesChart   *Chart
	// BaselineEvents lists the other events that touch a baseline day in one of the stores.
	BaselineEvents []Event
}

// GetEffectReport measures an event on its stores in scope. currencyCode may be "".
func (s *Service) GetEffectReport(ctx context.Context, scope access.Scope, eventID uuid.UUID, currencyCode string) (EffectReport, error) {
	event, err := findEvent(ctx, s.DB, scope, eventID)
	if err != nil {
		return EffectReport{}, err
	}
	stores, err := retailstore.FindStores(ctx, s.DB, scope, event.StoreIDs)
	if err != nil {
		return EffectReport{}, err
	}
	currency := metrics.SelectCurrency(stores, currencyCode)
	report := EffectReport{TrafficChart: newChart(event, stores), SalesChart: newChart(event, stores)}
	measurements := newMeasurements(event, stores, s.Now())
	for index, store := range stores {
		measurements[index].trafficChart = report.TrafficChart
		if store.Currency == currency.Code {
			measurements[index].salesChart = report.SalesChart
		}
	}
	storeEffects, err := runMeasurements(ctx, s.DB, measurements)
	if err != nil {
		return EffectReport{}, err
	}
	report.Effect = sumStoreEffects(event, storeEffects, currency.Code)
	report.BaselineEvents, err = listBaselineEvents(ctx, s.DB, event, stores)
	return report, err
}

// CompareWithControl measures an event's hours on its own stores and on the other stores in
// scope. The control's sales use the event's currency when one of its stores has it.
func (s *Service) CompareWithControl(
	ctx context.Context, scope access.Scope, eventID uuid.UUID, currencyCode string,
) (effect, control Effect, err error) {
	event, err := findEvent(ctx, s.DB, scope, eventID)
	if err != nil {
		return Effect{}, Effect{}, err
	}
	stores, err := retailstore.ListStores(ctx, s.DB, scope)
	if err != nil {
		return Effect{}, Effect{}, err
	}
	storeEffects, err := runMeasurements(ctx, s.DB, newMeasurements(event, stores, s.Now()))
	if err != nil {
		return Effect{}, Effect{}, err
	}
	inside, outside := lo.FilterReject(storeEffects, func(item StoreEffect, _ int) bool {
		return slices.Contains(event.StoreIDs, item.Store.ID)
	})
	effect = sumStoreEffects(event, inside, currencyCode)
	return effect, sumStoreEffects(event, outside, effect.Currency.Code), nil
}

// ListEffects measures several events, each in its default currency. It skips an id that is
// unknown or outside scope.
func (s *Service) ListEffects(ctx context.Context, scope access.Scope, eventIDs []uuid.UUID) ([]Effect, error) {
	events, err := findEvents(selectEvents(ctx, s.DB, scope).Where("events.id IN ?", eventIDs))
	if err != nil {
		return nil, err
	}
	stores, err := retailstore.ListStores(ctx, s.DB, scope)
	if err != nil {
		return nil, err
	}
	storeEffects, err := runMeasurements(ctx, s.DB, lo.FlatMap(events, func(event Event, _ int) []measurement {
		return newMeasurements(event, event.filterStores(stores), s.Now())
	}))
	if err != nil {
		return nil, err
	}
	storeEffectsByEventID := lo.GroupBy(storeEffects, func(item StoreEffect) uuid.UUID { return item.Event.ID })
	return lo.Map(events, func(event Event, _ int) Effect {
		return sumStoreEffects(event, storeEffectsByEventID[event.ID], "")
	}), nil
}

func sumStoreEffects(event Event, storeEffects []StoreEffect, currencyCode string) Effect {
	stores := lo.Map(storeEffects, func(item StoreEffect, _ int) retailstore.Store { return item.Store })
	effect := Effect{Event: event, Currency: metrics.SelectCurrency(stores, currencyCode), Stores: storeEffects}
	for _, item := range storeEffects {
		effect.Traffic.add(item.Traffic)
		if item.Store.Currency == effect.Currency.Code {
			effect.Sales.add(item.Sales)
		}
	}
	return effect
}
