const fs = require('node:fs');
const path = require('node:path');
const times = require('lodash/times');
const { expect, test: baseTest } = require('./support/fixtures');
const {
  chooseFile,
  expectRejectedRows,
  expectRowCounts,
  openImport,
  submitColumns,
} = require('./support/importScreen');

const QUARTER_HOUR_MS = 15 * 60 * 1000;

const test = baseTest.extend({
  /** The organisation's only store, with the app open on the Import screen. */
  store: [
    async ({ openApp, organisation, page }, provide) => {
      const store = await organisation.createStore();
      await openApp();
      await openImport(page);
      await provide(store);
    },
    { auto: true },
  ],
  getTotals: async ({ organisation, store }, provide) => {
    await provide(async date => {
      const dashboard = await organisation.api.get(
        `/stores/${store.id}/dashboard`,
        { params: { date } },
      );
      return dashboard.totals;
    });
  },
});

function createTrafficLines(rowCount, getCount) {
  const lines = times(rowCount, index => {
    const time = new Date(Date.UTC(2024, 0, 8) + index * QUARTER_HOUR_MS);
    return `${time.toISOString()},${getCount(index)}`;
  });
  return ['timestamp,count_in', ...lines];
}

function readFixture(name) {
  return fs.readFileSync(
    path.join(__dirname, '../src/csv/__fixtures__', `${name}.csv`),
  );
}

async function importFile(page, kind, content) {
  await chooseFile(page, kind, content);
  await submitColumns(page);
}

const pressButton = (page, name) => page.getByRole('button', { name }).click();

test('acceptance check 5: 100 traffic rows with 3 negative counts give 97 accepted and 3 numbered rejections', async ({
  page,
}) => {
  const lines = createTrafficLines(100, index =>
    [12, 50, 86].includes(index) ? -3 : 5,
  );

  await importFile(page, 'traffic', lines);

  await expectRowCounts(page, 97, 3);
  await expectRejectedRows(page, [14, 52, 88]);
});

test('50,000 rows are imported, and their 25,000 rejections scroll to the end', async ({
  page,
}) => {
  await importFile(
    page,
    'traffic',
    createTrafficLines(50000, index => (index % 2 ? -1 : 1)),
  );

  await expectRowCounts(page, 25000, 25000);
  await page.getByRole('cell').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000000);
    await expect(page.getByRole('cell', { name: '50001' })).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

test('empty, binary and 50,001-row files are refused before any request', async ({
  organisation,
  page,
}) => {
  const refusals = [
    [Buffer.alloc(0), 'This file is empty'],
    [
      fs.readFileSync(path.join(__dirname, '../dev/samples/floor-plan.png')),
      'This is not a CSV file',
    ],
    [createTrafficLines(50001, () => 1), 'more than 50,000 rows'],
  ];

  for (const [content, expectedText] of refusals) {
    await chooseFile(page, 'traffic', content);
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }

  expect((await organisation.api.get('/imports')).items).toEqual([]);
});

test('a file with more than half of its rows rejected writes nothing', async ({
  getTotals,
  page,
}) => {
  await importFile(
    page,
    'traffic',
    createTrafficLines(3, index => (index ? -1 : 5)),
  );

  await expect(page.getByText('Nothing was imported')).toBeVisible();
  expect((await getTotals('2024-01-08')).traffic).toBeNull();
});

test('View dashboard shows the sales of imported line items', async ({
  page,
}) => {
  await importFile(page, 'pos', readFixture('pos-line-items'));
  await expectRejectedRows(page, [7, 8]);

  await pressButton(page, 'View dashboard');

  await expect(page.getByText('€16.20')).toBeVisible();
});

test('exports in other formats give their totals', async ({
  getTotals,
  page,
}) => {
  const cases = [
    [
      'traffic-semicolon-title',
      [],
      '2025-04-15',
      { traffic: 2000, avgDwellSec: 81.3 },
    ],
    ['traffic-utf16-tabs', [], '2025-06-02', { traffic: 20 }],
    ['traffic-dst-day', [6], '2024-10-27', { traffic: 15 }],
    ['traffic-month-names', [5], '2025-02-03', { traffic: 96 }],
    [
      'pos-decimal-comma',
      [5],
      '2025-05-20',
      { sales: 4345.2, transactions: 3 },
    ],
    [
      'pos-register-export',
      [4],
      '2025-08-16',
      { sales: 1218.5, transactions: 2 },
    ],
  ];

  for (const [name, rejectedRows, date, expectedTotals] of cases) {
    await test.step(name, async () => {
      await importFile(page, name.split('-')[0], readFixture(name));
      await expect(page.getByText('Import finished')).toBeVisible();
      await expectRejectedRows(page, rejectedRows);
      expect(await getTotals(date)).toMatchObject(expectedTotals);
      await pressButton(page, 'Import another file');
    });
  }
});

test('a Windows-1252 file matches areas with accents', async ({
  organisation,
  page,
  store,
}) => {
  for (const name of ['Käse', 'Gemüse', 'Süßwaren']) {
    await organisation.api.post(`/stores/${store.id}/areas`, {
      name,
      type: 'aisle',
      rect: { x: 0, y: 0, w: 0.1, h: 0.1 },
    });
  }

  await importFile(page, 'traffic', readFixture('traffic-windows-1252'));

  await expectRowCounts(page, 3, 0);
});

test('ambiguous dates are stored in the order that the user chooses', async ({
  getTotals,
  page,
}) => {
  await chooseFile(page, 'traffic', readFixture('traffic-ambiguous-dates'));

  await pressButton(page, 'Apr 3, 2025 (Day first)');
  await submitColumns(page);

  await expectRowCounts(page, 2, 0);
  expect((await getTotals('2025-04-03')).traffic).toBe(10);
});

test.describe('a file for a day that has 100 visitors', () => {
  test.beforeEach(async ({ organisation, page, store }) => {
    await organisation.importRows(store.id, 'traffic', [
      { periodStart: '2024-01-08T09:15', visitorsIn: '100' },
    ]);
    await importFile(page, 'traffic', ['time,visitors', '2024-01-08 09:00,30']);
  });

  test('can replace them', async ({ getTotals, page }) => {
    await page.getByRole('radio', { name: 'Replace' }).click();
    await pressButton(page, 'Start import');

    await expectRowCounts(page, 1, 0);
    expect((await getTotals('2024-01-08')).traffic).toBe(30);
  });

  test('can add to them as another door', async ({ getTotals, page }) => {
    await page.getByRole('radio', { name: 'Add as another door' }).click();
    await page.getByLabel('Door name').fill('Side door');
    await pressButton(page, 'Start import');

    await expectRowCounts(page, 1, 0);
    expect((await getTotals('2024-01-08')).traffic).toBe(130);
  });
});
