import { buildRankingItem } from '../../../../dev/fakeOperations/analytics';
import { rankStores } from './rankStores';

const berlin = buildRankingItem('Berlin', {
  totals: { sales: 100, traffic: 5 },
  changePercent: { sales: 9 },
});
const paris = buildRankingItem('Paris', {
  totals: { sales: 300, traffic: 5 },
  changePercent: { sales: -2 },
});
const tokyo = buildRankingItem('Tokyo', {
  currency: 'JPY',
  totals: { sales: 9000, traffic: 8 },
  changePercent: { sales: 4 },
});

function listRanks(items, order) {
  return rankStores(items, {
    metric: 'sales',
    basis: 'value',
    currency: 'EUR',
    isDescending: true,
    ...order,
  }).map(({ name, rank }) => `${name} ${rank}`);
}

test('an amount in another currency comes last, without a rank', () => {
  expect(listRanks([berlin, paris, tokyo])).toEqual([
    'Paris 1',
    'Berlin 2',
    'Tokyo null',
  ]);
});

test('traffic is ranked across currencies', () => {
  expect(listRanks([berlin, tokyo], { metric: 'traffic' })).toEqual([
    'Tokyo 1',
    'Berlin 2',
  ]);
});

test('a change in sales is ranked across currencies', () => {
  expect(listRanks([berlin, paris, tokyo], { basis: 'change' })).toEqual([
    'Berlin 1',
    'Tokyo 2',
    'Paris 3',
  ]);
});

test('equal figures share a rank', () => {
  expect(listRanks([berlin, paris], { metric: 'traffic' })).toEqual([
    'Berlin 1',
    'Paris 1',
  ]);
});

test('a store without the figure comes last in ascending order too', () => {
  expect(
    listRanks([buildRankingItem('Aachen'), berlin, paris], {
      isDescending: false,
    }),
  ).toEqual(['Berlin 2', 'Paris 1', 'Aachen null']);
});

test('sorting by name keeps the ranks', () => {
  expect(
    listRanks([paris, berlin], { isByName: true, isDescending: false }),
  ).toEqual(['Berlin 2', 'Paris 1']);
});
