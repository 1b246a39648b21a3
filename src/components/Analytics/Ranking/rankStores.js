import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { getMetricChange, isMoneyMetric } from '@/utils/metrics';
import { sortRows } from '@/utils/sortRows';

/**
 * Returns a ranking's `items` in display order, each with its `rank` by `metric`, whose `basis`
 * is `value` or `change`. Equal figures share a rank. A store without the figure has no rank,
 * nor has an amount in another currency than `currency`; those follow, grouped by currency.
 */
export function rankStores(
  items,
  { metric, basis, currency, isByName, isDescending },
) {
  const getFigure = item =>
    basis === 'change'
      ? getMetricChange(metric, item).value
      : item.totals[metric];
  const hasOtherCurrency = item =>
    basis === 'value' && isMoneyMetric(metric) && item.currency !== currency;
  const [otherItems, comparableItems] = partition(items, hasOtherCurrency);
  const descendingFigures = sortRows(comparableItems, getFigure, true).map(
    getFigure,
  );

  const sortedItems = isByName
    ? sortRows(items, item => item.name, isDescending)
    : [
        comparableItems,
        ...Object.values(groupBy(otherItems, 'currency')),
      ].flatMap(group => sortRows(group, getFigure, isDescending));
  return sortedItems.map(item => ({
    ...item,
    hasOtherCurrency: hasOtherCurrency(item),
    rank:
      item.exclusion || hasOtherCurrency(item) || getFigure(item) === null
        ? null
        : descendingFigures.indexOf(getFigure(item)) + 1,
  }));
}
