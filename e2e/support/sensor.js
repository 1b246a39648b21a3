const moment = require('moment-timezone');
const { createHttpClient } = require('../../dev/createHttpClient');

/** Pushes today's total, which replaces the one before. */
function pushTraffic({ apiUrl, key, store }, visitorsIn) {
  const periodStart = moment.tz(store.timeZone).format('YYYY-MM-DD');
  return createHttpClient(apiUrl, key).post('/ingest', {
    storeId: store.id,
    kind: 'traffic',
    rows: [{ periodStart, visitorsIn }],
  });
}

async function createSensor(organisation, apiUrl) {
  const store = await organisation.createStore();
  const { key } = await organisation.api.post('/api-keys', {
    name: 'Door counter',
    storeIds: [store.id],
  });
  return { apiUrl, key, store };
}

module.exports = { createSensor, pushTraffic };
