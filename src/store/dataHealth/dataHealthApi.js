import { api, callOperation, invalidateOnSuccess } from '../api/api';
import { addLiveRefresh } from '../live/addLiveRefresh';
import { defineFiguresQuery } from '../metrics/metricsApi';

const dataHealthApi = api.injectEndpoints({
  endpoints: build => ({
    listDataHealth: build.query(defineFiguresQuery('listDataHealth')),
    deleteRecords: build.mutation({
      query: callOperation('deleteRecords'),
      invalidatesTags: invalidateOnSuccess('Figures'),
    }),
  }),
});

export const { useDeleteRecordsMutation } = dataHealthApi;
export const useListDataHealthQuery = addLiveRefresh(
  dataHealthApi.useListDataHealthQuery,
);
