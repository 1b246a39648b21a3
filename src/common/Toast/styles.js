import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 400,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.navy,
    borderRadius: radii.card,
    ...shadows.toast,
  },
  dismissButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.md,
  },
});
