package rollup

import (
	"strings"

	"github.com/samber/lo"

	"floorsight/server/internal/figure"
)

// The tables that hold a figure.Sums per day, week and month.
const (
	storeTable = "store_metrics"
	areaTable  = "area_metrics"
)

var sumColumns = []string{
	"traffic_day_count", "visitors", "dwell_visitors", "dwell_ms",
	"receipt_day_count", "transactions", "sales_thousandths",
	"complete_visitors", "complete_transactions", "complete_sales_thousandths", "incomplete_day_count",
}

var (
	sumColumnsSQL    = strings.Join(sumColumns, ", ")
	sumAggregatesSQL = "sum(" + strings.Join(sumColumns, ")::bigint, sum(") + ")::bigint"
)

// listSumFields returns the fields of sums in the order of sumColumns.
func listSumFields(sums *figure.Sums) []*int64 {
	return []*int64{
		&sums.TrafficDayCount, &sums.Visitors, &sums.DwellVisitors, &sums.DwellMs,
		&sums.ReceiptDayCount, &sums.Transactions, &sums.SalesThousandths,
		&sums.CompleteVisitors, &sums.CompleteTransactions, &sums.CompleteSalesThousandths, &sums.IncompleteDayCount,
	}
}

// listScanTargets returns keyTargets followed by the fields of sums.
func listScanTargets(sums *figure.Sums, keyTargets ...any) []any {
	return append(keyTargets, lo.ToAnySlice(listSumFields(sums))...)
}
