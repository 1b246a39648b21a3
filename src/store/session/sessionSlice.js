import { createSlice } from '@reduxjs/toolkit';

const signedOutState = {
  isRestored: true,
  token: null,
  member: null,
  organisation: null,
  endReason: null,
  lastHostname: '',
};

const isAdmin = member => member?.role === 'admin';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...signedOutState, isRestored: false },
  reducers: {
    sessionStarted: (_state, { payload: { token, member, organisation } }) => ({
      ...signedOutState,
      token,
      member,
      organisation,
    }),
    /** `reason` is the code of the 401 that ended the session; Sign-in explains it. */
    sessionEnded: (state, { payload }) => ({
      ...signedOutState,
      endReason: payload?.reason ?? null,
      lastHostname:
        payload?.reason === 'organisationDeleted'
          ? ''
          : (state.organisation?.hostname ?? ''),
    }),
    accountRefreshed(state, { payload: { member, organisation } }) {
      if (member.id === state.member?.id) {
        state.member = member;
        state.organisation = organisation;
      }
    },
  },
  selectors: {
    selectIsSessionRestored: state => state.isRestored,
    selectSessionEndReason: state => state.endReason,
    selectLastHostname: state => state.lastHostname,
    selectToken: state => state.token,
    selectMember: state => state.member,
    selectOrganisation: state => state.organisation,
    selectIsAdmin: ({ member }) => isAdmin(member),
    selectCanViewVideo: ({ member }) =>
      isAdmin(member) || Boolean(member?.canViewVideo),
    /** A string that changes whenever what the member may see changes; null when signed out. */
    selectAccessKey: ({ member }) => {
      if (!member) {
        return null;
      }
      const { id, role, canViewVideo, storeIds } = member;
      return isAdmin(member)
        ? id
        : [id, role, canViewVideo, ...storeIds].join();
    },
  },
});

export const { accountRefreshed, sessionEnded, sessionStarted } =
  sessionSlice.actions;
export const {
  selectAccessKey,
  selectCanViewVideo,
  selectIsAdmin,
  selectIsSessionRestored,
  selectLastHostname,
  selectMember,
  selectOrganisation,
  selectSessionEndReason,
  selectToken,
} = sessionSlice.selectors;
