import { screen } from '@testing-library/react-native';
import { buildPoint } from '../../../../dev/fakeOperations/analytics';
import { openAnalytics } from '../../../../dev/testing/openAnalytics';
import { pressControl } from '../../../../dev/testing/renderApp';

function openWithDrivers([traffic, conversion, avgBasket, otherAmount = null]) {
  const buildDriver = amount => ({
    value: 1,
    comparisonValue: 1,
    changePercent: 0,
    amount,
  });
  return openAnalytics('Trend', {
    trend: {
      current: { totals: { traffic: 400, sales: 9000 } },
      salesDrivers: {
        traffic: buildDriver(traffic),
        conversion: buildDriver(conversion),
        avgBasket: buildDriver(avgBasket),
        conversionChangePoints: 0,
        otherAmount,
        totalAmount: traffic + conversion + avgBasket + (otherAmount ?? 0),
      },
    },
  });
}

async function exportLines(trend) {
  const { services } = await openAnalytics('Trend', { trend });
  await pressControl('Export CSV');
  return services.shareCsvFile.mock.lastCall[0].text.trim().split('\r\n');
}

test('a store with only receipts is led to its sales', async () => {
  await openAnalytics('Trend', {
    trend: { current: { totals: { sales: 18500 } } },
  });

  await pressControl('Show sales');

  expect(screen.getByTestId('trend-total')).toHaveTextContent(/^Sales€18,500/);
});

test.each([
  [
    [5000, -2000, 1000],
    'Sales rose by €4,000, mostly because more visitors came in.',
  ],
  [[5000, -2000, 1000], 'Lower conversion cost €2,000.'],
  [
    [1000, -2000, -3000],
    'Sales fell by €4,000, mostly because baskets were smaller.',
  ],
  [[1000, -2000, -3000], 'Higher traffic added €1,000.'],
  [[1000, -1000, 0], 'Sales stayed the same.'],
  [[1000, 0, 0, 250], 'Sales without visitor counts'],
])('the sales parts %j show "%s"', async (amounts, expectedText) => {
  await openWithDrivers(amounts);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('an exported date without a counterpart has no comparison', async () => {
  const lines = await exportLines({
    current: {
      totals: { traffic: 30 },
      points: [
        buildPoint('2024-03-29', { value: 10, changePercent: -50 }),
        buildPoint('2024-03-30', { value: 20 }),
      ],
    },
    comparison: {
      points: [
        buildPoint('2024-02-29', { value: 20 }),
        buildPoint('2024-02-29'),
      ],
    },
  });

  expect(lines.slice(1, 3)).toEqual([
    'All stores,2024-03-29,2024-03-29,10,2024-02-29,2024-02-29,20,-50,',
    'All stores,2024-03-30,2024-03-30,20,,,,,',
  ]);
});

test('the exported comparison total of a running period ends at its cutoff', async () => {
  const cutoff = { date: '2026-01-05', time: '15:45' };

  const lines = await exportLines({
    current: { totals: { traffic: 30 } },
    comparison: { totals: { traffic: 20 } },
    changePercent: { traffic: 50 },
    cutoffs: { traffic: cutoff, receipts: cutoff },
  });

  expect(lines.at(-1)).toBe(
    'Total,2026-12-12,2027-01-08,30,2025-12-12,2026-01-05,20,50,',
  );
});
