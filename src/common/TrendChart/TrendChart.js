import isNil from 'lodash/isNil';
import map from 'lodash/map';
import max from 'lodash/max';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import BandSeries from '../Chart/BandSeries';
import ChartFrame from '../Chart/ChartFrame';
import LineSeries from '../Chart/LineSeries';
import { MARK_STYLES } from '../Chart/markStyles';
import styles from './styles';

const MIN_LABEL_SPACING = 72;
/** Where points are closer than this, a line of normal width would merge into a solid area. */
const DENSE_SLOT_WIDTH = 2;
const DENSE_STROKE_WIDTH = 1.25;

/**
 * A line over a dashed comparison line, or over a band between `bounds` (`{lowerBound,
 * upperBound}` for each value). `hasRing(index)` marks a value. It also takes `ChartFrame`'s props.
 */
export default function TrendChart({
  values,
  comparisonValues = [],
  bounds,
  hasRing,
  ...frameProps
}) {
  function renderCursor({ getX, getY, top, bottom }, index) {
    const left = getX(index);
    const renderDot = (value, style) =>
      !isNil(value) && (
        <View style={[styles.dot, style, { left, top: getY(value) }]} />
      );
    return (
      <>
        <View
          style={[styles.cursorLine, { left, top, height: bottom - top }]}
        />
        {renderDot(comparisonValues[index], styles.comparisonDot)}
        {renderDot(values[index], styles.currentDot)}
      </>
    );
  }

  return (
    <ChartFrame
      minLabelSpacing={MIN_LABEL_SPACING}
      {...frameProps}
      pointCount={values.length}
      maxValue={max([
        0,
        ...values,
        ...comparisonValues,
        ...map(bounds, 'upperBound'),
      ])}
      renderCursor={renderCursor}
      renderMarks={({ getX, getY, slotWidth }) => (
        <>
          {bounds && <BandSeries bounds={bounds} getX={getX} getY={getY} />}
          <LineSeries
            mark="comparisonLine"
            values={comparisonValues}
            getX={getX}
            getY={getY}
          />
          <LineSeries
            isFilled={!bounds}
            strokeWidth={
              slotWidth < DENSE_SLOT_WIDTH ? DENSE_STROKE_WIDTH : undefined
            }
            values={values}
            getX={getX}
            getY={getY}
          />
          {values.map(
            (value, index) =>
              !isNil(value) &&
              hasRing?.(index) && (
                <Circle
                  key={index}
                  cx={getX(index)}
                  cy={getY(value)}
                  {...MARK_STYLES.ring}
                />
              ),
          )}
        </>
      )}
    />
  );
}
