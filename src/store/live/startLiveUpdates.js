import { openLiveConnection } from '@/api/liveConnection';
import { api } from '../api/api';
import { createFiguresRefresher } from './createFiguresRefresher';
import { liveConnectionChanged } from './liveSlice';

/** A thunk that refreshes figures as the server announces changes. It returns a function that stops it. */
export function startLiveUpdates(token) {
  return (dispatch, _getState, { services }) => {
    const refresher = createFiguresRefresher(dispatch);
    const closeConnection = openLiveConnection({
      baseURL: services.apiClient.baseURL,
      token,
      createWebSocket: services.createWebSocket,
      onStoreChange: refresher.refreshStore,
      onConnect({ isReconnect }) {
        dispatch(liveConnectionChanged({ isConnected: true }));
        // The server does not repeat the changes that a client missed.
        if (isReconnect) {
          refresher.refreshAll();
        }
      },
      onDisconnect({ isUnauthenticated }) {
        dispatch(liveConnectionChanged({ isConnected: false }));
        // If the session is over, this request's 401 ends it.
        if (isUnauthenticated) {
          dispatch(api.util.invalidateTags(['Account']));
        }
      },
    });

    return () => {
      closeConnection();
      refresher.cancelRefreshes();
      dispatch(liveConnectionChanged({ isConnected: false }));
    };
  };
}
