import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export default StyleSheet.create({
  search: { flex: 1 },
  wideSearch: { width: 220 },
  groupChips: { gap: spacing.sm },
  navySummary: { backgroundColor: colors.navy, borderColor: colors.navy },
  wideSummary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  wideSummaryTitle: { width: 200 },
  kpi: { flex: 1, minWidth: 0 },
  salesKpi: { flex: 1.25, minWidth: 0 },
  card: { flexGrow: 1 },
  cardContent: { flexGrow: 1, justifyContent: 'space-between', gap: 14 },
  phoneCardContent: { gap: 6 },
  storeName: { flexShrink: 1 },
  openingBadge: { maxWidth: '55%' },
  noDataBox: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
