import throttle from 'lodash/throttle';
import { allFiguresChanged, storeFiguresChanged } from './liveSlice';

const STORE_REFRESH_INTERVAL_MS = 500;
const FULL_REFRESH_INTERVAL_MS = 5000;

/**
 * Reports store changes to `addLiveRefresh`. The first change refreshes every figure at once. During
 * a burst, a changed store's dashboard follows closely, and the costlier queries less often.
 */
export function createFiguresRefresher(dispatch) {
  const changedStoreIds = new Set();

  const refreshAll = throttle(() => {
    dispatch(allFiguresChanged({ changedAt: Date.now() }));
    changedStoreIds.clear();
  }, FULL_REFRESH_INTERVAL_MS);
  const refreshChangedStores = throttle(() => {
    dispatch(
      storeFiguresChanged({
        storeIds: [...changedStoreIds],
        changedAt: Date.now(),
      }),
    );
    changedStoreIds.clear();
  }, STORE_REFRESH_INTERVAL_MS);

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
