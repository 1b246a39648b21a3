import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../dev/fakeOperations/accounts';
import { buildEvent } from '../../../dev/fakeOperations/events';
import { buildStore } from '../../../dev/fakeOperations/stores';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

const storeFields = {
  storeId: 'store-1',
  storeName: 'Harbor Mall',
  currency: 'EUR',
};
const conversionTip = {
  ...storeFields,
  kind: 'highTrafficLowConversion',
  areaId: 'area-1',
  areaName: 'Aisle 4',
  threshold: 5,
  params: {
    gapPoints: 6,
    conversion: 8.6,
    storeConversion: 14.6,
    traffic: 2084,
    trafficChangePercent: 18,
    medianTraffic: 1131,
    transactions: 179,
  },
};
const dwellTip = {
  ...storeFields,
  kind: 'dwellDrop',
  threshold: 15,
  params: {
    dropPercent: 23.8,
    avgDwellSec: 131,
    priorAvgDwellSec: 172,
    traffic: 916,
  },
};
const eventTip = {
  ...storeFields,
  kind: 'eventLift',
  eventId: 'event-1',
  eventName: 'Black Friday',
  metric: 'sales',
  threshold: 5,
  params: {
    liftPercent: 5.4,
    actual: 24095.5,
    baseline: 22861,
    baselineWeekCount: 4,
    salesLiftPercent: 5.4,
    extraSales: 1234.5,
  },
};

async function openTips(recommendations, options) {
  const app = await renderApp({
    stores: [buildStore()],
    recommendations,
    ...options,
  });
  await pressControl('Tips', 'tab');
  return app;
}

test.each([
  [
    'Aisle 4 traffic is up 18% but its conversion is 6 points below the store average.',
    conversionTip,
  ],
  [
    'Aisle 4 is one of the busier areas but its conversion is 1 point below the store average.',
    {
      ...conversionTip,
      params: {
        ...conversionTip.params,
        gapPoints: 1,
        trafficChangePercent: -3,
      },
    },
  ],
  [
    'Visits to Harbor Mall are 23.8% shorter than they were in the previous period.',
    dwellTip,
  ],
  [
    'Visitors spend 23.8% less time in Lighting than they did in the previous period.',
    { ...dwellTip, areaId: 'area-2', areaName: 'Lighting' },
  ],
  [
    'Black Friday lifted sales by 5.4%, or €1,234.50, compared with the preceding weeks.',
    eventTip,
  ],
  [
    'Black Friday lifted traffic by 5.4% compared with the preceding weeks.',
    { ...eventTip, metric: 'traffic' },
  ],
])('a tip reads "%s"', async (expectedSentence, tip) => {
  await openTips({ items: [tip] });

  expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
});

test('a tip shows its rule, threshold and numbers', async () => {
  await openTips({ items: [conversionTip] });

  for (const text of [
    'Threshold: 5 points below the store average',
    '8.6%',
    '14.6%',
    '2,084',
    '1,131',
    '179',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the parameters of a tip follow the number format of the device', async () => {
  const fractionalTip = {
    ...conversionTip,
    params: { ...conversionTip.params, gapPoints: 5.4 },
  };
  await openTips({ items: [eventTip, fractionalTip] }, { locale: 'el-GR' });

  expect(screen.getByText(/sales by 5,4%, or 1\.234,50\s€/)).toBeOnTheScreen();
  expect(screen.getByText('5,4 points below')).toBeOnTheScreen();
});

test.each(['<b>Men’s</b> & "Kids" <3 / 50%', '{{count}} $t(tabs.tips) &amp;'])(
  'the area name %s stays text',
  async areaName => {
    await openTips({ items: [{ ...conversionTip, areaName }] });

    expect(screen.getByText(areaName)).toBeOnTheScreen();
  },
);

test('a chip keeps the tips of one kind', async () => {
  await openTips({ items: [dwellTip, conversionTip] });

  await pressControl('Dwell drop', 'radio');

  expect(screen.queryByText('Aisle 4')).toBeNull();
});

test('an area tip opens the heat map of its store and range', async () => {
  const { api } = await openTips({ items: [conversionTip] });

  await pressControl('Heat map');

  expect(api.getHeatMap).toHaveBeenCalledWith({
    id: 'store-1',
    from: '2026-12-12',
    to: '2027-01-08',
  });
});

test('a store tip opens the dwell trend of its store', async () => {
  const getMetrics = jest.fn(() => new Promise(() => {}));
  await openTips({ items: [dwellTip] }, { responses: { getMetrics } });

  await pressControl('Trend');

  expect(getMetrics).toHaveBeenCalledWith(
    expect.objectContaining({ storeIds: ['store-1'], metric: 'avgDwellSec' }),
  );
});

test('an event tip opens the effect card', async () => {
  await openTips({ items: [eventTip] }, { events: [buildEvent()] });

  await pressControl('Event effect');

  expect(
    screen.getByRole('heading', { name: 'Black Friday' }),
  ).toBeOnTheScreen();
});

test.each([
  [
    'Fewer than 7 days of data',
    { evaluatedStoreCount: 0, skippedStoreCount: 1 },
  ],
  ['Nothing to report', { evaluatedStoreCount: 1, skippedStoreCount: 0 }],
  ['Add your first store', { evaluatedStoreCount: 0, skippedStoreCount: 0 }],
])('a page without tips says "%s"', async (expectedTitle, counts) => {
  await openTips(counts);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('the page counts the stores with too little data', async () => {
  await openTips({ items: [dwellTip], skippedStoreCount: 2 });

  expect(
    screen.getByText(/^2 stores have fewer than 7 days of data/),
  ).toBeOnTheScreen();
});

test('only an admin is offered the rules', async () => {
  await openTips({}, { member: buildMember({ role: 'analyst' }) });

  expect(screen.queryByRole('button', { name: 'Edit rules' })).toBeNull();
});
