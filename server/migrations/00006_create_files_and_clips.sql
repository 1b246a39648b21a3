-- +goose Up

-- A row is inserted before its bytes are written and deleted after they are removed, so
-- an interrupted process never leaves bytes that no row accounts for.
CREATE TABLE files (
    id           uuid PRIMARY KEY,
    -- NULL marks a deleted file whose bytes are still to be removed.
    store_id     uuid REFERENCES stores ON DELETE SET NULL,
    kind         text NOT NULL CHECK (kind IN ('floorPlan', 'clip')),
    is_complete  boolean NOT NULL,
    -- NULL once the file is attached to a store or a clip.
    expires_at   timestamptz,
    content_type text NOT NULL,
    size_bytes   bigint NOT NULL,
    duration_sec integer NOT NULL,
    width        integer NOT NULL,
    height       integer NOT NULL
);
CREATE INDEX files_store_id_idx ON files (store_id);
CREATE INDEX files_expires_at_idx ON files (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE clips (
    id          uuid PRIMARY KEY,
    store_id    uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    file_id     uuid NOT NULL UNIQUE REFERENCES files,
    camera      text NOT NULL,
    recorded_at timestamptz NOT NULL
);
CREATE INDEX clips_store_id_recorded_at_idx ON clips (store_id, recorded_at);

ALTER TABLE stores
    ADD COLUMN floor_plan_file_id uuid REFERENCES files,
    ADD COLUMN floor_plan_width   integer,
    ADD COLUMN floor_plan_height  integer;
CREATE INDEX stores_floor_plan_file_id_idx ON stores (floor_plan_file_id);

-- +goose Down
ALTER TABLE stores
    DROP COLUMN floor_plan_file_id,
    DROP COLUMN floor_plan_width,
    DROP COLUMN floor_plan_height;
DROP TABLE clips, files;
