import axios from 'axios';
import { createHttpClient } from './httpClient';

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

test('a request times out after 15 s', async () => {
  jest.useFakeTimers();
  adapter.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  const pendingError = http.get('/stores').catch(error => error);
  await jest.advanceTimersByTimeAsync(15000);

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
