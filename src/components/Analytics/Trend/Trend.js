import { useTranslation } from 'react-i18next';
import { QueryView } from '@/common';
import { useGetMetricsQuery } from '@/store/analytics/analyticsApi';
import { getVisibleData } from '@/store/api/getVisibleData';
import { getMetricChange, hasAnyTotal } from '@/utils/metrics';
import AnalyticsPage from '../AnalyticsPage';
import EmptyMetric from '../EmptyMetric';
import EmptyRange from '../EmptyRange';
import { buildSeriesFile } from '../exportFiles';
import {
  ComparisonChip,
  MetricChip,
  RangeChip,
  ViewSwitch,
} from '../FilterControls';
import ReportNotes from '../ReportNotes';
import { useAnalyticsFilters } from '../useAnalyticsFilters';
import SalesDriversCard from './SalesDriversCard';
import TrendCard from './TrendCard';

const GRANULARITIES = ['day', 'week', 'month', 'year'];

function TrendReport({ trend }) {
  const { current, comparison, params } = trend;
  const hasData = metric => current.totals[metric] !== null;
  return (
    <>
      <ReportNotes
        report={trend}
        comparisonFrom={comparison.from}
        incompleteDayCount={
          params.metric === 'conversion' ? current.incompleteDayCount : 0
        }
      />
      {hasData(params.metric) ? (
        <TrendCard trend={trend} />
      ) : (
        <EmptyMetric metric={params.metric} hasData={hasData} />
      )}
      {hasData('sales') && <SalesDriversCard trend={trend} />}
    </>
  );
}

export default function Trend() {
  const { t } = useTranslation();
  const { params, metric, granularity, compare, selection, changeFilters } =
    useAnalyticsFilters();
  const query = useGetMetricsQuery({ ...params, metric, granularity, compare });
  const trend = getVisibleData(query);
  const hasData = Boolean(trend) && hasAnyTotal(trend.current.totals);

  return (
    <AnalyticsPage
      query={query}
      hasData={hasData}
      filterLabels={[t(`analytics.comparisons.${compare}`)]}
      controls={
        <>
          <MetricChip onChange={value => changeFilters({ metric: value })} />
          <RangeChip compare={compare} />
        </>
      }
      secondaryControls={<ComparisonChip />}
      viewControls={
        <ViewSwitch
          label={t('trend.granularity')}
          options={GRANULARITIES.map(value => ({
            value,
            label: t(`trend.granularities.${value}`),
          }))}
          value={granularity}
          onChange={value => changeFilters({ granularity: value })}
        />
      }
      buildExportFile={report =>
        buildSeriesFile(report, {
          reportName: 'trend',
          storesLabel: selection.label,
          changeUnit: getMetricChange(metric, report).unit,
          t,
        })
      }
    >
      <QueryView query={query}>
        {() =>
          hasData ? (
            <TrendReport trend={trend} />
          ) : (
            <EmptyRange params={trend.params} />
          )
        }
      </QueryView>
    </AnalyticsPage>
  );
}
