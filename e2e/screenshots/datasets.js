// Each function creates an organisation and resolves with its admin's `session`, and the names
// of the store, area and event that the screens open.
const { chunk, range, times } = require('lodash');
const { createHttpClient } = require('../../dev/createHttpClient');
const SAMPLE_AREAS = require('../../dev/samples/floor-plan-areas.json');
const { loadDemo } = require('../../dev/seed');
const { addDays, getLocalDate, listDates } = require('../../dev/seed/dates');
const { TEST_LOGINS } = require('../../dev/testLogins');
const { uploadFloorPlan } = require('../../dev/uploadFloorPlan');
const { uploadSampleClip } = require('../../dev/uploadSampleClip');
const { createOrganisation } = require('../support/organisation');

/** Covers the default range of 28 days and its comparison period. */
const HISTORY_DAY_COUNT = 60;
const LONG_NAME_LENGTH = 60;
const MANY_STORE_COUNT = 500;
const CONCURRENT_STORE_COUNT = 10;

const today = getLocalDate(Date.now(), 'Europe/Berlin');

async function describeDemo(apiUrl) {
  const session = await createHttpClient(apiUrl).post(
    '/auth/login',
    TEST_LOGINS.admin,
  );
  const { items: events } = await createHttpClient(apiUrl, session.token).get(
    '/events',
  );
  return {
    session,
    storeName: 'Harbor Mall',
    areaName: SAMPLE_AREAS[0].name,
    eventName: events.find(event => Date.parse(event.end) < Date.now()).name,
  };
}

async function seedDemo({ apiUrl, mailbox }) {
  const liveFeed = new AbortController();
  await loadDemo({
    apiUrl,
    mailSink: mailbox,
    historyDayCount: HISTORY_DAY_COUNT,
    signal: liveFeed.signal,
    onUsable: () => liveFeed.abort(),
  });
  return describeDemo(apiUrl);
}

function seedEmpty({ apiUrl }) {
  return createOrganisation(apiUrl);
}

/** Imports a traffic row and a receipt per date, hour and area. The area '' is the whole store. */
async function importHistory(
  organisation,
  storeId,
  { hours = range(9, 20), areaNames = [''], visitorCount, receiptTotal },
) {
  const buckets = listDates(addDays(today, -HISTORY_DAY_COUNT), today)
    .flatMap(date =>
      hours.map(hour => `${date}T${String(hour).padStart(2, '0')}:00`),
    )
    .flatMap(time => areaNames.map(area => ({ time, area })));
  const varyValue = (value, index) => value * (1 + (index % 13) / 20);
  await organisation.importRows(
    storeId,
    'traffic',
    buckets.map(({ time, area }, index) => ({
      periodStart: time,
      area,
      visitorsIn: Math.round(varyValue(visitorCount, index)),
      avgDwellSec: 6000 - Math.round((3000 * index) / buckets.length),
    })),
  );
  await organisation.importRows(
    storeId,
    'pos',
    buckets.map((bucket, index) => ({
      ...bucket,
      receiptNo: `R-${index}`,
      total: varyValue(receiptTotal, index).toFixed(2),
      register: '1',
    })),
  );
}

/** Creates an event, a store group and an API key for `stores`, each called `name`. */
async function createStoreResources({ api }, name, stores) {
  const storeIds = stores.map(store => store.id);
  await api.post('/events', {
    name,
    storeIds,
    type: 'promotion',
    start: `${addDays(today, -5)}T06:00:00Z`,
    end: `${addDays(today, -3)}T20:00:00Z`,
  });
  await api.post('/store-groups', { name, storeIds });
  await api.post('/api-keys', { name, storeIds });
}

async function seedEmptyStore({ apiUrl }) {
  const organisation = await createOrganisation(apiUrl);
  const store = await organisation.createStore();
  return { session: organisation.session, storeName: store.name };
}

async function seedOneStore({ apiUrl }) {
  const organisation = await createOrganisation(apiUrl);
  const store = await organisation.createStore();
  await importHistory(organisation, store.id, {
    visitorCount: 6,
    receiptTotal: 45,
  });
  return { session: organisation.session, storeName: store.name };
}

/** Every name has 60 characters, and each store's daily sales have nine digits. */
async function seedLongValues({ apiUrl }) {
  const padName = name =>
    name.padEnd(LONG_NAME_LENGTH, ' Northwestern Boulevard Shopping');
  const organisation = await createOrganisation(apiUrl, padName('Acme Retail'));
  const { api, session } = organisation;
  const areas = SAMPLE_AREAS.slice(0, 3).map(area => ({
    ...area,
    name: padName(area.name).trim(),
  }));
  const stores = await Promise.all(
    ['Harbor Mall', 'Altstadt', 'Canal Street'].map(async name => {
      const store = await organisation.createStore({ name: padName(name) });
      await uploadFloorPlan(api, store);
      await uploadSampleClip(api, store.id, {
        camera: padName('Checkouts'),
        recordedAt: new Date(`${addDays(today, -1)}T12:00:00Z`),
      });
      for (const area of areas) {
        await api.post(`/stores/${store.id}/areas`, area);
      }
      await importHistory(organisation, store.id, {
        areaNames: ['', ...areas.map(area => area.name)],
        visitorCount: 90000,
        receiptTotal: 9876543,
      });
      return store;
    }),
  );
  const eventName = padName('Spring Sale');
  await createStoreResources(organisation, eventName, stores);
  await api.post('/members', {
    email: '@shop.example'.padStart(LONG_NAME_LENGTH, 'regional-manager-'),
    role: 'storeManager',
    storeIds: [stores[0].id, stores[1].id],
  });
  return {
    session,
    storeName: stores[0].name,
    areaName: areas[0].name,
    eventName,
  };
}

async function seedManyStores({ apiUrl }) {
  const organisation = await createOrganisation(apiUrl);
  async function createStore(index) {
    const store = await organisation.createStore({
      name: `Store ${1001 + index}`,
    });
    // The first store has the highest sales, so it heads the store list.
    await importHistory(organisation, store.id, {
      hours: [9 + (index % 11)],
      visitorCount: 5 + (index % 7),
      receiptTotal: index === 0 ? 5000 : 1000 - index,
    });
    return store;
  }
  const stores = [];
  for (const indexes of chunk(
    times(MANY_STORE_COUNT),
    CONCURRENT_STORE_COUNT,
  )) {
    stores.push(...(await Promise.all(indexes.map(createStore))));
  }
  const eventName = 'Spring Sale';
  await createStoreResources(organisation, eventName, stores);
  return {
    session: organisation.session,
    storeName: stores[0].name,
    eventName,
  };
}

module.exports = {
  seedDemo,
  seedEmpty,
  seedEmptyStore,
  seedLongValues,
  seedManyStores,
  seedOneStore,
};
