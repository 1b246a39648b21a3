package ingest

import (
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
)

// posRow is a parsed POS row: a whole receipt, or one line of a receipt.
type posRow struct {
	recordTime
	source *row
	err    *RowError
	// hasReceiptKey is false when an error hides the row's date or register.
	hasReceiptKey bool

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

func parsePOSRows(rules storeRules, rows []*row) []*posRow {
	return lo.Map(rows, func(source *row, _ int) *posRow { return parsePOSRow(rules, source) })
}

func parsePOSRow(rules storeRules, source *row) *posRow {
	parser := newRowParser(rules, source)
	parser.requireValue("receiptNo", source.ReceiptNo)
	parsed := &posRow{
		source:    source,
		receiptNo: parser.parseText("receiptNo", source.ReceiptNo),
		register:  parser.parseText("register", source.Register),
		qty:       1,
	}
	if times := parser.parseTimes("time", source.Time); parser.err == nil {
		parsed.recordTime, parsed.hasReceiptKey = times[0], true
	}

	parsed.totalThousandths = parser.parseAmount("total", source.Total)
	if parsed.totalThousandths.Int64 < 0 {
		parser.rejectRow(codeRefund, "total", source.Total)
	}
	parsed.itemCount = parser.parseCount("itemCount", source.ItemCount, codeRefund)
	if qty := parser.parseCount("qty", source.Qty, codeRefund); qty.Valid {
		parsed.qty = qty.Int64
	}
	parsed.amountThousandths = parser.parseAmount("amount", source.Amount)
	parsed.sku = parser.parseText("sku", source.SKU)
	parsed.name = parser.parseText("name", source.Name)
	parsed.areaID = parser.parseArea()
	parsed.err = parser.err
	return parsed
}

func (r *posRow) hasLineCells() bool {
	return r.source.SKU != "" || r.source.Name != "" || r.source.Qty != "" || r.source.Amount != ""
}

// setError rejects the row with cause, unless it has an error already.
func (r *posRow) setError(cause RowError) {
	if r.err == nil {
		r.err = newRowError(r.source, cause)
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
