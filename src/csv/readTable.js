import max from 'lodash/max';
import times from 'lodash/times';
import { CsvError } from './CsvError';
import { isDate, isFormattedDate } from './dates';
import { decodeText } from './decodeText';
import { isKnownHeader } from './headerNames';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from './limits';
import { isNumber } from './numbers';
import { parseRecords } from './parseRecords';
import { findMode, getFraction } from './statistics';
import { normalizeText } from './text';
import { mapInSlices } from './timeSlicing';

const HEADER_SEARCH_COUNT = 30;
const WIDTH_SAMPLE_COUNT = 200;
const BINARY_SAMPLE_LENGTH = 2048;
const MAX_CONTROL_CHARACTER_FRACTION = 0.05;

/**
 * @typedef {object} Table
 * @property {string[]} headers One per column; empty strings in a file without a header row.
 * @property {import('./parseRecords').CsvRecord[]} records The data rows.
 * @property {string} delimiter
 * @property {number} maxCellCount The cell count of a regular row, trailing separators included.
 */

function isBinary(text) {
  const fraction = getFraction(
    text.slice(0, BINARY_SAMPLE_LENGTH).split(''),
    character => character < ' ' && !'\t\n\r'.includes(character),
  );
  return fraction > MAX_CONTROL_CHARACTER_FRACTION;
}

const countFilledCells = ({ cells }) => cells.filter(Boolean).length;
const getFilledWidth = ({ cells }) => cells.findLastIndex(Boolean) + 1;

function isDataRecord({ cells }) {
  const dateIndex = cells.findIndex(isDate);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && isNumber(cell))
  );
}

/** Returns 0 for a record that cannot be the header. Title rows score less, being narrower. */
function scoreHeader(record, isAboveData) {
  const { cells } = record;
  if (cells.length < 2 || cells.some(isFormattedDate)) {
    return 0;
  }
  const knownCount = cells.filter(isKnownHeader).length;
  const filledCount = countFilledCells(record);
  const isText = filledCount >= 2 && !cells.some(isNumber);
  const isCandidate = isAboveData
    ? knownCount >= 1 || isText
    : knownCount >= 2 && isText;
  return isCandidate ? 2 * filledCount + knownCount : 0;
}

async function findHeaderIndex(records) {
  let isAboveData = true;
  const scores = await mapInSlices(records, record => {
    isAboveData &&= !isDataRecord(record);
    return scoreHeader(record, isAboveData);
  });
  return scores.indexOf(max(scores.filter(Boolean)));
}

function createTable(header, records, delimiter) {
  const sample = records.slice(0, WIDTH_SAMPLE_COUNT);
  const usualCellCount = findMode(sample.map(({ cells }) => cells.length));
  // A trailing column without a name counts only if most rows fill it.
  const columnCount = header
    ? Math.max(
        getFilledWidth(header),
        Math.min(header.cells.length, findMode(sample.map(getFilledWidth))),
      )
    : usualCellCount;
  return {
    headers: times(columnCount, index =>
      normalizeText(header?.cells[index] ?? ''),
    ),
    records,
    delimiter,
    maxCellCount: Math.max(header?.cells.length ?? 0, usualCellCount),
  };
}

/** Tells whether `cells` may be shifted, typically by an unquoted separator. */
export function hasExtraCells(table, cells) {
  return (
    cells.length > table.maxCellCount ||
    getFilledWidth({ cells }) > table.headers.length
  );
}

/** @throws {CsvError} If a file of `byteCount` bytes is too large to read. */
export function checkFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new CsvError('fileTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
}

/**
 * Reads a CSV file, skipping title rows and empty rows.
 * @param {Uint8Array} bytes
 * @returns {Promise<Table>}
 * @throws {CsvError}
 */
export async function readTable(bytes) {
  checkFileSize(bytes.length);
  const text = await decodeText(bytes);
  if (!/[^\s,;"]/.test(text)) {
    throw new CsvError('emptyFile');
  }
  if (isBinary(text)) {
    throw new CsvError('binaryFile');
  }
  const { delimiter, records } = await parseRecords(
    text,
    MAX_ROW_COUNT + HEADER_SEARCH_COUNT,
  );
  const firstRecords = records.slice(0, HEADER_SEARCH_COUNT);
  if (firstRecords.some(record => getFilledWidth(record) > MAX_COLUMN_COUNT)) {
    throw new CsvError('tooManyColumns', { limit: MAX_COLUMN_COUNT });
  }
  const tableIndex = firstRecords.findIndex(
    record => countFilledCells(record) >= 2,
  );
  if (tableIndex < 0) {
    throw new CsvError('noTable');
  }

  const headerIndex = await findHeaderIndex(firstRecords);
  const header = records[headerIndex];
  const dataRecords = records.slice(header ? headerIndex + 1 : tableIndex);
  if (dataRecords.length === 0) {
    throw new CsvError('noDataRows');
  }
  if (dataRecords.length > MAX_ROW_COUNT) {
    throw new CsvError('tooManyRows', { limit: MAX_ROW_COUNT });
  }
  return createTable(header, dataRecords, delimiter);
}
