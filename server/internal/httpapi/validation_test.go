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

	for _, path := range []string{"/stores/unknown", "/files/unknown", "/forecast?storeIds=unknown", "/transactions?storeId=unknown"} {
		t.Run("the malformed id in "+path+" is 404", func(t *testing.T) {
			admin.Get(t, path).RequireError(t, http.StatusNotFound, "notFound")
		})
	}

	t.Run("a malformed id in a body is 404", func(t *testing.T) {
		response := admin.Post(t, "/store-groups", apitest.Object{"name": "North", "storeIds": []string{"unknown"}})

		response.RequireError(t, http.StatusNotFound, "notFound")
	})

	t.Run("a name of only Unicode spaces is 422", func(t *testing.T) {
		response := admin.Post(t, "/stores", apitest.NewStoreInput(" \t\u00a0\u3000"))

		response.RequireError(t, http.StatusUnprocessableEntity, "invalidValue")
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
