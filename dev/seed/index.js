const { seedAreas } = require('./seedAreas');
const { seedClips } = require('./seedClips');
const { seedEvents } = require('./seedEvents');
const { seedFloorPlans } = require('./seedFloorPlans');
const { seedMembers } = require('./seedMembers');
const { seedOrganisation } = require('./seedOrganisation');
const { seedOlderRecords, seedRecentRecords } = require('./seedRecords');
const { seedStoreGroups } = require('./seedStoreGroups');
const { seedStores } = require('./seedStores');
const { startLiveFeed } = require('./startLiveFeed');

/** The steps run in this order at every start, so each creates only what is missing. */
const SEED_STEPS = [
  seedMembers,
  seedFloorPlans,
  seedAreas,
  seedStoreGroups,
  seedRecentRecords,
  seedClips,
  startLiveFeed,
  seedEvents,
];

/**
 * Loads the demo chain through the API. A failed step does not prevent the later ones.
 * `onUsable` is called when only the older history remains to be loaded.
 */
async function loadDemo({ onUsable, ...options }) {
  const api = await seedOrganisation(options.apiUrl);
  const stores = await seedStores(api);
  const context = { ...options, api, stores, loadedUntil: new Date() };
  for (const runStep of SEED_STEPS) {
    try {
      await runStep(context);
    } catch (error) {
      options.signal.throwIfAborted();
      console.error(`Demo step ${runStep.name} failed: ${error.message}`);
    }
  }
  onUsable();
  await seedOlderRecords(context);
}

module.exports = { loadDemo };
