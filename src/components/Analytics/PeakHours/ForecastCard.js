import max from 'lodash/max';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardHeader,
  ChartLegend,
  Column,
  EmptyState,
  Note,
  QueryView,
  Skeleton,
} from '@/common';
import { useClockPolling } from '@/hooks/useClockPolling';
import { useFormat } from '@/hooks/useFormat';
import { useGetForecastQuery } from '@/store/analytics/analyticsApi';
import { getVisibleData } from '@/store/api/getVisibleData';
import ForecastChart from './ForecastChart';

const TOTAL_SIGNIFICANT_DIGIT_COUNT = 3;

function MissingHistory({
  forecast: { requiredHistoryDayCount, excludedStores },
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isBare
      icon="chart-timeline-variant"
      title={t('forecast.noHistoryTitle')}
      message={t('forecast.noHistoryMessage', {
        requiredDayCount: requiredHistoryDayCount,
        count: max(excludedStores.map(store => store.historyDayCount)) ?? 0,
      })}
    />
  );
}

function ForecastNotes({
  forecast: { recentErrorPercent, requiredHistoryDayCount, excludedStores },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="xs">
      <Note icon="target">
        {recentErrorPercent === null
          ? t('forecast.noRecentError')
          : t('forecast.recentError', {
              percent: format.percent(recentErrorPercent),
            })}
      </Note>
      <Note>{t('forecast.method')}</Note>
      {excludedStores.length > 0 && (
        <Note tone="warning">
          {t('forecast.excludedStores', {
            count: excludedStores.length,
            name: excludedStores[0].name,
            requiredDayCount: requiredHistoryDayCount,
          })}
        </Note>
      )}
    </Column>
  );
}

export default function ForecastCard({ storeIds }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetForecastQuery({ storeIds }, useClockPolling());
  const forecast = getVisibleData(query);
  const isReady = forecast?.status === 'ready';

  return (
    <Card testID="forecast">
      <CardHeader
        title={t('forecast.title')}
        subtitle={
          isReady &&
          t('forecast.subtitle', {
            dates: format.dateRange({
              from: forecast.points[0].date,
              to: forecast.points.at(-1).date,
            }),
            count: Number(
              forecast.totalVisitors.toPrecision(TOTAL_SIGNIFICANT_DIGIT_COUNT),
            ),
          })
        }
      >
        {isReady && (
          <ChartLegend
            items={[
              { mark: 'line', label: t('forecast.line') },
              { mark: 'band', label: t('forecast.band') },
            ]}
          />
        )}
      </CardHeader>
      <QueryView isBare query={query} skeleton={<Skeleton height={160} />}>
        {() =>
          isReady ? (
            <>
              <ForecastChart forecast={forecast} />
              <ForecastNotes forecast={forecast} />
            </>
          ) : (
            <MissingHistory forecast={forecast} />
          )
        }
      </QueryView>
    </Card>
  );
}
