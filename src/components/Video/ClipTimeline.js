import range from 'lodash/range';
import moment from 'moment-timezone';
import { View } from 'react-native';
import { Column, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

/** Shows where in their day `clips` lie. The clip list has the same content for a screen reader. */
export default function ClipTimeline({ clips, selectedId, timeZone }) {
  const format = useFormat();
  const intervalCount = useBreakpoint().isPhone ? 3 : 6;
  const spans = clips.map(({ id, recordedAt, durationSec }) => {
    const start = moment.tz(recordedAt, timeZone);
    return {
      id,
      startHour: start.hours() + start.minutes() / 60,
      hourCount: durationSec / 3600,
    };
  });

  const startHours = spans.map(span => Math.floor(span.startHour));
  const hoursPerInterval = Math.ceil(
    (Math.max(...startHours) + 1 - Math.min(...startHours)) / intervalCount,
  );
  const axisHourCount = hoursPerInterval * intervalCount;
  const firstHour = Math.min(...startHours, 24 - axisHourCount);
  const getPercentage = hourCount => `${(hourCount / axisHourCount) * 100}%`;

  return (
    <Column aria-hidden gap="xs" style={styles.timeline}>
      <View style={styles.timelineTrack}>
        {spans.map(({ id, startHour, hourCount }) => (
          <View
            key={id}
            style={[
              styles.timelineSpan,
              id === selectedId && styles.selectedTimelineSpan,
              {
                left: getPercentage(startHour - firstHour),
                width: getPercentage(hourCount),
              },
            ]}
          />
        ))}
      </View>
      <Row gap={0}>
        {range(intervalCount + 1).map(index => {
          const edgeAlignment = { 0: 'left', [intervalCount]: 'right' }[index];
          return (
            <Text
              key={index}
              variant="micro"
              color="textMuted"
              align={edgeAlignment ?? 'center'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={edgeAlignment ? styles.fill : styles.innerHourLabel}
            >
              {format.hour(firstHour + index * hoursPerInterval)}
            </Text>
          );
        })}
      </Row>
    </Column>
  );
}
