package ingest

import (
	"slices"
	"strconv"
	"strings"

	"github.com/sourcegraph/conc"
	"github.com/tidwall/gjson"

	"floorsight/server/internal/apperror"
)

const (
	maxRowCount    = 50_000
	parseChunkSize = 2_000
)

var fieldNames = [...]string{
	"periodStart", "visitorsIn", "avgDwellSec", "sensor", "area",
	"receiptNo", "time", "total", "itemCount", "register", "sku", "name", "qty", "amount",
	"parseError", "parseErrorField",
}

// rowPosition identifies a row in its request.
type rowPosition struct {
	// number is the row number that a spreadsheet shows. Several rows can share it.
	number int
	index  int
}

// row is one element of a request's rows, before validation.
type row struct {
	rowPosition
	// cells is in the order of fieldNames, which is smaller and faster than a map per row.
	cells [len(fieldNames)]string
}

// getCell returns a field's trimmed text, which is "" for an absent value.
func (r *row) getCell(field string) string {
	if fieldIndex := slices.Index(fieldNames[:], field); fieldIndex >= 0 {
		return r.cells[fieldIndex]
	}
	return ""
}

// countRows checks that rowsJSON is an array of 1 to maxRowCount objects. It stops at the
// first element past the limit.
func countRows(rowsJSON []byte) (rowCount int, err error) {
	array := gjson.ParseBytes(rowsJSON)
	if !array.IsArray() {
		return 0, apperror.NewForField(apperror.Invalid, "rows", "invalidValue", "rows must be an array")
	}
	for _, element := range array.ForEach {
		if !element.IsObject() {
			return 0, apperror.NewForField(apperror.Invalid, "rows", "invalidValue", "rows[%d] must be an object", rowCount)
		}
		if rowCount++; rowCount > maxRowCount {
			return 0, apperror.NewForField(apperror.TooLarge, "rows", "tooManyRows", "rows has more than %d elements", maxRowCount)
		}
	}
	if rowCount == 0 {
		return 0, apperror.NewForField(apperror.Invalid, "rows", "noRows", "rows is empty")
	}
	return rowCount, nil
}

// parseRows calls parse concurrently for each row of an array that countRows accepted, and
// returns the results in the rows' order. parse must not retain its argument.
func parseRows[Parsed any](rowsJSON []byte, parse func(*row) Parsed) []Parsed {
	// gjson is several times faster than encoding/json here, because it allocates nothing per cell.
	var objects []string
	for _, object := range gjson.ParseBytes(rowsJSON).ForEach {
		objects = append(objects, object.Raw)
	}
	results := make([]Parsed, len(objects))
	// Unlike sync.WaitGroup, it passes a panic on to the caller, where it fails only this request.
	var parsers conc.WaitGroup
	for start := 0; start < len(objects); start += parseChunkSize {
		parsers.Go(func() {
			var decoded row
			for index := start; index < min(start+parseChunkSize, len(objects)); index++ {
				decoded = decodeRow(gjson.Parse(objects[index]), index)
				results[index] = parse(&decoded)
			}
		})
	}
	parsers.Wait()
	return results
}

func decodeRow(object gjson.Result, index int) row {
	decoded := row{rowPosition: rowPosition{number: index + 1, index: index}}
	for key, value := range object.ForEach {
		if fieldIndex := slices.Index(fieldNames[:], key.Str); fieldIndex >= 0 {
			decoded.cells[fieldIndex] = formatCell(value)
		} else if key.Str == "row" && value.Int() > 0 {
			decoded.number = int(value.Int())
		}
	}
	return decoded
}

// formatCell accepts any JSON value, so that a wrong type rejects one row and not the request.
func formatCell(value gjson.Result) string {
	switch {
	case value.Type != gjson.Number:
		return strings.TrimSpace(value.String())
	case strings.ContainsAny(value.Raw, "eE"):
		return strconv.FormatFloat(value.Num, 'f', -1, 64)
	default:
		// The literal is exact, and its float64 value is not.
		return value.Raw
	}
}
