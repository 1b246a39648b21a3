package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const purgeInterval = time.Minute

// PurgeFiles removes deleted and expired files from storage, even when ctx is cancelled.
// It only logs a failure, because the deletion is committed and RunPurgeLoop retries.
func (s *Service) PurgeFiles(ctx context.Context) {
	if err := s.removeDeletedFiles(context.WithoutCancel(ctx)); err != nil {
		s.Logger.ErrorContext(ctx, "file purge failed", "error", err)
	}
}

// RunPurgeLoop purges files at once and then periodically, until ctx ends. That completes
// the deletions of a process that stopped halfway.
func (s *Service) RunPurgeLoop(ctx context.Context) error {
	for {
		s.PurgeFiles(ctx)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(purgeInterval):
		}
	}
}

func (s *Service) removeDeletedFiles(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	if err := markFilesDeleted(db.Where("expires_at <= ?", s.Now())); err != nil {
		return err
	}
	var fileIDs []uuid.UUID
	if err := db.Model(&File{}).Where("store_id IS NULL").Pluck("id", &fileIDs).Error; err != nil {
		return fmt.Errorf("list deleted files: %w", err)
	}
	removalErrors := make([]error, len(fileIDs))
	for index, fileID := range fileIDs {
		removalErrors[index] = s.removeFile(ctx, fileID)
	}
	return errors.Join(removalErrors...)
}

// removeFile removes a file's bytes and then its row. Concurrent calls for one file are safe.
func (s *Service) removeFile(ctx context.Context, fileID uuid.UUID) error {
	if err := os.Remove(s.getPath(fileID)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove file: %w", err)
	}
	if err := s.DB.WithContext(ctx).Delete(&File{ID: fileID}).Error; err != nil {
		return fmt.Errorf("delete file row: %w", err)
	}
	return nil
}

// markFilesDeleted makes the files that query selects unreachable and due for PurgeFiles.
func markFilesDeleted(query *gorm.DB) error {
	if err := query.Model(&File{}).Update("store_id", nil).Error; err != nil {
		return fmt.Errorf("mark files deleted: %w", err)
	}
	return nil
}
