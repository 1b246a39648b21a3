package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
)

// NewArray wraps elements as one PostgreSQL array parameter, for ANY and unnest. GORM
// expands a bare slice to one parameter per element, and a statement allows only 65,535.
func NewArray[T any](elements []T) any {
	// pgx would encode these types through driver.Valuer, which is several times slower.
	switch values := any(elements).(type) {
	case []uuid.UUID:
		return NewColumn(values, func(id uuid.UUID) pgtype.UUID { return pgtype.UUID{Bytes: id, Valid: true} })
	case []calendar.Date:
		return NewColumn(values, func(date calendar.Date) pgtype.Date { return pgtype.Date{Time: date.Time(), Valid: true} })
	}
	if elements == nil {
		elements = []T{}
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1}
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// NewColumn returns one value per record as an array parameter for unnest.
func NewColumn[Record, Value any](records []Record, getValue func(Record) Value) any {
	return NewArray(lo.Map(records, func(record Record, _ int) Value { return getValue(record) }))
}
