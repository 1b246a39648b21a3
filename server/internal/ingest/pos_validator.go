package ingest

import (
	"slices"
	"strconv"

	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
)

// receipt is a valid row of table transactions.
type receipt struct {
	recordTime
	receiptNo        string
	register         string
	areaID           pgtype.UUID
	totalThousandths int64
	itemCount        pgtype.Int8
	lines            []receiptLine
}

// receiptLine is an element of column transactions.lines.
type receiptLine struct {
	SKU               string      `json:"sku"`
	Name              string      `json:"name"`
	Qty               int64       `json:"qty"`
	AmountThousandths pgtype.Int8 `json:"amountThousandths"`
}

// validateReceipts returns the valid receipts, and an error for each row of the others.
// storedReceiptNos lists the receipt numbers that the store has already.
func validateReceipts(rows []*posRow, storedReceiptNos []string) (receipts, []RowError) {
	var groups [][]*posRow
	if slices.ContainsFunc(rows, func(parsed *posRow) bool { return parsed.hasLineCells }) {
		groups = groupLines(rows)
	} else {
		groups = slices.Collect(slices.Chunk(rows, 1))
	}

	accepted := make(receipts, 0, len(groups))
	// The value is the number of the receipt's first row, or 0 for a stored receipt.
	rowNumbersByReceiptNo := make(map[string]int, len(groups))
	for _, receiptNo := range storedReceiptNos {
		rowNumbersByReceiptNo[receiptNo] = 0
	}
	for _, group := range groups {
		candidate := buildReceipt(group)
		if otherRow, ok := rowNumbersByReceiptNo[candidate.receiptNo]; ok {
			rejectGroup(group, RowError{Code: codeDuplicateReceipt, Field: "receiptNo", Value: candidate.receiptNo, OtherRow: otherRow})
		}
		if group[0].err == nil {
			rowNumbersByReceiptNo[candidate.receiptNo] = group[0].number
			accepted = append(accepted, candidate)
		}
	}
	return accepted, lo.FilterMap(rows, func(parsed *posRow, _ int) (RowError, bool) {
		return lo.FromPtr(parsed.err), parsed.err != nil
	})
}

// buildReceipt combines the rows of one receipt. When the receipt is invalid, it sets an
// error on every row of group, so that no partial total is stored.
func buildReceipt(group []*posRow) receipt {
	first := group[0]
	if invalid, ok := lo.Find(group, func(line *posRow) bool { return line.err != nil }); ok {
		rejectOtherLines(group, invalid)
	}
	built := receipt{
		recordTime:       first.recordTime,
		receiptNo:        first.receiptNo,
		register:         first.register,
		areaID:           selectReceiptArea(group),
		totalThousandths: resolveTotal(group),
		itemCount:        first.itemCount,
	}
	for _, line := range group {
		if line.hasLineCells {
			built.lines = append(built.lines, receiptLine{SKU: line.sku, Name: line.name, Qty: line.qty, AmountThousandths: line.amountThousandths})
		}
	}
	if len(built.lines) > 0 {
		built.itemCount = pgtype.Int8{Int64: lo.SumBy(built.lines, func(line receiptLine) int64 { return line.Qty }), Valid: true}
	}
	if built.itemCount.Int64 > maxCount {
		rejectGroup(group, RowError{Code: codeNumberTooLarge, Field: "qty", Value: strconv.FormatInt(built.itemCount.Int64, 10)})
	}
	return built
}

// resolveTotal returns the total that the rows of group state, or else the sum of their
// amounts. It rejects group when neither gives a valid total.
func resolveTotal(group []*posRow) int64 {
	rowsWithTotal := lo.Filter(group, func(line *posRow, _ int) bool { return line.totalThousandths.Valid })
	if len(rowsWithTotal) == 0 {
		return sumAmounts(group)
	}
	total := rowsWithTotal[0].totalThousandths
	if conflicting, ok := lo.Find(rowsWithTotal, func(line *posRow) bool { return line.totalThousandths != total }); ok {
		for _, line := range rowsWithTotal {
			line.setError(RowError{Code: codeConflictingTotal, Field: "total", Value: formatThousandths(line.totalThousandths.Int64)})
		}
		rejectOtherLines(group, conflicting)
	}
	return total.Int64
}

func sumAmounts(group []*posRow) int64 {
	if incomplete, ok := lo.Find(group, func(line *posRow) bool { return !line.amountThousandths.Valid }); ok {
		isLine := len(group) > 1 || incomplete.hasLineCells
		incomplete.setError(RowError{Code: codeMissingValue, Field: lo.Ternary(isLine, "amount", "total")})
		rejectOtherLines(group, incomplete)
	}
	sum := lo.SumBy(group, func(line *posRow) int64 { return line.amountThousandths.Int64 })
	if sum < 0 || sum > maxAmount*1000 {
		code := lo.Ternary(sum < 0, codeRefund, codeNumberTooLarge)
		rejectGroup(group, RowError{Code: code, Field: "amount", Value: formatThousandths(sum)})
	}
	return sum
}

// selectReceiptArea returns the area whose tagged lines have the largest sum, the first on a tie.
func selectReceiptArea(group []*posRow) pgtype.UUID {
	var areaIDs []pgtype.UUID
	sumsByAreaID := map[pgtype.UUID]int64{}
	for _, line := range group {
		if line.areaID.Valid {
			areaIDs = append(areaIDs, line.areaID)
			sumsByAreaID[line.areaID] += line.amountThousandths.Int64
		}
	}
	return lo.MaxBy(areaIDs, func(areaID, largestID pgtype.UUID) bool { return sumsByAreaID[areaID] > sumsByAreaID[largestID] })
}

func rejectOtherLines(group []*posRow, invalid *posRow) {
	rejectGroup(group, RowError{Code: codeOtherLineRejected, Field: "receiptNo", Value: invalid.receiptNo, OtherRow: invalid.number})
}

func rejectGroup(group []*posRow, cause RowError) {
	for _, line := range group {
		line.setError(cause)
	}
}

func formatThousandths(thousandths int64) string {
	return decimal.New(thousandths, -thousandthsDigitCount).String()
}
