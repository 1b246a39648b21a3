import { useWindowDimensions } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';

const MIN_TABLET_HEIGHT = 500;

/** Extends `useBreakpoint` with the window's height, since the editor does not scroll. */
export function useEditorLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    ...useBreakpoint(),
    isLandscape: width > height,
    isShort: height / fontScale < MIN_TABLET_HEIGHT,
  };
}
