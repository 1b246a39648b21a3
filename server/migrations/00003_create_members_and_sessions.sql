-- +goose Up
CREATE TABLE members (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    email          text NOT NULL,
    password_hash  bytea,
    role           text NOT NULL CHECK (role IN ('admin', 'analyst', 'storeManager')),
    can_view_video boolean NOT NULL,
    created_at     timestamptz NOT NULL DEFAULT now(),
    UNIQUE (org_id, email)
);

CREATE TABLE member_stores (
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    store_id  uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    PRIMARY KEY (member_id, store_id)
);
CREATE INDEX member_stores_store_id_idx ON member_stores (store_id);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    member_id  uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_member_id_idx ON sessions (member_id);

-- +goose Down
DROP TABLE sessions, member_stores, members;
