package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apitest"
)

var (
	adminAccess   = apitest.MemberAccess{Role: access.Admin}
	analystAccess = apitest.MemberAccess{Role: access.Analyst}
)

func newCredentials(hostname, email, password string) apitest.Object {
	return apitest.Object{"hostname": hostname, "email": email, "password": password}
}

func newOrganisationInput(hostname string) apitest.Object {
	return apitest.Object{"hostname": hostname, "name": "Test Shop", "email": apitest.AdminEmail, "password": apitest.Password}
}

func TestCreateOrganisation(t *testing.T) {
	t.Parallel()
	anonymous := apitest.StartServer(t).NewClient()

	t.Run("the creator is an admin", func(t *testing.T) {
		assert.Equal(t, "admin", anonymous.CreateOrganisation(t, "first-shop").GetAccountField(t, "member.role"))
	})

	t.Run("the hostname is trimmed and lower-cased", func(t *testing.T) {
		admin := anonymous.CreateOrganisation(t, " Mixed-Case ")

		assert.Equal(t, "mixed-case", admin.GetAccountField(t, "organisation.hostname"))
	})

	t.Run("a taken hostname is a conflict", func(t *testing.T) {
		anonymous.CreateOrganisation(t, "taken")

		anonymous.Post(t, "/orgs", newOrganisationInput("TAKEN")).RequireError(t, http.StatusConflict, "hostnameTaken")
	})

	t.Run("a retry signs in to the same organisation", func(t *testing.T) {
		var orgIDs [2]string
		for index := range orgIDs {
			request := anonymous.NewRequest(t, http.MethodPost, "/orgs", newOrganisationInput("retried"))
			request.Header.Set("Idempotency-Key", "0123456789abcdef")
			orgIDs[index] = anonymous.Send(t, request).RequireStatus(t, http.StatusCreated).GetField("member.orgId").String()
		}

		assert.Equal(t, orgIDs[0], orgIDs[1])
	})

	invalidInputs := []struct{ name, field, value, expectedCode string }{
		{"2-character hostname", "hostname", "ab", "invalidHostname"},
		{"41-character hostname", "hostname", strings.Repeat("a", 41), "invalidHostname"},
		{"hostname with a dot", "hostname", "test.shop", "invalidHostname"},
		{"e-mail without a domain", "email", "admin", "invalidEmail"},
		{"e-mail with a display name", "email", "Admin <admin@shop.test>", "invalidEmail"},
		{"e-mail with a line break", "email", "admin@shop.test\r\nBcc: other@shop.test", "invalidEmail"},
		{"7-byte password", "password", "1234567", "passwordTooShort"},
		{"37-character password of 74 bytes", "password", strings.Repeat("ä", 37), "passwordTooLong"},
	}
	for _, testCase := range invalidInputs {
		t.Run(testCase.name+" is refused", func(t *testing.T) {
			input := newOrganisationInput("invalid-input")
			input[testCase.field] = testCase.value

			response := anonymous.Post(t, "/orgs", input).RequireStatus(t, http.StatusUnprocessableEntity)

			assert.Equal(t, testCase.expectedCode, response.GetField("fields."+testCase.field).String())
		})
	}
}

func TestSignIn(t *testing.T) {
	t.Parallel()
	anonymous := apitest.StartServer(t).NewClient()
	anonymous.CreateOrganisation(t, "test-shop")
	longPassword := strings.Repeat("p", 72)
	otherInput := newOrganisationInput("other-shop")
	otherInput["password"] = longPassword
	anonymous.Post(t, "/orgs", otherInput).RequireStatus(t, http.StatusCreated)

	t.Run("lookup names the organisation", func(t *testing.T) {
		response := anonymous.Post(t, "/auth/lookup", apitest.Object{"hostname": "test-shop"})

		assert.Equal(t, "Test Shop", response.GetField("name").String())
	})

	t.Run("lookup of an unknown hostname is not found", func(t *testing.T) {
		anonymous.Post(t, "/auth/lookup", apitest.Object{"hostname": "nonexistent-x"}).
			RequireError(t, http.StatusNotFound, "subscriptionNotFound")
	})

	t.Run("case and surrounding spaces of hostname and e-mail are ignored", func(t *testing.T) {
		admin := anonymous.StartSession(t, "/auth/login", newCredentials(" Test-Shop ", " ADMIN@shop.test ", apitest.Password))

		assert.Equal(t, apitest.AdminEmail, admin.GetAccountField(t, "member.email"))
	})

	t.Run("one address signs in to a second organisation with its own password", func(t *testing.T) {
		admin := anonymous.StartSession(t, "/auth/login", newCredentials("other-shop", apitest.AdminEmail, longPassword))

		assert.Equal(t, "other-shop", admin.GetAccountField(t, "organisation.hostname"))
	})

	for name, credentials := range map[string]apitest.Object{
		"a wrong password":                     newCredentials("test-shop", apitest.AdminEmail, "wrong password"),
		"an unknown address":                   newCredentials("test-shop", "nobody@shop.test", apitest.Password),
		"the password of another organisation": newCredentials("other-shop", apitest.AdminEmail, apitest.Password),
		"a 72-byte password with a suffix":     newCredentials("other-shop", apitest.AdminEmail, longPassword+"x"),
	} {
		t.Run(name+" is refused", func(t *testing.T) {
			anonymous.Post(t, "/auth/login", credentials).RequireError(t, http.StatusUnauthorized, "invalidCredentials")
		})
	}
}

func TestSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SetTime(t, "2024-01-01T00:00:00Z")
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	signedOut := admin.StartSession(t, "/auth/login", newCredentials("test-shop", apitest.AdminEmail, apitest.Password))
	signedOut.Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	t.Run("sign-out revokes the session", func(t *testing.T) {
		signedOut.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "sessionRevoked")
	})

	t.Run("sign-out keeps the other sessions", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, admin.Get(t, "/me").Status)
	})

	for name, signature := range map[string]struct {
		method jwt.SigningMethod
		key    any
	}{
		"another secret":    {jwt.SigningMethodHS256, []byte("another secret")},
		"another algorithm": {jwt.SigningMethodHS512, []byte(server.Settings.JWTSecret)},
		"no signature":      {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType},
	} {
		t.Run("a token with "+name+" is refused", func(t *testing.T) {
			validToken, _, err := jwt.NewParser().ParseUnverified(admin.Token, jwt.MapClaims{})
			require.NoError(t, err)
			client := server.NewClient()
			client.Token, err = jwt.NewWithClaims(signature.method, validToken.Claims).SignedString(signature.key)
			require.NoError(t, err)

			client.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "invalidToken")
		})
	}

	t.Run("a session expires after 90 days", func(t *testing.T) {
		server.SetTime(t, "2024-03-31T00:00:01Z")

		admin.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "sessionExpired")
	})
}

func TestAccountDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	anonymous := server.NewClient()
	admin := anonymous.CreateOrganisation(t, "test-shop")
	deleteOrganisation := func(t *testing.T, client apitest.Client, hostname, password string) apitest.Response {
		return client.Post(t, "/me/organisation/deletion", apitest.Object{"hostname": hostname, "currentPassword": password})
	}

	t.Run("a member deletes their account", func(t *testing.T) {
		member := server.CreateMember(t, admin, analystAccess)
		memberID := member.GetAccountField(t, "member.id")

		member.Post(t, "/me/deletion", apitest.Object{"currentPassword": apitest.Password}).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, http.StatusNotFound, admin.Get(t, "/members/"+memberID).Status)
	})

	t.Run("deleting an account needs the password", func(t *testing.T) {
		server.CreateMember(t, admin, analystAccess).Post(t, "/me/deletion", apitest.Object{"currentPassword": "wrong"}).
			RequireError(t, http.StatusUnprocessableEntity, "wrongPassword")
	})

	t.Run("the last admin cannot delete their account", func(t *testing.T) {
		admin.Post(t, "/me/deletion", apitest.Object{"currentPassword": apitest.Password}).
			RequireError(t, http.StatusConflict, "lastAdmin")
	})

	t.Run("deleting the organisation needs the password", func(t *testing.T) {
		deleteOrganisation(t, admin, "test-shop", "wrong").RequireError(t, http.StatusUnprocessableEntity, "wrongPassword")
	})

	t.Run("deleting the organisation needs its own hostname", func(t *testing.T) {
		otherAdmin := anonymous.CreateOrganisation(t, "other-shop")

		deleteOrganisation(t, otherAdmin, "test-shop", apitest.Password).RequireError(t, http.StatusUnprocessableEntity, "hostnameMismatch")
	})

	t.Run("a deleted organisation", func(t *testing.T) {
		deletedAdmin := anonymous.CreateOrganisation(t, "deleted-shop")
		storeID := deletedAdmin.CreateStore(t, "Harbor Mall")
		deletedAdmin.CreateClip(t, storeID, "Entrance", "2024-03-01T09:00:00Z")
		member := server.CreateMember(t, deletedAdmin, apitest.MemberAccess{Role: access.Analyst, StoreIDs: []string{storeID}})
		deleteOrganisation(t, deletedAdmin, "deleted-shop", apitest.Password).RequireStatus(t, http.StatusNoContent)

		t.Run("signs its members out", func(t *testing.T) {
			member.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "sessionRevoked")
		})

		t.Run("leaves no file", func(t *testing.T) {
			assert.Empty(t, server.ListStoredFiles(t))
		})

		t.Run("frees its hostname", func(t *testing.T) {
			assert.Equal(t, http.StatusCreated, anonymous.Post(t, "/orgs", newOrganisationInput("deleted-shop")).Status)
		})

		t.Run("does not affect another organisation", func(t *testing.T) {
			assert.Equal(t, http.StatusOK, admin.Get(t, "/me").Status)
		})
	})
}
