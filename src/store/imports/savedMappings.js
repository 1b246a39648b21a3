import AsyncStorage from '@react-native-async-storage/async-storage';
import { toNameKey } from '@/csv/text';

const STORAGE_KEY = 'importMappings:v1';
const MAX_MAPPING_COUNT = 10;
const MAX_ASSIGNMENT_COUNT = 600;

/**
 * @typedef {object} SavedMapping The user's choices for files with the same headers.
 * @property {string} storeId
 * @property {(string | null)[]} [fields] Absent if the proposal was accepted.
 * @property {Object<number, string>} formats
 * @property {boolean} hasReceiptPrefix
 * @property {object[]} assignments The reviewed assignments that have a target.
 */

function getSignature({ store, kind, table }) {
  return JSON.stringify([store.orgId, kind, table.headers.map(toNameKey)]);
}

/** A storage failure only loses a convenience, so it counts as an empty storage. */
async function readEntries() {
  try {
    return new Map(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)));
  } catch {
    return new Map();
  }
}

/** @returns {Promise<SavedMapping | undefined>} */
export async function loadMapping(file) {
  return (await readEntries()).get(getSignature(file));
}

/** Saves `mapping`, unless `file` has no headers by which to recognise the next one. */
export async function saveMapping(file, mapping) {
  if (!file.table.headers.some(Boolean)) {
    return;
  }
  const assignments = mapping.assignments
    .filter(({ needsReview, target }) => needsReview && target !== null)
    .slice(0, MAX_ASSIGNMENT_COUNT)
    .map(({ field, columnIndex, value, target }) => ({
      field,
      columnIndex,
      value,
      target,
    }));
  const entries = await readEntries();
  const signature = getSignature(file);
  entries.delete(signature);
  entries.set(signature, { ...mapping, assignments, storeId: file.store.id });
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify([...entries].slice(-MAX_MAPPING_COUNT)),
  ).catch(() => {});
}
