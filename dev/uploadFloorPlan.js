const fs = require('node:fs/promises');
const path = require('node:path');

const SAMPLE_PLAN_PATH = path.join(__dirname, 'samples', 'floor-plan.png');

/** Makes `imageBytes`, by default the sample plan, the floor plan of `store`. */
async function uploadFloorPlan(api, store, imageBytes) {
  const form = new FormData();
  form.append('kind', 'floorPlan');
  form.append('storeId', store.id);
  form.append(
    'file',
    new Blob([imageBytes ?? (await fs.readFile(SAMPLE_PLAN_PATH))]),
  );
  const { fileId } = await api.post('/files', form);
  await api.put(`/stores/${store.id}`, {
    name: store.name,
    timeZone: store.timeZone,
    currency: store.currency,
    openingHours: store.openingHours,
    floorPlanFileId: fileId,
  });
}

module.exports = { SAMPLE_PLAN_PATH, uploadFloorPlan };
