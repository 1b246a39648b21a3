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
  eventDot: {
    width: 5,
    height: 5,
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
  },
  dayDot: { position: 'absolute', bottom: spacing.xs },
  rangeEndDot: { backgroundColor: colors.onNavy },
  eventLegend: { marginRight: spacing.md },
  // Two lines high, so that the sheet does not move when the range note arrives.
  phoneSummary: { width: '100%', minHeight: 34, justifyContent: 'center' },
  phoneButton: { flex: 1 },
});
