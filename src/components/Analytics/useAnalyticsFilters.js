import { useDispatch, useSelector } from 'react-redux';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import { useToday } from '@/hooks/useToday';
import { filtersChanged, selectFilters } from '@/store/filters/filtersSlice';
import { resolveRange } from '@/utils/dateRanges';

const DEFAULT_YEAR_RANGE = { preset: 'thisYear' };

/** Returns the shared filters as they apply to the open segment. Every report takes `params`. */
export function useAnalyticsFilters() {
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const selection = useStoreSelection(filters.selectionId);
  const today = useToday(selection.stores);
  const range =
    filters.segment === 'year' && !filters.hasPickedRange
      ? DEFAULT_YEAR_RANGE
      : filters.range;
  const dates = resolveRange(range, today);

  return {
    ...filters,
    selection,
    today,
    range,
    dates,
    params: {
      storeIds: selection.storeIds,
      currency: filters.currency,
      ...dates,
    },
    changeFilters: changes => dispatch(filtersChanged(changes)),
  };
}
