import { scaleLinear } from 'd3-scale';
import clamp from 'lodash/clamp';
import range from 'lodash/range';

const MAX_GRID_LINE_COUNT = 6;
const TOP_MARGIN = 10;
const LABEL_GAP = 10;
/** Mean advance width of a caption-sized glyph. */
const GLYPH_WIDTH = 7.5;

function getValueTicks(maxValue) {
  // A domain of at least 4 keeps the ticks of a count whole.
  const domain = [0, Math.max(maxValue, 4)];
  return [5, 4, 3, 2]
    .map(tickCount =>
      scaleLinear().domain(domain).nice(tickCount).ticks(tickCount),
    )
    .find(
      ticks => ticks.length <= MAX_GRID_LINE_COUNT && ticks.at(-1) >= maxValue,
    );
}

export function estimateLabelWidth(labels) {
  const lines = labels.flatMap(label => label.split('\n'));
  return (
    Math.max(0, ...lines.map(line => line.length)) * GLYPH_WIDTH + LABEL_GAP
  );
}

/**
 * Lays out a chart of `pointCount` equal slots over a value axis that starts at zero.
 * `getX(index)` is a slot's centre, `getY(value)` a value's height and `getIndex(x)` the slot at x.
 */
export function createChartLayout({
  width,
  height,
  pointCount,
  maxValue,
  formatTick,
  axisHeight,
  axisWidth,
}) {
  const ticks = getValueTicks(maxValue);
  const left = axisWidth ?? estimateLabelWidth(ticks.map(formatTick));
  const bottom = height - axisHeight;
  const slotWidth = (width - left) / Math.max(pointCount, 1);

  return {
    width,
    height,
    left,
    bottom,
    top: TOP_MARGIN,
    ticks,
    slotWidth,
    pointCount,
    getX: index => left + (index + 0.5) * slotWidth,
    getY: scaleLinear([0, ticks.at(-1)], [bottom, TOP_MARGIN]),
    getIndex: x => clamp(Math.floor((x - left) / slotWidth), 0, pointCount - 1),
  };
}

/** Returns evenly spaced indexes whose labels neither overlap nor leave the chart. */
export function getLabelIndexes(
  { pointCount, slotWidth, getX, width },
  labelWidth,
) {
  const step = Math.ceil(labelWidth / slotWidth);
  return range(0, pointCount, step).filter(
    index => getX(index) + (labelWidth - LABEL_GAP) / 2 <= width,
  );
}
