// Package mail composes the mail that carries one-time codes and sends it over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"floorsight/server/internal/config"
)

const (
	implicitTLSPort       = 465
	minPermanentReplyCode = 500
)

// ErrRecipientRejected means that a retry cannot deliver the message either.
var ErrRecipientRejected = errors.New("recipient is rejected")

// Message is a mail with alternative text and HTML parts.
type Message struct {
	Recipient string
	Subject   string
	Text      string
	HTML      string
}

// Sender delivers messages to one SMTP server.
type Sender struct {
	Settings config.SMTP
}

// Send delivers message. Its errors are logged, so they never name the recipient.
func (s *Sender) Send(ctx context.Context, message Message) error {
	if s.Settings.Host == "" {
		return errors.New("SMTP_HOST is not set")
	}
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.From(s.Settings.From); err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if envelope.To(message.Recipient) != nil {
		return ErrRecipientRejected
	}
	envelope.Subject(message.Subject)
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)
	envelope.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	client, err := gomail.NewClient(s.Settings.Host, s.getClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	return redactError(client.DialAndSendWithContext(ctx, envelope))
}

func (s *Sender) getClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(int(s.Settings.Port))}
	authType := gomail.SMTPAuthAutoDiscover
	if s.Settings.TLS == config.TLSNone {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Discovery excludes PLAIN on an unencrypted connection.
		authType = gomail.SMTPAuthPlainNoEnc
	} else if s.Settings.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if s.Settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(s.Settings.Username), gomail.WithPassword(s.Settings.Password))
	}
	return options
}

// redactError keeps only the step and reply code of a SendError, whose text quotes the recipient.
func redactError(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w: SMTP reply code %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("%s: SMTP reply code %d", sendError.Reason, sendError.ErrorCode())
}
