import deburr from 'lodash/deburr';

function normalizeText(text) {
  return deburr(text).replaceAll('_', ' ').toLowerCase();
}

/** Keeps the items whose text has every word of `searchText`, ignoring case and accents. */
export function filterBySearch(items, searchText, getText) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeText(getText(item));
    return words.every(word => text.includes(word));
  });
}
