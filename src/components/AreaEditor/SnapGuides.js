import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { findAlignedEdge } from './dragGeometry';
import styles from './styles';
import { getFrameBox } from './viewport';

function SnapGuide({ axis, viewport, drag, draggedRect, planBox }) {
  const isVertical = axis === 'x';
  const guideStyle = useAnimatedStyle(() => {
    const rect = draggedRect.get();
    const edge =
      rect && drag.get()
        ? findAlignedEdge(
            isVertical ? [rect.x, rect.w] : [rect.y, rect.h],
            drag.get().snap[axis].edges,
          )
        : undefined;
    const edgeRect = { x: edge ?? 0, y: edge ?? 0, w: 0, h: 0 };
    const { left, top } = getFrameBox(edgeRect, viewport.get(), planBox);
    return {
      opacity: edge === undefined ? 0 : 1,
      transform: [isVertical ? { translateX: left } : { translateY: top }],
    };
  });
  return (
    <Animated.View
      style={[
        styles.guide,
        isVertical ? styles.verticalGuide : styles.horizontalGuide,
        guideStyle,
      ]}
    />
  );
}

/** Lines across the canvas where the dragged rectangle aligns with another area. */
export default function SnapGuides(props) {
  return (
    <>
      <SnapGuide {...props} axis="x" />
      <SnapGuide {...props} axis="y" />
    </>
  );
}
