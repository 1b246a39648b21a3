import { hasExtraCells } from './readTable';
import { mapInSlices } from './timeSlicing';

const RECEIPT_FIELDS = [
  'receiptNo',
  'time',
  'timeOfDay',
  'register',
  'store',
  'total',
  'filter',
];

/**
 * Returns the cells of each record with the values that identify its receipt, which the server
 * needs to group lines:
 * - Some exports state them on a receipt's first line only.
 * - In a row with extra cells they may be shifted, and the rest of its receipt would be stored
 *   with a partial total.
 */
export function completeReceiptCells(table, fields) {
  const numberIndex = fields.indexOf('receiptNo');
  const isReceiptColumn = fields.map(field => RECEIPT_FIELDS.includes(field));
  let previousCells;

  const isContinuation = cells =>
    Boolean(cells[numberIndex]) &&
    cells[numberIndex] === previousCells?.[numberIndex] &&
    fields.some(
      (field, index) =>
        (field === 'time' || field === 'total') && !cells[index],
    );

  function completeShiftedCells(cells, recordIndex) {
    const extraCellCount = cells.length - fields.length;
    const numbers = cells.slice(numberIndex, numberIndex + extraCellCount + 1);
    const adjacentCells = [
      previousCells,
      table.records[recordIndex + 1]?.cells,
    ].find(
      other =>
        other &&
        !hasExtraCells(table, other) &&
        numbers.includes(other[numberIndex]),
    );
    return adjacentCells
      ? cells.map((cell, index) =>
          isReceiptColumn[index] ? adjacentCells[index] : cell,
        )
      : cells;
  }

  return mapInSlices(table.records, ({ cells }, recordIndex) => {
    if (hasExtraCells(table, cells)) {
      return completeShiftedCells(cells, recordIndex);
    }
    previousCells = isContinuation(cells)
      ? isReceiptColumn.map(
          (isShared, index) =>
            cells[index] || (isShared ? previousCells[index] : ''),
        )
      : cells;
    return previousCells;
  });
}
