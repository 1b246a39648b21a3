import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/common';
import { METRIC_ICONS } from '@/utils/metrics';
import { useAnalyticsFilters } from './useAnalyticsFilters';

/** Replaces a chart whose `metric` has no data, and offers one for which `hasData(metric)` holds. */
export default function EmptyMetric({ metric, hasData, ...emptyStateProps }) {
  const { t } = useTranslation();
  const { changeFilters } = useAnalyticsFilters();
  const otherMetric = ['traffic', 'sales'].find(hasData);
  return (
    <EmptyState
      icon={METRIC_ICONS[metric]}
      title={t('feedback.noData')}
      message={t(`analytics.missingMetric.${metric}`)}
      {...emptyStateProps}
    >
      {otherMetric && (
        <Button
          variant="secondary"
          icon={METRIC_ICONS[otherMetric]}
          label={t(`analytics.showMetric.${otherMetric}`)}
          onPress={() => changeFilters({ metric: otherMetric })}
        />
      )}
    </EmptyState>
  );
}
