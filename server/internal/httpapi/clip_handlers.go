package httpapi

import (
	"context"

	"floorsight/server/internal/media"
)

func (h *Handlers) ListClips(ctx context.Context, request ListClipsRequestObject) (ListClipsResponseObject, error) {
	clips, err := h.Media.ListClips(ctx, getScope(ctx), request.ID, request.Params.Date)
	if err != nil {
		return nil, err
	}
	return ListClips200JSONResponse{Items: convertSlice(clips, encodeClip)}, nil
}

func (h *Handlers) GetClipIndex(ctx context.Context, request GetClipIndexRequestObject) (GetClipIndexResponseObject, error) {
	index, err := h.Media.GetClipIndex(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetClipIndex200JSONResponse{Cameras: index.Cameras, Dates: index.Dates}, nil
}

func (h *Handlers) GetClip(ctx context.Context, request GetClipRequestObject) (GetClipResponseObject, error) {
	clip, err := h.Media.GetClip(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetClip200JSONResponse(encodeClip(clip)), nil
}

func (h *Handlers) CreateClip(ctx context.Context, request CreateClipRequestObject) (CreateClipResponseObject, error) {
	input := media.ClipInput{
		ClipDetails: media.ClipDetails{Camera: request.Body.Camera, RecordedAt: request.Body.RecordedAt},
		StoreID:     request.ID,
		FileID:      request.Body.FileID,
	}
	clip, err := h.Media.CreateClip(ctx, getScope(ctx), newEntityID(ctx, request.Params.IdempotencyKey), input)
	if err != nil {
		return nil, err
	}
	return CreateClip201JSONResponse(encodeClip(clip)), nil
}

func (h *Handlers) UpdateClip(ctx context.Context, request UpdateClipRequestObject) (UpdateClipResponseObject, error) {
	details := media.ClipDetails{Camera: request.Body.Camera, RecordedAt: request.Body.RecordedAt}
	clip, err := h.Media.UpdateClip(ctx, getScope(ctx), request.ID, details)
	if err != nil {
		return nil, err
	}
	return UpdateClip200JSONResponse(encodeClip(clip)), nil
}

func (h *Handlers) DeleteClip(ctx context.Context, request DeleteClipRequestObject) (DeleteClipResponseObject, error) {
	return DeleteClip204Response{}, h.Media.DeleteClip(ctx, getScope(ctx), request.ID)
}

func encodeClip(clip media.Clip) MediaClip {
	return MediaClip{
		ID:          clip.ID,
		StoreID:     clip.StoreID,
		Camera:      clip.Camera,
		RecordedAt:  clip.RecordedAt.UTC(),
		DurationSec: clip.File.DurationSec,
		FileID:      clip.FileID,
		SizeBytes:   clip.File.SizeBytes,
	}
}
