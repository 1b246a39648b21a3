import { api, callOperation } from '../api/api';

/** Returns the definition of a cached query whose response derives from traffic or receipts. */
export function defineFiguresQuery(operation) {
  return {
    query: callOperation(operation),
    providesTags: ['Figures'],
    extraOptions: { isCached: true },
  };
}

/** The tag of a response that live updates refresh as soon as this store changes. */
export function getStoreFiguresTag(storeId) {
  return { type: 'Figures', id: storeId };
}

const metricsApi = api.injectEndpoints({
  endpoints: build => ({
    listStores: build.query(defineFiguresQuery('listStores')),
    getDashboard: build.query({
      ...defineFiguresQuery('getDashboard'),
      providesTags: (_result, _error, { id }) => [getStoreFiguresTag(id)],
    }),
    listIncompleteDays: build.query(defineFiguresQuery('listIncompleteDays')),
  }),
});

export const {
  useGetDashboardQuery,
  useListIncompleteDaysQuery,
  useListStoresQuery,
} = metricsApi;
