import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.buttonBorder,
  },
  destructive: { backgroundColor: colors.negative },
  destructiveOutline: {
    backgroundColor: colors.surface,
    borderColor: colors.negative,
  },
  plain: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
    borderWidth: 0,
    gap: 6,
  },
  iconOnly: { paddingHorizontal: 0 },
  disabledFill: {
    backgroundColor: colors.neutralTint,
    borderColor: colors.border,
  },
  disabledContent: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
