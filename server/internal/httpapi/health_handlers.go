package httpapi

import (
	"context"

	"floorsight/server/internal/apperror"
)

func (h *Handlers) GetLiveness(context.Context, GetLivenessRequestObject) (GetLivenessResponseObject, error) {
	return GetLiveness200Response{}, nil
}

func (h *Handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.CheckReadiness(ctx); err != nil {
		return nil, apperror.NewUnavailable("PostgreSQL or Redis", err)
	}
	return GetReadiness200Response{}, nil
}
