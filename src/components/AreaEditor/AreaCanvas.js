import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { convertToBox, stackAreas } from '../FloorPlan/planLayout';
import AreaOutline from './AreaOutline';
import SelectionFrame from './SelectionFrame';
import SizeLabel from './SizeLabel';
import SnapGuides from './SnapGuides';
import styles from './styles';
import { useCanvasGestures } from './useCanvasGestures';
import { getFrameBox } from './viewport';

const WHOLE_PLAN = { x: 0, y: 0, w: 1, h: 1 };
/** The image is decoded at its layout size, and a larger bitmap can exceed Android's limit. */
const IMAGE_RESOLUTION = 2;

/** Covers the plan, but is laid out `resolution` times as large, so that it is sharp when zoomed. */
function PlanLayer({ planBox, resolution, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.layer,
        {
          width: planBox.width * resolution,
          height: planBox.height * resolution,
          transform: [{ scale: 1 / resolution }],
        },
      ]}
    />
  );
}

/** The zoomable plan with its areas. A screen reader uses the list and the fields instead. */
export default function AreaCanvas({
  image,
  areas,
  selectedArea,
  ...gestureOptions
}) {
  const { planBox, zoom } = gestureOptions;
  const stackedAreas = useMemo(() => stackAreas(areas), [areas]);
  const { gesture, ...sharedValues } = useCanvasGestures({
    ...gestureOptions,
    stackedAreas,
    selectedId: selectedArea?.id,
  });
  const { viewport } = sharedValues;
  const planSize = { width: planBox.width, height: planBox.height };
  const zoomedSize = {
    width: planBox.width * zoom,
    height: planBox.height * zoom,
  };

  const planStyle = useAnimatedStyle(() => {
    const { left, top } = getFrameBox(WHOLE_PLAN, viewport.get(), planBox);
    return {
      transform: [
        { translateX: left },
        { translateY: top },
        { scale: viewport.get().zoom },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.canvas}>
        <Animated.View style={[styles.layer, planSize, planStyle]}>
          <PlanLayer planBox={planBox} resolution={IMAGE_RESOLUTION}>
            {image}
          </PlanLayer>
          <PlanLayer aria-hidden planBox={planBox} resolution={zoom}>
            {stackedAreas
              .filter(area => area.id !== selectedArea?.id)
              .map(area => (
                <AreaOutline
                  key={area.id}
                  name={area.name}
                  type={area.type}
                  box={convertToBox(area.rect, zoomedSize)}
                  labelBox={convertToBox(area.labelRect, zoomedSize)}
                />
              ))}
          </PlanLayer>
        </Animated.View>
        <View aria-hidden style={styles.selectionLayer}>
          <SnapGuides {...sharedValues} planBox={planBox} />
          <SelectionFrame {...sharedValues} planBox={planBox} />
          {selectedArea && (
            <SizeLabel
              {...sharedValues}
              area={selectedArea}
              planBox={planBox}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
