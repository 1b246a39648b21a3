package media

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/retailstore"
)

// ClipDetails holds the fields of a clip that an admin sets.
type ClipDetails struct {
	Camera     string
	RecordedAt time.Time
}

// ClipInput describes a new clip of an uploaded file.
type ClipInput struct {
	ClipDetails
	StoreID uuid.UUID
	FileID  uuid.UUID
}

// CreateClip attaches an upload to a new clip. When clipID exists already, the call is a
// retry and updates its details.
func (s *Service) CreateClip(ctx context.Context, scope access.Scope, clipID uuid.UUID, input ClipInput) (Clip, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Clip{}, err
	}
	clip, err := applyClipDetails(Clip{ID: clipID, StoreID: input.StoreID, FileID: input.FileID}, input.ClipDetails)
	if err != nil {
		return Clip{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// KEY SHARE blocks the store's deletion without waiting for its imports.
		if _, err := retailstore.FindStore(ctx, tx.Clauses(clause.Locking{Strength: "KEY SHARE"}), scope, clip.StoreID); err != nil {
			return err
		}
		if clip.File, err = attachFile(tx, File{ID: clip.FileID, StoreID: clip.StoreID, Kind: KindClip}, "fileId"); err != nil {
			return err
		}
		return tx.Omit(clause.Associations).Create(&clip).Error
	})
	if err == nil {
		return clip, nil
	}
	if _, findErr := FindClip(ctx, s.DB, scope, clipID); findErr == nil {
		return s.UpdateClip(ctx, scope, clipID, input.ClipDetails)
	}
	return Clip{}, fmt.Errorf("create clip: %w", err)
}

// UpdateClip replaces a clip's camera and recording time.
func (s *Service) UpdateClip(ctx context.Context, scope access.Scope, clipID uuid.UUID, details ClipDetails) (Clip, error) {
	clip, err := s.findClipForAdmin(ctx, scope, clipID)
	if err != nil {
		return Clip{}, err
	}
	if clip, err = applyClipDetails(clip, details); err != nil {
		return Clip{}, err
	}
	if err := s.DB.WithContext(ctx).Select("camera", "recorded_at").Updates(&clip).Error; err != nil {
		return Clip{}, fmt.Errorf("update clip: %w", err)
	}
	return clip, nil
}

// DeleteClip deletes a clip and removes its file from storage.
func (s *Service) DeleteClip(ctx context.Context, scope access.Scope, clipID uuid.UUID) error {
	clip, err := s.findClipForAdmin(ctx, scope, clipID)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := markFilesDeleted(tx.Where("id = ?", clip.FileID)); err != nil {
			return err
		}
		return tx.Delete(&clip).Error
	})
	if err != nil {
		return fmt.Errorf("delete clip: %w", err)
	}
	s.PurgeFiles(ctx)
	return nil
}

func (s *Service) findClipForAdmin(ctx context.Context, scope access.Scope, clipID uuid.UUID) (Clip, error) {
	if err := scope.RequireAdmin(); err != nil {
		return Clip{}, err
	}
	return FindClip(ctx, s.DB, scope, clipID)
}

// applyClipDetails validates details and returns clip with its values.
func applyClipDetails(clip Clip, details ClipDetails) (Clip, error) {
	if err := calendar.ValidateYear("recordedAt", details.RecordedAt); err != nil {
		return Clip{}, err
	}
	clip.Camera = strings.TrimSpace(details.Camera)
	clip.RecordedAt = details.RecordedAt
	return clip, nil
}
