import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';

export default StyleSheet.create({
  wideBody: { flexDirection: 'row' },
  presetColumn: {
    width: 204,
    padding: spacing.md,
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
  presetRow: { gap: spacing.sm, paddingTop: spacing.lg },
  editor: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  fullWidth: { width: '100%' },
  yearStepper: {
    minWidth: 160,
    minHeight: sizes.control,
    borderColor: colors.borderStrong,
  },
  dateField: { flex: 1, minWidth: 0 },
  monthArrow: { width: sizes.touchTarget, height: sizes.touchTarget },
  monthGrid: { gap: spacing.xxs },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { flex: 1, height: sizes.touchTarget },
  rangeCell: { backgroundColor: colors.primaryTint },
  firstCell: {
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
  },
  lastCell: {
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  rangeEndDay: { backgroundColor: colors.primary },
});
