import { MIN_AREA_SIZE } from '@/utils/areas';

// Rects, points and distances are in fractions of the plan. A `{x, y}` distance holds the same
// pixel length for each axis.
//
// These functions run on the UI thread. A worklet is not hoisted, so each follows those it calls.

/** A drag moves in steps of 0.1% of the plan, the precision of the position fields. */
function roundToStep(value) {
  'worklet';
  return Math.round(value * 1000) / 1000;
}

/** Clamps, and removes floating-point error by rounding to millionths as the server does. */
function clampFraction(value, min, max) {
  'worklet';
  return Math.round(Math.max(min, Math.min(value, max)) * 1e6) / 1e6;
}

/** Returns the shortest shift within `maxDistance` that puts one of `positions` on an edge, or 0. */
function findSnapShift(positions, { edges, maxDistance }) {
  'worklet';
  let shift = Infinity;
  for (const position of positions) {
    for (const edge of edges) {
      if (Math.abs(edge - position) < Math.abs(shift)) {
        shift = edge - position;
      }
    }
  }
  return Math.abs(shift) <= maxDistance ? shift : 0;
}

function snapPosition(position, snap) {
  'worklet';
  const roundedPosition = roundToStep(position);
  return clampFraction(
    roundedPosition + findSnapShift([roundedPosition], snap),
    0,
    1,
  );
}

// A span is one axis of a rect: `[start, length]`.

function moveSpan([start, length], delta, snap) {
  'worklet';
  const movedStart = roundToStep(start + delta);
  const shift = findSnapShift([movedStart, movedStart + length], snap);
  return [clampFraction(movedStart + shift, 0, 1 - length), length];
}

/** Moves the span's start (`side` 0) or its end (`side` 1). */
function resizeSpan([start, length], side, delta, snap) {
  'worklet';
  const end = start + length;
  if (side === 1) {
    const movedEnd = snapPosition(end + delta, snap);
    return [start, clampFraction(movedEnd - start, MIN_AREA_SIZE, 1 - start)];
  }
  const movedStart = snapPosition(start + delta, snap);
  const newLength = clampFraction(end - movedStart, MIN_AREA_SIZE, end);
  return [clampFraction(end - newLength, 0, 1), newLength];
}

function drawSpan(from, to, snap) {
  'worklet';
  const start = snapPosition(Math.min(from, to), snap);
  const end = snapPosition(Math.max(from, to), snap);
  const length = clampFraction(end - start, MIN_AREA_SIZE, 1);
  return [clampFraction(start, 0, 1 - length), length];
}

function joinSpans([x, w], [y, h]) {
  'worklet';
  return { x, y, w, h };
}

/** Returns the edges of `rects` on each axis, which attract a drag within `maxDistance`. */
export function collectSnapEdges(rects, maxDistance) {
  'worklet';
  return {
    x: {
      edges: rects.flatMap(({ x, w }) => [x, x + w]),
      maxDistance: maxDistance.x,
    },
    y: {
      edges: rects.flatMap(({ y, h }) => [y, y + h]),
      maxDistance: maxDistance.y,
    },
  };
}

/**
 * Returns the rect after a drag from `origin` to `point`. The drag resizes `rect` at `corner`,
 * moves it when there is no corner, and draws a new rect when there is none. The result is
 * inside the plan and has the minimum size.
 */
export function getDraggedRect({ origin, rect, corner, snap }, point) {
  'worklet';
  if (!rect) {
    return joinSpans(
      drawSpan(origin.x, point.x, snap.x),
      drawSpan(origin.y, point.y, snap.y),
    );
  }
  const deltaX = point.x - origin.x;
  const deltaY = point.y - origin.y;
  return corner
    ? joinSpans(
        resizeSpan([rect.x, rect.w], corner.x, deltaX, snap.x),
        resizeSpan([rect.y, rect.h], corner.y, deltaY, snap.y),
      )
    : joinSpans(
        moveSpan([rect.x, rect.w], deltaX, snap.x),
        moveSpan([rect.y, rect.h], deltaY, snap.y),
      );
}

/** Returns the one of `edges` on which the span starts or ends, or undefined. */
export function findAlignedEdge([start, length], edges) {
  'worklet';
  return edges.find(
    edge =>
      Math.min(Math.abs(edge - start), Math.abs(edge - start - length)) < 1e-6,
  );
}
