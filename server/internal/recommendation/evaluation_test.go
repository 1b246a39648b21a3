package recommendation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/event"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/recommendation"
	"floorsight/server/internal/testenv"
)

var week = calendar.Range{From: calendar.NewDate(2024, time.June, 24), To: calendar.NewDate(2024, time.June, 30)}

// createOrganisation inserts a store for which, in week, area Plants converts 8 points below the
// store, the dwell in area Lighting fell by 20%, and an event lifted traffic by 25%.
func createOrganisation(t *testing.T, db *gorm.DB) access.Scope {
	t.Helper()
	admin := fixture.CreateOrganisation(t, db)
	require.NoError(t, recommendation.CreateDefaultRules(db, admin.OrgID))
	store := fixture.CreateStore(t, db, admin, "UTC", "EUR")
	plants, lighting := fixture.CreateArea(t, db, store, "Plants"), fixture.CreateArea(t, db, store, "Lighting")
	var records []fixture.Traffic
	var receipts []fixture.Receipts
	for date := week.From; date <= week.To; date++ {
		noon, priorNoon := date.String()+"T12:00", date.AddDays(-7).String()+"T12:00"
		records = append(records,
			fixture.Traffic{Time: priorNoon, Visitors: 80},
			fixture.Traffic{Time: priorNoon, Visitors: 40, AreaID: plants.ID},
			fixture.Traffic{Time: priorNoon, Visitors: 10, AreaID: lighting.ID, DwellSec: 100},
			fixture.Traffic{Time: noon, Visitors: 100},
			fixture.Traffic{Time: noon, Visitors: 50, AreaID: plants.ID},
			fixture.Traffic{Time: noon, Visitors: 10, AreaID: lighting.ID, DwellSec: 80},
		)
		receipts = append(receipts, fixture.Receipts{Time: noon, Count: 9, Total: 10}, fixture.Receipts{Time: noon, Total: 10, AreaID: plants.ID})
	}
	fixture.InsertTraffic(t, db, store, records...)
	fixture.InsertReceipts(t, db, store, receipts...)
	_, err := (&event.Service{DB: db}).CreateEvent(t.Context(), admin, uuid.New(), event.Input{
		Name: "Street fair", Type: "local", StartsAt: week.From.Time(), EndsAt: week.From.AddDays(1).Time(), StoreIDs: []uuid.UUID{store.ID},
	})
	require.NoError(t, err)
	return admin
}

func listKinds(report recommendation.Report) []recommendation.Kind {
	return lo.Map(report.Items, func(item recommendation.Recommendation, _ int) recommendation.Kind { return item.Rule.Kind })
}

func TestEvaluateRules(t *testing.T) {
	t.Parallel()
	service := recommendation.Service{DB: testenv.NewDatabase(t), Now: time.Now}
	sharedAdmin := createOrganisation(t, service.DB)
	evaluateRules := func(t *testing.T, scope access.Scope, dates calendar.Range) recommendation.Report {
		report, err := service.EvaluateRules(t.Context(), scope, nil, dates)
		require.NoError(t, err)
		return report
	}
	updateRule := func(t *testing.T, admin access.Scope, input recommendation.RuleInput) {
		rules, err := service.ListRules(t.Context(), admin)
		require.NoError(t, err)
		rule, _ := lo.Find(rules, func(rule recommendation.Rule) bool { return rule.Kind == input.Kind })
		_, err = service.UpdateRule(t.Context(), admin, rule.ID, input)
		require.NoError(t, err)
	}

	t.Run("orders all kinds by size", func(t *testing.T) {
		expected := []recommendation.Kind{recommendation.EventLift, recommendation.DwellDrop, recommendation.HighTrafficLowConversion}

		assert.Equal(t, expected, listKinds(evaluateRules(t, sharedAdmin, week)))
	})

	t.Run("returns the numbers behind a low conversion", func(t *testing.T) {
		expected := recommendation.Params{
			GapPoints: new(8.0), Conversion: new(2.0), StoreConversion: new(10.0), Transactions: new(7.0),
			Traffic: new(350.0), TrafficChangePercent: new(25.0), MedianTraffic: new(210.0),
		}

		assert.Equal(t, expected, evaluateRules(t, sharedAdmin, week).Items[2].Params)
	})

	t.Run("skips a store with traffic on 6 days of a longer range", func(t *testing.T) {
		report := evaluateRules(t, sharedAdmin, calendar.Range{From: week.From.AddDays(1), To: week.To.AddDays(10)})

		assert.Empty(t, report.Items)
		assert.Equal(t, 1, report.SkippedStoreCount)
	})

	t.Run("gives nothing for an unassigned store", func(t *testing.T) {
		assert.Empty(t, evaluateRules(t, access.Scope{OrgID: sharedAdmin.OrgID, Role: access.Analyst}, week).Items)
	})

	t.Run("ignores a disabled rule", func(t *testing.T) {
		admin := createOrganisation(t, service.DB)

		updateRule(t, admin, recommendation.RuleInput{Kind: recommendation.DwellDrop, Threshold: 15})

		assert.NotContains(t, listKinds(evaluateRules(t, admin, week)), recommendation.DwellDrop)
	})

	magnitudesByKind := map[recommendation.Kind]float64{
		recommendation.HighTrafficLowConversion: 8, recommendation.DwellDrop: 20, recommendation.EventLift: 25,
	}
	for kind, magnitude := range magnitudesByKind {
		t.Run(string(kind)+" does not fire exactly at its threshold", func(t *testing.T) {
			admin := createOrganisation(t, service.DB)
			updateRule(t, admin, recommendation.RuleInput{Kind: kind, Threshold: magnitude - 0.01, Enabled: true})
			require.Contains(t, listKinds(evaluateRules(t, admin, week)), kind)

			updateRule(t, admin, recommendation.RuleInput{Kind: kind, Threshold: magnitude, Enabled: true})

			assert.NotContains(t, listKinds(evaluateRules(t, admin, week)), kind)
		})
	}
}

func TestRulesRequireAdmin(t *testing.T) {
	service, analyst := recommendation.Service{}, access.Scope{Role: access.Analyst}
	input := recommendation.RuleInput{Kind: recommendation.DwellDrop}

	_, listErr := service.ListRules(t.Context(), analyst)
	_, getErr := service.GetRule(t.Context(), analyst, uuid.New())
	_, createErr := service.CreateRule(t.Context(), analyst, uuid.New(), input)
	_, updateErr := service.UpdateRule(t.Context(), analyst, uuid.New(), input)
	deleteErr := service.DeleteRule(t.Context(), analyst, uuid.New())

	for _, err := range []error{listErr, getErr, createErr, updateErr, deleteErr} {
		assert.Equal(t, "forbidden", apperror.GetCode(err))
	}
}
