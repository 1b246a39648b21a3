-- +goose Up
CREATE TABLE store_groups (
    id       uuid PRIMARY KEY,
    org_id   uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    name     text NOT NULL,
    name_key text NOT NULL,
    UNIQUE (org_id, name_key)
);

CREATE TABLE store_group_stores (
    group_id uuid NOT NULL REFERENCES store_groups ON DELETE CASCADE,
    store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    PRIMARY KEY (group_id, store_id)
);
CREATE INDEX store_group_stores_store_id_idx ON store_group_stores (store_id);

-- +goose Down
DROP TABLE store_group_stores, store_groups;
