import max from 'lodash/max';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge, InlineBar, Row, Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

/** Returns the `DataTable` columns for a dashboard's `areas`. */
export function useAreaColumns(areas, hasLowConversion) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const maxConversion = max(areas.map(area => area.totals.conversion));

  const createMetricColumn = (
    metric,
    width,
    title = t(`metrics.${metric}`),
  ) => ({
    key: metric,
    title,
    width: hasLargeText ? undefined : width,
    align: 'right',
    getSortValue: area => area.totals[metric],
    renderCell: area => format.metric(area.totals[metric], metric),
  });

  return {
    nameColumn: {
      key: 'name',
      title: t('areas.area'),
      getSortValue: area => area.name,
      renderCell: area => (
        <Row fill wrap style={styles.nameCell}>
          <Text
            variant="small"
            weight="medium"
            numberOfLines={2}
            style={styles.name}
          >
            {area.name}
          </Text>
          {hasLowConversion(area) && (
            <Badge
              tone="negative"
              icon="alert-outline"
              label={t('areaTable.low')}
            />
          )}
        </Row>
      ),
    },
    middleColumns: [
      createMetricColumn('traffic', 76),
      createMetricColumn('avgDwellSec', 70, t('areas.dwell')),
      createMetricColumn('transactions', 108),
    ],
    conversionColumn: {
      ...createMetricColumn('conversion', 108),
      renderCell: area => (
        <>
          {area.totals.conversion !== null && (
            <InlineBar
              fraction={area.totals.conversion / maxConversion}
              color={hasLowConversion(area) ? 'negative' : 'brand'}
              style={styles.bar}
            />
          )}
          <Text
            variant="small"
            weight="semiBold"
            align="right"
            style={styles.conversion}
          >
            {format.percent(area.totals.conversion)}
          </Text>
        </>
      ),
    },
  };
}
