/**
 * Returns what a screen shows for a query result: the data of the current arguments or,
 * while that loads, of the previous ones. A 403 or 404 withdraws the data.
 */
export function getVisibleData({ currentData, data, error, isFetching }) {
  if (error?.status === 403 || error?.status === 404) {
    return undefined;
  }
  return currentData ?? (isFetching ? data : undefined);
}
