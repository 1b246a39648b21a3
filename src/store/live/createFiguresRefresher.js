import throttle from 'lodash/throttle';
import { api } from '../api/api';
import { getStoreFiguresTag } from '../metrics/metricsApi';

const STORE_REFRESH_INTERVAL_MS = 500;
const FULL_REFRESH_INTERVAL_MS = 5000;

/**
 * Turns store changes into refetches. The first change refreshes every figure at once. During
 * a burst, a changed store's dashboard follows closely, and the costlier queries less often.
 */
export function createFiguresRefresher(dispatch) {
  const changedStoreIds = new Set();

  function invalidateTags(tags) {
    changedStoreIds.clear();
    dispatch(api.util.invalidateTags(tags));
  }

  const refreshAll = throttle(
    () => invalidateTags(['Figures']),
    FULL_REFRESH_INTERVAL_MS,
  );
  const refreshChangedStores = throttle(
    () => invalidateTags([...changedStoreIds].map(getStoreFiguresTag)),
    STORE_REFRESH_INTERVAL_MS,
  );

  return {
    refreshAll,
    refreshStore(storeId) {
      changedStoreIds.add(storeId);
      refreshAll();
      refreshChangedStores();
    },
    cancelRefreshes() {
      refreshAll.cancel();
      refreshChangedStores.cancel();
    },
  };
}
