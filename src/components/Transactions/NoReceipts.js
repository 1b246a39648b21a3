import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, EmptyState, ImportButton } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { getPageItems } from '@/store/api/getPageItems';
import { useListTransactionsInfiniteQuery } from '@/store/transactions/transactionsApi';
import { getLocalDate } from '@/utils/dates';
import styles from './styles';

function NoMatches({ filter }) {
  const { t } = useTranslation();

  function clearFilters() {
    filter.setSearchText('');
    filter.setRegister(undefined);
    filter.clearClip();
  }

  return (
    <EmptyState
      icon="magnify"
      title={t('transactions.noMatchesTitle')}
      message={t('transactions.noMatchesMessage')}
    >
      <Button
        variant="secondary"
        label={t('transactions.clearFilters')}
        onPress={clearFilters}
      />
    </EmptyState>
  );
}

function EmptyPeriod({ store, onSelectRange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [latestReceipt] = getPageItems(
    useListTransactionsInfiniteQuery({ storeId: store.id }).data,
  );
  const latestDate =
    latestReceipt && getLocalDate(latestReceipt.time, store.timeZone);

  return (
    <EmptyState
      illustration="period"
      title={t('feedback.noData')}
      message={t('transactions.emptyPeriod', { store: store.name })}
    >
      {latestDate && (
        <Button
          variant="secondary"
          icon="calendar-range-outline"
          label={t('transactions.goToDate', { date: format.date(latestDate) })}
          onPress={() => onSelectRange({ from: latestDate, to: latestDate })}
        />
      )}
      <ImportButton storeId={store.id} />
    </EmptyState>
  );
}

export default function NoReceipts({ store, filter }) {
  const { search, register, clipId } = filter.params;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.emptyContent}
    >
      {search || register || clipId ? (
        <NoMatches filter={filter} />
      ) : (
        <EmptyPeriod store={store} onSelectRange={filter.setRange} />
      )}
    </ScrollView>
  );
}
