import { useWindowDimensions } from 'react-native';
import { breakpoints, spacing } from '@/theme';

/** Returns the window's size class, and the spacing that depends on it. */
export function useBreakpoint() {
  const { width } = useWindowDimensions();
  const isPhone = width < breakpoints.tablet;
  return {
    isPhone,
    isWide: width >= breakpoints.wide,
    pagePadding: isPhone ? spacing.lg : spacing.xxl,
    cardPadding: isPhone ? spacing.lg : spacing.xl,
    cardGap: isPhone ? spacing.md : spacing.lg,
  };
}
