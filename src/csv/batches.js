import chunk from 'lodash/chunk';
import { listAssignedColumns, NO_AREA } from './assignments';
import { forEachInSlices, mapInSlices } from './timeSlicing';

const ISO_DATE_LENGTH = 10;
const SERIALIZED_CHUNK_SIZE = 250;

/**
 * @typedef {object} Batch The rows of one import job.
 * @property {string} storeId
 * @property {object[]} rows
 */

function assignArea(row, target, kind) {
  if (!row.area || target === null) {
    return row;
  }
  if (target !== NO_AREA) {
    return { ...row, area: target };
  }
  // Without a sensor name, two values that both mean the whole store would have the same key.
  const sensor = kind === 'traffic' ? (row.sensor ?? row.area) : undefined;
  return { ...row, area: undefined, sensor };
}

/** Makes a receipt number unique for a register that restarts its numbers. */
function prefixReceiptNo(row) {
  if (!row.receiptNo) {
    return row;
  }
  const parts = [
    row.time?.slice(0, ISO_DATE_LENGTH),
    row.register,
    row.receiptNo,
  ];
  return { ...row, receiptNo: parts.filter(Boolean).join('/') };
}

/**
 * Applies `assignments` to converted rows and splits them by store.
 * @param {import('./assignments').Assignment[]} assignments
 * @param {{kind: string, fields: string[], selectedStoreId: string, hasReceiptPrefix?: boolean}} options
 * @returns {Promise<Batch[]>}
 */
export async function createBatches(rows, assignments, options) {
  const { kind, fields, selectedStoreId, hasReceiptPrefix } = options;
  const columns = listAssignedColumns(fields);
  const targets = fields.map(() => new Map());
  await forEachInSlices(assignments, ({ columnIndex, value, target }) =>
    targets[columnIndex].set(value, target),
  );

  const rowsByStoreId = new Map();
  await forEachInSlices(rows, row => {
    const target = { store: selectedStoreId, area: null, filter: true };
    columns.forEach(({ field, columnIndex, getValue }) => {
      if (target.filter) {
        target[field] = targets[columnIndex].get(getValue(row));
      }
    });
    if (!target.store || !target.filter) {
      return;
    }
    if (!rowsByStoreId.has(target.store)) {
      rowsByStoreId.set(target.store, []);
    }
    const assignedRow = assignArea(row, target.area, kind);
    rowsByStoreId
      .get(target.store)
      .push(hasReceiptPrefix ? prefixReceiptNo(assignedRow) : assignedRow);
  });
  return [...rowsByStoreId].map(([storeId, storeRows]) => ({
    storeId,
    rows: storeRows,
  }));
}

/** Removes the properties that only the app uses, and names the sensor of a row that has none. */
export function toApiRow(row, sensorName) {
  return {
    ...row,
    sensor: row.sensor ?? sensorName,
    store: undefined,
    filterValues: undefined,
    countColumnIndex: undefined,
  };
}

/** Returns the JSON body of `POST /imports`, without one long `JSON.stringify` call. */
export async function serializeImport({ rows, sensorName, ...request }) {
  const parts = await mapInSlices(
    chunk(rows, SERIALIZED_CHUNK_SIZE),
    chunkRows =>
      JSON.stringify(chunkRows.map(row => toApiRow(row, sensorName))).slice(
        1,
        -1,
      ),
  );
  return `${JSON.stringify(request).slice(0, -1)},"rows":[${parts.join(',')}]}`;
}
