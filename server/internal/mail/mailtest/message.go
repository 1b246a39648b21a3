package mailtest

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var codeLinePattern = regexp.MustCompile(`(?m)^[A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4}$`)

// Message is a decoded multipart/alternative mail.
type Message struct {
	Header  mail.Header
	Subject string
	Text    string
	HTML    string
	// Code is the one-time code that the text part holds on a line of its own.
	Code string
}

func parseMessage(t testing.TB, content []byte) Message {
	t.Helper()
	parsed, err := mail.ReadMessage(bytes.NewReader(content))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	require.NoError(t, err)

	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	text, html := readPart(t, parts, "text/plain"), readPart(t, parts, "text/html")
	return Message{Header: parsed.Header, Subject: subject, Text: text, HTML: html, Code: codeLinePattern.FindString(text)}
}

func readPart(t testing.TB, parts *multipart.Reader, expectedType string) string {
	t.Helper()
	part, err := parts.NextPart()
	require.NoError(t, err)
	require.Contains(t, part.Header.Get("Content-Type"), expectedType)
	content, err := io.ReadAll(part)
	require.NoError(t, err)
	return strings.ReplaceAll(string(content), "\r\n", "\n")
}
