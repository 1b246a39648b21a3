import memoize from 'lodash/memoize';
import { parseDate, splitDateTime } from './dates';
import { DATE_FIELD_BY_KIND } from './fields';
import { normalizeWidth } from './text';
import { isPossiblePeriod, parsePeriodStart, parseTime } from './times';

const PERIOD_SAMPLE_COUNT = 200;
const HEADER_OFFSET = /(?:utc|gmt)(?:[+-]\d{1,2}(?::?\d{2})?)?(?![a-z])/i;

function hasPeriods(table, getTimeText) {
  const texts = table.records
    .slice(0, PERIOD_SAMPLE_COUNT)
    .map(({ cells }) => getTimeText(cells))
    .filter(text => parsePeriodStart(text));
  return texts.length > 0 && texts.every(isPossiblePeriod);
}

/** Returns the offset that a header such as "Time (UTC)" states, or an empty string. */
function getHeaderOffset(header) {
  const zone = HEADER_OFFSET.exec(header)?.[0];
  return (zone && parseTime(`00:00 ${zone}`)?.offset) ?? '';
}

/**
 * Returns a function that joins a row's date and time cells into ISO 8601 text, or returns null
 * if either is invalid.
 */
export function createTimestampReader(table, { kind, fields, formats }) {
  const dateIndex = fields.indexOf(DATE_FIELD_BY_KIND[kind]);
  const timeIndex = fields.indexOf('timeOfDay');
  const hasTimeColumn = timeIndex >= 0;
  const splitCells = cells => {
    const parts = splitDateTime(cells[dateIndex] ?? '');
    return hasTimeColumn
      ? { ...parts, timeText: normalizeWidth(cells[timeIndex] ?? '') }
      : parts;
  };

  const isPeriodColumn = hasPeriods(table, cells =>
    /\dT\d/.test(cells[dateIndex]) && !hasTimeColumn
      ? ''
      : splitCells(cells).timeText,
  );
  const readTime = memoize(isPeriodColumn ? parsePeriodStart : parseTime);
  const readDate = memoize(text => parseDate(text, formats[dateIndex]));
  const headerOffset = getHeaderOffset(
    [dateIndex, timeIndex].map(index => table.headers[index]).join(' '),
  );

  return cells => {
    const { dateText, timeText } = splitCells(cells);
    const date = readDate(dateText);
    if (!timeText && !hasTimeColumn) {
      return date;
    }
    const parsedTime = readTime(timeText);
    return (
      date &&
      parsedTime &&
      `${date}T${parsedTime.time}${parsedTime.offset || headerOffset}`
    );
  };
}
