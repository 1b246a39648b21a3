import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/theme';

const bottomBorder = { borderBottomColor: colors.border, borderBottomWidth: 1 };

export default StyleSheet.create({
  fill: { flex: 1 },
  period: { minWidth: 260, maxWidth: '100%' },
  phonePeriod: { width: '100%' },
  registerChip: { maxWidth: 220 },
  search: { flexGrow: 1, flexBasis: 170 },
  totals: { ...bottomBorder, paddingVertical: spacing.md },
  selectedBadge: { backgroundColor: colors.surface },
  emptyContent: { flexGrow: 1 },
  totalCard: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lineItem: { ...bottomBorder, paddingVertical: spacing.md },
  lineTotal: { paddingTop: spacing.md },
  videoLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
