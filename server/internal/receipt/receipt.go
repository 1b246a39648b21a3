// Package receipt reads a store's point-of-sale transactions.
package receipt

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/media"
)

// Service implements the operations on receipts.
type Service struct {
	DB *gorm.DB
}

// Line is one line item of a receipt.
type Line struct {
	SKU  string `json:"sku"`
	Name string `json:"name"`
	Qty  int64  `json:"qty"`
	// AmountThousandths is nil when the source gave only the receipt's total.
	AmountThousandths *int64 `json:"amountThousandths"`
}

// Receipt is a row of table transactions.
type Receipt struct {
	ID               int64
	StoreID          uuid.UUID
	OccurredAt       time.Time
	ReceiptNo        string
	Register         string
	TotalThousandths int64
	ItemCount        *int
	AreaID           *uuid.UUID
	AreaName         *string
	Lines            []Line `gorm:"serializer:jsonv2"`
	// Clips holds the clips that cover OccurredAt and that the member may play.
	Clips []media.Clip `gorm:"-"`
}
