package ingest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"floorsight/server/internal/fixture"
)

func TestCreateImport(t *testing.T) {
	t.Parallel()
	service := startService(t)
	validRow, invalidRow := newTrafficRow("2024-03-01T09:00", 10), newTrafficRow("2024-03-05T09:00", -1)
	replaceTraffic := func(t *testing.T, store testStore, rows ...cells) {
		input := store.newImportInput(t, Traffic, rows...)
		input.ReplaceExisting = true
		store.runImport(t, input)
	}

	t.Run("exactly 50% rejected is done", func(t *testing.T) {
		job := createTestStore(t, service).importRows(t, Traffic, validRow, invalidRow)

		assert.Equal(t, []any{Done, 1, 1}, []any{job.Status, job.Accepted, job.Rejected})
	})

	t.Run("more than 50% rejected fails and writes nothing", func(t *testing.T) {
		store := createTestStore(t, service)

		job := store.importRows(t, Traffic, validRow, invalidRow, invalidRow)

		assert.Equal(t, []any{Failed, "tooManyRejected", 0, 2}, []any{job.Status, job.FailureCode, job.Accepted, job.Rejected})
		assert.Zero(t, store.summarizeRecords(t, "2024-03-01", "2024-03-31")[Traffic].Count)
	})

	t.Run("a job has the first and last date of its accepted rows", func(t *testing.T) {
		job := createTestStore(t, service).importRows(t, Traffic, newTrafficRow("2024-03-02T23:30Z", 1), validRow, invalidRow)

		assert.Equal(t, []string{"2024-03-01", "2024-03-03"}, []string{job.FirstDate.String(), job.LastDate.String()})
	})

	t.Run("a job says whether all its traffic belongs to areas", func(t *testing.T) {
		store := createTestStore(t, service)
		areaRow := newTrafficRow("2024-03-01T09:00", 4, cells{"area": fixture.CreateArea(t, service.DB, store.Store, "Aisle 1").Name})

		assert.True(t, store.importRows(t, Traffic, areaRow).HasOnlyAreaTraffic)
		assert.False(t, store.importRows(t, Traffic, areaRow, validRow).HasOnlyAreaTraffic)
	})

	t.Run("a stored key is replaced", func(t *testing.T) {
		store := createTestStore(t, service)
		store.importRows(t, Traffic, validRow)

		store.importRows(t, Traffic, newTrafficRow("2024-03-01T09:00", 12))

		assert.EqualValues(t, 12, store.sumDay(t, "2024-03-01").Visitors)
	})

	t.Run("5-minute rows and a second door add up", func(t *testing.T) {
		store := createTestStore(t, service)
		store.importRows(t, Traffic, validRow)

		store.importRows(t, Traffic, newTrafficRow("2024-03-01T09:05", 2), newTrafficRow("2024-03-01T09:00", 3, cells{"sensor": "North door"}))

		assert.EqualValues(t, 15, store.sumDay(t, "2024-03-01").Visitors)
	})

	t.Run("replaceExisting deletes every sensor's records of a covered date", func(t *testing.T) {
		store := createTestStore(t, service)
		store.importRows(t, Traffic, newTrafficRow("2024-03-01T00:15", 5), newTrafficRow("2024-03-01T23:45", 3, cells{"sensor": "North door"}))

		replaceTraffic(t, store, validRow)

		assert.EqualValues(t, 10, store.sumDay(t, "2024-03-01").Visitors)
	})

	t.Run("replaceExisting keeps a date that only rejected rows cover", func(t *testing.T) {
		store := createTestStore(t, service)
		store.importRows(t, Traffic, newTrafficRow("2024-03-05T12:00", 7))

		replaceTraffic(t, store, validRow, invalidRow, newTrafficRow("2024-03-06T09:00", 1))

		assert.EqualValues(t, 7, store.sumDay(t, "2024-03-05").Visitors)
	})

	t.Run("replaceExisting with area rows keeps whole-store traffic", func(t *testing.T) {
		store := createTestStore(t, service)
		area := fixture.CreateArea(t, service.DB, store.Store, "Aisle 1")
		store.importRows(t, Traffic, validRow)

		replaceTraffic(t, store, newTrafficRow("2024-03-01T09:00", 4, cells{"area": area.Name}))

		assert.EqualValues(t, 10, store.sumDay(t, "2024-03-01").Visitors)
	})

	t.Run("a stored receipt number is rejected", func(t *testing.T) {
		store := createTestStore(t, service)
		store.importRows(t, POS, newPOSRow("A-1", cells{"total": "5"}))

		job := store.importRows(t, POS, newPOSRow("A-1", cells{"total": "6"}), newPOSRow("A-2", cells{"total": "1.50"}))

		assert.Equal(t, map[int]string{1: codeDuplicateReceipt}, getCodesByRow(job.Errors))
		assert.EqualValues(t, 6_500, store.sumDay(t, "2024-03-01").SalesThousandths)
	})

	t.Run("two stores can use the same receipt number", func(t *testing.T) {
		createTestStore(t, service).importRows(t, POS, newPOSRow("A-1", cells{"total": "5"}))

		job := createTestStore(t, service).importRows(t, POS, newPOSRow("A-1", cells{"total": "5"}))

		assert.Equal(t, 1, job.Accepted)
	})

	t.Run("a job counts its refunds", func(t *testing.T) {
		job := createTestStore(t, service).importRows(t, POS, newPOSRow("T1", cells{"total": "x"}), newPOSRow("T3", cells{"total": "-18.50"}))

		assert.Equal(t, 1, job.RefundCount)
	})

	t.Run("line items are stored with their receipt", func(t *testing.T) {
		store := createTestStore(t, service)

		store.importRows(t, POS, newPOSRow("A-1", cells{"sku": "MUG-01", "name": `Mug "XL", {blue}`, "qty": "2", "amount": "23.90"}))

		var linesJSON string
		require.NoError(t, service.DB.Raw("SELECT lines FROM transactions WHERE store_id = ?", store.ID).Scan(&linesJSON).Error)
		assert.JSONEq(t, `[{"sku": "MUG-01", "name": "Mug \"XL\", {blue}", "qty": 2, "amountThousandths": 23900}]`, linesJSON)
	})

	t.Run("four overlapping imports leave rollups equal to the raw sums", func(t *testing.T) {
		store := createTestStore(t, service)
		var imports errgroup.Group
		for sensor := range 4 {
			input := store.newImportInput(t, Traffic, lo.Times(600, func(minute int) cells {
				return newTrafficRow(fmt.Sprintf("2024-03-01T%02d:%02d", minute/60, minute%60), 1, cells{"sensor": sensor})
			})...)
			imports.Go(func() error {
				_, err := service.CreateImport(t.Context(), store.scope, uuid.New(), input)
				return err
			})
		}

		require.NoError(t, imports.Wait())

		assert.EqualValues(t, 2400, store.sumDay(t, "2024-03-01").Visitors)
	})
}
