import { useTranslation } from 'react-i18next';
import {
  Card,
  CardHeader,
  Column,
  DataTable,
  DeltaLabel,
  QueryView,
  Skeleton,
} from '@/common';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { useGetControlEffectQuery } from '@/store/events/eventsApi';
import { EFFECT_METRICS } from './effects';

const TABLE_HEIGHT = 134;

/** Sets the event's lift beside that of the member's other stores over the same hours. */
export default function ControlComparison({ report }) {
  const { t } = useTranslation();
  const otherStoreCount =
    useStoreDirectory().stores.length - report.stores.length;
  const hasOtherStores = otherStoreCount > 0;
  const query = useGetControlEffectQuery(
    { id: report.event.id, currency: report.currency },
    { skip: !hasOtherStores },
  );
  if (!hasOtherStores) {
    return null;
  }

  const createColumn = (key, getValue, unit) => ({
    key,
    title: t(`effect.control.${key}`),
    align: 'right',
    renderCell: metric => <DeltaLabel value={getValue(metric)} unit={unit} />,
  });
  const createColumns = control => [
    {
      key: 'metric',
      title: t('effect.control.lift'),
      flex: 0.9,
      renderCell: metric => t(`metrics.${metric}`),
    },
    createColumn('eventStores', metric => report[metric].liftPercent),
    createColumn('otherStores', metric => control[metric].liftPercent),
    {
      ...createColumn(
        'difference',
        metric => control[metric].differencePoints,
        'points',
      ),
      flex: 1.2,
    },
  ];
  return (
    <Column gap="sm" testID="control-comparison">
      <CardHeader
        title={t('effect.control.title')}
        subtitle={t('effect.control.subtitle', { count: otherStoreCount })}
      />
      <QueryView
        isBare
        query={query}
        skeleton={<Skeleton height={TABLE_HEIGHT} />}
      >
        {control => (
          <Card isFlush>
            <DataTable
              columns={createColumns(control)}
              rows={EFFECT_METRICS}
              getRowKey={metric => metric}
            />
          </Card>
        )}
      </QueryView>
    </Column>
  );
}
