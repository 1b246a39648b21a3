package account

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
)

// Member is a row of table members.
type Member struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	Email        string
	PasswordHash []byte
	Role         access.Role
	CanViewVideo bool
	CreatedAt    time.Time
	// StoreIDs is read from table member_stores by selectStoreIDs.
	StoreIDs []uuid.UUID `gorm:"->;column:store_ids;serializer:json"`
}

// GetScope returns what the member may see and do.
func (m Member) GetScope() access.Scope {
	return access.Scope{
		OrgID:        m.OrgID,
		MemberID:     m.ID,
		Role:         m.Role,
		StoreIDs:     m.StoreIDs,
		CanViewVideo: m.CanViewVideo,
	}
}

// selectStoreIDs is a GORM scope that loads Member.StoreIDs in the same statement.
func selectStoreIDs(query *gorm.DB) *gorm.DB {
	return query.Select(`members.*, to_json(ARRAY(
		SELECT store_id FROM member_stores WHERE member_id = members.id ORDER BY store_id
	)) AS store_ids`)
}
