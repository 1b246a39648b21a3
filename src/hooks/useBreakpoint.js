import clamp from 'lodash/clamp';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { breakpoints, MAX_FONT_SCALE, spacing } from '@/theme';

/** The width that selects a layout. `OverlayHost` provides it. */
export const LayoutWidthContext = createContext(null);

/** Returns the window's width at normal text size, since larger text needs a narrower layout. */
export function useScaledWindowWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / clamp(fontScale, 1, MAX_FONT_SCALE);
}

/** Returns the size class of `width`, and the spacing that depends on it. */
function getBreakpoint(width) {
  const isPhone = width < breakpoints.tablet;
  return {
    width,
    isPhone,
    isWide: width >= breakpoints.wide,
    pagePadding: isPhone ? spacing.lg : spacing.xxl,
    cardPadding: isPhone ? spacing.lg : spacing.xl,
    cardGap: isPhone ? spacing.md : spacing.lg,
  };
}

export function useBreakpoint() {
  return getBreakpoint(useContext(LayoutWidthContext));
}

/** Like `useBreakpoint`, but it follows the window while a dialog is open too. */
export function useWindowBreakpoint() {
  return getBreakpoint(useScaledWindowWidth());
}
