const { readCode } = require('../dev/redeemInvitation');
const { test, expect } = require('./support/fixtures');

const NEW_PASSWORD = 'battery staple';

async function enterAccount(page, { hostname, email }) {
  await page.goto('/');
  await page.getByLabel('Subscription hostname').fill(hostname);
  await page.getByLabel('E-mail').fill(email);
}

function requestSession({ api, hostname, email }, password) {
  return api.post('/auth/login', { hostname, email, password });
}

test('a forgotten password is reset with the mailed code', async ({
  page,
  organisation,
  mailbox,
}) => {
  await enterAccount(page, organisation);

  await page.getByRole('button', { name: 'Forgot password' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page
    .getByLabel('Code from the e-mail')
    .fill(readCode(await mailbox.waitForMail(organisation.email)));
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Set new password' }).click();

  await expect(page.getByRole('tab', { name: 'Stores' })).toBeVisible();
});

test('a changed password signs in', async ({
  signedInPage: page,
  organisation,
}) => {
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(organisation.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Password changed')).toBeVisible();
  expect(await requestSession(organisation, NEW_PASSWORD)).toHaveProperty(
    'token',
  );
});

test('signing out revokes the token', async ({
  signedInPage: page,
  organisation,
}) => {
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(organisation.api.get('/me')).rejects.toMatchObject({
    status: 401,
  });
});

test('an admin deletes the organisation', async ({
  signedInPage: page,
  organisation,
}) => {
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.getByRole('button', { name: 'Delete organisation' }).click();
  await page.getByLabel(/to confirm/).fill(organisation.hostname);
  await page.getByLabel('Current password').fill(organisation.password);
  await page
    .getByRole('button', { name: 'Delete organisation' })
    .last()
    .click();

  await expect(page.getByText(/all its data have been deleted/)).toBeVisible();
  await expect(
    requestSession(organisation, organisation.password),
  ).rejects.toMatchObject({ status: 404 });
});

test('sign-in explains the rate limit after 10 failures', async ({
  page,
  organisation,
}) => {
  await Promise.allSettled(
    Array.from({ length: 10 }, () => requestSession(organisation, 'wrong')),
  );
  await enterAccount(page, organisation);

  await page
    .getByLabel('Password', { exact: true })
    .fill(organisation.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(
    page.getByText(/Too many attempts\. Try again in \d+ minutes/),
  ).toBeVisible();
});
