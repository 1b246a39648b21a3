import { screen } from '@testing-library/react-native';
import { ApiError } from '@/api/ApiError';
import { buildRule } from '../../../dev/fakeOperations/recommendations';
import {
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
  setAppState,
  setOffline,
} from '../../../dev/testing/renderApp';

async function openRules() {
  const app = await renderApp({ rules: [buildRule()] });
  await pressControl('Manage', 'tab');
  await pressControl('Rules', 'tab');
  return app;
}

async function saveThreshold(text) {
  await pressControl('Edit the threshold of Dwell drop');
  await fillField('Percent below the previous period', text);
  await pressControl('Save');
}

test.each(['12.5', '12,5'])('the threshold %s is saved', async text => {
  await openRules();

  await saveThreshold(text);

  expect(
    screen.getByText('Threshold: 12.5% below the previous period'),
  ).toBeOnTheScreen();
});

test.each([
  ['', 'Fill this in'],
  ['-5', /^Enter a number of 0 or more/],
  ['1,000', /^Enter a number of 0 or more/],
  ['101', 'This threshold is too high'],
])('the threshold "%s" is refused', async (text, expectedError) => {
  await openRules();

  await saveThreshold(text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('a rule is turned off', async () => {
  await openRules();

  await pressControl('Dwell drop', 'switch');

  expect(screen.getByRole('switch', { name: 'Dwell drop' })).not.toBeChecked();
});

test('turning on a deleted rule creates it with its default threshold', async () => {
  const { state } = await openRules();

  await pressControl('Event lift', 'switch');

  expect(state.rules[1]).toMatchObject({
    kind: 'eventLift',
    threshold: 10,
    enabled: true,
  });
});

test('a rule cannot be changed offline', async () => {
  await openRules();

  await setOffline(true);

  expect(screen.getByRole('switch', { name: 'Dwell drop' })).toBeDisabled();
});

test('Retry does not reverse a change whose response was lost', async () => {
  const { api, state } = await openRules();
  api.updateRule.mockRejectedValueOnce(new ApiError({ code: 'timeout' }));
  await pressControl('Dwell drop', 'switch');
  state.rules = [buildRule({ enabled: false })];
  await setAppState('active');

  await pressControl('Retry');

  expect(state.rules[0].enabled).toBe(false);
});

test('the rules are refreshed when their screen is shown again', async () => {
  const { state } = await openRules();
  await pressControl('Events', 'tab');
  state.rules = [buildRule({ threshold: 40 })];
  await flushUpdates(60000);

  await pressControl('Manage', 'tab');

  expect(screen.getByText(/^Threshold: 40%/)).toBeOnTheScreen();
});
