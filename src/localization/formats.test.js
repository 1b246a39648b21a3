import { createI18n } from './createI18n';
import { createDateFormats } from './dateFormats';
import { createNumberFormats } from './numberFormats';

function createFormats(locale) {
  const { t } = createI18n([locale]);
  return { ...createNumberFormats(locale, t), ...createDateFormats(locale, t) };
}

test.each([
  ['en-GB', 'number', [null], '—'],
  ['en-GB', 'number', [0], '0'],
  ['en-GB', 'percent', [13], '13.0%'],
  ['en-GB', 'percent', [12.25], '12.3%'],
  ['en-GB', 'money', [1.234, 'KWD'], 'KWD\u00a01.234'],
  ['de-DE', 'money', [1234.5, 'EUR'], '1.234,50\u00a0€'],
  ['en-GB', 'compact', [80000, 'EUR'], '€80k'],
  ['en-GB', 'compact', [1250000], '1.3M'],
  ['de-DE', 'compact', [12500000, 'EUR'], '12,5\u00a0Mio.\u00a0€'],
  ['fr-CH', 'compact', [12500, 'CHF'], '12.5\u00a0k\u00a0CHF'],
  ['de-DE', 'percent', [5.4], '5,4\u00a0%'],
  ['es-MX', 'money', [1234.5, 'MXN'], '$1,234.50'],
  ['fr-CA', 'clockTime', ['09:30'], '09 h 30'],
  ['en-GB', 'duration', [36], '36s'],
  ['en-GB', 'duration', [119.6], '2m 00s'],
  ['en-GB', 'duration', [7500], '2h 05m'],
  ['en-GB', 'metric', [14291.4, 'sales', 'EUR'], '€14,291'],
  ['en-GB', 'metric', [6.2, 'sales', 'EUR'], '€6.20'],
  ['en-GB', 'clockTime', ['09:00'], '09:00'],
  [
    'en-GB',
    'dateTime',
    ['2024-03-31T22:30:00Z', 'Europe/Berlin', 'medium'],
    '1 Apr 2024, 00:30',
  ],
  [
    'en-GB',
    'dateRange',
    [{ from: '2026-11-16', to: '2026-12-13' }],
    '16 Nov – 13 Dec 2026',
  ],
  [
    'en-GB',
    'dateRange',
    [{ from: '2026-12-28', to: '2027-01-03' }],
    '28 Dec 2026 – 3 Jan 2027',
  ],
])('in %s, %s(%j) is %s', (locale, name, formatArguments, expected) => {
  expect(createFormats(locale)[name](...formatArguments)).toBe(expected);
});

test.each([
  [2.5, '+2.5%'],
  [0, '0.0%'],
  [-2.3, '−2.3%'],
])('a change of %d is %s', (value, expected) => {
  const format = createFormats('en-GB');

  expect(format.signed(value, format.percent)).toBe(expected);
});
