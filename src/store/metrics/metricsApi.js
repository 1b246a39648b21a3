import { api, callOperation } from '../api/api';
import { addLiveRefresh } from '../live/addLiveRefresh';

/** Returns the definition of a cached query whose response derives from traffic or receipts. */
export function defineFiguresQuery(operation) {
  return {
    query: callOperation(operation),
    providesTags: ['Figures'],
    extraOptions: { isCached: true },
  };
}

const metricsApi = api.injectEndpoints({
  endpoints: build => ({
    listStores: build.query(defineFiguresQuery('listStores')),
    getDashboard: build.query(defineFiguresQuery('getDashboard')),
    listIncompleteDays: build.query(defineFiguresQuery('listIncompleteDays')),
  }),
});

export const useGetDashboardQuery = addLiveRefresh(
  metricsApi.useGetDashboardQuery,
  'id',
);
export const useListIncompleteDaysQuery = addLiveRefresh(
  metricsApi.useListIncompleteDaysQuery,
);
export const useListStoresQuery = addLiveRefresh(metricsApi.useListStoresQuery);
