package receipt

import (
	"context"
	"fmt"

	"floorsight/server/internal/access"
	"floorsight/server/internal/figure"
)

// Summary describes all receipts that a Filter selects.
type Summary struct {
	// Totals holds Transactions, Sales and AvgBasket.
	Totals figure.Totals
	// Registers lists the values of Filter.Register that would select a receipt.
	Registers []string
}

// SummarizeReceipts totals the receipts that filter selects.
func (s *Service) SummarizeReceipts(ctx context.Context, scope access.Scope, filter Filter) (Summary, error) {
	selected, err := s.resolveFilter(ctx, scope, filter)
	if err != nil {
		return Summary{}, err
	}
	var rows []struct {
		Register         string
		Transactions     int64
		SalesThousandths int64
	}
	err = selected.buildQuery(s.DB.WithContext(ctx)).
		Select("register, count(*) AS transactions, sum(total_thousandths)::bigint AS sales_thousandths").
		Group("register").Order("length(register), register").Find(&rows).Error
	if err != nil {
		return Summary{}, fmt.Errorf("sum receipts: %w", err)
	}

	registers := []string{}
	var sums figure.Sums
	for _, row := range rows {
		if row.Register != "" {
			registers = append(registers, row.Register)
		}
		if filter.Register == "" || filter.Register == row.Register {
			// ComputeValues only tests ReceiptDayCount for 0.
			sums = sums.Add(figure.Sums{ReceiptDayCount: 1, Transactions: row.Transactions, SalesThousandths: row.SalesThousandths})
		}
	}
	return Summary{Totals: figure.RoundValues(sums.ComputeValues(), selected.store.Currency), Registers: registers}, nil
}
