import { fireEvent, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildClip } from '../../../dev/fakeOperations/clips';
import { buildTransaction } from '../../../dev/fakeOperations/transactions';
import { openStoreScreen } from '../../../dev/testing/openStoreScreen';
import {
  fillField,
  flushUpdates,
  PHONE,
  pressControl,
  setOffline,
} from '../../../dev/testing/renderApp';

const transactions = [
  buildTransaction(),
  buildTransaction({
    id: '2',
    receiptNo: 'HM-2',
    register: '2',
    time: '2027-01-08T23:30:00Z',
    lines: [
      {
        sku: 'KD-20418',
        name: 'Dinner plate',
        qty: 4,
        amount: 34,
        unitPrice: 8.5,
      },
    ],
  }),
  buildTransaction({
    id: '3',
    receiptNo: 'HM-3',
    time: '2027-01-08T10:00:00Z',
  }),
];

function openTransactions(options) {
  return openStoreScreen('Transactions', { transactions, ...options });
}

function getListedNumbers() {
  return screen.getAllByText(/^HM-\d+$/).map(element => element.props.children);
}

async function selectReceipt(receiptNo) {
  fireEvent.press(screen.getByText(receiptNo));
  await flushUpdates();
}

test("lists the receipts of the store's today", async () => {
  await openTransactions();

  expect(getListedNumbers()).toEqual(['HM-1', 'HM-2']);
});

test("shows times in the store's time zone", async () => {
  await openTransactions();

  expect(screen.getByText('15:36')).toBeOnTheScreen();
});

test("shows the server's totals", async () => {
  await openTransactions({ transactionTotals: { sales: 14291.79 } });

  expect(screen.getByText('€14,291.79')).toBeOnTheScreen();
});

test('filters by register', async () => {
  await openTransactions();

  await pressControl('Register: All registers');
  await pressControl('Register 2', 'radio');

  expect(getListedNumbers()).toEqual(['HM-2']);
});

test('steps to the previous day', async () => {
  await openTransactions();

  await pressControl('Previous day');

  expect(getListedNumbers()).toEqual(['HM-3']);
});

test('steps a range by its own length', async () => {
  const { api } = await openTransactions();
  await pressControl(/^Today, /);
  await pressControl('Last 7 days', 'radio');
  await pressControl('Apply');

  await pressControl('Earlier dates');

  expect(api.getTransactionSummary).toHaveBeenLastCalledWith({
    storeId: 'store-1',
    from: '2026-12-26',
    to: '2027-01-01',
  });
});

test('a search covers all dates', async () => {
  await openTransactions();

  await fillField('Receipt number', 'hm-3');
  await flushUpdates(1000);

  expect(getListedNumbers()).toEqual(['HM-3']);
});

test('a search without matches can be cleared', async () => {
  await openTransactions();
  await fillField('Receipt number', 'none');
  await flushUpdates(1000);

  await pressControl('Clear filters');
  await flushUpdates(1000);

  expect(getListedNumbers()).toEqual(['HM-1', 'HM-2']);
});

test('an empty day leads to the latest day with receipts', async () => {
  await openTransactions({ transactions: [transactions[2]] });

  await pressControl('Go to 8 Jan 2027');

  expect(getListedNumbers()).toEqual(['HM-3']);
});

test('requests the next page with the cursor', async () => {
  const { api } = await openTransactions({
    transactions: times(250, index => buildTransaction({ id: String(index) })),
  });

  await pressControl('Show earlier receipts');

  expect(api.listTransactions).toHaveBeenLastCalledWith(
    expect.objectContaining({ cursor: '100' }),
  );
});

test('keeps the list when the device goes offline', async () => {
  await openTransactions();

  await setOffline(true);

  expect(getListedNumbers()).toEqual(['HM-1', 'HM-2']);
});

describe('a cold start while offline', () => {
  beforeEach(async () => {
    await openTransactions();
    screen.unmount();
    await openTransactions({ isOffline: true, now: '2027-01-09T15:05:30Z' });
  });

  test('lists the cached receipts', () => {
    expect(getListedNumbers()).toEqual(['HM-1', 'HM-2']);
  });

  test('shows the age of the cached totals', () => {
    expect(screen.getByText(/saved 25 minutes ago/)).toBeOnTheScreen();
  });
});

test('a selected receipt shows its line items', async () => {
  await openTransactions();

  await selectReceipt('HM-2');

  expect(
    within(screen.getByLabelText('Receipt HM-2')).getByText(
      'KD-20418 · 4 × €8.50',
    ),
  ).toBeOnTheScreen();
});

test('a receipt that no clip covers has no video link', async () => {
  await openTransactions();

  expect(screen.queryByText('Watch video')).not.toBeOnTheScreen();
});

describe('a receipt that a clip covers', () => {
  const clips = [buildClip()];
  const coveredReceipt = { clips, transactions: [buildTransaction({ clips })] };

  test("plays the clip from the receipt's moment", async () => {
    await openTransactions(coveredReceipt);

    await pressControl('Watch video: Checkouts, 15:36:12');

    expect(screen.getByTestId('video').props).toMatchObject({
      startSec: 192,
      isPaused: false,
    });
  });

  test("does not cover the video with the phone's sheet", async () => {
    await openTransactions({ ...coveredReceipt, windowSize: PHONE });
    await selectReceipt('HM-1');

    await pressControl(/^Watch video/);

    expect(
      screen.queryByText('Receipt HM-1', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});
