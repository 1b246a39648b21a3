const { uploadFloorPlan } = require('../uploadFloorPlan');

async function seedFloorPlans({ api, stores }) {
  for (const store of stores) {
    if (!store.floorPlanFileId) {
      await uploadFloorPlan(api, store);
    }
  }
}

module.exports = { seedFloorPlans };
