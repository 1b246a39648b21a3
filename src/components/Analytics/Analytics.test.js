import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../dev/fakeOperations/accounts';
import { buildTrend } from '../../../dev/fakeOperations/analytics';
import {
  openAnalytics,
  pickChipOption,
  pickRangePreset,
} from '../../../dev/testing/openAnalytics';
import {
  flushUpdates,
  PHONE,
  pressControl,
  renderApp,
  setOffline,
} from '../../../dev/testing/renderApp';

const trend = { current: { totals: { traffic: 4200, sales: 18500 } } };

/** Opens Trend with a server that takes `delayMs` to answer for sales. */
function openWithSlowSales(delayMs) {
  async function getMetrics(params) {
    await new Promise(resolve =>
      setTimeout(resolve, params.metric === 'sales' ? delayMs : 0),
    );
    return buildTrend(params, trend);
  }
  return openAnalytics('Trend', { responses: { getMetrics } });
}

test('without stores, an admin is asked to add one', async () => {
  await renderApp();

  await pressControl('Analytics', 'tab');

  expect(screen.getByText('Add your first store')).toBeVisible();
});

test('the filters persist across segments and tabs', async () => {
  const { api } = await openAnalytics('Trend', { trend });
  await pickChipOption('Stores', 'Harbor Mall');
  await pickChipOption('Comparison', 'vs. same weekdays last year');
  await pickRangePreset('Last month');

  await pressControl('Events', 'tab');
  await pressControl('Analytics', 'tab');
  await pressControl(/Ranking/, 'tab');

  expect(api.getRanking.mock.lastCall[0]).toMatchObject({
    storeIds: ['store-1'],
    compare: 'previousYearSameWeekday',
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

test('a chart keeps its own metric while the next one loads', async () => {
  await openWithSlowSales(5000);

  await pickChipOption('Metric', 'Sales');

  expect(screen.getByTestId('trend-total')).toHaveTextContent(/^Traffic4,200/);
});

test('an outdated chart cannot be exported', async () => {
  await openWithSlowSales(5000);

  await pickChipOption('Metric', 'Sales');

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('a slow earlier response does not replace a later selection', async () => {
  await openWithSlowSales(5000);
  await pickChipOption('Metric', 'Sales');
  await pickChipOption('Metric', 'Traffic');

  await flushUpdates(6000);

  expect(screen.getByTestId('trend-total')).toHaveTextContent(/^Traffic4,200/);
});

test('offline, a report that was never loaded says so', async () => {
  await openAnalytics('Trend', { trend });
  await setOffline(true);

  await pressControl(/Ranking/, 'tab');

  expect(screen.getByText('Not saved on this device')).toBeVisible();
});

test('on a phone, the store picker is behind the filter button', async () => {
  await openAnalytics('Trend', { trend, windowSize: PHONE });

  await pressControl('Filters');
  await pickChipOption('Stores', 'Harbor Mall');
  await pressControl('Done');

  expect(screen.getByText('Harbor Mall · vs. previous period')).toBeVisible();
});

describe('with stores in several currencies', () => {
  const currencies = [
    { code: 'EUR', storeCount: 2 },
    { code: 'USD', storeCount: 1 },
  ];

  test('a note says which stores the amounts cover', async () => {
    await openAnalytics('Trend', { trend: { ...trend, currencies } });

    expect(screen.getByText(/cover the 2 stores in EUR/)).toBeVisible();
  });

  test('the currency can be switched', async () => {
    const { api } = await openAnalytics('Trend', {
      trend: { ...trend, currencies },
    });

    await pickChipOption('Currency', 'USD · 1 store');

    expect(api.getMetrics.mock.lastCall[0].currency).toBe('USD');
  });
});

describe('an empty range', () => {
  test.each(['Trend', 'Year', 'Ranking', 'Peak hours'])(
    'has no chart in %s',
    async segmentName => {
      await openAnalytics(segmentName);

      expect(screen.getByText('No data for this period')).toBeVisible();
    },
  );

  test.each([
    ['Trend', { from: '2016-11-03', to: '2016-11-30' }],
    ['Year', { from: '2016-01-01', to: '2016-12-31' }],
  ])('leads to the latest data in %s', async (segmentName, expectedRange) => {
    const { api } = await openAnalytics(segmentName, {
      overviewsByStoreId: { 'store-1': { latestDataDate: '2016-11-30' } },
    });

    await pressControl('Show latest data');

    expect(api.getMetrics.mock.lastCall[0]).toMatchObject(expectedRange);
  });

  test('offers no import to an analyst', async () => {
    await openAnalytics('Trend', { member: buildMember({ role: 'analyst' }) });

    expect(screen.queryByRole('button', { name: 'Import data' })).toBeNull();
  });
});
