package database

import "gorm.io/gorm"

// ScanRows scans each row of query into targets and then calls handleRow. Unlike GORM's Scan,
// it holds one row in memory at a time and does not map columns to fields by reflection.
func ScanRows(query *gorm.DB, targets []any, handleRow func()) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		handleRow()
	}
	return rows.Err()
}
