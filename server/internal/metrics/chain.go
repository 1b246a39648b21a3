package metrics

import (
	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
)

// chainSums holds the sums of several stores. Currencies are never added, so amounts come
// from currencyStores and the other metrics from allStores.
type chainSums struct {
	allStores      PeriodSums
	currencyStores PeriodSums
}

func sumChain(stores []StoreSums, currencyCode string) chainSums {
	var chain chainSums
	for _, store := range stores {
		chain.allStores = chain.allStores.add(store.PeriodSums)
		if store.Store.Currency == currencyCode {
			chain.currencyStores = chain.currencyStores.add(store.PeriodSums)
		}
	}
	return chain
}

func (c chainSums) computeFigures(currencyCode string) Figures {
	current := computeChainValues(c.allStores.Current, c.currencyStores.Current)
	prior := computeChainValues(c.allStores.Prior, c.currencyStores.Prior)
	return Figures{
		Comparison:         figure.CompareValues(current, prior, currencyCode),
		IncompleteDayCount: int(c.allStores.Current.IncompleteDayCount),
	}
}

func computeChainValues(allStores, currencyStores figure.Sums) figure.Values {
	values := allStores.ComputeValues()
	if currencyStores != allStores {
		amounts := currencyStores.ComputeValues()
		values.Sales, values.AvgBasket = amounts.Sales, amounts.AvgBasket
	}
	return values
}

// findChainCutoffs returns the latest cutoff of each kind, or nil when no store has cutoffs.
func findChainCutoffs(stores []StoreSums) *Cutoffs {
	running := lo.Filter(stores, func(store StoreSums, _ int) bool { return store.Cutoffs != nil })
	if len(running) == 0 {
		return nil
	}
	return &Cutoffs{
		Traffic: findLatestCutoff(running, func(store StoreSums, _ int) (calendar.LocalTime, bool) {
			return store.Cutoffs.Traffic, store.Current.TrafficDayCount > 0
		}),
		Receipts: findLatestCutoff(running, func(store StoreSums, _ int) (calendar.LocalTime, bool) {
			return store.Cutoffs.Receipts, store.Current.ReceiptDayCount > 0
		}),
	}
}

// findLatestCutoff prefers the stores with a record, since the others are all cut off at now.
func findLatestCutoff(stores []StoreSums, getCutoff func(StoreSums, int) (cutoff calendar.LocalTime, hasRecord bool)) calendar.LocalTime {
	if cutoffs := lo.FilterMap(stores, getCutoff); len(cutoffs) > 0 {
		return lo.MaxBy(cutoffs, func(cutoff, latest calendar.LocalTime) bool { return latest.Before(cutoff) })
	}
	cutoff, _ := getCutoff(stores[0], 0)
	return cutoff
}
