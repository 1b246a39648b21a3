import { api, callOperation } from '../api/api';

const PAGE_SIZE = 100;

export const transactionsApi = api.injectEndpoints({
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
      // Each receipt names the clips that cover it.
      providesTags: ['Figures', 'Clip'],
    }),
    getTransactionSummary: build.query({
      query: callOperation('getTransactionSummary'),
      providesTags: ['Figures', 'Clip'],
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
