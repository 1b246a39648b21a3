package metrics_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/metrics"
	"floorsight/server/internal/testenv"
)

const yesterdayIndex, todayIndex = 26, 27

func (o *testOrganisation) listDataHealth() []*metrics.StoreHealth {
	results, err := o.service.ListDataHealth(o.t.Context(), o.scope)
	require.NoError(o.t, err)
	return results
}

// addHourlyRecords inserts a count of 0 and a receipt in each of hourCount hours from 09:00.
func (o *testOrganisation) addHourlyRecords(date string, hourCount int) {
	o.addRecordsAt(lo.Times(hourCount, func(index int) string { return fmt.Sprintf("%sT%02d:00", date, 9+index) }))
}

// addDailyTotals inserts date-only records on each of the dayCount days before today.
func (o *testOrganisation) addDailyTotals(dayCount int) {
	o.addRecordsAt(lo.Times(dayCount, func(index int) string { return calendar.NewDate(2027, 1, 8-index).String() + "T00:00" }))
}

func (o *testOrganisation) addRecordsAt(times []string) {
	o.addTraffic(lo.Map(times, func(time string, _ int) traffic { return traffic{Time: time} })...)
	o.addReceipts(lo.Map(times, func(time string, _ int) receipts { return receipts{Time: time} })...)
}

func TestListDataHealth(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	for _, testCase := range []struct {
		hourCount                    int
		expectedTraffic, expectedPOS metrics.CoverageStatus
	}{
		{11, metrics.CoverageComplete, metrics.CoverageComplete},
		{10, metrics.CoveragePartial, metrics.CoverageComplete},
		{7, metrics.CoveragePartial, metrics.CoveragePartial},
	} {
		t.Run(fmt.Sprintf("records in %d of 12 opening hours", testCase.hourCount), func(t *testing.T) {
			organisation := newOrganisation(t, db)
			organisation.addHourlyRecords("2027-01-08", testCase.hourCount)

			health := organisation.listDataHealth()[0]

			assert.Equal(t, testCase.expectedTraffic, health.Traffic.Days[yesterdayIndex].Status)
			assert.Equal(t, testCase.expectedPOS, health.POS.Days[yesterdayIndex].Status)
		})
	}

	t.Run("without records, an open day is missing, a Sunday closed and today pending", func(t *testing.T) {
		organisation := newOrganisation(t, db)
		organisation.closeOnSundays()

		days := organisation.listDataHealth()[0].Traffic.Days

		assert.Equal(t, []metrics.CoverageStatus{metrics.CoverageMissing, metrics.CoverageClosed, metrics.CoveragePending},
			[]metrics.CoverageStatus{days[yesterdayIndex].Status, days[0].Status, days[todayIndex].Status})
	})

	t.Run("today is measured only against the hours that are due", func(t *testing.T) {
		organisation := newOrganisation(t, db)
		organisation.addHourlyRecords("2027-01-09", 5)

		assert.Equal(t, metrics.CoverageComplete, organisation.listDataHealth()[0].Traffic.Days[todayIndex].Status)
	})

	t.Run("area traffic does not cover the store", func(t *testing.T) {
		organisation := newOrganisation(t, db)
		organisation.addTraffic(traffic{Time: "2027-01-08T10:00", Visitors: 5, AreaID: organisation.addArea().ID})

		assert.Equal(t, metrics.CoverageMissing, organisation.listDataHealth()[0].Traffic.Days[yesterdayIndex].Status)
	})

	t.Run("each store's days end with its own today", func(t *testing.T) {
		organisation := newOrganisation(t, db)
		organisation.addStore("Pacific/Auckland", "NZD")

		lastDates := lo.Map(organisation.listDataHealth(), func(health *metrics.StoreHealth, _ int) string { return health.Dates.To.String() })

		assert.ElementsMatch(t, []string{"2027-01-09", "2027-01-10"}, lastDates)
	})

	t.Run("a store without opening hours is not called complete", func(t *testing.T) {
		organisation := newOrganisation(t, db)
		organisation.addDailyTotals(1)
		require.NoError(t, db.Exec("UPDATE stores SET opening_hours = '[]' WHERE id = ?", organisation.store.ID).Error)

		assert.Equal(t, metrics.HealthNoOpeningHours, organisation.listDataHealth()[0].Status)
	})

	t.Run("the worst stores come first", func(t *testing.T) {
		organisation := newOrganisation(t, db)
		for _, dayCount := range []int{27, 25, 20, 27} {
			organisation.addStore("Europe/Berlin", "EUR")
			organisation.addDailyTotals(dayCount)
		}
		organisation.addHourlyRecords("2027-01-09", 2)

		summaries := lo.Map(organisation.listDataHealth(), func(health *metrics.StoreHealth, _ int) string {
			return fmt.Sprintf("%s %d", health.Status, health.GapDayCount)
		})

		assert.Equal(t, []string{"silent 1", "noData 27", "gaps 7", "gaps 2", "complete 0"}, summaries)
	})
}
