const { seedOrganisation } = require('./seedOrganisation');
const { seedStores } = require('./seedStores');

/** The steps run in this order at every start, so each creates only what is missing. */
const SEED_STEPS = [
  // One step a line.
];

/** Loads the demo chain through the API. */
async function loadDemo(options) {
  const api = await seedOrganisation(options.apiUrl);
  const stores = await seedStores(api);
  const context = { ...options, api, stores, loadedUntil: new Date() };
  for (const runStep of SEED_STEPS) {
    await runStep(context);
  }
}

module.exports = { loadDemo };
