package rollup_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"
	"gorm.io/gorm"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/retailstore"
)

// The zones include 45-minute offsets, DST changes at midnight and both extreme offsets.
var timeZoneNames = []string{
	"Europe/Berlin", "Asia/Kathmandu", "Pacific/Chatham", "America/Santiago", "America/Havana", "Pacific/Kiritimati", "Etc/GMT+12",
}

// The dates are 29 February, New Year and the DST changes of timeZoneNames.
var boundaryDates = []string{
	"2024-02-29", "2024-03-10", "2024-03-31", "2024-04-07", "2024-09-08", "2024-09-29", "2024-10-27", "2024-11-03", "2025-01-01",
}

// rawTotalsSQL computes the Totals of a store, or of one area, from the raw tables alone.
const rawTotalsSQL = `
	WITH traffic AS (
		SELECT local_time::date AS date, sum(visitors_in) AS visitors, sum(visitors_in * avg_dwell_ms / 1000.0) AS dwell,
			sum(visitors_in) FILTER (WHERE avg_dwell_ms IS NOT NULL) AS dwell_visitors
		FROM traffic_records WHERE store_id = @storeID AND area_id IS NOT DISTINCT FROM @areaID GROUP BY 1
	), receipts AS (
		SELECT local_time::date AS date, sum(weight) AS count, sum(weight * total_thousandths / 1000.0) AS sales
		FROM transactions, CAST(CAST(@areaID AS uuid) IS NULL OR area_id IS NOT DISTINCT FROM @areaID AS integer) AS weight
		WHERE store_id = @storeID GROUP BY 1
	)
	SELECT json_build_object(
		'traffic', sum(visitors), 'transactions', sum(count), 'sales', sum(sales),
		'avgBasket', round(sum(sales) / nullif(sum(count), 0), 2),
		'avgDwellSec', round(sum(dwell) / nullif(sum(dwell_visitors), 0), 1),
		'conversion', round(100 * sum(count) FILTER (WHERE visitors > 0) / nullif(sum(visitors) FILTER (WHERE count IS NOT NULL), 0), 1)
	)::text
	FROM traffic FULL JOIN receipts USING (date) WHERE date BETWEEN CAST(@from AS date) AND CAST(@to AS date)`

// randomStore applies random writes to one store through the API.
type randomStore struct {
	t       *testing.T
	random  *rand.Rand
	admin   apitest.Client
	db      *gorm.DB
	storeID string
	areaID  uuid.UUID
	dates   []calendar.Date
	imports []apitest.Object
}

func TestReportsEqualRawSumsAfterAnyWrites(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	db, err := database.Open(server.Settings.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	for seed, boundaryDate := range boundaryDates {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			store := &randomStore{t: t, random: rand.New(rand.NewPCG(uint64(seed), 0)), admin: admin, db: db}
			store.storeID = admin.CreateStore(t, "Harbor Mall")
			store.areaID = fixture.CreateArea(t, db, retailstore.Store{ID: uuid.MustParse(store.storeID)}, "Aisle 1").ID
			for _, date := range []string{boundaryDate, pickOne(store.random, boundaryDates...)} {
				store.dates = append(store.dates, lo.Must(calendar.ParseDate(date)))
			}

			store.importTraffic()
			for range 10 {
				applyWrite := pickOne(store.random,
					store.importTraffic, store.importReceipts, store.importReceipts, store.repeatImport,
					store.changeTimeZone, store.changeTimeZone, store.deleteRecords)
				applyWrite()

				store.requireMetricsEqualRawSums()
				store.requireHeatMapEqualsRawSums()
				store.requireDashboardEqualsRawSums()
			}
		})
	}
}

func pickOne[T any](random *rand.Rand, options ...T) T {
	return options[random.IntN(len(options))]
}

func (s *randomStore) pickDate() calendar.Date {
	return pickOne(s.random, s.dates...).AddDays(s.random.IntN(3) - 1)
}

func (s *randomStore) pickRange() calendar.Range {
	date := s.pickDate()
	return calendar.Range{From: date.AddDays(-pickOne(s.random, 0, 1, 9, 45)), To: date.AddDays(pickOne(s.random, 0, 1, 9, 45))}
}

// pickTime returns a time within 30 hours of a boundary date's start, with or without an offset.
func (s *randomStore) pickTime() string {
	instant := pickOne(s.random, s.dates...).Time().Add(time.Duration(s.random.IntN(720)-360) * 5 * time.Minute)
	return instant.Format(pickOne(s.random, time.RFC3339, time.DateTime))
}

