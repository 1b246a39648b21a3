package metrics

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

const minCoveragePercent = 90

// Exclusion holds the coverage of the period in which a store has too few days with data.
type Exclusion struct {
	IsPriorPeriod bool
	OpenDayCount  int
	// DataDayCount counts the open days that have traffic or receipts.
	DataDayCount int
	// FirstDataDate is the store's first date with data, in any period.
	FirstDataDate *calendar.Date
}

// coverageCheck selects the open days of one store in one period.
type coverageCheck struct {
	store         retailstore.Store
	dates         calendar.Range
	isPriorPeriod bool
}

// findExclusions returns the stores that like-for-like leaves out.
func findExclusions(ctx context.Context, db *gorm.DB, stores []retailstore.Store, periods periods) (map[uuid.UUID]*Exclusion, error) {
	checks := lo.FlatMap(stores, func(store retailstore.Store, _ int) []coverageCheck { return listCoverageChecks(store, periods) })
	storeIDs, firstDates, lastDates, weekdayMasks := lo.UnzipBy4(checks,
		func(check coverageCheck) (uuid.UUID, calendar.Date, calendar.Date, int) {
			return check.store.ID, check.dates.From, check.dates.To, getOpenWeekdayMask(check.store)
		})
	query := db.WithContext(ctx).Raw(`
		SELECT ordinality - 1,
			(SELECT count(*) FROM store_metrics
			WHERE store_id = id AND granularity = 'day' AND start_date BETWEEN first_date AND last_date
				AND weekday_mask & (1 << date_part('dow', start_date)::integer) <> 0),
			(SELECT min(start_date) FROM store_metrics WHERE store_id = id AND granularity = 'day')
		FROM unnest(?::uuid[], ?::date[], ?::date[], ?::integer[])
			WITH ORDINALITY AS coverage_check (id, first_date, last_date, weekday_mask)
		ORDER BY ordinality`,
		database.NewArray(storeIDs), database.NewArray(firstDates), database.NewArray(lastDates), database.NewArray(weekdayMasks))

	exclusions := map[uuid.UUID]*Exclusion{}
	var index, dataDayCount int
	var firstDataDate *calendar.Date
	err := database.ScanRows(query, []any{&index, &dataDayCount, &firstDataDate}, func() {
		check := checks[index]
		openDayCount := check.countOpenDays()
		isCovered := dataDayCount > 0 && 100*dataDayCount >= minCoveragePercent*openDayCount
		if !isCovered && exclusions[check.store.ID] == nil {
			exclusions[check.store.ID] = &Exclusion{
				IsPriorPeriod: check.isPriorPeriod,
				OpenDayCount:  openDayCount,
				DataDayCount:  dataDayCount,
				FirstDataDate: firstDataDate,
			}
		}
	})
	if err != nil {
		return nil, fmt.Errorf("count days with data: %w", err)
	}
	return exclusions, nil
}

// listCoverageChecks limits a running period to its finished days, since today's data may
// not have arrived yet.
func listCoverageChecks(store retailstore.Store, periods periods) []coverageCheck {
	dates := periods.current
	yesterday := store.TimeZone.GetDate(periods.now).AddDays(-1)
	dates.To = max(dates.From, min(dates.To, yesterday))
	checks := []coverageCheck{{store: store, dates: dates}}
	if !periods.prior.IsEmpty() {
		checks = append(checks, coverageCheck{store: store, dates: periods.shift.MoveRange(dates), isPriorPeriod: true})
	}
	return checks
}

func (c coverageCheck) countOpenDays() int {
	weekdayMask, dayCount := getOpenWeekdayMask(c.store), 0
	for date := c.dates.From; date <= c.dates.To; date++ {
		if weekdayMask&(1<<date.Weekday()) != 0 {
			dayCount++
		}
	}
	return dayCount
}

// getOpenWeekdayMask sets bit n when store opens on weekday n. A store without any opening
// hours has not entered them, so it counts as open every day.
func getOpenWeekdayMask(store retailstore.Store) int {
	if len(store.OpeningHours) == 0 {
		return 1<<calendar.DaysPerWeek - 1
	}
	return lo.SumBy(store.OpeningHours, func(hours retailstore.OpeningHours) int { return 1 << hours.Weekday })
}
