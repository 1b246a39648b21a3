package database

import (
	"github.com/jackc/pgx/v5/pgtype"
)

// NewArray wraps elements as one PostgreSQL array parameter, for ANY and unnest. GORM
// expands a bare slice to one parameter per element, and a statement allows only 65,535.
func NewArray[T any](elements []T) pgtype.Array[T] {
	if elements == nil {
		elements = []T{}
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1}
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
