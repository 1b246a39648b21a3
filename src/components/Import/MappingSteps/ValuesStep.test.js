import { fireEvent, screen } from '@testing-library/react-native';
import { buildArea } from '../../../../dev/fakeOperations/areas';
import { buildStore } from '../../../../dev/fakeOperations/stores';
import { openImport } from '../../../../dev/testing/importScreen';
import { flushUpdates, pressControl } from '../../../../dev/testing/renderApp';

const CHAIN_FILE = [
  'branch,time,in',
  'harbor mall,2027-01-08,1',
  'B,2027-01-08,2',
];
const AREA_FILE = ['time,in,zone', '2027-01-08,1,Games'];

async function openValues(lines) {
  const app = await openImport({
    stores: [buildStore(), buildStore({ id: 'store-2', name: 'Canal Street' })],
    areas: [buildArea({ name: 'Toys' })],
  });
  await pressControl(/^Store:/);
  await pressControl('Harbor Mall', 'radio');
  await app.chooseFile(lines);
  await pressControl('Continue');
  return app;
}

async function assignValue(value, target) {
  await pressControl(new RegExp(`^Assign ${value}:`));
  await pressControl(target, 'radio');
}

test('a store column gives one job per store', async () => {
  const { getRequests } = await openValues(CHAIN_FILE);

  await assignValue('B', 'Canal Street');
  await pressControl('Start import');

  expect(getRequests()).toMatchObject([
    { storeId: 'store-1', rows: [{ row: 2 }] },
    { storeId: 'store-2', rows: [{ row: 3 }] },
  ]);
});

test('the result of a split file opens each store’s job', async () => {
  await openValues(CHAIN_FILE);
  await assignValue('B', 'Canal Street');
  await pressControl('Start import');

  fireEvent.press(
    screen.getAllByRole('button', { name: /^Canal Street · Traffic/ })[0],
  );
  await flushUpdates();

  expect(screen.getByText(/^Canal Street’s figures/)).toBeOnTheScreen();
});

test('the result counts the rows of an unassigned store', async () => {
  await openValues(CHAIN_FILE);

  await pressControl('Start import');

  expect(screen.getByText('1 row of the file was left out.')).toBeOnTheScreen();
});

test('an import needs at least one assigned value', async () => {
  await openValues(CHAIN_FILE);

  await assignValue('harbor mall', 'Leave out');
  await pressControl('Start import');

  expect(screen.getByText(/^Every row is left out/)).toBeOnTheScreen();
});

test('an unknown area is imported as the assigned area', async () => {
  const { getRequests } = await openValues(AREA_FILE);

  await assignValue('Games', 'Toys');
  await pressControl('Start import');

  expect(getRequests()[0].rows[0].area).toBe('Toys');
});

test('an assignment is remembered for the next file', async () => {
  const { chooseFile } = await openValues(AREA_FILE);
  await assignValue('Games', 'Toys');
  await pressControl('Start import');
  await pressControl('Import another file');

  await chooseFile(AREA_FILE);
  await pressControl('Continue');

  expect(screen.getByLabelText('Assign Games: Toys')).toBeOnTheScreen();
});
