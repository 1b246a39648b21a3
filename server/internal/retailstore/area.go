package retailstore

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
)

// Area is a row of table areas.
type Area struct {
	ID      uuid.UUID
	StoreID uuid.UUID
	Name    string
	NameKey string
	Type    string
	Rect    Rect `gorm:"serializer:jsonv2"`
}

// NormalizeName returns the key by which names are compared: trimmed, case-folded and in NFKC.
func NormalizeName(name string) string {
	return norm.NFKC.String(cases.Fold().String(strings.TrimSpace(norm.NFKC.String(name))))
}

// ListAreas returns the areas of a store that the caller found in its scope, ordered by name.
func ListAreas(ctx context.Context, db *gorm.DB, store Store) ([]Area, error) {
	var areas []Area
	if err := db.WithContext(ctx).Order("name_key").Find(&areas, "store_id = ?", store.ID).Error; err != nil {
		return nil, fmt.Errorf("list areas: %w", err)
	}
	return areas, nil
}
