import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildMember } from '../../../dev/fakeOperations/accounts';
import { buildClip } from '../../../dev/fakeOperations/clips';
import { buildStore } from '../../../dev/fakeOperations/stores';
import { buildTransaction } from '../../../dev/fakeOperations/transactions';
import { openStoreScreen } from '../../../dev/testing/openStoreScreen';
import {
  fillField,
  pressControl,
  renderApp,
  setOffline,
} from '../../../dev/testing/renderApp';

const clips = [
  buildClip({ recordedAt: '2027-01-07T14:33:00Z' }),
  buildClip({ id: 'clip-2', recordedAt: '2027-01-07T10:00:00Z' }),
  buildClip({
    id: 'clip-3',
    recordedAt: '2027-01-07T09:00:00Z',
    camera: 'Entrance',
  }),
  buildClip({ id: 'clip-4', recordedAt: '2027-01-02T12:00:00Z' }),
];
const transactions = [
  buildTransaction({ time: '2027-01-07T14:36:12Z', clips: [clips[0]] }),
  buildTransaction({
    id: '2',
    receiptNo: 'HM-2',
    time: '2027-01-07T16:00:00Z',
  }),
];
const buildManager = canViewVideo =>
  buildMember({ role: 'storeManager', storeIds: ['store-1'], canViewVideo });

const openVideo = options =>
  openStoreScreen('Video', { clips, transactions, ...options });
const getVideo = () =>
  screen.getByTestId('video', { includeHiddenElements: true });

describe('browsing', () => {
  test('opens on the latest day that has clips', async () => {
    await openVideo();

    expect(
      screen.getByText(/^Checkouts · Thu,? 7 Jan 2027$/),
    ).toBeOnTheScreen();
  });

  test("lists only the selected camera's clips", async () => {
    await openVideo();

    await pressControl('Entrance', 'radio');

    expect(
      screen.getByRole('button', { name: /^Play clip/ }),
    ).toHaveAccessibleName('Play clip from 10:00, 5m 00s');
  });

  test('a day without clips leads to the nearest one with clips', async () => {
    await openVideo();
    await pressControl('Previous day');

    await pressControl('Go to 2 Jan 2027');

    expect(screen.getByText('Checkouts, 13:00 – 13:05')).toBeOnTheScreen();
  });

  test('a store without clips says so', async () => {
    await openVideo({ clips: [] });

    expect(screen.getByText('No clips yet')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test('loads the file with the token in a header', async () => {
    await openVideo();

    expect(getVideo().props.source).toEqual({
      uri: expect.stringMatching(/sample-clip\.mp4$/),
      headers: { Authorization: 'Bearer token-1' },
    });
  });

  test('pressing a clip plays it', async () => {
    await openVideo();

    await pressControl(/^Play clip from 11:00/);

    expect(screen.getByText('Checkouts, 11:00 – 11:05')).toBeOnTheScreen();
    expect(getVideo()).toHaveProp('isPaused', false);
  });

  test("shows the store's time of the current frame", async () => {
    await openVideo();

    fireEvent(getVideo(), 'progress', 75);

    expect(screen.getByText('7 Jan 2027, 15:34:15')).toBeOnTheScreen();
  });

  test('rewinding stops at the start', async () => {
    await openVideo();
    fireEvent(getVideo(), 'progress', 4);

    await pressControl('Rewind 10 seconds');

    expect(getVideo()).toHaveProp('lastSeekSec', 0);
  });

  test('a screen reader can seek', async () => {
    await openVideo();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getVideo()).toHaveProp('lastSeekSec', 10);
  });

  test('a finished clip is ready to play again', async () => {
    await openVideo();
    await pressControl('Play');

    fireEvent(getVideo(), 'end');

    expect(getVideo().props).toMatchObject({ isPaused: true, lastSeekSec: 0 });
  });

  test('switching tabs pauses', async () => {
    await openVideo();
    await pressControl('Play');

    await pressControl('Manage', 'tab');

    expect(getVideo()).toHaveProp('isPaused', true);
  });

  test('a failed clip reloads at the same position', async () => {
    await openVideo();
    fireEvent(getVideo(), 'progress', 75);
    fireEvent(getVideo(), 'error');

    await pressControl('Try again');

    expect(getVideo()).toHaveProp('startSec', 75);
  });
});

describe('receipts', () => {
  test('pressing a receipt seeks to it', async () => {
    await openVideo();

    await pressControl('15:36:12 · €90.75', 'radio');

    expect(getVideo()).toHaveProp('lastSeekSec', 192);
  });

  test('a clip lists more than one page of receipts', async () => {
    await openVideo({
      transactions: times(101, index => ({
        ...transactions[0],
        id: String(index),
      })),
    });

    expect(screen.getAllByText('15:36:12 · €90.75')).toHaveLength(101);
  });

  test('See receipts lists only those during the clip', async () => {
    await openVideo();

    await pressControl('See receipts');

    expect(screen.getByText(/^HM-\d$/)).toHaveTextContent('HM-1');
  });
});

describe('editing', () => {
  test('renaming the camera keeps the recording time', async () => {
    const { state } = await openVideo();

    await pressControl('Edit clip');
    await fillField('Camera', 'Till 2');
    await pressControl('Save changes');

    expect(state.clips[0]).toMatchObject({
      camera: 'Till 2',
      recordedAt: '2027-01-07T14:33:00.000Z',
    });
  });

  test('deleting a clip selects the next one', async () => {
    await openVideo();

    await pressControl('Delete clip');
    await pressControl('Delete clip');

    expect(screen.getByText('Checkouts, 11:00 – 11:05')).toBeOnTheScreen();
  });

  test('every write control is disabled offline', async () => {
    await openVideo();

    await setOffline(true);

    expect(
      screen.getAllByRole('button', {
        name: /^(Upload|Edit|Delete) clip$/,
        disabled: true,
      }),
    ).toHaveLength(3);
  });
});

describe('access', () => {
  test('a store manager has no write control', async () => {
    await openVideo({ member: buildManager(true) });

    expect(
      screen.queryAllByRole('button', { name: /^(Upload|Edit|Delete) clip$/ }),
    ).toEqual([]);
  });

  test('the dashboard has no Video link without the video permission', async () => {
    await renderApp({ member: buildManager(false), stores: [buildStore()] });

    await pressControl(/Harbor Mall/);

    expect(
      screen.getByRole('button', { name: /^(Transactions|Video)$/ }),
    ).toHaveAccessibleName('Transactions');
  });
});
