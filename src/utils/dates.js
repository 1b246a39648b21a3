import moment from 'moment-timezone';

// A date is a `YYYY-MM-DD` string. Arithmetic runs in UTC, so the device's zone never matters.
export const DATE_FORMAT = 'YYYY-MM-DD';
export const MIN_YEAR = 2000;
export const MAX_YEAR = 2100;

/** Returns the date in `timeZone` at `instant`. */
export function getLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

/** `unit` is a moment unit. A day that the target month lacks becomes its last day. */
export function addToDate(date, amount, unit = 'day') {
  return moment.utc(date).add(amount, unit).format(DATE_FORMAT);
}

export function getStartOf(date, unit) {
  return moment.utc(date).startOf(unit).format(DATE_FORMAT);
}

export function getEndOf(date, unit) {
  return moment.utc(date).endOf(unit).format(DATE_FORMAT);
}

export function getYear(date) {
  return moment.utc(date).year();
}

/** Returns 0 (Sunday) to 6. */
export function getWeekday(date) {
  return moment.utc(date).day();
}

/** Counts the dates of a range, including both ends. */
export function countDays({ from, to }) {
  return moment.utc(to).diff(moment.utc(from), 'days') + 1;
}

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
