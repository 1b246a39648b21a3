/** Returns the instant, in milliseconds, that `clip` shows at `positionSec`. */
export function getClipInstant(clip, positionSec) {
  return Date.parse(clip.recordedAt) + positionSec * 1000;
}

/** Returns the position, in seconds, at which `clip` shows the RFC 3339 `instant`. */
export function getClipPosition(clip, instant) {
  return (Date.parse(instant) - Date.parse(clip.recordedAt)) / 1000;
}

/** "Checkouts, 15:33 – 15:38". */
export function describeClip(clip, timeZone, format) {
  const times = [0, clip.durationSec].map(positionSec =>
    format.time(getClipInstant(clip, positionSec), timeZone),
  );
  return `${clip.camera}, ${[...new Set(times)].join(' – ')}`;
}
