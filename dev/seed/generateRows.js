const { getLocalDate, listDates } = require('./dates');
const { listAreas } = require('./generator/areaModel');
const { generateBuckets } = require('./generator/generateBuckets');
const {
  createLineRows,
  createTotalRow,
  generateReceipts,
} = require('./generator/receipts');
const {
  createTrafficRow,
  generateAreaRows,
} = require('./generator/trafficRows');

function isInBuckets(buckets, time) {
  const timeMs = Date.parse(time);
  return buckets.some(
    ({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs,
  );
}

/**
 * Returns a store's import rows of one local date as `{ traffic, pos }`, in time order. The
 * same arguments always give the same rows.
 *
 * `from` and `to` keep only the 15-minute buckets that end in (from, to]. Without `hasDetails`
 * there are no areas and no line items, and the store's totals stay the same.
 */
function generateDayRows(
  profile,
  date,
  { from = -Infinity, to = Infinity, hasDetails = true } = {},
) {
  const areas = listAreas(profile.name, date);
  const dayBuckets = generateBuckets(profile, date);
  const buckets = dayBuckets.filter(({ endMs }) => from < endMs && endMs <= to);
  const receipts = generateReceipts(profile, date, areas, dayBuckets).filter(
    ({ time }) => isInBuckets(buckets, time),
  );

  if (!hasDetails) {
    return {
      traffic: buckets.map(createTrafficRow),
      pos: receipts.map(createTotalRow),
    };
  }
  return {
    traffic: buckets.flatMap(bucket => [
      createTrafficRow(bucket),
      ...generateAreaRows(profile, areas, bucket),
    ]),
    pos: receipts.flatMap(createLineRows),
  };
}

/** Returns the rows of the buckets that end in (from, to], two Dates, across local dates. */
function generateRows(profile, from, to) {
  const days = listDates(
    getLocalDate(from, profile.timeZone),
    getLocalDate(to, profile.timeZone),
  ).map(date => generateDayRows(profile, date, { from, to }));
  return {
    traffic: days.flatMap(day => day.traffic),
    pos: days.flatMap(day => day.pos),
  };
}

module.exports = { generateDayRows, generateRows };
