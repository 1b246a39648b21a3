package httpapi

import (
	"context"

	"floorsight/server/internal/apikey"
)

func (h *Handlers) ListAPIKeys(ctx context.Context, _ ListAPIKeysRequestObject) (ListAPIKeysResponseObject, error) {
	keys, err := h.APIKeys.ListKeys(ctx, getScope(ctx))
	if err != nil {
		return nil, err
	}
	return ListAPIKeys200JSONResponse{Items: convertSlice(keys, encodeAPIKey)}, nil
}

func (h *Handlers) CreateAPIKey(ctx context.Context, request CreateAPIKeyRequestObject) (CreateAPIKeyResponseObject, error) {
	keyID := newEntityID(ctx, request.Params.IdempotencyKey)
	key, secret, err := h.APIKeys.CreateKey(ctx, getScope(ctx), keyID, apikey.Input{Name: request.Body.Name, StoreIDs: request.Body.StoreIds})
	if err != nil {
		return nil, err
	}
	encoded := encodeAPIKey(key)
	encoded.Key = &secret
	return CreateAPIKey201JSONResponse(encoded), nil
}

func (h *Handlers) RevokeAPIKey(ctx context.Context, request RevokeAPIKeyRequestObject) (RevokeAPIKeyResponseObject, error) {
	return RevokeAPIKey204Response{}, h.APIKeys.RevokeKey(ctx, getScope(ctx), request.ID)
}

func encodeAPIKey(key apikey.APIKey) APIKey {
	return APIKey{
		ID:         key.ID,
		Name:       key.Name,
		StoreIds:   key.StoreIDs,
		KeySuffix:  key.SecretSuffix,
		CreatedAt:  key.CreatedAt,
		LastUsedAt: key.LastUsedAt,
	}
}
