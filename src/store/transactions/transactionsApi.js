import { api, callOperation } from '../api/api';
import { getStoreFiguresTag } from '../metrics/metricsApi';

const PAGE_SIZE = 100;

/** A receipt names the clips that cover it, and a filter can name a clip. */
function getTags(_result, _error, { storeId }) {
  return [getStoreFiguresTag(storeId), 'Clip'];
}

const transactionsApi = api.injectEndpoints({
  endpoints: build => ({
    listTransactions: build.infiniteQuery({
      query: ({ queryArg, pageParam }) => ({
        operation: 'listTransactions',
        params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      providesTags: getTags,
    }),
    getTransactionSummary: build.query({
      query: callOperation('getTransactionSummary'),
      providesTags: getTags,
    }),
  }),
});

export function getPageItems(data) {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export const {
  useGetTransactionSummaryQuery,
  useListTransactionsInfiniteQuery,
} = transactionsApi;
