import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.floorsight.app.session';

/** Returns the stored `{token, member, organisation}`, or null. */
export async function readSession() {
  const credentials = await getGenericPassword({ service });
  return credentials ? JSON.parse(credentials.password) : null;
}

export async function writeSession(session) {
  await setGenericPassword('session', JSON.stringify(session), {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function deleteSession() {
  await resetGenericPassword({ service });
}
