import { api, callOperation } from '../api/api';
import { addLiveRefresh } from '../live/addLiveRefresh';

const HISTORY_PAGE_SIZE = 20;

export const JOB_POLLING_INTERVAL_MS = 1000;

export function isJobRunning({ status }) {
  return status !== 'done' && status !== 'failed';
}

/** Immer skips a frozen array; otherwise it would walk up to 50,000 row errors. */
function freezeRowErrors(job) {
  return { ...job, errors: Object.freeze(job.errors ?? []) };
}

export const importsApi = api.injectEndpoints({
  endpoints: build => ({
    listImports: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ pageParam }) => ({
        operation: 'listImports',
        params: { cursor: pageParam, limit: HISTORY_PAGE_SIZE },
      }),
      providesTags: ['Import'],
    }),
    getImport: build.query({
      query: callOperation('getImport'),
      transformResponse: freezeRowErrors,
      structuralSharing: false,
      keepUnusedDataFor: 0,
    }),
    createImport: build.mutation({
      query: callOperation('createImport'),
      transformResponse: freezeRowErrors,
    }),
    getRecordSummary: build.query({
      query: callOperation('getRecordSummary'),
      providesTags: ['Figures'],
    }),
  }),
});

export const { useGetImportQuery, useListImportsInfiniteQuery } = importsApi;
export const useGetRecordSummaryQuery = addLiveRefresh(
  importsApi.useGetRecordSummaryQuery,
);
