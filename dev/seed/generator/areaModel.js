const AREAS = require('./areas.json');

const DAY_MS = 24 * 60 * 60 * 1000;

/** Areas with many visitors and few receipts, which the highTrafficLowConversion rule reports. */
const LOW_CONVERSION_AREAS = {
  'Harbor Mall': 'Aisle 4',
  'Riverside Park': 'Plants',
};
const LOW_CONVERSION_PARAMETERS = {
  trafficShare: 0.142,
  conversionFactor: 0.42,
};

/**
 * Areas whose dwell falls for four periods and then resets. The two entries of a period length
 * are half a cycle apart, so on any date the dwellDrop rule reports at least one of them.
 */
const DWELL_DECLINES = {
  'Harbor Mall': { areaName: 'Lighting', periodDays: 7, offsetPeriods: 0 },
  'Canal Street': { areaName: 'Candle table', periodDays: 7, offsetPeriods: 2 },
  'Riverside Park': { areaName: 'Bedroom', periodDays: 30, offsetPeriods: 0 },
  'Central Station': { areaName: 'Aisle 2', periodDays: 30, offsetPeriods: 2 },
};
const DWELL_FACTOR_PER_PERIOD = 0.77;
const PERIODS_PER_CYCLE = 4;

function getDwellFactor(storeName, areaName, date) {
  const decline = DWELL_DECLINES[storeName];
  if (decline?.areaName !== areaName) {
    return 1;
  }
  const periodCount =
    Date.parse(date) / DAY_MS / decline.periodDays + decline.offsetPeriods;
  const periodsSinceReset = periodCount % PERIODS_PER_CYCLE;
  return DWELL_FACTOR_PER_PERIOD ** (periodsSinceReset - PERIODS_PER_CYCLE / 2);
}

/** Returns the entries of areas.json with the parameters that apply to a store on `date`. */
function listAreas(storeName, date) {
  return AREAS.map(area => ({
    ...area,
    ...(LOW_CONVERSION_AREAS[storeName] === area.name &&
      LOW_CONVERSION_PARAMETERS),
    dwellSeconds:
      area.dwellSeconds * getDwellFactor(storeName, area.name, date),
  }));
}

module.exports = { listAreas };
