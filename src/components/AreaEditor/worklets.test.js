import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isWorkletFunction } from 'react-native-worklets';
import { openAreaEditor } from '../../../dev/testing/floorPlanScreen';
import * as dragGeometry from './dragGeometry';
import * as hitTesting from './hitTesting';
import * as viewport from './viewport';

// Jest and the preview have one thread, so they also run a worklet that fails on a device.

/** Returns the names that `worklet` captures, directly or not, and the UI thread cannot call. */
function listUnusableNames(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (isWorkletFunction(value)) {
      return listUnusableNames(value);
    }
    return value === undefined || typeof value === 'function' ? [name] : [];
  });
}

test.each(
  Object.entries({ ...dragGeometry, ...hitTesting, ...viewport }).filter(
    ([, value]) => typeof value === 'function',
  ),
)('%s is a worklet that calls only worklets', (_name, worklet) => {
  expect(listUnusableNames(worklet)).toEqual([]);
});

test('every gesture callback runs on the UI thread', async () => {
  await openAreaEditor();

  const callbacks = ['canvas-tap', 'canvas-pan', 'canvas-pinch']
    .flatMap(testId => Object.values(getByGestureTestId(testId).handlers))
    .filter(handler => typeof handler === 'function');

  expect(new Set(callbacks.map(isWorkletFunction))).toEqual(new Set([true]));
});
