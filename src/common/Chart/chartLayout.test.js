import fc from 'fast-check';
import { createChartLayout } from './chartLayout';

const arbitraryOptions = fc.record({
  width: fc.integer({ min: 280, max: 1400 }),
  pointCount: fc.integer({ min: 1, max: 3653 }),
  maxValue: fc
    .tuple(fc.nat(999), fc.nat(8))
    .map(([digits, exponent]) => (digits / 100) * 10 ** exponent),
});

function assertForAnyLayout(assertLayout) {
  fc.assert(
    fc.property(arbitraryOptions, options => {
      assertLayout(
        createChartLayout({
          ...options,
          height: 300,
          axisHeight: 26,
          formatTick: String,
        }),
        options,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
}

test('the value axis spans zero to the highest value', () => {
  assertForAnyLayout(({ ticks }, { maxValue }) => {
    expect(ticks[0]).toBe(0);
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(maxValue);
  });
});

test('there are at most six grid lines', () => {
  assertForAnyLayout(({ ticks }) =>
    expect(ticks.length).toBeLessThanOrEqual(6),
  );
});

test('a touch on a point selects that point', () => {
  assertForAnyLayout(({ getIndex, getX, pointCount }) => {
    const indexes = [0, Math.floor(pointCount / 2), pointCount - 1];

    expect(indexes.map(index => getIndex(getX(index)))).toEqual(indexes);
  });
});

test('a drag beyond the chart stops at its first and last points', () => {
  assertForAnyLayout(({ getIndex, pointCount, width }) => {
    expect([getIndex(-50), getIndex(width + 50)]).toEqual([0, pointCount - 1]);
  });
});
