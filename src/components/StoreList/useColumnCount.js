import { useBreakpoint } from '@/hooks/useBreakpoint';

export function useColumnCount() {
  const { isPhone, isWide } = useBreakpoint();
  if (isWide) {
    return 3;
  }
  return isPhone ? 1 : 2;
}
