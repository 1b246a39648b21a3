import { screen } from '@testing-library/react-native';
import { buildStore } from '../../../../dev/fakeOperations/stores';
import { openImport } from '../../../../dev/testing/importScreen';
import {
  pressControl,
  renderApp,
  setOffline,
} from '../../../../dev/testing/renderApp';

const stores = [
  buildStore(),
  buildStore({ id: 'store-2', name: 'Canal Street' }),
];

test('an organisation without stores is asked to add one', async () => {
  await openImport({ stores: [] });

  expect(screen.getByText('Add your first store')).toBeOnTheScreen();
});

test('a chain must choose the store before the file', async () => {
  await openImport({ stores });

  await pressControl('Choose CSV file');

  expect(screen.getByText('Choose a store first')).toBeOnTheScreen();
});

test('the link on a dashboard selects its store', async () => {
  await renderApp({ stores });
  await pressControl(/Canal Street/);

  await pressControl('Import data');

  expect(screen.getByLabelText('Store: Canal Street')).toBeOnTheScreen();
});

test('no file can be chosen offline', async () => {
  await openImport();

  await setOffline(true);

  expect(
    screen.getByRole('button', { name: 'Choose CSV file' }),
  ).toBeDisabled();
});

test('cancelling the picker shows no error', async () => {
  await openImport();

  await pressControl('Choose CSV file');

  expect(screen.queryByText(/\.csv:|didn’t go through/)).not.toBeOnTheScreen();
});

test('an empty file is refused by name', async () => {
  const { chooseFile } = await openImport();

  await chooseFile([]);

  expect(
    screen.getByText(/^March export.csv: This file is empty/),
  ).toBeOnTheScreen();
});

test('an oversized file is refused without being read', async () => {
  const { chooseFile, services } = await openImport();

  await chooseFile([], { size: 500e6 });

  expect(screen.getByText(/larger than 30 MB/)).toBeOnTheScreen();
  expect(services.documents.readDocument).not.toHaveBeenCalled();
});

test('a file that the device cannot read is refused', async () => {
  const { chooseFile, services } = await openImport();
  services.documents.readDocument.mockRejectedValueOnce(new Error('ENOENT'));

  await chooseFile([]);

  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});

test('the template follows the kind of data', async () => {
  const { services } = await openImport();

  await pressControl('POS', 'radio');
  await pressControl('POS template');

  expect(services.shareCsvFile).toHaveBeenCalledWith({
    fileName: 'pos-template.csv',
    text: expect.stringContaining('receiptNo,time,total'),
  });
});

describe('a POS file that is chosen as traffic', () => {
  const lines = ['receipt,time,total', 'R1,2027-01-08 10:00,1200'];

  test.each([
    ['POS', 'pos'],
    ['Traffic', 'traffic'],
  ])('is imported as the answer "%s" says', async (answer, expectedKind) => {
    const { chooseFile, getRequests } = await openImport();
    await chooseFile(lines);

    await pressControl(answer);
    await pressControl('Import 1 row');

    expect(getRequests()).toMatchObject([{ kind: expectedKind }]);
  });
});
