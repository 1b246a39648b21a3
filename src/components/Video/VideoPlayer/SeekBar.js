import clamp from 'lodash/clamp';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Row, Text } from '@/common';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import styles from './styles';

export const SEEK_STEP_SEC = 10;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A mostly vertical drag scrolls the page instead. */
const DRAG_ACTIVATION_OFFSETS = [-4, 4];

function formatPosition(positionSec) {
  return moment.utc(positionSec * 1000).format('m:ss');
}

export default function SeekBar({
  positionSec,
  durationSec,
  markerPositionsSec,
  onSeek,
}) {
  const { t } = useTranslation();
  const [size, onLayout] = useLayoutSize();
  const [dragPositionSec, setDragPositionSec] = useState(null);
  const shownSec = dragPositionSec ?? positionSec;
  const getPercentage = seconds =>
    `${clamp(seconds / durationSec, 0, 1) * 100}%`;
  const getTouchPosition = ({ x }) => clamp(x / size.width, 0, 1) * durationSec;
  const seekToTouch = (event, isCompleted) =>
    isCompleted && onSeek(getTouchPosition(event));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_ACTIVATION_OFFSETS)
    .onUpdate(event => setDragPositionSec(getTouchPosition(event)))
    .onEnd(seekToTouch)
    .onFinalize(() => setDragPositionSec(null));
  const tap = Gesture.Tap().runOnJS(true).onEnd(seekToTouch);

  return (
    <Row fill gap="md" style={styles.seekRow}>
      <Text
        variant="small"
        weight="medium"
        color="onNavy"
        style={styles.positionText}
      >
        {formatPosition(shownSec)}
      </Text>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          // `role="slider"` sets no trait on iOS, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={t('video.player.position')}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={formatPosition(shownSec)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          style={styles.seekBar}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(
              positionSec +
                (nativeEvent.actionName === 'increment'
                  ? SEEK_STEP_SEC
                  : -SEEK_STEP_SEC),
            )
          }
          onLayout={onLayout}
        >
          <View style={styles.track} />
          <View
            style={[
              styles.track,
              styles.playedTrack,
              { width: getPercentage(shownSec) },
            ]}
          />
          {markerPositionsSec.map((markerSec, index) => (
            <View
              key={index}
              style={[styles.marker, { left: getPercentage(markerSec) }]}
            />
          ))}
          <View style={[styles.thumb, { left: getPercentage(shownSec) }]} />
        </View>
      </GestureDetector>
      <Text variant="small" color="onNavyMuted">
        {formatPosition(durationSec)}
      </Text>
    </Row>
  );
}
