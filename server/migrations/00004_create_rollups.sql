-- +goose Up

-- Traffic records and receipts in the one shape from which the rollups are summed.
CREATE VIEW metric_records AS
SELECT store_id, area_id, recorded_at, local_time, true AS is_traffic,
       visitors_in AS visitors,
       CASE WHEN avg_dwell_ms IS NULL THEN 0 ELSE visitors_in END AS dwell_visitors,
       visitors_in::bigint * coalesce(avg_dwell_ms, 0) AS dwell_ms,
       0 AS transactions,
       0::bigint AS sales_thousandths
FROM traffic_records
UNION ALL
SELECT store_id, area_id, occurred_at, local_time, false, 0, 0, 0::bigint, 1, total_thousandths
FROM transactions;

CREATE TYPE granularity AS ENUM ('day', 'week', 'month');

-- A store's sums for each day, week and month with data. figure.Sums describes the columns.
CREATE TABLE store_metrics (
    store_id                   uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    granularity                granularity NOT NULL,
    start_date                 date NOT NULL,
    visitors                   bigint NOT NULL,
    dwell_visitors             bigint NOT NULL,
    dwell_ms                   bigint NOT NULL,
    sales_thousandths          bigint NOT NULL,
    complete_visitors          bigint NOT NULL,
    complete_sales_thousandths bigint NOT NULL,
    transactions               integer NOT NULL,
    complete_transactions      integer NOT NULL,
    traffic_day_count          integer NOT NULL,
    receipt_day_count          integer NOT NULL,
    incomplete_day_count       integer NOT NULL,
    PRIMARY KEY (store_id, granularity, start_date)
);

CREATE TABLE area_metrics (
    LIKE store_metrics,
    area_id uuid NOT NULL,
    PRIMARY KEY (store_id, granularity, start_date, area_id),
    FOREIGN KEY (store_id, area_id) REFERENCES areas (store_id, id) ON DELETE CASCADE
);

-- A store-day by time of day. rollup/bucket.go defines the encoding of the bucket lists.
CREATE TABLE intraday_metrics (
    store_id        uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    local_date      date NOT NULL,
    last_traffic_at timestamptz,
    last_receipt_at timestamptz,
    hours           bytea NOT NULL,
    quarter_hours   bytea NOT NULL,
    PRIMARY KEY (store_id, local_date)
);
ALTER TABLE intraday_metrics ALTER hours SET STORAGE MAIN, ALTER quarter_hours SET STORAGE MAIN;
CREATE INDEX intraday_metrics_traffic_idx ON intraday_metrics (store_id, local_date) WHERE last_traffic_at IS NOT NULL;
CREATE INDEX intraday_metrics_receipt_idx ON intraday_metrics (store_id, local_date) WHERE last_receipt_at IS NOT NULL;

-- +goose Down
DROP TABLE intraday_metrics, area_metrics, store_metrics;
DROP TYPE granularity;
DROP VIEW metric_records;
