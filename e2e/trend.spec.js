const { times } = require('lodash');
const { addDays } = require('../dev/seed/dates');
const {
  buildReceiptRows,
  exportCsv,
  openLatestData,
  pickChipOption,
  VIEWPORTS,
} = require('./support/analyticsScreen');
const { expect, test } = require('./support/fixtures');

const getChart = page => page.getByRole('img', { name: /Highest/ });

async function dragToLastPoint(page) {
  const { x, y, width, height } = await getChart(page).boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 8, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

// The latest 28 days are 1 to 28 March 2024, and the previous period is 2 to 29 February.
test.beforeEach(async ({ page, organisation, openApp }) => {
  const store = await organisation.createStore();
  const trafficRows = times(56, index => ({
    periodStart: `${addDays('2024-02-02', index)}T12:00`,
    visitorsIn: index < 28 ? '100' : '200',
  }));
  await organisation.importRows(store.id, 'traffic', trafficRows);
  await organisation.importRows(store.id, 'pos', [
    ...buildReceiptRows('2024-02-29T12:00', 10, '20'),
    ...buildReceiptRows('2024-03-28T12:00', 16, '25'),
  ]);
  await organisation.api.post('/events', {
    name: 'Spring Sale',
    type: 'promotion',
    start: '2024-03-09T08:00:00Z',
    end: '2024-03-09T19:00:00Z',
    storeIds: [store.id],
  });
  await openApp();
  await openLatestData(page, 'Trend');
  await expect(page.getByTestId('trend-total')).toContainText('5,600');
});

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test('a drag shows a day beside its comparison day', async ({ page }) => {
      await dragToLastPoint(page);

      await expect(page.getByTestId('chart-tooltip')).toContainText(
        '+100.0%Thu, Mar 28, 2024200Thu, Feb 29, 2024100',
      );
    });

    test('three parts add up to the change in sales', async ({ page }) => {
      await expect(page.getByTestId('sales-drivers')).toContainText(
        /\+€200\.00.*−€80\.00.*\+€80\.00.*\+€200\.00/,
      );
    });
  });
}

test('a clipped week is marked as partial', async ({ page }) => {
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(page.getByText('Partial week')).toBeVisible();

  await dragToLastPoint(page);

  await expect(page.getByTestId('chart-tooltip')).toContainText(
    /Mar 25 – Mar 28, 2024800.*Partial week/,
  );
});

test("a marker opens its event's effect", async ({ page }) => {
  await page.getByRole('button', { name: /Spring Sale/ }).click();

  await expect(page.getByRole('dialog')).toContainText('+60.0%');
});

test('the export follows the metric and leaves gaps empty', async ({
  page,
}) => {
  await pickChipOption(page, 'Metric', 'Conversion');

  const { lines } = await exportCsv(page);

  expect(lines.slice(27, 29)).toEqual([
    'All stores,2024-03-27,2024-03-27,,2024-02-28,2024-02-28,,,',
    'All stores,2024-03-28,2024-03-28,8,2024-02-29,2024-02-29,10,-2,',
  ]);
});
