package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/metrics"
)

func (h *Handlers) GetRanking(ctx context.Context, request GetRankingRequestObject) (GetRankingResponseObject, error) {
	params := request.Params
	filter, err := decodeFilter(params.StoreIds, params.From, params.To, params.Currency)
	if err != nil {
		return nil, err
	}
	ranking, err := h.Metrics.GetRanking(ctx, getScope(ctx), metrics.RankingQuery{
		Filter:        filter,
		Comparison:    lo.FromPtrOr((*calendar.Comparison)(params.Compare), calendar.NoComparison),
		IsLikeForLike: lo.FromPtr(params.LikeForLike),
	})
	if err != nil {
		return nil, err
	}
	response := GetRanking200JSONResponse{
		Currency:      lo.EmptyableToPtr(ranking.Currency.Code),
		Currencies:    encodeCurrencies(ranking.Currency),
		Cutoffs:       encodeCutoffs(ranking.Cutoffs),
		Items:         convertSlice(ranking.Items, encodeRankingItem),
		ExcludedItems: convertSlice(ranking.ExcludedItems, encodeRankingItem),
		Highlights:    convertSlice(ranking.Highlights, encodeHighlight),
		Summary: ComparedTotals{
			Totals:                 Totals(ranking.Summary.Totals),
			ComparisonTotals:       Totals(ranking.Summary.PriorTotals),
			ChangePercent:          Totals(ranking.Summary.ChangePercent),
			ConversionChangePoints: ranking.Summary.ConversionChangePoints,
			IncompleteDayCount:     ranking.Summary.IncompleteDayCount,
		},
	}
	if !ranking.PriorDates.IsEmpty() {
		response.ComparisonFrom, response.ComparisonTo = &ranking.PriorDates.From, &ranking.PriorDates.To
	}
	return response, nil
}

func encodeRankingItem(item metrics.RankingItem) RankingItem {
	encoded := RankingItem{
		StoreID:                item.Store.ID,
		Name:                   item.Store.Name,
		Currency:               item.Store.Currency,
		Totals:                 Totals(item.Totals),
		ComparisonTotals:       Totals(item.PriorTotals),
		ChangePercent:          Totals(item.ChangePercent),
		ConversionChangePoints: item.ConversionChangePoints,
		IncompleteDayCount:     item.IncompleteDayCount,
	}
	if exclusion := item.Exclusion; exclusion != nil {
		encoded.Exclusion = &RankingExclusion{
			Period:        lo.Ternary(exclusion.IsPriorPeriod, RankingExclusionPeriodComparison, RankingExclusionPeriodCurrent),
			DataDayCount:  exclusion.DataDayCount,
			OpenDayCount:  exclusion.OpenDayCount,
			FirstDataDate: exclusion.FirstDataDate,
		}
	}
	return encoded
}

func encodeHighlight(highlight metrics.Highlight) RankingHighlight {
	return RankingHighlight{
		Kind:    RankingHighlightKind(highlight.Kind),
		StoreID: highlight.Store.ID,
		Name:    highlight.Store.Name,
		Metric:  Metric(highlight.Metric),
		Value:   highlight.Value,
	}
}
