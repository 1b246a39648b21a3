const { DEMO_STORES } = require('./demoStores');

/** Creates the missing demo stores, and returns all of them, each with its `profile`. */
async function seedStores(api) {
  const { items: existingStores } = await api.get('/stores');
  const stores = [];
  for (const profile of DEMO_STORES) {
    const { name, timeZone, currency, openingHours } = profile;
    const store =
      existingStores.find(existingStore => existingStore.name === name) ??
      (await api.post('/stores', { name, timeZone, currency, openingHours }));
    stores.push({ ...store, profile });
  }
  return stores;
}

module.exports = { seedStores };
