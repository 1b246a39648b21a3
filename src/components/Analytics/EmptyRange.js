import max from 'lodash/max';
import { useTranslation } from 'react-i18next';
import { Button, DateRangeDialog, EmptyState, ImportButton } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useListStoresQuery } from '@/store/metrics/metricsApi';
import { getWholePeriod } from '@/utils/dateRanges';
import { addToDate } from '@/utils/dates';
import { useAnalyticsFilters } from './useAnalyticsFilters';

const LATEST_DAY_COUNT = 28;

/** The state of a report without any data between its `from` and `to`. */
export default function EmptyRange({
  params: { from, to, storeIds, currency },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const dialog = useDisclosure();
  const { segment, selection, range, today, changeFilters } =
    useAnalyticsFilters();
  const stores = useListStoresQuery({ storeIds, currency }).currentData?.items;
  const latestDate = max(stores?.map(store => store.latestDataDate));
  const hasOtherData =
    Boolean(latestDate) && (latestDate < from || latestDate > to);
  const selectRange = value => changeFilters({ range: value });

  function showLatestData() {
    selectRange(
      segment === 'year'
        ? getWholePeriod(latestDate, 'year')
        : { from: addToDate(latestDate, 1 - LATEST_DAY_COUNT), to: latestDate },
    );
  }

  return (
    <EmptyState
      illustration="period"
      title={t('feedback.noData')}
      message={t(
        hasOtherData ? 'analytics.emptyWithLatest' : 'analytics.empty',
        {
          dates: format.dateRange({ from, to }),
          latestDate: latestDate && format.date(latestDate),
        },
      )}
    >
      {hasOtherData && (
        <Button
          icon="calendar-arrow-left"
          label={t('analytics.showLatest')}
          onPress={showLatestData}
        />
      )}
      <Button
        variant="secondary"
        icon="calendar-range-outline"
        label={t('analytics.changeDates')}
        onPress={dialog.open}
      />
      <ImportButton
        storeId={
          selection.stores.length === 1 ? selection.stores[0].id : undefined
        }
      />
      {dialog.isOpen && (
        <DateRangeDialog
          value={range}
          today={today}
          onChange={selectRange}
          onClose={dialog.close}
        />
      )}
    </EmptyState>
  );
}
