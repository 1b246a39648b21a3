import { api, callOperation, invalidateOnSuccess } from '../api/api';

const storeGroupsApi = api.injectEndpoints({
  endpoints: build => ({
    listStoreGroups: build.query({
      query: callOperation('listStoreGroups'),
      providesTags: ['StoreGroup'],
      extraOptions: { isCached: true },
    }),
    createStoreGroup: build.mutation({
      query: callOperation('createStoreGroup'),
      invalidatesTags: invalidateOnSuccess('StoreGroup'),
    }),
    updateStoreGroup: build.mutation({
      query: callOperation('updateStoreGroup'),
      invalidatesTags: invalidateOnSuccess('StoreGroup', 'Figures', 'Event'),
    }),
    deleteStoreGroup: build.mutation({
      query: callOperation('deleteStoreGroup'),
      invalidatesTags: invalidateOnSuccess('StoreGroup'),
    }),
  }),
});

export const {
  useCreateStoreGroupMutation,
  useDeleteStoreGroupMutation,
  useListStoreGroupsQuery,
  useUpdateStoreGroupMutation,
} = storeGroupsApi;
