package ingest

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

// ImportTaskType is the type of the task that RunImportTask handles.
const ImportTaskType = "import"

const (
	unfinishedCondition = "status NOT IN ('done', 'failed')"

	maxFailedAttemptCount = 5
	statusUpdateTimeout   = time.Second
	requeueCheckInterval  = time.Second
	requeueDelay          = 5 * time.Second
)

// RunImportTask runs the job whose id is payload. Rows, rollups and the job's result are
// committed together, so a crash loses nothing and a repeated task changes nothing.
func (s *Service) RunImportTask(ctx context.Context, payload []byte) error {
	jobID, err := uuid.FromBytes(payload)
	if err != nil {
		return fmt.Errorf("decode import job id: %w", err)
	}
	var job ImportJob
	err = s.selectUnfinishedJob(ctx, jobID).Take(&job).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find import job: %w", err)
	}
	err = database.RunBulkTransaction(s.DB.WithContext(ctx), func(tx database.BulkTx) error { return s.runImport(ctx, tx, &job) })
	if isStoreDeleted := apperror.GetCode(err) == "notFound"; isStoreDeleted {
		return nil
	}
	if err != nil {
		return errors.Join(fmt.Errorf("run import job: %w", err), s.countFailedAttempt(ctx, jobID))
	}
	if job.Status == Done {
		s.PublishChange(ctx, job.OrgID, job.StoreID)
	}
	return nil
}

// RunRequeueLoop queues unfinished jobs again until ctx ends. That recovers a task that
// Redis lost, and a crashed worker's task minutes before asynq would.
func (s *Service) RunRequeueLoop(ctx context.Context) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(requeueCheckInterval):
		}
		if err := s.requeueStaleJobs(ctx); err != nil && ctx.Err() == nil {
			s.Logger.WarnContext(ctx, "requeue of import jobs failed", "error", err)
		}
	}
}

// requeueStaleJobs renews queued_at, so only one server process queues each job.
func (s *Service) requeueStaleJobs(ctx context.Context) error {
	var jobs []ImportJob
	err := s.DB.WithContext(ctx).Model(&jobs).Clauses(clause.Returning{Columns: []clause.Column{{Name: "id"}}}).
		Where(unfinishedCondition).Where("queued_at < now() - make_interval(secs => ?)", requeueDelay.Seconds()).
		Update("queued_at", gorm.Expr("now()")).Error
	if err != nil {
		return fmt.Errorf("claim stale import jobs: %w", err)
	}
	for _, job := range jobs {
		if err := s.enqueueImport(ctx, job.ID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) enqueueImport(ctx context.Context, jobID uuid.UUID) error {
	return s.Tasks.Enqueue(ctx, ImportTaskType, jobID[:])
}

// runImport validates and writes the job's rows and stores the result in job. Deleting the
// payload claims the job: a concurrent task waits for the store's lock and then finds none.
func (s *Service) runImport(ctx context.Context, tx database.BulkTx, job *ImportJob) error {
	store, err := retailstore.LockStore(ctx, tx.DB, access.Scope{OrgID: job.OrgID, Role: access.Admin}, job.StoreID)
	if err != nil {
		return err
	}
	payload := importPayload{JobID: job.ID}
	if claim := tx.Clauses(clause.Returning{}).Delete(&payload); claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	s.reportStatus(ctx, job.ID, Validating)
	records, result, err := validateRows(ctx, tx.DB, store, job.Kind, payload.RowsJSON)
	if err != nil {
		return err
	}
	job.setResult(records, result)
	if job.Status == Done {
		s.reportStatus(ctx, job.ID, Writing)
		if err := writeWithRollups(ctx, tx, store, records, writeOptions{source: "import", replaceExisting: job.ReplaceExisting}); err != nil {
			return err
		}
	}
	return tx.Select("*").Updates(job).Error
}

// setResult finishes the job. It fails when more than half of its rows are rejected.
func (j *ImportJob) setResult(records recordSet, result Result) {
	j.Result = result
	j.RefundCount = lo.CountBy(result.Errors, func(rowError RowError) bool { return rowError.Code == codeRefund })
	if result.Rejected > result.Accepted {
		j.Status, j.FailureCode, j.Accepted = Failed, "tooManyRejected", 0
		return
	}
	span := getDateSpan(records.listDates())
	j.Status, j.FirstDate, j.LastDate = Done, &span.From, &span.To
	j.HasOnlyAreaTraffic = records.hasOnlyAreaTraffic()
}

// reportStatus commits a progress status outside the job's transaction. It needs a second
// connection, and requests that wait for the store's lock can hold all others, so it times out.
func (s *Service) reportStatus(ctx context.Context, jobID uuid.UUID, status Status) {
	ctx, cancel := context.WithTimeout(ctx, statusUpdateTimeout)
	defer cancel()
	if err := s.selectUnfinishedJob(ctx, jobID).Update("status", status).Error; err != nil {
		s.Logger.WarnContext(ctx, "import status update failed", "status", status, "error", err)
	}
}

func (s *Service) countFailedAttempt(ctx context.Context, jobID uuid.UUID) error {
	if err := s.selectUnfinishedJob(ctx, jobID).Update("failed_attempt_count", gorm.Expr("failed_attempt_count + 1")).Error; err != nil {
		return fmt.Errorf("count failed import attempt: %w", err)
	}
	err := s.DB.WithContext(ctx).Exec(`
		WITH abandoned AS (
			DELETE FROM import_payloads USING import_jobs
			WHERE job_id = id AND id = ? AND failed_attempt_count >= ? RETURNING job_id
		)
		UPDATE import_jobs SET status = 'failed', failure_code = 'internalError' FROM abandoned WHERE id = job_id`,
		jobID, maxFailedAttemptCount).Error
	if err != nil {
		return fmt.Errorf("fail import job: %w", err)
	}
	return nil
}

func (s *Service) selectUnfinishedJob(ctx context.Context, jobID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&ImportJob{}).Where("id = ?", jobID).Where(unfinishedCondition)
}
