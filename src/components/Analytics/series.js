import isEqual from 'lodash/isEqual';
import { getWholePeriod } from '@/utils/dateRanges';
import { getYear } from '@/utils/dates';

/**
 * Returns a trend's current points, each with its `comparison` point. That is null for a bucket
 * without a counterpart (30 March against February), whose date the API repeats.
 */
export function pairPoints({ current, comparison }) {
  return current.points.map((point, index) => {
    const comparisonPoint = comparison.points[index];
    const isRepeated =
      index > 0 && comparisonPoint.date <= comparison.points[index - 1].endDate;
    return { ...point, comparison: isRepeated ? null : comparisonPoint };
  });
}

/** Names a bucket: "2026", "March 2026", or its dates when it is neither a year nor a month. */
export function formatBucket({ date, endDate }, format) {
  const dates = { from: date, to: endDate };
  if (isEqual(dates, getWholePeriod(date, 'year'))) {
    return String(getYear(date));
  }
  return isEqual(dates, getWholePeriod(date, 'month'))
    ? format.date(date, 'monthYear')
    : format.dateRange(dates);
}

/** `unit` is `percent` or `points`. */
export function getPointChange(point, unit) {
  return unit === 'points' ? point.changePoints : point.changePercent;
}
