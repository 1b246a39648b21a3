import { screen } from '@testing-library/react-native';
import { buildFeedHealth } from '../../../dev/fakeOperations/ingest';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  PHONE,
  pickDateTime,
  pressControl,
  renderApp,
  setOffline,
  TABLET,
  TODAY,
} from '../../../dev/testing/renderApp';

const recordSummary = {
  traffic: { count: 0, dates: [] },
  pos: { count: 1204, dates: ['2027-01-08', TODAY] },
};

async function openDataHealth(harborHealth, options) {
  const app = await renderApp({
    stores: [buildStore(), buildStore({ id: 'store-2', name: 'Altstadt' })],
    healthByStoreId: { 'store-1': harborHealth },
    responses: { getRecordSummary: recordSummary },
    ...options,
  });
  await pressControl('Manage', 'tab');
  await pressControl('Data health', 'tab');
  return app;
}

async function openDeleteDialog() {
  const app = await openDataHealth();
  await pressControl(/Harbor Mall/, 'row');
  await pressControl('Delete data');
  return app;
}

test.each([TABLET, PHONE])(
  'a silent feed shows the age of its last record at width $width',
  async windowSize => {
    const traffic = buildFeedHealth([], {
      isSilent: true,
      lastRecordAt: '2027-01-09T11:30:00Z',
    });

    await openDataHealth({ status: 'silent', traffic }, { windowSize });

    expect(screen.getByText('Traffic stopped 3 hours ago')).toBeOnTheScreen();
  },
);

test('the subtitle counts the stores that need attention', async () => {
  await openDataHealth({ status: 'gaps', gapDayCount: 2 });

  expect(screen.getByText('1 store needs attention')).toBeOnTheScreen();
});

test('a strip tells screen readers its day counts', async () => {
  await openDataHealth({
    pos: buildFeedHealth(['missing', 'missing', 'pending']),
  });

  expect(
    screen.getByLabelText(
      'Complete: 25 days, Missing: 2 days, Not in yet: 1 day',
    ),
  ).toBeOnTheScreen();
});

test('missing days around a closed day form one gap', async () => {
  await openDataHealth({
    pos: buildFeedHealth([
      'missing',
      'complete',
      'missing',
      'closed',
      'missing',
      'pending',
    ]),
  });

  await pressControl(/Harbor Mall/, 'row');

  const gaps = screen.getAllByText(/: no data$/);
  expect(gaps).toHaveLength(2);
  expect(gaps[0]).toHaveTextContent('6 Jan – 8 Jan 2027: no data');
});

test('a partial day names its covered hours', async () => {
  const partialDays = [{ date: TODAY, coveredHourCount: 2, openHourCount: 5 }];
  await openDataHealth({
    traffic: buildFeedHealth(['partial'], { partialDays }),
  });

  await pressControl(/Harbor Mall/, 'row');

  expect(
    screen.getByText(/9 Jan 2027: data in 2 of 5 opening hours/),
  ).toBeOnTheScreen();
});

test('the search keeps only matching stores', async () => {
  await openDataHealth();

  await fillField('Search stores', 'alt');

  expect(screen.getByRole('row', { name: /Altstadt/ })).toBeOnTheScreen();
  expect(screen.queryByRole('row', { name: /Harbor Mall/ })).toBeNull();
});

test('an organisation without stores is told to add one', async () => {
  await openDataHealth(undefined, { stores: [] });

  expect(screen.getByText('Add your first store')).toBeOnTheScreen();
});

describe('deleting data', () => {
  test('is not offered for a range without records', async () => {
    await openDeleteDialog();

    expect(
      screen.getByRole('button', { name: 'Delete traffic' }),
    ).toBeDisabled();
  });

  test('asks first, with the count', async () => {
    const { api } = await openDeleteDialog();
    await pressControl('Receipts', 'radio');

    await pressControl('Delete receipts');

    expect(screen.getByText('Delete 1,204 receipts?')).toBeOnTheScreen();
    expect(api.deleteRecords).not.toHaveBeenCalled();
  });

  test.each([
    [/^From/, { from: '2027-01-04', to: TODAY }],
    [/^To/, { from: '2027-01-04', to: '2027-01-04' }],
  ])(
    'with 4 January picked in %s sends the range %j',
    async (fieldName, expectedRange) => {
      const { api } = await openDeleteDialog();
      await pressControl('Receipts', 'radio');
      await pressControl(fieldName);
      await pickDateTime('2027-01-04');

      await pressControl('Delete receipts');
      await pressControl('Delete');

      expect(api.deleteRecords).toHaveBeenCalledWith({
        id: 'store-1',
        kind: 'pos',
        ...expectedRange,
      });
    },
  );

  test('is turned off offline', async () => {
    await openDeleteDialog();
    await pressControl('Receipts', 'radio');

    await setOffline(true);

    expect(
      screen.getByRole('button', { name: 'Delete receipts' }),
    ).toBeDisabled();
  });
});
