const { chunk, range } = require('lodash');
const {
  buildTrafficRows,
  exportCsv,
  openLatestData,
  VIEWPORTS,
} = require('./support/analyticsScreen');
const { expect, test } = require('./support/fixtures');

async function createStoreWithTraffic(organisation, name, visitorsByTime) {
  const store = await organisation.createStore({
    name,
    openingHours: [{ weekday: 6, open: '09:00', close: '20:00' }],
  });
  await organisation.importRows(
    store.id,
    'traffic',
    buildTrafficRows(visitorsByTime),
  );
}

test.describe('with two stores that open on Saturdays', () => {
  const fillSaturdays = (dates, visitorCount) =>
    Object.fromEntries(dates.map(date => [`2024-${date}T12:00`, visitorCount]));
  const priorDates = ['02-10', '02-17', '02-24', '03-02'];
  const currentDates = ['03-09', '03-16', '03-23', '03-30'];

  test.beforeEach(async ({ page, organisation, openApp }) => {
    await createStoreWithTraffic(organisation, '=1+1', {
      ...fillSaturdays(priorDates, 200),
      ...fillSaturdays(currentDates, 193),
    });
    await createStoreWithTraffic(
      organisation,
      'Zürich',
      fillSaturdays(currentDates, 300),
    );
    await openApp();
    await openLatestData(page, 'Ranking');
    await expect(page.getByRole('row')).toContainText([
      '1Zürich1,200',
      '2=1+1772',
      'Total2 stores1,972',
    ]);
  });

  test('a column header reverses the order', async ({ page }) => {
    const getTop = async name =>
      (await page.getByRole('row', { name }).boundingBox()).y;

    await page
      .getByRole('button', { name: 'Traffic, sorted descending' })
      .click();

    await expect
      .poll(async () => (await getTop('Zürich')) - (await getTop('=1+1')))
      .toBeGreaterThan(0);
  });

  test('like-for-like leaves a new store out of the total', async ({
    page,
  }) => {
    await page.getByRole('switch', { name: 'Like-for-like' }).click();

    await expect(
      page.getByRole('row', { name: 'Like-for-like total' }),
    ).toContainText(/772.*−3\.5%/);
    await expect(page.getByRole('row', { name: 'Zürich' })).toContainText(
      'No data before Mar 9, 2024',
    );
  });

  test('a row opens its store', async ({ page }) => {
    await page.getByRole('row', { name: 'Zürich' }).click();

    await expect(page.getByRole('heading', { name: 'Zürich' })).toBeVisible();
  });

  test('the export keeps a formula as text and a decrease as a number', async ({
    page,
  }) => {
    const { lines } = await exportCsv(page);

    expect(lines[0]).toMatch(/^\ufeffRank,Store,Currency,Traffic,/);
    expect(lines[2]).toMatch(/^2,"'=1\+1",EUR,772,800,-3\.5,/);
  });
});

test('a ranking of 500 stores scrolls to its end on a phone', async ({
  page,
  organisation,
  openApp,
}) => {
  await createStoreWithTraffic(organisation, 'Store 100', {
    '2024-03-30T12:00': 40,
  });
  for (const numbers of chunk(range(101, 600), 10)) {
    await Promise.all(
      numbers.map(number =>
        organisation.createStore({ name: `Store ${number}` }),
      ),
    );
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await openApp();
  await openLatestData(page, 'Ranking');
  await page.getByRole('row', { name: 'Total 500 stores' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20000);
    await expect(page.getByRole('row', { name: 'Store 599' })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  await expect(
    page.getByRole('columnheader', { name: 'Traffic' }).last(),
  ).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(60);
});
