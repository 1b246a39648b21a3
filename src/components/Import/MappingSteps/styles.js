import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export default StyleSheet.create({
  headerCell: {
    justifyContent: 'flex-end',
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
  headerTitle: { paddingHorizontal: 14 },
  table: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  rowNumberHeader: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.xl,
    backgroundColor: colors.surfaceMuted,
  },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  rowNumberCell: { minWidth: 68, paddingLeft: spacing.xl },
  fieldSelect: { gap: spacing.xs },
  unmappedSelect: {
    backgroundColor: colors.transparent,
    borderStyle: 'dashed',
  },
  notes: {
    paddingVertical: spacing.md,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  question: { backgroundColor: colors.warningTint },
  shrinking: { flexShrink: 1 },
  formatBar: { flexGrow: 1, flexBasis: 560, maxWidth: '100%' },
  formatSelect: { width: 230 },
  reading: { flex: 1 },
  phoneReading: { width: '100%' },
  listRow: {
    paddingVertical: spacing.sm,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  assignment: { maxWidth: 720 },
  listHeader: { backgroundColor: colors.surfaceMuted },
  listSelect: { flex: 1.25, maxWidth: 320 },
  overlapOption: {
    padding: spacing.md,
    borderColor: colors.buttonBorder,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  selectedOverlapOption: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
  },
});
