import axios from 'axios';
import { createHttpClient, STALL_TIMEOUT_MS } from './httpClient';

const http = createHttpClient('https://api.test', () => ({}));
const adapter = jest.fn();
axios.defaults.adapter = adapter;

test('an array parameter is comma-separated and a null one is left out', async () => {
  adapter.mockResolvedValue({ data: {} });

  await http.get('/metrics', { storeIds: ['a', 'b'], currency: null });

  expect(axios.getUri(adapter.mock.lastCall[0])).toBe(
    'https://api.test/metrics?storeIds=a,b',
  );
});

function stallRequests() {
  jest.useFakeTimers();
  adapter.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
}

function startUpload() {
  return http
    .postSerialized('/imports', '{}', { isUpload: true })
    .catch(error => error);
}

test('a request times out after 15 s', async () => {
  stallRequests();

  const pendingError = http.get('/stores').catch(error => error);
  await jest.advanceTimersByTimeAsync(15000);

  expect(await pendingError).toMatchObject({ code: 'timeout' });
});

test('an upload that makes progress does not time out', async () => {
  stallRequests();
  startUpload();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  const [{ onUploadProgress, signal }] = adapter.mock.lastCall;

  onUploadProgress();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);

  expect(signal.aborted).toBe(false);
});

test('a stalled upload times out', async () => {
  stallRequests();

  const pendingError = startUpload();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await pendingError).toMatchObject({ code: 'timeout' });
});

test('a network failure is reported as unreachable', async () => {
  adapter.mockRejectedValue(new Error('Network Error'));

  await expect(http.get('/stores')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('a proxy’s HTML error page is reported as a server error', async () => {
  adapter.mockRejectedValue({
    response: { status: 502, data: '<html>Bad Gateway</html>' },
  });

  await expect(http.get('/stores')).rejects.toMatchObject({
    status: 502,
    code: 'internalError',
  });
});
