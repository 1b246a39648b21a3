import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/common';
import { CORNERS } from './hitTesting';
import styles from './styles';
import { getFrameBox } from './viewport';

const EMPTY_RECT = { x: 0, y: 0, w: 0, h: 0 };
const MIN_SIZE_FOR_MOVE_HANDLE = 40;

/** The selected or newly drawn rectangle with its handles. It follows a drag on the UI thread. */
export default function SelectionFrame({
  viewport,
  selectedRect,
  draggedRect,
  planBox,
}) {
  const frameStyle = useAnimatedStyle(() => {
    const rect = draggedRect.get() ?? selectedRect.get();
    return {
      ...getFrameBox(rect ?? EMPTY_RECT, viewport.get(), planBox),
      opacity: rect ? 1 : 0,
    };
  });
  const moveHandleStyle = useAnimatedStyle(() => {
    const rect = draggedRect.get() ?? selectedRect.get() ?? EMPTY_RECT;
    const { width, height } = getFrameBox(rect, viewport.get(), planBox);
    return {
      opacity: Math.min(width, height) >= MIN_SIZE_FOR_MOVE_HANDLE ? 1 : 0,
    };
  });

  return (
    <Animated.View
      testID="selection-frame"
      style={[styles.selection, frameStyle]}
    >
      <View style={styles.selectionFill} />
      <View style={styles.selectionBorder} />
      <Animated.View style={[styles.moveHandle, moveHandleStyle]}>
        <Icon name="cursor-move" size={18} color="onNavy" />
      </Animated.View>
      {CORNERS.map(({ x, y }) => (
        <View
          key={`${x},${y}`}
          style={[
            styles.cornerHandle,
            { left: `${x * 100}%`, top: `${y * 100}%` },
          ]}
        />
      ))}
    </Animated.View>
  );
}
