const { createRandom } = require('./createRandom');

function createTrafficRow({ startMs, visitorCount, dwellSeconds }) {
  return {
    periodStart: new Date(startMs).toISOString(),
    visitorsIn: visitorCount,
    ...(visitorCount > 0 && { avgDwellSec: Math.round(dwellSeconds) }),
  };
}

/** Returns a row for each of `areas` that has visitors in `bucket`. */
function generateAreaRows(profile, areas, bucket) {
  const random = createRandom(`areas ${profile.code} ${bucket.startMs}`);
  return areas
    .map(area => ({
      area: area.name,
      ...createTrafficRow({
        startMs: bucket.startMs,
        visitorCount: random.roundStochastically(
          bucket.visitorCount * area.trafficShare * random.getNoise(0.7),
        ),
        dwellSeconds: area.dwellSeconds * random.getNoise(0.3),
      }),
    }))
    .filter(row => row.visitorsIn > 0);
}

module.exports = { createTrafficRow, generateAreaRows };
