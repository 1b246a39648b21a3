import isNil from 'lodash/isNil';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import round from 'lodash/round';

export const MISSING_VALUE = '—';

// Hermes on iOS ignores `notation` and `signDisplay`, and the platforms round differently,
// so abbreviations, signs and rounding are done here.
const COMPACT_UNITS = [
  { key: 'units.billions', divisor: 1e9 },
  { key: 'units.millions', divisor: 1e6 },
  { key: 'units.thousands', divisor: 1e3 },
];

function roundAwayFromZero(value, digitCount) {
  // Adding 0 turns -0 into 0.
  return Math.sign(value) * round(Math.abs(value), digitCount) + 0;
}

/** Returns the number formatters of `locale`. Each gives "—" for a missing value. */
export function createNumberFormats(locale, t) {
  const getNumberFormat = memoize(
    options => new Intl.NumberFormat(locale, options),
    JSON.stringify,
  );

  function formatDecimal(
    value,
    { currency, minDigitCount = 0, maxDigitCount = minDigitCount },
  ) {
    return getNumberFormat({
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: minDigitCount,
      maximumFractionDigits: maxDigitCount,
    }).format(roundAwayFromZero(value, maxDigitCount));
  }

  const formats = {
    number: (value, maxDigitCount = 0) =>
      formatDecimal(value, { maxDigitCount }),
    percent: value =>
      t('units.percent', { value: formatDecimal(value, { minDigitCount: 1 }) }),
    points: value =>
      t('units.points', { value: formatDecimal(value, { minDigitCount: 1 }) }),
    /** With the currency's own decimals. */
    money: (value, currency) =>
      getNumberFormat({ style: 'currency', currency }).format(value),
    wholeMoney: (value, currency) => formatDecimal(value, { currency }),
    /** "12.5k", or "€12.5k" with a currency. */
    compact(value, currency) {
      const unit = COMPACT_UNITS.find(
        ({ divisor }) => Math.abs(value) >= divisor,
      );
      const scaledValue = value / (unit?.divisor ?? 1);
      const text = formatDecimal(scaledValue, { currency, maxDigitCount: 1 });
      return unit
        ? text.replace(/\d(.*\d)?/, digits => t(unit.key, { value: digits }))
        : text;
    },
    /** "0.5 MB" or "182 MB". */
    fileSize: byteCount =>
      t('units.megabytes', {
        value: formats.number(byteCount / 1e6, byteCount < 1e7 ? 1 : 0),
      }),
    /** "36s", "1m 07s" or "2h 05m". */
    duration(durationSec) {
      const secondCount = Math.round(durationSec);
      const minuteCount = Math.floor(secondCount / 60);
      const padRemainder = count => String(count % 60).padStart(2, '0');
      if (minuteCount >= 60) {
        return t('units.hoursMinutes', {
          hours: Math.floor(minuteCount / 60),
          minutes: padRemainder(minuteCount),
        });
      }
      return minuteCount > 0
        ? t('units.minutesSeconds', {
            minutes: minuteCount,
            seconds: padRemainder(secondCount),
          })
        : t('units.seconds', { seconds: secondCount });
    },
    /** Prefixes the sign to `formatMagnitude(|value|)`. */
    signed(value, formatMagnitude) {
      const sign = { 1: '+', 0: '', '-1': '−' }[Math.sign(value)];
      return sign + formatMagnitude(Math.abs(value));
    },
    /** Formats a value of `metric`, a key of the API's `Totals`. */
    metric(value, metric, currency) {
      switch (metric) {
        case 'sales':
          return Math.abs(value) < 1000
            ? formats.money(value, currency)
            : formats.wholeMoney(value, currency);
        case 'avgBasket':
          return formats.money(value, currency);
        case 'conversion':
          return formats.percent(value);
        case 'avgDwellSec':
          return formats.duration(value);
        default:
          return formats.number(value);
      }
    },
    /** The short form of `metric` for chart axes. */
    compactMetric(value, metric, currency) {
      switch (metric) {
        case 'sales':
        case 'avgBasket':
          return formats.compact(value, currency);
        case 'conversion':
          return t('units.percent', { value: formats.number(value, 1) });
        case 'avgDwellSec':
          return formats.duration(value);
        default:
          return formats.compact(value);
      }
    },
  };

  return mapValues(
    formats,
    format =>
      (value, ...options) =>
        isNil(value) ? MISSING_VALUE : format(value, ...options),
  );
}
