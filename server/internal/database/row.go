package database

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"floorsight/server/internal/apperror"
)

// TakeRow returns the row that query selects, or a NotFound error that names entityName.
func TakeRow[T any](query *gorm.DB, entityName string) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NewNotFound(entityName)
	}
	if err != nil {
		return row, fmt.Errorf("find %s: %w", entityName, err)
	}
	return row, nil
}

// DeleteRow deletes the row that query selects, or returns a NotFound error that names entityName.
func DeleteRow[T any](query *gorm.DB, entityName string) error {
	result := query.Delete(new(T))
	if result.Error != nil {
		return fmt.Errorf("delete %s: %w", entityName, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound(entityName)
	}
	return nil
}
