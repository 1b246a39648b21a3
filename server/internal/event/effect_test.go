package event_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/event"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/testenv"
)

func listIDs(events []event.Event) []uuid.UUID {
	return lo.Map(events, func(item event.Event, _ int) uuid.UUID { return item.ID })
}

func TestEffectOnSeveralStores(t *testing.T) {
	t.Parallel()
	s := newScenario(t, testenv.NewDatabase(t))
	newYork := fixture.CreateStore(t, s.DB, s.admin, "America/New_York", "USD")
	outside := fixture.CreateStore(t, s.DB, s.admin, "Europe/Berlin", "EUR")
	s.insertWeeks(t, s.store, "2024-06-29T18:00", 100, 150)
	s.insertWeeks(t, newYork, "2024-06-29T12:00", 300, 330)
	s.insertWeeks(t, newYork, "2024-06-29T18:00", 1000, 9000)
	s.insertWeeks(t, outside, "2024-06-29T18:00", 200, 210)
	eventID := s.createEvent(t, "2024-06-29T17:00:00+02:00", "2024-06-29T19:00:00+02:00", newYork)
	manager := access.Scope{OrgID: s.admin.OrgID, Role: access.StoreManager, StoreIDs: []uuid.UUID{newYork.ID}}
	getReport := func(t *testing.T, scope access.Scope, currencyCode string) event.EffectReport {
		report, err := s.GetEffectReport(t.Context(), scope, eventID, currencyCode)
		require.NoError(t, err)
		return report
	}

	t.Run("traffic covers the same instants in each time zone", func(t *testing.T) {
		assert.Equal(t, "480 / 400 = 20%", formatComparison(getReport(t, s.admin, "").Traffic))
	})

	t.Run("sales cover the stores of the default currency", func(t *testing.T) {
		assert.Equal(t, "150 / 100 = 50%", formatComparison(getReport(t, s.admin, "").Sales))
	})

	t.Run("sales cover the stores of the requested currency", func(t *testing.T) {
		assert.Equal(t, "330 / 300 = 10%", formatComparison(getReport(t, s.admin, "USD").Sales))
	})

	t.Run("the traffic chart adds the stores up by the hour of the event's time zone", func(t *testing.T) {
		point := getReport(t, s.admin, "").TrafficChart.ListPoints()[1]

		assert.Equal(t, 18, *point.Hour)
		assert.Equal(t, "480 / 400 = 20%", formatComparison(point.Comparison))
	})

	t.Run("the sales chart adds no other currency", func(t *testing.T) {
		assert.Equal(t, "150 / 100 = 50%", formatComparison(getReport(t, s.admin, "").SalesChart.ListPoints()[1].Comparison))
	})

	t.Run("a member's effect covers only assigned stores", func(t *testing.T) {
		assert.Equal(t, "330 / 300 = 10%", formatComparison(getReport(t, manager, "").Traffic))
	})

	t.Run("the control covers the stores outside the event", func(t *testing.T) {
		_, control, err := s.CompareWithControl(t.Context(), s.admin, eventID, "")

		require.NoError(t, err)
		assert.Equal(t, "210 / 200 = 5%", formatComparison(control.Traffic))
	})

	t.Run("the control has no unassigned store", func(t *testing.T) {
		_, control, err := s.CompareWithControl(t.Context(), manager, eventID, "")

		require.NoError(t, err)
		assert.Empty(t, control.Stores)
	})

	t.Run("the list of effects agrees with the report and skips an unknown id", func(t *testing.T) {
		effects, err := s.ListEffects(t.Context(), s.admin, []uuid.UUID{eventID, uuid.New()})

		require.NoError(t, err)
		require.Len(t, effects, 1)
		assert.Equal(t, getReport(t, s.admin, "").Traffic, effects[0].Traffic)
	})
}

func TestChartGranularity(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)
	testCases := []struct {
		name, recordTime, end string
		expectedPointCount    int
	}{
		{"a short event has hours", "2024-06-29T12:00", saturdayEnd, 24},
		{"a long event has days", "2024-06-29T12:00", "2024-07-09T00:00:00+02:00", 10},
		{"daily totals give days", "2024-06-29T00:00", saturdayEnd, 1},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			s := newScenario(t, db)
			s.insertWeeks(t, s.store, testCase.recordTime, 400, 500)

			assert.Len(t, s.measureEvent(t, saturdayStart, testCase.end).TrafficChart.ListPoints(), testCase.expectedPointCount)
		})
	}
}

func TestOverlappingEvents(t *testing.T) {
	t.Parallel()
	s := newScenario(t, testenv.NewDatabase(t))
	otherStore := fixture.CreateStore(t, s.DB, s.admin, "Europe/Berlin", "EUR")
	saturdayEventID := s.createEvent(t, "2024-06-15T00:00:00+02:00", "2024-06-16T00:00:00+02:00")
	sundayEventID := s.createEvent(t, "2024-06-16T00:00:00+02:00", "2024-06-17T00:00:00+02:00", otherStore)

	t.Run("a report names the events on its baseline days", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{saturdayEventID}, listIDs(s.measureEvent(t, saturdayStart, saturdayEnd).BaselineEvents))
	})

	t.Run("an event that ends at midnight does not overlap the next date", func(t *testing.T) {
		dates := calendar.Range{From: fixture.ParseDate("2024-06-16"), To: fixture.ParseDate("2024-06-20")}

		events, err := s.ListOverlappingEvents(t.Context(), s.admin, nil, dates)

		require.NoError(t, err)
		assert.Equal(t, []uuid.UUID{sundayEventID}, listIDs(events))
	})

	t.Run("a store selection excludes the events of other stores", func(t *testing.T) {
		dates := calendar.Range{From: fixture.ParseDate("2024-06-01"), To: fixture.ParseDate("2024-06-20")}

		events, err := s.ListOverlappingEvents(t.Context(), s.admin, []uuid.UUID{otherStore.ID}, dates)

		require.NoError(t, err)
		assert.Equal(t, []uuid.UUID{sundayEventID}, listIDs(events))
	})
}
