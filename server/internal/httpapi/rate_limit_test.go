package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
)

const failureLimit = 10

// postForwarded posts body as a reverse proxy would for the X-Forwarded-For value forwardedFor.
func postForwarded(t *testing.T, client apitest.Client, forwardedFor, path string, body any) apitest.Response {
	t.Helper()
	request := client.NewRequest(t, http.MethodPost, path, body)
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Send(t, request)
}

func TestFailureLimits(t *testing.T) {
	t.Parallel()
	const storeAddress, otherAddress = "203.0.113.1", "203.0.113.2"
	server := apitest.StartServerWithSettings(t, map[string]string{"TRUSTED_PROXIES": "127.0.0.1/32"})
	anonymous := server.NewClient()
	admin := anonymous.CreateOrganisation(t, "test-shop")
	signIn := func(t *testing.T, address, email, password string) apitest.Response {
		return postForwarded(t, anonymous, address, "/auth/login", newCredentials("test-shop", email, password))
	}
	for range failureLimit {
		signIn(t, storeAddress, apitest.AdminEmail, "wrong").RequireStatus(t, http.StatusUnauthorized)
	}

	t.Run("10 failed sign-ins block the right password", func(t *testing.T) {
		signIn(t, storeAddress, apitest.AdminEmail, apitest.Password).RequireError(t, http.StatusTooManyRequests, "rateLimited")
	})

	t.Run("the header and the body say when to retry", func(t *testing.T) {
		response := signIn(t, storeAddress, apitest.AdminEmail, apitest.Password)

		assert.Positive(t, response.GetField("retryAfterSec").Int())
		assert.Equal(t, response.GetField("retryAfterSec").String(), response.Header.Get("Retry-After"))
	})

	t.Run("another spelling of the e-mail address shares the limit", func(t *testing.T) {
		assert.Equal(t, http.StatusTooManyRequests, signIn(t, storeAddress, " ADMIN@shop.test", apitest.Password).Status)
	})

	t.Run("an address that the client put before the proxy's entry is ignored", func(t *testing.T) {
		response := signIn(t, otherAddress+", "+storeAddress, apitest.AdminEmail, apitest.Password)

		assert.Equal(t, http.StatusTooManyRequests, response.Status)
	})

	t.Run("the member signs in from another address", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, signIn(t, otherAddress, apitest.AdminEmail, apitest.Password).Status)
	})

	t.Run("a colleague signs in from the same address", func(t *testing.T) {
		email := server.CreateMember(t, admin, analystAccess).GetAccountField(t, "member.email")

		assert.Equal(t, http.StatusOK, signIn(t, storeAddress, email, apitest.Password).Status)
	})

	wrongCode := func(email string) apitest.Invitation {
		return apitest.Invitation{Hostname: "test-shop", Email: email, Code: "0000-0000-0000", Password: newPassword}
	}
	for path, body := range map[string]any{
		"/auth/redeem":         wrongCode("nobody@shop.test"),
		"/auth/reset-password": wrongCode(apitest.AdminEmail),
		"/me/deletion":         apitest.Object{"currentPassword": "wrong"},
	} {
		t.Run("10 failures block "+path, func(t *testing.T) {
			for range failureLimit {
				admin.Post(t, path, body).RequireStatus(t, http.StatusUnprocessableEntity)
			}

			assert.Equal(t, http.StatusTooManyRequests, admin.Post(t, path, body).Status)
		})
	}

	t.Run("a recipient gets 5 invitation mails an hour", func(t *testing.T) {
		path := "/members/" + server.InviteMember(t, admin, analystAccess).MemberID + "/invitation"
		for range 4 {
			admin.Post(t, path, nil).RequireStatus(t, http.StatusNoContent)
		}

		assert.Equal(t, http.StatusTooManyRequests, admin.Post(t, path, nil).Status)
	})

	t.Run("the limit of 5 reset requests also applies to an unknown address", func(t *testing.T) {
		body := apitest.Object{"hostname": "test-shop", "email": "nobody@shop.test"}
		for range 5 {
			anonymous.Post(t, "/auth/forgot-password", body).RequireStatus(t, http.StatusNoContent)
		}

		assert.Equal(t, http.StatusTooManyRequests, anonymous.Post(t, "/auth/forgot-password", body).Status)
	})
}

func TestRateLimitPerAddress(t *testing.T) {
	t.Parallel()
	anonymous := apitest.StartServerWithSettings(t, map[string]string{"RATE_LIMIT_PER_ADDRESS": "1"}).NewClient()
	admin := anonymous.CreateOrganisation(t, "test-shop")

	t.Run("limits organisations", func(t *testing.T) {
		assert.Equal(t, http.StatusTooManyRequests, anonymous.Post(t, "/orgs", newOrganisationInput("other-shop")).Status)
	})

	t.Run("ignores X-Forwarded-For without a trusted proxy", func(t *testing.T) {
		response := postForwarded(t, anonymous, "203.0.113.1", "/orgs", newOrganisationInput("other-shop"))

		assert.Equal(t, http.StatusTooManyRequests, response.Status)
	})

	t.Run("limits invitations", func(t *testing.T) {
		admin.CreateEntity(t, "/members", apitest.Object{"email": "first@shop.test", "role": "analyst"})

		response := admin.Post(t, "/members", apitest.Object{"email": "second@shop.test", "role": "analyst"})

		assert.Equal(t, http.StatusTooManyRequests, response.Status)
		assert.NotContains(t, admin.Get(t, "/members").GetField("items.#.email").Value(), "second@shop.test")
	})

	t.Run("limits reset requests", func(t *testing.T) {
		anonymous.Post(t, "/auth/forgot-password", apitest.Object{"hostname": "test-shop", "email": "first@shop.test"}).
			RequireStatus(t, http.StatusNoContent)

		response := anonymous.Post(t, "/auth/forgot-password", apitest.Object{"hostname": "test-shop", "email": "second@shop.test"})

		assert.Equal(t, http.StatusTooManyRequests, response.Status)
	})

	t.Run("does not limit successful sign-ins, even concurrent ones", func(t *testing.T) {
		requests := make([]*http.Request, 2*failureLimit)
		for index := range requests {
			requests[index] = anonymous.NewRequest(t, http.MethodPost, "/auth/login", newCredentials("test-shop", apitest.AdminEmail, apitest.Password))
		}

		assert.Subset(t, []int{http.StatusOK}, apitest.SendConcurrently(t, requests...))
	})
}
