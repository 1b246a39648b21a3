import { isAnyOf } from '@reduxjs/toolkit';
import { clearCachedData } from '../api/clearCachedData';
import { sessionApi } from './sessionApi';
import {
  accountRefreshed,
  selectAccessKey,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';

function hasAccessChanged(_action, state, previousState) {
  const previousAccessKey = selectAccessKey(previousState);
  return (
    previousAccessKey !== null && previousAccessKey !== selectAccessKey(state)
  );
}

/** Keeps the API client, the keychain and the caches consistent with the session. */
export function addSessionListeners(startListening) {
  startListening({
    matcher: sessionApi.endpoints.getAccount.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      dispatch(accountRefreshed(payload));
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, accountRefreshed, sessionEnded),
    effect: async (_action, { extra, getState }) => {
      const { apiClient, keychain } = extra.services;
      const { token, member, organisation } = getState().session;
      apiClient.setToken(token);
      await (token
        ? keychain.writeSession({ token, member, organisation })
        : keychain.deleteSession());
    },
  });

  startListening({
    predicate: hasAccessChanged,
    effect: (_action, { dispatch }) => dispatch(clearCachedData()),
  });
}
