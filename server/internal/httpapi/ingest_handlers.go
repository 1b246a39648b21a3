package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/ingest"
)

const defaultImportPageSize = 50

func (h *Handlers) CreateImport(ctx context.Context, request CreateImportRequestObject) (CreateImportResponseObject, error) {
	body := request.Body
	storeID, err := parseStoreID(body.StoreID)
	if err != nil {
		return nil, err
	}
	job, err := h.Ingest.CreateImport(ctx, getScope(ctx), newEntityID(ctx, request.Params.IdempotencyKey), ingest.ImportInput{
		RowsInput:       ingest.RowsInput{StoreID: storeID, Kind: ingest.Kind(body.Kind), RowsJSON: body.Rows},
		FileName:        body.FileName,
		ReplaceExisting: lo.FromPtr(body.ReplaceExisting),
	})
	if err != nil {
		return nil, err
	}
	if !job.IsFinished() {
		return CreateImport202JSONResponse(encodeImportJob(job)), nil
	}
	return CreateImport200JSONResponse(encodeImportJob(job)), nil
}

func (h *Handlers) GetImport(ctx context.Context, request GetImportRequestObject) (GetImportResponseObject, error) {
	job, err := h.Ingest.GetImport(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetImport200JSONResponse(encodeImportJob(job)), nil
}

func (h *Handlers) ListImports(ctx context.Context, request ListImportsRequestObject) (ListImportsResponseObject, error) {
	limit := lo.FromPtrOr(request.Params.Limit, defaultImportPageSize)
	jobs, nextCursor, err := h.Ingest.ListImports(ctx, getScope(ctx), request.Params.Cursor, limit)
	if err != nil {
		return nil, err
	}
	return ListImports200JSONResponse{Items: convertSlice(jobs, encodeImportSummary), NextCursor: nextCursor}, nil
}

func (h *Handlers) IngestRows(ctx context.Context, request IngestRowsRequestObject) (IngestRowsResponseObject, error) {
	body := request.Body
	storeID, err := parseStoreID(body.StoreID)
	if err != nil {
		return nil, err
	}
	input := ingest.RowsInput{StoreID: storeID, Kind: ingest.Kind(body.Kind), RowsJSON: body.Rows}
	result, err := h.Ingest.IngestRows(ctx, getAPIKeyScope(ctx), input)
	if err != nil {
		return nil, err
	}
	return IngestRows200JSONResponse{
		Accepted: result.Accepted,
		Rejected: result.Rejected,
		Errors:   convertSlice(result.Errors, encodeRowError),
	}, nil
}

func (h *Handlers) GetRecordSummary(ctx context.Context, request GetRecordSummaryRequestObject) (GetRecordSummaryResponseObject, error) {
	dates, err := calendar.NewUnlimitedRange(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	summaries, err := h.Ingest.SummarizeRecords(ctx, getScope(ctx), request.ID, dates)
	if err != nil {
		return nil, err
	}
	return GetRecordSummary200JSONResponse{
		Traffic: RecordSummary(summaries[ingest.Traffic]),
		Pos:     RecordSummary(summaries[ingest.POS]),
	}, nil
}

func (h *Handlers) DeleteRecords(ctx context.Context, request DeleteRecordsRequestObject) (DeleteRecordsResponseObject, error) {
	dates, err := calendar.NewUnlimitedRange(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	return DeleteRecords204Response{}, h.Ingest.DeleteRecords(ctx, getScope(ctx), request.ID, ingest.Kind(request.Params.Kind), dates)
}

func encodeImportJob(job ingest.ImportJob) ImportJob {
	encoded := encodeImportSummary(job)
	encoded.Errors = convertSlice(job.Errors, encodeRowError)
	return encoded
}

func encodeImportSummary(job ingest.ImportJob) ImportJob {
	return ImportJob{
		ID:                 job.ID,
		StoreID:            job.StoreID,
		Kind:               RecordKind(job.Kind),
		FileName:           job.FileName,
		Status:             ImportStatus(job.Status),
		FailureCode:        lo.EmptyableToPtr(job.FailureCode),
		RowCount:           job.RowCount,
		Accepted:           job.Accepted,
		Rejected:           job.Rejected,
		RefundCount:        job.RefundCount,
		FirstDate:          job.FirstDate,
		LastDate:           job.LastDate,
		HasOnlyAreaTraffic: job.HasOnlyAreaTraffic,
		CreatedAt:          job.CreatedAt,
	}
}

func encodeRowError(rowError ingest.RowError) RowError {
	return RowError{
		Row:    rowError.Row,
		Index:  rowError.Index,
		Code:   rowError.Code,
		Reason: rowError.FormatReason(),
		Params: RowErrorParams{
			Field:    lo.EmptyableToPtr(rowError.Field),
			Value:    lo.EmptyableToPtr(rowError.Value),
			OtherRow: lo.EmptyableToPtr(rowError.OtherRow),
		},
	}
}