func (s *randomStore) importTraffic() {
	s.runImport("traffic", func(index int) apitest.Object {
		return apitest.Object{
			"row": index + 2, "periodStart": s.pickTime(), "visitorsIn": fmt.Sprint(s.random.IntN(40)),
			"avgDwellSec": pickOne(s.random, "", "61.5", "300"), "area": pickOne(s.random, "", "Aisle 1"),
		}
	})
}

func (s *randomStore) importReceipts() {
	s.runImport("pos", func(index int) apitest.Object {
		return apitest.Object{
			"row": index + 2, "time": s.pickTime(), "receiptNo": fmt.Sprint(s.random.IntN(2000)),
			"total": fmt.Sprintf("%d.%02d", s.random.IntN(90), s.random.IntN(100)), "area": pickOne(s.random, "", "Aisle 1"),
		}
	})
}

func (s *randomStore) runImport(kind string, generateRow func(index int) apitest.Object) {
	input := apitest.NewImportInput(s.storeID, kind, lo.Times(pickOne(s.random, 5, 150), generateRow)...)
	input["replaceExisting"] = kind == "traffic" && pickOne(s.random, true, false)
	s.imports = append(s.imports, input)
	s.admin.RunImport(s.t, input)
}

func (s *randomStore) repeatImport() {
	s.admin.RunImport(s.t, pickOne(s.random, s.imports...))
}

func (s *randomStore) changeTimeZone() {
	input := apitest.NewStoreInput("Harbor Mall")
	input["timeZone"] = pickOne(s.random, timeZoneNames...)
	s.admin.Put(s.t, "/stores/"+s.storeID, input).RequireStatus(s.t, http.StatusOK)
}

func (s *randomStore) deleteRecords() {
	date := s.pickDate()
	path := fmt.Sprintf("/stores/%s/records?kind=%s&from=%s&to=%s", s.storeID, pickOne(s.random, "traffic", "pos"), date, date)
	s.admin.Delete(s.t, path).RequireStatus(s.t, http.StatusNoContent)
}

func (s *randomStore) readRawTotals(areaID *uuid.UUID, from, to string) gjson.Result {
	var totals string
	parameters := map[string]any{"storeID": s.storeID, "areaID": areaID, "from": from, "to": to}
	require.NoError(s.t, s.db.Raw(rawTotalsSQL, parameters).Scan(&totals).Error)
	return gjson.Parse(totals)
}

func (s *randomStore) requireMetricsEqualRawSums() {
	dates := s.pickRange()
	metric := pickOne(s.random, "traffic", "sales", "transactions", "conversion", "avgDwellSec", "avgBasket")
	granularity := lo.Ternary(dates.CountDays() < 10, "day", pickOne(s.random, "week", "month", "year"))
	path := fmt.Sprintf("/metrics?storeIds=%s&from=%s&to=%s&metric=%s&granularity=%s&compare=previousPeriod",
		s.storeID, dates.From, dates.To, metric, granularity)

	for _, period := range s.admin.Get(s.t, path).RequireStatus(s.t, http.StatusOK).GetField("[current,comparison]").Array() {
		expected := s.readRawTotals(nil, period.Get("from").Str, period.Get("to").Str)
		require.JSONEq(s.t, expected.Raw, period.Get("totals").Raw, path)
		for _, point := range period.Get("points").Array() {
			expected := s.readRawTotals(nil, point.Get("date").Str, point.Get("endDate").Str)
			require.Equal(s.t, expected.Get(metric).Value(), point.Get("value").Value(), "%s: point %s", path, point)
		}
	}
}

func (s *randomStore) requireHeatMapEqualsRawSums() {
	dates := s.pickRange()
	path := fmt.Sprintf("/stores/%s/heat-map?from=%s&to=%s", s.storeID, dates.From, dates.To)

	expected := s.readRawTotals(&s.areaID, dates.From.String(), dates.To.String())
	require.JSONEq(s.t, expected.Raw, s.admin.Get(s.t, path).GetField("areas.0.totals").Raw, path)
}

func (s *randomStore) requireDashboardEqualsRawSums() {
	date := s.pickDate().String()
	dashboard := s.admin.Get(s.t, "/stores/"+s.storeID+"/dashboard?date="+date)

	expected := s.readRawTotals(nil, date, date)
	require.JSONEq(s.t, expected.Raw, dashboard.GetField("totals").Raw, date)
	if !dashboard.GetField("hasDailyTotalsOnly").Bool() {
		hourlySum := lo.SumBy(dashboard.GetField("hourlyPoints.#.value").Array(), gjson.Result.Int)
		require.Equal(s.t, expected.Get("traffic").Int(), hourlySum, date)
	}
}
