import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export default StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'space-between' },
  rule: { flexGrow: 1, flexBasis: 260, maxWidth: '100%' },
  barLabel: { flex: 3 },
  barCell: { flex: 6 },
  barValue: { flex: 2.2 },
  bar: { height: 10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  statistic: { marginRight: spacing.xxl },
  link: {
    flexDirection: 'row-reverse',
    gap: spacing.xxs,
    marginLeft: 'auto',
    paddingHorizontal: 0,
  },
});
