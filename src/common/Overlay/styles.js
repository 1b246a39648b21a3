import { StyleSheet } from 'react-native';
import { colors, radii, shadows } from '@/theme';

function createEntrance(from) {
  return {
    animationName: { from },
    animationDuration: '200ms',
    animationTimingFunction: 'ease-out',
  };
}

/** Each ends on the view's own style, so nothing depends on the animation's running. */
export const entranceStyles = {
  scrim: createEntrance({ opacity: 0 }),
  center: createEntrance({ transform: [{ translateY: 16 }] }),
  bottom: createEntrance({ transform: [{ translateY: 96 }] }),
  right: createEntrance({ transform: [{ translateX: 96 }] }),
};

export default StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centerFrame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bottomFrame: { flex: 1, justifyContent: 'flex-end' },
  rightFrame: { flex: 1, alignItems: 'flex-end' },
  surface: { flexShrink: 1, maxWidth: '100%', backgroundColor: colors.surface },
  centerSurface: { borderRadius: radii.dialog, ...shadows.dialog },
  bottomSurface: {
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    ...shadows.bottomSheet,
  },
  rightSurface: { flexGrow: 1, ...shadows.dialog },
});
