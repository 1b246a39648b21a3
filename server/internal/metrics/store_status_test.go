package metrics_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/metrics"
	"floorsight/server/internal/testenv"
)

func TestStoreStatus(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	openingCases := []struct {
		now            string
		expectedStatus metrics.OpeningStatus
		expectedTime   string
	}{
		{"2027-01-09T08:59", metrics.OpensLater, "09:00"},
		{"2027-01-09T09:00", metrics.Open, "21:00"},
		{"2027-01-09T21:00", metrics.Closed, "21:00"},
		{"2027-01-10T12:00", metrics.ClosedToday, ""},
	}
	for _, testCase := range openingCases {
		t.Run("the opening status at "+testCase.now, func(t *testing.T) {
			org := newOrganisation(t, db)
			org.closeOnSundays()
			org.setTime(testCase.now + ":00+01:00")

			status := org.getDashboard(today).Status

			assert.Equal(t, testCase.expectedStatus, status.Opening)
			assert.Equal(t, testCase.expectedTime, status.OpeningTime)
		})
	}

	silenceCases := []struct {
		name, lastRecord, source, now string
		expected                      bool
	}{
		{"an hourly feed is not silent", "2027-01-09T14:00", "api", "15:55", false},
		{"a feed that stopped during the day is silent", "2027-01-09T13:00", "api", "15:40", true},
		{"a feed that stopped overnight is silent", "2027-01-08T20:45", "api", "15:40", true},
		{"an overnight import is not silent", "2027-01-08T20:45", "import", "15:40", false},
		{"a feed is not silent just after opening", "2027-01-08T20:45", "api", "09:30", false},
		{"a feed is not silent after closing", "2027-01-09T13:00", "api", "21:30", false},
	}
	for _, testCase := range silenceCases {
		t.Run(testCase.name, func(t *testing.T) {
			org := newOrganisation(t, db)
			org.setTime(today + "T" + testCase.now + ":00+01:00")
			org.addTraffic(traffic{Time: testCase.lastRecord, Visitors: 5})
			require.NoError(t, db.Exec("UPDATE traffic_records SET source = ? WHERE store_id = ?", testCase.source, org.store.ID).Error)

			assert.Equal(t, testCase.expected, org.getDashboard(today).Status.IsTrafficSilent)
		})
	}

	t.Run("receipts that stopped during the day are silent", func(t *testing.T) {
		org := newOrganisation(t, db)
		org.addReceipts(receipts{Time: "2027-01-09T11:00"})

		assert.True(t, org.getDashboard(today).Status.IsPOSSilent)
	})

	t.Run("the feed of a store that never closes stays silent after midnight", func(t *testing.T) {
		org := newOrganisation(t, db)
		for index := range org.store.OpeningHours {
			org.store.OpeningHours[index].Open, org.store.OpeningHours[index].Close = "00:00", "00:00"
		}
		require.NoError(t, db.Save(&org.store).Error)
		org.addTraffic(traffic{Time: "2027-01-08T13:00", Visitors: 5})
		require.NoError(t, db.Exec("UPDATE traffic_records SET source = 'api' WHERE store_id = ?", org.store.ID).Error)
		org.setTime(today + "T00:30:00+01:00")

		assert.True(t, org.getDashboard(today).Status.IsTrafficSilent)
	})
}
