package apitest

import (
	"net/http"
	"testing"
)

// The credentials of the admin that CreateOrganisation creates.
const (
	AdminEmail = "admin@shop.test"
	Password   = "correct horse"
)

// NewClient returns an anonymous client.
func (s *Server) NewClient() Client {
	return Client{BaseURL: s.URL}
}

// CreateOrganisation creates an organisation and returns a client of its admin.
func (c Client) CreateOrganisation(t testing.TB, hostname string) Client {
	t.Helper()
	body := Object{"hostname": hostname, "name": "Test Shop", "email": AdminEmail, "password": Password}
	response := c.Post(t, "/orgs", body).RequireStatus(t, http.StatusCreated)
	return Client{BaseURL: c.BaseURL, Token: response.GetField("token").String()}
}

// NewStoreInput returns a store in Europe/Berlin that trades in EUR from 09:00 to 21:00 every day.
func NewStoreInput(name string) Object {
	openingHours := make([]Object, 7)
	for weekday := range openingHours {
		openingHours[weekday] = Object{"weekday": weekday, "open": "09:00", "close": "21:00"}
	}
	return Object{"name": name, "timeZone": "Europe/Berlin", "currency": "EUR", "openingHours": openingHours}
}

// CreateEntity posts input to path and returns the new entity's id.
func (c Client) CreateEntity(t testing.TB, path string, input Object) string {
	t.Helper()
	return c.Post(t, path, input).RequireStatus(t, http.StatusCreated).GetField("id").String()
}

// CreateStore creates the store that NewStoreInput describes and returns its id.
func (c Client) CreateStore(t testing.TB, name string) string {
	t.Helper()
	return c.CreateEntity(t, "/stores", NewStoreInput(name))
}
