import { screen } from '@testing-library/react-native';
import { ONE_TIME_CODE } from '../../../dev/fakeOperations/accounts';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const account = { hostname: 'test-shop', email: 'admin@shop.test' };

async function openForgotPassword() {
  const app = await renderApp({ isSignedIn: false });
  await fillField('Subscription hostname', account.hostname);
  await fillField('E-mail', account.email);
  await pressControl('Forgot password');
  return app;
}

test('the code is requested for the account that was typed on Sign-in', async () => {
  const { api } = await openForgotPassword();

  await pressControl('Send code');

  expect(api.requestPasswordReset).toHaveBeenCalledWith(account);
});

test('the mailed code and a new password sign the member in', async () => {
  await openForgotPassword();
  await pressControl('Send code');

  await fillField('Code from the e-mail', ONE_TIME_CODE);
  await fillField('New password', 'battery staple');
  await pressControl('Set new password');

  expect(screen.getByRole('tab', { name: 'Stores' })).toBeOnTheScreen();
});

test('a code can be entered without requesting a new one', async () => {
  const { api } = await openForgotPassword();

  await pressControl('I already have a code');

  expect(screen.getByLabelText('Code from the e-mail')).toBeOnTheScreen();
  expect(api.requestPasswordReset).not.toHaveBeenCalled();
});

test('a second code is requested without typing the account again', async () => {
  const { api } = await openForgotPassword();
  await pressControl('Send code');

  await pressControl('Get a new code');
  await pressControl('Send code');

  expect(api.requestPasswordReset).toHaveBeenNthCalledWith(2, account);
});
