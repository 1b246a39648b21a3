import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { clearCachedData } from '@/store/api/clearCachedData';
import Button from '../Button/Button';
import EmptyState from '../EmptyState/EmptyState';

function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="negative"
      title={t('feedback.crashTitle')}
      message={t('feedback.crashMessage')}
    >
      <Button
        label={t('feedback.crashAction')}
        onPress={() => resetErrorBoundary()}
      />
    </EmptyState>
  );
}

/** Offers a way back from a render error. It clears cached data, which could cause the error again. */
export default function ErrorBoundary({ children }) {
  const dispatch = useDispatch();
  return (
    <ReactErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onReset={() => dispatch(clearCachedData())}
    >
      {children}
    </ReactErrorBoundary>
  );
}
