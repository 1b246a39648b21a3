package metrics

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"floorsight/server/internal/retailstore"
)

// CurrencyOption is a currency of the selected stores.
type CurrencyOption struct {
	Code       string
	StoreCount int
}

// CurrencySelection names the currency whose stores a report's amounts cover.
type CurrencySelection struct {
	// Code is "" when no store is selected.
	Code string
	// Options is ordered by store count, descending, and then by code.
	Options []CurrencyOption
}

// SelectCurrency selects requestedCode if one of stores has it, and else the first option.
func SelectCurrency(stores []retailstore.Store, requestedCode string) CurrencySelection {
	storeCounts := lo.CountValuesBy(stores, func(store retailstore.Store) string { return store.Currency })
	options := lo.MapToSlice(storeCounts, func(code string, storeCount int) CurrencyOption {
		return CurrencyOption{Code: code, StoreCount: storeCount}
	})
	slices.SortFunc(options, func(left, right CurrencyOption) int {
		return cmp.Or(cmp.Compare(right.StoreCount, left.StoreCount), cmp.Compare(left.Code, right.Code))
	})
	if storeCounts[requestedCode] == 0 {
		requestedCode = lo.FirstOrEmpty(options).Code
	}
	return CurrencySelection{Code: requestedCode, Options: options}
}
