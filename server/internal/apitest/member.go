package apitest

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"floorsight/server/internal/access"
)

// MemberAccess is what an admin grants to a member.
type MemberAccess struct {
	Role         access.Role `json:"role"`
	StoreIDs     []string    `json:"storeIds,omitempty"`
	CanViewVideo bool        `json:"canViewVideo"`
}

// Invitation is a delivered invitation. It encodes as the body that redeems it.
type Invitation struct {
	MemberID string `json:"-"`
	Hostname string `json:"hostname"`
	Email    string `json:"email"`
	Code     string `json:"code"`
	Password string `json:"password"`
}

// NewEmail returns an address that no other test uses.
func NewEmail() string {
	return strings.ToLower(rand.Text()) + "@shop.test"
}

// InviteMember invites a new address to admin's organisation and waits for the mail.
func (s *Server) InviteMember(t testing.TB, admin Client, memberAccess MemberAccess) Invitation {
	t.Helper()
	input := struct {
		MemberAccess
		Email string `json:"email"`
	}{memberAccess, NewEmail()}
	response := admin.Post(t, "/members", input).RequireStatus(t, http.StatusCreated)
	return Invitation{
		MemberID: response.GetField("id").String(),
		Hostname: admin.GetAccountField(t, "organisation.hostname"),
		Email:    input.Email,
		Code:     s.Mailbox.ReceiveMessage(t, input.Email).Code,
		Password: Password,
	}
}

// CreateMember invites a member, redeems the invitation and returns the member's client.
func (s *Server) CreateMember(t testing.TB, admin Client, memberAccess MemberAccess) Client {
	t.Helper()
	return s.NewClient().StartSession(t, "/auth/redeem", s.InviteMember(t, admin, memberAccess))
}

// StartSession posts body to a path that signs in, and returns a client of the new session.
func (c Client) StartSession(t testing.TB, path string, body any) Client {
	t.Helper()
	response := c.Post(t, path, body).RequireStatus(t, http.StatusOK)
	return Client{BaseURL: c.BaseURL, Token: response.GetField("token").String()}
}

// GetAccountField returns a field of the client's account, such as "member.id".
func (c Client) GetAccountField(t testing.TB, path string) string {
	t.Helper()
	return c.Get(t, "/me").RequireStatus(t, http.StatusOK).GetField(path).String()
}
