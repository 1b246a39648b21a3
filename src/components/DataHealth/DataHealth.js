import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton, QueryView } from '@/common';
import { useClockPolling } from '@/hooks/useClockPolling';
import { useListDataHealthQuery } from '@/store/dataHealth/dataHealthApi';
import ManagePage from '../Manage/ManagePage';
import NoStores from '../StoreList/NoStores';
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
            <NoStores />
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
