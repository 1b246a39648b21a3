import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export const dayStylesByStatus = StyleSheet.create({
  complete: { backgroundColor: colors.positive, opacity: 0.8 },
  partial: { height: '55%', backgroundColor: colors.brand },
  missing: {
    backgroundColor: colors.negativeTint,
    borderColor: colors.negative,
    borderWidth: 1,
  },
  closed: { height: 3, backgroundColor: colors.borderStrong },
  pending: {
    borderColor: colors.borderStrong,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});

export default StyleSheet.create({
  fill: { flex: 1 },
  search: { width: 240 },
  phoneSearch: { width: '100%' },
  feedCell: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.lg },
  phoneCell: { paddingVertical: spacing.sm },
  strip: { flexDirection: 'row', gap: spacing.xxs, height: 24 },
  daySlot: { flex: 1, justifyContent: 'flex-end' },
  day: { height: '100%', borderRadius: 2 },
  legend: { flexShrink: 1, columnGap: spacing.md, rowGap: spacing.xs },
  legendMark: { width: 8, height: 14, justifyContent: 'flex-end' },
});
