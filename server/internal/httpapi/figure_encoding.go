package httpapi

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"floorsight/server/internal/calendar"
	"floorsight/server/internal/metrics"
)

func decodeFilter(storeIDs []uuid.UUID, from, to calendar.Date, currencyCode *string) (metrics.Filter, error) {
	dates, err := calendar.NewRange(from, to)
	return metrics.Filter{StoreIDs: storeIDs, Dates: dates, Currency: lo.FromPtr(currencyCode)}, err
}

func encodeCurrencies(selection metrics.CurrencySelection) []CurrencyOption {
	return convertSlice(selection.Options, func(option metrics.CurrencyOption) CurrencyOption { return CurrencyOption(option) })
}

func encodeCutoffs(cutoffs *metrics.Cutoffs) *Cutoffs {
	if cutoffs == nil {
		return nil
	}
	return &Cutoffs{
		Traffic:  Cutoff{Date: cutoffs.Traffic.Date, Time: cutoffs.Traffic.FormatClockTime()},
		Receipts: Cutoff{Date: cutoffs.Receipts.Date, Time: cutoffs.Receipts.FormatClockTime()},
	}
}

func encodeCount(count *int64) *Figure {
	if count == nil {
		return nil
	}
	return new(Figure(*count))
}
