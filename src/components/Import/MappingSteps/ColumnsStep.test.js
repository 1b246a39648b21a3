import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildStore } from '../../../../dev/fakeOperations/stores';
import { openImport, selectOption } from '../../../../dev/testing/importScreen';
import {
  PHONE,
  pressControl,
  setOffline,
} from '../../../../dev/testing/renderApp';

const DOOR_FILE = ['time,in,out', '2027-01-08 09:00,14,9'];
const AMBIGUOUS_FILE = ['Date,Visitors', '03/04/2025,10'];
const QUESTION = /Which date is 03\/04\/2025 in row 2\?/;

async function openColumns(lines, options) {
  const app = await openImport(options);
  await app.chooseFile(lines);
  return app;
}

async function finishImport() {
  await pressControl('Import 1 row');
  await pressControl('Import another file');
}

const getImportButton = () =>
  screen.getByRole('button', { name: 'Import 1 row' });

test('the preview shows the first 10 rows', async () => {
  await openColumns([
    'time,in,door',
    ...times(12, index => `2027-01-08,1,D${index}`),
  ]);

  expect(screen.getAllByText(/^D\d+$/)).toHaveLength(10);
});

test('the first row is spelled out as it was read', async () => {
  await openColumns([
    'Zeit;Besucher;Verweildauer',
    '15.04.2025 10:00 +0200;1.200;95,2',
  ]);

  expect(
    screen.getByText(
      /^Row 2 reads as Tue,? 15 Apr 2025, 10:00 UTC\+02:00 · 1,200 visitors · 1m 35s dwell$/,
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['tablet', {}],
  ['phone', { windowSize: PHONE }],
])(
  'on a %s, a field moves to the column that the user chooses',
  async (_, options) => {
    const { getRequests } = await openColumns(DOOR_FILE, options);

    await selectOption('Field for out', 'visitorsIn');
    await pressControl('Import 1 row');

    expect(getRequests()).toEqual([
      {
        storeId: 'store-1',
        kind: 'traffic',
        fileName: 'March export.csv',
        rows: [{ row: 2, periodStart: '2027-01-08T09:00:00', visitorsIn: '9' }],
      },
    ]);
  },
);

test('the import waits for a required field', async () => {
  await openColumns(DOOR_FILE);

  await selectOption('Field for in', 'none');

  expect(
    screen.getByText('Which column holds “Visitors in”?'),
  ).toBeOnTheScreen();
  expect(getImportButton()).toBeDisabled();
});

test('the import waits for the order of ambiguous dates', async () => {
  await openColumns(AMBIGUOUS_FILE);

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  expect(getImportButton()).toBeDisabled();
});

test('the chosen date order is applied', async () => {
  const { getRequests } = await openColumns(AMBIGUOUS_FILE);

  await pressControl('4 Mar 2025 (Month first)');
  await pressControl('Import 1 row');

  expect(getRequests()[0].rows[0].periodStart).toBe('2025-03-04');
});

test('the chosen decimal separator is applied', async () => {
  await openColumns(['time,in', '2027-01-08,2.345']);

  await pressControl('2,345 (Decimal comma)');

  expect(screen.getByText(/2,345 visitors$/)).toBeOnTheScreen();
});

test('the import is disabled offline', async () => {
  await openColumns(DOOR_FILE);

  await setOffline(true);

  expect(getImportButton()).toBeDisabled();
});

test('restarting receipt numbers get a prefix', async () => {
  const { chooseFile, getRequests } = await openImport();
  await pressControl('POS', 'radio');
  await chooseFile([
    'receipt,time,total,register',
    '7,2027-01-08 09:00,5.00,2',
  ]);

  await pressControl('Import options');
  await pressControl('Receipt numbers restart', 'switch');
  await pressControl('Done');
  await pressControl('Import 1 row');

  expect(getRequests()[0].rows[0].receiptNo).toBe('2027-01-08/2/7');
});

describe('the next file with the same headers', () => {
  test('gets the changed mapping', async () => {
    const { chooseFile } = await openColumns(DOOR_FILE);
    await selectOption('Field for out', 'visitorsIn');
    await finishImport();

    await chooseFile(DOOR_FILE);

    expect(screen.getByText(/· 9 visitors$/)).toBeOnTheScreen();
  });

  test('gets the date order that the last file proved', async () => {
    const { chooseFile } = await openColumns([
      'Date,Visitors',
      '02/28/2025,10',
    ]);
    await finishImport();

    await chooseFile(AMBIGUOUS_FILE);

    expect(screen.getByText(/reads as .* 4 Mar 2025/)).toBeOnTheScreen();
  });

  test('is asked for the date order if the last file did not prove it', async () => {
    const { chooseFile } = await openColumns([
      'Date,Visitors',
      '03/03/2025,10',
    ]);
    await finishImport();

    await chooseFile(AMBIGUOUS_FILE);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('is asked for the date order in another store', async () => {
    const { chooseFile } = await openImport({
      stores: [
        buildStore(),
        buildStore({ id: 'store-2', name: 'Canal Street' }),
      ],
    });
    await pressControl(/^Store:/);
    await pressControl('Harbor Mall', 'radio');
    await chooseFile(['Date,Visitors', '02/28/2025,10']);
    await finishImport();

    await pressControl(/^Store:/);
    await pressControl('Canal Street', 'radio');
    await chooseFile(AMBIGUOUS_FILE);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });
});

test('a fractional visitor count in the first row is a warning', async () => {
  const { chooseFile } = await openImport();

  await chooseFile(['time,total', '2027-01-08,20.50']);

  expect(
    screen.getByText('Row 2: This must be a whole number, 0 or more'),
  ).toBeOnTheScreen();
});
