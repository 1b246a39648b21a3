import { useTranslation } from 'react-i18next';
import { describeError } from '@/utils/describeError';
import Button from '../Button/Button';
import EmptyState from '../EmptyState/EmptyState';

export default function QueryError({ error, isBare, onRetry }) {
  const { t } = useTranslation();

  if (error.code === 'offline') {
    return (
      <EmptyState
        isBare={isBare}
        icon="cloud-off-outline"
        tone="warning"
        title={t('offline.notCachedTitle')}
        message={t('offline.notCachedMessage')}
      />
    );
  }
  if (error.code === 'notFound' || error.code === 'forbidden') {
    return (
      <EmptyState
        isBare={isBare}
        icon="eye-off-outline"
        title={t('feedback.notAvailable')}
        message={describeError(t, error)}
      />
    );
  }
  return (
    <EmptyState
      isBare={isBare}
      icon="alert-circle"
      tone="negative"
      title={t('feedback.loadFailed')}
      message={describeError(t, error)}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('actions.tryAgain')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
