import { api, callOperation, invalidateOnSuccess } from '../api/api';

export const storesApi = api.injectEndpoints({
  endpoints: build => ({
    getStoreDirectory: build.query({
      query: callOperation('getStoreDirectory'),
      providesTags: ['Store'],
      extraOptions: { isCached: true },
    }),
    getStore: build.query({ query: callOperation('getStore') }),
    createStore: build.mutation({
      query: callOperation('createStore'),
      invalidatesTags: invalidateOnSuccess('Store', 'Figures'),
    }),
    updateStore: build.mutation({
      query: callOperation('updateStore'),
      invalidatesTags: invalidateOnSuccess('Store', 'Figures', 'Clip', 'Event'),
    }),
    deleteStore: build.mutation({
      query: callOperation('deleteStore'),
      invalidatesTags: invalidateOnSuccess(
        'Store',
        'Figures',
        'ApiKey',
        'Event',
        'Import',
        'Member',
        'StoreGroup',
      ),
    }),
  }),
});

export const {
  useCreateStoreMutation,
  useDeleteStoreMutation,
  useGetStoreDirectoryQuery,
  useUpdateStoreMutation,
} = storesApi;
