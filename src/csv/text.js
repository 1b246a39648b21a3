import deburr from 'lodash/deburr';
import words from 'lodash/words';

const NON_ASCII = /[^ -~]/;
const MISSING_VALUE = /^(|-+|#?n\/?a|nan|null|none|undefined)$/i;

/** Tells whether `cell` is empty or a marker for a missing value, such as "n/a". */
export function isMissingValue(cell) {
  return MISSING_VALUE.test(cell);
}

/** Replaces full-width characters and no-break spaces with their plain forms. */
export function normalizeWidth(text) {
  return NON_ASCII.test(text) ? text.normalize('NFKC') : text;
}

/** Composes accents and collapses white space, so that equal-looking names are equal. */
export function normalizeText(text) {
  const composedText = NON_ASCII.test(text) ? text.normalize('NFC') : text;
  return composedText.replace(/[\s\0]+/g, ' ').trim();
}

/** Returns the key under which store names and area names match. */
export function toNameKey(name) {
  // Upper case first folds "ß" to "ss".
  return normalizeText(normalizeWidth(name)).toUpperCase().toLowerCase();
}

/** Splits `text` into lower-case words without accents: "Reçu_No" gives ["recu", "no"]. */
export function splitWords(text) {
  return words(deburr(normalizeWidth(text))).map(word => word.toLowerCase());
}

/** Returns the key under which headers and keywords match: "Reçu_No" gives "recuno". */
export function toKeyword(text) {
  return splitWords(text).join('');
}
