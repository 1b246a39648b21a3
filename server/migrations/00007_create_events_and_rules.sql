-- +goose Up
CREATE TABLE events (
    id        uuid PRIMARY KEY,
    org_id    uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    name      text NOT NULL,
    type      text NOT NULL CHECK (type IN ('promotion', 'weather', 'local', 'holiday', 'other')),
    starts_at timestamptz NOT NULL,
    ends_at   timestamptz NOT NULL CHECK (ends_at > starts_at),
    time_zone text NOT NULL
);
CREATE INDEX events_org_id_starts_at_idx ON events (org_id, starts_at);

CREATE TABLE event_stores (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
    PRIMARY KEY (event_id, store_id)
);
CREATE INDEX event_stores_store_id_idx ON event_stores (store_id);

-- An event needs a store, so the deletion of its last store cascades to it. The lock makes
-- the second of two concurrent store deletions see the first.
-- +goose StatementBegin
CREATE FUNCTION delete_events_of_last_store() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM events
    WHERE id IN (SELECT event_id FROM event_stores WHERE store_id = OLD.id)
    ORDER BY id FOR UPDATE;

    DELETE FROM events
    WHERE id IN (SELECT event_id FROM event_stores WHERE store_id = OLD.id)
      AND NOT EXISTS (SELECT FROM event_stores WHERE event_id = events.id AND store_id <> OLD.id);
    RETURN OLD;
END $$;
-- +goose StatementEnd
CREATE TRIGGER delete_events_of_last_store BEFORE DELETE ON stores
    FOR EACH ROW EXECUTE FUNCTION delete_events_of_last_store();

CREATE TABLE recommendation_rules (
    id        uuid PRIMARY KEY,
    org_id    uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    kind      text NOT NULL CHECK (kind IN ('highTrafficLowConversion', 'dwellDrop', 'eventLift')),
    threshold double precision NOT NULL CHECK (threshold >= 0),
    enabled   boolean NOT NULL,
    UNIQUE (org_id, kind)
);

-- +goose Down
DROP FUNCTION delete_events_of_last_store CASCADE;
DROP TABLE recommendation_rules, event_stores, events;
