import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

// A rect is `{x, y, w, h}` in fractions of the plan. A size or a box is in pixels.

function getSurface({ w, h }) {
  return w * h;
}

function haveOverlap(first, second) {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

/** Returns the largest part of `rect` beside `cover`. It is empty when all of `rect` is covered. */
function subtractRect(rect, cover) {
  if (!haveOverlap(rect, cover)) {
    return rect;
  }
  const coverRight = cover.x + cover.w;
  const coverBottom = cover.y + cover.h;
  return maxBy(
    [
      { ...rect, w: 0, h: 0 },
      { ...rect, h: cover.y - rect.y },
      { ...rect, y: coverBottom, h: rect.y + rect.h - coverBottom },
      { ...rect, w: cover.x - rect.x },
      { ...rect, x: coverRight, w: rect.x + rect.w - coverRight },
    ],
    getSurface,
  );
}

/**
 * Returns `areas` in drawing order, largest first, so that a nested area stays on top. Each gets
 * a `labelRect`: a part of it that no later area covers.
 */
export function stackAreas(areas) {
  const orderedAreas = sortBy(areas, area => -getSurface(area.rect));
  const rects = orderedAreas.map(area => area.rect);
  return orderedAreas.map((area, index) => ({
    ...area,
    labelRect: rects.slice(index + 1).reduce(subtractRect, area.rect),
  }));
}

/** Returns the largest box of `aspectRatio` that is centred in `frameSize`. */
export function fitPlan(aspectRatio, frameSize) {
  const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    left: (frameSize.width - width) / 2,
    top: (frameSize.height - height) / 2,
    width,
    height,
  };
}

export function convertToBox({ x, y, w, h }, { width, height }) {
  return {
    left: x * width,
    top: y * height,
    width: w * width,
    height: h * height,
  };
}
