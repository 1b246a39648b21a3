import { sessionEnded, sessionStarted } from './sessionSlice';

/** Opens the session that the keychain holds. It needs no network. */
export function restoreSession() {
  return async (dispatch, _getState, { services }) => {
    const session = await services.keychain.readSession().catch(() => null);
    dispatch(session ? sessionStarted(session) : sessionEnded());
  };
}
