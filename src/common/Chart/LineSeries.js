import { area, curveMonotoneX } from 'd3-shape';
import isNil from 'lodash/isNil';
import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '@/theme';
import { MARK_STYLES } from './markStyles';

/** Draws `values` as a curve with a gap at each null, and a dot for a value between two gaps. */
export default function LineSeries({
  values,
  getX,
  getY,
  mark = 'line',
  isFilled = mark === 'line',
  strokeWidth = MARK_STYLES[mark].strokeWidth,
}) {
  const [gradientId] = useState(() => uniqueId('gradient'));
  const markStyle = MARK_STYLES[mark];
  const areaShape = area()
    .defined(value => !isNil(value))
    .x((_value, index) => getX(index))
    .y0(getY(0))
    .y1(value => getY(value))
    .curve(curveMonotoneX);
  const isIsolated = index =>
    !isNil(values[index]) &&
    isNil(values[index - 1]) &&
    isNil(values[index + 1]);

  return (
    <>
      {isFilled && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.brand} stopOpacity={0.22} />
              <Stop offset={1} stopColor={colors.brand} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={areaShape(values) ?? ''} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={areaShape.lineY1()(values) ?? ''}
        {...markStyle}
        strokeWidth={strokeWidth}
      />
      {[...values.keys()].filter(isIsolated).map(index => (
        <Circle
          key={index}
          cx={getX(index)}
          cy={getY(values[index])}
          r={strokeWidth + 1}
          fill={markStyle.stroke}
        />
      ))}
    </>
  );
}
