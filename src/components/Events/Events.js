import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  HeaderButton,
  ListSkeleton,
  Page,
  QueryView,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useClockPolling } from '@/hooks/useClockPolling';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import { useListEventsQuery } from '@/store/events/eventsApi';
import { filterBySearch } from '@/utils/search';
import EventEffectPanel from '../EventEffect/EventEffectPanel';
import EventFormDialog from '../EventForm/EventFormDialog';
import NoStores from '../StoreList/NoStores';
import EventList from './EventList';
import EventsToolbar from './EventsToolbar';

const NO_FILTERS = { type: null, selectionId: null, searchText: '' };

function filterEvents(events, { type, searchText }, selection) {
  const storeIds = new Set(selection.stores.map(store => store.id));
  return filterBySearch(events, searchText, event => event.name)
    .filter(event => !type || event.type === type)
    .filter(
      event => !selection.id || event.storeIds.some(id => storeIds.has(id)),
    );
}

export default function Events() {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const isFocused = useIsFocused();
  const query = useListEventsQuery(undefined, useClockPolling());
  const formDialog = useDisclosure();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedId, setSelectedId] = useState(null);
  const selection = useStoreSelection(filters.selectionId);

  const allEvents = query.data?.items;
  const hasEvents = allEvents?.length > 0;
  const hasStores = selection.stores.length > 0;
  const events = useMemo(
    () => filterEvents(allEvents ?? [], filters, selection),
    [allEvents, filters, selection],
  );
  const defaultEvent =
    events.find(event => event.status !== 'upcoming') ?? events[0];
  const selectedEvent =
    events.find(event => event.id === selectedId) ??
    (isWide ? defaultEvent : undefined);
  const hasPanel = selectedEvent && isFocused;

  const addButtonProps = {
    requiresNetwork: true,
    icon: 'plus',
    label: t('events.add'),
    onPress: formDialog.open,
  };

  function showCreatedEvent(event) {
    setFilters(NO_FILTERS);
    setSelectedId(event.id);
  }

  function renderContent() {
    if (!hasEvents && !hasStores) {
      return <NoStores />;
    }
    if (!hasEvents) {
      return (
        <EmptyState
          icon="calendar-star"
          tone="primary"
          title={t('events.emptyTitle')}
          message={t('events.emptyMessage')}
        >
          <Button {...addButtonProps} />
        </EmptyState>
      );
    }
    if (events.length === 0) {
      return (
        <EmptyState icon="magnify" title={t('events.noMatches')}>
          <Button
            variant="secondary"
            label={t('events.clearFilters')}
            onPress={() => setFilters(NO_FILTERS)}
          />
        </EmptyState>
      );
    }
    return (
      <EventList
        query={query}
        events={events}
        selectedId={selectedEvent?.id}
        onSelect={setSelectedId}
      />
    );
  }

  return (
    <>
      <Page
        query={query}
        isScrollable={events.length === 0}
        title={t('tabs.events')}
        subtitle={t('events.subtitle')}
        actions={hasEvents && <HeaderButton {...addButtonProps} />}
        toolbar={
          hasEvents && <EventsToolbar filters={filters} onChange={setFilters} />
        }
        panel={
          hasPanel && (
            <EventEffectPanel
              key={selectedEvent.id}
              event={selectedEvent}
              onEdit={() => setSelectedId(selectedEvent.id)}
              onClose={() => setSelectedId(null)}
            />
          )
        }
      >
        <QueryView
          fill={events.length > 0}
          query={query}
          skeleton={<ListSkeleton />}
        >
          {renderContent}
        </QueryView>
      </Page>
      {formDialog.isOpen && (
        <EventFormDialog onSave={showCreatedEvent} onClose={formDialog.close} />
      )}
    </>
  );
}
