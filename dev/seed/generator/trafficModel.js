const { range, sum, sumBy } = require('lodash');

const GROWTH_BASE_YEAR = 2027;
const BUCKETS_PER_HOUR = 4;

/** Traffic in the middle of each month, from January, relative to the year's mean. */
const MONTH_FACTORS = [
  0.95, 0.86, 0.95, 1, 1.01, 0.94, 0.9, 0.89, 0.98, 1.03, 1.1, 1.3,
];

/** `weekdayFactors` starts on Sunday. A peak is `[hour, widthInHours, height]`. */
const LOCATION_TYPES = {
  shoppingCentre: {
    weekdayFactors: [0.78, 0.88, 0.86, 0.92, 0.98, 1.13, 1.45],
    weekdayPeaks: [
      [12.3, 2, 0.7],
      [17.4, 1.7, 1],
    ],
    weekendPeaks: [[14.3, 3, 1]],
  },
  cityCentre: {
    weekdayFactors: [0.72, 0.9, 0.92, 0.96, 1.03, 1.15, 1.32],
    weekdayPeaks: [
      [12.7, 1.7, 1],
      [17, 1.6, 0.9],
    ],
    weekendPeaks: [[13.3, 2.9, 1]],
  },
  travel: {
    weekdayFactors: [0.86, 1.02, 0.96, 0.98, 1.05, 1.2, 0.93],
    weekdayPeaks: [
      [8.3, 1.2, 0.6],
      [13, 6, 0.5],
      [17.6, 1.6, 0.8],
    ],
    weekendPeaks: [
      [13, 6, 0.6],
      [14.5, 3, 0.6],
    ],
  },
};

function getSeasonFactor(day) {
  const position = day.month() + day.date() / day.daysInMonth() - 0.5;
  const monthIndex = Math.floor(position);
  const fraction = position - monthIndex;
  return (
    MONTH_FACTORS.at(monthIndex) * (1 - fraction) +
    MONTH_FACTORS[(monthIndex + 1) % 12] * fraction
  );
}

/** Returns the mean visitor count of `day`, a moment, before noise and events. */
function getExpectedVisitors(profile, day) {
  const yearOffset = day.year() - GROWTH_BASE_YEAR + day.dayOfYear() / 365;
  return (
    profile.dailyVisitors *
    (1 + profile.yearlyGrowth) ** yearOffset *
    getSeasonFactor(day) *
    LOCATION_TYPES[profile.locationType].weekdayFactors[day.day()]
  );
}

/** Returns the share of a day's visitors in each bucket from `openTime`, a moment. */
function getBucketShares(profile, openTime, bucketCount) {
  const { weekdayPeaks, weekendPeaks } = LOCATION_TYPES[profile.locationType];
  const peaks = openTime.isoWeekday() > 5 ? weekendPeaks : weekdayPeaks;
  const weights = range(bucketCount).map(index => {
    const hour = openTime.hour() + (index + 0.5) / BUCKETS_PER_HOUR;
    return sumBy(
      peaks,
      ([peakHour, width, height]) =>
        height * Math.exp(-0.5 * ((hour - peakHour) / width) ** 2),
    );
  });
  const totalWeight = sum(weights);
  return weights.map(weight => weight / totalWeight);
}

module.exports = { getBucketShares, getExpectedVisitors };
