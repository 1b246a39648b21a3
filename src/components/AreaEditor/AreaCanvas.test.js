import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildArea } from '../../../dev/fakeOperations/areas';
import {
  AISLE,
  BATH,
  dragOnPlan,
  fireGesture,
  openAreaEditor,
} from '../../../dev/testing/floorPlanScreen';
import {
  flushUpdates,
  pressControl,
  setOffline,
} from '../../../dev/testing/renderApp';

/** Returns the selected area's left, top, width and height in percent. */
function readRectFields() {
  return ['Left', 'Top', 'Width', 'Height'].map(label =>
    Number(screen.getByLabelText(label).props.value),
  );
}

function tapOnPlan([x, y]) {
  return fireGesture('canvas-tap', [{ x, y }]);
}

function pinchPlan([focalX, focalY], scale) {
  return fireGesture('canvas-pinch', [
    { state: State.BEGAN, focalX, focalY, scale: 1 },
    { state: State.ACTIVE, focalX, focalY, scale: 1 },
    { state: State.ACTIVE, focalX, focalY, scale },
    { state: State.END, focalX, focalY, scale },
  ]);
}

test('the draw tool creates an area', async () => {
  await openAreaEditor();
  await pressControl('Draw area', 'radio');

  await dragOnPlan([550, 350], [400, 200]);

  expect(readRectFields()).toEqual([40, 20, 15, 15]);
});

test.each([
  ['moves the area', [150, 200], [250, 230], [20, 13, 20, 40]],
  [
    'stops a move at the plan’s edge',
    [150, 200],
    [-400, 1900],
    [0, 60, 20, 40],
  ],
  [
    'resizes at the bottom right handle',
    [305, 495],
    [405, 545],
    [10, 10, 30, 45],
  ],
  ['resizes at the top left handle', [100, 100], [50, 200], [5, 20, 25, 30]],
  [
    'stops a resize at the plan’s edge',
    [300, 500],
    [1500, 1500],
    [10, 10, 90, 90],
  ],
  ['stops a resize at the minimum size', [300, 500], [0, 0], [10, 10, 2, 2]],
  ['snaps to another area’s edge', [150, 200], [446, 200], [40, 10, 20, 40]],
])('a drag %s', async (_name, from, to, expected) => {
  await openAreaEditor();
  await tapOnPlan([150, 200]);

  await dragOnPlan(from, to);

  expect(readRectFields()).toEqual(expected);
});

test('snapping can be turned off', async () => {
  await openAreaEditor();
  await pressControl('Snap to edges', 'switch');

  await dragOnPlan([150, 200], [446, 200]);

  expect(readRectFields()).toEqual([39.6, 10, 20, 40]);
});

test('an area smaller than a finger moves from its centre', async () => {
  await openAreaEditor({
    areas: [{ ...AISLE, rect: { x: 0.1, y: 0.1, w: 0.02, h: 0.02 } }],
  });
  await tapOnPlan([110, 110]);

  await dragOnPlan([110, 110], [210, 110]);

  expect(readRectFields()).toEqual([20, 10, 2, 2]);
});

test('a cancelled drag changes nothing', async () => {
  await openAreaEditor();

  await dragOnPlan([150, 200], [250, 230], State.CANCELLED);

  expect(readRectFields()).toEqual([10, 10, 20, 40]);
});

test('a drag changes nothing while offline', async () => {
  await openAreaEditor();
  await tapOnPlan([150, 200]);
  await setOffline(true);

  await dragOnPlan([150, 200], [250, 230]);

  expect(readRectFields()).toEqual([10, 10, 20, 40]);
});

test('a tap selects a display inside a department', async () => {
  const display = buildArea({
    id: 'display',
    name: 'Accessories',
    rect: { x: 0.7, y: 0.7, w: 0.05, h: 0.05 },
  });
  await openAreaEditor({ areas: [display, BATH] });

  await tapOnPlan([720, 720]);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Accessories');
});

test('a pinch zooms about its focal point', async () => {
  await openAreaEditor();
  await pinchPlan([150, 200], 2);

  await dragOnPlan([150, 200], [250, 200]);

  expect(readRectFields()).toEqual([15, 10, 20, 40]);
});

test('a pinch stops at the maximum zoom', async () => {
  await openAreaEditor();

  await pinchPlan([500, 500], 9);

  expect(screen.getByText('400%')).toBeOnTheScreen();
});

test('the frame follows a drag without a React render', async () => {
  // The selection frame and the page both render icons.
  const Icon = jest.fn(() => null);
  await openAreaEditor({ services: { Icon } });
  const { handlers } = getByGestureTestId('canvas-pan');
  await act(async () => {
    handlers.onBegin({ x: 150, y: 200 });
    handlers.onStart();
  });
  await flushUpdates();
  Icon.mockClear();

  for (const x of [200, 250, 300]) {
    handlers.onUpdate({ x, y: 200 });
    await flushUpdates();
  }

  expect(
    screen.getByTestId('selection-frame', { includeHiddenElements: true }),
  ).toHaveAnimatedStyle({ left: 250 });
  expect(Icon).not.toHaveBeenCalled();
});
