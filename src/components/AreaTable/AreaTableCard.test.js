import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildArea } from '../../../dev/fakeOperations/areas';
import { buildStore, buildTotals } from '../../../dev/fakeOperations/stores';
import {
  PHONE,
  pressControl,
  renderApp,
  TODAY,
} from '../../../dev/testing/renderApp';

function buildRow(name, totals, conversionGapPoints = null) {
  const { type, rect } = buildArea();
  return {
    id: name,
    name,
    type,
    rect,
    totals: buildTotals(totals),
    incompleteDayCount: 0,
    conversionGapPoints,
  };
}

const ROWS = [
  buildRow(
    'Zone A',
    { traffic: 200, avgDwellSec: 90, transactions: 10, conversion: 5 },
    -8,
  ),
  buildRow('Zone B'),
  buildRow(
    'Zone C',
    { traffic: 80, avgDwellSec: 120.5, transactions: 23, conversion: 28.8 },
    15.8,
  ),
];

async function openDashboard(areas, options) {
  const app = await renderApp({
    stores: [buildStore()],
    dashboardsByDate: {
      [TODAY]: { areas, totals: buildTotals({ transactions: 52 }) },
    },
    ...options,
  });
  await pressControl(/Harbor Mall/);
  return app;
}

/** Returns the last character of each row's name, in order. */
function readRowOrder() {
  return screen
    .getAllByText(/^Zone /)
    .map(name => name.props.children.at(-1))
    .join('');
}

test('the busiest area comes first', async () => {
  await openDashboard(ROWS);

  expect(readRowOrder()).toBe('ACB');
});

test.each([
  ['Area', 'ABC'],
  ['Dwell', 'CAB'],
  ['Transactions', 'CAB'],
  ['Conversion', 'CAB'],
])('the table sorts by %s', async (column, expected) => {
  await openDashboard(ROWS);

  await pressControl(`Sort by ${column}`);

  expect(readRowOrder()).toBe(expected);
});

test('missing values stay last in ascending order', async () => {
  await openDashboard(ROWS);

  await pressControl('Traffic, sorted descending');

  expect(readRowOrder()).toBe('CAB');
});

test('a phone sorts by the column that is picked', async () => {
  await openDashboard(ROWS, { windowSize: PHONE });

  await pressControl('Column: Traffic');
  await pressControl('Dwell', 'radio');

  expect(readRowOrder()).toBe('CAB');
});

test('only an area far below the store average is marked', async () => {
  await openDashboard(ROWS);

  expect(screen.getByRole('row', { name: 'Low' })).toHaveTextContent(/Zone A/);
});

test('no area is marked when no receipt is tagged', async () => {
  await openDashboard([
    buildRow('Zone A', { traffic: 200, transactions: 0, conversion: 0 }, -13),
  ]);

  expect(screen.queryByText('Low')).toBeNull();
});

test('a long table expands', async () => {
  await openDashboard(times(9, index => buildRow(`Zone ${index}`)));

  await pressControl('Show all 9 areas');

  expect(readRowOrder()).toBe('012345678');
});

test('a row opens its area in the heat map of that day', async () => {
  const areas = ROWS.map(({ id, name }) => buildArea({ id, name }));
  const { api } = await openDashboard(ROWS, { areas });

  await pressControl('Zone C', 'row');

  expect(screen.getByRole('heading', { name: 'Zone C' })).toBeOnTheScreen();
  expect(api.getHeatMap).toHaveBeenCalledWith({
    id: 'store-1',
    from: TODAY,
    to: TODAY,
  });
});

test('the export has unformatted figures and keeps names as text', async () => {
  const { services } = await openDashboard([buildRow('=1+1'), ROWS[2]]);

  await pressControl('Export CSV');

  expect(
    services.shareCsvFile.mock.lastCall[0].text.trim().split('\r\n'),
  ).toEqual([
    'Store,Date,Area,Type,Traffic,Average dwell (s),Transactions,Conversion (%)',
    `Harbor Mall,${TODAY},"'=1+1",Aisle,,,,`,
    `Harbor Mall,${TODAY},Zone C,Aisle,80,120.5,23,28.8`,
  ]);
});
