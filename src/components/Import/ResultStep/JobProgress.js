import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { Column, Icon, InlineBar, Row, Text } from '@/common';
import { colors } from '@/theme';
import styles from './styles';

const STATUSES = ['parsing', 'validating', 'writing'];

function StatusIcon({ isCurrent, isCompleted }) {
  if (isCurrent) {
    return <ActivityIndicator color={colors.primary} />;
  }
  return isCompleted ? (
    <Icon name="check-circle" color="positive" />
  ) : (
    <Icon name="circle-outline" color="borderStrong" />
  );
}

/** Shows the `status` of the running job, which is number `jobIndex` (from 0) of `jobCount`. */
export default function JobProgress({
  status,
  jobIndex = 0,
  jobCount = 1,
  storeName,
}) {
  const { t } = useTranslation();
  const statusIndex = STATUSES.indexOf(status);
  const jobFraction = (statusIndex + 1) / (STATUSES.length + 1);

  return (
    <ScrollView contentContainerStyle={styles.progressContent}>
      <Column gap="lg" aria-live="polite" style={styles.progress}>
        <Column>
          <Text role="heading" variant="heading">
            {t('import.progress.title')}
          </Text>
          {jobCount > 1 && (
            <Text color="textMuted">
              {t('import.progress.store', {
                store: storeName,
                number: jobIndex + 1,
                total: jobCount,
              })}
            </Text>
          )}
        </Column>
        <InlineBar fraction={(jobIndex + jobFraction) / jobCount} />
        {STATUSES.map((name, index) => (
          <Row
            key={name}
            accessible
            aria-label={t(`import.progress.statuses.${name}`)}
            aria-busy={name === status}
            gap="md"
          >
            <StatusIcon
              isCurrent={name === status}
              isCompleted={index < statusIndex}
            />
            <Text
              weight={name === status ? 'semiBold' : 'regular'}
              color={index > statusIndex ? 'textMuted' : 'text'}
              style={styles.shrinking}
            >
              {t(`import.progress.statuses.${name}`)}
            </Text>
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}
