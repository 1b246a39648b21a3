package database

import (
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"
)

// ScanRows scans each row of query into targets and then calls handleRow. Unlike GORM's Scan,
// it holds one row in memory at a time and does not map columns to fields by reflection.
func ScanRows(query *gorm.DB, targets []any, handleRow func()) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	targets = lo.Map(targets, func(target any, _ int) any {
		if integer, ok := target.(*int64); ok {
			return (*integerScanner)(integer)
		}
		return target
	})
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		handleRow()
	}
	return rows.Err()
}

// integerScanner spares database/sql the reflection with which it assigns an int64.
type integerScanner int64

// Scan implements sql.Scanner.
func (s *integerScanner) Scan(source any) error {
	value, ok := source.(int64)
	if !ok {
		return fmt.Errorf("source has type %T, expected int64", source)
	}
	*s = integerScanner(value)
	return nil
}
