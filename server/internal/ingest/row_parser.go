package ingest

import (
	"math"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
)

// The numeric limits reject a wrongly mapped column, such as barcodes, whose sum would overflow
// a bigint and so fail every report that includes it.
const (
	maxTextLength = 200
	maxCount      = 1_000_000
	maxDwellSec   = 24 * 60 * 60
	maxAmount     = 10_000_000_000

	thousandthsDigitCount = 3
)

// storeRules holds the store's settings that validation depends on.
type storeRules struct {
	timeZone         calendar.TimeZone
	amountDigitCount int32
	areaIDsByNameKey map[string]pgtype.UUID
}

func newStoreRules(store retailstore.Store, areas []retailstore.Area) storeRules {
	rules := storeRules{
		timeZone:         store.TimeZone,
		amountDigitCount: int32(figure.GetCurrencyDigits(store.Currency)),
		areaIDsByNameKey: map[string]pgtype.UUID{},
	}
	for _, area := range areas {
		rules.areaIDsByNameKey[area.NameKey] = pgtype.UUID{Bytes: area.ID, Valid: true}
	}
	return rules
}

// recordTime holds the time columns of a traffic record or a receipt.
type recordTime struct {
	instant   time.Time
	localTime time.Time
	hasOffset bool
}

func (t recordTime) getDate() calendar.Date {
	return calendar.DateOf(t.localTime)
}

// rowParser converts the cells of one row and keeps the row's first error. Its methods
// return the zero value for an empty or invalid cell.
type rowParser struct {
	storeRules
	row *row
	err *RowError
}

func newRowParser(rules storeRules, source *row) rowParser {
	parser := rowParser{storeRules: rules, row: source}
	if code := source.getCell("parseError"); code != "" {
		parser.rejectRow(code, source.getCell("parseErrorField"))
	}
	return parser
}

func (p *rowParser) rejectRow(code, field string) {
	if p.err == nil {
		p.err = newRowError(p.row.rowPosition, RowError{Code: code, Field: field, Value: p.row.getCell(field)})
	}
}

func (p *rowParser) requireValue(field string) {
	if p.row.getCell(field) == "" {
		p.rejectRow(codeMissingValue, field)
	}
}

func (p *rowParser) parseText(field string) string {
	text := p.row.getCell(field)
	if utf8.RuneCountInString(text) > maxTextLength || strings.ContainsRune(text, 0) || !utf8.ValidString(text) {
		p.rejectRow(codeInvalidText, field)
		return ""
	}
	return text
}

func (p *rowParser) parseArea() pgtype.UUID {
	name := p.parseText("area")
	if name == "" {
		return pgtype.UUID{}
	}
	areaID, ok := p.areaIDsByNameKey[retailstore.NormalizeName(name)]
	if !ok {
		p.rejectRow(codeUnknownArea, "area")
	}
	return areaID
}

// parseTimes returns the times that a required cell can mean: one, or two in the hour that
// DST repeats, the earlier first.
func (p *rowParser) parseTimes(field string) []recordTime {
	p.requireValue(field)
	parsed, ok := parseTimestamp(p.row.getCell(field))
	if !ok {
		p.rejectRow(codeInvalidDate, field)
		return nil
	}
	if !calendar.IsSupportedYear(parsed.value.Year()) {
		p.rejectRow(codeDateOutOfRange, field)
		return nil
	}
	var times []recordTime
	for _, instant := range p.findInstants(parsed) {
		times = append(times, recordTime{instant: instant, localTime: p.timeZone.GetWallClock(instant), hasOffset: parsed.hasOffset})
	}
	if len(times) == 0 {
		p.rejectRow(codeSkippedLocalTime, field)
	}
	return times
}

func (p *rowParser) findInstants(parsed timestamp) []time.Time {
	switch {
	case parsed.hasOffset:
		return []time.Time{parsed.value.UTC()}
	case parsed.hasTime:
		return p.timeZone.FindInstants(parsed.value)
	default:
		// A date means the start of its day, also where DST skips or repeats midnight.
		return []time.Time{p.timeZone.GetInstant(parsed.value)}
	}
}

// parseCount parses an integer of 0 or more, and rejects a negative number with negativeCode.
func (p *rowParser) parseCount(field, negativeCode string) pgtype.Int8 {
	number, ok := p.parseDecimal(field, maxCount, codeInvalidCount)
	switch {
	case !ok:
	case number.IsNegative():
		p.rejectRow(negativeCode, field)
	case !number.IsInteger():
		p.rejectRow(codeInvalidCount, field)
	default:
		return pgtype.Int8{Int64: number.IntPart(), Valid: true}
	}
	return pgtype.Int8{}
}

// parseDwell returns avgDwellSec in milliseconds.
func (p *rowParser) parseDwell() pgtype.Int8 {
	seconds, ok := p.parseDecimal("avgDwellSec", maxDwellSec, codeInvalidNumber)
	if !ok {
		return pgtype.Int8{}
	}
	if seconds.IsNegative() {
		p.rejectRow(codeNegativeNumber, "avgDwellSec")
	}
	return convertToThousandths(seconds, thousandthsDigitCount)
}

// parseAmount returns a signed amount in thousandths, rounded to the currency's precision.
func (p *rowParser) parseAmount(field string) pgtype.Int8 {
	amount, ok := p.parseDecimal(field, maxAmount, codeInvalidNumber)
	if !ok {
		return pgtype.Int8{}
	}
	return convertToThousandths(amount, p.amountDigitCount)
}

func (p *rowParser) parseDecimal(field string, maxMagnitude float64, invalidCode string) (decimal.Decimal, bool) {
	text := p.row.getCell(field)
	if text == "" {
		return decimal.Zero, false
	}
	if len(text) > maxTextLength || !isPlainDecimal(text) {
		p.rejectRow(invalidCode, field)
		return decimal.Zero, false
	}
	// Comparing decimals would allocate, and a float64 is exact enough for the limit.
	if math.Abs(lo.Must(strconv.ParseFloat(text, 64))) > maxMagnitude {
		p.rejectRow(codeNumberTooLarge, field)
		return decimal.Zero, false
	}
	return decimal.RequireFromString(text), true
}

// isPlainDecimal reports whether text is digits with an optional sign and decimal point.
func isPlainDecimal(text string) bool {
	if text[0] == '+' || text[0] == '-' {
		text = text[1:]
	}
	nonDigits := strings.Trim(text, "0123456789")
	return len(nonDigits) < len(text) && (nonDigits == "" || nonDigits == ".")
}

// convertToThousandths first rounds number half away from zero to digitCount decimals.
func convertToThousandths(number decimal.Decimal, digitCount int32) pgtype.Int8 {
	return pgtype.Int8{Int64: number.Round(digitCount).Shift(thousandthsDigitCount).IntPart(), Valid: true}
}
