import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import sortedLastIndex from 'lodash/sortedLastIndex';
import { estimateLabelWidth } from '@/common/Chart/chartLayout';
import { addToDate, countDays } from '@/utils/dates';

/** The width of a marker without a label, which is at least a touch target. */
const COMPACT_MARKER_WIDTH = 48;
const MAX_MARKER_WIDTH = 200;
const ICON_WIDTH = 28;

/**
 * Returns the `{event, left, right}` of each event on the axis of `period`, which is
 * `{to, points: [{date}]}`. An event covers its share of a week's or a month's slot.
 */
export function layOutBands(events, { to, points }, layout) {
  const boundaries = [...points.map(point => point.date), addToDate(to, 1)];
  const countDaysBetween = (first, second) =>
    countDays({ from: first, to: second }) - 1;

  function getDateX(date) {
    const index = clamp(
      sortedLastIndex(boundaries, date) - 1,
      0,
      points.length - 1,
    );
    const fraction =
      countDaysBetween(boundaries[index], date) /
      countDaysBetween(boundaries[index], boundaries[index + 1]);
    return layout.left + (index + clamp(fraction, 0, 1)) * layout.slotWidth;
  }

  return events.map(event => ({
    event,
    left: getDateX(event.from),
    right: getDateX(addToDate(event.to, 1)),
  }));
}

function getCenteredLeft(centerX, width, layout) {
  return clamp(centerX - width / 2, layout.left, layout.width - width);
}

function mergeCollidingBands(bands, layout) {
  const markers = [];
  for (const band of sortBy(bands, ({ left, right }) => left + right)) {
    const centerX = (band.left + band.right) / 2;
    const left = getCenteredLeft(centerX, COMPACT_MARKER_WIDTH, layout);
    const previous = markers.at(-1);
    if (previous && left < previous.left + COMPACT_MARKER_WIDTH) {
      previous.events.push(band.event);
    } else {
      markers.push({ events: [band.event], centerX, left });
    }
  }
  return markers;
}

/**
 * Returns markers `{events, left, width, hasLabel}` that do not overlap. Events whose markers
 * would collide share one, and a single event gets its label where that fits.
 */
export function layOutMarkers(bands, layout) {
  let previousRight = layout.left;
  return mergeCollidingBands(bands, layout).map(
    ({ events, centerX, left }, index, markers) => {
      const width = Math.min(
        ICON_WIDTH + estimateLabelWidth([events[0].name]),
        MAX_MARKER_WIDTH,
      );
      const labelLeft = getCenteredLeft(centerX, width, layout);
      const hasLabel =
        events.length === 1 &&
        labelLeft >= previousRight &&
        labelLeft + width <= (markers[index + 1]?.left ?? layout.width);
      const bounds = hasLabel
        ? { left: labelLeft, width }
        : { left, width: COMPACT_MARKER_WIDTH };
      previousRight = bounds.left + bounds.width;
      return { events, hasLabel, ...bounds };
    },
  );
}
