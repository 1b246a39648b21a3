import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { api } from './api/api';
import { addRequestListeners } from './api/requestListeners';
import { createResponseCache } from './api/responseCache';
import { filtersSlice } from './filters/filtersSlice';
import { liveSlice } from './live/liveSlice';
import { networkSlice } from './network/networkSlice';
import { addSessionListeners } from './session/sessionListeners';
import { sessionSlice } from './session/sessionSlice';

export function createAppStore(services) {
  const extra = { services, responseCache: createResponseCache(AsyncStorage) };
  const listeners = createListenerMiddleware({ extra });
  addRequestListeners(listeners.startListening);
  addSessionListeners(listeners.startListening);

  return configureStore({
    reducer: combineSlices(
      api,
      filtersSlice,
      liveSlice,
      networkSlice,
      sessionSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks walk every response on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
