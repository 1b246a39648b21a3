import { getMetricChange, METRICS } from '@/utils/metrics';
import { buildFileName } from '../exportFiles';
import { describeExclusion } from './describeExclusion';
import { rankStores } from './rankStores';

/** Returns the CSV file of a ranking in the screen's `order`: the stores, their total, the excluded stores. */
export function buildRankingFile(ranking, { order, t, format }) {
  const { currency, summary, params } = ranking;
  const header = [
    t('ranking.rank'),
    t('ranking.store'),
    t('storePicker.currency'),
    ...METRICS.flatMap(metric => {
      const title = t(`export.metrics.${metric}`);
      const { unit } = getMetricChange(metric, summary);
      return [
        title,
        t('export.comparisonValue', { title }),
        t(`export.change.${unit}`, { title: t(`metrics.${metric}`) }),
      ];
    }),
    t('ranking.excluded'),
  ];
  const items = [
    ...rankStores(ranking.items, { ...order, currency }),
    {
      ...summary,
      currency,
      name: t(params.likeForLike ? 'ranking.likeForLikeTotal' : 'export.total'),
    },
    ...rankStores(ranking.excludedItems, { ...order, currency }),
  ];
  const rows = items.map(item => [
    item.rank,
    item.name,
    item.currency,
    ...METRICS.flatMap(metric => [
      item.totals[metric],
      item.comparisonTotals[metric],
      getMetricChange(metric, item).value,
    ]),
    item.exclusion && describeExclusion(item.exclusion, { ranking, t, format }),
  ]);
  return {
    fileName: buildFileName('ranking', params),
    rows: [header, ...rows],
  };
}
