// Acts as the demo chain's door counters and registers, through `POST /ingest`.
const { setTimeout: sleep } = require('node:timers/promises');
const { createHttpClient } = require('../createHttpClient');
const { generateRows } = require('./generateRows');
const { BUCKET_MS } = require('./generator/generateBuckets');

const PUSH_INTERVAL_MS = 15000;
const KEY_NAMES_BY_KIND = {
  traffic: 'Demo door counters',
  pos: 'Demo registers',
};

/** A secret is returned only once, so each start replaces the previous start's key. */
async function createSender({ api, apiUrl, stores }, name) {
  const { items: apiKeys } = await api.get('/api-keys');
  const previousKey = apiKeys.find(apiKey => apiKey.name === name);
  if (previousKey) {
    await api.delete(`/api-keys/${previousKey.id}`);
  }
  const { key } = await api.post('/api-keys', {
    name,
    storeIds: stores.map(store => store.id),
  });
  return createHttpClient(apiUrl, key);
}

/**
 * Returns the rows up to `now` of the buckets that end after `from`. The running bucket has a
 * partial count, which a later push corrects.
 */
function generateLiveRows(profile, from, now) {
  const bucketEnd = new Date(Math.ceil(now / BUCKET_MS) * BUCKET_MS);
  const { traffic, pos } = generateRows(profile, from, bucketEnd);
  return {
    traffic: traffic.map(row => {
      const elapsedShare = Math.min(
        (now - Date.parse(row.periodStart)) / BUCKET_MS,
        1,
      );
      return { ...row, visitorsIn: Math.round(row.visitorsIn * elapsedShare) };
    }),
    pos: pos.filter(row => Date.parse(row.time) <= now),
  };
}

/** Pushes one kind of a store's rows until the shutdown, or until its key or store is removed. */
async function runFeed({ loadedUntil, signal }, sender, store, kind) {
  let from = loadedUntil;
  while (!signal.aborted) {
    const now = new Date();
    const rows = generateLiveRows(store.profile, from, now)[kind];
    try {
      if (rows.length > 0) {
        await sender.post('/ingest', { storeId: store.id, kind, rows });
      }
      from = now;
    } catch (error) {
      if (signal.aborted || error.status === 401 || error.status === 404) {
        return;
      }
      console.error(`Demo feed of ${store.name}: ${error.message}`);
    }
    await sleep(PUSH_INTERVAL_MS, undefined, { ref: false });
  }
}

/** Starts the feeds and returns while they run. */
async function startLiveFeed(context) {
  for (const [kind, keyName] of Object.entries(KEY_NAMES_BY_KIND)) {
    const sender = await createSender(context, keyName);
    for (const store of context.stores) {
      runFeed(context, sender, store, kind);
    }
  }
}

module.exports = { startLiveFeed };
