import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: 358,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  selectedChip: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
  },
  label: { flexShrink: 1 },
  pickerChip: { paddingLeft: spacing.md, paddingRight: 10 },
  pickerLabel: { flexGrow: 1, flexShrink: 1 },
  switch: { marginVertical: -1 },
  count: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    backgroundColor: colors.neutralTint,
    borderRadius: radii.pill,
  },
  selectedCount: { backgroundColor: colors.primary },
});
