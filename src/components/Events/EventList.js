import chunk from 'lodash/chunk';
import { useMemo } from 'react';
import { Card, QueryList } from '@/common';
import EventRow from './EventRow';

const LIFT_BATCH_SIZE = 10;

/** Maps each ended event's id to the ids whose lifts are requested together with its own. */
function groupLiftRequests(events) {
  const endedIds = events
    .filter(event => event.status === 'ended')
    .map(event => event.id);
  return new Map(
    chunk(endedIds, LIFT_BATCH_SIZE).flatMap(batchIds =>
      batchIds.map(id => [id, batchIds]),
    ),
  );
}

/** Lists `events`, a subset of `query`'s items. */
export default function EventList({ query, events, selectedId, onSelect }) {
  const allEvents = query.data.items;
  // The batches ignore the filters, so that filtering reuses the lifts that are loaded.
  const batchIdsByEventId = useMemo(
    () => groupLiftRequests(allEvents),
    [allEvents],
  );
  return (
    <Card isFlush fill>
      <QueryList
        query={query}
        data={events}
        keyExtractor={event => event.id}
        renderItem={({ item: event }) => (
          <EventRow
            event={event}
            liftBatchIds={batchIdsByEventId.get(event.id)}
            isSelected={event.id === selectedId}
            onPress={() => onSelect(event.id)}
          />
        )}
      />
    </Card>
  );
}
