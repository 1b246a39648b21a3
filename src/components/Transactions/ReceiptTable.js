import { useTranslation } from 'react-i18next';
import { DataTable, TextLink } from '@/common';
import { useReceiptColumns } from './useReceiptColumns';

/** Shows the loaded `receipts` of the infinite `query`, and loads more near the end. */
export default function ReceiptTable({
  store,
  receipts,
  query,
  hasSeveralDates,
  selectedId,
  refreshControl,
  onSelect,
}) {
  const { t } = useTranslation();
  const columns = useReceiptColumns({ store, hasSeveralDates, selectedId });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <DataTable
      isVirtualized
      columns={columns}
      rows={receipts}
      selectedKey={selectedId}
      listProps={{
        refreshControl,
        onEndReached: loadNextPage,
        onEndReachedThreshold: 2,
        ListFooterComponent: query.hasNextPage ? (
          <TextLink
            requiresNetwork
            label={t('transactions.showMore')}
            isLoading={query.isFetching}
            onPress={loadNextPage}
          />
        ) : null,
      }}
      onRowPress={onSelect}
    />
  );
}
