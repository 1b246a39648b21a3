const { openManageSection } = require('./support/controls');
const { test, expect } = require('./support/fixtures');
const { createSensor, pushTraffic } = require('./support/sensor');

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

test('a pushed count and its correction reach an open dashboard', async ({
  apiUrl,
  openApp,
  organisation,
  page,
}) => {
  const sensor = await createSensor(organisation, apiUrl);
  await openApp();
  await page.getByText('Harbor Mall').click();
  await expect(page.getByText('No data for this period')).toBeVisible();
  await expect(getVisibleText(page, 'Live')).toBeVisible();

  await pushTraffic(sensor, 417);
  await expect(getVisibleText(page, '417')).toBeVisible();

  await pushTraffic(sensor, 423);
  await expect(getVisibleText(page, '423')).toBeVisible();
});

test('a key made in the app works until it is revoked', async ({
  apiUrl,
  openApp,
  organisation,
  page,
}) => {
  const store = await organisation.createStore();
  await openApp();
  await openManageSection(page, 'API keys');
  await page.getByRole('button', { name: 'New API key' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Door counter');
  await page.getByRole('checkbox', { name: 'Harbor Mall' }).click();
  await page.getByRole('button', { name: 'Create key' }).click();
  const key = await page.getByText(/^fsk_/).textContent();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Close anyway' }).click();

  await pushTraffic({ apiUrl, key, store }, 5);
  await page.getByRole('row', { name: /Door counter.*just now/ }).click();
  await page.getByRole('button', { name: 'Revoke key' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();

  await expect(page.getByText('No API keys yet')).toBeVisible();
  await expect(pushTraffic({ apiUrl, key, store }, 6)).rejects.toThrow('401');
});

test('an admin deletes a wrong day from Data health', async ({
  apiUrl,
  openApp,
  organisation,
  page,
}) => {
  await pushTraffic(await createSensor(organisation, apiUrl), 417);
  await openApp();
  await openManageSection(page, 'Data health');
  await page.getByRole('row', { name: /Harbor Mall/ }).click();
  await page.getByRole('button', { name: 'Delete data' }).click();
  await page.getByRole('button', { name: 'Delete traffic' }).click();
  await expect(page.getByText('Delete 1 traffic record?')).toBeVisible();

  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getVisibleText(page, 'No store traffic yet')).toBeVisible();
});
