import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export default StyleSheet.create({
  header: {
    paddingVertical: 14,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
  scroller: { flexGrow: 0 },
  body: { gap: spacing.lg, paddingVertical: spacing.xl },
  footer: {
    paddingVertical: spacing.lg,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  confirmBody: { gap: spacing.lg, padding: spacing.xxl },
  answer: { flexGrow: 1, minWidth: 140 },
});
