import { screen } from '@testing-library/react-native';
import { ApiError } from '@/api/ApiError';
import { openImport } from '../../../../dev/testing/importScreen';
import { flushUpdates, pressControl } from '../../../../dev/testing/renderApp';

const FILE = ['time,count_in', '2027-01-07,4', '2027-01-08,-3'];
const ONE_REJECTED = {
  accepted: 1,
  rejected: 1,
  errors: [
    {
      row: 3,
      index: 1,
      code: 'invalidCount',
      reason: 'visitorsIn is negative',
      params: { field: 'visitorsIn', value: '-3' },
    },
  ],
};

async function importFile(importOutcome, lines = FILE) {
  const app = await openImport({ importOutcome });
  await app.chooseFile(lines);
  await pressControl('Import 2 rows');
  return app;
}

test('the result counts accepted and rejected rows', async () => {
  await importFile(ONE_REJECTED);

  expect(screen.getByLabelText('Accepted: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rejected: 1')).toBeOnTheScreen();
});

test('a rejected row names its column, value and reason', async () => {
  await importFile(ONE_REJECTED);

  expect(screen.getByText('count_in')).toBeOnTheScreen();
  expect(screen.getByText('-3')).toBeOnTheScreen();
  expect(
    screen.getByText('This must be a whole number, 0 or more'),
  ).toBeOnTheScreen();
});

test('a rejected count of a file with several doors names its own column', async () => {
  await importFile(ONE_REJECTED, ['time,North,South', '2027-01-08,4,-3']);

  expect(screen.getByText('South')).toBeOnTheScreen();
});

test('the export repeats the rejected rows of the file', async () => {
  const { services } = await importFile(ONE_REJECTED);

  await pressControl('Export rejected rows');

  expect(
    services.shareCsvFile.mock.lastCall[0].text.trim().split('\r\n'),
  ).toEqual([
    'Row,Column,Reason,time,count_in',
    '3,count_in,"This must be a whole number, 0 or more",2027-01-08,-3',
  ]);
});

test.each([
  [
    'refunds',
    { refundCount: 2 },
    /^2 rows are refunds .* Sales are shown before refunds/,
  ],
  [
    'area-only traffic',
    { hasOnlyAreaTraffic: true },
    /also need rows without an area/,
  ],
])('the result explains %s', async (_, outcome, expectedText) => {
  await importFile(outcome);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('View dashboard opens the last imported day', async () => {
  const { api } = await importFile({ lastDate: '2027-01-08' });

  await pressControl('View dashboard');

  expect(api.getDashboard).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: 'store-1', date: '2027-01-08' }),
  );
});

test('a failed import leads back to the columns', async () => {
  await importFile({
    ...ONE_REJECTED,
    accepted: 0,
    status: 'failed',
    failureCode: 'tooManyRejected',
  });

  await pressControl('Change columns');

  expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
});

test('the progress follows the status of a running job', async () => {
  await importFile({ status: 'writing' });

  expect(screen.getByLabelText('Saving the figures')).toBeBusy();
});

test('a running job is polled until it is done', async () => {
  const { state } = await importFile({ status: 'writing' });

  state.importJobs[0].status = 'done';
  await flushUpdates(2000);

  expect(screen.getByText('Import finished')).toBeOnTheScreen();
});

test('a retry repeats the request with the same idempotency key', async () => {
  const { api, chooseFile } = await openImport();
  api.createImport.mockRejectedValueOnce(new ApiError({ code: 'timeout' }));
  await chooseFile(FILE);
  await pressControl('Import 2 rows');

  await pressControl('Try again');

  const [[firstRequest], [secondRequest]] = api.createImport.mock.calls;
  expect(secondRequest).toEqual(firstRequest);
});
