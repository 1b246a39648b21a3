package httpapi

import (
	"context"
	"time"

	"floorsight/server/internal/retailstore"
)

func (h *Handlers) GetStoreDirectory(ctx context.Context, _ GetStoreDirectoryRequestObject) (GetStoreDirectoryResponseObject, error) {
	stores, err := h.Stores.ListStores(ctx, getScope(ctx))
	if err != nil {
		return nil, err
	}
	return GetStoreDirectory200JSONResponse{Items: convertSlice(stores, encodeStore)}, nil
}

func (h *Handlers) GetStore(ctx context.Context, request GetStoreRequestObject) (GetStoreResponseObject, error) {
	store, err := h.Stores.GetStore(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetStore200JSONResponse(encodeStore(store)), nil
}

func (h *Handlers) CreateStore(ctx context.Context, request CreateStoreRequestObject) (CreateStoreResponseObject, error) {
	storeID := newEntityID(ctx, request.Params.IdempotencyKey)
	store, err := h.Stores.CreateStore(ctx, getScope(ctx), storeID, decodeStoreInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateStore201JSONResponse(encodeStore(store)), nil
}

func (h *Handlers) UpdateStore(ctx context.Context, request UpdateStoreRequestObject) (UpdateStoreResponseObject, error) {
	store, err := h.Stores.UpdateStore(ctx, getScope(ctx), request.ID, decodeStoreInput(*request.Body))
	if err != nil {
		return nil, err
	}
	h.Media.PurgeFiles(ctx)
	return UpdateStore200JSONResponse(encodeStore(store)), nil
}

func (h *Handlers) DeleteStore(ctx context.Context, request DeleteStoreRequestObject) (DeleteStoreResponseObject, error) {
	if err := h.Stores.DeleteStore(ctx, getScope(ctx), request.ID); err != nil {
		return nil, err
	}
	h.Media.PurgeFiles(ctx)
	return DeleteStore204Response{}, nil
}

func decodeStoreInput(input StoreInput) retailstore.StoreInput {
	return retailstore.StoreInput{
		Name:     input.Name,
		TimeZone: input.TimeZone,
		Currency: input.Currency,
		OpeningHours: convertSlice(input.OpeningHours, func(hours OpeningHours) retailstore.OpeningHours {
			return retailstore.OpeningHours{Weekday: time.Weekday(hours.Weekday), Open: hours.Open, Close: hours.Close}
		}),
		FloorPlanFileID: input.FloorPlanFileID,
	}
}

func encodeStore(store retailstore.Store) Store {
	return Store{
		ID:        store.ID,
		OrgID:     store.OrgID,
		Name:      store.Name,
		TimeZone:  store.TimeZone.String(),
		Currency:  store.Currency,
		CreatedAt: store.CreatedAt,
		OpeningHours: convertSlice(store.OpeningHours, func(hours retailstore.OpeningHours) OpeningHours {
			return OpeningHours{Weekday: int(hours.Weekday), Open: hours.Open, Close: hours.Close}
		}),
		FloorPlanFileID: store.FloorPlanFileID,
		FloorPlanWidth:  store.FloorPlanWidth,
		FloorPlanHeight: store.FloorPlanHeight,
	}
}
