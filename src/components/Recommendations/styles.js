import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export default StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'space-between' },
  rule: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  barLabel: { flexShrink: 1 },
  bar: { height: 10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xxl,
    rowGap: 0,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  link: { flexDirection: 'row-reverse', gap: spacing.xxs, marginLeft: 'auto' },
});
