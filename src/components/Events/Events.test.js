import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildEffect, buildEvent } from '../../../dev/fakeOperations/events';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  PHONE,
  pressControl,
  renderApp,
  setOffline,
} from '../../../dev/testing/renderApp';

const stores = [buildStore(), buildStore({ id: 'store-2', name: 'Altstadt' })];
const storm = buildEvent({
  id: 'event-2',
  name: 'Autumn storm',
  type: 'weather',
  storeIds: ['store-2'],
});

async function openEvents(options) {
  const app = await renderApp({
    windowSize: PHONE,
    stores,
    events: [buildEvent(), storm],
    ...options,
  });
  await pressControl('Events', 'tab');
  return app;
}

const getRow = name => screen.getByRole('button', { name });

test('an organisation without events is invited to add one', async () => {
  await openEvents({ events: [] });

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});

test('an event cannot be added without a store', async () => {
  await openEvents({ stores: [], events: [] });

  expect(screen.queryByRole('button', { name: 'New event' })).toBeNull();
});

test.each([
  ['upcoming', /Upcoming/],
  ['running', /Running/],
])('the row of an event that is %s says so', async (status, expectedText) => {
  await openEvents({ events: [buildEvent({ status })] });

  expect(getRow(/Black Friday/)).toHaveTextContent(expectedText);
});

test('a row shows the sales lift, or the traffic lift without sales', async () => {
  const traffic = buildEffect({ liftPercent: -19.8 });
  await openEvents({
    effectsByEventId: {
      'event-1': { traffic, sales: buildEffect({ liftPercent: 51.5 }) },
      'event-2': { traffic },
    },
  });

  expect(getRow(/Black Friday/)).toHaveTextContent(/\+51\.5%sales/);
  expect(getRow(/Autumn storm/)).toHaveTextContent(/−19\.8%traffic/);
});

test('a long list requests only the lifts near its visible rows', async () => {
  const { api } = await openEvents({
    events: times(300, index => buildEvent({ id: `event-${index}` })),
  });

  expect(api.listEventLifts).toHaveBeenCalledTimes(2);
});

test('an event that ends at midnight is listed with one date', async () => {
  await openEvents({ events: [buildEvent({ end: '2026-11-27T23:00:00Z' })] });

  expect(
    screen.getByText(/^Fri,? 27 Nov 2026 · Harbor Mall$/),
  ).toBeOnTheScreen();
});

test.each([
  ['Type: All types', 'Weather'],
  ['Stores: All stores', 'Altstadt'],
])('the filter "%s" keeps the events of %s', async (filterName, optionName) => {
  await openEvents();

  await pressControl(filterName);
  await pressControl(optionName, 'radio');

  expect(screen.getByText('Autumn storm')).toBeOnTheScreen();
  expect(screen.queryByText('Black Friday')).toBeNull();
});

test('a search without matches can be cleared', async () => {
  await openEvents();
  await fillField('Search', 'parade');

  await pressControl('Clear filters');

  expect(screen.getByText('Black Friday')).toBeOnTheScreen();
});

test('a deleted event leaves the list without another request for its effect', async () => {
  const { api } = await openEvents();
  await pressControl(/Autumn storm/);

  await pressControl('Delete event');
  await pressControl('Delete');

  expect(screen.queryByText('Autumn storm')).toBeNull();
  expect(api.getEventEffect).toHaveBeenCalledTimes(1);
});

test('an event cannot be added offline', async () => {
  await openEvents();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'New event' })).toBeDisabled();
});

test('an admin without stores is led to add one', async () => {
  await openEvents({ stores: [], events: [] });

  await pressControl('Add store');

  expect(screen.getByLabelText('Store name')).toBeOnTheScreen();
});
