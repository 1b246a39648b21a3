package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/recommendation"
)

func (h *Handlers) ListRecommendations(ctx context.Context, request ListRecommendationsRequestObject) (ListRecommendationsResponseObject, error) {
	dates, err := calendar.NewRange(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	report, err := h.Recommendations.EvaluateRules(ctx, getScope(ctx), request.Params.StoreIds, dates)
	if err != nil {
		return nil, err
	}
	return ListRecommendations200JSONResponse{
		Items:               convertSlice(report.Items, encodeRecommendation),
		TotalCount:          report.TotalCount,
		RequiredDayCount:    recommendation.RequiredDayCount,
		EvaluatedStoreCount: report.EvaluatedStoreCount,
		SkippedStoreCount:   report.SkippedStoreCount,
	}, nil
}

func encodeRecommendation(item recommendation.Recommendation) Recommendation {
	return Recommendation{
		Kind:      RuleKind(item.Rule.Kind),
		Threshold: item.Rule.Threshold,
		StoreID:   item.Store.ID,
		StoreName: item.Store.Name,
		Currency:  item.Store.Currency,
		AreaID:    lo.EmptyableToPtr(item.Area.ID),
		AreaName:  lo.EmptyableToPtr(item.Area.Name),
		EventID:   lo.EmptyableToPtr(item.Event.ID),
		EventName: lo.EmptyableToPtr(item.Event.Name),
		Metric:    lo.EmptyableToPtr(RecommendationMetric(item.Metric)),
		Params:    RecommendationParams(item.Params),
	}
}
