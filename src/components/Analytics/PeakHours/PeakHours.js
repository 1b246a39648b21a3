import { useTranslation } from 'react-i18next';
import { Column, Note, QueryView, Row } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useGetPeakHoursQuery } from '@/store/analytics/analyticsApi';
import AnalyticsPage from '../AnalyticsPage';
import EmptyRange from '../EmptyRange';
import { RangeChip, ViewSwitch } from '../FilterControls';
import ReportNotes from '../ReportNotes';
import { useAnalyticsFilters } from '../useAnalyticsFilters';
import ForecastCard from './ForecastCard';
import HeatGridCard from './HeatGridCard';
import LostSalesCard from './LostSalesCard';
import styles from './styles';

const GRID_METRICS = ['traffic', 'sales', 'conversion'];

function PeakHoursReport({ report, metric }) {
  const { t } = useTranslation();
  const { isWide, cardGap } = useBreakpoint();
  const dailyTotalStoreCount = report.dailyTotalStoreIds.length;
  const gridCard = <HeatGridCard report={report} metric={metric} />;
  const forecastCard = <ForecastCard storeIds={report.params.storeIds} />;

  if (report.cells.length === 0) {
    return (
      <>
        {dailyTotalStoreCount > 0 ? (
          gridCard
        ) : (
          <EmptyRange params={report.params} />
        )}
        {forecastCard}
      </>
    );
  }

  const lostSalesCard = (
    <LostSalesCard lostSales={report.lostSales} currency={report.currency} />
  );
  return (
    <>
      <ReportNotes
        report={report}
        incompleteDayCount={
          report.lostSales.conversion === null ? 0 : report.incompleteDayCount
        }
      />
      {dailyTotalStoreCount > 0 && (
        <Note>
          {t('peakHours.dailyTotalsNote', { count: dailyTotalStoreCount })}
        </Note>
      )}
      {isWide ? (
        <Row gap={cardGap} align="flex-start">
          <Column fill gap={cardGap}>
            {gridCard}
            {forecastCard}
          </Column>
          <Column style={styles.sideColumn}>{lostSalesCard}</Column>
        </Row>
      ) : (
        <>
          {gridCard}
          {lostSalesCard}
          {forecastCard}
        </>
      )}
    </>
  );
}

export default function PeakHours() {
  const { t } = useTranslation();
  const { params, metric, changeFilters } = useAnalyticsFilters();
  const query = useGetPeakHoursQuery(params);
  const gridMetric = GRID_METRICS.includes(metric) ? metric : GRID_METRICS[0];

  return (
    <AnalyticsPage
      query={query}
      controls={<RangeChip />}
      viewControls={
        <ViewSwitch
          label={t('analytics.metric')}
          options={GRID_METRICS.map(value => ({
            value,
            label: t(`metrics.${value}`),
          }))}
          value={gridMetric}
          onChange={value => changeFilters({ metric: value })}
        />
      }
    >
      <QueryView query={query}>
        {report => <PeakHoursReport report={report} metric={gridMetric} />}
      </QueryView>
    </AnalyticsPage>
  );
}
