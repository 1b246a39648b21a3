import { api, callOperation } from '../api/api';

export const areasApi = api.injectEndpoints({
  endpoints: build => ({
    listAreas: build.query({
      query: callOperation('listAreas'),
      providesTags: ['Area'],
    }),
  }),
});
