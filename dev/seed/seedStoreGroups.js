const GROUP_NAMES_BY_LOCATION_TYPE = {
  shoppingCentre: 'Shopping centres',
  cityCentre: 'City centre',
  travel: 'Travel',
};

/** Creates a group per location type, unless the chain has groups already. */
async function seedStoreGroups({ api, stores }) {
  const { items: groups } = await api.get('/store-groups');
  if (groups.length > 0) {
    return;
  }
  for (const [locationType, name] of Object.entries(
    GROUP_NAMES_BY_LOCATION_TYPE,
  )) {
    const storeIds = stores
      .filter(store => store.profile.locationType === locationType)
      .map(store => store.id);
    await api.post('/store-groups', { name, storeIds });
  }
}

module.exports = { seedStoreGroups };
