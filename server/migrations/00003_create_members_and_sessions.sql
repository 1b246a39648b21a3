-- +goose Up
CREATE TABLE members (
    id             uuid PRIMARY KEY,
    org_id         uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    email          text NOT NULL,
    -- NULL until the invitation is redeemed.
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

-- The invitation code of an invited member, or the reset code of an active one.
CREATE TABLE one_time_codes (
    member_id  uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    purpose    text NOT NULL CHECK (purpose IN ('invitation', 'passwordReset')),
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    is_sent    boolean NOT NULL
);

-- +goose Down
DROP TABLE one_time_codes, sessions, member_stores, members;
