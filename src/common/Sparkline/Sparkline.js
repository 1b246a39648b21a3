import { scaleLinear } from 'd3-scale';
import findLastIndex from 'lodash/findLastIndex';
import max from 'lodash/max';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';
import LineSeries from '../Chart/LineSeries';

const DOT_RADIUS = 5;

function SparklineMarks({ values, comparisonValues, width, height }) {
  const getX = scaleLinear(
    [0, values.length - 1],
    [DOT_RADIUS, width - DOT_RADIUS],
  );
  const getY = scaleLinear(
    [0, max([1, ...values, ...comparisonValues])],
    [height - DOT_RADIUS, DOT_RADIUS],
  );
  const lastIndex = findLastIndex(values, value => value !== null);

  return (
    <Svg width={width} height={height}>
      <Line
        x1={0}
        x2={width}
        y1={getY(0)}
        y2={getY(0)}
        stroke={colors.border}
      />
      <LineSeries
        mark="comparisonLine"
        values={comparisonValues}
        getX={getX}
        getY={getY}
        strokeWidth={1.25}
      />
      <LineSeries values={values} getX={getX} getY={getY} strokeWidth={2} />
      {lastIndex >= 0 && (
        <Circle
          cx={getX(lastIndex)}
          cy={getY(values[lastIndex])}
          r={DOT_RADIUS}
          fill={colors.brand}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

/** A small line without axes, with a dot on its last value. */
export default function Sparkline({ height, ...series }) {
  const [size, onLayout] = useLayoutSize();
  return (
    <View aria-hidden style={{ height }} onLayout={onLayout}>
      {size && (
        <SparklineMarks {...series} width={size.width} height={height} />
      )}
    </View>
  );
}
