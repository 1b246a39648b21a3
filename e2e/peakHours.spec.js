const { times } = require('lodash');
const { addDays, getLocalDate } = require('../dev/seed/dates');
const {
  buildReceiptRows,
  buildTrafficRows,
  openLatestData,
  openSegment,
  VIEWPORTS,
} = require('./support/analyticsScreen');
const { expect, test } = require('./support/fixtures');

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test('a busy hour with weak conversion has sales at stake', async ({
      page,
      organisation,
      openApp,
    }) => {
      const store = await organisation.createStore();
      await organisation.importRows(
        store.id,
        'traffic',
        buildTrafficRows({ '2024-03-02T10:00': 100, '2024-03-02T13:00': 300 }),
      );
      await organisation.importRows(store.id, 'pos', [
        ...buildReceiptRows('2024-03-02T10:05', 25, '20'),
        ...buildReceiptRows('2024-03-02T13:05', 15, '20'),
      ]);
      await openApp();

      await openLatestData(page, 'Peak hours');

      await expect(
        page.getByLabel(/^Sat 1:00\sPM – 2:00\sPM: 300$/),
      ).toBeVisible();
      await expect(page.getByTestId('lost-sales')).toContainText(
        /300 visitors · 5\.0% bought€300.*−5\.0 pts/,
      );
    });

    test('ten weeks of history give a forecast', async ({
      page,
      organisation,
      openApp,
    }) => {
      const store = await organisation.createStore();
      const today = getLocalDate(new Date(), store.timeZone);
      const rows = times(70, index => ({
        periodStart: `${addDays(today, -1 - index)}T12:00`,
        visitorsIn: '100',
      }));
      await organisation.importRows(store.id, 'traffic', rows);
      await openApp();

      await openSegment(page, 'Peak hours');

      await expect(page.getByTestId('forecast')).toContainText(
        /about 1,400 visitors.*off by 0\.0%/s,
      );
    });
  });
}

test('a store with only daily totals gets a message instead of a grid', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await organisation.createStore();
  await organisation.importRows(
    store.id,
    'traffic',
    buildTrafficRows({ '2024-03-02': 400 }),
  );
  await openApp();

  await openLatestData(page, 'Peak hours');

  await expect(
    page.getByRole('heading', { name: 'No hourly figures' }),
  ).toBeVisible();
  await expect(page.getByTestId('heat-grid')).toHaveCount(0);
});
