import {
  exists,
  stopUpload,
  unlink,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import { Platform } from 'react-native';
import { releaseFile, sendFile } from './uploads';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(async () => true),
  stopUpload: jest.fn(),
  unlink: jest.fn(),
  uploadFiles: jest.fn(),
}));

function buildRequest(uri, fields) {
  return {
    url: 'https://api.test/files',
    headers: { Authorization: 'Bearer token-1' },
    fields: { kind: 'clip', storeId: 'store-1' },
    file: { uri, name: 'Till 2.mov', size: 100, type: null },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...fields,
  };
}

beforeEach(() => jest.clearAllMocks());

describe('iOS', () => {
  const uri = 'file:///tmp/Till%202.mov';
  const setNativeResult = promise =>
    uploadFiles.mockReturnValue({ jobId: 7, promise });

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    setNativeResult(
      Promise.resolve({ statusCode: 201, body: '{"fileId":"file-1"}' }),
    );
  });

  test('streams the decoded path as a raw body, without form fields', async () => {
    await sendFile(buildRequest(uri));

    expect(uploadFiles).toHaveBeenCalledWith({
      toUrl: 'https://api.test/files?kind=clip&storeId=store-1',
      headers: { Authorization: 'Bearer token-1' },
      binaryStreamOnly: true,
      files: [expect.objectContaining({ filepath: '/tmp/Till 2.mov' })],
      progress: expect.any(Function),
    });
  });

  test.each([
    [422, '{"code":"clipTooLong"}', { code: 'clipTooLong' }],
    [502, '<html>Bad gateway</html>', undefined],
  ])('resolves with a %i response', async (statusCode, body, expectedBody) => {
    setNativeResult(Promise.reject({ result: { statusCode, body } }));

    await expect(sendFile(buildRequest(uri))).resolves.toEqual({
      status: statusCode,
      body: expectedBody,
    });
  });

  test('resolves without a status after a transport failure', async () => {
    setNativeResult(Promise.resolve({ body: '' }));

    expect((await sendFile(buildRequest(uri))).status).toBeUndefined();
  });

  test('reports a missing file', async () => {
    setNativeResult(Promise.reject(new Error('Failed to open target file')));
    exists.mockResolvedValueOnce(false);

    await expect(sendFile(buildRequest(uri))).rejects.toMatchObject({
      code: 'unreadableFile',
    });
  });

  test('reports the progress of its own job only', () => {
    const request = buildRequest(uri);
    sendFile(request);
    const [{ progress }] = uploadFiles.mock.lastCall;

    progress({ jobId: 7, totalBytesSent: 25, totalBytesExpectedToSend: 100 });
    progress({ jobId: 8, totalBytesSent: 90, totalBytesExpectedToSend: 100 });

    expect(request.onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('stops the job on abort', () => {
    const controller = new AbortController();
    sendFile(buildRequest(uri, { signal: controller.signal }));

    controller.abort();

    expect(stopUpload).toHaveBeenCalledWith(7);
  });

  test("releaseFile deletes the picker's copy", async () => {
    await releaseFile({ uri });

    expect(unlink).toHaveBeenCalledWith('/tmp/Till 2.mov');
  });
});

describe('Android', () => {
  const uri = 'content://media/document/video%3A42';

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(axios, 'postForm')
      .mockResolvedValue({ status: 201, data: { fileId: 'file-1' } });
  });

  test('posts the content URI as the last part of a form', async () => {
    const appendPart = jest.spyOn(FormData.prototype, 'append');

    await sendFile(buildRequest(uri));

    expect(appendPart.mock.calls).toEqual([
      ['kind', 'clip'],
      ['storeId', 'store-1'],
      ['file', { uri, name: 'Till 2.mov', type: 'application/octet-stream' }],
    ]);
  });

  test('can be aborted, and has no total timeout', async () => {
    const request = buildRequest(uri);

    await sendFile(request);

    const { signal, timeout } = axios.postForm.mock.lastCall[2];
    expect(signal).toBe(request.signal);
    expect(timeout).toBeUndefined();
  });

  test("releaseFile deletes the photo picker's copy", async () => {
    await releaseFile({ uri: 'file:///cache/photo.jpg' });

    expect(unlink).toHaveBeenCalledWith('/cache/photo.jpg');
  });

  test("releaseFile keeps the user's file", async () => {
    await releaseFile({ uri });

    expect(unlink).not.toHaveBeenCalled();
  });
});
