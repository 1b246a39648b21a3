import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { connectionChanged } from './networkSlice';

/** Reports connectivity and foreground changes to the store. Returns a function that stops it. */
export function watchDeviceState(storeDispatch) {
  // The reachability check would poll a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return setupListeners(storeDispatch, (dispatch, { onFocus, onOnline }) => {
    let wasOffline = false;
    const removeNetworkListener = NetInfo.addEventListener(
      ({ isConnected }) => {
        // `isConnected` is null while unknown.
        const isOffline = isConnected === false;
        dispatch(connectionChanged({ isOffline }));
        if (wasOffline && !isOffline) {
          dispatch(onOnline());
        }
        wasOffline = isOffline;
      },
    );
    const appStateListener = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(onFocus());
      }
    });
    return () => {
      removeNetworkListener();
      appStateListener.remove();
    };
  });
}
