const { differenceBy } = require('lodash');
const SAMPLE_AREAS = require('../samples/floor-plan-areas.json');

async function seedAreas({ api, stores }) {
  for (const store of stores) {
    const areasPath = `/stores/${store.id}/areas`;
    const { items: existingAreas } = await api.get(areasPath);
    for (const area of differenceBy(SAMPLE_AREAS, existingAreas, 'name')) {
      await api.post(areasPath, area);
    }
  }
}

module.exports = { seedAreas };
