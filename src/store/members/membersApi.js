import { api, callOperation, invalidateOnSuccess } from '../api/api';

const membersApi = api.injectEndpoints({
  endpoints: build => ({
    // Not cached on the device, because AsyncStorage would hold the addresses unencrypted.
    listMembers: build.query({
      query: callOperation('listMembers'),
      providesTags: ['Member'],
    }),
    inviteMember: build.mutation({
      query: callOperation('inviteMember'),
      invalidatesTags: invalidateOnSuccess('Member'),
    }),
    updateMember: build.mutation({
      query: callOperation('updateMember'),
      invalidatesTags: invalidateOnSuccess('Member', 'Account'),
    }),
    removeMember: build.mutation({
      query: callOperation('removeMember'),
      invalidatesTags: invalidateOnSuccess('Member'),
    }),
    resendInvitation: build.mutation({
      query: callOperation('resendInvitation'),
      invalidatesTags: invalidateOnSuccess('Member'),
    }),
  }),
});

export const {
  useInviteMemberMutation,
  useListMembersQuery,
  useRemoveMemberMutation,
  useResendInvitationMutation,
  useUpdateMemberMutation,
} = membersApi;
