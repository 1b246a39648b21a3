// A viewport is `{zoom, x, y}`: the plan's magnification, and the point of the plan, in fractions,
// that is at the centre of the frame. `planBox` is the centred plan at zoom 1, in pixels.
//
// These functions run on the UI thread. A worklet is not hoisted, so each follows those it calls.

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
export const INITIAL_VIEWPORT = { zoom: MIN_ZOOM, x: 0.5, y: 0.5 };

export function getFrameSize(planBox) {
  'worklet';
  return {
    width: planBox.width + 2 * planBox.left,
    height: planBox.height + 2 * planBox.top,
  };
}

/** Returns where `rect` is in the frame. */
export function getFrameBox(rect, viewport, planBox) {
  'worklet';
  const frameSize = getFrameSize(planBox);
  const width = planBox.width * viewport.zoom;
  const height = planBox.height * viewport.zoom;
  return {
    left: frameSize.width / 2 + (rect.x - viewport.x) * width,
    top: frameSize.height / 2 + (rect.y - viewport.y) * height,
    width: rect.w * width,
    height: rect.h * height,
  };
}

/** Returns a length in pixels as a fraction of the plan on each axis. */
export function getPlanDistance(length, viewport, planBox) {
  'worklet';
  return {
    x: length / (planBox.width * viewport.zoom),
    y: length / (planBox.height * viewport.zoom),
  };
}

export function getPlanPoint(framePoint, viewport, planBox) {
  'worklet';
  const frameSize = getFrameSize(planBox);
  const pixel = getPlanDistance(1, viewport, planBox);
  return {
    x: viewport.x + (framePoint.x - frameSize.width / 2) * pixel.x,
    y: viewport.y + (framePoint.y - frameSize.height / 2) * pixel.y,
  };
}

function clampZoom(zoom) {
  'worklet';
  return Math.max(MIN_ZOOM, Math.min(zoom, MAX_ZOOM));
}

function clampCenter(center, visibleFraction) {
  'worklet';
  const margin = Math.min(visibleFraction, 1) / 2;
  return Math.max(margin, Math.min(center, 1 - margin));
}

/** Limits the zoom. On each axis, the plan then either covers the frame or is centred in it. */
export function clampViewport(viewport, planBox) {
  'worklet';
  const zoom = clampZoom(viewport.zoom);
  const frameSize = getFrameSize(planBox);
  return {
    zoom,
    x: clampCenter(viewport.x, frameSize.width / (planBox.width * zoom)),
    y: clampCenter(viewport.y, frameSize.height / (planBox.height * zoom)),
  };
}

/** Returns the viewport of `zoom` that shows `planPoint` as near to `framePoint` as possible. */
export function anchorViewport(planPoint, framePoint, zoom, planBox) {
  'worklet';
  const originViewport = { zoom: clampZoom(zoom), x: 0, y: 0 };
  const offset = getPlanPoint(framePoint, originViewport, planBox);
  return clampViewport(
    { zoom, x: planPoint.x - offset.x, y: planPoint.y - offset.y },
    planBox,
  );
}
