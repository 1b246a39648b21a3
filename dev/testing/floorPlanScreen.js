import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildArea, buildStoreWithPlan } from '../fakeOperations/areas';
import { openStoreScreen } from './openStoreScreen';
import { flushUpdates, pressControl } from './renderApp';

/** The plan fills a frame of this size, so a pixel is 0.1% of it. */
const FRAME_SIZE = { width: 1000, height: 1000 };

export const AISLE = buildArea({
  id: 'aisle',
  rect: { x: 0.1, y: 0.1, w: 0.2, h: 0.4 },
});
export const BATH = buildArea({
  id: 'bath',
  name: 'Bath',
  type: 'department',
  rect: { x: 0.6, y: 0.6, w: 0.3, h: 0.3 },
});

async function layOutPlan() {
  for (const frame of screen.queryAllByTestId('floor-plan-frame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: FRAME_SIZE } });
  }
  await flushUpdates();
}

/** Opens the heat map of a store that has a square plan, `AISLE` and `BATH`. */
export async function openHeatMap(options) {
  const app = await openStoreScreen('Heat map', {
    stores: [buildStoreWithPlan({ floorPlanWidth: 800, floorPlanHeight: 800 })],
    areas: [AISLE, BATH],
    ...options,
  });
  await layOutPlan();
  return app;
}

export async function openAreaEditor(options) {
  const app = await openHeatMap(options);
  await pressControl('Edit areas');
  await layOutPlan();
  return app;
}

export async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

/** Drags between two `[x, y]` points of the editor's frame. */
export function dragOnPlan([startX, startY], [x, y], finalState = State.END) {
  return fireGesture('canvas-pan', [
    { state: State.BEGAN, x: startX, y: startY },
    { state: State.ACTIVE, x: startX, y: startY },
    { state: State.ACTIVE, x, y },
    { state: finalState, x, y },
  ]);
}
