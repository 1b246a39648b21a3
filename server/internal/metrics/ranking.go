package metrics

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/retailstore"
)

// RankingQuery selects the stores to rank.
type RankingQuery struct {
	Filter
	Comparison    calendar.Comparison
	IsLikeForLike bool
}

// Ranking holds each store's figures, ordered by name. Summary and Highlights cover Items.
type Ranking struct {
	Items         []RankingItem
	ExcludedItems []RankingItem
	Summary       Figures
	Highlights    []Highlight
	Currency      CurrencySelection
	// PriorDates is empty for calendar.NoComparison.
	PriorDates calendar.Range
	Cutoffs    *Cutoffs
}

// RankingItem holds a store's figures, with amounts in its own currency.
type RankingItem struct {
	StoreSums
	Figures
	// Exclusion is nil unless like-for-like leaves the store out.
	Exclusion *Exclusion
}

// HighlightKind names what sets a store apart.
type HighlightKind string

// The kinds of highlight, as the API spells them.
const (
	FastestGrowth   HighlightKind = "fastestGrowth"
	LargestBasket   HighlightKind = "largestBasket"
	SteepestDecline HighlightKind = "steepestDecline"
)

// Highlight names the store with an extreme figure.
type Highlight struct {
	Kind   HighlightKind
	Store  retailstore.Store
	Metric figure.Metric
	// Value is an amount for LargestBasket, and else a change in percent.
	Value float64
}

// GetRanking returns the selected stores side by side.
func (s *Service) GetRanking(ctx context.Context, scope access.Scope, query RankingQuery) (Ranking, error) {
	stores, err := retailstore.SelectStores(ctx, s.DB, scope, query.StoreIDs)
	if err != nil {
		return Ranking{}, err
	}
	periods := newPeriods(query.Dates, query.Comparison, s.Now())
	storeSums, err := compareStores(ctx, s.DB, stores, periods)
	if err != nil {
		return Ranking{}, err
	}
	var exclusions map[uuid.UUID]*Exclusion
	if query.IsLikeForLike {
		if exclusions, err = findExclusions(ctx, s.DB, stores, periods); err != nil {
			return Ranking{}, err
		}
	}

	ranking := Ranking{Currency: SelectCurrency(stores, query.Currency), PriorDates: periods.prior}
	var includedSums []StoreSums
	for _, sums := range storeSums {
		item := RankingItem{StoreSums: sums, Figures: sums.computeFigures(sums.Store.Currency), Exclusion: exclusions[sums.Store.ID]}
		if item.Exclusion != nil {
			ranking.ExcludedItems = append(ranking.ExcludedItems, item)
			continue
		}
		ranking.Items = append(ranking.Items, item)
		includedSums = append(includedSums, sums)
	}
	ranking.Summary = sumChain(includedSums, ranking.Currency.Code).computeFigures(ranking.Currency.Code)
	ranking.Cutoffs = findChainCutoffs(includedSums)
	ranking.Highlights = findHighlights(ranking)
	return ranking, nil
}

// findHighlights measures growth and decline in sales, or in traffic where sales have no change.
func findHighlights(ranking Ranking) []Highlight {
	changeMetric := lo.Ternary(ranking.Summary.ChangePercent.Sales != nil, figure.Sales, figure.Traffic)
	growth := Highlight{Kind: FastestGrowth, Metric: changeMetric}
	basket := Highlight{Kind: LargestBasket, Metric: figure.AvgBasket}
	decline := Highlight{Kind: SteepestDecline, Metric: changeMetric}
	for _, item := range ranking.Items {
		change := lo.FromPtr(item.ChangePercent.Get(changeMetric))
		if change > growth.Value {
			growth.Store, growth.Value = item.Store, change
		}
		if change < decline.Value {
			decline.Store, decline.Value = item.Store, change
		}
		if amount := lo.FromPtr(item.Totals.AvgBasket); amount > basket.Value && item.Store.Currency == ranking.Currency.Code {
			basket.Store, basket.Value = item.Store, amount
		}
	}
	return lo.Filter([]Highlight{growth, basket, decline}, func(highlight Highlight, _ int) bool { return highlight.Value != 0 })
}
