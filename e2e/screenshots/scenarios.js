const datasets = require('./datasets');
const { getScreenPath } = require('./screens');

const hasData = screen => !screen.isDialog && !screen.isStatic;
const isSignedIn = screen => !getScreenPath(screen)[0].isSignedOut;

/**
 * `seedDataset` creates the data, and `includesScreen` selects the screens. `openingNetwork` is the
 * network condition while a screen opens, and `loadedNetwork` the one after it has loaded.
 */
const SCENARIOS = [
  { name: 'loaded' },
  { name: 'german', locale: 'de-DE' },
  { name: 'french', locale: 'fr-FR', sizeNames: ['phone'] },
  { name: 'spanish', locale: 'es-ES', sizeNames: ['phone'] },
  { name: 'loading', openingNetwork: 'stalled', includesScreen: hasData },
  { name: 'failed', openingNetwork: 'failing', includesScreen: hasData },
  {
    name: 'offline',
    loadedNetwork: 'offline',
    includesScreen: screen => !screen.isDialog,
  },
  { name: 'empty', seedDataset: datasets.seedEmpty, includesScreen: hasData },
  {
    name: 'empty-store',
    seedDataset: datasets.seedEmptyStore,
    includesScreen: hasData,
  },
  {
    name: 'one-store',
    seedDataset: datasets.seedOneStore,
    includesScreen: hasData,
  },
  {
    name: 'long-values',
    seedDataset: datasets.seedLongValues,
    includesScreen: isSignedIn,
  },
  {
    name: 'many-stores',
    seedDataset: datasets.seedManyStores,
    includesScreen: screen =>
      isSignedIn(screen) &&
      !getScreenPath(screen).some(({ name }) => name === 'dashboard'),
  },
].map(scenario => ({
  seedDataset: datasets.seedDemo,
  locale: 'en-GB',
  openingNetwork: 'online',
  sizeNames: ['tablet', 'portrait', 'phone'],
  includesScreen: () => true,
  ...scenario,
}));

module.exports = { SCENARIOS };
