import partition from 'lodash/partition';
import { completeReceiptCells } from './completeReceiptCells';
import { createTimestampReader } from './createTimestampReader';
import { CsvError } from './CsvError';
import { parseDuration } from './durations';
import {
  DATE_FIELD_BY_KIND,
  FIELDS,
  findColumns,
  hasLineFields,
} from './fields';
import { MAX_ROW_COUNT } from './limits';
import { multiplyDecimals, parseNumber } from './numbers';
import { hasExtraCells } from './readTable';
import { isRefundType } from './statuses';
import { isMissingValue, normalizeText } from './text';
import { forEachInSlices } from './timeSlicing';

/**
 * @typedef {object} Mapping
 * @property {'traffic' | 'pos'} kind
 * @property {(string | null)[]} fields The field of each column.
 * @property {Object<number, string>} formats The format of each date or number column.
 */

const HEADER_FIELD_BY_COUNT_FIELD = {
  sensorVisitors: 'sensor',
  areaVisitors: 'area',
};
const API_FIELD_BY_FIELD = {
  sensorVisitors: 'visitorsIn',
  areaVisitors: 'visitorsIn',
  avgDwellMin: 'avgDwellSec',
  unitPrice: 'amount',
};
const CENTS_HEADER = /(^|[^a-z])cents|Cents|CENTS/;
// Spreadsheets save long numbers as 1.23457E+11, which would merge different receipts.
const ROUNDED_NUMBER = /^\d[.,]\d{1,5}E\+[1-9]\d$/;

/** Stores `value`, or else the unreadable `text` with the reason for rejecting the row. */
function setValue(row, field, value, text, errorCode) {
  row[field] = value ?? text;
  if (value === null && !row.parseError) {
    row.parseError = errorCode;
    row.parseErrorField = field;
  }
}

function createCellParser(field, format, header) {
  const { type } = FIELDS[field];
  if (type === 'text') {
    return normalizeText;
  }
  if (type === 'duration') {
    const unitSeconds = field === 'avgDwellMin' ? 60 : 1;
    return text =>
      isMissingValue(text) ? '' : parseDuration(text, format, unitSeconds);
  }
  const isInCents = type === 'decimal' && CENTS_HEADER.test(header);
  return text => {
    const number = parseNumber(text, format);
    return number && isInCents ? multiplyDecimals(number, '0.01') : number;
  };
}

function getUniqueHeader({ headers }, index) {
  const header = headers[index];
  return header && headers.indexOf(header) === index
    ? header
    : `${header} ${index + 1}`.trim();
}

/** Describes each mapped column apart from the date, time and filters, in a fixed order. */
function listValueColumns(table, { fields, formats }) {
  return Object.keys(FIELDS)
    .filter(
      field =>
        !['date', 'time'].includes(FIELDS[field].type) && field !== 'filter',
    )
    .flatMap(field =>
      findColumns(fields, field).map(index => ({
        index,
        apiField: API_FIELD_BY_FIELD[field] ?? field,
        name: getUniqueHeader(table, index),
        headerField: HEADER_FIELD_BY_COUNT_FIELD[field],
        parseCell: createCellParser(
          field,
          formats[index],
          table.headers[index],
        ),
      })),
    );
}

function readCell(row, cells, { index, apiField, parseCell }) {
  if (cells[index]) {
    setValue(
      row,
      apiField,
      parseCell(cells[index]),
      cells[index],
      'invalidNumber',
    );
  }
}

function completeLine(row, fields) {
  if (row.parseError) {
    return;
  }
  if (row.amount && fields.includes('unitPrice') && fields.includes('qty')) {
    setValue(row, 'qty', row.qty ?? null, '', 'missingValue');
    row.amount = multiplyDecimals(row.amount, row.qty || 1);
  }
  // Goods sold by weight or length are one item.
  if (/^\d+\./.test(row.qty)) {
    row.qty = '1';
  }
}

/** Returns a function that converts one record. A record with several counts gives a row each. */
function createRecordConverter(table, mapping) {
  const { kind, fields } = mapping;
  const dateField = DATE_FIELD_BY_KIND[kind];
  const timestampIndexes = [dateField, 'timeOfDay'].flatMap(field =>
    findColumns(fields, field),
  );
  const filterIndexes = findColumns(fields, 'filter');
  const readTimestamp = createTimestampReader(table, mapping);
  const columns = listValueColumns(table, mapping);
  const hasColumnPerCount = columns.some(column => column.headerField);
  const [countColumns, sharedColumns] = partition(
    columns,
    column => hasColumnPerCount && column.apiField === 'visitorsIn',
  );

  return (record, cells) => {
    const row = { row: record.rowNumber };
    if (hasExtraCells(table, record.cells)) {
      row.parseError = 'tooManyCells';
    }
    const timestampText = timestampIndexes
      .map(index => cells[index])
      .join(' ')
      .trim();
    if (timestampText) {
      setValue(
        row,
        dateField,
        readTimestamp(cells),
        timestampText,
        'invalidDate',
      );
    }
    sharedColumns.forEach(column => readCell(row, cells, column));
    if (ROUNDED_NUMBER.test(row.receiptNo)) {
      setValue(row, 'receiptNo', null, row.receiptNo, 'roundedReceiptNo');
    }
    completeLine(row, fields);
    if (filterIndexes.length > 0) {
      row.filterValues = filterIndexes.map(index =>
        normalizeText(cells[index] ?? ''),
      );
    }
    if (kind === 'pos' && row.filterValues?.some(isRefundType)) {
      row.parseError ??= 'refund';
    }
    if (!hasColumnPerCount) {
      return [row];
    }
    return countColumns
      .filter(column => cells[column.index])
      .map(column => {
        const countRow = { ...row, countColumnIndex: column.index };
        readCell(countRow, cells, column);
        if (column.headerField) {
          countRow[column.headerField] = column.name;
        }
        return countRow;
      });
  };
}

/**
 * Converts a table to the API's rows. A row that cannot be read is kept, with a `parseError`.
 * Rows may also have `store`, `filterValues` and `countColumnIndex`, which are never sent.
 * @param {import('./readTable').Table} table
 * @param {Mapping} mapping
 * @throws {CsvError} If a file with a column per sensor or area has too many counts.
 */
export async function convertRows(table, mapping) {
  const convertRecord = createRecordConverter(table, mapping);
  const completedCells = hasLineFields(mapping.fields)
    ? await completeReceiptCells(table, mapping.fields)
    : [];
  const rows = [];
  await forEachInSlices(table.records, (record, index) => {
    rows.push(...convertRecord(record, completedCells[index] ?? record.cells));
    if (rows.length > MAX_ROW_COUNT) {
      throw new CsvError('tooManyCounts', { limit: MAX_ROW_COUNT });
    }
  });
  return rows;
}

/** Returns the index of the column from which `apiField` of `row` was read, or -1. */
export function findSourceColumn(fields, row, apiField) {
  return apiField === 'visitorsIn' && 'countColumnIndex' in row
    ? row.countColumnIndex
    : fields.findIndex(
        field => field && (API_FIELD_BY_FIELD[field] ?? field) === apiField,
      );
}
