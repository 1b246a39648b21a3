import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/theme';

export default StyleSheet.create({
  growing: { flexGrow: 1 },
  row: {
    minHeight: 40,
    paddingHorizontal: spacing.xl,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  changeRow: { backgroundColor: colors.surfaceMuted },
});
