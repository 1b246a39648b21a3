package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/metrics"
)

func (h *Handlers) ListDataHealth(ctx context.Context, _ ListDataHealthRequestObject) (ListDataHealthResponseObject, error) {
	results, err := h.Metrics.ListDataHealth(ctx, getScope(ctx))
	if err != nil {
		return nil, err
	}
	return ListDataHealth200JSONResponse{Items: convertSlice(results, encodeStoreHealth)}, nil
}

func encodeStoreHealth(health *metrics.StoreHealth) StoreHealth {
	return StoreHealth{
		ID:          health.Store.ID,
		Name:        health.Store.Name,
		Status:      StoreHealthStatus(health.Status),
		GapDayCount: health.GapDayCount,
		From:        health.Dates.From,
		To:          health.Dates.To,
		Traffic:     encodeFeedHealth(health.Traffic),
		Pos:         encodeFeedHealth(health.POS),
	}
}

func encodeFeedHealth(feed metrics.FeedHealth) FeedHealth {
	return FeedHealth{
		LastRecordAt: lo.EmptyableToPtr(feed.LastRecordAt),
		IsSilent:     feed.IsSilent,
		Days:         convertSlice(feed.Days, func(day metrics.DayCoverage) CoverageStatus { return CoverageStatus(day.Status) }),
		PartialDays: lo.FilterMap(feed.Days, func(day metrics.DayCoverage, _ int) (PartialDay, bool) {
			return PartialDay{Date: day.Date, CoveredHourCount: day.CoveredHourCount, OpenHourCount: day.OpenHourCount},
				day.Status == metrics.CoveragePartial
		}),
	}
}
