package httpapi

import (
	"context"
	"math/big"
	"strconv"

	"github.com/samber/lo"

	"floorsight/server/internal/figure"
	"floorsight/server/internal/receipt"
)

const defaultTransactionLimit = 50

func (h *Handlers) ListTransactions(ctx context.Context, request ListTransactionsRequestObject) (ListTransactionsResponseObject, error) {
	params := request.Params
	filter := decodeReceiptFilter(GetTransactionSummaryParams{
		StoreID:  params.StoreID,
		From:     params.From,
		To:       params.To,
		Register: params.Register,
		Search:   params.Search,
		ClipID:   params.ClipID,
	})
	pageRequest := receipt.PageRequest{Cursor: lo.FromPtr(params.Cursor), Limit: lo.FromPtrOr(params.Limit, defaultTransactionLimit)}
	page, err := h.Receipts.ListReceipts(ctx, getScope(ctx), filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListTransactions200JSONResponse{
		Items:      convertSlice(page.Receipts, func(item receipt.Receipt) Transaction { return encodeTransaction(item, page.Currency) }),
		NextCursor: lo.EmptyableToPtr(page.NextCursor),
	}, nil
}

func (h *Handlers) GetTransactionSummary(ctx context.Context, request GetTransactionSummaryRequestObject) (GetTransactionSummaryResponseObject, error) {
	summary, err := h.Receipts.SummarizeReceipts(ctx, getScope(ctx), decodeReceiptFilter(request.Params))
	if err != nil {
		return nil, err
	}
	return GetTransactionSummary200JSONResponse{
		Transactions: summary.Totals.Transactions,
		Sales:        summary.Totals.Sales,
		AvgBasket:    summary.Totals.AvgBasket,
		Registers:    summary.Registers,
	}, nil
}

func decodeReceiptFilter(params GetTransactionSummaryParams) receipt.Filter {
	return receipt.Filter{
		StoreID:  params.StoreID,
		From:     params.From,
		To:       params.To,
		Register: lo.FromPtr(params.Register),
		Search:   lo.FromPtr(params.Search),
		ClipID:   params.ClipID,
	}
}

func encodeTransaction(item receipt.Receipt, currencyCode string) Transaction {
	total, _ := figure.NewAmount(item.TotalThousandths).Float64()
	return Transaction{
		ID:        strconv.FormatInt(item.ID, 10),
		StoreID:   item.StoreID,
		AreaID:    item.AreaID,
		AreaName:  item.AreaName,
		ReceiptNo: item.ReceiptNo,
		Register:  item.Register,
		Time:      item.OccurredAt.UTC(),
		Total:     total,
		ItemCount: item.ItemCount,
		Lines:     convertSlice(item.Lines, func(line receipt.Line) TransactionLine { return encodeTransactionLine(line, currencyCode) }),
		Clips:     convertSlice(item.Clips, encodeClip),
	}
}

func encodeTransactionLine(line receipt.Line, currencyCode string) TransactionLine {
	var amount *big.Rat
	if line.AmountThousandths != nil {
		amount = figure.NewAmount(*line.AmountThousandths)
	}
	return TransactionLine{
		Sku:       line.SKU,
		Name:      line.Name,
		Qty:       line.Qty,
		Amount:    figure.RoundAmount(amount, currencyCode),
		UnitPrice: figure.RoundAmount(figure.Divide(amount, figure.NewCount(line.Qty)), currencyCode),
	}
}
