import isNil from 'lodash/isNil';
import max from 'lodash/max';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { radii } from '@/theme';
import ChartFrame from '../Chart/ChartFrame';
import { MARK_STYLES } from '../Chart/markStyles';
import styles from './styles';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_PER_SLOT = 0.33;
const BAR_GAP_PER_WIDTH = 0.18;

function Bar({ layout, index, value, mark }) {
  if (isNil(value)) {
    return null;
  }
  const width = Math.min(layout.slotWidth * BAR_WIDTH_PER_SLOT, MAX_BAR_WIDTH);
  const halfGap = (width * BAR_GAP_PER_WIDTH) / 2;
  const left =
    layout.getX(index) +
    (mark === 'comparisonBar' ? halfGap : -halfGap - width);
  const top = layout.getY(value);
  const radius = Math.min(radii.bar, width / 2, layout.bottom - top);
  const path = [
    `M${left},${layout.bottom} V${top + radius}`,
    `q0,${-radius} ${radius},${-radius} h${width - 2 * radius}`,
    `q${radius},0 ${radius},${radius} V${layout.bottom}`,
  ].join(' ');
  return <Path d={path} {...MARK_STYLES[mark]} />;
}

function renderCursor({ getX, slotWidth, top, bottom }, index) {
  return (
    <View
      style={[
        styles.cursor,
        {
          left: getX(index) - slotWidth / 2,
          width: slotWidth,
          top,
          height: bottom - top,
        },
      ]}
    />
  );
}

/** Bars beside their comparison bars; `isPartial(index)` marks an unfinished one. It also takes `ChartFrame`'s props. */
export default function GroupedBarChart({
  values,
  comparisonValues,
  isPartial,
  ...frameProps
}) {
  return (
    <ChartFrame
      {...frameProps}
      pointCount={values.length}
      maxValue={max([0, ...values, ...comparisonValues])}
      renderCursor={renderCursor}
      renderMarks={layout => (
        <>
          {comparisonValues.map((value, index) => (
            <Bar
              key={index}
              layout={layout}
              index={index}
              value={value}
              mark="comparisonBar"
            />
          ))}
          {values.map((value, index) => (
            <Bar
              key={index}
              layout={layout}
              index={index}
              value={value}
              mark={isPartial?.(index) ? 'partialBar' : 'bar'}
            />
          ))}
        </>
      )}
    />
  );
}
