/** Returns the items of all pages that an infinite query has loaded. */
export function getPageItems(data) {
  return data?.pages.flatMap(page => page.items) ?? [];
}
