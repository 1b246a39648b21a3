import AsyncStorage from '@react-native-async-storage/async-storage';
import { createResponseCache } from './responseCache';

const response = { traffic: 400, fetchedAt: 1 };

function buildLargeResponse(byteCount, fetchedAt = 1) {
  return { text: 'x'.repeat(byteCount), fetchedAt };
}

test('a response survives a restart', async () => {
  await createResponseCache(AsyncStorage).write('member-1', 'query', response);

  expect(
    await createResponseCache(AsyncStorage).read('member-1', 'query'),
  ).toEqual(response);
});

test('another member cannot read a response', async () => {
  const cache = createResponseCache(AsyncStorage);
  await cache.write('member-1', 'query', response);

  expect(await cache.read('member-2', 'query')).toBeNull();
});

test('the oldest response is evicted beyond 4 MB, also after a restart', async () => {
  await createResponseCache(AsyncStorage).write(
    'member-1',
    'newer',
    buildLargeResponse(1_500_000, 2),
  );
  await createResponseCache(AsyncStorage).write(
    'member-1',
    'oldest',
    buildLargeResponse(1_500_000, 1),
  );

  await createResponseCache(AsyncStorage).write(
    'member-1',
    'newest',
    buildLargeResponse(1_500_000, 3),
  );

  expect(await AsyncStorage.getAllKeys()).toEqual([
    expect.stringMatching(/newer$/),
    expect.stringMatching(/newest$/),
  ]);
});

test('an oversized response removes the entry that it outdates', async () => {
  const cache = createResponseCache(AsyncStorage);
  await cache.write('member-1', 'query', response);

  await cache.write('member-1', 'query', buildLargeResponse(2_000_000));

  expect(await cache.read('member-1', 'query')).toBeNull();
});

test.each(['{"traffic":', 'null', '{"traffic":1}'])(
  'the corrupt entry %s is a miss',
  async text => {
    const cache = createResponseCache(AsyncStorage);
    await cache.write('member-1', 'query', response);
    const [key] = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem(key, text);

    expect(await cache.read('member-1', 'query')).toBeNull();
  },
);

test('an entry of another format version is deleted', async () => {
  await AsyncStorage.setItem(
    'responses:v0:member-1:query',
    JSON.stringify(response),
  );

  await createResponseCache(AsyncStorage).write('member-1', 'query', response);

  expect(await AsyncStorage.getItem('responses:v0:member-1:query')).toBeNull();
});

test('a failed write does not reject', async () => {
  const cache = createResponseCache({
    ...AsyncStorage,
    setItem: () => Promise.reject(new Error('disk is full')),
  });

  await expect(cache.write('member-1', 'query', response)).resolves.toBeNull();
});

test('clearing also removes a write that was still pending', async () => {
  const cache = createResponseCache(AsyncStorage);

  await Promise.all([
    cache.write('member-1', 'query', response),
    cache.clear(),
  ]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
