import { screen } from '@testing-library/react-native';
import {
  openAnalytics,
  pickRangePreset,
} from '../../../../dev/testing/openAnalytics';
import { pressControl } from '../../../../dev/testing/renderApp';

const trend = {
  current: { totals: { traffic: 74700, conversion: 15 } },
  changePercent: { conversion: 25 },
  conversionChangePoints: 3,
};

function getRequestedRange(api) {
  const [{ from, to }] = api.getMetrics.mock.lastCall;
  return [from, to];
}

test('shows the whole current year until a range is picked', async () => {
  const { api } = await openAnalytics('Year', { trend });

  expect(api.getMetrics.mock.lastCall[0]).toMatchObject({
    from: '2027-01-01',
    to: '2027-12-31',
    granularity: 'month',
    compare: 'previousYear',
  });
});

test('follows a picked range, also one equal to the default', async () => {
  const { api } = await openAnalytics('Year', { trend });

  await pickRangePreset('Last 28 days');

  expect(getRequestedRange(api)).toEqual(['2026-12-12', '2027-01-08']);
});

test('stepping the year moves a picked range', async () => {
  const { api } = await openAnalytics('Year', { trend });
  await pickRangePreset('Last month');

  await pressControl('Previous year');

  expect(getRequestedRange(api)).toEqual(['2025-12-01', '2025-12-31']);
});

test('a year can be picked from a list', async () => {
  const { api } = await openAnalytics('Year', { trend });

  await pressControl('2027');
  await pressControl('2023', 'radio');

  expect(getRequestedRange(api)).toEqual(['2023-01-01', '2023-12-31']);
});

test('one tap widens a picked range to its whole year', async () => {
  const { api } = await openAnalytics('Year', { trend });
  await pickRangePreset('Last month');

  await pressControl('Show all of 2026');

  expect(getRequestedRange(api)).toEqual(['2026-01-01', '2026-12-31']);
});

test('conversion changes in percent', async () => {
  await openAnalytics('Year', { trend });

  expect(screen.getByTestId('kpi-conversion')).toHaveTextContent(/\+25\.0%/);
});

test('a tile charts its metric', async () => {
  await openAnalytics('Year', { trend });

  await pressControl(/Conversion/, 'radio');

  expect(screen.getByText('Conversion by month')).toBeVisible();
});

test.each([
  ['2026-01-09', '2026-01-09', /same part: 1 Jan – 9 Jan 2026$/],
  [
    '2026-01-09',
    '2026-01-08',
    /9 Jan 2026 for traffic, 1 Jan – 8 Jan 2026 for sales$/,
  ],
  ['2026-01-01', '2026-01-01', /1 Jan 2026 up to 15:45$/],
])(
  'names the compared part for cutoffs on %s and %s',
  async (trafficDate, receiptDate, expectedText) => {
    const cutoffs = {
      traffic: { date: trafficDate, time: '15:45' },
      receipts: { date: receiptDate, time: '15:45' },
    };

    await openAnalytics('Year', { trend: { ...trend, cutoffs } });

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);
