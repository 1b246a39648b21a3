const { readCode } = require('../dev/redeemInvitation');
const { openManageSection } = require('./support/controls');
const { test, expect } = require('./support/fixtures');

test('acceptance check 9: an invited store manager signs in from the mail and sees one store of three', async ({
  page,
  openApp,
  organisation,
  mailbox,
}) => {
  const email = `manager@${organisation.hostname}.example`;
  for (const name of ['Harbor Mall', 'Altstadt', 'Canal Street']) {
    await organisation.createStore({ name });
  }
  await openApp();

  await openManageSection(page, 'Members');
  await page.getByRole('button', { name: 'Invite member' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('radio', { name: 'Store manager' }).click();
  await page.getByRole('checkbox', { name: 'Altstadt' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('row', { name: email })).toContainText('Invited');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByLabel('Subscription hostname').fill(organisation.hostname);
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Redeem invitation' }).click();
  await page
    .getByLabel('Code from the e-mail')
    .fill(readCode(await mailbox.waitForMail(email)));
  await page.getByLabel('New password').fill('battery staple');
  await page.getByRole('button', { name: 'Join organisation' }).click();

  await expect(page.getByText('Altstadt')).toBeVisible();
  await expect(page.getByText(/Harbor Mall|Canal Street/)).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Manage' })).toHaveCount(0);
});

test('a member without stores sees none', async ({
  page,
  openApp,
  organisation,
  createMemberSession,
}) => {
  await organisation.createStore();

  await openApp(await createMemberSession({ role: 'analyst', storeIds: [] }));

  await expect(page.getByText('No stores assigned')).toBeVisible();
});

test('a 403 after a demotion hides Manage', async ({
  page,
  openApp,
  organisation,
  createMemberSession,
}) => {
  const session = await createMemberSession({ role: 'admin' });
  await openApp(session);
  await openManageSection(page, 'Members');
  await page.getByRole('button', { name: 'Invite member' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('new@shop.example');
  await organisation.api.put(`/members/${session.member.id}`, {
    role: 'analyst',
  });

  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByText('No stores assigned')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Manage' })).toHaveCount(0);
});

test('a 401 after a removal signs out and says why', async ({
  page,
  openApp,
  organisation,
  createMemberSession,
}) => {
  const session = await createMemberSession({ role: 'analyst' });
  await organisation.api.delete(`/members/${session.member.id}`);

  await openApp(session);

  await expect(page.getByText(/your account was removed/)).toBeVisible();
});
