import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { startLiveUpdates } from '@/store/live/startLiveUpdates';
import { selectIsOffline } from '@/store/network/networkSlice';
import { selectToken } from '@/store/session/sessionSlice';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Receives live updates while the app is signed in, online and not in the background. */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isOffline = useSelector(selectIsOffline);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

  useEffect(() => {
    if (token && !isOffline && !isInBackground) {
      return dispatch(startLiveUpdates(token));
    }
  }, [dispatch, isInBackground, isOffline, token]);
}
