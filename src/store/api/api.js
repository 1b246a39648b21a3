import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

export const STALE_AFTER_SEC = 30;

/**
 * Each domain injects its endpoints here. An endpoint's `query` returns `{operation, params}`,
 * where `operation` names a function of the API client. With `extraOptions: {isCached: true}`
 * its responses are also kept on the device, and carry `fetchedAt`.
 *
 * Every response that derives from traffic or receipts provides the tag `Figures`, and its hook
 * goes through `addLiveRefresh`.
 */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  // By default, one slow request would hold back the refetches after every save.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SEC,
  tagTypes: [
    'Account',
    'ApiKey',
    'Area',
    'Clip',
    'Event',
    'Figures',
    'Import',
    'Member',
    'Rule',
    'Store',
    'StoreGroup',
  ],
});

/** Returns an endpoint's `query` that passes its argument to the client function `operation`. */
export function callOperation(operation) {
  return params => ({ operation, params });
}

/** Returns a mutation's `invalidatesTags`. A plain array would also refetch after a failure. */
export function invalidateOnSuccess(...tags) {
  return (_result, error) => (error ? [] : tags);
}
