import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export default StyleSheet.create({
  filter: { flexGrow: 1 },
  search: { flexGrow: 4, flexBasis: 140 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 78,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
});
