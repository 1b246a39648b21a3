import sortBy from 'lodash/sortBy';
import { DATE_FIELD_BY_KIND, FIELDS, FIELDS_BY_KIND } from './fields';
import { matchHeader, rankHeader } from './headerNames';
import { profileColumns } from './profileColumns';
import { refinePosFields } from './refinePosFields';
import { refineTrafficFields } from './refineTrafficFields';
import { toNameKey } from './text';
import { forEachInSlices, yieldToEventLoop } from './timeSlicing';

const CONTENT_CHECKS = {
  count: column => column.hasNumbers,
  decimal: column => column.hasNumbers,
  duration: column => column.hasDurations,
  text: column => !column.hasFormattedDates,
};

function findDateColumn(columns, field) {
  const candidates = columns.filter(
    column => column.hasFormattedDates || matchHeader(column.header, field),
  );
  return sortBy(candidates, [
    column => !column.hasDates,
    column => !matchHeader(column.header, field),
    column => !column.hasDatesWithTimes,
    column => rankHeader(column.header, field),
  ])[0];
}

function findTimeColumn(columns) {
  const candidates = columns.filter(
    ({ header, hasTimes, hasNumbers }) =>
      hasTimes &&
      (matchHeader(header, 'timeOfDay') ||
        (!hasNumbers && !matchHeader(header, 'avgDwellSec'))),
  );
  return sortBy(candidates, [
    column => !matchHeader(column.header, 'timeOfDay'),
    column => column.hasNumbers,
    column => rankHeader(column.header, 'timeOfDay'),
  ])[0];
}

function findNamedColumns(columns, field) {
  const hasExpectedContent = CONTENT_CHECKS[FIELDS[field].type];
  const candidates = columns.filter(
    column =>
      matchHeader(column.header, field) &&
      (column.values.length === 0 || hasExpectedContent(column)),
  );
  return sortBy(candidates, [
    column => column.values.length === 0,
    column => rankHeader(column.header, field),
    // Of "Store ID" and "Store name", only the second can match a store.
    column => column.hasNumbers,
  ]).slice(0, FIELDS[field].isRepeatable ? undefined : 1);
}

/**
 * Proposes a field for each column from its header and its content.
 * @param {import('./readTable').Table} table
 * @param {'traffic' | 'pos'} kind
 * @param {string[]} areaNames The areas of the selected store.
 * @returns {Promise<(string | null)[]>} Null for a column that is not imported.
 */
export async function proposeFields(table, kind, areaNames = []) {
  const columns = await profileColumns(table);
  const fields = columns.map(() => null);
  const getUnmappedColumns = () =>
    columns.filter(({ index }) => !fields[index]);

  const dateColumn = findDateColumn(columns, DATE_FIELD_BY_KIND[kind]);
  if (dateColumn) {
    fields[dateColumn.index] = DATE_FIELD_BY_KIND[kind];
  }
  const timeColumn = findTimeColumn(getUnmappedColumns());
  if (timeColumn && !dateColumn?.hasDatesWithTimes) {
    fields[timeColumn.index] = 'timeOfDay';
  }
  await forEachInSlices(
    FIELDS_BY_KIND[kind].filter(field => FIELDS[field].type in CONTENT_CHECKS),
    field =>
      findNamedColumns(getUnmappedColumns(), field).forEach(({ index }) => {
        fields[index] = field;
      }),
  );

  await yieldToEventLoop();
  const areaKeys = new Set(areaNames.map(toNameKey));
  const isAreaName = name => areaKeys.has(toNameKey(name));
  const refineFields = kind === 'pos' ? refinePosFields : refineTrafficFields;
  return refineFields(fields, { table, columns, isAreaName });
}
