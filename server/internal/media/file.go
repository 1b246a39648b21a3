package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

// Kind is the purpose of a file, which decides its formats and limits.
type Kind string

// The kinds, as the API spells them.
const (
	KindFloorPlan Kind = "floorPlan"
	KindClip      Kind = "clip"
)

// Metadata is what the server measures in a file's bytes.
type Metadata struct {
	ContentType string
	// DurationSec is set for a clip.
	DurationSec int
	// Width and Height are a floor plan's displayed size in pixels.
	Width  int
	Height int
}

// File is a row of table files.
type File struct {
	ID         uuid.UUID
	StoreID    uuid.UUID
	Kind       Kind
	IsComplete bool
	ExpiresAt  *time.Time
	SizeBytes  int64
	Metadata
}

// OpenFile returns a file in scope and its content, which the caller closes.
func (s *Service) OpenFile(ctx context.Context, scope access.Scope, fileID uuid.UUID) (File, io.ReadSeekCloser, error) {
	query := s.DB.WithContext(ctx).Joins("JOIN stores ON stores.id = files.store_id").Scopes(scope.FilterStores)
	file, err := database.TakeRow[File](query.Where("files.id = ? AND files.is_complete", fileID), "file")
	if err != nil {
		return File{}, nil, err
	}
	if file.Kind == KindClip {
		if err := scope.RequireVideo(); err != nil {
			return File{}, nil, err
		}
	}
	content, err := os.Open(s.getPath(file.ID))
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, nil, apperror.NewNotFound("file")
	}
	if err != nil {
		return File{}, nil, fmt.Errorf("open file: %w", err)
	}
	return file, content, nil
}

// AttachFloorPlan implements retailstore.FloorPlanAttacher.
func (s *Service) AttachFloorPlan(tx *gorm.DB, store retailstore.Store, fileID uuid.UUID) (retailstore.Store, error) {
	if previousFileID := store.FloorPlanFileID; previousFileID != nil {
		if *previousFileID == fileID {
			return store, nil
		}
		if err := markFilesDeleted(tx.Where("id = ?", previousFileID)); err != nil {
			return retailstore.Store{}, err
		}
	}
	file, err := attachFile(tx, File{ID: fileID, StoreID: store.ID, Kind: KindFloorPlan}, "floorPlanFileId")
	if err != nil {
		return retailstore.Store{}, err
	}
	store.FloorPlanFileID, store.FloorPlanWidth, store.FloorPlanHeight = &file.ID, &file.Width, &file.Height
	return store, nil
}

// attachFile ends the expiry of the unattached upload that has expected's ID, StoreID and
// Kind. When there is none, the error names the request field fieldName.
func attachFile(tx *gorm.DB, expected File, fieldName string) (File, error) {
	var file File
	result := tx.Model(&file).Clauses(clause.Returning{}).
		Where("id = ? AND store_id = ? AND kind = ?", expected.ID, expected.StoreID, expected.Kind).
		Where("is_complete AND expires_at IS NOT NULL").
		Update("expires_at", nil)
	if result.Error != nil {
		return File{}, fmt.Errorf("attach file: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return File{}, apperror.NewForField(apperror.Invalid, fieldName, "unknownFile",
			"%s is not an unattached %s upload of this store", fieldName, expected.Kind)
	}
	return file, nil
}
