import { screen } from '@testing-library/react-native';
import { ApiError, createResponseError } from '@/api/ApiError';
import { buildMember, PASSWORD } from '../../../dev/fakeOperations/accounts';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  PORTRAIT_TABLET,
  pressControl,
  renderApp,
  resizeWindow,
  setOffline,
} from '../../../dev/testing/renderApp';
import { version } from '../../../package.json';

const storeManager = buildMember({
  email: 'harbor@shop.test',
  role: 'storeManager',
  storeIds: ['store-1'],
  canViewVideo: false,
});

async function openAccount(options) {
  const app = await renderApp(options);
  await pressControl('Account', 'tab');
  return app;
}

async function changePassword(currentPassword, password) {
  await pressControl('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', password);
  await pressControl('Save');
}

async function deleteAccount() {
  await pressControl('Delete my account');
  await fillField('Current password', PASSWORD);
  await pressControl('Delete my account');
}

async function deleteOrganisation(hostname) {
  await pressControl('Delete organisation');
  await fillField('Type test-shop to confirm', hostname);
  await fillField('Current password', PASSWORD);
  await pressControl('Delete organisation');
}

test('it shows the member, their access and the app version', async () => {
  await openAccount({ member: storeManager, stores: [buildStore()] });

  for (const text of [
    'harbor@shop.test',
    'Store manager',
    'test-shop',
    'Harbor Mall',
    version,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('signing out revokes the session', async () => {
  const { api } = await openAccount();

  await pressControl('Sign out');

  expect(api.signOut).toHaveBeenCalledTimes(1);
});

test('signing out clears the keychain although the server is unreachable', async () => {
  const { api, services } = await openAccount();
  api.signOut.mockRejectedValue(new ApiError({ code: 'unreachable' }));

  await pressControl('Sign out');

  expect(await services.keychain.readSession()).toBeNull();
});

test('a changed password is saved and confirmed', async () => {
  const { state } = await openAccount();

  await changePassword(PASSWORD, 'battery staple');

  expect(state.password).toBe('battery staple');
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

test('a wrong current password shows an inline error', async () => {
  await openAccount();

  await changePassword('wrong password', 'battery staple');

  expect(
    screen.getByText('This isn’t your current password'),
  ).toBeOnTheScreen();
});

test.each([
  ['7 bytes', '1234567', /at least 8 characters/],
  ['74 bytes in 37 characters', 'ä'.repeat(37), /at most 72 characters/],
])('a new password of %s is refused', async (_name, password, expectedText) => {
  await openAccount();

  await changePassword(PASSWORD, password);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('deleting the account leads to Sign-in with a confirmation', async () => {
  await openAccount({ member: storeManager });

  await deleteAccount();

  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('the last admin is told why their account cannot be deleted', async () => {
  const { api } = await openAccount();
  api.deleteAccount.mockRejectedValue(
    createResponseError(409, { code: 'lastAdmin' }),
  );

  await deleteAccount();

  expect(
    screen.getByText(/Make someone else an admin first/),
  ).toBeOnTheScreen();
});

test('deleting the organisation leads to Sign-in with a confirmation', async () => {
  await openAccount();

  await deleteOrganisation('test-shop');

  expect(screen.getByText(/all its data have been deleted/)).toBeOnTheScreen();
});

test('deleting the organisation needs its hostname', async () => {
  await openAccount();

  await deleteOrganisation('other-shop');

  expect(
    screen.getByText('This isn’t the organisation’s hostname'),
  ).toBeOnTheScreen();
});

test('only an admin is offered to delete the organisation', async () => {
  await openAccount({ member: storeManager });

  expect(screen.queryByText('Delete organisation')).toBeNull();
});

test('offline, the actions that need the server are disabled', async () => {
  await openAccount();

  await setOffline(true);

  for (const name of [
    'Change password',
    'Delete my account',
    'Delete organisation',
  ]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('rotating the tablet keeps an open form', async () => {
  await openAccount();
  await pressControl('Change password');
  await fillField('Current password', PASSWORD);

  await resizeWindow(PORTRAIT_TABLET);

  expect(screen.getByDisplayValue(PASSWORD)).toBeOnTheScreen();
});

test.each([
  ['a@shop.test', 'A'],
  ['j.smith@shop.test', 'JS'],
])('the avatar of %s reads %s', async (email, expectedText) => {
  await renderApp({ member: buildMember({ email }) });

  expect(
    screen.getByText(expectedText, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('Sign-in keeps the hostname after a sign-out', async () => {
  await openAccount();

  await pressControl('Sign out');

  expect(screen.getByLabelText('Subscription hostname')).toHaveDisplayValue(
    'test-shop',
  );
});
