import kebabCase from 'lodash/kebabCase';
import min from 'lodash/min';
import { isMoneyMetric } from '@/utils/metrics';
import { getPointChange, pairPoints } from './series';

export function buildFileName(reportName, { from, to }) {
  return `floorsight-${kebabCase(reportName)}-${from}_${to}.csv`;
}

/** Returns the last date that the comparison total of the trend's metric includes. */
function getComparisonEnd({ comparison, cutoffs, params: { metric } }) {
  if (!cutoffs) {
    return comparison.to;
  }
  const { traffic, receipts } = cutoffs;
  if (metric === 'conversion') {
    return min([traffic.date, receipts.date]);
  }
  return metric === 'traffic' || metric === 'avgDwellSec'
    ? traffic.date
    : receipts.date;
}

/** Returns the CSV file of a trend: a row for each bucket, then the totals. */
export function buildSeriesFile(
  trend,
  { reportName, storesLabel, changeUnit, t },
) {
  const { current, comparison, currency } = trend;
  const { metric, granularity } = trend.params;
  const metricTitle = t(`export.metrics.${metric}`);
  const valueTitle = isMoneyMetric(metric)
    ? `${metricTitle} (${currency})`
    : metricTitle;

  const header = [
    t('storePicker.title'),
    t('dateRange.from'),
    t('dateRange.to'),
    valueTitle,
    t('export.comparisonFrom'),
    t('export.comparisonTo'),
    t('export.comparisonValue', { title: valueTitle }),
    t(`export.change.${changeUnit}`, { title: t(`metrics.${metric}`) }),
    t('export.note'),
  ];
  const pointRows = pairPoints(trend).map(point => [
    storesLabel,
    point.date,
    point.endDate,
    point.value,
    point.comparison?.date,
    point.comparison?.endDate,
    point.comparison?.value,
    getPointChange(point, changeUnit),
    point.isPartial ? t(`analytics.partial.${granularity}`) : null,
  ]);
  const totalRow = [
    t('export.total'),
    current.from,
    current.to,
    current.totals[metric],
    comparison.from,
    getComparisonEnd(trend),
    comparison.totals[metric],
    changeUnit === 'points'
      ? trend.conversionChangePoints
      : trend.changePercent[metric],
    null,
  ];

  return {
    fileName: buildFileName(`${reportName} ${metric}`, current),
    rows: [header, ...pointRows, totalRow],
  };
}
