package ingest

import (
	"context"
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

const (
	maxFileNameLength = 255

	importWaitTimeout  = 10 * time.Second
	importPollInterval = 10 * time.Millisecond
)

// Status is the stage of an import job.
type Status string

// The statuses, in the order in which a job passes them.
const (
	Parsing    Status = "parsing"
	Validating Status = "validating"
	Writing    Status = "writing"
	Done       Status = "done"
	Failed     Status = "failed"
)

// ImportJob is a row of table import_jobs.
type ImportJob struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	StoreID         uuid.UUID
	SequenceNumber  int64 `gorm:"->"`
	Kind            Kind
	FileName        string
	ReplaceExisting bool
	RowCount        int
	CreatedAt       time.Time

	Result
	Status Status
	// FailureCode is "" unless Status is Failed.
	FailureCode string
	// RefundCount is the number of rows that were rejected as refunds.
	RefundCount        int
	FirstDate          *calendar.Date
	LastDate           *calendar.Date
	HasOnlyAreaTraffic bool
}

// IsFinished reports whether the job's status is final.
func (j ImportJob) IsFinished() bool {
	return j.Status == Done || j.Status == Failed
}

// ImportInput describes a file to import.
type ImportInput struct {
	RowsInput
	FileName string
	// ReplaceExisting first deletes the stored traffic of each area and date that the
	// accepted rows cover. It has no effect on receipts.
	ReplaceExisting bool
}

// CreateImport stores and queues a job, and waits up to importWaitTimeout for it to finish.
// When jobID exists already, the call is a retry and waits for that job.
func (s *Service) CreateImport(ctx context.Context, scope access.Scope, jobID uuid.UUID, input ImportInput) (ImportJob, error) {
	if err := scope.RequireAdmin(); err != nil {
		return ImportJob{}, err
	}
	if utf8.RuneCountInString(input.FileName) > maxFileNameLength {
		return ImportJob{}, apperror.NewForField(apperror.Invalid, "fileName", "invalidValue", "fileName exceeds %d characters", maxFileNameLength)
	}
	rowCount, err := validateInput(input.RowsInput)
	if err != nil {
		return ImportJob{}, err
	}
	if _, err := retailstore.FindStore(ctx, s.DB, scope, input.StoreID); err != nil {
		return ImportJob{}, err
	}
	job := ImportJob{
		ID:              jobID,
		OrgID:           scope.OrgID,
		StoreID:         input.StoreID,
		Kind:            input.Kind,
		FileName:        input.FileName,
		ReplaceExisting: input.ReplaceExisting,
		RowCount:        rowCount,
		CreatedAt:       s.Now(),
		Status:          Parsing,
	}
	err = s.submitJob(ctx, job, input.RowsJSON)
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		err = s.verifyRetry(ctx, scope, job)
	}
	if err != nil {
		return ImportJob{}, err
	}
	return s.waitForImport(ctx, scope, jobID)
}

// GetImport returns a job with its row errors.
func (s *Service) GetImport(ctx context.Context, scope access.Scope, jobID uuid.UUID) (ImportJob, error) {
	if err := scope.RequireAdmin(); err != nil {
		return ImportJob{}, err
	}
	return database.TakeRow[ImportJob](s.DB.WithContext(ctx).Where("org_id = ? AND id = ?", scope.OrgID, jobID), "import job")
}

// ListImports returns up to limit jobs without their row errors, newest first, starting
// after the job cursorID. nextCursorID is nil on the last page.
func (s *Service) ListImports(ctx context.Context, scope access.Scope, cursorID *uuid.UUID, limit int) (jobs []ImportJob, nextCursorID *uuid.UUID, err error) {
	if err := scope.RequireAdmin(); err != nil {
		return nil, nil, err
	}
	query := s.DB.WithContext(ctx).Omit("errors").Where("org_id = ?", scope.OrgID)
	if cursorID != nil {
		query = query.Where("sequence_number < (SELECT sequence_number FROM import_jobs WHERE org_id = ? AND id = ?)", scope.OrgID, cursorID)
	}
	if err := query.Order("sequence_number DESC").Limit(limit + 1).Find(&jobs).Error; err != nil {
		return nil, nil, fmt.Errorf("list import jobs: %w", err)
	}
	if len(jobs) > limit {
		return jobs[:limit], &jobs[limit-1].ID, nil
	}
	return jobs, nil, nil
}

// submitJob stores and queues job. A job that cannot be queued is deleted again, so that a
// request that failed imports nothing later.
func (s *Service) submitJob(ctx context.Context, job ImportJob, rowsJSON []byte) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&job).Error; err != nil {
			return err
		}
		return tx.Create(&importPayload{JobID: job.ID, RowsJSON: rowsJSON}).Error
	})
	if err != nil {
		return fmt.Errorf("store import job: %w", err)
	}
	if err := s.enqueueImport(ctx, job.ID); err != nil {
		return errors.Join(err, s.DB.WithContext(ctx).Where("status = ?", Parsing).Delete(&job).Error)
	}
	return nil
}

func (s *Service) verifyRetry(ctx context.Context, scope access.Scope, retried ImportJob) error {
	stored, err := s.GetImport(ctx, scope, retried.ID)
	if err != nil {
		return err
	}
	isSameRequest := stored.StoreID == retried.StoreID && stored.Kind == retried.Kind && stored.FileName == retried.FileName &&
		stored.RowCount == retried.RowCount && stored.ReplaceExisting == retried.ReplaceExisting
	if !isSameRequest {
		return apperror.New(apperror.Conflict, "idempotencyKeyReused", "Idempotency-Key was used for a different import")
	}
	return nil
}

// waitForImport polls PostgreSQL, because any server process can run the job.
func (s *Service) waitForImport(ctx context.Context, scope access.Scope, jobID uuid.UUID) (ImportJob, error) {
	timeout := time.After(importWaitTimeout)
	for {
		job, err := s.GetImport(ctx, scope, jobID)
		if err != nil || job.IsFinished() {
			return job, err
		}
		select {
		case <-timeout:
			return job, nil
		case <-time.After(importPollInterval):
		}
	}
}
