import isNil from 'lodash/isNil';
import partition from 'lodash/partition';

const collator = new Intl.Collator(undefined, { numeric: true });

function compareValues(first, second) {
  return typeof first === 'string'
    ? collator.compare(first, second)
    : first - second;
}

/** Returns `rows` ordered by `getValue`. Rows without a value come last in both directions. */
export function sortRows(rows, getValue, isDescending = false) {
  const [missingRows, presentRows] = partition(rows, row =>
    isNil(getValue(row)),
  );
  const sign = isDescending ? -1 : 1;
  presentRows.sort(
    (first, second) => sign * compareValues(getValue(first), getValue(second)),
  );
  return [...presentRows, ...missingRows];
}
