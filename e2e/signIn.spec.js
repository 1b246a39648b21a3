const { randomUUID } = require('node:crypto');
const { expect, test } = require('./support/fixtures');

async function signIn(page, { hostname, email, password }) {
  await page.goto('/');
  await page.getByLabel('Subscription hostname').fill(hostname);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('acceptance check 1: an unknown hostname is not found', async ({
  page,
  organisation,
}) => {
  await signIn(page, { ...organisation, hostname: 'nonexistent-x' });

  await expect(page.getByText('Subscription not found')).toBeVisible();
});

test('acceptance check 2: a new organisation asks for its first store', async ({
  page,
}) => {
  const getField = name => page.getByRole('textbox', { name, exact: true });
  await page.goto('/');
  await page.getByRole('button', { name: 'Create organisation' }).click();

  await getField('Organisation name').fill('Test Shop');
  await getField('Subscription hostname').fill(
    `test-shop-${randomUUID().slice(0, 8)}`,
  );
  await getField('E-mail').fill('owner@shop.test');
  await getField('Password').fill(randomUUID());
  await page.getByRole('button', { name: 'Create organisation' }).click();

  await expect(page.getByText('Add your first store')).toBeVisible();
});

test('the session survives a restart', async ({ page, organisation }) => {
  await signIn(page, organisation);
  await page.getByText('Add your first store').waitFor();

  await page.reload();

  await expect(page.getByText('Add your first store')).toBeVisible();
});
