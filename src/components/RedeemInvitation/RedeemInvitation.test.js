import { screen } from '@testing-library/react-native';
import {
  buildMember,
  ONE_TIME_CODE,
} from '../../../dev/fakeOperations/accounts';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

async function redeemInvitation(code) {
  const member = buildMember({ role: 'analyst' });
  await renderApp({ isSignedIn: false, member });
  await pressControl('Redeem invitation');
  await fillField('Subscription hostname', 'test-shop');
  await fillField('E-mail', member.email);
  await fillField('Code from the e-mail', code);
  await fillField('New password', 'battery staple');
  await pressControl('Join organisation');
}

test('the mailed code signs the member in', async () => {
  await redeemInvitation(ONE_TIME_CODE);

  expect(screen.getByText('No stores assigned')).toBeOnTheScreen();
});

test('a wrong code shows an inline error', async () => {
  await redeemInvitation('zzzz zzzz zzzz');

  expect(screen.getByText(/wrong, used or expired/)).toBeOnTheScreen();
});

test('an incomplete code names the expected length', async () => {
  await redeemInvitation('AB01-CD23');

  expect(
    screen.getByText('The code has 12 letters and digits'),
  ).toBeOnTheScreen();
});
