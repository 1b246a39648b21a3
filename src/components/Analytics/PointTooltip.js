import { useTranslation } from 'react-i18next';
import { ChartTooltip } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { formatBucket, getPointChange } from './series';

/** The tooltip of one of `pairPoints(trend)`. `marks` names the marks of both series. */
export default function PointTooltip({
  trend: { currency, params },
  point,
  changeUnit,
  marks,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ChartTooltip
      title={t(`metrics.${params.metric}`)}
      change={{ value: getPointChange(point, changeUnit), unit: changeUnit }}
      note={point.isPartial && t(`analytics.partial.${params.granularity}`)}
      rows={[point, point.comparison].map((bucket, index) => ({
        mark: marks[index],
        label: bucket
          ? formatBucket(bucket, format)
          : t('analytics.noMatchingDate'),
        value: format.metric(bucket?.value, params.metric, currency),
      }))}
    />
  );
}
