package mail_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/config"
	"floorsight/server/internal/mail"
	"floorsight/server/internal/mail/mailtest"
)

const (
	recipient = "member@shop.test"
	code      = "AB01-CD23-EF45"
)

func composeMessage(t *testing.T, purpose mail.Purpose, language, organisationName string) mail.Message {
	t.Helper()
	message, err := mail.ComposeMessage(mail.CodeMail{
		Purpose: purpose, Language: language, Recipient: recipient, OrganisationName: organisationName, Hostname: "test-shop", Code: code,
	})
	require.NoError(t, err)
	return message
}

func newSender(t *testing.T) (*mail.Sender, *mailtest.Server) {
	t.Helper()
	server := mailtest.StartServer(t)
	settings, err := env.ParseAsWithOptions[config.SMTP](env.Options{Environment: server.GetEnvironment(), Prefix: "SMTP_"})
	require.NoError(t, err)
	return &mail.Sender{Settings: settings}, server
}

func TestMatchLanguage(t *testing.T) {
	for acceptLanguage, expectedLanguage := range map[string]string{
		"de-AT": "de", "fr-CA": "fr", "es-MX": "es", "ja, es;q=0.8, de;q=0.5": "es", "ja": "en", "": "en", ";;": "en",
	} {
		assert.Equal(t, expectedLanguage, mail.MatchLanguage(acceptLanguage), acceptLanguage)
	}
}

func TestEveryTranslationArrivesWithNameAndCode(t *testing.T) {
	sender, server := newSender(t)
	for _, language := range []string{"en", "de", "fr", "es"} {
		for _, purpose := range []mail.Purpose{mail.Invitation, mail.PasswordReset} {
			t.Run(language+" "+string(purpose), func(t *testing.T) {
				require.NoError(t, sender.Send(t.Context(), composeMessage(t, purpose, language, "Café Müller")))

				message := server.ReceiveMessage(t, recipient)

				assert.Contains(t, message.Subject, " Café Müller")
				assert.Equal(t, code, message.Code)
				assert.Contains(t, message.HTML, code)
			})
		}
	}
}

func TestOrganisationNameStaysText(t *testing.T) {
	sender, server := newSender(t)
	name := "<b>Shop</b>\r\nBcc: other@shop.test\r\nZZZZ-ZZZZ-ZZZZ\r\n"
	require.NoError(t, sender.Send(t.Context(), composeMessage(t, mail.Invitation, "en", name)))
	message := server.ReceiveMessage(t, recipient)

	t.Run("it adds no header", func(t *testing.T) {
		assert.Empty(t, message.Header.Get("Bcc"))
	})

	t.Run("it adds no line to the text part", func(t *testing.T) {
		assert.Equal(t, code, message.Code)
	})

	t.Run("it adds no HTML element", func(t *testing.T) {
		assert.NotContains(t, message.HTML, "<b>")
	})
}

func TestSendErrors(t *testing.T) {
	message := composeMessage(t, mail.Invitation, "en", "Test Shop")

	t.Run("mandatory TLS refuses a server without it", func(t *testing.T) {
		sender, _ := newSender(t)
		sender.Settings.TLS = config.TLSMandatory

		assert.ErrorContains(t, sender.Send(t.Context(), message), "STARTTLS")
	})

	t.Run("a missing host names the setting", func(t *testing.T) {
		assert.ErrorContains(t, new(mail.Sender).Send(t.Context(), message), "SMTP_HOST")
	})

	t.Run("a temporary rejection does not name the recipient", func(t *testing.T) {
		sender, server := newSender(t)
		server.RejectOnce(recipient, 451)

		assert.EqualError(t, sender.Send(t.Context(), message), "sending SMTP RCPT TO command: SMTP reply code 451")
	})

	t.Run("a permanent rejection is ErrRecipientRejected", func(t *testing.T) {
		sender, server := newSender(t)
		server.RejectOnce(recipient, 550)

		assert.ErrorIs(t, sender.Send(t.Context(), message), mail.ErrRecipientRejected)
	})
}
