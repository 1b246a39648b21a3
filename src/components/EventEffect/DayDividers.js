import groupBy from 'lodash/groupBy';
import { View } from 'react-native';
import { Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

const MIN_WEEKDAY_WIDTH = 36;
const MIN_DATE_WIDTH = 96;

/** Separates and names the dates of an hourly chart. The names hang below the chart's frame. */
export default function DayDividers({ layout, points }) {
  const format = useFormat();
  const indexesByDate = groupBy(
    [...points.keys()],
    index => points[index].date,
  );
  return Object.entries(indexesByDate).map(([date, indexes]) => {
    const left = layout.left + indexes[0] * layout.slotWidth;
    const width = indexes.length * layout.slotWidth;
    return (
      <View
        key={date}
        aria-hidden
        style={[
          styles.day,
          indexes[0] > 0 && styles.laterDay,
          { left, width, top: layout.top },
        ]}
      >
        {width >= MIN_WEEKDAY_WIDTH && (
          <Text
            variant="caption"
            weight="medium"
            align="center"
            allowFontScaling={false}
            numberOfLines={1}
          >
            {format.date(
              date,
              width >= MIN_DATE_WIDTH ? 'weekdayDayMonth' : 'shortWeekday',
            )}
          </Text>
        )}
      </View>
    );
  });
}
