package event_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/fixture"
	"floorsight/server/internal/testenv"
)

func TestBaseline(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	t.Run("is the mean of the same weekday in the 4 preceding weeks", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T12:00", 9000, 100, 200, 300, 400, 300)

		report := s.measureEvent(t, saturdayStart, saturdayEnd)

		assert.Equal(t, "300 / 250 = 20%", formatComparison(report.Traffic))
		assert.Equal(t, "300 / 250 = 20%", formatComparison(report.Sales))
	})

	t.Run("leaves a week without data out of the mean", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T12:00", 400, 420, noData, 380, 500)

		traffic := s.measureEvent(t, saturdayStart, saturdayEnd).Traffic

		assert.Equal(t, "500 / 400 = 25%", formatComparison(traffic))
		assert.Equal(t, 3, traffic.CountBaselineWeeks())
	})

	t.Run("counts a recorded zero", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T12:00", 400, 400, 0, 400, 600)

		assert.Equal(t, "600 / 300 = 100%", formatComparison(s.measureEvent(t, saturdayStart, saturdayEnd).Traffic))
	})

	t.Run("leaves a day out only for the kind that it lacks", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T12:00", 100, 300)
		fixture.InsertTraffic(t, db, s.store, fixture.Traffic{Time: "2024-06-15T12:00", Visitors: 300})

		report := s.measureEvent(t, saturdayStart, saturdayEnd)

		assert.Equal(t, "300 / 200 = 50%", formatComparison(report.Traffic))
		assert.Equal(t, "300 / 100 = 200%", formatComparison(report.Sales))
	})

	t.Run("covers only the buckets that start inside the event", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T10:00", 1000, 5000)
		s.insertWeeks(t, s.store, "2024-06-29T10:15", 10, 20)
		s.insertWeeks(t, s.store, "2024-06-29T12:00", 30, 40)
		s.insertWeeks(t, s.store, "2024-06-29T12:15", 1000, 5000)

		report := s.measureEvent(t, "2024-06-29T10:05:00+02:00", "2024-06-29T12:05:00+02:00")

		assert.Equal(t, "60 / 40 = 50%", formatComparison(report.Traffic))
	})

	t.Run("is missing without history", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T12:00", 500)

		traffic := s.measureEvent(t, saturdayStart, saturdayEnd).Traffic

		assert.Equal(t, "null / null = null%", formatComparison(traffic))
		assert.Equal(t, 1, traffic.NoHistoryDayCount)
	})

	t.Run("leaves an event day without data out on both sides", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T12:00", 400, 500)
		s.insertWeeks(t, s.store, "2024-06-30T12:00", 900, noData)

		traffic := s.measureEvent(t, saturdayStart, "2024-07-01T00:00:00+02:00").Traffic

		assert.Equal(t, "500 / 400 = 25%", formatComparison(traffic))
		assert.Equal(t, 1, traffic.NoDataDayCount)
	})

	t.Run("of a 10-day event contains none of its days", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertSteadyTraffic(t, "2024-06-01T10:00:00Z", "2024-06-29T00:00:00Z", 24*time.Hour, 100)
		s.insertSteadyTraffic(t, "2024-06-29T10:00:00Z", "2024-07-09T00:00:00Z", 24*time.Hour, 150)

		report := s.measureEvent(t, saturdayStart, "2024-07-09T00:00:00+02:00")

		assert.Equal(t, "1500 / 1000 = 50%", formatComparison(report.Traffic))
	})

	t.Run("omits the hour that DST skips", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertSteadyTraffic(t, "2024-03-22T00:00:00Z", "2024-04-02T00:00:00Z", time.Hour, 10)

		report := s.measureEvent(t, "2024-03-30T00:00:00+01:00", "2024-04-01T00:00:00+02:00")

		assert.Equal(t, "470 / 470 = 0%", formatComparison(report.Traffic))
	})

	t.Run("counts the hour that DST repeats twice", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertSteadyTraffic(t, "2024-10-18T00:00:00Z", "2024-10-29T00:00:00Z", time.Hour, 10)

		report := s.measureEvent(t, "2024-10-26T00:00:00+02:00", "2024-10-28T00:00:00+01:00")

		assert.Equal(t, "490 / 490 = 0%", formatComparison(report.Traffic))
	})

	t.Run("keeps the wall-clock time across a DST change", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-04-06T10:00", 100, 100, 100, 100, 110)

		report := s.measureEvent(t, "2024-04-06T10:00:00+02:00", "2024-04-06T11:00:00+02:00")

		assert.Equal(t, "110 / 100 = 10%", formatComparison(report.Traffic))
	})

	t.Run("uses daily totals for a whole day", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T00:00", 400, 500)

		assert.Equal(t, "500 / 400 = 25%", formatComparison(s.measureEvent(t, saturdayStart, saturdayEnd).Traffic))
	})

	t.Run("uses no daily totals for part of a day", func(t *testing.T) {
		s := newScenario(t, db)
		s.insertWeeks(t, s.store, "2024-06-29T00:00", 400, 500)

		traffic := s.measureEvent(t, saturdayStart, "2024-06-29T14:00:00+02:00").Traffic

		assert.Nil(t, traffic.ComputeLift())
		assert.Equal(t, 1, traffic.DailyTotalDayCount)
	})
}

