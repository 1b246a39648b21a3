package httpapi_test

import (
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/testenv"
)

func TestInviteMember(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SetTime(t, "2024-01-01T00:00:00Z")
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	redisClient, _ := testenv.NewRedis(t)
	inspector, queueName := asynq.NewInspectorFromRedisClient(redisClient), server.Settings.RedisNamespace+"-mail"
	newRequest := func(t *testing.T, email string) *http.Request {
		return admin.NewRequest(t, http.MethodPost, "/members", apitest.Object{"email": email, "role": "analyst"})
	}

	t.Run("the member is marked as invited", func(t *testing.T) {
		invitation := server.InviteMember(t, admin, analystAccess)

		assert.Equal(t, "invited", admin.Get(t, "/members/"+invitation.MemberID).GetField("status").String())
	})

	t.Run("a sent invitation shows when it expires", func(t *testing.T) {
		path := "/members/" + server.InviteMember(t, admin, analystAccess).MemberID
		apitest.WaitUntil(t, "the mail is marked as sent", func() bool { return admin.Get(t, path).GetField("invitationExpiresAt").Exists() })

		assert.Equal(t, "2024-01-08 00:00:00 +0000 UTC", admin.Get(t, path).GetField("invitationExpiresAt").Time().UTC().String())
	})

	t.Run("the mail follows Accept-Language", func(t *testing.T) {
		request := newRequest(t, "german@shop.test")
		request.Header.Set("Accept-Language", "de-CH, en;q=0.5")
		admin.Send(t, request).RequireStatus(t, http.StatusCreated)

		assert.Equal(t, "Ihre Einladung zu Test Shop auf Floorsight", server.Mailbox.ReceiveMessage(t, "german@shop.test").Subject)
	})

	t.Run("a member's address in another case is a conflict", func(t *testing.T) {
		admin.Send(t, newRequest(t, strings.ToUpper(apitest.AdminEmail))).RequireError(t, http.StatusConflict, "emailTaken")
	})

	t.Run("a missing address is refused", func(t *testing.T) {
		admin.Post(t, "/members", analystAccess).RequireError(t, http.StatusUnprocessableEntity, "invalidEmail")
	})

	t.Run("a retry makes no duplicate", func(t *testing.T) {
		for range 2 {
			request := newRequest(t, "retried@shop.test")
			request.Header.Set("Idempotency-Key", "0123456789abcdef")
			admin.Send(t, request).RequireStatus(t, http.StatusCreated)
		}

		assert.Len(t, admin.Get(t, "/members").GetField(`items.#(email=="retried@shop.test")#`).Array(), 1)
	})

	t.Run("a temporary SMTP failure is retried", func(t *testing.T) {
		server.Mailbox.RejectOnce("deferred@shop.test", 451)
		admin.Send(t, newRequest(t, "deferred@shop.test")).RequireStatus(t, http.StatusCreated)
		apitest.WaitUntil(t, "a retry is scheduled", func() bool {
			taskCount, err := inspector.RunAllRetryTasks(queueName)
			require.NoError(t, err)
			return taskCount > 0
		})

		assert.NotEmpty(t, server.Mailbox.ReceiveMessage(t, "deferred@shop.test").Code)
	})

	t.Run("a rejected recipient is not retried and stays marked as unsent", func(t *testing.T) {
		server.Mailbox.RejectOnce("unknown@shop.test", 550)
		memberID := admin.Send(t, newRequest(t, "unknown@shop.test")).GetField("id").String()
		apitest.WaitUntil(t, "the task is archived", func() bool {
			tasks, err := inspector.ListArchivedTasks(queueName)
			require.NoError(t, err)
			return len(tasks) > 0
		})

		assert.False(t, admin.Get(t, "/members/"+memberID).GetField("invitationExpiresAt").Exists())
	})
}

func TestUnresponsiveSMTPServerDelaysNoImport(t *testing.T) {
	t.Parallel()
	// The listener completes TCP handshakes but never sends an SMTP greeting.
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	_, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	server := apitest.StartServerWithSettings(t, map[string]string{"SMTP_PORT": port})
	admin := server.NewClient().CreateOrganisation(t, "test-shop")
	for range 20 {
		admin.CreateEntity(t, "/members", apitest.Object{"email": apitest.NewEmail(), "role": "analyst"})
	}

	admin.ImportRows(t, admin.CreateStore(t, "Harbor Mall"), "traffic", apitest.Object{"periodStart": "2024-03-01T09:00", "visitorsIn": "1"})

	redisClient, _ := testenv.NewRedis(t)
	pendingMail, err := asynq.NewInspectorFromRedisClient(redisClient).ListPendingTasks(server.Settings.RedisNamespace + "-mail")
	require.NoError(t, err)
	assert.NotEmpty(t, pendingMail)
}

func TestRedeemInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SetTime(t, "2024-01-01T00:00:00Z")
	anonymous := server.NewClient()
	admin := anonymous.CreateOrganisation(t, "test-shop")
	requireInvalidCode := func(t *testing.T, invitation apitest.Invitation) {
		anonymous.Post(t, "/auth/redeem", invitation).RequireError(t, http.StatusUnprocessableEntity, "invalidCode")
	}

	t.Run("the chosen password signs in an active member", func(t *testing.T) {
		invitation := server.InviteMember(t, admin, analystAccess)
		anonymous.StartSession(t, "/auth/redeem", invitation)

		member := anonymous.StartSession(t, "/auth/login", newCredentials("test-shop", invitation.Email, invitation.Password))

		assert.Equal(t, "active", member.GetAccountField(t, "member.status"))
	})

	t.Run("an invited member cannot sign in with an empty password", func(t *testing.T) {
		credentials := newCredentials("test-shop", server.InviteMember(t, admin, analystAccess).Email, "")

		anonymous.Post(t, "/auth/login", credentials).RequireError(t, http.StatusUnauthorized, "invalidCredentials")
	})

	t.Run("a refused password does not consume the code", func(t *testing.T) {
		invitation := server.InviteMember(t, admin, analystAccess)
		invalidAttempt := invitation
		invalidAttempt.Password = "short"
		anonymous.Post(t, "/auth/redeem", invalidAttempt).RequireError(t, http.StatusUnprocessableEntity, "passwordTooShort")

		assert.Equal(t, http.StatusOK, anonymous.Post(t, "/auth/redeem", invitation).Status)
	})

	t.Run("one of two concurrent redemptions succeeds", func(t *testing.T) {
		invitation := server.InviteMember(t, admin, analystAccess)

		statuses := apitest.SendConcurrently(t,
			anonymous.NewRequest(t, http.MethodPost, "/auth/redeem", invitation),
			anonymous.NewRequest(t, http.MethodPost, "/auth/redeem", invitation))

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
	})

	t.Run("another member's code is refused", func(t *testing.T) {
		invitation := server.InviteMember(t, admin, adminAccess)
		invitation.Code = server.InviteMember(t, admin, analystAccess).Code

		requireInvalidCode(t, invitation)
	})

	t.Run("an empty code is refused for a member without one", func(t *testing.T) {
		requireInvalidCode(t, apitest.Invitation{Hostname: "test-shop", Email: apitest.AdminEmail, Password: newPassword})
	})

	t.Run("a revoked invitation is refused", func(t *testing.T) {
		invitation := server.InviteMember(t, admin, analystAccess)
		admin.Delete(t, "/members/"+invitation.MemberID).RequireStatus(t, http.StatusNoContent)

		requireInvalidCode(t, invitation)
	})

	t.Run("resending replaces the code", func(t *testing.T) {
		invitation := server.InviteMember(t, admin, analystAccess)
		admin.Post(t, "/members/"+invitation.MemberID+"/invitation", nil).RequireStatus(t, http.StatusNoContent)

		requireInvalidCode(t, invitation)
		invitation.Code = server.Mailbox.ReceiveMessage(t, invitation.Email).Code
		assert.Equal(t, http.StatusOK, anonymous.Post(t, "/auth/redeem", invitation).Status)
	})

	t.Run("a redeemed invitation cannot be resent", func(t *testing.T) {
		memberID := server.CreateMember(t, admin, analystAccess).GetAccountField(t, "member.id")

		admin.Post(t, "/members/"+memberID+"/invitation", nil).RequireError(t, http.StatusConflict, "invitationRedeemed")
	})

	t.Run("a code lasts exactly 7 days", func(t *testing.T) {
		validInvitation, expiredInvitation := server.InviteMember(t, admin, analystAccess), server.InviteMember(t, admin, analystAccess)

		server.SetTime(t, "2024-01-07T23:59:59Z")
		assert.Equal(t, http.StatusOK, anonymous.Post(t, "/auth/redeem", validInvitation).Status)
		server.SetTime(t, "2024-01-08T00:00:00Z")
		requireInvalidCode(t, expiredInvitation)
	})
}
