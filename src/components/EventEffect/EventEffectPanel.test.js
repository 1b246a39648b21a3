import { screen } from '@testing-library/react-native';
import { buildEffect, buildEvent } from '../../../dev/fakeOperations/events';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  pressControl,
  renderApp,
  setOffline,
} from '../../../dev/testing/renderApp';

const traffic = buildEffect({
  actual: 500,
  baseline: 400,
  difference: 100,
  liftPercent: 25,
  baselineWeekCount: 3,
});

async function openEffect(effectFields, { eventFields, ...options } = {}) {
  const app = await renderApp({
    stores: [buildStore()],
    events: [buildEvent(eventFields)],
    effectsByEventId: { 'event-1': effectFields },
    ...options,
  });
  await pressControl('Events', 'tab');
  return app;
}

test('the card shows the lift against the baseline and the weeks that it used', async () => {
  await openEffect({ traffic });

  expect(screen.getByTestId('traffic-lift')).toHaveTextContent(
    /\+25\.0%\+100 visitors500 vs\. baseline 400Based on 3 of 4 weeks/,
  );
});

test('a metric without data has no lift beside one that has', async () => {
  await openEffect({ traffic });

  expect(screen.getByTestId('sales-lift')).toHaveTextContent(
    /—No data for this period/,
  );
});

test('the card counts the days that it leaves out', async () => {
  await openEffect({ traffic: { ...traffic, noDataDayCount: 2 } });

  expect(
    screen.getByText('2 store-days without data are left out'),
  ).toBeOnTheScreen();
});

test.each([
  ['History is missing', { noHistoryDayCount: 1 }],
  ['Only daily totals for part of a day', { dailyTotalDayCount: 1 }],
  ['No data for this period', { noDataDayCount: 1 }],
])('a card without figures says "%s"', async (expectedTitle, counts) => {
  await openEffect({
    traffic: buildEffect({ noDataDayCount: 1 }),
    sales: buildEffect(counts),
  });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  ['upcoming', /hasn’t started yet/],
  ['running', /still running/],
])('the card of an event that is %s says so', async (status, expectedText) => {
  await openEffect({ traffic }, { eventFields: { status } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the card names an event that overlaps the baseline', async () => {
  const storm = {
    id: 'event-2',
    name: 'Autumn storm',
    type: 'weather',
    from: '2026-11-13',
    to: '2026-11-14',
  };
  await openEffect({ traffic, baselineEvents: [storm] });

  expect(
    screen.getByText(
      'Another event overlaps the baseline: Autumn storm (13 Nov – 14 Nov 2026).',
    ),
  ).toBeOnTheScreen();
});

test('the card compares with the stores outside the event', async () => {
  const getControlEffect = {
    storeCount: 1,
    traffic: { liftPercent: 10, differencePoints: 15 },
    sales: { liftPercent: null, differencePoints: null },
  };
  await openEffect(
    { traffic },
    {
      stores: [buildStore(), buildStore({ id: 'store-2' })],
      responses: { getControlEffect },
    },
  );

  expect(screen.getByTestId('control-comparison')).toHaveTextContent(
    /\+25\.0%.*\+10\.0%.*\+15\.0 pts/,
  );
});

test('an event in every store has no comparison with other stores', async () => {
  await openEffect({ traffic });

  expect(screen.queryByTestId('control-comparison')).toBeNull();
});

test('the currency switch requests the sales of the other stores', async () => {
  const currencies = [
    { code: 'EUR', storeCount: 2 },
    { code: 'GBP', storeCount: 1 },
  ];
  const { api } = await openEffect({ traffic, currencies });

  await pressControl('Currency: EUR · 2 stores');
  await pressControl('GBP · 1 store', 'radio');

  expect(api.getEventEffect).toHaveBeenLastCalledWith({
    id: 'event-1',
    currency: 'GBP',
  });
});

test('a member without all stores of the event can neither edit nor delete it', async () => {
  await openEffect({ traffic }, { eventFields: { canEdit: false } });

  expect(
    screen.queryByRole('button', { name: /^(Edit|Delete event)$/ }),
  ).toBeNull();
});

test('offline, the card shows the age of its own figures', async () => {
  await openEffect({ traffic });

  await setOffline(true);

  expect(screen.getByText(/^These figures were saved/)).toBeOnTheScreen();
});
