const { times } = require('lodash');
const { expect, test } = require('./support/fixtures');

const RECEIPT_COUNT = 230;

test.beforeEach(async ({ page, organisation, openApp }) => {
  const store = await organisation.createStore();
  const rows = times(RECEIPT_COUNT, index => ({
    receiptNo: `HM-${1000 + index}`,
    time: '2024-03-01T12:00:00',
    register: index < 30 ? '1' : '2',
    name: `Mug ${index}`,
    qty: '2',
    amount: '3.50',
  }));
  await organisation.importRows(store.id, 'pos', rows);
  await openApp();
  await page.getByRole('button', { name: /Harbor Mall/ }).click();
  await page.getByRole('button', { name: 'Transactions', exact: true }).click();
  await page.getByRole('button', { name: 'Go to Mar 1, 2024' }).click();
});

test('scrolling reaches every receipt of one timestamp', async ({ page }) => {
  const receiptCells = page.getByRole('cell', { name: /^HM-/ });
  const seenNumbers = new Set();
  await receiptCells.first().hover();

  await expect
    .poll(
      async () => {
        (await receiptCells.allTextContents()).forEach(text =>
          seenNumbers.add(text),
        );
        await page.mouse.wheel(0, 400);
        return seenNumbers.size;
      },
      { intervals: [50], timeout: 60000 },
    )
    .toBe(RECEIPT_COUNT);
});

test('the totals follow the register filter', async ({ page }) => {
  await expect(page.getByText('€805.00')).toBeVisible();

  await page.getByRole('button', { name: 'Register: All registers' }).click();
  await page.getByRole('radio', { name: 'Register 1' }).click();

  await expect(page.getByText('€105.00')).toBeVisible();
});

test("a search finds a receipt's line items", async ({ page }) => {
  await page.getByRole('searchbox', { name: 'Receipt number' }).fill('hm-1007');

  await expect(
    page.getByRole('complementary', { name: 'Receipt HM-1007' }),
  ).toContainText('Mug 72 × €1.75');
});
