import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sizes } from '@/theme';
import { collectSnapEdges, getDraggedRect } from './dragGeometry';
import { findAreaAt, findDragTarget } from './hitTesting';
import {
  anchorViewport,
  clampViewport,
  getPlanDistance,
  getPlanPoint,
  INITIAL_VIEWPORT,
} from './viewport';

const HANDLE_RADIUS = sizes.touchTarget / 2;
const SNAP_DISTANCE = 6;
const MIN_DRAG_DISTANCE = 6;

/**
 * Returns the canvas's `gesture` and the shared values that it drives on the UI thread:
 * `viewport`, `selectedRect`, and the running `drag` with its `draggedRect`. React is called only
 * when a gesture starts or ends.
 */
export function useCanvasGestures({
  stackedAreas,
  selectedId,
  planBox,
  zoom,
  isDrawing,
  isSnapping,
  isReadOnly,
  onSelect,
  onDraw,
  onChangeRect,
  onZoom,
}) {
  const targets = stackedAreas.map(({ id, rect }) => ({ id, rect }));
  const selectedTarget = targets.find(({ id }) => id === selectedId);
  const committedRect = selectedTarget?.rect ?? null;

  const viewport = useSharedValue(INITIAL_VIEWPORT);
  const selectedRect = useSharedValue(committedRect);
  const drag = useSharedValue(null);
  const draggedRect = useSharedValue(null);
  const panOrigin = useSharedValue(null);
  const pinchStart = useSharedValue(null);

  useEffect(() => {
    selectedRect.set(committedRect);
  }, [committedRect, selectedRect]);

  const { left, top, width, height } = planBox;
  useEffect(() => {
    viewport.set(
      clampViewport({ ...viewport.get(), zoom }, { left, top, width, height }),
    );
  }, [left, top, width, height, viewport, zoom]);

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDistance(MIN_DRAG_DISTANCE)
    .onEnd((event, isSuccess) => {
      if (isSuccess) {
        const point = getPlanPoint(event, viewport.get(), planBox);
        scheduleOnRN(onSelect, findAreaAt(targets, point)?.id ?? null);
      }
    });

  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(event => {
      panOrigin.set(getPlanPoint(event, viewport.get(), planBox));
    })
    .onStart(() => {
      const origin = panOrigin.get();
      const radius = getPlanDistance(HANDLE_RADIUS, viewport.get(), planBox);
      const target = isDrawing
        ? { id: null }
        : findDragTarget(targets, selectedTarget, origin, radius);
      if (!target || isReadOnly) {
        return;
      }
      const otherRects = targets
        .filter(({ id }) => id !== target.id)
        .map(({ rect }) => rect);
      const snap = collectSnapEdges(
        isSnapping ? otherRects : [],
        getPlanDistance(SNAP_DISTANCE, viewport.get(), planBox),
      );
      drag.set({ ...target, origin, snap });
      scheduleOnRN(onSelect, target.id);
    })
    .onUpdate(event => {
      if (drag.get()) {
        const point = getPlanPoint(event, viewport.get(), planBox);
        draggedRect.set(getDraggedRect(drag.get(), point));
      } else if (!pinchStart.get()) {
        viewport.set(
          anchorViewport(panOrigin.get(), event, viewport.get().zoom, planBox),
        );
      }
    })
    .onEnd((event, isSuccess) => {
      if (!drag.get() || !isSuccess) {
        return;
      }
      const { id } = drag.get();
      const point = getPlanPoint(event, viewport.get(), planBox);
      const rect = getDraggedRect(drag.get(), point);
      selectedRect.set(rect);
      if (id) {
        scheduleOnRN(onChangeRect, id, rect);
      } else {
        scheduleOnRN(onDraw, rect);
      }
    })
    .onFinalize(() => {
      drag.set(null);
      draggedRect.set(null);
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .onStart(({ focalX: x, focalY: y }) => {
      // The first finger may have started a drag before the second one touched.
      drag.set(null);
      draggedRect.set(null);
      pinchStart.set({
        zoom: viewport.get().zoom,
        point: getPlanPoint({ x, y }, viewport.get(), planBox),
      });
    })
    .onUpdate(({ focalX: x, focalY: y, scale, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers > 1) {
        const start = pinchStart.get();
        viewport.set(
          anchorViewport(start.point, { x, y }, start.zoom * scale, planBox),
        );
      }
    })
    .onEnd(() => {
      pinchStart.set(null);
      scheduleOnRN(onZoom, viewport.get().zoom);
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    viewport,
    selectedRect,
    drag,
    draggedRect,
  };
}
