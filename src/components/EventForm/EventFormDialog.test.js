import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/fakeOperations/events';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  pickDateTime,
  PORTRAIT_TABLET,
  pressControl,
  renderApp,
  resizeWindow,
} from '../../../dev/testing/renderApp';

const tokyoStore = buildStore({
  id: 'store-2',
  name: 'Ginza',
  timeZone: 'Asia/Tokyo',
});

async function openNewEvent(stores = [buildStore()]) {
  const app = await renderApp({ stores });
  await pressControl('Events', 'tab');
  await pressControl('New event');
  await fillField('Event name', 'Summer Sale');
  return app;
}

async function pickField(label, value) {
  await pressControl(new RegExp(`^${label}:`));
  await pickDateTime(value);
}

test('times are entered in the time zone of the selected store', async () => {
  const { state } = await openNewEvent([buildStore(), tokyoStore]);

  await pressControl('Ginza', 'checkbox');
  await pickField('Start date', '2027-07-03');
  await pickField('Start time', '10:00');
  await pressControl('Save');

  expect(state.events[0]).toMatchObject({
    start: '2027-07-03T01:00:00.000Z',
    end: '2027-07-03T14:59:00.000Z',
    timeZone: 'Asia/Tokyo',
  });
});

test('the form names the time zone', async () => {
  await openNewEvent();

  expect(
    screen.getByText('Times are in the Europe/Berlin time zone.'),
  ).toBeOnTheScreen();
});

test('stores in different time zones give a choice', async () => {
  await openNewEvent([buildStore(), tokyoStore]);

  await pressControl('Harbor Mall', 'checkbox');
  await pressControl('Ginza', 'checkbox');

  expect(
    screen.getByRole('button', { name: 'Time zone: Europe/Berlin' }),
  ).toBeOnTheScreen();
});

test('the end must come after the start', async () => {
  await openNewEvent();

  await pickField('End time', '00:00');
  await pressControl('Save');

  expect(
    screen.getByText('The end must come after the start'),
  ).toBeOnTheScreen();
});

test('an event needs a store', async () => {
  await openNewEvent([buildStore(), tokyoStore]);

  await pressControl('Save');

  expect(screen.getByText('Choose at least one store')).toBeOnTheScreen();
});

test('renaming keeps a start in the hour that DST repeats', async () => {
  const event = buildEvent({ start: '2026-10-25T01:30:00Z' });
  const { state } = await renderApp({
    stores: [buildStore()],
    events: [event],
  });
  await pressControl('Events', 'tab');

  await pressControl('Edit');
  await fillField('Event name', 'Autumn Sale');
  await pressControl('Save');

  expect(state.events).toEqual([{ ...event, name: 'Autumn Sale' }]);
});

test('rotating a tablet keeps what was typed', async () => {
  await renderApp({ stores: [buildStore()], events: [buildEvent()] });
  await pressControl('Events', 'tab');
  await pressControl('Edit');
  await fillField('Event name', 'Autumn Sale');

  await resizeWindow(PORTRAIT_TABLET);

  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Autumn Sale');
});
