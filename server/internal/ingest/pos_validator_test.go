package ingest

import (
	"math/rand/v2"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newPOSRow(receiptNo string, extraCells cells) cells {
	return lo.Assign(cells{"receiptNo": receiptNo, "time": "2024-03-01T09:21"}, extraCells)
}

func validatePOS(t *testing.T, rules storeRules, rows ...cells) (receipts, []RowError) {
	t.Helper()
	return validateReceipts(parsePOSRows(rules, createRows(t, rows...)), nil)
}

func TestValidateReceiptsRejectsRows(t *testing.T) {
	testCases := []struct {
		name          string
		rows          []cells
		expectedCodes map[int]string
	}{
		{"no receipt number", []cells{{"receiptNo": "", "total": "1"}}, map[int]string{1: codeMissingValue}},
		{"no total", []cells{{}}, map[int]string{1: codeMissingValue}},
		{"decimal comma", []cells{{"total": "12,50"}}, map[int]string{1: codeInvalidNumber}},
		{"a barcode as the total", []cells{{"total": "036000291452"}}, map[int]string{1: codeNumberTooLarge}},
		{"negative total", []cells{{"total": "-18.50"}}, map[int]string{1: codeRefund}},
		{"negative quantity", []cells{{"qty": "-1", "amount": "0"}}, map[int]string{1: codeRefund}},
		{"fractional quantity", []cells{{"qty": "0.35", "amount": "2"}}, map[int]string{1: codeInvalidCount}},
		{"repeated receipt", []cells{{"total": "1"}, {"total": "1"}}, map[int]string{2: codeDuplicateReceipt}},
		{"corrected receipt", []cells{{"total": "x"}, {"total": "1"}}, map[int]string{1: codeInvalidNumber}},
		{"same number on another register", []cells{{"amount": "1"}, {"amount": "1", "register": "2"}}, map[int]string{2: codeDuplicateReceipt}},
		{"same number on another date", []cells{{"amount": "1"}, {"amount": "1", "time": "2024-03-02"}}, map[int]string{2: codeDuplicateReceipt}},
		{"lines with a negative sum", []cells{{"amount": "1"}, {"amount": "-2"}}, map[int]string{1: codeRefund, 2: codeRefund}},
		{"lines with too large a sum", []cells{{"amount": maxAmount}, {"amount": 1}}, map[int]string{1: codeNumberTooLarge, 2: codeNumberTooLarge}},
		{
			"lines that disagree on the total", []cells{{"sku": "A", "total": "1"}, {"sku": "B", "total": "2"}},
			map[int]string{1: codeConflictingTotal, 2: codeConflictingTotal},
		},
		{"line without an amount", []cells{{"amount": "1"}, {"sku": "B"}}, map[int]string{1: codeOtherLineRejected, 2: codeMissingValue}},
		{
			"line with an unknown area", []cells{{"amount": "1"}, {"amount": "1", "area": "Attic"}},
			map[int]string{1: codeOtherLineRejected, 2: codeUnknownArea},
		},
		{
			"line with an invalid time", []cells{{"amount": "1"}, {"amount": "1", "time": "noon"}},
			map[int]string{1: codeOtherLineRejected, 2: codeInvalidDate},
		},
		{
			"line whose cells are shifted", []cells{{"parseError": "tooManyCells", "register": "lemon"}, {"amount": "2"}},
			map[int]string{1: "tooManyCells", 2: codeOtherLineRejected},
		},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			rows := lo.Map(testCase.rows, func(extraCells cells, _ int) cells { return newPOSRow("A-1", extraCells) })

			_, rowErrors := validatePOS(t, berlinRules, rows...)

			assert.Equal(t, testCase.expectedCodes, getCodesByRow(rowErrors))
		})
	}
}

func TestValidateReceiptsRoundsTotal(t *testing.T) {
	testCases := []struct {
		total, currency     string
		expectedThousandths int64
	}{
		{"548.9715", "EUR", 548_970},
		{"1.005", "EUR", 1_010},
		{"1.0049", "EUR", 1_000},
		{"548.9715", "KWD", 548_972},
		{"0", "JPY", 0},
	}
	for _, testCase := range testCases {
		t.Run(testCase.total+" "+testCase.currency, func(t *testing.T) {
			accepted, _ := validatePOS(t, newTestRules("Europe/Berlin", testCase.currency), newPOSRow("A-1", cells{"total": testCase.total}))

			assert.Equal(t, testCase.expectedThousandths, accepted[0].totalThousandths)
		})
	}
}

