const { uploadSampleClip } = require('../uploadSampleClip');
const { waitForAll } = require('../waitForAll');
const { addDays, getLocalDate } = require('./dates');

/** A day's clips, newest first. */
const CLIP_CAMERAS = [
  'Checkouts',
  'Checkouts',
  'Service desk',
  'Checkouts',
  'Checkouts',
  'Service desk',
  'Checkouts',
];
/** How long each clip runs before the receipt that it covers. */
const LEAD_TIME_MS = 6000;

async function seedDay(api, storeId, date) {
  const { items: receipts } = await api.get('/transactions', {
    params: { storeId, from: date, to: date, limit: 1000 },
  });
  const cameras = CLIP_CAMERAS.slice(0, receipts.length);
  for (const [index, camera] of cameras.entries()) {
    const receipt =
      receipts[Math.floor((index * receipts.length) / cameras.length)];
    await uploadSampleClip(api, storeId, {
      camera,
      recordedAt: new Date(Date.parse(receipt.time) - LEAD_TIME_MS),
    });
  }
}

/** Gives each store clips of yesterday and today that cover some of its receipts. */
function seedClips({ api, stores, loadedUntil }) {
  return waitForAll(
    stores.map(async store => {
      const today = getLocalDate(loadedUntil, store.timeZone);
      const { dates: storedDates } = await api.get(
        `/stores/${store.id}/clip-index`,
      );
      for (const date of [today, addDays(today, -1)]) {
        if (!storedDates.includes(date)) {
          await seedDay(api, store.id, date);
        }
      }
    }),
  );
}

module.exports = { seedClips };
