import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { pickDocument, readDocument } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { csv: 'csv', images: 'images', plainText: 'text', video: 'video' },
}));

beforeEach(() => {
  unlink.mockClear();
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/March%20sales.csv' },
  ]);
});

describe.each([
  ['ios', 'file:///tmp/March%20sales.csv'],
  ['android', 'content://downloads/document/raw%3A42'],
])('%s', (os, uri) => {
  const pickedDocument = {
    uri,
    name: 'March sales.csv',
    size: 2,
    type: 'text/csv',
  };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    pick.mockResolvedValue([pickedDocument]);
  });

  test('pickDocument returns the picked document', async () => {
    await expect(pickDocument('csv')).resolves.toEqual(pickedDocument);
  });

  test('pickDocument requests extra MIME types on Android only', async () => {
    await pickDocument('csv');

    expect(
      pick.mock.lastCall[0].type.includes('application/vnd.ms-excel'),
    ).toBe(os === 'android');
  });

  test('readDocument returns bytes that are not UTF-8 from the decoded path', async () => {
    readFile.mockResolvedValue('/OQ=');

    expect([...(await readDocument(pickedDocument))]).toEqual([0xfc, 0xe4]);
    expect(readFile).toHaveBeenLastCalledWith(
      '/cache/March sales.csv',
      'base64',
    );
  });
});

test('pickDocument resolves with null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(pickDocument('video')).resolves.toBeNull();
});

test('pickDocument rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickDocument('video')).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

test('readDocument rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(readDocument({})).rejects.toThrow('ENOSPC');
});

test('readDocument deletes its copy after a failed read', async () => {
  readFile.mockRejectedValue(new Error('EIO'));

  await expect(readDocument({})).rejects.toThrow('EIO');
  expect(unlink).toHaveBeenCalledWith('/cache/March sales.csv');
});
