package event_test

import (
	"fmt"
	"math/big"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/event"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/retailstore"
)

// Saturday 2024-06-29 in Europe/Berlin.
const (
	saturdayStart = "2024-06-29T00:00:00+02:00"
	saturdayEnd   = "2024-06-30T00:00:00+02:00"
)

// noData marks a week without a record.
const noData = -1

// scenario is an organisation with one store in Europe/Berlin, on 2025-01-01.
type scenario struct {
	*event.Service
	admin access.Scope
	store retailstore.Store
}

func newScenario(t *testing.T, db *gorm.DB) scenario {
	t.Helper()
	s := scenario{Service: &event.Service{DB: db}, admin: fixture.CreateOrganisation(t, db)}
	s.store = fixture.CreateStore(t, db, s.admin, "Europe/Berlin", "EUR")
	s.setTime("2025-01-01T00:00:00Z")
	return s
}

func (s scenario) setTime(instant string) {
	s.Now = func() time.Time { return fixture.ParseInstant(instant) }
}

// createEvent creates an event for s.store and otherStores.
func (s scenario) createEvent(t *testing.T, start, end string, otherStores ...retailstore.Store) uuid.UUID {
	t.Helper()
	input := newInput(s.store.ID)
	input.StartsAt, input.EndsAt, input.TimeZone = fixture.ParseInstant(start), fixture.ParseInstant(end), s.store.TimeZone.String()
	for _, store := range otherStores {
		input.StoreIDs = append(input.StoreIDs, store.ID)
	}
	created, err := s.CreateEvent(t.Context(), s.admin, uuid.New(), input)
	require.NoError(t, err)
	return created.ID
}

func (s scenario) measureEvent(t *testing.T, start, end string) event.EffectReport {
	t.Helper()
	report, err := s.GetEffectReport(t.Context(), s.admin, s.createEvent(t, start, end), "")
	require.NoError(t, err)
	return report
}

// insertWeeks inserts a traffic record and a receipt of each of values, one week apart and
// ending at the store-local lastTime.
func (s scenario) insertWeeks(t *testing.T, store retailstore.Store, lastTime string, values ...int) {
	t.Helper()
	var records []fixture.Traffic
	var receipts []fixture.Receipts
	lastDate, clockTime := fixture.ParseDate(lastTime[:len(time.DateOnly)]), lastTime[len(time.DateOnly):]
	for index, value := range values {
		if value != noData {
			localTime := lastDate.AddDays(7*(index+1-len(values))).String() + clockTime
			records = append(records, fixture.Traffic{Time: localTime, Visitors: value})
			receipts = append(receipts, fixture.Receipts{Time: localTime, Total: float64(value)})
		}
	}
	fixture.InsertTraffic(t, s.DB, store, records...)
	fixture.InsertReceipts(t, s.DB, store, receipts...)
}

// insertSteadyTraffic inserts a record of visitorCount at every interval from start until end.
func (s scenario) insertSteadyTraffic(t *testing.T, start, end string, interval time.Duration, visitorCount int) {
	t.Helper()
	var records []fixture.Traffic
	for instant := fixture.ParseInstant(start); instant.Before(fixture.ParseInstant(end)); instant = instant.Add(interval) {
		records = append(records, fixture.Traffic{Time: instant.Format(time.RFC3339), Visitors: visitorCount})
	}
	fixture.InsertTraffic(t, s.DB, s.store, records...)
}

// formatComparison returns "actual / baseline = lift%".
func formatComparison(comparison event.Comparison) string {
	formatValue := func(value *big.Rat) string {
		if value == nil {
			return "null"
		}
		return value.RatString()
	}
	return fmt.Sprintf("%s / %s = %s%%",
		formatValue(comparison.GetActual()), formatValue(comparison.GetBaseline()), formatValue(comparison.ComputeLift()))
}
