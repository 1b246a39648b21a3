import fc from 'fast-check';
import { parseDuration } from './durations';
import { multiplyDecimals, NUMBER_FORMATS, parseNumber } from './numbers';

test.each([
  ['3.0', 'decimalPoint', '3'],
  ['007', 'decimalPoint', '7'],
  ['.5', 'decimalPoint', '0.5'],
  ['$1,250.00', 'decimalPoint', '1250'],
  ['-$18.50', 'decimalPoint', '-18.5'],
  ['$-18.50', 'decimalPoint', '-18.5'],
  ['($18.50)', 'decimalPoint', '-18.5'],
  ["CHF 1'234.50", 'decimalPoint', '1234.5'],
  ['₹1,23,456.75', 'decimalPoint', '123456.75'],
  ['4.5e-01', 'decimalPoint', '0.45'],
  ['１２', 'decimalPoint', '12'],
  ['1\u202f234,50\u00a0€', 'decimalComma', '1234.5'],
  ['−100,00', 'decimalComma', '-100'],
  ['100,00- EUR', 'decimalComma', '-100'],
])('parseNumber reads %s in %s as %s', (text, format, expected) => {
  expect(parseNumber(text, format)).toBe(expected);
});

test.each([
  '',
  '-',
  '€',
  '1,5',
  '0,125',
  '1.2k',
  '12%',
  'ca. 12',
  '1 2',
  '--5',
  '0x10',
  '5 CR',
  '1e999',
])('parseNumber refuses "%s" with a decimal point', text => {
  expect(parseNumber(text, 'decimalPoint')).toBeNull();
});

test.each([
  ['en-US', 'USD', 'decimalPoint'],
  ['en-IN', 'INR', 'decimalPoint'],
  ['de-CH', 'CHF', 'decimalPoint'],
  ['de-DE', 'EUR', 'decimalComma'],
  ['fr-FR', 'EUR', 'decimalComma'],
  ['es-ES', 'EUR', 'decimalComma'],
  ['sv-SE', 'SEK', 'decimalComma'],
])('parseNumber inverts the %s currency format', (locale, currency, format) => {
  const formatter = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
  });

  fc.assert(
    fc.property(fc.integer(), cents => {
      expect(parseNumber(formatter.format(cents / 100), format)).toBe(
        String(cents / 100),
      );
    }),
    { seed: 1 },
  );
});

test('parseNumber returns a plain decimal or null for any text', () => {
  const texts = fc.string({
    unit: fc.constantFrom(...'0123.,-+()e €'),
    maxLength: 7,
  });

  fc.assert(
    fc.property(texts, fc.constantFrom(...NUMBER_FORMATS), (text, format) => {
      expect(parseNumber(text, format) ?? '0').toMatch(/^-?\d+(\.\d+)?$/);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('multiplyDecimals is exact', () => {
  expect(multiplyDecimals('1.1', '3')).toBe('3.3');
});

test.each([
  ['1:35', '95'],
  ['1:01:35.5', '3695.5'],
  ['1m 35s', '95'],
  ['1.5 min', '90'],
  ['95.5', '95.5'],
  ['1:75', null],
  ['', null],
])('parseDuration reads "%s" as %s', (text, expected) => {
  expect(parseDuration(text, 'decimalPoint')).toBe(expected);
});
