// Package access describes what a member may see and do.
package access

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
)

// Role is a member's role in an organisation.
type Role string

// The roles, as the API spells them.
const (
	Admin        Role = "admin"
	Analyst      Role = "analyst"
	StoreManager Role = "storeManager"
)

// Scope is a member's access, loaded on every request and passed to every domain function.
type Scope struct {
	OrgID    uuid.UUID
	MemberID uuid.UUID
	Role     Role
	// StoreIDs lists the assigned stores; empty means none. It is ignored for an admin.
	StoreIDs     []uuid.UUID
	CanViewVideo bool
}

// IsAdmin reports whether the member may see and change everything in the organisation.
func (s Scope) IsAdmin() bool {
	return s.Role == Admin
}

// RequireAdmin returns a Forbidden error unless the member is an admin.
func (s Scope) RequireAdmin() error {
	if !s.IsAdmin() {
		return apperror.New(apperror.Forbidden, "forbidden", "operation requires role admin, not %s", s.Role)
	}
	return nil
}

// RequireVideo returns a Forbidden error unless the member may list and play clips.
func (s Scope) RequireVideo() error {
	if !s.IsAdmin() && !s.CanViewVideo {
		return apperror.New(apperror.Forbidden, "forbidden", "operation requires canViewVideo")
	}
	return nil
}

// CanSeeStore reports whether the member may see the store storeID of organisation orgID.
func (s Scope) CanSeeStore(orgID, storeID uuid.UUID) bool {
	return orgID == s.OrgID && (s.IsAdmin() || slices.Contains(s.StoreIDs, storeID))
}

// FilterStores is a GORM scope that limits a query on, or joined to, table stores to the
// rows that the member may see.
func (s Scope) FilterStores(query *gorm.DB) *gorm.DB {
	query = query.Where("stores.org_id = ?", s.OrgID)
	if s.IsAdmin() {
		return query
	}
	return query.Where("stores.id = ANY(?::uuid[])", database.NewArray(s.StoreIDs))
}
