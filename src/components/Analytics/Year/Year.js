import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';
import { KpiGrid, Note, QueryView, TextLink, YearStepper } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useGetMetricsQuery } from '@/store/analytics/analyticsApi';
import { getVisibleData } from '@/store/api/getVisibleData';
import { getWholePeriod } from '@/utils/dateRanges';
import { getYear } from '@/utils/dates';
import { hasAnyTotal } from '@/utils/metrics';
import AnalyticsPage from '../AnalyticsPage';
import EmptyMetric from '../EmptyMetric';
import EmptyRange from '../EmptyRange';
import { buildSeriesFile } from '../exportFiles';
import { RangeChip } from '../FilterControls';
import ReportNotes from '../ReportNotes';
import { useAnalyticsFilters } from '../useAnalyticsFilters';
import MonthsCard from './MonthsCard';

const COMPARISON = 'previousYear';

function YearReport({ trend }) {
  const { metric: selectedMetric, changeFilters } = useAnalyticsFilters();
  const { current, comparison, params } = trend;
  const hasData = metric => current.totals[metric] !== null;
  return (
    <>
      <ReportNotes
        report={trend}
        comparisonFrom={comparison.from}
        incompleteDayCount={
          hasData('conversion') ? current.incompleteDayCount : 0
        }
      />
      <KpiGrid
        totals={current.totals}
        priorTotals={comparison.totals}
        currency={trend.currency}
        getChange={metric => ({ value: trend.changePercent[metric] })}
        selectedMetric={selectedMetric}
        onSelect={metric => changeFilters({ metric })}
      />
      {hasData(params.metric) ? (
        <MonthsCard trend={trend} />
      ) : (
        <EmptyMetric metric={params.metric} hasData={hasData} />
      )}
    </>
  );
}

export default function Year() {
  const { t } = useTranslation();
  const { isPhone, isWide } = useBreakpoint();
  const { params, metric, dates, today, selection, changeFilters } =
    useAnalyticsFilters();
  const query = useGetMetricsQuery({
    ...params,
    metric,
    granularity: 'month',
    compare: COMPARISON,
  });
  const trend = getVisibleData(query);
  const hasData = Boolean(trend) && hasAnyTotal(trend.current.totals);

  const wholeYear = getWholePeriod(dates.to, 'year');
  const wholeYearLink = !isEqual(dates, wholeYear) && (
    <TextLink
      icon="calendar-expand-horizontal-outline"
      label={t('year.showWholeYear', { year: getYear(dates.to) })}
      onPress={() => changeFilters({ range: wholeYear })}
    />
  );
  const hint = isWide && hasData && <Note>{t('year.hint')}</Note>;

  return (
    <AnalyticsPage
      query={query}
      hasData={hasData}
      controls={
        <>
          <YearStepper
            range={dates}
            today={today}
            onChange={range => changeFilters({ range })}
          />
          <RangeChip compare={COMPARISON} />
        </>
      }
      viewControls={!isPhone && (wholeYearLink || hint)}
      buildExportFile={report =>
        buildSeriesFile(report, {
          reportName: 'year',
          storesLabel: selection.label,
          changeUnit: 'percent',
          t,
        })
      }
    >
      {isPhone && wholeYearLink}
      <QueryView query={query}>
        {() =>
          hasData ? (
            <YearReport trend={trend} />
          ) : (
            <EmptyRange params={trend.params} />
          )
        }
      </QueryView>
    </AnalyticsPage>
  );
}
