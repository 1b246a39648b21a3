import { isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import { isTransientError } from '@/api/ApiError';
import { cancelRetry, showRetryToast } from '@/utils/toast';
import { connectionChanged, selectIsOffline } from '../network/networkSlice';
import { api } from './api';

function isQueryAction(action) {
  return action.meta?.arg?.type === 'query';
}

function refetchQuery({ endpointName, originalArgs }) {
  return api.endpoints[endpointName].initiate(originalArgs, {
    forceRefetch: true,
    subscribe: false,
  });
}

/** Registers what follows any request: a refresh of cached data, the Retry toast, an access check. */
export function addRequestListeners(startListening) {
  startListening({
    predicate: action => isFulfilled(action) && isQueryAction(action),
    effect: async ({ meta }, { delay, dispatch }) => {
      cancelRetry(meta.arg.queryCacheKey);
      if (meta.baseQueryMeta?.isFromCache) {
        // Lets RTK Query finish the cached request before the same query starts again.
        await delay(0);
        dispatch(refetchQuery(meta.arg));
      }
    },
  });

  startListening({
    matcher: isRejectedWithValue,
    effect: (action, { dispatch, getState }) => {
      const { meta, payload: error } = action;
      if (error.status === 403 || error.code === 'notFound') {
        // Both can mean that an admin changed this member's role or stores.
        dispatch(
          api.util.invalidateTags(
            meta.arg.endpointName === 'getAccount' ? [] : ['Account'],
          ),
        );
      } else if (
        isQueryAction(action) &&
        isTransientError(error) &&
        !selectIsOffline(getState())
      ) {
        showRetryToast({
          key: meta.arg.queryCacheKey,
          titleKey: 'feedback.refreshFailed',
          error,
          retry: () => dispatch(refetchQuery(meta.arg)),
        });
      }
    },
  });

  // The banner replaces the toast, and reconnecting repeats every query.
  startListening({
    actionCreator: connectionChanged,
    effect: ({ payload }, { getState }) => {
      if (payload.isOffline) {
        Object.keys(getState().api.queries).forEach(cancelRetry);
      }
    },
  });
}
