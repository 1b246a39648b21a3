import { useTranslation } from 'react-i18next';
import { DataTable, DeltaLabel } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { getYear } from '@/utils/dates';

/** The figures of `points` with a row for each month, then `total`, a point without a date. */
export default function MonthRows({
  points,
  total,
  metric,
  currency,
  currentTitle,
  comparisonTitle,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOneYear = getYear(points[0].date) === getYear(points.at(-1).date);

  const columns = [
    {
      key: 'month',
      title: t('trend.granularities.month'),
      flex: 0.65,
      renderCell: point =>
        point === total
          ? t('export.total')
          : format.date(
              point.date,
              isOneYear ? 'shortMonth' : 'shortMonthYear',
            ),
    },
    {
      key: 'current',
      title: currentTitle,
      align: 'right',
      renderCell: point => format.metric(point.value, metric, currency),
    },
    {
      key: 'comparison',
      title: comparisonTitle,
      align: 'right',
      renderCell: point =>
        format.metric(point.comparison?.value, metric, currency),
    },
    {
      key: 'change',
      title: t('analytics.change'),
      flex: 0.8,
      align: 'right',
      renderCell: point => <DeltaLabel value={point.changePercent} />,
    },
  ];
  return (
    <DataTable
      columns={columns}
      rows={[...points, total]}
      getRowKey={point => point.date ?? 'total'}
    />
  );
}
