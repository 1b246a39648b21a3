import { useTranslation } from 'react-i18next';
import { Note } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

/** Names the comparison day and, on a running day, the times up to which it is counted. */
export default function ComparisonNote({
  dashboard: { comparisonDate, cutoffs },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.date(comparisonDate, 'long');

  function describeComparison() {
    if (!cutoffs) {
      return t('dashboard.comparedWith', { date });
    }
    const trafficTime = format.clockTime(cutoffs.traffic.time);
    const salesTime = format.clockTime(cutoffs.receipts.time);
    return trafficTime === salesTime
      ? t('dashboard.comparedUpTo', { date, time: trafficTime })
      : t('dashboard.comparedUpToEach', { date, trafficTime, salesTime });
  }

  return <Note style={styles.comparisonNote}>{describeComparison()}</Note>;
}
