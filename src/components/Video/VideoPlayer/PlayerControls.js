import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Spacer, Touchable } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import SeekBar, { SEEK_STEP_SEC } from './SeekBar';
import styles from './styles';

function ControlButton({ icon, labelKey, style, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`video.player.${labelKey}`)}
      style={[styles.button, style]}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color="onNavy" />
    </Touchable>
  );
}

export default function PlayerControls({
  durationSec,
  playback,
  markerPositionsSec,
}) {
  const { isPhone } = useBreakpoint();
  const { positionSec, isPaused, isMuted, seekTo } = playback;
  const seekBar = (
    <SeekBar
      positionSec={positionSec}
      durationSec={durationSec}
      markerPositionsSec={markerPositionsSec}
      onSeek={seekTo}
    />
  );

  return (
    <Column style={styles.controls}>
      {isPhone && <Row>{seekBar}</Row>}
      <Row gap={0}>
        <ControlButton
          icon="rewind-10"
          labelKey="rewind"
          onPress={() => seekTo(positionSec - SEEK_STEP_SEC)}
        />
        <ControlButton
          icon={isPaused ? 'play' : 'pause'}
          labelKey={isPaused ? 'play' : 'pause'}
          style={styles.playButton}
          onPress={playback.togglePaused}
        />
        <ControlButton
          icon="fast-forward-10"
          labelKey="forward"
          onPress={() => seekTo(positionSec + SEEK_STEP_SEC)}
        />
        {isPhone ? <Spacer /> : seekBar}
        <ControlButton
          icon={isMuted ? 'volume-off' : 'volume-high'}
          labelKey={isMuted ? 'unmute' : 'mute'}
          onPress={playback.toggleMuted}
        />
        <ControlButton
          icon="fullscreen"
          labelKey="fullscreen"
          onPress={playback.enterFullscreen}
        />
      </Row>
    </Column>
  );
}
