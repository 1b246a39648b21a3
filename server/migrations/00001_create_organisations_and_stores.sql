-- +goose Up
CREATE TABLE organisations (
    id         uuid PRIMARY KEY,
    hostname   text NOT NULL UNIQUE CHECK (hostname ~ '^[a-z0-9-]{3,40}$'),
    name       text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE stores (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    name          text NOT NULL,
    time_zone     text NOT NULL,
    currency      text NOT NULL,
    opening_hours jsonb NOT NULL DEFAULT '[]',
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX stores_org_id_idx ON stores (org_id);

CREATE TABLE areas (
    id       uuid PRIMARY KEY,
    store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    name     text NOT NULL,
    -- The name after trimming, Unicode normalisation and case folding.
    name_key text NOT NULL,
    type     text NOT NULL CHECK (type IN ('department', 'aisle', 'display')),
    rect     jsonb NOT NULL,
    UNIQUE (store_id, id),
    UNIQUE (store_id, name_key) DEFERRABLE
);

-- +goose Down
DROP TABLE areas, stores, organisations;
