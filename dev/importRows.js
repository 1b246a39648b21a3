const { setTimeout: sleep } = require('node:timers/promises');
const { mapValues } = require('lodash');

const POLL_INTERVAL_MS = 500;

/** Runs an import job to its end, and throws unless it accepted every row. */
async function importRows(
  api,
  { storeId, kind, rows, fileName = `${kind}.csv` },
) {
  let job = await api.post('/imports', {
    storeId,
    kind,
    fileName,
    rows: rows.map((cells, index) => ({
      ...mapValues(cells, String),
      row: index + 2,
    })),
  });
  while (job.status !== 'done' && job.status !== 'failed') {
    await sleep(POLL_INTERVAL_MS);
    job = await api.get(`/imports/${job.id}`);
  }
  if (job.accepted !== rows.length) {
    throw new Error(
      `Import of ${fileName} accepted ${job.accepted} of ${rows.length} rows: ${JSON.stringify(job.errors?.[0])}`,
    );
  }
  return job;
}

module.exports = { importRows };
