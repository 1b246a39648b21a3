package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"floorsight/server/internal/apitest"
)

func TestRequestValidation(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).NewClient().CreateOrganisation(t, "test-shop")
	oversizedBody := `{"name": "` + strings.Repeat("a", 300_000) + `"}`

	t.Run("malformed JSON is 400", func(t *testing.T) {
		assert.Equal(t, http.StatusBadRequest, admin.Post(t, "/stores", strings.NewReader("{")).Status)
	})

	t.Run("a malformed id is 404", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, admin.Get(t, "/stores/unknown").Status)
	})

	t.Run("an oversized body is 413", func(t *testing.T) {
		response := admin.Post(t, "/stores", strings.NewReader(oversizedBody))

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	})

	t.Run("an oversized body without Content-Length is 413", func(t *testing.T) {
		response := admin.Post(t, "/stores", io.MultiReader(strings.NewReader(oversizedBody)))

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	})

	t.Run("text with a NUL character is 422", func(t *testing.T) {
		response := admin.Post(t, "/stores", apitest.NewStoreInput("Harbor\x00Mall"))

		assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	})
}
