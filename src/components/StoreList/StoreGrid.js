import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, QueryList, Row } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { isRecentResponse } from '@/hooks/useClockPolling';
import { useNow } from '@/hooks/useNow';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { getLocalDate } from '@/utils/dates';
import { filterBySearch } from '@/utils/search';
import ChainSummary from './ChainSummary';
import { sortStores } from './sortStores';
import StoreCard from './StoreCard';
import { useColumnCount } from './useColumnCount';

export default function StoreGrid({
  query,
  overview,
  hasSharedDate,
  group,
  searchText,
  sortKey,
}) {
  const { t } = useTranslation();
  const { cardGap, pagePadding } = useBreakpoint();
  const { groups } = useStoreDirectory();
  const columnCount = useColumnCount();
  const now = useNow();
  const { items: stores, summary } = overview;

  const rows = useMemo(
    () =>
      chunk(
        sortStores(
          filterBySearch(stores, searchText, store => store.name),
          sortKey,
          summary.currency,
        ),
        columnCount,
      ),
    [columnCount, searchText, sortKey, stores, summary.currency],
  );
  // A cached response can be from an earlier day.
  const isToday = store => store.today >= getLocalDate(now, store.timeZone);
  const getGroupNames = store =>
    groups
      .filter(({ storeIds }) => storeIds.includes(store.id))
      .map(({ name }) => name)
      .join(' · ');

  const renderRow = ({ item: rowStores }) => (
    <Row gap={cardGap} align="stretch" style={{ paddingBottom: cardGap }}>
      {times(columnCount, index => {
        const store = rowStores[index];
        return (
          <Column key={index} fill>
            {store && (
              <StoreCard
                store={store}
                groupNames={getGroupNames(store)}
                isToday={isToday(store)}
                hasSharedDate={hasSharedDate}
                isRecent={isRecentResponse(overview, now)}
              />
            )}
          </Column>
        );
      })}
    </Row>
  );

  return (
    <Column fill style={{ marginBottom: -pagePadding }}>
      <QueryList
        query={query}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={
          stores.length > 1 && searchText === '' ? (
            <ChainSummary
              overview={overview}
              group={group}
              isToday={stores.every(isToday)}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('feedback.noMatches')} />
        }
      />
    </Column>
  );
}
