package httpapi

import (
	"net/http"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/labstack/echo/v4"
)

// jsonSerializer decodes with the module behind encoding/json/v2, which scans an import's
// megabytes once. encoding/json scans them twice, and more slowly.
type jsonSerializer struct {
	echo.DefaultJSONSerializer
}

// Deserialize implements echo.JSONSerializer.
func (jsonSerializer) Deserialize(c echo.Context, target any) error {
	// Invalid UTF-8 in a cell must reject its row, not the request.
	err := json.UnmarshalRead(c.Request().Body, target, jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))
	if err != nil {
		return echo.NewHTTPError(http.StatusBadRequest, err.Error()).SetInternal(err)
	}
	return nil
}
