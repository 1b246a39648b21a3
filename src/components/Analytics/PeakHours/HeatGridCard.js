import { useTranslation } from 'react-i18next';
import { Card, CardHeader, HeatLegend } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { createHeatScale } from '@/utils/heatScale';
import EmptyMetric from '../EmptyMetric';
import HeatCell from './HeatCell';
import HeatGrid from './HeatGrid';

/** An average from this size on is shown without its decimal. */
const MIN_WHOLE_VALUE = 10;

export default function HeatGridCard({
  report: { hours, cells, currency, lostSales, dailyTotalStoreIds },
  metric,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasData = candidate => cells.some(cell => cell[candidate] !== null);
  if (!hasData(metric)) {
    const dailyTotalsTexts = dailyTotalStoreIds.length > 0 && {
      title: t('peakHours.dailyTotalsTitle'),
      message: t('peakHours.dailyTotalsMessage', {
        count: dailyTotalStoreIds.length,
      }),
    };
    return (
      <EmptyMetric metric={metric} hasData={hasData} {...dailyTotalsTexts} />
    );
  }

  const scale = createHeatScale(
    cells.map(cell => cell[metric]),
    { startsAtZero: false },
  );
  // Only the legend has room for the currency symbol.
  const formatCellValue = value =>
    format.compactMetric(
      metric !== 'conversion' && value >= MIN_WHOLE_VALUE
        ? Math.round(value)
        : value,
      metric,
    );

  return (
    <Card testID="heat-grid">
      <CardHeader
        title={t('peakHours.gridTitle', { metric: t(`metrics.${metric}`) })}
        subtitle={t(`peakHours.gridSubtitles.${metric}`)}
      >
        <HeatLegend
          scale={scale}
          formatValue={bound => format.compactMetric(bound, metric, currency)}
        />
      </CardHeader>
      <HeatGrid
        hours={hours}
        cells={cells}
        renderCell={cell => (
          <HeatCell
            cell={cell}
            text={formatCellValue(cell[metric])}
            heatColors={
              cell[metric] === null ? undefined : scale.getColors(cell[metric])
            }
            lossRank={
              lostSales.hours.findIndex(
                ({ weekday, hour }) =>
                  weekday === cell.weekday && hour === cell.hour,
              ) + 1
            }
          />
        )}
      />
    </Card>
  );
}
