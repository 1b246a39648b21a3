package httpapi

import (
	"context"

	"floorsight/server/internal/retailstore"
)

func (h *Handlers) ListAreas(ctx context.Context, request ListAreasRequestObject) (ListAreasResponseObject, error) {
	areas, err := h.Stores.ListAreas(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return ListAreas200JSONResponse{Items: convertSlice(areas, encodeArea)}, nil
}

func (h *Handlers) GetArea(ctx context.Context, request GetAreaRequestObject) (GetAreaResponseObject, error) {
	area, err := h.Stores.GetArea(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetArea200JSONResponse(encodeArea(area)), nil
}

func (h *Handlers) CreateArea(ctx context.Context, request CreateAreaRequestObject) (CreateAreaResponseObject, error) {
	areaID := newEntityID(ctx, request.Params.IdempotencyKey)
	area, err := h.Stores.CreateArea(ctx, getScope(ctx), request.ID, areaID, decodeAreaInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateArea201JSONResponse(encodeArea(area)), nil
}

func (h *Handlers) UpdateArea(ctx context.Context, request UpdateAreaRequestObject) (UpdateAreaResponseObject, error) {
	area, err := h.Stores.UpdateArea(ctx, getScope(ctx), request.ID, decodeAreaInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateArea200JSONResponse(encodeArea(area)), nil
}

func (h *Handlers) DeleteArea(ctx context.Context, request DeleteAreaRequestObject) (DeleteAreaResponseObject, error) {
	return DeleteArea204Response{}, h.Stores.DeleteArea(ctx, getScope(ctx), request.ID)
}

func (h *Handlers) ApplyAreaChanges(ctx context.Context, request ApplyAreaChangesRequestObject) (ApplyAreaChangesResponseObject, error) {
	changes := retailstore.AreaChanges{Saved: convertSlice(request.Body.Saved, decodeSavedArea), DeletedIDs: request.Body.DeletedIds}
	areas, err := h.Stores.ApplyAreaChanges(ctx, getScope(ctx), request.ID, changes)
	if err != nil {
		return nil, err
	}
	return ApplyAreaChanges200JSONResponse{Items: convertSlice(areas, encodeArea)}, nil
}

func decodeSavedArea(area SavedArea) retailstore.SavedArea {
	return retailstore.SavedArea{ID: area.ID, Input: decodeAreaInput(AreaInput{Name: area.Name, Type: area.Type, Rect: area.Rect})}
}

func decodeAreaInput(input AreaInput) retailstore.AreaInput {
	rect := retailstore.Rect{X: input.Rect.X, Y: input.Rect.Y, W: input.Rect.W, H: input.Rect.H}
	return retailstore.AreaInput{Name: input.Name, Type: string(input.Type), Rect: rect}
}

func encodeArea(area retailstore.Area) Area {
	return Area{ID: area.ID, StoreID: area.StoreID, Name: area.Name, Type: AreaType(area.Type), Rect: encodeRect(area.Rect)}
}
