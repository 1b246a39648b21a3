import { api, callOperation } from '../api/api';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    lookUpOrganisation: build.mutation({
      query: callOperation('lookUpOrganisation'),
    }),
    createOrganisation: build.mutation({
      query: callOperation('createOrganisation'),
    }),
    signIn: build.mutation({ query: callOperation('signIn') }),
    signOut: build.mutation({ query: callOperation('signOut') }),
    getAccount: build.query({
      query: callOperation('getAccount'),
      providesTags: ['Account'],
    }),
  }),
});

export const {
  useCreateOrganisationMutation,
  useGetAccountQuery,
  useLookUpOrganisationMutation,
  useSignInMutation,
  useSignOutMutation,
} = sessionApi;
