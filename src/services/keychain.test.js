import { setGenericPassword } from 'react-native-keychain';
import { deleteSession, readSession, writeSession } from './keychain';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    getGenericPassword: async ({ service }) =>
      credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) =>
      credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
  };
});

const session = { token: 'token-1', member: { id: 'member-1' } };

beforeEach(() => writeSession(session));

test('a written session is read back', async () => {
  await expect(readSession()).resolves.toEqual(session);
});

test('a deleted session reads as null', async () => {
  await deleteSession();

  await expect(readSession()).resolves.toBeNull();
});

test('a session does not migrate to another device', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly');
});
