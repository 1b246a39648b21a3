-- +goose Up

-- In both tables, local_time is the store's wall-clock time. The server computes it, so
-- PostgreSQL's time zone data never affects a figure. has_offset records whether the
-- source named an instant, which decides what a change of the store's time zone keeps.
CREATE TABLE traffic_records (
    store_id     uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    recorded_at  timestamptz NOT NULL,
    local_time   timestamp NOT NULL,
    visitors_in  integer NOT NULL CHECK (visitors_in >= 0),
    avg_dwell_ms integer CHECK (avg_dwell_ms >= 0),
    -- NULL is the whole store.
    area_id      uuid,
    has_offset   boolean NOT NULL,
    sensor       text NOT NULL,
    source       text NOT NULL CHECK (source IN ('import', 'api')),
    UNIQUE NULLS NOT DISTINCT (store_id, recorded_at, area_id, sensor),
    FOREIGN KEY (store_id, area_id) REFERENCES areas (store_id, id) ON DELETE CASCADE
);

CREATE TABLE transactions (
    id                bigint GENERATED ALWAYS AS IDENTITY,
    store_id          uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    occurred_at       timestamptz NOT NULL,
    local_time        timestamp NOT NULL,
    total_thousandths bigint NOT NULL CHECK (total_thousandths >= 0),
    item_count        integer CHECK (item_count >= 0),
    area_id           uuid,
    has_offset        boolean NOT NULL,
    receipt_no        text COLLATE "C" NOT NULL,
    register          text NOT NULL,
    -- [{sku, name, qty, amountThousandths}], or NULL for a receipt without line items.
    lines             jsonb,
    PRIMARY KEY (store_id, occurred_at, id),
    UNIQUE (store_id, receipt_no),
    FOREIGN KEY (store_id, area_id) REFERENCES areas (store_id, id) ON DELETE SET NULL (area_id)
);

-- +goose Down
DROP TABLE transactions, traffic_records;
