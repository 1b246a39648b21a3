import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildMember } from '../../../dev/fakeOperations/accounts';
import { buildStore, buildTotals } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const chain = {
  stores: [
    buildStore({ id: 'altstadt', name: 'Altstadt' }),
    buildStore({ id: 'canal', name: 'Canal Street' }),
    buildStore({ id: 'harbor', name: 'Harbor Mall' }),
    buildStore({ id: 'zurich', name: 'Zürich', currency: 'CHF' }),
  ],
  storeGroups: [
    { id: 'group-1', name: 'North', storeIds: ['canal', 'harbor'] },
  ],
  overviewsByStoreId: {
    canal: { todayTotals: buildTotals({ sales: 100, traffic: 30 }) },
    harbor: { todayTotals: buildTotals({ sales: 200, traffic: 10 }) },
    zurich: { todayTotals: buildTotals({ sales: 900, traffic: 20 }) },
  },
};

function listStoreNames() {
  return screen
    .getAllByTestId('store-card')
    .map(card => within(card).getAllByText(/./)[0].props.children);
}

test('a member without stores is told so', async () => {
  await renderApp({ member: buildMember({ role: 'analyst' }) });

  expect(screen.getByText('No stores assigned')).toBeOnTheScreen();
});

test('an analyst sees no control that writes', async () => {
  await renderApp({ ...chain, member: buildMember({ role: 'analyst' }) });

  expect(
    screen.queryAllByRole('button', { name: /^(Add store|Import)$/ }),
  ).toEqual([]);
});

test('sales rank within a currency, with missing values last', async () => {
  await renderApp(chain);

  expect(listStoreNames()).toEqual([
    'Harbor Mall',
    'Canal Street',
    'Zürich',
    'Altstadt',
  ]);
});

test('traffic ranks across currencies', async () => {
  await renderApp(chain);

  await pressControl(/^Sort stores/);
  await pressControl('Traffic', 'radio');

  expect(listStoreNames()).toEqual([
    'Canal Street',
    'Zürich',
    'Harbor Mall',
    'Altstadt',
  ]);
});

test('search ignores case and accents', async () => {
  await renderApp(chain);

  await fillField('Search stores', 'zur');

  expect(listStoreNames()).toEqual(['Zürich']);
});

test('a group filters the list', async () => {
  await renderApp(chain);

  await pressControl('North', 'radio');

  expect(listStoreNames()).toEqual(['Harbor Mall', 'Canal Street']);
});

test('pulling down refreshes the figures', async () => {
  const { state } = await renderApp(chain);
  state.overviewsByStoreId = {
    canal: { todayTotals: buildTotals({ traffic: 777 }) },
  };

  act(() => {
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  });
  await flushUpdates();

  expect(screen.getByText('777')).toBeOnTheScreen();
});

test('a card says since when its feed has been silent', async () => {
  await renderApp({
    stores: [buildStore()],
    overviewsByStoreId: {
      'store-1': {
        isTrafficSilent: true,
        lastTrafficAt: '2027-01-09T10:15:00Z',
      },
    },
  });

  expect(
    screen.getByText('No traffic received since 9 Jan, 11:15'),
  ).toBeOnTheScreen();
});

describe('with stores on both sides of midnight', () => {
  const stores = [
    buildStore(),
    buildStore({ id: 'sydney', name: 'Sydney', timeZone: 'Australia/Sydney' }),
  ];

  test.each([
    [/Harbor Mall/, /Sat 9 Jan/],
    [/Sydney/, /Sun 10 Jan/],
  ])('the card %s names its own date', async (name, expectedDate) => {
    await renderApp({ stores });

    expect(screen.getByRole('button', { name })).toHaveTextContent(
      expectedDate,
    );
  });

  test('the summary names no single comparison date', async () => {
    await renderApp({ stores });

    expect(screen.getByText('Last week, same time')).toBeOnTheScreen();
  });
});

describe('a card without data today', () => {
  const options = {
    stores: [buildStore()],
    overviewsByStoreId: { 'store-1': { latestDataDate: '2027-01-07' } },
  };

  test('names the latest day with data', async () => {
    await renderApp(options);

    expect(screen.getByText('Latest data: 7 Jan 2027')).toBeOnTheScreen();
  });

  test('opens the dashboard of that day', async () => {
    const { api } = await renderApp(options);

    await pressControl('View');

    expect(api.getDashboard.mock.lastCall[0].date).toBe('2027-01-07');
  });
});
