import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Sparkline, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

export default function HourlySparkline({
  store: { hourlyPoints, hasDailyTotalsOnly, cutoffs },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  // The hour that holds the cutoff is unfinished, and would look like a drop.
  const firstUnfinishedHour = parseInt(cutoffs.traffic.time, 10);
  const values = hourlyPoints.map(point =>
    point.hour < firstUnfinishedHour ? point.value : null,
  );
  const comparisonValues = hourlyPoints.map(point => point.comparisonValue);

  if (
    hasDailyTotalsOnly ||
    [...values, ...comparisonValues].every(value => value === null)
  ) {
    return (
      <Card isInset style={styles.noDataBox}>
        <Text variant="caption" color="textMuted">
          {t(
            hasDailyTotalsOnly
              ? 'stores.dailyTotalsOnly'
              : 'stores.noHourlyTraffic',
          )}
        </Text>
      </Card>
    );
  }
  const captions = [
    format.hour(hourlyPoints[0].hour),
    t('stores.trafficByHour'),
    format.hour(hourlyPoints.at(-1).hour + 1),
  ];
  return (
    <Column>
      <Sparkline
        values={values}
        comparisonValues={comparisonValues}
        height={isPhone ? 40 : 66}
      />
      {!isPhone && (
        <Row aria-hidden justify="space-between">
          {captions.map((caption, index) => (
            <Text key={index} variant="caption" color="textMuted">
              {caption}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}
