import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme';
import styles from './styles';

const DRAG_THRESHOLD = 6;

/** Holds the touched index itself, so a drag renders only the cursor and the tooltip. */
export default function ChartCursor({ layout, renderCursor, renderTooltip }) {
  const [index, setIndex] = useState(null);
  const [tooltipSize, onTooltipLayout] = useLayoutSize();

  const gesture = useMemo(() => {
    const moveCursor = event => setIndex(layout.getIndex(event.x));
    return Gesture.Race(
      // A vertical drag is left to the page's scroll view.
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(moveCursor),
      Gesture.Tap().runOnJS(true).onStart(moveCursor),
    );
  }, [layout]);

  function getTooltipPosition() {
    const x = layout.getX(index);
    const gap = Math.min(layout.slotWidth / 2, spacing.xxxl) + spacing.sm;
    const fitsAtRight = x + gap + tooltipSize.width <= layout.width;
    return {
      left: fitsAtRight ? x + gap : Math.max(0, x - gap - tooltipSize.width),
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
