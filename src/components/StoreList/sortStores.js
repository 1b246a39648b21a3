import sortBy from 'lodash/sortBy';
import { sortRows } from '@/utils/sortRows';

export const SORT_KEYS = ['sales', 'traffic', 'conversion', 'name'];

/**
 * Orders stores by name, or by today's metric with the highest first and missing values last.
 * Sales rank only within a currency, and the stores in `firstCurrency` lead.
 */
export function sortStores(stores, sortKey, firstCurrency) {
  const storesByName = sortRows(stores, store => store.name);
  if (sortKey === 'name') {
    return storesByName;
  }
  const storesByMetric = sortRows(
    storesByName,
    store => store.todayTotals[sortKey],
    true,
  );
  if (sortKey !== 'sales') {
    return storesByMetric;
  }
  return sortBy(storesByMetric, [
    store => store.todayTotals.sales === null,
    store => store.currency !== firstCurrency,
    'currency',
  ]);
}
