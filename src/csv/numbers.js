import Big from 'big.js';
import { normalizeWidth } from './text';

export const NUMBER_FORMATS = ['decimalPoint', 'decimalComma'];

const MAX_NUMBER_LENGTH = 40;
const PLAIN_INTEGER = /^(?:0|[1-9]\d*)$/;
const CURRENCY =
  '(?:[A-Z]{0,2}[$£¥\\u20a0-\\u20bf]|[A-Z]{3}|[Ee]uros?|[Kk]r\\.?|S?Fr\\.|zł|Kč)';
const CURRENCY_PREFIX = new RegExp(`^([-+(]?) ?${CURRENCY} ?`);
const CURRENCY_SUFFIX = new RegExp(` ?${CURRENCY}([-)]?)$`);
const NEGATIVE = /^(?:- ?(.+)|(.*\d)-|\((.+)\))$/;

function createNumberPattern(group, decimal) {
  const groupedInteger = `[1-9]\\d{0,2}(?:[${group} '’]\\d{3})+`;
  const lakhInteger = `[1-9]\\d?(?:[${group}]\\d{2})+[${group}]\\d{3}`;
  return new RegExp(
    `^(${groupedInteger}|${lakhInteger}|\\d*)(?:[${decimal}](\\d+))?(e[-+]?\\d{1,2})?$`,
    'i',
  );
}

const NUMBER_PATTERNS = {
  decimalPoint: createNumberPattern(',', '.'),
  decimalComma: createNumberPattern('.', ','),
};

/**
 * Converts cell text to an exact plain decimal: "(1.234,50 €)" in `decimalComma` gives "-1234.5".
 * @returns {string | null} Null if `text` is not a number in `format`.
 */
export function parseNumber(text, format) {
  if (text.length > MAX_NUMBER_LENGTH) {
    return null;
  }
  if (PLAIN_INTEGER.test(text)) {
    return text;
  }
  const signedText = normalizeWidth(text)
    .replace(/[−–]/g, '-')
    .replace(CURRENCY_PREFIX, '$1')
    .replace(CURRENCY_SUFFIX, '$1');
  const negatedText = NEGATIVE.exec(signedText)?.slice(1).find(Boolean);
  const [, integer, fraction, exponent = ''] =
    NUMBER_PATTERNS[format].exec(
      negatedText ?? signedText.replace(/^\+/, ''),
    ) ?? [];
  if (!integer && !fraction) {
    return null;
  }
  const sign = negatedText ? '-' : '';
  const digits = `0${integer.replace(/\D/g, '')}.${fraction ?? 0}`;
  return new Big(sign + digits + exponent).toFixed();
}

export function isNumber(text) {
  return NUMBER_FORMATS.some(format => parseNumber(text, format) !== null);
}

/** Multiplies two plain decimals exactly. */
export function multiplyDecimals(left, right) {
  return new Big(left).times(right).toFixed();
}
