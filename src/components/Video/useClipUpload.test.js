import { act, screen } from '@testing-library/react-native';
import { createResponseError } from '@/api/ApiError';
import { openStoreScreen } from '../../../dev/testing/openStoreScreen';
import {
  fillField,
  flushUpdates,
  pressControl,
} from '../../../dev/testing/renderApp';

const file = {
  uri: 'content://video/42',
  name: 'ch1_20270108153307.mp4',
  size: 250_000_000,
  type: 'video/mp4',
};

async function openVideo(pickedFile = file) {
  const app = await openStoreScreen('Video');
  app.services.documents.pickDocument.mockResolvedValue(pickedFile);
  return { ...app, ...app.services };
}

async function submitUpload() {
  await pressControl('Upload clip');
  await fillField('Camera', 'Checkouts');
  await pressControl('Upload');
}

/** Starts an upload that ends only when it is aborted, and returns its request. */
async function startPendingUpload(uploads) {
  uploads.sendFile.mockImplementationOnce(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
  await submitUpload();
  return uploads.sendFile.mock.lastCall[0];
}

test('a denied permission is explained instead of opening the picker', async () => {
  const { documents, permissions } = await openVideo();
  permissions.requestFileAccess.mockResolvedValue(false);

  await pressControl('Upload clip');

  expect(screen.getByText('Allow access to files')).toBeOnTheScreen();
  expect(documents.pickDocument).not.toHaveBeenCalled();
});

test('the explanation links to Settings', async () => {
  const { permissions } = await openVideo();
  permissions.requestFileAccess.mockResolvedValue(false);
  await pressControl('Upload clip');

  await pressControl('Open Settings');

  expect(permissions.openAppSettings).toHaveBeenCalled();
});

test('a file over 500 MB is refused before it is sent', async () => {
  const { uploads } = await openVideo({ ...file, size: 500_000_001 });

  await pressControl('Upload clip');

  expect(screen.getByText(/larger than 500 MB/)).toBeOnTheScreen();
  expect(uploads.sendFile).not.toHaveBeenCalled();
});

test('an uploaded clip is shown, with the time from its file name', async () => {
  await openVideo();

  await submitUpload();

  expect(screen.getByText('8 Jan 2027, 15:33:07')).toBeOnTheScreen();
});

test('a finished upload releases the picked file', async () => {
  const { uploads } = await openVideo();

  await submitUpload();

  expect(uploads.releaseFile).toHaveBeenCalledWith(file);
});

test('shows the progress', async () => {
  const { onProgress } = await startPendingUpload((await openVideo()).uploads);

  act(() => onProgress(0.64));

  expect(screen.getByRole('progressbar')).toHaveTextContent(
    /Uploading, 64%.*160 MB of 250 MB/,
  );
});

test('cancelling aborts the transfer without an error', async () => {
  const { signal } = await startPendingUpload((await openVideo()).uploads);

  await pressControl('Cancel upload');

  expect(signal.aborted).toBe(true);
  expect(screen.queryByText(file.name)).not.toBeOnTheScreen();
});

test('leaving the screen aborts the transfer only after a confirmation', async () => {
  const { signal } = await startPendingUpload((await openVideo()).uploads);

  await pressControl('Back');
  expect(signal.aborted).toBe(false);

  await pressControl('Stop and leave');
  expect(signal.aborted).toBe(true);
});

test('an upload that makes progress has no timeout', async () => {
  const { onProgress, signal } = await startPendingUpload(
    (await openVideo()).uploads,
  );

  for (const fraction of [0.1, 0.2, 0.3]) {
    await flushUpdates(40000);
    act(() => onProgress(fraction));
  }

  expect(signal.aborted).toBe(false);
});

test('a stalled upload times out', async () => {
  await startPendingUpload((await openVideo()).uploads);

  await flushUpdates(46000);

  expect(
    screen.getByText('The server took too long to answer.'),
  ).toBeOnTheScreen();
});

test.each([
  [413, 'bodyTooLarge', /larger than 500 MB/],
  [422, 'clipTooLong', /longer than 10 minutes/],
  [422, 'unsupportedVideo', /isn’t a complete MP4 or MOV video/],
])(
  'a %i %s shows its reason and no retry',
  async (status, code, expectedText) => {
    const { uploads } = await openVideo();
    uploads.sendFile.mockResolvedValue({ status, body: { code } });

    await submitUpload();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Retry upload')).not.toBeOnTheScreen();
  },
);

test('a retry after a failed transfer keeps the details', async () => {
  const { state, uploads } = await openVideo();
  uploads.sendFile.mockResolvedValueOnce({ status: undefined });
  await submitUpload();

  await pressControl('Retry upload');

  expect(state.clips).toMatchObject([
    { camera: 'Checkouts', recordedAt: '2027-01-08T14:33:07.000Z' },
  ]);
});

test.each([
  [500, 'internalError', 1],
  [422, 'unknownFile', 2],
])(
  'a retry after createClip answered %i %s makes %i transfer(s) in all',
  async (status, code, expectedCount) => {
    const { api, state, uploads } = await openVideo();
    api.createClip.mockRejectedValueOnce(createResponseError(status, { code }));
    await submitUpload();

    await pressControl('Retry upload');

    expect(state.clips).toHaveLength(1);
    expect(uploads.sendFile).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a 401 signs the member out', async () => {
  const { api, keychain, uploads } = await openVideo();
  const body = { code: 'sessionRevoked' };
  uploads.sendFile.mockResolvedValue({ status: 401, body });
  api.getAccount.mockRejectedValue(createResponseError(401, body));

  await submitUpload();

  await expect(keychain.readSession()).resolves.toBeNull();
});
