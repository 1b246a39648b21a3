import fc from 'fast-check';

const PLAN_SIZE = 1_000_000;
const MIN_AREA_SIZE = 20_000;

const spanArbitrary = fc
  .integer({ min: MIN_AREA_SIZE, max: PLAN_SIZE })
  .chain(length => fc.tuple(fc.nat(PLAN_SIZE - length), fc.constant(length)))
  .map(span => span.map(value => value / PLAN_SIZE));

/** Any rectangle that the server accepts. */
export const rectArbitrary = fc
  .tuple(spanArbitrary, spanArbitrary)
  .map(([[x, w], [y, h]]) => ({ x, y, w, h }));

/** Uniform numbers from `min` to `max`; `fc.double` concentrates near zero. */
export function createNumberArbitrary(min, max) {
  return fc.nat(PLAN_SIZE).map(step => min + ((max - min) * step) / PLAN_SIZE);
}

/** The server's rule, which compares in millionths of the plan. */
export function isValidRect({ x, y, w, h }) {
  const scale = fraction => Math.round(fraction * PLAN_SIZE);
  return (
    scale(Math.min(w, h)) >= MIN_AREA_SIZE &&
    scale(Math.min(x, y)) >= 0 &&
    scale(Math.max(x + w, y + h)) <= PLAN_SIZE
  );
}

/** Checks `predicate` against seeded samples of `arbitraries`. */
export function assertProperty(arbitraries, predicate) {
  fc.assert(fc.property(...arbitraries, predicate), { seed: 5, numRuns: 300 });
}
