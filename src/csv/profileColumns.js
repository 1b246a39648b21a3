import { isDate, isFormattedDate, splitDateTime } from './dates';
import { parseDuration } from './durations';
import { isNumber, NUMBER_FORMATS } from './numbers';
import { hasExtraCells } from './readTable';
import { getFraction } from './statistics';
import { isMissingValue } from './text';
import { parsePeriodStart } from './times';
import { mapInSlices } from './timeSlicing';

const SAMPLE_COUNT = 60;
// Low, so that a column with many bad cells is mapped and these are reported row by row.
const MIN_VALID_FRACTION = 0.3;

/**
 * @typedef {object} ColumnProfile
 * @property {number} index
 * @property {string} header
 * @property {string[]} values Sampled cells, without those that mark a missing value.
 * @property {boolean} hasDates Serial numbers and Unix times count.
 * @property {boolean} hasFormattedDates
 * @property {boolean} hasDatesWithTimes Midnight does not count.
 * @property {boolean} hasTimes
 * @property {boolean} hasNumbers
 * @property {boolean} hasDurations
 */

const isDuration = text =>
  NUMBER_FORMATS.some(format => parseDuration(text, format));

function hasTimeAfterMidnight(cell) {
  const parsed = parsePeriodStart(splitDateTime(cell).timeText);
  return parsed !== null && parsed.time !== '00:00:00';
}

/**
 * Describes each column's content from rows spread evenly over the file.
 * @returns {Promise<ColumnProfile[]>}
 */
export function profileColumns(table) {
  const step = Math.ceil(table.records.length / SAMPLE_COUNT);
  const sample = table.records.filter(
    ({ cells }, index) =>
      index === 0 ||
      ((index < SAMPLE_COUNT || index % step === 0) &&
        !hasExtraCells(table, cells)),
  );
  return mapInSlices(table.headers, (header, index) => {
    const values = sample
      .map(({ cells }) => cells[index] ?? '')
      .filter(cell => !isMissingValue(cell));
    const hasValues = predicate =>
      getFraction(values, predicate) >= MIN_VALID_FRACTION;
    const hasDates = hasValues(isDate);
    return {
      index,
      header,
      values,
      hasDates,
      hasFormattedDates: hasDates && hasValues(isFormattedDate),
      hasDatesWithTimes: hasDates && values.some(hasTimeAfterMidnight),
      hasTimes: hasValues(parsePeriodStart),
      hasNumbers: hasValues(isNumber),
      hasDurations: hasValues(isDuration),
    };
  });
}
