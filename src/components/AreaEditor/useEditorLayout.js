import { useWindowDimensions } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';

const MIN_TABLET_HEIGHT = 500;

/** Extends `useBreakpoint` with the window's height, since the editor does not scroll. */
export function useEditorLayout() {
  const { width, height } = useWindowDimensions();
  return {
    ...useBreakpoint(),
    isLandscape: width > height,
    isShort: height < MIN_TABLET_HEIGHT,
  };
}
