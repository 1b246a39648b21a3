import { api, callOperation, invalidateOnSuccess } from '../api/api';

const clipsApi = api.injectEndpoints({
  endpoints: build => ({
    getClipIndex: build.query({
      query: callOperation('getClipIndex'),
      providesTags: ['Clip'],
    }),
    listClips: build.query({
      query: callOperation('listClips'),
      providesTags: ['Clip'],
    }),
    createClip: build.mutation({
      query: callOperation('createClip'),
      invalidatesTags: invalidateOnSuccess('Clip'),
    }),
    updateClip: build.mutation({
      query: callOperation('updateClip'),
      invalidatesTags: invalidateOnSuccess('Clip'),
    }),
    deleteClip: build.mutation({
      query: callOperation('deleteClip'),
      invalidatesTags: invalidateOnSuccess('Clip'),
    }),
  }),
});

export const {
  useCreateClipMutation,
  useDeleteClipMutation,
  useGetClipIndexQuery,
  useListClipsQuery,
  useUpdateClipMutation,
} = clipsApi;
