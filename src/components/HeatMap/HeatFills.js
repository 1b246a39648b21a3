import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors, radii } from '@/theme';
import styles from './styles';

/**
 * The colours of `stackedAreas`, hatched where there is no `color`. The shapes are opaque and only
 * the whole layer is translucent, so a nested area's colour never mixes with its parent's.
 */
function HeatFills({ stackedAreas, width, height }) {
  const patternId = useId();
  return (
    <View aria-hidden style={styles.fills}>
      <Svg width={width} height={height}>
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={8}
            height={8}
          >
            <Rect width={8} height={8} fill={colors.neutralTint} />
            <Path d="M0 8L8 0" stroke={colors.borderStrong} />
          </Pattern>
        </Defs>
        {stackedAreas.map(({ id, rect, color }) => (
          <Rect
            key={id}
            testID={`heat-fill-${id}`}
            x={rect.x * width}
            y={rect.y * height}
            width={rect.w * width}
            height={rect.h * height}
            rx={radii.bar}
            fill={color ?? `url(#${patternId})`}
          />
        ))}
      </Svg>
    </View>
  );
}

export default memo(HeatFills);
