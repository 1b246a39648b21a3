const fs = require('node:fs');
const {
  SAMPLE_CLIP_PATH,
  uploadSampleClip,
} = require('../dev/uploadSampleClip');
const { getButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const CLIP_DETAILS = {
  camera: 'Checkouts',
  recordedAt: '2024-03-01T15:36:00+01:00',
};

async function openVideo(page) {
  await page.getByRole('button', { name: /Harbor Mall/ }).click();
  await getButton(page, 'Video').click();
}

async function pickClip(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Upload clip').first().click();
  await (await fileChooser).setFiles(file);
  await page.getByLabel('Camera', { exact: true }).fill('Entrance');
  await getButton(page, 'Upload').click();
}

function pollVideo(page, property) {
  return expect.poll(() =>
    page
      .locator('video:visible')
      .evaluate((video, name) => video[name], property),
  );
}

test('an uploaded clip plays and seeks', async ({
  page,
  organisation,
  openApp,
}) => {
  await organisation.createStore();
  await openApp();
  await openVideo(page);

  await pickClip(page, SAMPLE_CLIP_PATH);
  await getButton(page, 'Play').click();
  await pollVideo(page, 'currentTime').toBeGreaterThan(0.5);

  await getButton(page, 'Pause').click();
  await page.getByRole('slider').click();
  await pollVideo(page, 'currentTime').toBeCloseTo(10, 0);

  const { x, y, width } = await page.getByRole('slider').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 0.75 * width, y + 22, { steps: 10 });
  await page.mouse.up();
  await pollVideo(page, 'currentTime').toBeCloseTo(15, 0);
});

test('a clip enters and leaves full screen', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await organisation.createStore();
  await uploadSampleClip(organisation.api, store.id, CLIP_DETAILS);
  await openApp();
  await openVideo(page);

  await getButton(page, 'Full screen').click();
  await expect(page.locator('video:fullscreen')).toBeVisible();

  await page.evaluate(() => document.exitFullscreen());
  await getButton(page, 'Full screen').click();
  await expect(page.locator('video:fullscreen')).toBeVisible();
});

test("a file that is no video is refused with the server's reason", async ({
  page,
  organisation,
  openApp,
}) => {
  await organisation.createStore();
  await openApp();
  await openVideo(page);

  await pickClip(page, {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('not a video'),
  });

  await expect(
    page.getByText('This file isn’t a complete MP4 or MOV video.'),
  ).toBeVisible();
});

test('a receipt opens its clip at that moment, and the clip lists the receipt', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await organisation.createStore();
  await uploadSampleClip(organisation.api, store.id, CLIP_DETAILS);
  await organisation.importRows(store.id, 'pos', [
    { receiptNo: 'HM-1', time: '2024-03-01T15:35:59', total: '5' },
    { receiptNo: 'HM-2', time: '2024-03-01T15:36:12', total: '90.75' },
  ]);
  await openApp();
  await page.getByRole('button', { name: /Harbor Mall/ }).click();
  await getButton(page, 'Transactions').click();
  await getButton(page, 'Go to Mar 1, 2024').click();

  await page.getByRole('button', { name: /^Watch video/ }).click();
  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate(({ played }) => (played.length > 0 ? played.start(0) : -1)),
    )
    .toBeCloseTo(12, 0);

  await getButton(page, 'See receipts').click();
  await expect(page.getByRole('cell', { name: /^HM-/ })).toHaveText(['HM-2']);
});

test.describe('acceptance check 9: video access', () => {
  let storeIds;

  test.beforeEach(async ({ organisation }) => {
    storeIds = [];
    for (const name of ['Harbor Mall', 'Altstadt', 'Canal Street']) {
      const { id } = await organisation.createStore({ name });
      await uploadSampleClip(organisation.api, id, {
        ...CLIP_DETAILS,
        camera: `${name} door`,
      });
      storeIds.push(id);
    }
  });

  test("a store manager sees only their store's clips", async ({
    page,
    createMemberSession,
    openApp,
  }) => {
    const session = await createMemberSession({
      role: 'storeManager',
      storeIds: [storeIds[0]],
      canViewVideo: true,
    });
    await openApp(session);

    await openVideo(page);

    await expect(page.getByRole('radio')).toHaveText([/Harbor Mall door/]);
    await pollVideo(page, 'duration').toBe(20);
  });

  test('a store manager without canViewVideo has no Video screen', async ({
    page,
    createMemberSession,
    openApp,
  }) => {
    const session = await createMemberSession({
      role: 'storeManager',
      storeIds: [storeIds[0]],
      canViewVideo: false,
    });
    await openApp(session);

    await page.getByRole('button', { name: /Harbor Mall/ }).click();

    await expect(getButton(page, 'Transactions')).toBeVisible();
    await expect(getButton(page, 'Video')).toBeHidden();
  });
});

test("acceptance check 11: a deleted store's clips are gone from storage", async ({
  page,
  organisation,
  openApp,
  mediaDirectory,
}) => {
  const store = await organisation.createStore();
  const { fileId } = await uploadSampleClip(
    organisation.api,
    store.id,
    CLIP_DETAILS,
  );
  expect(fs.readdirSync(mediaDirectory)).toContain(fileId);
  await openApp();

  await page.getByRole('button', { name: /Harbor Mall/ }).click();
  await getButton(page, 'Store setup').click();
  await getButton(page, 'Delete store').click();
  await getButton(page.getByRole('dialog'), 'Delete store').click();

  await expect(page.getByText('Add your first store')).toBeVisible();
  expect(fs.readdirSync(mediaDirectory)).not.toContain(fileId);
});
