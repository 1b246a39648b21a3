import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { MAX_COMPACT_FONT_SCALE } from '@/theme';
import {
  addToDate,
  getEndOf,
  getStartOf,
  WEEKDAYS_FROM_MONDAY,
} from '@/utils/dates';
import { Row } from '../Stack/Stack';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

/** Always six weeks, so that the dialog keeps its height from month to month. */
const CELL_COUNT = 42;

function DayCell({
  date,
  range: { from, to },
  events,
  isToday,
  startsRow,
  endsRow,
  onSelect,
}) {
  const format = useFormat();
  const isInRange = from <= date && date <= to;
  const isRangeEnd = date === from || date === to;
  const eventNames = events
    .filter(event => event.from <= date && date <= event.to)
    .map(event => event.name);
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      aria-label={[format.date(date, 'full'), ...eventNames].join(', ')}
      aria-selected={isInRange}
      style={[
        styles.cell,
        isInRange && styles.rangeCell,
        (startsRow || date === from) && styles.firstCell,
        (endsRow || date === to) && styles.lastCell,
      ]}
      onPress={() => onSelect(date)}
    >
      <View style={[styles.day, isRangeEnd && styles.rangeEndDay]}>
        <Text
          weight={isRangeEnd || isToday ? 'semiBold' : 'regular'}
          color={isRangeEnd ? 'onNavy' : unselectedColor}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(-2))}
        </Text>
        {eventNames.length > 0 && (
          <View
            style={[
              styles.eventDot,
              styles.dayDot,
              isRangeEnd && styles.rangeEndDot,
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

export default function MonthGrid({ month, range, events, today, onSelect }) {
  const format = useFormat();
  const lastDate = getEndOf(month, 'month');
  const firstMonday = getStartOf(month, 'isoWeek');
  const weeks = chunk(
    times(CELL_COUNT, index => addToDate(firstMonday, index)),
    7,
  );

  return (
    <View style={styles.monthGrid}>
      <Row gap={0} aria-hidden>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {format.weekday(weekday, 'shortWeekday')}
          </Text>
        ))}
      </Row>
      {weeks.map(dates => (
        <Row key={dates[0]} gap={0}>
          {dates.map((date, index) =>
            date < month || date > lastDate ? (
              <View key={date} style={styles.cell} />
            ) : (
              <DayCell
                key={date}
                date={date}
                range={range}
                events={events}
                isToday={date === today}
                startsRow={index === 0 || date === month}
                endsRow={index === 6 || date === lastDate}
                onSelect={onSelect}
              />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}
