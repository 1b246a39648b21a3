import { api, callOperation, invalidateOnSuccess } from '../api/api';

const apiKeysApi = api.injectEndpoints({
  endpoints: build => ({
    listApiKeys: build.query({
      query: callOperation('listApiKeys'),
      // A push also changes its key's last use.
      providesTags: ['ApiKey', 'Figures'],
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

export const {
  useCreateApiKeyMutation,
  useListApiKeysQuery,
  useRevokeApiKeyMutation,
} = apiKeysApi;
