const fs = require('node:fs/promises');
const { SAMPLE_PLAN_PATH, uploadFloorPlan } = require('../dev/uploadFloorPlan');
const { getButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const LIVING = {
  name: 'Living',
  type: 'department',
  rect: { x: 0.1, y: 0.2, w: 0.5, h: 0.6 },
};
const CANDLES = {
  name: 'Candle table',
  type: 'display',
  rect: { x: 0.25, y: 0.4, w: 0.2, h: 0.2 },
};
const WINDOW_SIZES = [
  { width: 800, height: 1280 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1280, height: 800 },
];

function getPlanImage(page) {
  return page.getByRole('img', { name: 'Floor plan of Harbor Mall' });
}

async function createStoreWithPlan({ api, createStore }, areas, imageBytes) {
  const store = await createStore();
  await uploadFloorPlan(api, store, imageBytes);
  for (const area of areas) {
    await api.post(`/stores/${store.id}/areas`, area);
  }
  return store;
}

async function openStoreScreen(page, ...buttonNames) {
  for (const name of [/Harbor Mall/, ...buttonNames]) {
    await getButton(page, name).click();
  }
}

/** Drags between two `[x, y]` points in fractions of the plan. */
async function dragOnPlan(page, from, to) {
  const box = await getPlanImage(page).boundingBox();
  const movePointer = ([x, y]) =>
    page.mouse.move(box.x + x * box.width, box.y + y * box.height, {
      steps: 5,
    });
  await movePointer(from);
  await page.mouse.down();
  await movePointer(to);
  await page.mouse.up();
}

async function expectSavedRect(page, { api }, store, [x, y, w, h]) {
  await getButton(page, 'Save').click();
  await expect(page.getByText('Areas saved')).toBeVisible();
  const { items } = await api.get(`/stores/${store.id}/areas`);
  expect(items[0].rect).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    w: expect.closeTo(w),
    h: expect.closeTo(h),
  });
}

/** Returns the largest distance in pixels between `overlay` and `rect` of the undistorted image. */
async function measureOverlayError(page, overlay, rect, aspectRatio) {
  const plan = await getPlanImage(page).boundingBox();
  const box = await overlay.boundingBox();
  const errors = [
    plan.height - plan.width / aspectRatio,
    box.x - (plan.x + rect.x * plan.width),
    box.y - (plan.y + rect.y * plan.height),
    box.width - rect.w * plan.width,
    box.height - rect.h * plan.height,
    Math.max(0, plan.x + plan.width - page.viewportSize().width),
  ];
  return Math.max(...errors.map(Math.abs));
}

test('acceptance check 4: an area drawn on an uploaded plan is listed in the heat map', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await organisation.createStore();
  await openApp();
  await openStoreScreen(page, 'Store setup');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await fileChooser).setFiles(SAMPLE_PLAN_PATH);
  await expect(page.getByText('1600 × 1000 pixels')).toBeVisible();
  await getButton(page, 'Edit areas').click();
  await page.getByRole('radio', { name: 'Draw area' }).click();

  await dragOnPlan(page, [0.35, 0.3], [0.45, 0.65]);
  await page.getByLabel('Name', { exact: true }).fill('Aisle 1');
  await expectSavedRect(page, organisation, store, [0.35, 0.3, 0.1, 0.35]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Heat map').click();

  await expect(page.getByRole('radio', { name: /^Aisle 1/ })).toBeVisible();
});

test('an area is moved and resized on a zoomed plan', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await createStoreWithPlan(organisation, [CANDLES]);
  await openApp();
  await openStoreScreen(page, 'Heat map', 'Edit areas', 'Zoom in');
  await getButton(page, 'Zoom out').click({ trial: true });

  await dragOnPlan(page, [0.35, 0.5], [0.5, 0.4]);
  await dragOnPlan(page, [0.6, 0.5], [0.7, 0.7]);

  await expectSavedRect(page, organisation, store, [0.4, 0.3, 0.3, 0.4]);
});

test('tapping a display inside a department shows its figures', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await createStoreWithPlan(organisation, [CANDLES, LIVING]);
  const time = '2024-03-01T10:00';
  await organisation.importRows(store.id, 'traffic', [
    { periodStart: time, area: LIVING.name, visitorsIn: '300' },
    {
      periodStart: time,
      area: CANDLES.name,
      visitorsIn: '40',
      avgDwellSec: '96',
    },
  ]);
  await organisation.importRows(store.id, 'pos', [
    { time, area: CANDLES.name, receiptNo: '1', total: '9.90' },
  ]);
  await openApp();
  await openStoreScreen(page, 'Heat map', 'Show latest data');

  await getButton(page, 'Candle table, 40').click();

  await expect(
    page.getByRole('complementary', { name: CANDLES.name }),
  ).toContainText(/40.*1m 36s.*2\.5%/);
});

test('the dashboard’s area table is exported', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await createStoreWithPlan(organisation, [LIVING]);
  await organisation.importRows(store.id, 'traffic', [
    { periodStart: '2024-03-01T10:00', area: LIVING.name, visitorsIn: '1300' },
  ]);
  await openApp();
  await openStoreScreen(page, /Show latest day/);
  const download = page.waitForEvent('download');

  await getButton(page, 'Export CSV').click();

  expect(await fs.readFile(await (await download).path(), 'utf8')).toContain(
    'Harbor Mall,2024-03-01,Living,Department,1300,,,',
  );
});

for (const [shape, width, height] of [
  ['wide', 900, 300],
  ['tall', 300, 750],
  ['square', 500, 500],
]) {
  test(`overlays stay on a ${shape} plan at every window size`, async ({
    page,
    organisation,
    openApp,
  }) => {
    const imageBytes = await page.screenshot({
      clip: { x: 0, y: 0, width, height },
    });
    await createStoreWithPlan(organisation, [LIVING], imageBytes);
    async function expectAlignedOverlay(overlay) {
      for (const windowSize of WINDOW_SIZES) {
        await page.setViewportSize(windowSize);
        // Waits until the layout is stable.
        await overlay.scrollIntoViewIfNeeded();
        await expect
          .poll(() =>
            measureOverlayError(page, overlay, LIVING.rect, width / height),
          )
          .toBeLessThan(1);
      }
    }
    await openApp();

    await openStoreScreen(page, 'Heat map');
    await expectAlignedOverlay(page.getByTestId(/^heat-fill-/));
    await getButton(page, 'Edit areas').click();
    await expectAlignedOverlay(page.getByTestId('area-outline'));
    await page.getByRole('radio', { name: 'Living, Department' }).click();
    await expectAlignedOverlay(page.getByTestId('selection-frame'));
  });
}
