import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import { useEffect, useRef, useState } from 'react';
import { useFileSource } from '@/hooks/useFileSource';

/** Holds the state of one clip's player. `videoProps` go to the `Video` service. */
export function usePlayback({ clip, startSec, isPaused, setIsPaused }) {
  const navigation = useNavigation();
  const source = useFileSource(clip.fileId, 'clip.mp4');
  const player = useRef(null);
  const [loadPositionSec, setLoadPositionSec] = useState(startSec);
  const [positionSec, setPositionSec] = useState(startSec);
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const [isMuted, setIsMuted] = useState(true);
  const [isFullscreen, setIsFullscreen] = useState(false);

  // A screen stays mounted under the next one and in a hidden tab.
  useEffect(
    () => navigation.addListener('blur', () => setIsPaused(true)),
    [navigation, setIsPaused],
  );

  function seekTo(targetSec) {
    const newPositionSec = clamp(targetSec, 0, clip.durationSec);
    player.current?.seek(newPositionSec);
    setPositionSec(newPositionSec);
  }

  return {
    positionSec,
    isPaused,
    isLoading,
    isMuted,
    hasFailed,
    seekTo,
    togglePaused: () => setIsPaused(!isPaused),
    toggleMuted: () => setIsMuted(!isMuted),
    enterFullscreen: () => setIsFullscreen(true),
    reloadVideo() {
      setLoadPositionSec(positionSec);
      setHasFailed(false);
      setIsLoading(true);
    },
    videoProps: {
      ref: player,
      source,
      startSec: loadPositionSec,
      isPaused,
      isMuted,
      isFullscreen,
      onLoadingChange: setIsLoading,
      onProgress: setPositionSec,
      onEnd() {
        setIsPaused(true);
        seekTo(0);
      },
      onError() {
        setHasFailed(true);
        setIsFullscreen(false);
      },
      onExitFullscreen({ isPlaying }) {
        setIsFullscreen(false);
        setIsPaused(!isPlaying);
      },
    },
  };
}
