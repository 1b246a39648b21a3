import { screen } from '@testing-library/react-native';
import { buildStore, buildTotals } from '../../../dev/fakeOperations/stores';
import {
  pickDateTime,
  pressControl,
  renderApp,
  TODAY,
} from '../../../dev/testing/renderApp';

async function openDashboard(options) {
  await renderApp({ stores: [buildStore()], ...options });
  await pressControl(/Harbor Mall/);
}

test('it opens on the store’s today, not the device’s', async () => {
  await openDashboard({
    stores: [buildStore({ timeZone: 'Pacific/Auckland' })],
  });

  expect(screen.getByText(/^Today, Sun,? 10 Jan 2027$/)).toBeOnTheScreen();
});

test('a picked date shows that day’s figures', async () => {
  await openDashboard({
    dashboardsByDate: {
      '2016-11-25': { totals: buildTotals({ traffic: 1341 }) },
    },
  });

  await pressControl(/^Today/);
  await pickDateTime('2016-11-25');

  expect(screen.getByText('1,341 visitors')).toBeOnTheScreen();
});

test('an empty day leads to the latest day with data', async () => {
  await openDashboard({
    dashboardsByDate: {
      [TODAY]: { hasData: false, latestDataDate: '2026-12-24' },
      '2026-12-24': { totals: buildTotals({ traffic: 812 }) },
    },
  });

  await pressControl('Show latest day, 24 Dec 2026');

  expect(screen.getByText('812 visitors')).toBeOnTheScreen();
});

test('a running day names the cutoff of each feed', async () => {
  const cutoffs = {
    traffic: { date: '2027-01-02', time: '15:45' },
    receipts: { date: '2027-01-02', time: '12:00' },
  };

  await openDashboard({ dashboardsByDate: { [TODAY]: { cutoffs } } });

  expect(
    screen.getByText(/traffic up to 15:45, sales up to 12:00$/),
  ).toBeOnTheScreen();
});

test('a day with only area traffic says what store traffic needs', async () => {
  await openDashboard({
    dashboardsByDate: { [TODAY]: { hasOnlyAreaTraffic: true } },
  });

  expect(
    screen.getByText(/Store traffic needs rows without an area/),
  ).toBeOnTheScreen();
});

test('the note on days left out lists them', async () => {
  await openDashboard({
    dashboardsByDate: { [TODAY]: { incompleteDayCount: 1 } },
    responses: {
      listIncompleteDays: {
        items: [
          {
            storeId: 'store-1',
            storeName: 'Harbor Mall',
            date: TODAY,
            missing: 'receipts',
          },
        ],
        totalCount: 1,
      },
    },
  });

  await pressControl(/1 day left out of conversion/);

  expect(screen.getByText('No receipts')).toBeOnTheScreen();
});
