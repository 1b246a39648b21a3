package httpapi

import (
	"context"
	"errors"

	"floorsight/server/internal/apperror"
)

func (h *Handlers) GetLiveness(context.Context, GetLivenessRequestObject) (GetLivenessResponseObject, error) {
	return GetLiveness200Response{}, nil
}

func (h *Handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	if err := h.CheckReadiness(ctx); err != nil {
		return nil, errors.Join(apperror.New(apperror.Unavailable, "unavailable", "PostgreSQL or Redis does not answer"), err)
	}
	return GetReadiness200Response{}, nil
}
