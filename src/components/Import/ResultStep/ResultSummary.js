import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  CardSection,
  Column,
  Divider,
  Icon,
  IconTile,
  Note,
  Row,
  Text,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

function RowCount({ label, count, color = 'text', icon }) {
  const { isPhone } = useBreakpoint();
  const text = useFormat().number(count);
  return (
    <Column fill accessible role="group" aria-label={`${label}: ${text}`}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row>
        <Text
          adjustsFontSizeToFit
          numberOfLines={1}
          variant={isPhone ? 'heading' : 'display'}
          color={count > 0 ? color : 'textMuted'}
          style={styles.shrinking}
        >
          {text}
        </Text>
        {icon && count > 0 && !isPhone && <Icon name={icon} color={color} />}
      </Row>
    </Column>
  );
}

function RowCounts({ jobs, omittedRowCount }) {
  const { t } = useTranslation();
  const { cardGap } = useBreakpoint();
  const [rowCount, accepted, rejected] = [
    'rowCount',
    'accepted',
    'rejected',
  ].map(key => sumBy(jobs, key));
  const segments = Object.entries({
    acceptedSegment: accepted,
    unsavedSegment: rowCount - accepted - rejected + omittedRowCount,
    rejectedSegment: rejected,
  });

  return (
    <Card isInset>
      <Row gap={cardGap}>
        <RowCount
          label={t('import.result.rows')}
          count={rowCount + omittedRowCount}
        />
        <Divider isVertical />
        <RowCount
          label={t('import.result.accepted')}
          count={accepted}
          color="positive"
          icon="check-circle"
        />
        <Divider isVertical />
        <RowCount
          label={t('import.result.rejected')}
          count={rejected}
          color="negative"
          icon="alert-circle"
        />
      </Row>
      <Row gap="xxs">
        {segments
          .filter(([, count]) => count > 0)
          .map(([name, count]) => (
            <View
              key={name}
              style={[styles.barSegment, styles[name], { flex: count }]}
            />
          ))}
      </Row>
    </Card>
  );
}

/** The outcome of finished `jobs`. `omittedRowCount` counts the rows that the user left out. */
export default function ResultSummary({
  jobs,
  message,
  omittedRowCount = 0,
  children,
}) {
  const { t } = useTranslation();
  const isDone = jobs.some(job => job.status === 'done');
  const refundCount = sumBy(jobs, 'refundCount');

  return (
    <CardSection>
      <Row gap="md" aria-live="polite">
        <IconTile
          icon={isDone ? 'check-circle-outline' : 'alert-circle-outline'}
          tone={isDone ? 'positive' : 'negative'}
        />
        <Column fill>
          <Text role="heading" variant="heading">
            {t(
              isDone ? 'import.result.doneTitle' : 'import.result.failedTitle',
            )}
          </Text>
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      <RowCounts jobs={jobs} omittedRowCount={omittedRowCount} />
      {omittedRowCount > 0 && (
        <Note isBoxed>
          {t('import.result.leftOut', { count: omittedRowCount })}
        </Note>
      )}
      {refundCount > 0 && (
        <Note isBoxed tone="info">
          {t('import.result.refunds', { count: refundCount })}
        </Note>
      )}
      {jobs.some(job => job.hasOnlyAreaTraffic) && (
        <Note isBoxed tone="warning">
          {t('import.result.areaOnly')}
        </Note>
      )}
      {children}
    </CardSection>
  );
}
