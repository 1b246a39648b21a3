import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildImportJob } from '../../../../dev/fakeOperations/imports';
import { openImport } from '../../../../dev/testing/importScreen';
import {
  flushUpdates,
  PHONE,
  pressControl,
} from '../../../../dev/testing/renderApp';

const failedJob = buildImportJob({
  kind: 'pos',
  status: 'failed',
  failureCode: 'tooManyRejected',
  accepted: 0,
  rejected: 1,
  errors: [
    {
      row: 2,
      index: 0,
      code: 'duplicateReceipt',
      reason: 'receiptNo is stored',
      params: { field: 'receiptNo', value: '7' },
    },
  ],
});

test('a finished import joins the history', async () => {
  const { chooseFile } = await openImport();
  await chooseFile(['time,in', '2027-01-08,4']);

  await pressControl('Import 1 row');

  expect(screen.getByText('just now · March export.csv')).toBeOnTheScreen();
});

test('a failed import says that nothing was saved', async () => {
  await openImport({ importJobs: [failedJob] });

  expect(
    screen.getByText('1 of 1 rejected, so nothing was saved'),
  ).toBeOnTheScreen();
});

test('an earlier import opens with its rejected rows on a phone', async () => {
  await openImport({ importJobs: [failedJob], windowSize: PHONE });

  await pressControl(/^Harbor Mall · POS/);

  expect(
    screen.getByText(/^This receipt number was imported before/),
  ).toBeOnTheScreen();
});

test('a running import is refreshed until it is done', async () => {
  const { state } = await openImport({
    importJobs: [buildImportJob({ status: 'writing' })],
  });

  state.importJobs[0].status = 'done';
  await flushUpdates(2000);

  expect(screen.getByText('1 accepted, 0 rejected')).toBeOnTheScreen();
});

test('earlier imports load on request', async () => {
  await openImport({
    importJobs: times(21, index => buildImportJob({ id: `import-${index}` })),
  });

  await pressControl('Show earlier imports');

  expect(screen.getAllByText('1 accepted, 0 rejected')).toHaveLength(21);
});

test('the dates of a wrong import are deleted from its result', async () => {
  const { api } = await openImport({
    importJobs: [buildImportJob()],
    trafficDates: ['2027-01-07'],
  });
  await pressControl(/^Harbor Mall · Traffic/);

  await pressControl('Wrong file? Delete these dates');
  await pressControl('Delete traffic');
  await pressControl('Delete');

  expect(api.deleteRecords.mock.lastCall[0]).toMatchObject({
    id: 'store-1',
    kind: 'traffic',
    from: '2027-01-07',
    to: '2027-01-08',
  });
});
