import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListSkeleton, QueryView } from '@/common';
import { useClockPolling } from '@/hooks/useClockPolling';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useListDataHealthQuery } from '@/store/dataHealth/dataHealthApi';
import ManagePage from '../Manage/ManagePage';
import HealthTable from './HealthTable';
import StoreHealthDialog from './StoreHealthDialog';

function describeStores(stores, t) {
  if (stores.length === 0) {
    return t('dataHealth.subtitle');
  }
  const count = stores.filter(({ status }) => status !== 'complete').length;
  return count === 0
    ? t('dataHealth.allComplete')
    : t('dataHealth.needAttention', { count });
}

export default function DataHealth() {
  const { t } = useTranslation();
  const { openStoreScreen } = useAppNavigation();
  const query = useListDataHealthQuery(undefined, useClockPolling());
  const [selectedId, setSelectedId] = useState(null);
  const stores = query.data?.items ?? [];
  const selectedStore = stores.find(({ id }) => id === selectedId);

  return (
    <ManagePage
      query={query}
      isScrollable={stores.length === 0}
      subtitle={describeStores(stores, t)}
    >
      <QueryView fill query={query} skeleton={<ListSkeleton />}>
        {() =>
          stores.length > 0 ? (
            <HealthTable
              query={query}
              stores={stores}
              onSelect={({ id }) => setSelectedId(id)}
            />
          ) : (
            <EmptyState
              icon="pulse"
              tone="primary"
              title={t('dataHealth.emptyTitle')}
              message={t('dataHealth.emptyMessage')}
            >
              <Button
                requiresNetwork
                icon="plus"
                label={t('stores.add')}
                onPress={() => openStoreScreen(ROUTES.storeSetup)}
              />
            </EmptyState>
          )
        }
      </QueryView>
      {selectedStore && (
        <StoreHealthDialog
          store={selectedStore}
          onClose={() => setSelectedId(null)}
        />
      )}
    </ManagePage>
  );
}
