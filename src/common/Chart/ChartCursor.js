import clamp from 'lodash/clamp';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme';
import styles from './styles';

const DRAG_THRESHOLD = 6;
const MAX_TOOLTIP_OVERHANG = 68;

/** Holds the touched index itself, so a drag renders only the cursor and the tooltip. */
export default function ChartCursor({ layout, renderCursor, renderTooltip }) {
  const [index, setIndex] = useState(null);
  const [tooltipSize, onTooltipLayout] = useLayoutSize();

  const gesture = useMemo(() => {
    const moveCursor = event => setIndex(layout.getIndex(event.x));
    return Gesture.Race(
      // A vertical drag is left to the page's scroll view.
      Gesture.Pan()
        .withTestId('chart-drag')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(moveCursor),
      Gesture.Tap().runOnJS(true).onStart(moveCursor),
    );
  }, [layout]);

  function getTooltipPosition() {
    const x = layout.getX(index);
    const gap = Math.min(layout.slotWidth / 2, spacing.xxxl) + spacing.sm;
    const { width, height } = tooltipSize;
    if (x + gap + width <= layout.width) {
      return { left: x + gap };
    }
    if (x - gap - width >= 0) {
      return { left: x - gap - width };
    }
    // Without room at either side, it moves up over the card's header to uncover the point.
    return {
      left: clamp(x - width / 2, 0, layout.width - width),
      top: -Math.min(height, MAX_TOOLTIP_OVERHANG),
    };
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {index !== null && (
          <View style={styles.cursorLayer}>
            {renderCursor(layout, index)}
            <View
              style={[
                styles.tooltipAnchor,
                tooltipSize ? getTooltipPosition() : styles.unmeasured,
              ]}
              onLayout={onTooltipLayout}
            >
              {renderTooltip(index)}
            </View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
