package event

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
	"floorsight/server/internal/rollup"
)

// measurementBatchSize bounds the memory that the buckets of one request take.
const measurementBatchSize = 200

// StoreEffect is the effect of one event on one store.
type StoreEffect struct {
	Event   Event
	Store   retailstore.Store
	Traffic Comparison
	Sales   Comparison
}

// measurement is the request for one StoreEffect.
type measurement struct {
	event Event
	store retailstore.Store
	days  []eventDay
	// hasCutoff is true while the event's dates contain the store's today.
	hasCutoff bool
	// The charts are optional.
	trafficChart, salesChart *Chart
}

// newMeasurements requests the effect of event on each of stores. An upcoming event has no days.
func newMeasurements(event Event, stores []retailstore.Store, now time.Time) []measurement {
	daysByZone := map[string][]eventDay{}
	return lo.Map(stores, func(store retailstore.Store, _ int) measurement {
		zone := store.TimeZone
		if daysByZone[zone.String()] == nil && event.GetStatus(now) != Upcoming {
			daysByZone[zone.String()] = listEventDays(event, zone)
		}
		return measurement{
			event:     event,
			store:     store,
			days:      daysByZone[zone.String()],
			hasCutoff: event.GetDates(zone).Contains(zone.GetDate(now)),
		}
	})
}

// runMeasurements returns the effect for each of measurements, in the same order.
func runMeasurements(ctx context.Context, db *gorm.DB, measurements []measurement) ([]StoreEffect, error) {
	effects := make([]StoreEffect, 0, len(measurements))
	for batch := range slices.Chunk(measurements, measurementBatchSize) {
		data, err := readDataset(ctx, db, batch)
		if err != nil {
			return nil, err
		}
		for _, item := range batch {
			effects = append(effects, StoreEffect{
				Event:   item.event,
				Store:   item.store,
				Traffic: item.compareMetric(data, figure.Traffic, item.trafficChart),
				Sales:   item.compareMetric(data, figure.Sales, item.salesChart),
			})
		}
	}
	return effects, nil
}

func (m measurement) compareMetric(data dataset, metric figure.Metric, chart *Chart) Comparison {
	values := series{dataset: data, store: m.store, metric: metric}
	if m.hasCutoff {
		return values.compareDays(values.truncateAtCutoff(m.days), chart)
	}
	return values.compareDays(m.days, chart)
}

// readDataset reads daily totals where they suffice, and then buckets for the other days.
// The totals tell on which day a cutoff falls.
func readDataset(ctx context.Context, db *gorm.DB, measurements []measurement) (data dataset, err error) {
	var totalKeys, bucketKeys []rollup.StoreDate
	for _, item := range measurements {
		for _, day := range item.days {
			if day.isComparableByTotals() && !item.trafficChart.needsBuckets() && !item.salesChart.needsBuckets() {
				totalKeys = appendKeys(totalKeys, item.store.ID, day)
			} else {
				bucketKeys = appendKeys(bucketKeys, item.store.ID, day)
			}
		}
	}
	if data.totals, err = rollup.ReadDayTotals(ctx, db, totalKeys); err != nil {
		return dataset{}, err
	}
	for _, item := range lo.Filter(measurements, func(item measurement, _ int) bool { return item.hasCutoff }) {
		for _, metric := range []figure.Metric{figure.Traffic, figure.Sales} {
			values := series{dataset: data, store: item.store, metric: metric}
			if day, _, found := values.findNewestDay(item.days); found {
				bucketKeys = appendKeys(bucketKeys, item.store.ID, day)
			}
		}
	}
	data.days, err = rollup.ReadQuarterHours(ctx, db, bucketKeys)
	return data, err
}

// appendKeys appends the keys of day and of its baseline days.
func appendKeys(keys []rollup.StoreDate, storeID uuid.UUID, day eventDay) []rollup.StoreDate {
	for _, date := range day.baselineDates {
		keys = append(keys, rollup.StoreDate{StoreID: storeID, Date: date})
	}
	return append(keys, rollup.StoreDate{StoreID: storeID, Date: day.date})
}
