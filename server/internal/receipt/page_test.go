package receipt_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/fixture"
	"floorsight/server/internal/receipt"
	"floorsight/server/internal/testenv"
)

func TestPaging(t *testing.T) {
	db := testenv.NewDatabase(t)
	service := receipt.Service{DB: db}
	admin := fixture.CreateOrganisation(t, db)
	store := fixture.CreateStore(t, db, admin, "Europe/Berlin", "EUR")
	filter := receipt.Filter{StoreID: store.ID}
	fixture.InsertReceipts(t, db, store,
		fixture.Receipts{Time: "2024-03-01T10:00:00.000001Z", Count: 11},
		fixture.Receipts{Time: "2024-03-01T10:00:00Z", Count: 13},
	)

	for _, limit := range []int{1, 5, 12, 24} {
		t.Run(fmt.Sprintf("pages of %d neither repeat nor skip equal timestamps", limit), func(t *testing.T) {
			var receipts []receipt.Receipt
			request := receipt.PageRequest{Limit: limit}
			for len(receipts) == 0 || request.Cursor != "" {
				page, err := service.ListReceipts(t.Context(), admin, filter, request)
				require.NoError(t, err)
				require.NotEmpty(t, page.Receipts)
				receipts, request.Cursor = append(receipts, page.Receipts...), page.NextCursor
				require.Empty(t, lo.FindDuplicatesBy(receipts, func(item receipt.Receipt) int64 { return item.ID }))
			}

			assert.Len(t, receipts, 24)
		})
	}

	t.Run("a malformed cursor is refused", func(t *testing.T) {
		_, err := service.ListReceipts(t.Context(), admin, filter, receipt.PageRequest{Cursor: "next", Limit: 5})

		assert.Equal(t, "invalidValue", apperror.GetCode(err))
	})
}

func TestDeepPageReadsAsFewIndexBlocksAsFirstPage(t *testing.T) {
	db := testenv.NewDatabase(t)
	admin := fixture.CreateOrganisation(t, db)
	store := fixture.CreateStore(t, db, admin, "UTC", "EUR")
	start := time.Date(2024, time.January, 1, 0, 0, 0, 0, time.UTC)
	require.NoError(t, db.Exec(`
		INSERT INTO transactions (store_id, occurred_at, local_time, total_thousandths, has_offset, receipt_no, register)
		SELECT ?, instant, instant, 1000, true, instant::text, '1'
		FROM generate_series(?::timestamptz, ?, '10 minutes') AS instant`, store.ID, start, start.AddDate(1, 0, 0)).Error)
	require.NoError(t, db.Exec("ANALYZE transactions").Error)
	filter := receipt.Filter{StoreID: store.ID, From: new(calendar.NewDate(2024, 1, 1)), To: new(calendar.NewDate(2024, 12, 31))}

	countIndexBlocks := func(cursor string) int {
		tx := db.Begin()
		defer tx.Rollback()
		readCounter := func() (blockCount int) {
			require.NoError(t, tx.Raw("SELECT pg_stat_get_xact_blocks_fetched('transactions_pkey'::regclass)").Scan(&blockCount).Error)
			return blockCount
		}
		initialCount := readCounter()
		page, err := (&receipt.Service{DB: tx}).ListReceipts(t.Context(), admin, filter, receipt.PageRequest{Cursor: cursor, Limit: 50})
		require.NoError(t, err)
		require.Len(t, page.Receipts, 50)
		return readCounter() - initialCount
	}
	firstPageBlockCount := countIndexBlocks("")

	deepPageBlockCount := countIndexBlocks(fmt.Sprintf("%d_1", start.AddDate(0, 1, 0).UnixMicro()))

	assert.Positive(t, deepPageBlockCount)
	assert.LessOrEqual(t, deepPageBlockCount, 2*firstPageBlockCount)
}
