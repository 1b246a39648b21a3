import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Column, Icon, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/ServicesContext';
import { colors } from '@/theme';
import { getClipInstant } from '@/utils/clips';
import { getLocalDate } from '@/utils/dates';
import PlayerControls from './PlayerControls';
import styles from './styles';

function OverlayLabel({ icon, text, style }) {
  return (
    <Row gap={6} style={[styles.overlayLabel, style]}>
      {icon && <Icon name={icon} size={16} color="onNavy" />}
      <Text
        variant="caption"
        weight="medium"
        color="onNavy"
        numberOfLines={1}
        style={styles.shrink}
      >
        {text}
      </Text>
    </Row>
  );
}

function PlaybackFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Column role="alert" gap="md" align="center" style={styles.failure}>
      <Icon name="video-off-outline" size={32} color="onNavyMuted" />
      <Text color="onNavy" align="center">
        {t('video.player.failed')}
      </Text>
      <Button
        requiresNetwork
        variant="secondary"
        icon="refresh"
        label={t('actions.tryAgain')}
        onPress={onRetry}
      />
    </Column>
  );
}

/** `playback` comes from `usePlayback`. `markerPositionsSec` are marked on the seek bar. */
export default function VideoPlayer({
  store: { timeZone },
  clip,
  playback,
  markerPositionsSec,
}) {
  const { Video } = useServices();
  const format = useFormat();
  const { isWide } = useBreakpoint();
  const instant = getClipInstant(clip, playback.positionSec);

  return (
    <View style={[styles.player, isWide && styles.widePlayer]}>
      {playback.hasFailed ? (
        <PlaybackFailure onRetry={playback.reloadVideo} />
      ) : (
        <>
          <View
            style={[
              styles.viewport,
              isWide ? styles.wideViewport : styles.narrowViewport,
            ]}
          >
            <Video {...playback.videoProps} />
            {playback.isLoading && (
              <ActivityIndicator size="large" color={colors.onNavy} />
            )}
            <Row justify="space-between" style={styles.overlay}>
              <OverlayLabel
                icon="cctv"
                text={clip.camera}
                style={styles.shrink}
              />
              <OverlayLabel
                text={`${format.date(getLocalDate(instant, timeZone))}, ${format.timeWithSeconds(instant, timeZone)}`}
              />
            </Row>
          </View>
          <PlayerControls
            durationSec={clip.durationSec}
            playback={playback}
            markerPositionsSec={markerPositionsSec}
          />
        </>
      )}
    </View>
  );
}
