const { getLocalDate } = require('../dev/seed/dates');
const {
  buildTrafficRows,
  exportCsv,
  openLatestData,
  openSegment,
  VIEWPORTS,
} = require('./support/analyticsScreen');
const { expect, test } = require('./support/fixtures');

const STORE_TIME_ZONE = 'America/New_York';

const getTrafficTile = page => page.getByRole('radio', { name: /^Traffic/ });

test.describe('with data from 2022 to 2024', () => {
  test.beforeEach(async ({ page, organisation, openApp }) => {
    const store = await organisation.createStore({ timeZone: STORE_TIME_ZONE });
    const rows = buildTrafficRows({
      '2022-02-10T12:00': 250,
      '2022-12-31T23:45': 150,
      '2023-01-01T00:00': 10,
      '2023-02-10T12:00': 200,
      '2023-12-31T23:45': 290,
      '2024-02-29T12:00': 900,
    });
    await organisation.importRows(store.id, 'traffic', rows);
    await openApp();
    await openLatestData(page, 'Year');
    await expect(getTrafficTile(page)).toContainText(/900.*\+80\.0%/);
  });

  for (const [device, timezoneId] of [
    ['tablet', STORE_TIME_ZONE],
    ['tablet', 'Asia/Tokyo'],
    ['phone', 'Asia/Tokyo'],
  ]) {
    test.describe(`on a ${device} in ${timezoneId}`, () => {
      test.use({ viewport: VIEWPORTS[device], timezoneId });

      test("acceptance check 7: the date picker's year changes both periods", async ({
        page,
      }) => {
        await page.getByRole('button', { name: 'Date range:' }).click();
        const dialog = page.getByRole('dialog');
        await dialog.getByRole('button', { name: 'Previous year' }).click();
        await expect(dialog).toContainText(
          'Compared with Jan 1 – Dec 31, 2022',
        );
        await dialog.getByRole('button', { name: 'Apply' }).click();

        await expect(getTrafficTile(page)).toContainText(/500.*\+25\.0%/);
        await expect(page.getByRole('table')).toContainText(/2023.*2022/);
        await expect(page.getByRole('table')).toContainText(
          /200.*250.*−20\.0%/,
        );
      });
    });
  }

  test('the export has a row for each month', async ({ page }) => {
    const { fileName, lines } = await exportCsv(page);

    expect(fileName).toBe('floorsight-year-traffic-2024-01-01_2024-12-31.csv');
    expect(lines[2]).toBe(
      'All stores,2024-02-01,2024-02-29,900,2023-02-01,2023-02-28,200,350,',
    );
    expect(lines[13]).toBe(
      'Total,2024-01-01,2024-12-31,900,2023-01-01,2023-12-31,500,80,',
    );
  });
});

test('the current year is compared with the same part of the prior year', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await organisation.createStore();
  const year = Number(getLocalDate(new Date(), store.timeZone).slice(0, 4));
  const rows = buildTrafficRows({
    [`${year - 1}-01-01T00:00`]: 100,
    [`${year - 1}-12-31T12:00`]: 5000,
    [`${year}-01-01T00:00`]: 110,
  });
  await organisation.importRows(store.id, 'traffic', rows);
  await openApp();

  await openSegment(page, 'Year');

  await expect(getTrafficTile(page)).toContainText(/110.*\+10\.0%vs\. 100/);
  await expect(page.getByText('compared with the same part')).toContainText(
    `Jan 1, ${year - 1}`,
  );
});
