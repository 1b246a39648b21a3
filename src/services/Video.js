import { useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeVideo from 'react-native-video';

/**
 * Plays `source` (`{uri, headers}`) from `startSec`, filling its parent. `ref` has `seek(sec)`.
 * Full screen has the platform's own controls, so `onExitFullscreen` reports `{isPlaying}`.
 */
export default function Video({
  ref,
  source,
  startSec,
  isPaused,
  isMuted,
  isFullscreen,
  onLoadingChange,
  onProgress,
  onEnd,
  onError,
  onExitFullscreen,
}) {
  const isPlaying = useRef(false);
  const nativeSource = useMemo(
    () => ({ ...source, startPosition: Math.round(startSec * 1000) }),
    [source, startSec],
  );

  return (
    <NativeVideo
      ref={ref}
      source={nativeSource}
      paused={isPaused}
      muted={isMuted}
      fullscreen={isFullscreen}
      // iOS shows its controls in full screen regardless.
      controls={isFullscreen && Platform.OS === 'android'}
      ignoreSilentSwitch="ignore"
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onLoad={() => onLoadingChange(false)}
      onBuffer={({ isBuffering }) => onLoadingChange(isBuffering)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onPlaybackStateChanged={state => {
        isPlaying.current = state.isPlaying;
      }}
      onEnd={onEnd}
      onError={onError}
      onFullscreenPlayerDidDismiss={() =>
        onExitFullscreen({ isPlaying: isPlaying.current })
      }
    />
  );
}
