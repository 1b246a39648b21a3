import findLastIndex from 'lodash/findLastIndex';
import max from 'lodash/max';
import min from 'lodash/min';
import round from 'lodash/round';
import times from 'lodash/times';
import { heatScale } from '@/theme';

const STEP_COUNT = heatScale.length;
/** Removes the binary rounding error of a multiple of 0.1. */
const BOUND_DIGIT_COUNT = 10;

/** Returns the number of which all bounds are multiples: 1 for a step of 4.3, 50 for one of 430. */
function getRoundingUnit(stepSize) {
  const magnitude = 10 ** Math.floor(Math.log10(stepSize || 1));
  return magnitude > 1 ? magnitude / 2 : magnitude;
}

/**
 * Divides the span of `values` (nulls are ignored) into six equal steps with round `bounds`.
 * `getColors(value)` gives a step's `backgroundColor`, and the `color` key of text on it.
 */
export function createHeatScale(values, { startsAtZero = true } = {}) {
  const lowestValue = startsAtZero ? 0 : (min(values) ?? 0);
  const highestValue = max(values) ?? 0;
  const unit = getRoundingUnit((highestValue - lowestValue) / STEP_COUNT);
  const minimum = Math.floor(lowestValue / unit) * unit;
  const stepSize =
    Math.max(1, Math.ceil((highestValue - minimum) / STEP_COUNT / unit)) * unit;
  const bounds = times(STEP_COUNT + 1, index =>
    round(minimum + index * stepSize, BOUND_DIGIT_COUNT),
  );

  function getColors(value) {
    const index = findLastIndex(
      bounds,
      bound => bound <= value,
      STEP_COUNT - 1,
    );
    return {
      backgroundColor: heatScale[index],
      color: index === STEP_COUNT - 1 ? 'onNavy' : 'text',
    };
  }

  return { bounds, getColors };
}
