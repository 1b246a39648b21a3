import maxBy from 'lodash/maxBy';

/** Returns the most frequent element of `values`, the first on a tie. */
export function findMode(values) {
  const counts = new Map();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return maxBy([...counts.keys()], value => counts.get(value));
}

/** Returns the fraction of `values` that satisfy `predicate`, or 0 for no values. */
export function getFraction(values, predicate) {
  return values.filter(value => predicate(value)).length / (values.length || 1);
}
