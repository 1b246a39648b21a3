import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, DataTable, DeltaLabel, Text, TextLink } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { EFFECT_METRICS } from './effects';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_STEP = 50;

export default function StoreEffectTable({ stores }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function createColumns(metric) {
    const formatActual = store =>
      format.metric(store[metric].actual, metric, store.currency);
    const getLift = store => store[metric].liftPercent;
    const valueColumn = {
      key: metric,
      title: t(`metrics.${metric}`),
      align: 'right',
    };
    if (isPhone) {
      return {
        ...valueColumn,
        getSortValue: getLift,
        renderCell: store => (
          <Column align="flex-end">
            <DeltaLabel value={getLift(store)} />
            <Text variant="caption" color="textMuted">
              {formatActual(store)}
            </Text>
          </Column>
        ),
      };
    }
    return [
      { ...valueColumn, renderCell: formatActual },
      {
        key: `${metric}Lift`,
        title: t(`effect.lift.${metric}`),
        align: 'right',
        flex: 1.2,
        getSortValue: getLift,
        renderCell: store => <DeltaLabel isPill value={getLift(store)} />,
      },
    ];
  }

  const nameColumn = {
    key: 'name',
    title: t('effect.store'),
    flex: 1.6,
    getSortValue: store => store.name,
    renderCell: store => (
      <Text variant="small" weight="medium" numberOfLines={2}>
        {store.name}
      </Text>
    ),
  };
  return (
    <Card isFlush>
      <DataTable
        columns={[nameColumn, ...EFFECT_METRICS.flatMap(createColumns)]}
        rows={stores}
        getRowKey={store => store.storeId}
        maxRowCount={rowCount}
      />
      {stores.length > rowCount && (
        <TextLink
          label={t('storePicker.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Card>
  );
}
