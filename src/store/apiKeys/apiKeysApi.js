import { api, callOperation, invalidateOnSuccess } from '../api/api';
import { addLiveRefresh } from '../live/addLiveRefresh';

const apiKeysApi = api.injectEndpoints({
  endpoints: build => ({
    listApiKeys: build.query({
      query: callOperation('listApiKeys'),
      providesTags: ['ApiKey'],
    }),
    createApiKey: build.mutation({
      query: callOperation('createApiKey'),
      invalidatesTags: invalidateOnSuccess('ApiKey'),
    }),
    revokeApiKey: build.mutation({
      query: callOperation('revokeApiKey'),
      invalidatesTags: invalidateOnSuccess('ApiKey'),
    }),
  }),
});

export const { useCreateApiKeyMutation, useRevokeApiKeyMutation } = apiKeysApi;
// A push also changes its key's last use.
export const useListApiKeysQuery = addLiveRefresh(
  apiKeysApi.useListApiKeysQuery,
);
