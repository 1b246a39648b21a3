package mail

import (
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

// Purpose is what a one-time code allows.
type Purpose string

// The purposes, as table one_time_codes spells them.
const (
	Invitation    Purpose = "invitation"
	PasswordReset Purpose = "passwordReset"
)

var (
	//go:embed templates
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/code.txt.tmpl"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/code.html.tmpl"))
)

// CodeMail holds the values of a mail that carries a one-time code.
type CodeMail struct {
	Purpose Purpose
	// Language is a result of MatchLanguage.
	Language         string
	Recipient        string
	OrganisationName string
	Hostname         string
	Code             string
}

// ComposeMessage renders codeMail as text and HTML.
func ComposeMessage(codeMail CodeMail) (Message, error) {
	languageTexts := translations[codeMail.Language]
	content := languageTexts.Contents[codeMail.Purpose]
	// A line break in the name could otherwise add lines that look like the server's own.
	organisationName := strings.Join(strings.Fields(codeMail.OrganisationName), " ")
	content.Subject = fmt.Sprintf(content.Subject, organisationName)

	data := map[string]any{"Mail": codeMail, "Labels": languageTexts, "Content": content}
	var text, html strings.Builder
	if err := errors.Join(textTemplate.Execute(&text, data), htmlTemplate.Execute(&html, data)); err != nil {
		return Message{}, fmt.Errorf("render %s mail: %w", codeMail.Purpose, err)
	}
	return Message{Recipient: codeMail.Recipient, Subject: content.Subject, Text: text.String(), HTML: html.String()}, nil
}
