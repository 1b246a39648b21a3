import { screen } from '@testing-library/react-native';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  pickDateTime,
  pressControl,
  renderApp,
  setAppState,
} from '../../../dev/testing/renderApp';

async function openStoreSetup() {
  const app = await renderApp({
    stores: [
      buildStore({
        openingHours: [{ weekday: 1, open: '09:00', close: '21:00' }],
      }),
    ],
  });
  await pressControl(/Harbor Mall/);
  await pressControl('Store setup');
  return app;
}

test('a store needs a name', async () => {
  await openStoreSetup();

  await fillField('Store name', '  ');
  await pressControl('Save changes');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

test('the dashboard shows a saved name', async () => {
  await openStoreSetup();

  await fillField('Store name', 'Harbor Centre');
  await pressControl('Save changes');

  expect(
    screen.getByRole('heading', { name: 'Harbor Centre' }),
  ).toBeOnTheScreen();
});

test('Monday’s hours are copied to Tuesday through Friday', async () => {
  const { state } = await openStoreSetup();

  await pressControl('Copy Monday to weekdays');
  await pressControl('Save changes');

  expect(state.stores[0].openingHours).toEqual(
    [1, 2, 3, 4, 5].map(weekday => ({
      weekday,
      open: '09:00',
      close: '21:00',
    })),
  );
});

test('a closing time before the opening time falls on the next day', async () => {
  await openStoreSetup();

  await pressControl(/^Monday, closing time/);
  await pickDateTime('02:30');

  expect(screen.getByText(/^17.5 hours a week/)).toBeOnTheScreen();
});

test('a new currency waits for a confirmation that amounts are relabelled', async () => {
  const { api } = await openStoreSetup();
  await pressControl(/^Currency/);
  await fillField('Search', 'swiss');
  await pressControl('CHF, Swiss Franc', 'radio');

  await pressControl('Save changes');

  expect(screen.getByText(/relabelled as CHF/)).toBeOnTheScreen();
  expect(api.updateStore).not.toHaveBeenCalled();
});

test('leaving with unsaved changes asks first', async () => {
  await openStoreSetup();
  await fillField('Store name', 'Harbor Centre');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a deleted store leaves the list', async () => {
  await openStoreSetup();

  await pressControl('Delete store');
  await pressControl('Delete store');

  expect(screen.getByText('Add your first store')).toBeOnTheScreen();
});

describe('when a newer version of the store arrives during an edit', () => {
  async function receiveNewerStore() {
    const app = await openStoreSetup();
    await fillField('Store name', 'Harbor Centre');
    app.state.stores = [buildStore({ currency: 'CHF' })];
    await setAppState('active');
    return app;
  }

  test('a save keeps both the edit and the newer values', async () => {
    const { state } = await receiveNewerStore();

    await pressControl('Save changes');

    expect(state.stores).toEqual([
      buildStore({ name: 'Harbor Centre', currency: 'CHF' }),
    ]);
  });

  test('leaving still asks first', async () => {
    await receiveNewerStore();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
