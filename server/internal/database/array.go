package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"
)

// NewArray wraps elements as one PostgreSQL array parameter, for ANY and unnest. GORM
// expands a bare slice to one parameter per element, and a statement allows only 65,535.
func NewArray[T any](elements []T) any {
	// pgx would encode each uuid.UUID through its text form, which is over ten times slower.
	if ids, ok := any(elements).([]uuid.UUID); ok {
		return NewArray(lo.Map(ids, func(id uuid.UUID, _ int) pgtype.UUID { return pgtype.UUID{Bytes: id, Valid: true} }))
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
