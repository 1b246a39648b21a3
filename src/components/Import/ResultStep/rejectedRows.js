import sortedIndexBy from 'lodash/sortedIndexBy';
import { findSourceColumn } from '@/csv/convertRows';
import { getColumnName } from '@/csv/messages';
import { mapInSlices } from '@/csv/timeSlicing';

/**
 * @typedef {object} RejectionContext
 * @property {Function} t
 * @property {string} storeName
 * @property {{table: object, fields: string[], rows: object[]}} [source] The file and the job's
 *   rows. A job from the history has none.
 */

function describeReason({ code, params: { otherRow } }, { t, storeName }) {
  const key = code === 'duplicateReceipt' && !otherRow ? 'storedReceipt' : code;
  return t([`import.reasons.${key}`, 'import.reasons.unknown'], {
    store: storeName,
    otherRow,
  });
}

function describeColumn({ index, params: { field } }, { t, source }) {
  if (!field) {
    return '';
  }
  const columnIndex = source
    ? findSourceColumn(source.fields, source.rows[index], field)
    : -1;
  return columnIndex >= 0
    ? getColumnName(t, source.table, columnIndex)
    : t(`import.fields.${field}`);
}

/** @param {RejectionContext} context */
export function describeRowError(error, context) {
  return {
    row: error.row,
    column: describeColumn(error, context),
    value: error.params.value ?? '',
    reason: describeReason(error, context),
  };
}

/**
 * Returns the cells of the export. With a `source` it repeats each row of the file, so that the
 * user can correct the export and import it.
 * @param {RejectionContext} context
 */
export async function listExportRows(errors, context) {
  const { t, source } = context;
  const getSourceCells = rowNumber => {
    const { records } = source.table;
    return records[sortedIndexBy(records, { rowNumber }, 'rowNumber')].cells;
  };
  const rows = await mapInSlices(errors, error => {
    const { row, column, value, reason } = describeRowError(error, context);
    return [row, column, reason, ...(source ? getSourceCells(row) : [value])];
  });
  const header = [
    t('import.columns.row'),
    t('import.result.column'),
    t('import.result.reason'),
    ...(source?.table.headers ?? [t('import.result.value')]),
  ];
  return [header].concat(rows);
}
