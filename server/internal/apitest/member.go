package apitest

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/access"
	"floorsight/server/internal/database"
)

// MemberAccess is what an admin grants to a member.
type MemberAccess struct {
	Role         access.Role
	StoreIDs     []string
	CanViewVideo bool
}

// CreateMember adds a member to admin's organisation and returns the member's client.
func (s *Server) CreateMember(t testing.TB, admin Client, memberAccess MemberAccess) Client {
	t.Helper()
	db, err := database.Open(s.Settings.DatabaseURL)
	require.NoError(t, err)
	defer func() { require.NoError(t, database.Close(db)) }()

	account := admin.Get(t, "/me").RequireStatus(t, http.StatusOK)
	memberID, email := uuid.New(), strings.ToLower(rand.Text())+"@shop.test"
	require.NoError(t, db.Exec(`INSERT INTO members (id, org_id, email, password_hash, role, can_view_video)
		SELECT ?, org_id, ?, password_hash, ?, ? FROM members WHERE id = ?`,
		memberID, email, memberAccess.Role, memberAccess.CanViewVideo, account.GetField("member.id").String()).Error)
	for _, storeID := range memberAccess.StoreIDs {
		require.NoError(t, db.Exec("INSERT INTO member_stores VALUES (?, ?)", memberID, storeID).Error)
	}
	credentials := Object{"hostname": account.GetField("organisation.hostname").String(), "email": email, "password": Password}
	response := s.NewClient().Post(t, "/auth/login", credentials).RequireStatus(t, http.StatusOK)
	return Client{BaseURL: s.URL, Token: response.GetField("token").String()}
}
