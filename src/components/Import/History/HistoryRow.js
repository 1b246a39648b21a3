import { useTranslation } from 'react-i18next';
import { CardSection, Row, Text, Touchable } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { getLocalDate } from '@/utils/dates';
import JobBadge from '../JobBadge';
import { useJobStore } from '../useJobStore';
import styles from './styles';

function describeOutcome(
  t,
  { status, failureCode, accepted, rejected, rowCount },
) {
  switch (status) {
    case 'done':
      return t('import.history.counts', { accepted, rejected });
    case 'failed':
      return t(`import.history.failures.${failureCode}`, {
        rejected,
        rowCount,
      });
    default:
      return t(`import.progress.statuses.${status}`);
  }
}

export default function HistoryRow({ job, isSelected, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const store = useJobStore(job);
  if (!store) {
    return null;
  }
  const { timeZone } = store;
  const timeText =
    getLocalDate(job.createdAt, timeZone) === getLocalDate(now, timeZone)
      ? format.age(job.createdAt, now)
      : format.dateTime(job.createdAt, timeZone, 'medium');

  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={onPress}
    >
      <CardSection gap="xxs">
        <Row>
          <Text color="textMuted" numberOfLines={2} style={styles.rowTitle}>
            <Text weight="semiBold">{store.name}</Text>
            {` · ${t(`import.kinds.${job.kind}`)}`}
          </Text>
          <JobBadge job={job} />
        </Row>
        <Text variant="small">{describeOutcome(t, job)}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {`${timeText} · ${job.fileName}`}
        </Text>
      </CardSection>
    </Touchable>
  );
}
