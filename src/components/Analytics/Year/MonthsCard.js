import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardHeader,
  CardSection,
  ChartLegend,
  GroupedBarChart,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { getYear } from '@/utils/dates';
import PointTooltip from '../PointTooltip';
import { formatBucket, pairPoints } from '../series';
import MonthColumns, { ROW_TITLE_WIDTH } from './MonthColumns';
import MonthRows from './MonthRows';
import styles from './styles';

const MAX_COLUMN_COUNT = 12;

/** "2026", or "2025–2026" for a range that spans New Year. */
function formatYears({ from, to }) {
  return uniq([getYear(from), getYear(to)]).join('–');
}

export default function MonthsCard({ trend }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useBreakpoint();
  const { current, comparison, currency } = trend;
  const { metric } = trend.params;
  const points = pairPoints(trend);
  const bestPoint = maxBy(points, 'value');
  const hasRepeatedMonths = points.length > MAX_COLUMN_COUNT;
  const hasColumns = !hasRepeatedMonths && isWide;
  const MonthTable = hasColumns ? MonthColumns : MonthRows;

  const title = t('year.byMonth', { metric: t(`metrics.${metric}`) });
  const subtitle =
    points.filter(point => point.value !== null).length > 1 &&
    t('year.bestMonth', {
      month: formatBucket(bestPoint, format),
      value: format.metric(bestPoint.value, metric, currency),
    });
  const legendItems = [
    { mark: 'bar', label: formatYears(current) },
    points.some(point => point.isPartial) && {
      mark: 'partialBar',
      label: t('analytics.partial.month'),
    },
    { mark: 'comparisonBar', label: formatYears(comparison) },
  ];

  return (
    <Card isFlush style={styles.growing}>
      <CardSection style={styles.growing}>
        <CardHeader title={title} subtitle={subtitle}>
          <ChartLegend items={legendItems.filter(Boolean)} />
        </CardHeader>
        <GroupedBarChart
          summary={title}
          minHeight={200}
          axisWidth={hasColumns ? ROW_TITLE_WIDTH : undefined}
          values={points.map(point => point.value)}
          comparisonValues={comparison.points.map(point => point.value)}
          isPartial={index => points[index].isPartial}
          formatTick={value => format.compactMetric(value, metric, currency)}
          getLabel={index =>
            format.date(
              points[index].date,
              hasRepeatedMonths ? 'shortMonthYear' : 'shortMonth',
            )
          }
          renderTooltip={index => (
            <PointTooltip
              trend={trend}
              point={points[index]}
              changeUnit="percent"
              marks={['bar', 'comparisonBar']}
            />
          )}
        />
      </CardSection>
      <MonthTable
        points={points}
        total={{
          value: current.totals[metric],
          comparison: { value: comparison.totals[metric] },
          changePercent: trend.changePercent[metric],
        }}
        metric={metric}
        currency={currency}
        currentTitle={formatYears(current)}
        comparisonTitle={formatYears(comparison)}
      />
    </Card>
  );
}
