import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateStepper,
  ImportButton,
  IncompleteDaysNote,
  KpiGrid,
  LiveBadge,
  Page,
  PickerChip,
  QueryView,
  Row,
  Spacer,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { isRecentResponse, useClockPolling } from '@/hooks/useClockPolling';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { getVisibleData } from '@/store/api/getVisibleData';
import { useGetDashboardQuery } from '@/store/metrics/metricsApi';
import { getLocalDate } from '@/utils/dates';
import { getMetricChange } from '@/utils/metrics';
import AreaTableCard from '../AreaTable/AreaTableCard';
import { describeOpening } from '../StoreList/describeOpening';
import SilentFeedNote from '../StoreList/SilentFeedNote';
import ComparisonNote from './ComparisonNote';
import EmptyDay from './EmptyDay';
import HourlyTrafficCard from './HourlyTrafficCard';
import StoreLinks from './StoreLinks';
import StoreSetupButton from './StoreSetupButton';
import styles from './styles';

const COMPARISONS = ['previousWeek', 'previousYearSameWeekday'];

export default function DashboardPage({ store, selectedDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { isPhone, isWide, cardGap } = useBreakpoint();
  const now = useNow();
  const today = getLocalDate(now, store.timeZone);
  const date = selectedDate ?? today;
  const [compare, setCompare] = useState(COMPARISONS[0]);
  const query = useGetDashboardQuery(
    { id: store.id, date, compare },
    useClockPolling(),
  );
  const dashboard = getVisibleData(query);
  const isRecent = dashboard && isRecentResponse(dashboard, now);

  // Without a date, the screen follows the store's today past midnight.
  const selectDate = newDate =>
    navigation.setParams({ date: newDate === today ? undefined : newDate });

  const comparisonChip = (
    <PickerChip
      icon="compare-horizontal"
      title={t('dashboard.comparison')}
      options={COMPARISONS.map(value => ({
        value,
        label: t(`dashboard.comparisons.${value}`),
      }))}
      value={compare}
      onChange={setCompare}
    />
  );
  const comparisonNote = dashboard?.hasData && (
    <ComparisonNote dashboard={dashboard} />
  );

  return (
    <Page
      query={query}
      title={store.name}
      badge={date === today && <LiveBadge />}
      subtitle={
        isRecent
          ? describeOpening({ ...store, opening: dashboard.opening }, t, format)
          : store.timeZone
      }
      actions={
        <>
          {isWide && <StoreLinks store={store} date={date} />}
          {!isPhone && dashboard?.hasData && (
            <ImportButton isIconOnly storeId={store.id} />
          )}
          <StoreSetupButton storeId={store.id} />
        </>
      }
      toolbar={
        <Row>
          <DateStepper
            value={date}
            today={today}
            style={isPhone ? styles.fill : styles.dateStepper}
            onChange={selectDate}
          />
          {!isPhone && comparisonChip}
          {isWide && <Spacer />}
          {isWide && comparisonNote}
        </Row>
      }
      onBack={navigation.goBack}
    >
      <QueryView query={query}>
        {() => (
          <>
            {isRecent && dashboard.date === today && (
              <SilentFeedNote feeds={dashboard} timeZone={store.timeZone} />
            )}
            {dashboard.hasData && (
              <KpiGrid
                totals={dashboard.totals}
                priorTotals={dashboard.comparisonTotals}
                currency={dashboard.currency}
                getChange={metric => getMetricChange(metric, dashboard)}
              />
            )}
            <IncompleteDaysNote
              count={dashboard.incompleteDayCount}
              storeIds={[store.id]}
              from={dashboard.date}
              to={dashboard.date}
            />
            {!isWide && comparisonNote}
            {!isWide && <StoreLinks store={store} date={date} />}
            {dashboard.hasData ? (
              <Row
                gap={cardGap}
                align="stretch"
                style={isWide ? styles.wideCards : styles.stackedCards}
              >
                <HourlyTrafficCard
                  dashboard={dashboard}
                  isToday={dashboard.date === today}
                />
                <AreaTableCard store={store} dashboard={dashboard} />
              </Row>
            ) : (
              <EmptyDay
                store={store}
                dashboard={dashboard}
                onSelectDate={selectDate}
              />
            )}
            {isPhone && dashboard.hasData && comparisonChip}
          </>
        )}
      </QueryView>
    </Page>
  );
}
