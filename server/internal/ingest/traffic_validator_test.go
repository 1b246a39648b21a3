package ingest

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newTrafficRow(periodStart string, visitorsIn any, extraCells ...cells) cells {
	return lo.Assign(append([]cells{{"periodStart": periodStart, "visitorsIn": visitorsIn}}, extraCells...)...)
}

func formatInstants(records trafficRecords) []string {
	return lo.Map(records, func(record trafficRecord, _ int) string { return record.instant.Format(time.RFC3339) })
}

func TestValidateTrafficRejectsInvalidCell(t *testing.T) {
	testCases := []struct {
		name, field  string
		value        any
		expectedCode string
	}{
		{"no timestamp", "periodStart", " ", codeMissingValue},
		{"day-first date", "periodStart", "01.03.2024 09:15", codeInvalidDate},
		{"year 1999", "periodStart", "1999-12-31", codeDateOutOfRange},
		{"year 2101", "periodStart", "2101-01-01", codeDateOutOfRange},
		{"time that DST skips", "periodStart", "2024-03-31T02:30", codeSkippedLocalTime},
		{"no count", "visitorsIn", nil, codeMissingValue},
		{"negative count", "visitorsIn", -3, codeInvalidCount},
		{"fractional count", "visitorsIn", "1.5", codeInvalidCount},
		{"grouped count", "visitorsIn", "1,200", codeInvalidCount},
		{"count with an exponent", "visitorsIn", "1e3", codeInvalidCount},
		{"boolean count", "visitorsIn", true, codeInvalidCount},
		{"huge count", "visitorsIn", "99999999999999999999", codeNumberTooLarge},
		{"dwell that is not a number", "avgDwellSec", "NaN", codeInvalidNumber},
		{"dwell without a digit", "avgDwellSec", "-.", codeInvalidNumber},
		{"dwell with two decimal points", "avgDwellSec", "1.200.5", codeInvalidNumber},
		{"negative dwell", "avgDwellSec", "-1", codeNegativeNumber},
		{"dwell over a day", "avgDwellSec", 86_401, codeNumberTooLarge},
		{"unknown area", "area", "Aisle 7", codeUnknownArea},
		{"long sensor name", "sensor", strings.Repeat("a", maxTextLength+1), codeInvalidText},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			rows := createRows(t, newTrafficRow("2024-03-01T09:15", "14", cells{testCase.field: testCase.value}))

			records, rowErrors := validateTraffic(berlinRules, rows)

			assert.Empty(t, records)
			require.Len(t, rowErrors, 1)
			assert.Equal(t, []string{testCase.expectedCode, testCase.field}, []string{rowErrors[0].Code, rowErrors[0].Field})
		})
	}
}

func TestValidateTraffic(t *testing.T) {
	validate := func(t *testing.T, rows ...cells) (trafficRecords, []RowError) {
		return validateTraffic(berlinRules, createRows(t, rows...))
	}

	t.Run("a time without an offset is store-local", func(t *testing.T) {
		records, _ := validate(t, newTrafficRow("2024-03-01T09:15", 1))

		assert.Equal(t, []string{"2024-03-01T08:15:00Z"}, formatInstants(records))
	})

	t.Run("an instant falls on the store's date", func(t *testing.T) {
		records, _ := validate(t, newTrafficRow("2024-03-31T22:30:00Z", 1))

		assert.Equal(t, "2024-04-01", records[0].getDate().String())
	})

	t.Run("a date is accepted where DST skips its midnight", func(t *testing.T) {
		records, _ := validateTraffic(newTestRules("America/Santiago", "CLP"), createRows(t, newTrafficRow("2024-09-08", 1)))

		assert.Equal(t, "2024-09-08", records[0].getDate().String())
	})

	t.Run("the repeated hour takes the earlier offset, then the later, then no third row", func(t *testing.T) {
		repeated := newTrafficRow("2024-10-27T02:30", 5)

		records, rowErrors := validate(t, repeated, repeated, repeated)

		assert.Equal(t, []string{"2024-10-27T00:30:00Z", "2024-10-27T01:30:00Z"}, formatInstants(records))
		assert.Equal(t, map[int]string{3: codeDuplicateRecord}, getCodesByRow(rowErrors))
	})

	t.Run("a rejected count still occupies the earlier offset", func(t *testing.T) {
		records, _ := validate(t, newTrafficRow("2024-10-27T02:30", -1), newTrafficRow("2024-10-27T02:30", 7))

		assert.Equal(t, []string{"2024-10-27T01:30:00Z"}, formatInstants(records))
	})

	t.Run("each sensor starts at the earlier offset", func(t *testing.T) {
		records, _ := validate(t, newTrafficRow("2024-10-27T02:30", 1), newTrafficRow("2024-10-27T02:30", 1, cells{"sensor": "North"}))

		assert.Equal(t, []string{"2024-10-27T00:30:00Z", "2024-10-27T00:30:00Z"}, formatInstants(records))
	})

	t.Run("a repeated key rejects the later row and points to the sensor", func(t *testing.T) {
		_, rowErrors := validate(t, newTrafficRow("2024-03-01T09:15", 1), newTrafficRow("2024-03-01T08:15Z", 2))

		assert.Equal(t, []RowError{{Row: 2, Index: 1, Code: codeDuplicateRecord, Field: "sensor", OtherRow: 1}}, rowErrors)
	})

	t.Run("an area matches after trimming, normalisation and case folding", func(t *testing.T) {
		records, _ := validate(t, newTrafficRow("2024-03-01", 1, cells{"area": " KA\u0308SE "}))

		assert.EqualValues(t, cheeseAreaID, records[0].areaID.Bytes)
	})

	t.Run("an empty dwell is missing, not 0", func(t *testing.T) {
		records, _ := validate(t, newTrafficRow("2024-03-01", 1, cells{"avgDwellSec": ""}))

		assert.False(t, records[0].avgDwellMs.Valid)
	})

	t.Run("a JSON number may have an exponent", func(t *testing.T) {
		records, _ := validate(t, newTrafficRow("2024-03-01", 1, cells{"avgDwellSec": json.Number("9.55e1")}))

		assert.EqualValues(t, 95_500, records[0].avgDwellMs.Int64)
	})

	t.Run("a parseError becomes the row's error", func(t *testing.T) {
		_, rowErrors := validate(t, newTrafficRow("2024-03-01", "1.200", cells{"row": 7, "parseError": "invalidNumber", "parseErrorField": "visitorsIn"}))

		assert.Equal(t, []RowError{{Row: 7, Code: "invalidNumber", Field: "visitorsIn", Value: "1.200"}}, rowErrors)
	})

	t.Run("an error repeats only the start of a long cell", func(t *testing.T) {
		_, rowErrors := validate(t, newTrafficRow(strings.Repeat("ä", 5000), 1))

		assert.Equal(t, strings.Repeat("ä", maxErrorValueLength), rowErrors[0].Value)
	})
}
