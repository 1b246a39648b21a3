package account

import (
	"context"
	"fmt"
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
	// StoreIDs is read from table member_stores by selectDetails.
	StoreIDs []uuid.UUID `gorm:"->;column:store_ids;serializer:json"`
	// InvitationExpiresAt is read by selectDetails. It is nil until the invitation mail is sent.
	InvitationExpiresAt *time.Time `gorm:"->"`
}

// IsInvited reports whether the member has yet to redeem their invitation.
func (m Member) IsInvited() bool {
	return len(m.PasswordHash) == 0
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

// selectDetails is a GORM scope that loads Member's read-only fields in the same statement.
func selectDetails(query *gorm.DB) *gorm.DB {
	return query.Select(`members.*, to_json(ARRAY(
		SELECT store_id FROM member_stores WHERE member_id = members.id ORDER BY store_id
	)) AS store_ids, (
		SELECT expires_at FROM one_time_codes WHERE member_id = members.id AND purpose = 'invitation' AND is_sent
	) AS invitation_expires_at`)
}

// findAccount returns the organisation with hostname and its member with email. The member
// is the zero value when there is none, so that callers can treat both cases alike.
func (s *Service) findAccount(ctx context.Context, hostname, email string) (Organisation, Member, error) {
	organisation, err := s.LookUpOrganisation(ctx, hostname)
	if err != nil {
		return Organisation{}, Member{}, err
	}
	var member Member
	err = s.DB.WithContext(ctx).Scopes(selectDetails).
		Find(&member, "org_id = ? AND email = ?", organisation.ID, normalizeIdentifier(email)).Error
	if err != nil {
		return Organisation{}, Member{}, fmt.Errorf("find member: %w", err)
	}
	return organisation, member, nil
}
