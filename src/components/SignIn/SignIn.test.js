import { fireEvent, screen } from '@testing-library/react-native';
import { createResponseError } from '@/api/ApiError';
import { PASSWORD } from '../../../dev/fakeOperations/accounts';
import {
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

async function signIn({ hostname = 'test-shop', password = PASSWORD } = {}) {
  await fillField('Subscription hostname', hostname);
  await fillField('E-mail', 'admin@shop.test');
  await fillField('Password', password);
  await pressControl('Sign in');
}

test('an unknown hostname shows an inline error', async () => {
  await renderApp({ isSignedIn: false });

  await signIn({ hostname: 'nonexistent-x' });

  expect(screen.getByText('Subscription not found')).toBeOnTheScreen();
});

test('leaving the hostname field shows the organisation’s name', async () => {
  await renderApp({ isSignedIn: false });
  await fillField('Subscription hostname', 'test-shop');

  fireEvent(screen.getByLabelText('Subscription hostname'), 'blur');
  await flushUpdates();

  expect(screen.getByText('Test Shop')).toBeOnTheScreen();
});

test('a wrong password shows an inline error', async () => {
  await renderApp({ isSignedIn: false });

  await signIn({ password: 'wrong password' });

  expect(
    screen.getByText('The e-mail address or password is wrong'),
  ).toBeOnTheScreen();
});

test('an empty form sends no request', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await pressControl('Sign in');

  expect(api.lookUpOrganisation).not.toHaveBeenCalled();
});

test('signing in stores the token in the keychain', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  await signIn();

  expect(await services.keychain.readSession()).toMatchObject({
    token: 'token-1',
  });
});

test.each([
  ['15 minutes', { code: 'rateLimited', retryAfterSec: 841 }],
  ['1 minute', undefined],
])('a 429 says to try again in %s', async (expectedDelay, body) => {
  const { api } = await renderApp({ isSignedIn: false });
  api.signIn.mockRejectedValue(createResponseError(429, body));

  await signIn();

  expect(
    screen.getByText(`Too many attempts. Try again in ${expectedDelay}.`),
  ).toBeOnTheScreen();
});

test('a hostname that was not found is proposed for a new organisation', async () => {
  await renderApp({ isSignedIn: false });
  await signIn({ hostname: 'north-shops' });

  await pressControl('Create organisation');

  expect(screen.getByLabelText('Subscription hostname')).toHaveDisplayValue(
    'north-shops',
  );
});
