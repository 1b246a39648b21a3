import fc from 'fast-check';
import {
  assertProperty,
  createNumberArbitrary,
  isValidRect,
  rectArbitrary,
} from '../../../dev/testing/rects';
import { findRectError } from './areaRules';
import { collectSnapEdges, getDraggedRect } from './dragGeometry';
import { CORNERS } from './hitTesting';

const coordinateArbitrary = createNumberArbitrary(-0.5, 1.5);
const pointArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
});
const snapArbitrary = fc
  .array(rectArbitrary)
  .map(rects => collectSnapEdges(rects, { x: 0.01, y: 0.02 }));

function createDragArbitrary(fields) {
  return fc.record({ origin: pointArbitrary, snap: snapArbitrary, ...fields });
}

const moveArbitrary = createDragArbitrary({ rect: rectArbitrary });
const resizeArbitrary = createDragArbitrary({
  rect: rectArbitrary,
  corner: fc.constantFrom(...CORNERS),
});

test.each([
  ['drawn', createDragArbitrary()],
  ['moved', moveArbitrary],
  ['resized', resizeArbitrary],
])(
  'a %s rectangle is valid for the form and the server',
  (_name, dragArbitrary) => {
    assertProperty([dragArbitrary, pointArbitrary], (drag, point) => {
      const rect = getDraggedRect(drag, point);

      expect(findRectError(rect)).toBeUndefined();
      expect(isValidRect(rect)).toBe(true);
    });
  },
);

test('a move keeps the size', () => {
  assertProperty([moveArbitrary, pointArbitrary], (drag, point) => {
    expect(getDraggedRect(drag, point)).toMatchObject({
      w: drag.rect.w,
      h: drag.rect.h,
    });
  });
});

test('a resize keeps the opposite corner', () => {
  assertProperty([resizeArbitrary, pointArbitrary], (drag, point) => {
    const getOppositeCorner = ({ x, y, w, h }) =>
      [x + w * (1 - drag.corner.x), y + h * (1 - drag.corner.y)].map(value =>
        value.toFixed(6),
      );

    expect(getOppositeCorner(getDraggedRect(drag, point))).toEqual(
      getOppositeCorner(drag.rect),
    );
  });
});

test('drawing gives the same rectangle in either direction', () => {
  assertProperty([createDragArbitrary(), pointArbitrary], (drag, point) => {
    expect(getDraggedRect({ ...drag, origin: point }, drag.origin)).toEqual(
      getDraggedRect(drag, point),
    );
  });
});
