import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardHeader,
  ChartLegend,
  ChartTooltip,
  Column,
  SegmentedControl,
  TrendChart,
} from '@/common';
import { useFormat } from '@/hooks/useFormat';
import DayDividers from './DayDividers';
import styles from './styles';

const CHART_HEIGHT = 176;

/** Charts one of `metrics` against its baseline. */
export default function EffectChart({ report, metrics }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedMetric, setSelectedMetric] = useState();
  const metric = metrics.includes(selectedMetric) ? selectedMetric : metrics[0];
  const points = metric === 'sales' ? report.salesPoints : report.trafficPoints;
  const isHourly = points[0].hour !== undefined;
  const title = t(`effect.chart.${isHourly ? 'byHour' : 'byDay'}.${metric}`);
  const formatValue = value => format.metric(value, metric, report.currency);
  const listSeries = ({ actual, baseline }) => [
    { mark: 'line', label: t('effect.during'), value: formatValue(actual) },
    {
      mark: 'comparisonLine',
      label: t('effect.baseline'),
      value: formatValue(baseline),
    },
  ];
  const series = listSeries(report[metric]);

  function renderTooltip(index) {
    const point = points[index];
    const date = format.date(point.date, 'weekdayDayMonth');
    return (
      <ChartTooltip
        title={isHourly ? `${date}, ${format.hour(point.hour)}` : date}
        change={{ value: point.liftPercent }}
        rows={listSeries(point)}
      />
    );
  }

  return (
    <Column gap="sm">
      <CardHeader title={title}>
        {metrics.length > 1 && (
          <SegmentedControl
            label={t('effect.chart.metric')}
            options={metrics.map(value => ({
              value,
              label: t(`metrics.${value}`),
            }))}
            value={metric}
            onChange={setSelectedMetric}
          />
        )}
      </CardHeader>
      <TrendChart
        summary={[
          title,
          ...series.map(({ label, value }) => `${label}: ${value}`),
        ].join('. ')}
        minHeight={CHART_HEIGHT}
        values={points.map(point => point.actual)}
        comparisonValues={points.map(point => point.baseline)}
        formatTick={value =>
          format.compactMetric(value, metric, report.currency)
        }
        getLabel={index =>
          isHourly
            ? format.hour(points[index].hour)
            : format.date(points[index].date, 'dayMonth')
        }
        renderUnderlay={layout =>
          isHourly && <DayDividers layout={layout} points={points} />
        }
        renderTooltip={renderTooltip}
      />
      <Column align="center" style={isHourly && styles.hourlyLegend}>
        <ChartLegend items={series} />
      </Column>
    </Column>
  );
}
