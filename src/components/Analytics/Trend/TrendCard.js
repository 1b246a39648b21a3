import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChartLegend,
  Column,
  DeltaLabel,
  Row,
  Text,
  TrendChart,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { addToDate } from '@/utils/dates';
import { getMetricChange } from '@/utils/metrics';
import { useEventMarkers } from '../../EventMarkers/useEventMarkers';
import PointTooltip from '../PointTooltip';
import { formatBucket, pairPoints } from '../series';
import styles from './styles';

function getAxisDateStyle({ granularity, from, to }) {
  if (granularity === 'year') {
    return 'year';
  }
  if (granularity === 'month') {
    return 'shortMonthYear';
  }
  return to < addToDate(from, 1, 'year') ? 'dayMonth' : 'medium';
}

export default function TrendCard({ trend }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, isWide } = useBreakpoint();
  const { current, comparison, currency, params } = trend;
  const { metric, granularity } = params;
  const markerProps = useEventMarkers(params.storeIds, current);
  const points = pairPoints(trend);
  const change = getMetricChange(metric, trend);
  const axisDateStyle = getAxisDateStyle(params);
  const formatValue = value => format.metric(value, metric, currency);
  const describePoint = point =>
    point && `${formatValue(point.value)}, ${formatBucket(point, format)}`;

  const legend = (
    <ChartLegend
      items={[
        { mark: 'line', label: format.dateRange(current) },
        { mark: 'comparisonLine', label: format.dateRange(comparison) },
        points.some(point => point.isPartial && point.value !== null) && {
          mark: 'ring',
          label: t(`analytics.partial.${granularity}`),
        },
      ].filter(Boolean)}
    />
  );

  return (
    <Card style={styles.chartCard}>
      <Row wrap justify="space-between">
        <Column accessible testID="trend-total" style={styles.shrinking}>
          <Text variant="caption" weight="medium" color="textMuted">
            {t(`metrics.${metric}`)}
          </Text>
          <Row wrap gap={null} style={styles.total}>
            <Text variant={isPhone ? 'value' : 'display'}>
              {formatValue(current.totals[metric])}
            </Text>
            <DeltaLabel isPill {...change} />
            {comparison.totals[metric] !== null && (
              <Text variant="small" color="textMuted">
                {t('comparison.versus', {
                  value: formatValue(comparison.totals[metric]),
                })}
              </Text>
            )}
          </Row>
        </Column>
        {isWide && legend}
      </Row>
      <TrendChart
        {...markerProps}
        summary={t('trend.summary', {
          metric: t(`metrics.${metric}`),
          dates: format.dateRange(current),
          highest: describePoint(maxBy(points, 'value')),
          lowest: describePoint(minBy(points, 'value')),
        })}
        minHeight={isPhone ? 230 : 280}
        values={points.map(point => point.value)}
        comparisonValues={comparison.points.map(point => point.value)}
        hasRing={index => points[index].isPartial}
        formatTick={value => format.compactMetric(value, metric, currency)}
        getLabel={index => format.date(points[index].date, axisDateStyle)}
        renderTooltip={index => (
          <PointTooltip
            trend={trend}
            point={points[index]}
            changeUnit={change.unit}
            marks={['line', 'comparisonLine']}
          />
        )}
      />
      {!isWide && legend}
    </Card>
  );
}
