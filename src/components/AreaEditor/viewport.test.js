import fc from 'fast-check';
import {
  assertProperty,
  createNumberArbitrary,
  rectArbitrary,
} from '../../../dev/testing/rects';
import { fitPlan } from '../FloorPlan/planLayout';
import { clampViewport, getFrameBox, getPlanPoint } from './viewport';

const FRAME_SIZE = { width: 800, height: 500 };
const WHOLE_PLAN = { x: 0, y: 0, w: 1, h: 1 };

const planBoxArbitrary = createNumberArbitrary(0.2, 5).map(aspectRatio =>
  fitPlan(aspectRatio, FRAME_SIZE),
);
const viewportArbitrary = fc.record({
  zoom: createNumberArbitrary(0.5, 6),
  x: createNumberArbitrary(-1, 2),
  y: createNumberArbitrary(-1, 2),
});

test('getPlanPoint inverts getFrameBox', () => {
  assertProperty(
    [rectArbitrary, viewportArbitrary, planBoxArbitrary],
    (rect, viewport, planBox) => {
      const { left, top } = getFrameBox(rect, viewport, planBox);

      expect(getPlanPoint({ x: left, y: top }, viewport, planBox)).toEqual({
        x: expect.closeTo(rect.x, 9),
        y: expect.closeTo(rect.y, 9),
      });
    },
  );
});

test('a clamped plan covers the frame or is centred in it', () => {
  const isAligned = (start, length, frameLength) => {
    const endMargin = frameLength - start - length;
    return (
      Math.max(start, endMargin) < 1e-6 || Math.abs(start - endMargin) < 1e-6
    );
  };
  assertProperty([viewportArbitrary, planBoxArbitrary], (viewport, planBox) => {
    const box = getFrameBox(
      WHOLE_PLAN,
      clampViewport(viewport, planBox),
      planBox,
    );

    expect(isAligned(box.left, box.width, FRAME_SIZE.width)).toBe(true);
    expect(isAligned(box.top, box.height, FRAME_SIZE.height)).toBe(true);
  });
});
