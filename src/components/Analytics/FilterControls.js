import { useTranslation } from 'react-i18next';
import { DateRangeChip, PickerChip, SegmentedControl, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { useGetComparisonRangeQuery } from '@/store/analytics/analyticsApi';
import { METRIC_ICONS, METRICS } from '@/utils/metrics';
import styles from './styles';
import { useAnalyticsFilters } from './useAnalyticsFilters';

const COMPARISONS = [
  'previousPeriod',
  'previousYear',
  'previousYearSameWeekday',
];

export function MetricChip({ onChange }) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const { metric } = useAnalyticsFilters();
  return (
    <PickerChip
      title={t('analytics.metric')}
      icon={isPhone ? null : METRIC_ICONS[metric]}
      options={METRICS.map(value => ({
        value,
        label: t(`metrics.${value}`),
        icon: METRIC_ICONS[value],
      }))}
      value={metric}
      onChange={onChange}
    />
  );
}

export function ComparisonChip() {
  const { t } = useTranslation();
  const { compare, changeFilters } = useAnalyticsFilters();
  return (
    <PickerChip
      title={t('dashboard.comparison')}
      icon="compare-horizontal"
      options={COMPARISONS.map(value => ({
        value,
        label: t(`analytics.comparisons.${value}`),
      }))}
      value={compare}
      onChange={value => changeFilters({ compare: value })}
    />
  );
}

function ComparisonRange({ params }) {
  const { t } = useTranslation();
  const format = useFormat();
  const range = useGetComparisonRangeQuery({
    ...params,
    granularity: 'year',
  }).currentData;
  return (
    range && (
      <Text variant="caption" color="textMuted">
        {t('analytics.comparedWith', { dates: format.dateRange(range) })}
      </Text>
    )
  );
}

/** With `compare`, the dialog also names the comparison period. */
export function RangeChip({ compare }) {
  const { isPhone } = useBreakpoint();
  const { range, today, selection, changeFilters } = useAnalyticsFilters();
  const { storeIds } = selection;
  return (
    <DateRangeChip
      {...(isPhone && { icon: null, style: styles.growing })}
      value={range}
      today={today}
      eventFilter={{ storeIds }}
      renderRangeNote={dates =>
        compare && <ComparisonRange params={{ storeIds, compare, ...dates }} />
      }
      onChange={value => changeFilters({ range: value })}
    />
  );
}

/** A segmented control, or a picker on a phone. */
export function ViewSwitch({ label, ...props }) {
  const { isPhone } = useBreakpoint();
  return isPhone ? (
    <PickerChip title={label} {...props} />
  ) : (
    <SegmentedControl label={label} {...props} />
  );
}
