import fc from 'fast-check';
import { heatScale } from '@/theme';
import { createHeatScale } from './heatScale';

test('the bounds are round numbers from zero', () => {
  expect(createHeatScale([318, null, 2601]).bounds).toEqual([
    0, 450, 900, 1350, 1800, 2250, 2700,
  ]);
});

test('the bounds can start at the lowest value', () => {
  expect(createHeatScale([63, 483], { startsAtZero: false }).bounds).toEqual([
    60, 135, 210, 285, 360, 435, 510,
  ]);
});

test('values that are all zero get the lowest step', () => {
  expect(createHeatScale([0, 0]).getColors(0).backgroundColor).toBe(
    heatScale[0],
  );
});

test('text on the highest step is white', () => {
  expect(createHeatScale([60]).getColors(60).color).toBe('onNavy');
});

test('every value lies within the bounds of its step', () => {
  const arbitraryValues = fc.array(
    fc.nat(10_000_000).map(hundredths => hundredths / 100),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(arbitraryValues, fc.boolean(), (values, startsAtZero) => {
      const { bounds, getColors } = createHeatScale(values, { startsAtZero });
      for (const value of values) {
        const index = heatScale.indexOf(getColors(value).backgroundColor);
        expect(value).toBeGreaterThanOrEqual(bounds[index]);
        expect(value).toBeLessThanOrEqual(bounds[index + 1]);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
