import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import styles from './styles';
import { getFrameBox, getFrameSize } from './viewport';

const GAP = 14;

/** The selected area's name and size, above it or else below. It is hidden during a drag. */
export default function SizeLabel({
  area: { name, rect },
  viewport,
  draggedRect,
  planBox,
}) {
  const format = useFormat();
  const [size, onLayout] = useLayoutSize();
  const { width, height } = size ?? { width: 0, height: 0 };

  const positionStyle = useAnimatedStyle(() => {
    const box = getFrameBox(rect, viewport.get(), planBox);
    const centeredLeft = box.left + (box.width - width) / 2;
    const frameSize = getFrameSize(planBox);
    const topAbove = box.top - GAP - height;
    const top = topAbove >= 0 ? topAbove : box.top + box.height + GAP;
    return {
      opacity: width > 0 && !draggedRect.get() ? 1 : 0,
      transform: [
        {
          translateX: Math.max(
            0,
            Math.min(centeredLeft, frameSize.width - width),
          ),
        },
        { translateY: Math.max(0, Math.min(top, frameSize.height - height)) },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.sizeLabel, positionStyle]}
      onLayout={onLayout}
    >
      <Text
        variant="caption"
        weight="semiBold"
        color="onNavy"
        numberOfLines={1}
        style={styles.shrink}
      >
        {name}
      </Text>
      <Text variant="caption" color="onNavy" style={styles.sizeText}>
        {`${format.percent(rect.w * 100)} × ${format.percent(rect.h * 100)}`}
      </Text>
    </Animated.View>
  );
}
