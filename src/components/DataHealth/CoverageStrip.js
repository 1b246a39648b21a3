import countBy from 'lodash/countBy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '@/common';
import styles, { dayStylesByStatus } from './styles';

const STATUSES = ['complete', 'partial', 'missing', 'closed', 'pending'];

export function CoverageLegend() {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.legend}>
      {STATUSES.map(status => (
        <Row key={status} gap={6}>
          <View style={styles.legendMark}>
            <View style={[styles.day, dayStylesByStatus[status]]} />
          </View>
          <Text variant="caption" color="textMuted">
            {t(`dataHealth.coverage.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** One bar per day, oldest first. Its shape repeats what its colour says. */
function CoverageStrip({ days }) {
  const { t } = useTranslation();
  const summary = Object.entries(countBy(days))
    .map(([status, count]) =>
      t('dataHealth.coverageCount', {
        count,
        status: t(`dataHealth.coverage.${status}`),
      }),
    )
    .join(', ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.strip}>
      {days.map((status, index) => (
        <View key={index} style={styles.daySlot}>
          <View style={[styles.day, dayStylesByStatus[status]]} />
        </View>
      ))}
    </View>
  );
}

export default memo(CoverageStrip);
