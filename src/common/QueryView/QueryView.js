import { useTranslation } from 'react-i18next';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { getVisibleData } from '@/store/api/getVisibleData';
import { ChartSkeleton } from '../Skeleton/Skeleton';
import { Column } from '../Stack/Stack';
import QueryError from './QueryError';
import styles from './styles';

/**
 * Renders `children(data)` for a query result, or its loading, failed or never-cached state.
 * While new arguments load, the previous data stays, dimmed. `fill` bounds the height, which a
 * list needs; `isBare` is for use inside a card.
 */
export default function QueryView({
  query,
  skeleton = <ChartSkeleton />,
  fill,
  isBare,
  children,
}) {
  const { t } = useTranslation();
  const { cardGap } = useBreakpoint();
  const data = getVisibleData(query);

  if (data) {
    const isOutdated = !query.currentData;
    return (
      <Column
        fill={fill}
        gap={cardGap}
        aria-busy={isOutdated}
        style={[styles.content, isOutdated && styles.dimmed]}
      >
        {children(data)}
      </Column>
    );
  }
  if (query.isError) {
    return (
      <QueryError error={query.error} isBare={isBare} onRetry={query.refetch} />
    );
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('feedback.loading')}
      fill={fill}
      gap={cardGap}
      style={[styles.content, styles.clipped]}
    >
      {skeleton}
    </Column>
  );
}
