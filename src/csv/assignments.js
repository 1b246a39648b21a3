import groupBy from 'lodash/groupBy';
import { findColumns } from './fields';
import { isExcludedStatus } from './statuses';
import { toNameKey } from './text';
import { forEachInSlices, mapInSlices } from './timeSlicing';

/** The target of an area value whose rows are imported without an area. */
export const NO_AREA = '';

/**
 * @typedef {object} Assignment What happens to the rows that have `value` in a column.
 * @property {'store' | 'area' | 'filter'} field
 * @property {number} columnIndex
 * @property {string} value
 * @property {number} rowCount
 * @property {string | boolean | null} target For a store: its id, or null to leave the rows out.
 *   For an area: its name, `NO_AREA`, or null to have the rows rejected. For a filter: whether
 *   the rows are imported.
 * @property {boolean} needsReview Whether the user should see the proposed target.
 */

/** Lists the columns whose values are assigned, each with a getter for a converted row. */
export function listAssignedColumns(fields) {
  const areaIndex = fields.findIndex(
    field => field === 'area' || field === 'areaVisitors',
  );
  const nameColumns = [
    {
      field: 'store',
      columnIndex: fields.indexOf('store'),
      getValue: row => row.store ?? '',
    },
    { field: 'area', columnIndex: areaIndex, getValue: row => row.area ?? '' },
  ].filter(column => column.columnIndex >= 0);
  const filterColumns = findColumns(fields, 'filter').map(
    (columnIndex, position) => ({
      field: 'filter',
      columnIndex,
      getValue: row => row.filterValues[position],
    }),
  );
  return [...nameColumns, ...filterColumns];
}

async function countValues(rows, getValue) {
  const counts = new Map();
  await forEachInSlices(rows, row => {
    const value = getValue(row);
    counts.set(value, (counts.get(value) ?? 0) + 1);
  });
  return counts;
}

function createStoreProposer({ stores, selectedStoreId, values }) {
  const storesByKey = new Map(
    Object.entries(groupBy(stores, store => toNameKey(store.name))),
  );
  const hasOneName = values.filter(Boolean).length <= 1;
  return value => {
    const matches = storesByKey.get(toNameKey(value)) ?? [];
    const fallbackId = hasOneName ? selectedStoreId : null;
    const target = matches.length === 1 ? matches[0].id : fallbackId;
    return { target, needsReview: !hasOneName || target !== selectedStoreId };
  };
}

function createAreaProposer({ areaNames }) {
  const namesByKey = new Map(areaNames.map(name => [toNameKey(name), name]));
  return value => {
    const target = value ? (namesByKey.get(toNameKey(value)) ?? null) : NO_AREA;
    return { target, needsReview: target === null };
  };
}

function createFilterProposer({ header, values }) {
  // Lightspeed repeats each sale's lines as a "Sale" row and as "Payment" rows.
  const hasSaleLines = values.includes('Sale Line');
  return value => {
    const isExcluded =
      isExcludedStatus(header, value) ||
      (hasSaleLines && value !== 'Sale Line');
    return {
      target: !isExcluded,
      needsReview: isExcluded || values.length > 1,
    };
  };
}

const PROPOSER_FACTORIES = {
  store: createStoreProposer,
  area: createAreaProposer,
  filter: createFilterProposer,
};

/**
 * Proposes a target for each distinct value of the store, area and filter columns.
 * @param {{stores: {id: string, name: string}[], selectedStoreId: string, areaNames: string[]}} context
 * @returns {Promise<Assignment[]>}
 */
export async function proposeAssignments(table, fields, rows, context) {
  const assignments = [];
  for (const { field, columnIndex, getValue } of listAssignedColumns(fields)) {
    const counts = await countValues(rows, getValue);
    const values = [...counts.keys()];
    const proposeTarget = PROPOSER_FACTORIES[field]({
      ...context,
      header: table.headers[columnIndex],
      values,
    });
    await forEachInSlices(values, value =>
      assignments.push({
        field,
        columnIndex,
        value,
        rowCount: counts.get(value),
        ...proposeTarget(value),
      }),
    );
  }
  return assignments;
}

export function getAssignmentKey({ field, columnIndex, value }) {
  return `${field}:${columnIndex}:${value}`;
}

/** Applies the targets of `savedAssignments` whose store or area still exists. */
export function restoreAssignments(
  assignments,
  savedAssignments,
  { stores, areaNames },
) {
  const validTargets = new Set([
    true,
    false,
    NO_AREA,
    ...areaNames,
    ...stores.map(store => store.id),
  ]);
  const savedTargets = new Map(
    savedAssignments
      .filter(({ target }) => validTargets.has(target))
      .map(saved => [getAssignmentKey(saved), saved.target]),
  );
  return mapInSlices(assignments, assignment => {
    const target = savedTargets.get(getAssignmentKey(assignment));
    return assignment.needsReview && target !== undefined
      ? { ...assignment, target }
      : assignment;
  });
}

/** Applies the user's choice from `targets`, which is keyed by `getAssignmentKey`. */
export function applyTarget(assignment, targets) {
  const key = getAssignmentKey(assignment);
  return key in targets ? { ...assignment, target: targets[key] } : assignment;
}
