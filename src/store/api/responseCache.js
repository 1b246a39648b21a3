import { Buffer } from 'buffer';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

const KEY_PREFIX = 'responses:';
/** Increment when a cached response changes shape. Entries of other versions are deleted. */
const FORMAT_VERSION = 1;
const VERSIONED_KEY_PREFIX = `${KEY_PREFIX}v${FORMAT_VERSION}:`;
const MAX_TOTAL_BYTES = 4_000_000;
/** AsyncStorage on Android cannot read back an entry of about 2 MB. */
const MAX_ENTRY_BYTES = 1_900_000;

function getStorageKey(memberId, queryKey) {
  return `${VERSIONED_KEY_PREFIX}${memberId}:${queryKey}`;
}

function parseEntry(text) {
  try {
    const entry = JSON.parse(text);
    return Number.isFinite(entry?.fetchedAt) ? entry : null;
  } catch {
    return null;
  }
}

/**
 * Keeps responses, each with its `fetchedAt`, in `storage` (AsyncStorage), and evicts the
 * oldest beyond 4 MB. No function rejects: a storage failure is a cache miss.
 */
export function createResponseCache(storage) {
  /** Entry sizes by storage key, oldest first; loaded by the first write. */
  let entrySizes = null;
  let lastTask = Promise.resolve();

  /** Runs tasks in order, so that a write never overtakes a clear. */
  function enqueueTask(task) {
    lastTask = lastTask.then(task).catch(() => null);
    return lastTask;
  }

  async function listKeys() {
    return (await storage.getAllKeys()).filter(key =>
      key.startsWith(KEY_PREFIX),
    );
  }

  async function loadEntrySizes() {
    const entries = [];
    for (const [key, text] of await storage.multiGet(await listKeys())) {
      const entry = key.startsWith(VERSIONED_KEY_PREFIX) && parseEntry(text);
      if (entry) {
        entries.push({
          key,
          byteCount: Buffer.byteLength(key + text),
          fetchedAt: entry.fetchedAt,
        });
      } else {
        await storage.removeItem(key);
      }
    }
    return new Map(
      sortBy(entries, 'fetchedAt').map(({ key, byteCount }) => [
        key,
        byteCount,
      ]),
    );
  }

  async function removeEntry(key) {
    await storage.removeItem(key);
    entrySizes?.delete(key);
  }

  async function writeEntry(key, text) {
    entrySizes ??= await loadEntrySizes();
    const byteCount = Buffer.byteLength(key + text);
    if (byteCount > MAX_ENTRY_BYTES) {
      await removeEntry(key);
      return;
    }
    entrySizes.delete(key);
    entrySizes.set(key, byteCount);
    while (sum([...entrySizes.values()]) > MAX_TOTAL_BYTES) {
      const [oldestKey] = entrySizes.keys();
      await removeEntry(oldestKey);
    }
    await storage.setItem(key, text);
  }

  return {
    read: (memberId, queryKey) =>
      enqueueTask(async () =>
        parseEntry(await storage.getItem(getStorageKey(memberId, queryKey))),
      ),
    write: (memberId, queryKey, data) =>
      enqueueTask(() =>
        writeEntry(getStorageKey(memberId, queryKey), JSON.stringify(data)),
      ),
    remove: (memberId, queryKey) =>
      enqueueTask(() => removeEntry(getStorageKey(memberId, queryKey))),
    clear: () =>
      enqueueTask(async () => {
        entrySizes = null;
        await storage.multiRemove(await listKeys());
      }),
  };
}
