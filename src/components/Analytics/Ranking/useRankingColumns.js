import clamp from 'lodash/clamp';
import max from 'lodash/max';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { Column, DeltaLabel, Icon, InlineBar, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { getMetricChange, isMoneyMetric, METRICS } from '@/utils/metrics';
import RankBadge from '../RankBadge';
import { describeExclusion } from './describeExclusion';
import styles from './styles';

// Window widths at normal text size.
const WIDTH_WITHOUT_METRICS = 370;
const WIDTH_PER_METRIC = 108;
const MIN_WIDTH_WITH_BAR = 1240;

const METRICS_BY_PRIORITY = [
  'sales',
  'traffic',
  'conversion',
  'avgBasket',
  'transactions',
  'avgDwellSec',
];

/** Returns the metrics whose columns fit the window. `rankedMetric` is always one of them. */
export function useVisibleMetrics(rankedMetric) {
  const { width } = useBreakpoint();
  const columnCount = clamp(
    Math.floor((width - WIDTH_WITHOUT_METRICS) / WIDTH_PER_METRIC),
    1,
    METRICS.length,
  );
  const metrics = uniq([rankedMetric, ...METRICS_BY_PRIORITY]).slice(
    0,
    columnCount,
  );
  return METRICS.filter(metric => metrics.includes(metric));
}

function NameCell({ name, detail }) {
  return (
    <Column fill style={styles.nameCell}>
      <Text weight="semiBold" numberOfLines={2}>
        {name}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

function MetricCell({ row, metric, isEmphasized }) {
  const format = useFormat();
  const value = row.totals[metric];
  return (
    <Column align="flex-end">
      <Text
        weight={isEmphasized ? 'semiBold' : 'regular'}
        color={value === null ? 'textMuted' : 'text'}
      >
        {format.metric(value, metric, row.currency)}
      </Text>
      {value !== null && <DeltaLabel {...getMetricChange(metric, row)} />}
    </Column>
  );
}

/** Returns the table columns of the store rows and the total row. */
export function useRankingColumns(ranking, { metric: rankedMetric, basis }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useBreakpoint();
  const { groups } = useStoreDirectory();
  const metrics = useVisibleMetrics(rankedMetric);
  const hasBar = basis === 'value' && width >= MIN_WIDTH_WITH_BAR;
  const highestValue = max(
    [...ranking.items, ...ranking.excludedItems]
      .filter(
        item =>
          !isMoneyMetric(rankedMetric) || item.currency === ranking.currency,
      )
      .map(item => item.totals[rankedMetric]),
  );

  function describeStore({ storeId, currency, exclusion, hasOtherCurrency }) {
    if (exclusion) {
      return describeExclusion(exclusion, { ranking, t, format });
    }
    return hasOtherCurrency
      ? t('ranking.otherCurrency', { currency })
      : groups.find(group => group.storeIds.includes(storeId))?.name;
  }

  return [
    {
      key: 'rank',
      title: '#',
      width: 32,
      renderCell: row =>
        row.type === 'total' ? (
          <Icon name="sigma" size={24} color="textMuted" />
        ) : (
          <RankBadge rank={row.rank} isEmphasized={row.rank === 1} />
        ),
    },
    {
      key: 'name',
      title: t('ranking.store'),
      flex: 1.8,
      isSortable: true,
      renderCell: row =>
        row.type === 'total' ? (
          <NameCell
            name={t(
              ranking.params.likeForLike
                ? 'ranking.likeForLikeTotal'
                : 'export.total',
            )}
            detail={t('storePicker.storeCount', {
              count: ranking.items.length,
            })}
          />
        ) : (
          <NameCell name={row.name} detail={describeStore(row)} />
        ),
    },
    hasBar && {
      key: 'bar',
      flex: 1.1,
      renderCell: row =>
        row.type === 'store' &&
        !row.hasOtherCurrency && (
          <InlineBar
            fraction={row.totals[rankedMetric] / highestValue}
            color={row.exclusion ? 'borderStrong' : 'brand'}
            style={styles.bar}
          />
        ),
    },
    ...metrics.map(metric => ({
      key: metric,
      title: t(`metrics.${metric}`),
      align: 'right',
      isSortable: true,
      renderCell: row => (
        <MetricCell
          row={row}
          metric={metric}
          isEmphasized={metric === rankedMetric || row.type === 'total'}
        />
      ),
    })),
  ].filter(Boolean);
}
