package retailstore

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/database"
)

// JoinTable is a table that links stores, in column store_id, to the entities in OwnerColumn.
type JoinTable struct {
	Name        string
	OwnerColumn string
}

// ReplaceStores makes storeIDs, which are distinct, the only stores of ownerID.
func (t JoinTable) ReplaceStores(tx *gorm.DB, ownerID uuid.UUID, storeIDs []uuid.UUID) error {
	if err := tx.Exec("DELETE FROM "+t.Name+" WHERE "+t.OwnerColumn+" = ?", ownerID).Error; err != nil {
		return fmt.Errorf("delete from %s: %w", t.Name, err)
	}
	insertSQL := "INSERT INTO " + t.Name + " (" + t.OwnerColumn + ", store_id) SELECT ?, unnest(?::uuid[])"
	if err := tx.Exec(insertSQL, ownerID, database.NewArray(storeIDs)).Error; err != nil {
		return fmt.Errorf("insert into %s: %w", t.Name, err)
	}
	return nil
}
