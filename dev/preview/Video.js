import { useEffect, useImperativeHandle, useRef } from 'react';
import { useObjectUrl } from './useObjectUrl';

const videoStyle = { position: 'absolute', width: '100%', height: '100%' };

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
  const element = useRef(null);
  const objectUrl = useObjectUrl(source, onError);

  function seek(positionSec) {
    element.current.currentTime = positionSec;
  }
  useImperativeHandle(ref, () => ({ seek }));

  useEffect(() => {
    if (isPaused) {
      element.current.pause();
    } else if (objectUrl) {
      // A pause rejects a pending play; the error event reports real failures.
      element.current.play().catch(() => {});
    }
  }, [isPaused, objectUrl]);

  useEffect(() => {
    if (isFullscreen) {
      element.current.requestFullscreen();
    }
  }, [isFullscreen]);

  useEffect(() => {
    element.current.onfullscreenchange = ({ target }) =>
      !document.fullscreenElement &&
      onExitFullscreen({ isPlaying: !target.paused });
  }, [onExitFullscreen]);

  return (
    <video
      ref={element}
      src={objectUrl}
      muted={isMuted}
      style={videoStyle}
      onLoadedMetadata={() => seek(startSec)}
      onCanPlay={() => onLoadingChange(false)}
      onTimeUpdate={({ target }) => onProgress(target.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
