package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
)

func getWithHeader(t *testing.T, client apitest.Client, path, headerName, headerValue string) apitest.Response {
	t.Helper()
	request := client.NewRequest(t, http.MethodGet, path, nil)
	request.Header.Set(headerName, headerValue)
	return client.Send(t, request)
}

func TestDefaultMiddleware(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")

	t.Run("CORS is off", func(t *testing.T) {
		response := getWithHeader(t, admin, "/me", "Origin", "https://preview.test")

		assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
	})

	t.Run("responses are not cacheable", func(t *testing.T) {
		assert.Equal(t, "no-store", admin.Get(t, "/me").Header.Get("Cache-Control"))
	})

	t.Run("a large response is compressed", func(t *testing.T) {
		for range 5 {
			admin.CreateStore(t, "Harbor Mall")
		}

		assert.True(t, admin.Get(t, "/store-directory").WasCompressed)
	})

	t.Run("a small response is not compressed", func(t *testing.T) {
		assert.False(t, admin.Get(t, "/me").WasCompressed)
	})
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	client := apitest.StartServerWithSettings(t, map[string]string{"CORS_ORIGINS": "https://preview.test"}).NewClient()

	for origin, expectedHeader := range map[string]string{"https://preview.test": "https://preview.test", "https://other.test": ""} {
		response := getWithHeader(t, client, "/healthz", "Origin", origin)

		assert.Equal(t, expectedHeader, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestStalledBodyTimesOut(t *testing.T) {
	t.Parallel()
	client := apitest.StartServerWithSettings(t, map[string]string{"BODY_READ_TIMEOUT": "50ms"}).NewClient()
	stalledBody, bodyWriter := io.Pipe()
	defer bodyWriter.Close()

	client.Post(t, "/auth/lookup", io.MultiReader(strings.NewReader("{"), stalledBody)).
		RequireError(t, http.StatusRequestTimeout, "timeout")
}
