import fc from 'fast-check';
import { isRangeTooLong, moveRangeToYear, resolveRange } from './dateRanges';
import { addToDate, countDays, getYear } from './dates';

const PROPERTY_OPTIONS = { seed: 1 };
const arbitraryDate = fc
  .nat(15000)
  .map(dayCount => addToDate('2000-01-01', dayCount));

test.each([
  ['last7Days', '2027-01-09', { from: '2027-01-02', to: '2027-01-08' }],
  ['lastMonth', '2024-03-31', { from: '2024-02-01', to: '2024-02-29' }],
  ['thisYear', '2027-01-09', { from: '2027-01-01', to: '2027-12-31' }],
])('%s on %s is %j', (preset, today, expected) => {
  expect(resolveRange({ preset }, today)).toEqual(expected);
});

test('last28Days has 28 days on any date', () => {
  fc.assert(
    fc.property(arbitraryDate, today => {
      expect(countDays(resolveRange({ preset: 'last28Days' }, today))).toBe(28);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a whole February stays whole in a leap year', () => {
  expect(
    moveRangeToYear({ from: '2025-02-01', to: '2025-02-28' }, 2024),
  ).toEqual({ from: '2024-02-01', to: '2024-02-29' });
});

test('a moved range is a valid range that ends in the selected year', () => {
  fc.assert(
    fc.property(
      arbitraryDate,
      fc.nat(800),
      fc.integer({ min: 2003, max: 2100 }),
      (from, dayCount, year) => {
        const moved = moveRangeToYear(
          { from, to: addToDate(from, dayCount) },
          year,
        );

        expect(getYear(moved.to)).toBe(year);
        expect(countDays(moved)).toBeGreaterThan(0);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['2024-12-31', false],
  ['2025-01-01', true],
])('a range from 2015-01-01 to %s is too long: %s', (to, expected) => {
  expect(isRangeTooLong({ from: '2015-01-01', to })).toBe(expected);
});
