const { uniqBy } = require('lodash');
const { generateRows } = require('../dev/seed/generateRows');
const { seedAreas } = require('../dev/seed/seedAreas');
const {
  seedOlderRecords,
  seedRecentRecords,
} = require('../dev/seed/seedRecords');
const { seedStores } = require('../dev/seed/seedStores');
const { expect, test } = require('./support/fixtures');

test('a later start completes an interrupted demo history', async ({
  organisation: { api },
}) => {
  const [store] = await seedStores(api);
  const context = { api, stores: [store], historyDayCount: 20 };
  const firstStart = { ...context, loadedUntil: new Date('2024-06-19T11:07Z') };
  const secondStart = {
    ...context,
    loadedUntil: new Date('2024-06-21T14:40Z'),
  };
  await seedAreas(firstStart);
  await seedRecentRecords(firstStart);

  await seedRecentRecords(secondStart);
  await seedOlderRecords(secondStart);

  const expectedRows = generateRows(
    store.profile,
    new Date('2024-06-01T00:00+02:00'),
    secondStart.loadedUntil,
  );
  expect(
    await api.get(`/stores/${store.id}/records?from=2024-01-01&to=2024-12-31`),
  ).toMatchObject({
    traffic: { count: expectedRows.traffic.length },
    pos: { count: uniqBy(expectedRows.pos, 'receiptNo').length },
  });
});
