import { addToDate, getEndOf, getStartOf, getYear } from './dates';

const MAX_RANGE_YEAR_COUNT = 10;

/** Returns the `{from, to}` of the month or year (`unit`) that contains `date`. */
export function getWholePeriod(date, unit) {
  return { from: getStartOf(date, unit), to: getEndOf(date, unit) };
}

function getCompletedDays(today, dayCount) {
  return { from: addToDate(today, -dayCount), to: addToDate(today, -1) };
}

const RANGE_GETTERS_BY_PRESET = {
  today: today => ({ from: today, to: today }),
  yesterday: today => getCompletedDays(today, 1),
  last7Days: today => getCompletedDays(today, 7),
  last28Days: today => getCompletedDays(today, 28),
  thisMonth: today => getWholePeriod(today, 'month'),
  lastMonth: today => getWholePeriod(addToDate(today, -1, 'month'), 'month'),
  thisYear: today => getWholePeriod(today, 'year'),
  lastYear: today => getWholePeriod(addToDate(today, -1, 'year'), 'year'),
};

export const RANGE_PRESETS = Object.keys(RANGE_GETTERS_BY_PRESET);

/** Returns the `{from, to}` of a range, which is either `{preset}` or `{from, to}`. */
export function resolveRange({ preset, from, to }, today) {
  return preset ? RANGE_GETTERS_BY_PRESET[preset](today) : { from, to };
}

/** Moves a range by whole years so that it ends in `year`. Whole months stay whole. */
export function moveRangeToYear({ from, to }, year) {
  const yearCount = year - getYear(to);
  const movedTo = addToDate(to, yearCount, 'year');
  const hasWholeMonths =
    from === getStartOf(from, 'month') && to === getEndOf(to, 'month');
  return {
    from: addToDate(from, yearCount, 'year'),
    to: hasWholeMonths ? getEndOf(movedTo, 'month') : movedTo,
  };
}

export function isRangeTooLong({ from, to }) {
  return to >= addToDate(from, MAX_RANGE_YEAR_COUNT, 'year');
}
