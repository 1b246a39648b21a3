import fc from 'fast-check';
import {
  assertProperty,
  createNumberArbitrary,
  rectArbitrary,
} from '../../../dev/testing/rects';
import { fitPlan, stackAreas } from './planLayout';

const areasArbitrary = fc.array(fc.record({ rect: rectArbitrary }));
const planArbitraries = [
  createNumberArbitrary(0.1, 10),
  fc.record({
    width: createNumberArbitrary(50, 2000),
    height: createNumberArbitrary(50, 2000),
  }),
];

function getOverlapSurface(first, second) {
  const getOverlap = (start, length) =>
    Math.max(
      0,
      Math.min(first[start] + first[length], second[start] + second[length]) -
        Math.max(first[start], second[start]),
    );
  return getOverlap('x', 'w') * getOverlap('y', 'h');
}

test('a fitted plan keeps its aspect ratio', () => {
  assertProperty(planArbitraries, (aspectRatio, frameSize) => {
    const { width, height } = fitPlan(aspectRatio, frameSize);

    expect(width / height).toBeCloseTo(aspectRatio, 9);
  });
});

test('a fitted plan touches the frame without leaving it', () => {
  assertProperty(planArbitraries, (aspectRatio, frameSize) => {
    const { left, top } = fitPlan(aspectRatio, frameSize);

    expect(Math.min(left, top)).toBeCloseTo(0, 9);
  });
});

test('a nested area is stacked above its parent', () => {
  const display = { id: 'display', rect: { x: 0.4, y: 0.4, w: 0.2, h: 0.2 } };
  const department = { id: 'department', rect: { x: 0, y: 0, w: 1, h: 1 } };

  expect(stackAreas([display, department])).toMatchObject([
    department,
    display,
  ]);
});

test('a label stays inside its area', () => {
  assertProperty([areasArbitrary], areas => {
    for (const { rect, labelRect } of stackAreas(areas)) {
      expect(getOverlapSurface(rect, labelRect)).toBeCloseTo(
        labelRect.w * labelRect.h,
        9,
      );
    }
  });
});

test('a label avoids the areas above its own', () => {
  assertProperty([areasArbitrary], areas => {
    stackAreas(areas).forEach(({ labelRect }, index, stackedAreas) => {
      for (const { rect } of stackedAreas.slice(index + 1)) {
        expect(getOverlapSurface(rect, labelRect)).toBeCloseTo(0, 9);
      }
    });
  });
});