func TestCutoff(t *testing.T) {
	t.Parallel()
	db := testenv.NewDatabase(t)

	for name, end := range map[string]string{"one-day": saturdayEnd, "two-week": "2024-07-13T00:00:00+02:00"} {
		t.Run("a running "+name+" event stops at the newest record of each kind", func(t *testing.T) {
			s := newScenario(t, db)
			s.setTime("2024-06-29T19:00:00+02:00")
			s.insertWeeks(t, s.store, "2024-06-29T10:00", 100, 150)
			s.insertWeeks(t, s.store, "2024-06-29T14:00", 100, noData)
			s.insertWeeks(t, s.store, "2024-06-29T14:15", 900, noData)
			fixture.InsertTraffic(t, db, s.store, fixture.Traffic{Time: "2024-06-29T14:05", Visitors: 100})

			report := s.measureEvent(t, saturdayStart, end)

			assert.Equal(t, "250 / 200 = 25%", formatComparison(report.Traffic))
			assert.Equal(t, "150 / 100 = 50%", formatComparison(report.Sales))
		})
	}

	t.Run("a running event has no lift before its first record", func(t *testing.T) {
		s := newScenario(t, db)
		s.setTime("2024-06-29T14:20:00+02:00")
		s.insertWeeks(t, s.store, "2024-06-29T13:45", 100, 100)
		s.insertWeeks(t, s.store, "2024-06-29T14:00", 100, noData)

		assert.Nil(t, s.measureEvent(t, "2024-06-29T14:00:00+02:00", saturdayEnd).Traffic.ComputeLift())
	})

	t.Run("a running event compares today's daily total with daily totals", func(t *testing.T) {
		s := newScenario(t, db)
		s.setTime("2024-06-29T22:00:00+02:00")
		s.insertWeeks(t, s.store, "2024-06-29T00:00", 400, 500)

		assert.Equal(t, "500 / 400 = 25%", formatComparison(s.measureEvent(t, saturdayStart, saturdayEnd).Traffic))
	})

	t.Run("a running event does not take today's first bucket for a daily total", func(t *testing.T) {
		s := newScenario(t, db)
		s.setTime("2024-06-29T00:20:00+02:00")
		s.insertSteadyTraffic(t, "2024-06-21T00:00:00+02:00", "2024-06-29T00:15:00+02:00", time.Hour, 10)

		report := s.measureEvent(t, "2024-06-28T00:00:00+02:00", saturdayEnd)

		assert.Equal(t, "240 / 240 = 0%", formatComparison(report.Traffic))
	})

	t.Run("an upcoming event has no figures", func(t *testing.T) {
		s := newScenario(t, db)
		s.setTime("2024-06-28T12:00:00Z")
		s.insertWeeks(t, s.store, "2024-06-29T12:00", 400, noData)

		assert.Zero(t, s.measureEvent(t, saturdayStart, saturdayEnd).Traffic)
	})
}
