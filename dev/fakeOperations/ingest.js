import { addToDate, getLocalDate } from '@/utils/dates';
import { createCollection } from './collection';

const COVERAGE_DAY_COUNT = 28;

export const API_KEY_SECRET = 'fsk_TESTSECRET7K2Q';

export function buildApiKey(fields) {
  return {
    id: 'key-1',
    name: 'Door counters',
    storeIds: ['store-1'],
    keySuffix: API_KEY_SECRET.slice(-4),
    createdAt: '2027-01-04T09:00:00Z',
    ...fields,
  };
}

/** Returns a feed whose days are complete, except for the statuses `lastDays` that end today. */
export function buildFeedHealth(lastDays = [], fields) {
  return {
    lastRecordAt: '2027-01-09T14:30:00Z',
    isSilent: false,
    days: [
      ...Array(COVERAGE_DAY_COUNT - lastDays.length).fill('complete'),
      ...lastDays,
    ],
    partialDays: [],
    ...fields,
  };
}

/** A store's health is complete unless a test gives its fields in `state.healthByStoreId`. */
export function createIngestOperations(state) {
  const apiKeys = createCollection(state, 'apiKeys', buildApiKey);

  function buildStoreHealth({ id, name, timeZone }) {
    const today = getLocalDate(Date.now(), timeZone);
    return {
      id,
      name,
      status: 'complete',
      gapDayCount: 0,
      from: addToDate(today, 1 - COVERAGE_DAY_COUNT),
      to: today,
      traffic: buildFeedHealth(),
      pos: buildFeedHealth(),
      ...state.healthByStoreId?.[id],
    };
  }

  return {
    listApiKeys: apiKeys.list,
    createApiKey: fields => ({
      ...apiKeys.create(fields),
      key: API_KEY_SECRET,
    }),
    revokeApiKey: apiKeys.delete,
    listDataHealth: () => ({ items: state.stores.map(buildStoreHealth) }),
    // The fake keeps no records.
    deleteRecords: () => {},
  };
}
