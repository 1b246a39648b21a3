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
    redeemInvitation: build.mutation({
      query: callOperation('redeemInvitation'),
    }),
    requestPasswordReset: build.mutation({
      query: callOperation('requestPasswordReset'),
    }),
    resetPassword: build.mutation({ query: callOperation('resetPassword') }),
    changePassword: build.mutation({ query: callOperation('changePassword') }),
    deleteAccount: build.mutation({ query: callOperation('deleteAccount') }),
    deleteOrganisation: build.mutation({
      query: callOperation('deleteOrganisation'),
    }),
    getAccount: build.query({
      query: callOperation('getAccount'),
      providesTags: ['Account'],
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useCreateOrganisationMutation,
  useDeleteAccountMutation,
  useDeleteOrganisationMutation,
  useGetAccountQuery,
  useLookUpOrganisationMutation,
  useRedeemInvitationMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useSignInMutation,
  useSignOutMutation,
} = sessionApi;
