package metrics_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/retailstore"
)

type (
	traffic  = fixture.Traffic
	receipts = fixture.Receipts
)

// testOrganisation starts with one store in Europe/Berlin that trades in EUR. Its clock stands
// at 15:40 on Saturday, 9 January 2027.
type testOrganisation struct {
	t       *testing.T
	service *metrics.Service
	scope   access.Scope
	// store is the store that was added last. Records are inserted into it.
	store retailstore.Store
}

func newOrganisation(t *testing.T, db *gorm.DB) *testOrganisation {
	organisation := &testOrganisation{t: t, service: &metrics.Service{DB: db}, scope: fixture.CreateOrganisation(t, db)}
	organisation.setTime("2027-01-09T15:40:00+01:00")
	organisation.addStore("Europe/Berlin", "EUR")
	return organisation
}

func (o *testOrganisation) setTime(instant string) {
	o.service.Now = func() time.Time { return fixture.ParseInstant(instant) }
}

func (o *testOrganisation) addStore(timeZoneName, currencyCode string) {
	o.store = fixture.CreateStore(o.t, o.service.DB, o.scope, timeZoneName, currencyCode)
}

func (o *testOrganisation) closeOnSundays() {
	o.store.OpeningHours = o.store.OpeningHours[1:]
	require.NoError(o.t, o.service.DB.Updates(&o.store).Error)
}

func (o *testOrganisation) addArea() retailstore.Area {
	return fixture.CreateArea(o.t, o.service.DB, o.store, "Aisle 1")
}

func (o *testOrganisation) addTraffic(records ...traffic) {
	fixture.InsertTraffic(o.t, o.service.DB, o.store, records...)
}

// addVisitors inserts whole-store traffic records, keyed by their time.
func (o *testOrganisation) addVisitors(visitorsByTime map[string]int) {
	o.addTraffic(lo.MapToSlice(visitorsByTime, func(time string, visitors int) traffic {
		return traffic{Time: time, Visitors: visitors}
	})...)
}

func (o *testOrganisation) addReceipts(groups ...receipts) {
	fixture.InsertReceipts(o.t, o.service.DB, o.store, groups...)
}

// addVisitorsAndReceipts inserts visitors and receipts of 10.00 at the same time.
func (o *testOrganisation) addVisitorsAndReceipts(time string, visitors, receiptCount int) {
	o.addTraffic(traffic{Time: time, Visitors: visitors})
	o.addReceipts(receipts{Time: time, Count: receiptCount, Total: 10})
}

func (o *testOrganisation) getTrend(query metrics.TrendQuery) metrics.Trend {
	query.Comparison = lo.CoalesceOrEmpty(query.Comparison, calendar.PreviousPeriod)
	query.Granularity = lo.CoalesceOrEmpty(query.Granularity, calendar.Day)
	query.Metric = lo.CoalesceOrEmpty(query.Metric, figure.Traffic)
	trend, err := o.service.GetTrend(o.t.Context(), o.scope, query)
	require.NoError(o.t, err)
	return trend
}

// getDailyTrend returns traffic by day against the previous period.
func (o *testOrganisation) getDailyTrend(dates string) metrics.Trend {
	return o.getTrend(metrics.TrendQuery{Filter: newFilter(dates)})
}

// newFilter selects every store for a date, or for two dates joined by a slash.
func newFilter(dates string) metrics.Filter {
	return metrics.Filter{Dates: fixture.ParseRange(dates)}
}

func listValues(points []metrics.TrendPoint) []*float64 {
	return lo.Map(points, func(point metrics.TrendPoint, _ int) *float64 { return point.Value })
}
