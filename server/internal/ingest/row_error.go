package ingest

import (
	"fmt"

	"floorsight/server/internal/calendar"

	"github.com/samber/lo"
)

const maxErrorValueLength = 100

// The codes of a RowError, from which the app derives its localised text.
const (
	codeMissingValue      = "missingValue"
	codeInvalidText       = "invalidText"
	codeInvalidDate       = "invalidDate"
	codeDateOutOfRange    = "dateOutOfRange"
	codeSkippedLocalTime  = "skippedLocalTime"
	codeInvalidCount      = "invalidCount"
	codeInvalidNumber     = "invalidNumber"
	codeNegativeNumber    = "negativeNumber"
	codeNumberTooLarge    = "numberTooLarge"
	codeUnknownArea       = "unknownArea"
	codeDuplicateRecord   = "duplicateRecord"
	codeRefund            = "refund"
	codeDuplicateReceipt  = "duplicateReceipt"
	codeConflictingTotal  = "conflictingTotal"
	codeOtherLineRejected = "otherLineRejected"
)

// reasonsByCode completes a sentence that starts with a field and its value.
var reasonsByCode = map[string]string{
	codeMissingValue:      "is required",
	codeInvalidText:       fmt.Sprintf("exceeds %d characters or contains a NUL character", maxTextLength),
	codeInvalidDate:       "is not an ISO 8601 date",
	codeDateOutOfRange:    fmt.Sprintf("is outside the years %d to %d", calendar.MinYear, calendar.MaxYear),
	codeSkippedLocalTime:  "does not exist in the store's time zone, because DST skips it",
	codeInvalidCount:      "is not an integer of 0 or more",
	codeInvalidNumber:     "is not a decimal number",
	codeNegativeNumber:    "is negative",
	codeNumberTooLarge:    "is too large",
	codeUnknownArea:       "is not an area of the store",
	codeDuplicateRecord:   "repeats an earlier row's area and timestamp; set sensor to distinguish doors or counters",
	codeRefund:            "is negative; refunds are not imported",
	codeDuplicateReceipt:  "duplicates another receipt of the store",
	codeConflictingTotal:  "differs between the rows of one receipt; send a line's value as amount",
	codeOtherLineRejected: "has another row that was rejected",
}

// RowError says why one row was rejected.
type RowError struct {
	Row int `json:"row"`
	// Index is the row's 0-based index in the request.
	Index int    `json:"index"`
	Code  string `json:"code"`
	Field string `json:"field,omitempty"`
	Value string `json:"value,omitempty"`
	// OtherRow is the number of the row that this one conflicts with, or 0.
	OtherRow int `json:"otherRow,omitempty"`
}

// newRowError returns cause as the error of the row at position, with client-supplied text truncated.
func newRowError(position rowPosition, cause RowError) *RowError {
	return &RowError{
		Row:      position.number,
		Index:    position.index,
		Code:     truncateText(cause.Code),
		Field:    truncateText(cause.Field),
		Value:    truncateText(cause.Value),
		OtherRow: cause.OtherRow,
	}
}

// FormatReason describes the error in technical English.
func (e RowError) FormatReason() string {
	subject := lo.CoalesceOrEmpty(e.Field, "row")
	if e.Value != "" {
		subject = fmt.Sprintf("%s %q", subject, e.Value)
	}
	reason := subject + " " + lo.ValueOr(reasonsByCode, e.Code, "could not be parsed: "+e.Code)
	if e.OtherRow != 0 {
		reason += fmt.Sprintf(" (see row %d)", e.OtherRow)
	}
	return reason
}

func truncateText(text string) string {
	return fmt.Sprintf("%.*s", maxErrorValueLength, text)
}
