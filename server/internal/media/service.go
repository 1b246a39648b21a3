// Package media stores floor plans and video clips.
package media

import (
	"log/slog"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service implements the operations on files and clips.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Logger *slog.Logger
	// Directory holds each file's bytes under its id. Several processes may share it.
	Directory string
}

func (s *Service) getPath(fileID uuid.UUID) string {
	return filepath.Join(s.Directory, fileID.String())
}
