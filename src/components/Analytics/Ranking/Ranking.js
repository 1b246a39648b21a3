import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton, PickerChip, QueryView, SwitchChip } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { useGetRankingQuery } from '@/store/analytics/analyticsApi';
import { getVisibleData } from '@/store/api/getVisibleData';
import { hasAnyTotal, METRICS } from '@/utils/metrics';
import AnalyticsPage from '../AnalyticsPage';
import EmptyRange from '../EmptyRange';
import { ComparisonChip, MetricChip, RangeChip } from '../FilterControls';
import { useAnalyticsFilters } from '../useAnalyticsFilters';
import { buildRankingFile } from './buildRankingFile';
import RankingList from './RankingList';
import { useVisibleMetrics } from './useRankingColumns';

const BASES = ['value', 'change'];

function RankingOptions() {
  const { t } = useTranslation();
  const { rankingBasis, isLikeForLike, changeFilters } = useAnalyticsFilters();
  return (
    <>
      <ComparisonChip />
      <PickerChip
        title={t('ranking.title')}
        icon="sort-variant"
        options={BASES.map(value => ({
          value,
          label: t(`ranking.bases.${value}`),
        }))}
        value={rankingBasis}
        onChange={value => changeFilters({ rankingBasis: value })}
      />
      <SwitchChip
        label={t('ranking.likeForLike')}
        value={isLikeForLike}
        onChange={value => changeFilters({ isLikeForLike: value })}
      />
    </>
  );
}

export default function Ranking() {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    params,
    metric,
    compare,
    rankingBasis,
    isLikeForLike,
    changeFilters,
  } = useAnalyticsFilters();
  const query = useGetRankingQuery({
    ...params,
    compare,
    likeForLike: isLikeForLike,
  });
  const ranking = getVisibleData(query);
  const hasData =
    Boolean(ranking) &&
    [...ranking.items, ...ranking.excludedItems].some(item =>
      hasAnyTotal(item.totals),
    );
  const hasHiddenMetrics = useVisibleMetrics(metric).length < METRICS.length;

  const [sort, setSort] = useState({ isByName: false, isDescending: true });
  const order = useMemo(
    () => ({ ...sort, metric, basis: rankingBasis }),
    [metric, rankingBasis, sort],
  );

  function sortByColumn({ key, isDescending }) {
    const isByName = key === 'name';
    setSort({ isByName, isDescending });
    if (!isByName) {
      changeFilters({ metric: key });
    }
  }

  return (
    <AnalyticsPage
      query={query}
      hasData={hasData}
      isScrollable={!hasData}
      filterLabels={[
        t(`analytics.comparisons.${compare}`),
        isLikeForLike && t('ranking.likeForLike'),
        rankingBasis === 'change' && t('ranking.bases.change'),
      ].filter(Boolean)}
      controls={
        <>
          {hasHiddenMetrics && (
            <MetricChip
              onChange={key => sortByColumn({ key, isDescending: true })}
            />
          )}
          <RangeChip compare={compare} />
        </>
      }
      secondaryControls={<RankingOptions />}
      buildExportFile={report => buildRankingFile(report, { order, t, format })}
    >
      <QueryView fill={hasData} query={query} skeleton={<ListSkeleton />}>
        {() =>
          hasData ? (
            <RankingList
              query={query}
              ranking={ranking}
              order={order}
              onSort={sortByColumn}
            />
          ) : (
            <EmptyRange params={ranking.params} />
          )
        }
      </QueryView>
    </AnalyticsPage>
  );
}
