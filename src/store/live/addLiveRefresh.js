import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectFiguresChangedAt } from './liveSlice';

/**
 * Extends a query hook so that it refetches after a live update. A hidden screen waits until it
 * is shown. `storeIdKey` names the parameter of a query that reads a single store.
 */
export function addLiveRefresh(useQuery, storeIdKey) {
  return function useLiveQuery(params, options) {
    const query = useQuery(params, options);
    const { isFetching, startedTimeStamp, refetch } = query;
    const isFocused = useIsFocused();
    const changedAt = useSelector(state =>
      isFocused ? selectFiguresChangedAt(state, params?.[storeIdKey]) : 0,
    );
    const isOutdated = !isFetching && changedAt > startedTimeStamp;

    useEffect(() => {
      // After the device's clock is set back, no request would be newer than `changedAt`.
      if (isOutdated && changedAt <= Date.now()) {
        refetch();
      }
    }, [changedAt, isOutdated, refetch, startedTimeStamp]);

    return query;
  };
}
