import Big from 'big.js';
import { multiplyDecimals, parseNumber } from './numbers';

const CLOCK_DURATION = /^(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d+)?)$/;
const UNIT_DURATION =
  /^(?:([\d.,]+) ?h ?)?(?:([\d.,]+) ?m(?:ins?)? ?)?(?:([\d.,]+) ?s(?:e[ckg]s?)?)?$/i;
const SECONDS_PER_PART = [3600, 60, 1];

/**
 * Converts "1:35", "0:01:35", "1m 35s" or a bare number of `unitSeconds` to seconds.
 * @returns {string | null} Null if `text` is not a duration in the number format `format`.
 */
export function parseDuration(text, format, unitSeconds = 1) {
  const match = CLOCK_DURATION.exec(text) ?? UNIT_DURATION.exec(text);
  if (!text || !match) {
    const number = parseNumber(text, format);
    return number && multiplyDecimals(number, unitSeconds);
  }
  const parts = match.slice(1).map(part => parseNumber(part ?? '0', format));
  if (parts.includes(null)) {
    return null;
  }
  return parts
    .map((part, index) => new Big(part).times(SECONDS_PER_PART[index]))
    .reduce((sum, seconds) => sum.plus(seconds))
    .toFixed();
}
