const { expect, test } = require('./support/fixtures');

/** Opens the dashboard on a day with 400 visitors and 52 receipts. */
async function openTradingDay(page, organisation, openApp) {
  const store = await organisation.createStore();
  await organisation.importRows(store.id, 'traffic', [
    { periodStart: '2024-03-01T10:00', visitorsIn: '150' },
    { periodStart: '2024-03-01T14:00', visitorsIn: '250' },
  ]);
  const receipts = Array.from({ length: 52 }, (_item, index) => ({
    receiptNo: `A-${index}`,
    time: '2024-03-01T14:05',
    total: '20.00',
  }));
  await organisation.importRows(store.id, 'pos', receipts);
  await openApp();
  await openLatestDay(page);
}

async function openLatestDay(page) {
  await page.getByRole('button', { name: /Harbor Mall/ }).click();
  await page.getByRole('button', { name: /Show latest day/ }).click();
  await page.getByText('400 visitors').waitFor();
}

function getConversionTile(page) {
  return page.getByTestId('kpi-conversion').filter({ visible: true });
}

test('acceptance check 3: a new store’s card has no conversion', async ({
  signedInPage: page,
}) => {
  await page.getByRole('button', { name: 'Add store' }).click();
  await page.getByLabel('Store name').fill('Harbor Mall');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('berlin');
  await page.getByRole('radio', { name: 'Europe/Berlin' }).click();

  await page.getByRole('button', { name: 'Create store' }).click();

  const card = page
    .getByTestId('store-card')
    .filter({ hasText: 'Harbor Mall' });
  await expect(card.getByTestId('kpi-conversion').getByText('—')).toBeVisible();
});

test('acceptance check 6: 52 receipts of 400 visitors are 13.0%', async ({
  page,
  organisation,
  openApp,
}) => {
  await openTradingDay(page, organisation, openApp);

  await expect(getConversionTile(page)).toContainText('13.0%');
});

test('a touch on the hourly chart shows that hour’s visitors', async ({
  page,
  organisation,
  openApp,
}) => {
  await openTradingDay(page, organisation, openApp);

  await page.getByRole('img', { name: /^Hourly traffic/ }).click();

  await expect(page.getByTestId('chart-tooltip')).toContainText('250');
});

test.describe('acceptance check 10: offline', () => {
  test.beforeEach(async ({ page, context, organisation, openApp }) => {
    await openTradingDay(page, organisation, openApp);
    await page.getByRole('button', { name: 'Back' }).click();
    await context.setOffline(true);
  });

  test('a reopened dashboard shows cached figures under the banner', async ({
    page,
  }) => {
    await openLatestDay(page);

    await expect(getConversionTile(page)).toContainText('13.0%');
    await expect(page.getByRole('status')).toContainText(
      'You’re offline. These figures were saved',
    );
  });

  test('the Import screen cannot pick a file', async ({ page }) => {
    await page.getByRole('tab', { name: 'Manage' }).click();

    await expect(
      page.getByRole('button', { name: 'Choose CSV file' }),
    ).toBeDisabled();
  });

  test('the dashboard’s Import button is disabled', async ({ page }) => {
    await openLatestDay(page);

    await expect(
      page.getByRole('button', { name: 'Import data' }),
    ).toBeDisabled();
  });
});
