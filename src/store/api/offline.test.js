import { screen } from '@testing-library/react-native';
import { buildStore, buildTotals } from '../../../dev/fakeOperations/stores';
import {
  pressControl,
  renderApp,
  setAppState,
  setOffline,
} from '../../../dev/testing/renderApp';

const stores = [buildStore(), buildStore({ id: 'store-2', name: 'Altstadt' })];

function buildOverviews(traffic) {
  return { 'store-1': { todayTotals: buildTotals({ traffic }) } };
}

function renderStoreList(options) {
  return renderApp({
    stores,
    overviewsByStoreId: buildOverviews(2205),
    ...options,
  });
}

/** Views the store list online at 15:40, closes the app and starts it with `options`. */
async function restartApp(options) {
  await renderStoreList();
  screen.unmount();
  return renderStoreList({
    overviewsByStoreId: buildOverviews(2400),
    ...options,
  });
}

describe('a cold start while offline', () => {
  test('opens signed in, on cached figures', async () => {
    await restartApp({ isOffline: true });

    expect(screen.getByText('2,205')).toBeOnTheScreen();
  });

  test('marks the figures with their age', async () => {
    await restartApp({ isOffline: true, now: '2027-01-09T15:05:30Z' });

    expect(
      screen.getByText(
        'You’re offline. These figures were saved 25 minutes ago.',
      ),
    ).toBeOnTheScreen();
  });

  test('labels yesterday’s figures with their date, never as today', async () => {
    await restartApp({ isOffline: true, now: '2027-01-10T08:00:00Z' });

    expect(screen.getByText('All stores · Sat 9 Jan')).toBeOnTheScreen();
    expect(screen.queryAllByText(/today/i)).toEqual([]);
  });

  test('says when a screen was never cached', async () => {
    await restartApp({ isOffline: true });

    await pressControl(/Harbor Mall/);

    expect(screen.getByText('Not saved on this device')).toBeOnTheScreen();
  });

  test('refreshes on reconnecting', async () => {
    await restartApp({ isOffline: true });

    await setOffline(false);

    expect(screen.getByText('2,400')).toBeOnTheScreen();
  });
});

describe('a cold start while online', () => {
  test('shows cached figures before the server answers', async () => {
    await restartApp({
      responses: { listStores: () => new Promise(() => {}) },
    });

    expect(screen.getByText('2,205')).toBeOnTheScreen();
  });

  test('replaces cached figures with the server’s', async () => {
    await restartApp();

    expect(screen.getByText('2,400')).toBeOnTheScreen();
  });
});

test('going offline disables the controls that write', async () => {
  await renderStoreList();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Add store' })).toBeDisabled();
});

test('returning to the foreground refreshes the figures', async () => {
  const { state } = await renderStoreList();
  state.overviewsByStoreId = buildOverviews(2400);

  await setAppState('active');

  expect(screen.getByText('2,400')).toBeOnTheScreen();
});

test('figures are not labelled as today’s after a night in the background', async () => {
  await renderStoreList();
  await setOffline(true);
  jest.setSystemTime(new Date('2027-01-10T08:00:00Z'));

  await setAppState('active');

  expect(screen.queryAllByText(/today/i)).toEqual([]);
});
