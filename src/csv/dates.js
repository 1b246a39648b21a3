import deburr from 'lodash/deburr';
import { normalizeWidth } from './text';
import { padTwoDigits } from './times';

const MAX_DATE_LENGTH = 60;
const TIME_START =
  /(\d)T(?=\d)|,? (?:(?:at|um|à|a las|-) )?(?=\d{1,2}(?::\d| ?h| ?uhr| ?[ap]\.? ?m\b))/i;
const COMPACT_DATE_TIME = /^(20\d{6}) ?(\d{4}|\d{6})$/;
const SERIAL_DATE_TIME = /^(\d{5})[.,](\d+)$/;
const UNIX_TIME = /^(\d{10})(?:\d{3}|\.\d+)?$/;
const NUMERIC_DATE =
  /^(?:[a-zà-ÿ]{2,10}\.?,? )?(\d{1,4})([-/.]) ?(\d{1,2})[-/.] ?(\d{1,4})\.?$/i;
const COMPACT_DATE = /^(20\d{2})(\d{2})(\d{2})$/;
// English, German, French and Spanish.
const MONTH_NAMES = [
  /^(jan(uary?|v|vier|ner)?|ene(ro)?)$/,
  /^(feb(r|ruary?|rero)?|fev(r|rier)?)$/,
  /^(mar(ch|z|s|zo)?|mrz|maerz)$/,
  /^a[pvb]r(il)?$/,
  /^ma(y|i|yo)$/,
  /^(jun(e|i|io)?|juin)$/,
  /^(jul(y|i|io)?|juil(l|let)?)$/,
  /^(aug(ust)?|aout?|ago(sto)?)$/,
  /^sep(t|tember|tembre|tiembre)?$/,
  /^o[ck]t(ober|obre|ubre)?$/,
  /^nov(ember|embre|iembre)?$/,
  /^(de[cz](ember|embre)?|dic(iembre)?)$/,
];
const SECONDS_PER_DAY = 86400;
const UNIX_EPOCH_SERIAL = 25569;

function toIsoDate(yearText, month, day) {
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const date = new Date(Date.UTC(year, month - 1, day));
  return year.length === 4 &&
    day.length <= 2 &&
    date.getUTCMonth() === month - 1
    ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`
    : null;
}

function formatUnixTime(seconds) {
  return new Date(seconds * 1000).toISOString();
}

function parseYearFirst(text) {
  const compactMatch = COMPACT_DATE.exec(text);
  if (compactMatch) {
    return toIsoDate(...compactMatch.slice(1));
  }
  const [, year, separator, month, day] = NUMERIC_DATE.exec(text) ?? [];
  return year?.length === 4 || separator === '-'
    ? toIsoDate(year, month, day)
    : null;
}

function parseDayFirst(text) {
  const [, day, , month, year] = NUMERIC_DATE.exec(text) ?? [];
  return year ? toIsoDate(year, month, day) : null;
}

function parseMonthFirst(text) {
  const [, month, , day, year] = NUMERIC_DATE.exec(text) ?? [];
  return year ? toIsoDate(year, Number(month), day) : null;
}

function parseMonthName(text) {
  // The last name counts, because "mar." is also Tuesday in French and Spanish.
  const month = (
    deburr(text)
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  )
    .map(word => MONTH_NAMES.findIndex(name => name.test(word)) + 1)
    .findLast(Boolean);
  const numbers = text.match(/\d+/g);
  if (!month || numbers?.length !== 2) {
    return null;
  }
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return toIsoDate(year, month, day);
}

function parseSerial(text) {
  return /^[3-7]\d{4}$/.test(text)
    ? formatUnixTime((text - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY).slice(0, 10)
    : null;
}

const DATE_PARSERS = {
  yearFirst: parseYearFirst,
  dayFirst: parseDayFirst,
  monthFirst: parseMonthFirst,
  monthName: parseMonthName,
  serial: parseSerial,
};

export const DATE_FORMATS = Object.keys(DATE_PARSERS);

/** Splits a cell into the inputs of `parseDate` and `parseTime`. `timeText` may be empty. */
export function splitDateTime(cell) {
  if (cell.length > MAX_DATE_LENGTH) {
    return { dateText: '', timeText: '' };
  }
  const text = normalizeWidth(cell)
    .replace(/\s{2,}/g, ' ')
    .replace(COMPACT_DATE_TIME, '$1T$2')
    .replace(UNIX_TIME, (_, seconds) => formatUnixTime(seconds))
    .replace(SERIAL_DATE_TIME, (_, days, fraction) => {
      const seconds = Math.round(`${days}.${fraction}` * SECONDS_PER_DAY);
      const time = formatUnixTime(seconds).slice(11, 19);
      return `${Math.floor(seconds / SECONDS_PER_DAY)}T${time}`;
    });
  const match = TIME_START.exec(text);
  if (!match) {
    return { dateText: text, timeText: '' };
  }
  return {
    dateText: text.slice(0, match.index) + (match[1] ?? ''),
    timeText: text.slice(match.index + match[0].length),
  };
}

/** @returns {string | null} YYYY-MM-DD, or null if `dateText` is not a date in `format`. */
export function parseDate(dateText, format) {
  return DATE_PARSERS[format](dateText);
}

/** Tells whether `cell` starts with a date in any format. Serial numbers and Unix times count. */
export function isDate(cell) {
  const { dateText } = splitDateTime(cell);
  return DATE_FORMATS.some(format => parseDate(dateText, format));
}

/** Tells whether `cell` is a date that could not also be a number. */
export function isFormattedDate(cell) {
  return !/^\d*[.,]?\d*$/.test(cell) && isDate(cell);
}
