import { api, callOperation } from '../api/api';
import { addLiveRefresh } from '../live/addLiveRefresh';

const PAGE_SIZE = 100;

/** A receipt names the clips that cover it, and a filter can name a clip. */
const TAGS = ['Figures', 'Clip'];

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
      providesTags: TAGS,
      extraOptions: { isCached: true },
    }),
    getTransactionSummary: build.query({
      query: callOperation('getTransactionSummary'),
      providesTags: TAGS,
      extraOptions: { isCached: true },
    }),
  }),
});

export const useGetTransactionSummaryQuery = addLiveRefresh(
  transactionsApi.useGetTransactionSummaryQuery,
  'storeId',
);
export const useListTransactionsInfiniteQuery = addLiveRefresh(
  transactionsApi.useListTransactionsInfiniteQuery,
  'storeId',
);
