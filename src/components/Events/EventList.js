import { FlashList } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { useMemo } from 'react';
import { Card } from '@/common';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import EventRow from './EventRow';

const LIFT_BATCH_SIZE = 10;
const NO_POSITION_KEEPING = { disabled: true };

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
  const refreshControl = useRefreshControl(query);
  const allEvents = query.data.items;
  // The batches ignore the filters, so that filtering reuses the lifts that are loaded.
  const batchIdsByEventId = useMemo(
    () => groupLiftRequests(allEvents),
    [allEvents],
  );
  return (
    <Card isFlush fill>
      <FlashList
        data={events}
        keyExtractor={event => event.id}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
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
