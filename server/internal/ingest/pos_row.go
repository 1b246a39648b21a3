package ingest

import (
	"slices"

	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
)

var lineFieldNames = []string{"sku", "name", "qty", "amount"}

// posRow is a parsed POS row: a whole receipt, or one line of a receipt.
type posRow struct {
	recordTime
	rowPosition
	err *RowError
	// hasReceiptKey is false when an error hides the row's date or register.
	hasReceiptKey bool
	hasLineCells  bool

	receiptNo         string
	register          string
	areaID            pgtype.UUID
	totalThousandths  pgtype.Int8
	itemCount         pgtype.Int8
	sku               string
	name              string
	qty               int64
	amountThousandths pgtype.Int8
}

// receiptKey is shared by the rows of one receipt.
type receiptKey struct {
	receiptNo string
	date      calendar.Date
	register  string
}

func parsePOSRows(rules storeRules, rowsJSON []byte) []*posRow {
	return parseRows(rowsJSON, func(source *row) *posRow { return parsePOSRow(rules, source) })
}

func parsePOSRow(rules storeRules, source *row) *posRow {
	parser := newRowParser(rules, source)
	parser.requireValue("receiptNo")
	parsed := &posRow{
		rowPosition: source.rowPosition,
		receiptNo:   parser.parseText("receiptNo"),
		register:    parser.parseText("register"),
		qty:         1,
	}
	if times := parser.parseTimes("time"); parser.err == nil {
		parsed.recordTime, parsed.hasReceiptKey = times[0], true
	}

	parsed.totalThousandths = parser.parseAmount("total")
	if parsed.totalThousandths.Int64 < 0 {
		parser.rejectRow(codeRefund, "total")
	}
	parsed.itemCount = parser.parseCount("itemCount", codeRefund)
	if qty := parser.parseCount("qty", codeRefund); qty.Valid {
		parsed.qty = qty.Int64
	}
	parsed.amountThousandths = parser.parseAmount("amount")
	parsed.sku = parser.parseText("sku")
	parsed.name = parser.parseText("name")
	parsed.areaID = parser.parseArea()
	parsed.hasLineCells = slices.ContainsFunc(lineFieldNames, func(field string) bool { return source.getCell(field) != "" })
	parsed.err = parser.err
	return parsed
}

// setError rejects the row with cause, unless it has an error already.
func (r *posRow) setError(cause RowError) {
	if r.err == nil {
		r.err = newRowError(r.rowPosition, cause)
	}
}

// groupLines returns the rows of each receipt, in file order. A row without a receipt key
// could belong to any receipt with its receiptNo, so all those rows form one group.
func groupLines(rows []*posRow) [][]*posRow {
	ambiguousReceiptNos := map[string]bool{}
	for _, line := range rows {
		if !line.hasReceiptKey {
			ambiguousReceiptNos[line.receiptNo] = true
		}
	}
	return lo.PartitionBy(rows, func(line *posRow) receiptKey {
		if ambiguousReceiptNos[line.receiptNo] {
			return receiptKey{receiptNo: line.receiptNo}
		}
		return receiptKey{receiptNo: line.receiptNo, date: line.getDate(), register: line.register}
	})
}
