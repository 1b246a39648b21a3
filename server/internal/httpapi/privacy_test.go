package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apitest"
	"floorsight/server/internal/testenv"
)

func TestIdentityIsNotRecorded(t *testing.T) {
	t.Parallel()
	const clientAddress, rejectedEmail = "203.0.113.7", "rejected@shop.test"
	server := apitest.StartServerWithSettings(t, map[string]string{"TRUSTED_PROXIES": "127.0.0.1/32"})
	anonymous := server.NewClient()
	admin := anonymous.CreateOrganisation(t, "test-shop")

	invitation := server.InviteMember(t, admin, analystAccess)
	member := anonymous.StartSession(t, "/auth/redeem", invitation)
	admin.Put(t, "/members/"+invitation.MemberID, adminAccess).RequireStatus(t, http.StatusOK)
	admin.Post(t, "/members", apitest.Object{"email": invitation.Email, "role": "analyst"}).RequireStatus(t, http.StatusConflict)
	postForwarded(t, anonymous, clientAddress, "/auth/login", newCredentials("test-shop", invitation.Email, "wrong password"))
	server.Mailbox.RejectOnce(rejectedEmail, 550)
	admin.CreateEntity(t, "/members", apitest.Object{"email": rejectedEmail, "role": "analyst"})
	apitest.WaitUntil(t, "the SMTP failure is logged", func() bool { return strings.Contains(server.ReadLog(t), "reply code 550") })

	redisClient, _ := testenv.NewRedis(t)
	keys, err := redisClient.Keys(t.Context(), server.Settings.RedisNamespace+":*").Result()
	require.NoError(t, err)
	require.NotEmpty(t, keys)

	identities := []string{
		"@shop.test", clientAddress, invitation.MemberID, invitation.Code, admin.Token, member.Token, apitest.Password, "wrong password",
	}
	for name, content := range map[string]string{"in the log": server.ReadLog(t), "in Redis keys": strings.Join(keys, "\n")} {
		t.Run(name, func(t *testing.T) {
			for _, identity := range identities {
				assert.NotContains(t, content, identity)
			}
		})
	}
}
