import { screen, within } from '@testing-library/react-native';
import { buildMember } from '../../../dev/fakeOperations/accounts';
import { buildArea } from '../../../dev/fakeOperations/areas';
import { buildStore, buildTotals } from '../../../dev/fakeOperations/stores';
import { AISLE, BATH, openHeatMap } from '../../../dev/testing/floorPlanScreen';
import {
  PHONE,
  pressControl,
  setOffline,
  TABLET,
} from '../../../dev/testing/renderApp';

const DISPLAY = buildArea({
  id: 'display',
  name: 'Accessories',
  type: 'display',
  rect: { x: 0.7, y: 0.7, w: 0.1, h: 0.1 },
});
const FIGURES = {
  areas: [AISLE, BATH, DISPLAY],
  areaFiguresById: {
    aisle: {
      totals: buildTotals({ traffic: 1200, avgDwellSec: 96, conversion: 8.6 }),
      trafficDensity: 150,
      dwellDensity: 12,
      incompleteDayCount: 2,
    },
    bath: {
      totals: buildTotals({ traffic: 1260, avgDwellSec: 30 }),
      trafficDensity: 140,
      dwellDensity: 3.3,
    },
  },
};
const TIP = {
  kind: 'dwellDrop',
  storeId: 'store-1',
  storeName: 'Harbor Mall',
  currency: 'EUR',
  areaId: AISLE.id,
  areaName: AISLE.name,
  threshold: 15,
  params: {
    dropPercent: 20,
    avgDwellSec: 96,
    priorAvgDwellSec: 120,
    traffic: 1200,
  },
};

function readRanking() {
  return within(screen.getByLabelText(/^Areas by/))
    .getAllByRole('radio')
    .map(row => row.props.accessibilityLabel);
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

test('areas are ranked by traffic, those without data last', async () => {
  await openHeatMap(FIGURES);

  expect(readRanking()).toEqual([
    'Bath, 1,260',
    'Aisle 1, 1,200',
    'Accessories, No data',
  ]);
});

test('areas can be ranked by dwell', async () => {
  await openHeatMap(FIGURES);

  await pressControl('Dwell', 'radio');

  expect(readRanking()).toEqual([
    'Aisle 1, 1m 36s',
    'Bath, 30s',
    'Accessories, No data',
  ]);
});

test.each([
  ['Traffic', ['Aisle 1, 150', 'Bath, 140']],
  ['Dwell', ['Aisle 1, 12s', 'Bath, 3.3s']],
])('%s can be shown per floor space', async (metricName, expected) => {
  await openHeatMap(FIGURES);
  await pressControl(metricName, 'radio');

  await pressControl('Per floor space', 'switch');

  expect(readRanking().slice(0, 2)).toEqual(expected);
});

test('the type filter hides the other areas', async () => {
  await openHeatMap(FIGURES);

  await pressControl(/^Area type/);
  await pressControl('Aisles', 'radio');

  expect(readRanking()).toEqual(['Aisle 1, 1,200']);
  expect(queryButton(/^Bath/)).toBeNull();
});

test.each([
  ['tablet', TABLET],
  ['phone', PHONE],
])(
  'tapping an area on a %s shows its traffic, dwell and conversion',
  async (_name, windowSize) => {
    await openHeatMap({ ...FIGURES, windowSize });

    await pressControl(/^Aisle 1/);

    expect(screen.getByLabelText('Aisle 1')).toHaveTextContent(
      /1,200.*1m 36s.*8\.6%/,
    );
  },
);

test('an area’s conversion says how many days it leaves out', async () => {
  await openHeatMap(FIGURES);

  await pressControl(/^Aisle 1/);

  expect(screen.getByText(/leaves out 2 days/)).toBeOnTheScreen();
});

test('an area without data is filled differently from one without visitors', async () => {
  await openHeatMap({
    areaFiguresById: { aisle: { totals: buildTotals({ traffic: 0 }) } },
  });

  const getFill = id =>
    screen.getByTestId(`heat-fill-${id}`, { includeHiddenElements: true }).props
      .fill;

  expect(getFill('bath')).not.toEqual(getFill('aisle'));
});

test('offline, the figures stay and editing is disabled', async () => {
  await openHeatMap(FIGURES);

  await setOffline(true);

  expect(readRanking()).toHaveLength(3);
  expect(queryButton('Edit areas')).toBeDisabled();
});

describe.each([
  ['plan', { stores: [buildStore()] }, 'No floor plan yet', 'Choose file'],
  ['areas', { areas: [] }, 'No areas yet', 'Draw areas'],
  ['data', {}, 'No data for this period', 'Import data'],
])('with no %s', (_name, options, title, buttonName) => {
  test('an admin is offered the next step', async () => {
    await openHeatMap(options);

    expect(queryButton(buttonName)).toBeOnTheScreen();
  });

  test('an analyst gets only the explanation', async () => {
    await openHeatMap({
      ...options,
      member: buildMember({ role: 'analyst', storeIds: ['store-1'] }),
    });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(queryButton(new RegExp(`${buttonName}|Edit areas`))).toBeNull();
  });
});

test('an empty period leads to the week of the latest data', async () => {
  const { api } = await openHeatMap({
    heatMap: { latestDataDate: '2024-03-10' },
  });

  await pressControl('Show latest data');

  expect(api.getHeatMap).toHaveBeenLastCalledWith({
    id: 'store-1',
    from: '2024-03-04',
    to: '2024-03-10',
  });
});

test('traffic without dwell times is explained', async () => {
  await openHeatMap({
    areaFiguresById: { aisle: { totals: buildTotals({ traffic: 40 }) } },
  });

  await pressControl('Dwell', 'radio');

  expect(screen.getByText('No dwell times for this period')).toBeOnTheScreen();
});

test('the dashboard of an earlier day opens the heat map of that day', async () => {
  const { api } = await openHeatMap();
  await pressControl('Back');
  await pressControl('Previous day');

  await pressControl('Heat map');

  expect(api.getHeatMap).toHaveBeenLastCalledWith({
    id: 'store-1',
    from: '2027-01-08',
    to: '2027-01-08',
  });
});

test('another range can be picked', async () => {
  const { api } = await openHeatMap();

  await pressControl(/^Date range/);
  await pressControl('Last month', 'radio');
  await pressControl('Apply');

  expect(api.getHeatMap).toHaveBeenLastCalledWith({
    id: 'store-1',
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

test('an area with a tip links to it', async () => {
  await openHeatMap({ recommendations: { items: [TIP] } });

  await pressControl('See tip');

  expect(screen.getByText(/less time in Aisle 1/)).toBeOnTheScreen();
});
