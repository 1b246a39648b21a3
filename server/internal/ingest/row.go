package ingest

import (
	"bytes"
	"encoding/json"
	"errors"
	"strconv"
	"strings"

	"floorsight/server/internal/apperror"
)

const maxRowCount = 50_000

// cell is the trimmed text of one value. An absent value and an empty one are the same.
type cell string

// UnmarshalJSON accepts any JSON value, so that a wrong type rejects one row and not the request.
func (c *cell) UnmarshalJSON(value []byte) error {
	text := string(value)
	switch {
	case text == "null":
		text = ""
	case text[0] == '"':
		if err := json.Unmarshal(value, &text); err != nil {
			return err
		}
	case strings.ContainsAny(text, "eE"):
		if number, err := strconv.ParseFloat(text, 64); err == nil {
			text = strconv.FormatFloat(number, 'f', -1, 64)
		}
	}
	*c = cell(strings.TrimSpace(text))
	return nil
}

// row is one element of a request's rows, before validation.
type row struct {
	// Number is the row number that a spreadsheet shows. Several rows can share it.
	Number          int  `json:"row"`
	ParseError      cell `json:"parseError"`
	ParseErrorField cell `json:"parseErrorField"`
	Area            cell `json:"area"`

	PeriodStart cell `json:"periodStart"`
	VisitorsIn  cell `json:"visitorsIn"`
	AvgDwellSec cell `json:"avgDwellSec"`
	Sensor      cell `json:"sensor"`

	ReceiptNo cell `json:"receiptNo"`
	Time      cell `json:"time"`
	Total     cell `json:"total"`
	ItemCount cell `json:"itemCount"`
	Register  cell `json:"register"`
	SKU       cell `json:"sku"`
	Name      cell `json:"name"`
	Qty       cell `json:"qty"`
	Amount    cell `json:"amount"`

	index int
}

// getUnparsedCell returns the date or number cell that ParseErrorField names.
func (r *row) getUnparsedCell() cell {
	return map[cell]cell{
		"periodStart": r.PeriodStart, "visitorsIn": r.VisitorsIn, "avgDwellSec": r.AvgDwellSec,
		"time": r.Time, "total": r.Total, "itemCount": r.ItemCount, "qty": r.Qty, "amount": r.Amount,
	}[r.ParseErrorField]
}

// decodeRows decodes a JSON array of 1 to maxRowCount rows. It stops at the first row past
// the limit, so the limit also bounds its time and memory.
func decodeRows(rowsJSON []byte) ([]*row, error) {
	decoder := json.NewDecoder(bytes.NewReader(rowsJSON))
	if token, err := decoder.Token(); err != nil || token != json.Delim('[') {
		return nil, apperror.NewForField(apperror.Invalid, "rows", "invalidValue", "rows must be an array")
	}
	var rows []*row
	for decoder.More() {
		if len(rows) == maxRowCount {
			return nil, apperror.NewForField(apperror.TooLarge, "rows", "tooManyRows", "rows has more than %d elements", maxRowCount)
		}
		decoded := &row{Number: len(rows) + 1, index: len(rows)}
		if err := decoder.Decode(decoded); err != nil {
			return nil, errors.Join(apperror.NewForField(apperror.Invalid, "rows", "invalidValue",
				"rows[%d] must be an object whose row is an integer", len(rows)), err)
		}
		rows = append(rows, decoded)
	}
	if len(rows) == 0 {
		return nil, apperror.NewForField(apperror.Invalid, "rows", "noRows", "rows is empty")
	}
	return rows, nil
}
