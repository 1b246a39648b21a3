// These functions run on the UI thread. Their units are those of `dragGeometry.js`.

/** The resize handles, in fractions of a rect. */
export const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

/** Returns the topmost of `stackedAreas` at `point`, or undefined. */
export function findAreaAt(stackedAreas, point) {
  'worklet';
  return stackedAreas.findLast(
    ({ rect }) =>
      point.x >= rect.x &&
      point.x <= rect.x + rect.w &&
      point.y >= rect.y &&
      point.y <= rect.y + rect.h,
  );
}

/**
 * Returns the `{id, rect, corner}` that a drag from `point` changes, or undefined. The nearest
 * handle of `selectedArea` within `radius` wins over the area at `point`, so that an area smaller
 * than a finger can still be both moved and resized.
 */
export function findDragTarget(stackedAreas, selectedArea, point, radius) {
  'worklet';
  if (selectedArea) {
    const { id, rect } = selectedArea;
    const distances = [...CORNERS, { x: 0.5, y: 0.5 }].map(handle =>
      Math.hypot(
        (rect.x + handle.x * rect.w - point.x) / radius.x,
        (rect.y + handle.y * rect.h - point.y) / radius.y,
      ),
    );
    const minDistance = Math.min(...distances);
    if (minDistance <= 1) {
      return { id, rect, corner: CORNERS[distances.indexOf(minDistance)] };
    }
  }
  return findAreaAt(stackedAreas, point);
}
