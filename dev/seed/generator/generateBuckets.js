const moment = require('moment-timezone');
const { listEventOccurrences } = require('../demoEvents');
const { createRandom } = require('./createRandom');
const { getBucketShares, getExpectedVisitors } = require('./trafficModel');

const BUCKET_MS = 15 * 60 * 1000;
const NO_EVENT = { trafficFactor: 1, conversionFactor: 1 };

function findOpeningPeriod({ openingHours, timeZone }, date) {
  const hours = openingHours.find(
    ({ weekday }) => weekday === moment.utc(date).day(),
  );
  if (!hours) {
    return null;
  }
  return {
    openTime: moment.tz(`${date}T${hours.open}`, timeZone),
    closeTime: moment
      .tz(`${date}T${hours.close}`, timeZone)
      .add(hours.close <= hours.open ? 1 : 0, 'days'),
  };
}

/** Queues lower conversion: by about a fifth in a bucket with 6% of an average day's visitors. */
function getQueueFactor(profile, expectedVisitorCount) {
  return Math.max(
    0.7,
    1.25 - (7.5 * expectedVisitorCount) / profile.dailyVisitors,
  );
}

/** Returns the whole-store counts of each 15-minute bucket in which the store is open on `date`. */
function generateBuckets(profile, date) {
  const period = findOpeningPeriod(profile, date);
  if (!period) {
    return [];
  }
  const { openTime, closeTime } = period;
  const random = createRandom(`buckets ${profile.code} ${date}`);
  // All stores share one noise factor, as they would share the weather.
  const chainNoise = createRandom(date).getNoise(0.08);
  const dayVisitors =
    getExpectedVisitors(profile, openTime) * chainNoise * random.getNoise(0.08);
  const conversionRate = profile.conversionRate * random.getNoise(0.08);
  const events = listEventOccurrences(openTime.year()).filter(event =>
    event.storeNames.includes(profile.name),
  );
  const shares = getBucketShares(
    profile,
    openTime,
    closeTime.diff(openTime) / BUCKET_MS,
  );

  return shares.map((share, index) => {
    const startMs = openTime.valueOf() + index * BUCKET_MS;
    const { trafficFactor, conversionFactor } =
      events.find(event => event.startMs <= startMs && startMs < event.endMs) ??
      NO_EVENT;
    const visitorCount = random.roundStochastically(
      dayVisitors * share * trafficFactor * random.getNoise(0.3),
    );
    return {
      startMs,
      endMs: startMs + BUCKET_MS,
      visitorCount,
      dwellSeconds: profile.dwellSeconds * random.getNoise(0.3),
      receiptCount: random.roundStochastically(
        visitorCount *
          conversionRate *
          conversionFactor *
          getQueueFactor(profile, dayVisitors * share) *
          random.getNoise(0.4),
      ),
    };
  });
}

module.exports = { BUCKET_MS, generateBuckets };
