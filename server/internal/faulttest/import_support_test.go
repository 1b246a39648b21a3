package faulttest_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"floorsight/server/internal/apitest"
)

// importRowCount rows of 15 minutes span about ten days.
const importRowCount = 1000

// newImportInput returns an import of one visitor, or one receipt of 1.00, per quarter hour
// from 2024-01-25 plus dayOffset. Different offsets give different record keys.
func newImportInput(storeID, kind string, dayOffset int) apitest.Object {
	start := time.Date(2024, time.January, 25+dayOffset, 0, 0, 0, 0, time.UTC)
	rows := lo.Times(importRowCount, func(index int) apitest.Object {
		instant := start.Add(time.Duration(index) * 15 * time.Minute).Format(time.RFC3339)
		if kind == "pos" {
			return apitest.Object{"time": instant, "total": "1.00", "receiptNo": strconv.Itoa(dayOffset*importRowCount + index)}
		}
		return apitest.Object{"periodStart": instant, "visitorsIn": "1", "sensor": strconv.Itoa(dayOffset)}
	})
	return apitest.NewImportInput(storeID, kind, rows...)
}

// submitImport posts input without waiting for the response, which the fault under test may abort.
func submitImport(t *testing.T, admin apitest.Client, input apitest.Object) {
	t.Helper()
	request := admin.NewRequest(t, http.MethodPost, "/imports", input)
	go func() {
		if response, err := http.DefaultClient.Do(request); err == nil {
			_ = response.Body.Close()
		}
	}()
}

// blockRollups makes every import wait before it writes rollups, until the returned transaction ends.
func blockRollups(t *testing.T, db *gorm.DB) *gorm.DB {
	t.Helper()
	lockHolder := db.WithContext(t.Context()).Begin()
	require.NoError(t, lockHolder.Exec("LOCK TABLE store_metrics IN EXCLUSIVE MODE").Error)
	return lockHolder
}

// startImport submits a traffic import and returns its job's id.
func startImport(t *testing.T, admin apitest.Client, storeID string) string {
	t.Helper()
	submitImport(t, admin, newImportInput(storeID, "traffic", 0))
	var jobID string
	apitest.WaitUntil(t, "the import job exists", func() bool {
		jobID = admin.Get(t, "/imports").GetField("items.0.id").String()
		return jobID != ""
	})
	return jobID
}

// interruptImport calls injectFault while an import's transaction has written its raw rows but
// not its rollups, and returns the job's id.
func interruptImport(t *testing.T, db *gorm.DB, admin apitest.Client, storeID string, injectFault func()) string {
	t.Helper()
	lockHolder := blockRollups(t, db)
	defer lockHolder.Rollback()

	jobID := startImport(t, admin, storeID)
	apitest.WaitUntil(t, "the import waits for table store_metrics", func() bool {
		return queryInteger(t, db, `SELECT count(*) FROM pg_locks JOIN pg_database ON oid = database
			WHERE datname = current_database() AND relation = 'store_metrics'::regclass AND NOT granted`) > 0
	})
	injectFault()
	return jobID
}

// assertImportCompletes waits for the job of startImport, and asserts that it wrote each row once.
func assertImportCompletes(t *testing.T, db *gorm.DB, admin apitest.Client, jobID string) {
	t.Helper()
	assert.Equal(t, "done", admin.WaitForImport(t, jobID).GetField("status").String())
	assert.Equal(t, importRowCount, queryInteger(t, db, "SELECT count(*) FROM traffic_records"))
	assertRollupsEqualRawSums(t, db)
}

func assertRollupsEqualRawSums(t *testing.T, db *gorm.DB) {
	t.Helper()
	type periodSums struct {
		Granularity, StartDate                   string
		Visitors, Transactions, SalesThousandths int64
	}
	var rawSums, rollups []periodSums
	require.NoError(t, db.Raw(`
		SELECT granularity, date_trunc(granularity, local_time)::date AS start_date,
		       sum(visitors) AS visitors, sum(transactions) AS transactions, sum(sales_thousandths) AS sales_thousandths
		FROM metric_records, unnest(ARRAY['day', 'week', 'month']) AS granularity
		GROUP BY 1, 2`).Scan(&rawSums).Error)
	require.NoError(t, db.Table("store_metrics").Scan(&rollups).Error)
	assert.ElementsMatch(t, rawSums, rollups)
}

func queryInteger(t *testing.T, db *gorm.DB, query string) int {
	t.Helper()
	var value int
	require.NoError(t, db.Raw(query).Scan(&value).Error)
	return value
}
