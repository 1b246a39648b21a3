-- +goose Up
CREATE TABLE import_jobs (
    id                    uuid PRIMARY KEY,
    org_id                uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    store_id              uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    -- Orders the history, since created_at can tie.
    sequence_number       bigint GENERATED ALWAYS AS IDENTITY,
    kind                  text NOT NULL CHECK (kind IN ('traffic', 'pos')),
    file_name             text NOT NULL,
    replace_existing      boolean NOT NULL,
    row_count             integer NOT NULL,
    status                text NOT NULL CHECK (status IN ('parsing', 'validating', 'writing', 'done', 'failed')),
    failure_code          text NOT NULL,
    accepted              integer NOT NULL,
    rejected              integer NOT NULL,
    refund_count          integer NOT NULL,
    first_date            date,
    last_date             date,
    has_only_area_traffic boolean NOT NULL,
    -- json, because jsonb refuses the NUL character that a rejected cell can hold.
    errors                json,
    created_at            timestamptz NOT NULL,
    queued_at             timestamptz NOT NULL DEFAULT now(),
    failed_attempt_count  integer NOT NULL DEFAULT 0
);
CREATE INDEX import_jobs_history_idx ON import_jobs (org_id, sequence_number);
CREATE INDEX import_jobs_store_id_idx ON import_jobs (store_id);
CREATE INDEX import_jobs_unfinished_idx ON import_jobs (queued_at) WHERE status NOT IN ('done', 'failed');

-- A job's rows, as the JSON array of its request. The transaction that finishes the job
-- deletes them.
CREATE TABLE import_payloads (
    job_id    uuid PRIMARY KEY REFERENCES import_jobs ON DELETE CASCADE,
    rows_json bytea NOT NULL
);
-- The server has compressed the value already.
ALTER TABLE import_payloads ALTER rows_json SET STORAGE EXTERNAL;

CREATE TABLE api_keys (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    name          text NOT NULL,
    secret_hash   bytea NOT NULL UNIQUE,
    secret_suffix text NOT NULL,
    created_at    timestamptz NOT NULL,
    last_used_at  timestamptz
);
CREATE INDEX api_keys_org_id_idx ON api_keys (org_id);

CREATE TABLE api_key_stores (
    api_key_id uuid NOT NULL REFERENCES api_keys ON DELETE CASCADE,
    store_id   uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    PRIMARY KEY (api_key_id, store_id)
);
CREATE INDEX api_key_stores_store_id_idx ON api_key_stores (store_id);

-- +goose Down
DROP TABLE api_key_stores, api_keys, import_payloads, import_jobs;
