import { Platform } from 'react-native';
import { request, RESULTS } from 'react-native-permissions';
import { requestFileAccess } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => request.mockClear());

test.each([
  ['ios', '18.0'],
  ['android', 33],
])('%s %s grants file access without a prompt', async (os, version) => {
  setPlatform(os, version);

  await expect(requestFileAccess()).resolves.toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [RESULTS.GRANTED, true],
  [RESULTS.DENIED, false],
  [RESULTS.BLOCKED, false],
])('Android 12L prompts, and resolves %s as %s', async (result, expected) => {
  setPlatform('android', 32);
  request.mockResolvedValueOnce(result);

  await expect(requestFileAccess()).resolves.toBe(expected);
  expect(request).toHaveBeenCalledWith(
    'android.permission.READ_EXTERNAL_STORAGE',
  );
});
