package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"
)

// httpClient keeps no idle connection, which would delay a server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Object is a JSON object in a request.
type Object = map[string]any

// Client calls the API, anonymously when Token is "". It fails the test when a response
// does not match the OpenAPI document.
type Client struct {
	BaseURL string
	Token   string
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// WasCompressed reports whether Body arrived with Content-Encoding gzip.
	WasCompressed bool
}

// Get sends a GET request.
func (c Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodGet, path, nil))
}

// Post sends a POST request with a JSON body.
func (c Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodPost, path, body))
}

// Put sends a PUT request with a JSON body.
func (c Client) Put(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodPut, path, body))
}

// Delete sends a DELETE request.
func (c Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, c.NewRequest(t, http.MethodDelete, path, nil))
}

// NewRequest returns an authenticated request. body is nil, an io.Reader or a value to send as JSON.
func (c Client) NewRequest(t testing.TB, method, path string, body any) *http.Request {
	t.Helper()
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		content, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(content)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.BaseURL+path, reader)
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send sends request and reads the whole response.
func (c Client) Send(t testing.TB, request *http.Request) Response {
	t.Helper()
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, WasCompressed: httpResponse.Uncompressed}
	requireDocumentedResponse(t, request, response)
	return response
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r Response) RequireStatus(t testing.TB, expectedStatus int) Response {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "response body: %s", r.Body)
	return r
}

// RequireError stops the test unless the response has expectedStatus and the error code expectedCode.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, r.RequireStatus(t, expectedStatus).GetField("code").String())
}

// GetField returns the JSON value at a gjson path, such as "items.0.name".
func (r Response) GetField(path string) gjson.Result {
	return gjson.GetBytes(r.Body, path)
}
