import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '@/theme';

export default StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centerFrame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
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
  rightSurface: { flex: 1, ...shadows.dialog },
});
