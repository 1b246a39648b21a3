package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
)

const newPassword = "battery staple"

// requestResetCode returns the body that resets the password of email in test-shop to newPassword.
func requestResetCode(t *testing.T, server *apitest.Server, email string) apitest.Object {
	t.Helper()
	server.NewClient().Post(t, "/auth/forgot-password", apitest.Object{"hostname": "test-shop", "email": email}).
		RequireStatus(t, http.StatusNoContent)
	redemption := newCredentials("test-shop", email, newPassword)
	redemption["code"] = server.Mailbox.ReceiveMessage(t, email).Code
	return redemption
}

func TestChangePassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anonymous := server.NewClient()
	admin := anonymous.CreateOrganisation(t, "test-shop")
	oldCredentials := newCredentials("test-shop", apitest.AdminEmail, apitest.Password)
	otherSession := anonymous.StartSession(t, "/auth/login", oldCredentials)
	pendingReset := requestResetCode(t, server, apitest.AdminEmail)
	admin.Put(t, "/me/password", apitest.Object{"currentPassword": apitest.Password, "password": newPassword}).
		RequireStatus(t, http.StatusNoContent)

	t.Run("the new password signs in", func(t *testing.T) {
		response := anonymous.Post(t, "/auth/login", newCredentials("test-shop", apitest.AdminEmail, newPassword))

		assert.Equal(t, http.StatusOK, response.Status)
	})

	t.Run("the old password is refused", func(t *testing.T) {
		anonymous.Post(t, "/auth/login", oldCredentials).RequireError(t, http.StatusUnauthorized, "invalidCredentials")
	})

	t.Run("the current session is kept", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, admin.Get(t, "/me").Status)
	})

	t.Run("other sessions are revoked", func(t *testing.T) {
		otherSession.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "sessionRevoked")
	})

	t.Run("an earlier reset code is revoked", func(t *testing.T) {
		anonymous.Post(t, "/auth/reset-password", pendingReset).RequireError(t, http.StatusUnprocessableEntity, "invalidCode")
	})

	t.Run("a wrong current password is a field error", func(t *testing.T) {
		admin.Put(t, "/me/password", apitest.Object{"currentPassword": "wrong", "password": "another password"}).
			RequireError(t, http.StatusUnprocessableEntity, "wrongPassword")
	})

	t.Run("a short password is refused", func(t *testing.T) {
		admin.Put(t, "/me/password", apitest.Object{"currentPassword": newPassword, "password": "short"}).
			RequireError(t, http.StatusUnprocessableEntity, "passwordTooShort")
	})
}

func TestResetPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SetTime(t, "2024-01-01T00:00:00Z")
	anonymous := server.NewClient()
	admin := anonymous.CreateOrganisation(t, "test-shop")
	createEmail := func(t *testing.T) string {
		return server.CreateMember(t, admin, analystAccess).GetAccountField(t, "member.email")
	}

	t.Run("the new password signs in", func(t *testing.T) {
		email := createEmail(t)
		anonymous.StartSession(t, "/auth/reset-password", requestResetCode(t, server, email))

		assert.Equal(t, http.StatusOK, anonymous.Post(t, "/auth/login", newCredentials("test-shop", email, newPassword)).Status)
	})

	t.Run("earlier sessions are revoked", func(t *testing.T) {
		member := server.CreateMember(t, admin, analystAccess)
		anonymous.StartSession(t, "/auth/reset-password", requestResetCode(t, server, member.GetAccountField(t, "member.email")))

		member.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "sessionRevoked")
	})

	t.Run("a request alone keeps the password", func(t *testing.T) {
		email := createEmail(t)
		requestResetCode(t, server, email)

		assert.Equal(t, http.StatusOK, anonymous.Post(t, "/auth/login", newCredentials("test-shop", email, apitest.Password)).Status)
	})

	t.Run("a code works once", func(t *testing.T) {
		redemption := requestResetCode(t, server, createEmail(t))
		anonymous.StartSession(t, "/auth/reset-password", redemption)

		anonymous.Post(t, "/auth/reset-password", redemption).RequireError(t, http.StatusUnprocessableEntity, "invalidCode")
	})

	t.Run("a code does not reset another member's password", func(t *testing.T) {
		redemption := requestResetCode(t, server, createEmail(t))
		redemption["email"] = apitest.AdminEmail

		anonymous.Post(t, "/auth/reset-password", redemption).RequireError(t, http.StatusUnprocessableEntity, "invalidCode")
	})

	for name, email := range map[string]string{
		"an unknown address": "nobody@shop.test",
		"an invited member":  server.InviteMember(t, admin, analystAccess).Email,
	} {
		t.Run(name+" gets the same answer and no mail", func(t *testing.T) {
			response := anonymous.Post(t, "/auth/forgot-password", apitest.Object{"hostname": "test-shop", "email": email})
			// Tasks start in order, so the first has run when these two mails have arrived.
			requestResetCode(t, server, createEmail(t))

			assert.Equal(t, http.StatusNoContent, response.Status)
			assert.Zero(t, server.Mailbox.CountUnread(email))
		})
	}

	t.Run("a code expires after one hour", func(t *testing.T) {
		redemption := requestResetCode(t, server, createEmail(t))
		server.SetTime(t, "2024-01-01T01:00:00Z")

		anonymous.Post(t, "/auth/reset-password", redemption).RequireError(t, http.StatusUnprocessableEntity, "invalidCode")
	})
}