func TestValidateReceiptsCombinesLines(t *testing.T) {
	combineLines := func(t *testing.T, lines ...cells) receipt {
		accepted, rowErrors := validatePOS(t, berlinRules, lo.Map(lines, func(line cells, _ int) cells { return newPOSRow("A-1", line) })...)
		require.Empty(t, rowErrors)
		require.Len(t, accepted, 1)
		return accepted[0]
	}

	t.Run("the total is the sum of amounts, discounts included", func(t *testing.T) {
		assert.EqualValues(t, 10_000, combineLines(t, cells{"amount": "12.00"}, cells{"amount": "-2.00"}).totalThousandths)
	})

	t.Run("a stated total wins over the amounts", func(t *testing.T) {
		assert.EqualValues(t, 9_000, combineLines(t, cells{"amount": "5", "total": "9"}, cells{"amount": "5", "total": "9.00"}).totalThousandths)
	})

	t.Run("a total may be stated on one row only", func(t *testing.T) {
		assert.EqualValues(t, 9_000, combineLines(t, cells{"sku": "A", "total": "9"}, cells{"sku": "B"}).totalThousandths)
	})

	t.Run("the item count sums quantities, with 1 for a line without one", func(t *testing.T) {
		assert.EqualValues(t, 5, combineLines(t, cells{"qty": "4", "amount": "1"}, cells{"amount": "1"}).itemCount.Int64)
	})

	t.Run("identical lines are both kept", func(t *testing.T) {
		coffee := cells{"name": "Coffee", "amount": "2.20"}

		assert.Len(t, combineLines(t, coffee, coffee).lines, 2)
	})

	t.Run("the time is the first row's", func(t *testing.T) {
		combined := combineLines(t, cells{"amount": "1", "time": "2024-03-01T10:05"}, cells{"amount": "1", "time": "2024-03-01T10:04"})

		assert.Equal(t, "10:05", combined.localTime.Format("15:04"))
	})

	t.Run("the area is the one whose lines have the largest sum", func(t *testing.T) {
		combined := combineLines(t, cells{"amount": "50"}, cells{"amount": "5", "area": "Bakery"},
			cells{"amount": "3", "area": "Käse"}, cells{"amount": "3", "area": "Käse"})

		assert.EqualValues(t, cheeseAreaID, combined.areaID.Bytes)
	})

	t.Run("the first area wins a tie", func(t *testing.T) {
		combined := combineLines(t, cells{"amount": "5", "area": "Bakery"}, cells{"amount": "5", "area": "Käse"})

		assert.EqualValues(t, bakeryAreaID, combined.areaID.Bytes)
	})
}

func TestValidateReceiptsComparesNumbersAsText(t *testing.T) {
	accepted, _ := validatePOS(t, berlinRules, newPOSRow("007", cells{"total": "1"}), newPOSRow("7", cells{"total": "1"}))

	assert.Len(t, accepted, 2)
}

func TestValidateReceiptsAcceptsOrRejectsEveryLine(t *testing.T) {
	random := rand.New(rand.NewPCG(5, 6))
	pickValue := func(values ...string) string { return values[random.IntN(len(values))] }
	for range 200 {
		rows := lo.Times(12, func(int) cells {
			return cells{
				"receiptNo": pickValue("1", "2", "3", "4", "5", ""),
				"time":      pickValue("2024-03-01", "2024-03-01", "2024-03-02", "noon"),
				"name":      "Tea",
				"amount":    pickValue("5", "5", "5", "-1", "", "x"),
			}
		})

		accepted, rowErrors := validatePOS(t, berlinRules, rows...)

		lineCount := lo.SumBy(accepted, func(record receipt) int { return len(record.lines) })
		require.Len(t, rows, lineCount+len(rowErrors))
	}
}
