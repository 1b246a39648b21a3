package apitest

import (
	"net/http"
	"testing"
)

// NewImportInput returns the body of POST /imports.
func NewImportInput(storeID, kind string, rows ...Object) Object {
	return Object{"storeId": storeID, "kind": kind, "fileName": kind + ".csv", "rows": append([]Object{}, rows...)}
}

// ImportRows imports rows of kind "traffic" or "pos" and returns the finished job.
func (c Client) ImportRows(t testing.TB, storeID, kind string, rows ...Object) Response {
	t.Helper()
	return c.RunImport(t, NewImportInput(storeID, kind, rows...))
}

// RunImport posts input to /imports and returns the finished job.
func (c Client) RunImport(t testing.TB, input Object) Response {
	t.Helper()
	job := c.Post(t, "/imports", input)
	if job.Status == http.StatusAccepted {
		return c.WaitForImport(t, job.GetField("id").String())
	}
	return job.RequireStatus(t, http.StatusOK)
}

// WaitForImport polls a job until it is done or failed, and returns it.
func (c Client) WaitForImport(t testing.TB, jobID string) Response {
	t.Helper()
	var job Response
	WaitUntil(t, "the import job is finished", func() bool {
		job = c.Get(t, "/imports/"+jobID).RequireStatus(t, http.StatusOK)
		status := job.GetField("status").String()
		return status == "done" || status == "failed"
	})
	return job
}

// CreateAPIKey creates an API key for storeIDs and returns a client that sends it.
func (c Client) CreateAPIKey(t testing.TB, storeIDs ...string) Client {
	t.Helper()
	response := c.Post(t, "/api-keys", Object{"name": "Door counter", "storeIds": storeIDs}).RequireStatus(t, http.StatusCreated)
	return Client{BaseURL: c.BaseURL, Token: response.GetField("key").String()}
}

// IngestRows posts rows of kind "traffic" or "pos" to /ingest.
func (c Client) IngestRows(t testing.TB, storeID, kind string, rows ...Object) Response {
	t.Helper()
	return c.Post(t, "/ingest", Object{"storeId": storeID, "kind": kind, "rows": rows})
}
