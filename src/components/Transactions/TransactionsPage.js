import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListSkeleton, LiveBadge, Page, QueryView } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { getPageItems } from '@/store/api/getPageItems';
import { getVisibleData } from '@/store/api/getVisibleData';
import {
  useGetTransactionSummaryQuery,
  useListTransactionsInfiniteQuery,
} from '@/store/transactions/transactionsApi';
import NoReceipts from './NoReceipts';
import ReceiptPanel, { EmptyReceiptPanel } from './ReceiptPanel';
import ReceiptTable from './ReceiptTable';
import ReceiptToolbar from './ReceiptToolbar';
import ReceiptTotals from './ReceiptTotals';
import { useReceiptFilter } from './useReceiptFilter';

export default function TransactionsPage({ store, initialFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isWide } = useBreakpoint();
  const filter = useReceiptFilter(store, initialFilter);
  const listQuery = useListTransactionsInfiniteQuery(filter.params);
  const summaryQuery = useGetTransactionSummaryQuery(filter.params);
  const refreshControl = useRefreshControl({
    refetch: () => Promise.all([listQuery.refetch(), summaryQuery.refetch()]),
  });
  const summary = getVisibleData(summaryQuery);
  const listData = getVisibleData(listQuery);
  const receipts = useMemo(() => getPageItems(listData), [listData]);
  const [selectedId, setSelectedId] = useState(null);
  const selectedReceipt =
    receipts.find(({ id }) => id === selectedId) ??
    (isWide ? receipts[0] : undefined);

  // Below the wide breakpoint the panel is a modal, which would cover the next screen too.
  const panel =
    selectedReceipt && (isWide || isFocused) ? (
      <ReceiptPanel
        store={store}
        receipt={selectedReceipt}
        onClose={() => setSelectedId(null)}
      />
    ) : (
      isWide && <EmptyReceiptPanel />
    );

  return (
    <Page
      query={summaryQuery}
      isScrollable={false}
      title={t('transactions.title')}
      subtitle={store.name}
      badge={filter.params.to >= filter.today && <LiveBadge />}
      toolbar={
        <ReceiptToolbar
          store={store}
          filter={filter}
          registers={summary?.registers}
        />
      }
      panel={panel}
      onBack={navigation.goBack}
    >
      <QueryView fill query={listQuery} skeleton={<ListSkeleton />}>
        {() =>
          receipts.length === 0 ? (
            <NoReceipts store={store} filter={filter} />
          ) : (
            <Card isFlush fill>
              <ReceiptTotals summary={summary} currency={store.currency} />
              <ReceiptTable
                // A new filter starts at the top.
                key={JSON.stringify(filter.params)}
                store={store}
                receipts={receipts}
                query={listQuery}
                hasSeveralDates={
                  Boolean(filter.params.search) ||
                  filter.params.from !== filter.params.to
                }
                selectedId={selectedReceipt?.id}
                refreshControl={refreshControl}
                onSelect={({ id }) => setSelectedId(id)}
              />
            </Card>
          )
        }
      </QueryView>
    </Page>
  );
}
