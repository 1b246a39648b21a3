import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeaderButton, LiveBadge, Page, QueryView } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useClockPolling } from '@/hooks/useClockPolling';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { ROUTES } from '@/navigation/routes';
import { selectFilters } from '@/store/filters/filtersSlice';
import { useListStoresQuery } from '@/store/metrics/metricsApi';
import {
  selectIsAdmin,
  selectOrganisation,
} from '@/store/session/sessionSlice';
import { findSharedDate } from './findSharedDate';
import NoStores from './NoStores';
import StoreGrid from './StoreGrid';
import StoreListSkeleton from './StoreListSkeleton';
import StoreListToolbar from './StoreListToolbar';

export default function StoreList({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const isAdmin = useSelector(selectIsAdmin);
  const organisation = useSelector(selectOrganisation);
  const { selectionId, currency } = useSelector(selectFilters);
  const { stores, groups } = useStoreDirectory();
  const today = findSharedDate(stores, useNow());
  const [searchText, setSearchText] = useState('');
  const [sortKey, setSortKey] = useState('sales');

  // Only a group filters this list; a single store selected in Analytics does not.
  const group = groups.find(({ id }) => id === selectionId);
  const storeIds = useMemo(() => group && [group.id], [group]);
  const query = useListStoresQuery({ storeIds, currency }, useClockPolling());

  const hasStores = stores.length > 0;

  return (
    <Page
      query={query}
      isScrollable={query.data?.items.length === 0}
      title={t('tabs.stores')}
      badge={hasStores && <LiveBadge />}
      subtitle={
        today
          ? `${organisation.name} · ${format.date(today, isPhone ? 'weekdayDayMonth' : 'full')}`
          : organisation.name
      }
      actions={
        isAdmin &&
        hasStores && (
          <HeaderButton
            requiresNetwork
            icon="plus"
            label={t('stores.add')}
            onPress={() => navigation.navigate(ROUTES.storeSetup)}
          />
        )
      }
      toolbar={
        stores.length > 1 && (
          <StoreListToolbar
            group={group}
            summary={query.data?.summary}
            searchText={searchText}
            sortKey={sortKey}
            onSearch={setSearchText}
            onSort={setSortKey}
          />
        )
      }
    >
      <QueryView fill query={query} skeleton={<StoreListSkeleton />}>
        {overview =>
          overview.items.length === 0 ? (
            <NoStores />
          ) : (
            <StoreGrid
              query={query}
              overview={overview}
              hasSharedDate={today !== null}
              group={group}
              searchText={searchText}
              sortKey={sortKey}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
