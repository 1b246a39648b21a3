package receipt_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/figure"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/receipt"
	"floorsight/server/internal/testenv"
)

func TestFilter(t *testing.T) {
	db := testenv.NewDatabase(t)
	service := receipt.Service{DB: db}
	admin := fixture.CreateOrganisation(t, db)
	store := fixture.CreateStore(t, db, admin, "Europe/Berlin", "EUR")
	fixture.InsertReceipts(t, db, store,
		fixture.Receipts{ReceiptNo: "HM-100", Time: "2024-03-31T00:00", Total: 10},
		fixture.Receipts{ReceiptNo: "HM-101", Time: "2024-03-31T23:59", Total: 0.05, Register: "10"},
		fixture.Receipts{ReceiptNo: "Ä_102", Time: "2024-03-31T22:30:00Z", Total: 30, Register: "2"},
	)
	otherStore := fixture.CreateStore(t, db, admin, "Europe/Berlin", "EUR")
	fixture.InsertReceipts(t, db, otherStore, fixture.Receipts{Time: "2024-03-31T12:00"})
	march31, april1 := new(calendar.NewDate(2024, 3, 31)), new(calendar.NewDate(2024, 4, 1))

	testCases := []struct {
		name     string
		filter   receipt.Filter
		expected []string
	}{
		{"no filter, newest first", receipt.Filter{}, []string{"Ä_102", "HM-101", "HM-100"}},
		{"one store-local date", receipt.Filter{From: march31, To: march31}, []string{"HM-101", "HM-100"}},
		{"from only", receipt.Filter{From: april1}, []string{"Ä_102"}},
		{"a register", receipt.Filter{Register: "1"}, []string{"HM-100"}},
		{"a search in another case", receipt.Filter{Search: " m-10 "}, []string{"HM-101", "HM-100"}},
		{"a search for a LIKE wildcard", receipt.Filter{Search: "_"}, []string{"Ä_102"}},
		{"a search outside ASCII", receipt.Filter{Search: "Ä"}, []string{"Ä_102"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			testCase.filter.StoreID = store.ID

			page, err := service.ListReceipts(t.Context(), admin, testCase.filter, receipt.PageRequest{Limit: 10})

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, lo.Map(page.Receipts, func(item receipt.Receipt, _ int) string { return item.ReceiptNo }))
		})
	}

	t.Run("the summary totals the selection and rounds half up", func(t *testing.T) {
		summary, err := service.SummarizeReceipts(t.Context(), admin, receipt.Filter{StoreID: store.ID, From: march31, To: march31})

		require.NoError(t, err)
		assert.Equal(t, figure.Totals{Transactions: new(2.0), Sales: new(10.05), AvgBasket: new(5.03)}, summary.Totals)
	})

	t.Run("the summary totals one register and lists all", func(t *testing.T) {
		summary, err := service.SummarizeReceipts(t.Context(), admin, receipt.Filter{StoreID: store.ID, Register: "2"})

		require.NoError(t, err)
		assert.Equal(t, new(30.0), summary.Totals.Sales)
		assert.Equal(t, []string{"1", "2", "10"}, summary.Registers)
	})

	t.Run("the summary of no receipt has no figure", func(t *testing.T) {
		summary, err := service.SummarizeReceipts(t.Context(), admin, receipt.Filter{StoreID: store.ID, Search: "none"})

		require.NoError(t, err)
		assert.Zero(t, summary.Totals)
	})

	t.Run("a reversed range is refused", func(t *testing.T) {
		_, err := service.SummarizeReceipts(t.Context(), admin, receipt.Filter{StoreID: store.ID, From: april1, To: march31})

		assert.Equal(t, "rangeReversed", apperror.GetCode(err))
	})
}
