package httpapi

import (
	"context"

	"floorsight/server/internal/retailstore"
)

func (h *Handlers) ListStoreGroups(ctx context.Context, _ ListStoreGroupsRequestObject) (ListStoreGroupsResponseObject, error) {
	groups, err := h.Stores.ListGroups(ctx, getScope(ctx))
	if err != nil {
		return nil, err
	}
	return ListStoreGroups200JSONResponse{Items: convertSlice(groups, encodeStoreGroup)}, nil
}

func (h *Handlers) CreateStoreGroup(ctx context.Context, request CreateStoreGroupRequestObject) (CreateStoreGroupResponseObject, error) {
	groupID := newEntityID(ctx, request.Params.IdempotencyKey)
	group, err := h.Stores.CreateGroup(ctx, getScope(ctx), groupID, decodeGroupInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateStoreGroup201JSONResponse(encodeStoreGroup(group)), nil
}

func (h *Handlers) UpdateStoreGroup(ctx context.Context, request UpdateStoreGroupRequestObject) (UpdateStoreGroupResponseObject, error) {
	group, err := h.Stores.UpdateGroup(ctx, getScope(ctx), request.ID, decodeGroupInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateStoreGroup200JSONResponse(encodeStoreGroup(group)), nil
}

func (h *Handlers) DeleteStoreGroup(ctx context.Context, request DeleteStoreGroupRequestObject) (DeleteStoreGroupResponseObject, error) {
	return DeleteStoreGroup204Response{}, h.Stores.DeleteGroup(ctx, getScope(ctx), request.ID)
}

func decodeGroupInput(input StoreGroupInput) retailstore.GroupInput {
	return retailstore.GroupInput{Name: input.Name, StoreIDs: input.StoreIds}
}

func encodeStoreGroup(group retailstore.StoreGroup) StoreGroup {
	return StoreGroup{ID: group.ID, Name: group.Name, StoreIds: group.StoreIDs}
}
