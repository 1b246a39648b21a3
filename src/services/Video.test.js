import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeVideo from 'react-native-video';
import Video from './Video';

jest.mock('react-native-video', () => jest.fn(() => null));

const source = {
  uri: 'https://api.test/files/file-1/clip.mp4',
  headers: { Authorization: 'Bearer token-1' },
};

/** Returns the props that react-native-video receives. */
function renderVideo(props) {
  render(<Video source={source} startSec={0} {...props} />);
  return NativeVideo.mock.lastCall[0];
}

test('the source has the headers and the start position in milliseconds', () => {
  expect(renderVideo({ startSec: 12.5 }).source).toEqual({
    ...source,
    startPosition: 12500,
  });
});

test.each([
  ['android', true],
  ['ios', false],
])('full screen on %s sets controls to %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(renderVideo({ isFullscreen: true }).controls).toBe(expected);
});

test('leaving full screen reports the state that its controls set', () => {
  const onExitFullscreen = jest.fn();
  const nativeProps = renderVideo({
    isFullscreen: true,
    isPaused: true,
    onExitFullscreen,
  });

  nativeProps.onPlaybackStateChanged({ isPlaying: true });
  nativeProps.onFullscreenPlayerDidDismiss();

  expect(onExitFullscreen).toHaveBeenCalledWith({ isPlaying: true });
});
