const { expect, test } = require('./support/fixtures');

test('Retry above a dialog makes no duplicate after a lost response', async ({
  page,
  apiUrl,
  organisation,
  openApp,
}) => {
  await organisation.createStore();
  await openApp();
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('tab', { name: 'Store groups' }).click();
  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByLabel('Group name').fill('North');
  await page.getByRole('checkbox', { name: 'Harbor Mall' }).click();
  await page.route(
    `${apiUrl}/store-groups`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('listitem')).toHaveText([/North/]);
});
