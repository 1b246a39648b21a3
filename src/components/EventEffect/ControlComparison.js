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

const TABLE_HEIGHT = 178;

function LiftTable({ report, control }) {
  const { t } = useTranslation();
  const rows = [
    { id: 'eventStores', getValue: metric => report[metric].liftPercent },
    { id: 'otherStores', getValue: metric => control[metric].liftPercent },
    {
      id: 'difference',
      unit: 'points',
      getValue: metric => control[metric].differencePoints,
    },
  ];
  const columns = [
    {
      key: 'label',
      title: t('effect.control.lift'),
      renderCell: row => t(`effect.control.${row.id}`),
    },
    ...EFFECT_METRICS.map(metric => ({
      key: metric,
      title: t(`metrics.${metric}`),
      align: 'right',
      renderCell: row => (
        <DeltaLabel value={row.getValue(metric)} unit={row.unit} />
      ),
    })),
  ];
  return (
    <Card isFlush>
      <DataTable columns={columns} rows={rows} />
    </Card>
  );
}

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
        {control => <LiftTable report={report} control={control} />}
      </QueryView>
    </Column>
  );
}
