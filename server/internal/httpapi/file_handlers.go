package httpapi

import (
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/media"
)

const maxFormFieldBytes = 100

// registerFileRoutes registers the file operations, which the strict server cannot express.
func (h *Handlers) registerFileRoutes(router *echo.Echo) {
	router.POST("/files", h.uploadFile)
	router.GET("/files/:id", h.getFile)
	router.GET("/files/:id/:fileName", h.getFile)
}

func (h *Handlers) uploadFile(c echo.Context) error {
	request := c.Request()
	upload, err := decodeUpload(request)
	if err != nil {
		return err
	}
	storeID, err := parseStoreID(upload.storeID)
	if err != nil {
		return err
	}
	ctx := request.Context()
	fileID, err := h.Media.UploadFile(ctx, getScope(ctx), storeID, media.Kind(upload.kind), clientErrorReader{upload.content})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, echo.Map{"fileId": fileID})
}

func (h *Handlers) getFile(c echo.Context) error {
	fileID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return errMalformedID
	}
	ctx := c.Request().Context()
	file, content, err := h.Media.OpenFile(ctx, getScope(ctx), fileID)
	if err != nil {
		return err
	}
	defer content.Close()

	c.Response().Header().Set(echo.HeaderContentType, file.ContentType)
	// A file never changes, so its id is the strong validator that If-Range needs.
	c.Response().Header().Set("ETag", `"`+file.ID.String()+`"`)
	http.ServeContent(c.Response(), c.Request(), "", time.Time{}, content)
	return nil
}

// uploadRequest is an upload whose content is still unread.
type uploadRequest struct {
	kind    string
	storeID string
	content io.Reader
}

// decodeUpload reads a raw or multipart request up to the file's first byte. Echo's FormFile
// would first copy the whole body to memory and a temporary file.
func decodeUpload(request *http.Request) (uploadRequest, error) {
	query := request.URL.Query()
	upload := uploadRequest{kind: query.Get("kind"), storeID: query.Get("storeId"), content: request.Body}
	parts, err := request.MultipartReader()
	if errors.Is(err, http.ErrNotMultipart) {
		return upload, nil
	}
	if err != nil {
		return uploadRequest{}, convertBodyError(err)
	}
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return uploadRequest{}, apperror.NewForField(apperror.Invalid, "file", "invalidValue", "part file is required")
		}
		if err != nil {
			return uploadRequest{}, convertBodyError(err)
		}
		if part.FormName() == "file" {
			upload.content = part
			return upload, nil
		}
		value, err := io.ReadAll(io.LimitReader(part, maxFormFieldBytes))
		if err != nil {
			return uploadRequest{}, convertBodyError(err)
		}
		switch part.FormName() {
		case "kind":
			upload.kind = string(value)
		case "storeId":
			upload.storeID = string(value)
		}
	}
}

// convertBodyError attributes a failed read of the request body to the client.
func convertBodyError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok || errors.Is(err, errBodyTimeout) {
		return err
	}
	// A network error's text holds the client's address, so it is dropped.
	return apperror.New(apperror.Malformed, "malformedRequest", "request body is malformed or incomplete")
}

// clientErrorReader applies convertBodyError to the errors of its Reader.
type clientErrorReader struct {
	io.Reader
}

func (r clientErrorReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.Reader.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, convertBodyError(err)
	}
	return byteCount, err
}
