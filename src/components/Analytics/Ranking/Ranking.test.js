import { screen } from '@testing-library/react-native';
import { buildRankingItem } from '../../../../dev/fakeOperations/analytics';
import {
  openAnalytics,
  pickChipOption,
} from '../../../../dev/testing/openAnalytics';
import { PHONE } from '../../../../dev/testing/renderApp';

test("an amount is shown in the store's own currency", async () => {
  const items = [
    buildRankingItem('Soho', { currency: 'GBP', totals: { sales: 1500 } }),
  ];

  await openAnalytics('Ranking', { ranking: { items } });

  expect(screen.getByText('£1,500')).toBeOnTheScreen();
});

test('on a phone, the metric picker chooses the column', async () => {
  const items = [buildRankingItem('Soho', { totals: { avgDwellSec: 95 } })];
  await openAnalytics('Ranking', { ranking: { items }, windowSize: PHONE });

  await pickChipOption('Metric', 'Average dwell');

  expect(screen.getByText('1m 35s')).toBeOnTheScreen();
});

test.each([
  ['current', null, 'No data yet'],
  ['current', '2024-01-01', 'Data on 3 of 24 open days in this period'],
  [
    'comparison',
    '2024-01-01',
    'Data on 3 of 24 open days in the earlier period',
  ],
  ['comparison', '2026-12-12', 'No data before 12 Dec 2026'],
])(
  'an exclusion in the %s period with data from %s reads "%s"',
  async (period, firstDataDate, expectedText) => {
    const excludedItem = buildRankingItem('Soho', {
      totals: { traffic: 10 },
      exclusion: { period, firstDataDate, dataDayCount: 3, openDayCount: 24 },
    });

    await openAnalytics('Ranking', {
      ranking: { excludedItems: [excludedItem], comparisonTo: '2026-12-11' },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a single store is not highlighted as the fastest growing', async () => {
  const item = buildRankingItem('Soho', { totals: { traffic: 10 } });
  const highlight = {
    kind: 'fastestGrowth',
    storeId: item.storeId,
    name: item.name,
    metric: 'traffic',
    value: 5,
  };

  await openAnalytics('Ranking', {
    ranking: { items: [item], highlights: [highlight] },
  });

  expect(screen.getAllByText('Soho')).toHaveLength(1);
});
