import { api, callOperation, invalidateOnSuccess } from '../api/api';
import { EVENT_LIST_TAG } from '../events/eventsApi';
import { addLiveRefresh } from '../live/addLiveRefresh';
import { defineFiguresQuery } from '../metrics/metricsApi';

const recommendationsApi = api.injectEndpoints({
  endpoints: build => ({
    listRecommendations: build.query({
      ...defineFiguresQuery('listRecommendations'),
      providesTags: ['Figures', 'Area', 'Rule', EVENT_LIST_TAG],
    }),
    listRules: build.query({
      query: callOperation('listRules'),
      providesTags: ['Rule'],
      extraOptions: { isCached: true },
    }),
    createRule: build.mutation({
      query: callOperation('createRule'),
      invalidatesTags: invalidateOnSuccess('Rule'),
    }),
    updateRule: build.mutation({
      query: callOperation('updateRule'),
      invalidatesTags: invalidateOnSuccess('Rule'),
    }),
  }),
});

export const {
  useCreateRuleMutation,
  useListRulesQuery,
  useUpdateRuleMutation,
} = recommendationsApi;
export const useListRecommendationsQuery = addLiveRefresh(
  recommendationsApi.useListRecommendationsQuery,
);
