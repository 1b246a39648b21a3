package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"syscall"
	"time"

	"github.com/google/uuid"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/retailstore"
)

const (
	// incompleteLifetime bounds how long the bytes of an upload outlive a process that stopped during it.
	incompleteLifetime = 12 * time.Hour
	// unattachedLifetime is the time in which a client must attach a complete upload.
	unattachedLifetime = time.Hour
)

// uploadRule is what a file of one Kind must satisfy.
type uploadRule struct {
	maxBytes int64
	probe    func(content *io.SectionReader) (Metadata, error)
}

var uploadRulesByKind = map[Kind]uploadRule{
	KindFloorPlan: {maxBytes: 20_000_000, probe: probeImage},
	KindClip:      {maxBytes: 500_000_000, probe: probeVideo},
}

// UploadFile streams content to storage and returns the new file's id. The file expires
// unless it is attached to its store or to a clip. A failed upload leaves nothing behind.
func (s *Service) UploadFile(ctx context.Context, scope access.Scope, storeID uuid.UUID, kind Kind, content io.Reader) (uuid.UUID, error) {
	if err := scope.RequireAdmin(); err != nil {
		return uuid.Nil, err
	}
	if _, ok := uploadRulesByKind[kind]; !ok {
		return uuid.Nil, apperror.NewForField(apperror.Invalid, "kind", "invalidValue",
			"kind is %q, expected %s or %s", kind, KindFloorPlan, KindClip)
	}
	if _, err := retailstore.FindStore(ctx, s.DB, scope, storeID); err != nil {
		return uuid.Nil, err
	}

	file := File{ID: uuid.New(), StoreID: storeID, Kind: kind, ExpiresAt: new(s.Now().Add(incompleteLifetime))}
	if err := s.storeFile(ctx, file, content); err != nil {
		// An aborted request has cancelled ctx already.
		removalErr := s.removeFile(context.WithoutCancel(ctx), file.ID)
		return uuid.Nil, errors.Join(convertDiskFullError(err), removalErr)
	}
	return file.ID, nil
}

func (s *Service) storeFile(ctx context.Context, file File, content io.Reader) error {
	if err := s.DB.WithContext(ctx).Create(&file).Error; err != nil {
		return fmt.Errorf("create file row: %w", err)
	}
	if err := s.writeContent(&file, content); err != nil {
		return err
	}
	file.IsComplete, file.ExpiresAt = true, new(s.Now().Add(unattachedLifetime))
	result := s.DB.WithContext(ctx).Where("store_id IS NOT NULL").Updates(&file)
	if result.Error != nil {
		return fmt.Errorf("complete file row: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("store")
	}
	return nil
}

// writeContent writes content to disk, validates it, and sets file's SizeBytes and Metadata.
func (s *Service) writeContent(file *File, content io.Reader) (err error) {
	if err := os.MkdirAll(s.Directory, 0o750); err != nil {
		return fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	output, err := os.OpenFile(s.getPath(file.ID), os.O_RDWR|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return fmt.Errorf("create file: %w", err)
	}
	defer func() { err = errors.Join(err, output.Close()) }()

	rule := uploadRulesByKind[file.Kind]
	if file.SizeBytes, err = io.Copy(output, io.LimitReader(content, rule.maxBytes+1)); err != nil {
		return fmt.Errorf("write file: %w", err)
	}
	if file.SizeBytes > rule.maxBytes {
		return apperror.New(apperror.TooLarge, "fileTooLarge", "file exceeds the %d bytes of kind %s", rule.maxBytes, file.Kind)
	}
	if file.Metadata, err = rule.probe(io.NewSectionReader(output, 0, file.SizeBytes)); err != nil {
		return err
	}
	return output.Sync()
}

// convertDiskFullError gives a full disk its client-visible error, and returns any other err unchanged.
func convertDiskFullError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || errors.Is(err, syscall.EFBIG) {
		return errors.Join(apperror.New(apperror.Unavailable, "storageFull", "media storage is full"), err)
	}
	return err
}
